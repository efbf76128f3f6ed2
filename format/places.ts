import type {BadLanding} from '../practice/findings/badLandings';
import type {NamedNote} from '../practice/findings/namedNote';
import {COMPARED_DAYS, type WeakPlace} from '../practice/places';
import type {Words} from './words';

type NameOf = Words['spokenNote'];

/** "D6", or "B5 → D6". */
export const moveInWords = ({midi, spelled, from}: NamedNote, nameOf: NameOf): string =>
  (from ? `${nameOf(from.midi, from.spelled)} → ` : '') + nameOf(midi, spelled);

function landingSentences(landing: BadLanding, {t, number}: Words, nameOf: NameOf) {
  const subject = 'midi' in landing ? moveInWords(landing, nameOf) : '';
  const count = Math.round(Math.abs(landing.missCents));
  const cents = t('findings.cents', {count, shown: number(count)});
  return {
    subject,
    observation: t(`passages.landing.${landing.scope}`, {
      subject,
      miss: t(`passages.miss.${landing.side}`, {cents}),
      hits: number(landing.hits),
      of: number(landing.count),
    }),
    advice: t('passages.landing.advice'),
  };
}

/** Fewer days in a row are told as "on 5 of 7 days". */
const LEAST_DAYS_RUNNING = 3;

export const formOf = ({isShift, from, midis}: WeakPlace) =>
  isShift ? 'shift' : midis.length > (from ? 2 : 1) ? 'run' : from ? 'leap' : 'note';

export const namesOf = ({midi, spelled, from}: WeakPlace, nameOf: NameOf) => ({
  note: nameOf(midi, spelled),
  from: from ? nameOf(from.midi, from.spelled) : '',
});

/** The sentences begin in lower case, to follow a piece's name. */
const inPiece = (sentence: string, piece: string | undefined, {t}: Words): string =>
  piece ? t('places.inPiece', {piece, sentence}) : sentence[0].toUpperCase() + sentence.slice(1);

function oftenInWords({over, daysRunning, missCount, count}: WeakPlace, {t}: Words): string {
  // A run that fills the compared days may have begun before them.
  return daysRunning >= LEAST_DAYS_RUNNING && daysRunning < COMPARED_DAYS
    ? t('places.daysRunning', {count: daysRunning})
    : t(over === 'days' ? 'places.onDays' : 'passages.inTries', {misses: missCount, count});
}

/** `subject` is the part of the observation that names the note. */
export function placeSentences(
  place: WeakPlace | BadLanding,
  words: Words,
  nameOf: NameOf,
  pieceName?: string,
) {
  if (place.kind === 'landing') {
    return landingSentences(place, words, nameOf);
  }
  const {t} = words;
  const form = formOf(place);
  const names = namesOf(place, nameOf);
  // A jump down that ends too high has fallen short.
  const direction = form === 'leap' && place.from ? place.midi - place.from.midi : 1;
  const fault = t(`places.${form}.${place.cents * direction > 0 ? 'over' : 'under'}`, names);
  const sentence = t('places.sentence', {fault, when: oftenInWords(place, words)});
  return {
    subject: names.note,
    observation: inPiece(sentence, pieceName, words),
    advice: t(place.lastWasInTune ? 'places.mended' : `places.${form}.advice`),
  };
}

export const fixedPlaceSentence = (
  place: WeakPlace,
  words: Words,
  nameOf: NameOf,
  pieceName?: string,
): string =>
  inPiece(words.t(`places.${formOf(place)}.fixed`, namesOf(place, nameOf)), pieceName, words);

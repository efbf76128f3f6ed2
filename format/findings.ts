import type {Finding} from '../practice/findings';
import {A4_MIDI} from '../practice/music/fingerboard';
import type {NoteIntonation} from '../practice/report/sessionFigures';
import {fingerWords} from './fingers';
import {placeSentences} from './places';
import type {Words} from './words';

interface FindingSentences {
  /** The words of the observation that name a note, a finger or a place. Empty if none do. */
  subject: string;
  /** What was heard. */
  observation: string;
  /** What to do about it. */
  advice: string;
  /** The same in a few words, for a fault that can be a day's task. */
  instruction?: string;
}

/** "16 cents", whichever the sign. */
export function centsInWords(cents: number, {t, number}: Words): string {
  const count = Math.round(Math.abs(cents));
  return t('findings.cents', {count, shown: number(count)});
}

/** "2,310 notes" */
export const notesInWords = (count: number, {t, number}: Words): string =>
  t('findings.notes', {count, shown: number(count)});

export const intonationInWords = (intonation: NoteIntonation, {t}: Words): string =>
  intonation === 'unsteady' ? t('charts.unsteady') : t(`intonation.${intonation}`);

/** `nameOf` can be swapped for names that a screen reader can say. */
export function findingSentences(
  finding: Finding,
  words: Words,
  nameOf = words.bothSpellings,
  pieceNameOf?: (pieceId: string) => string,
): FindingSentences {
  if (finding.kind === 'place' || finding.kind === 'landing') {
    const pieceId = finding.kind === 'place' && finding.pieceId;
    return placeSentences(finding, words, nameOf, pieceId ? pieceNameOf?.(pieceId) : undefined);
  }
  return {subject: '', ...sentencesOf(finding, words, nameOf)};
}

function sentencesOf(
  finding: Exclude<Finding, {kind: 'place' | 'landing'}>,
  words: Words,
  nameOf: Words['bothSpellings'],
): Omit<FindingSentences, 'subject'> & {subject?: string} {
  const {t, pitchName, hertz, list} = words;
  const a = pitchName(A4_MIDI);
  const side = 'cents' in finding && finding.cents > 0 ? 'sharp' : 'flat';
  const cents = 'cents' in finding ? centsInWords(finding.cents, words) : '';
  const notes = 'notes' in finding ? finding.notes : 'midi' in finding ? [finding] : [];
  const names = notes.map(({midi, spelled}) => nameOf(midi, spelled));
  const note = list(names);

  switch (finding.kind) {
    case 'tuningOffset':
    case 'openStrings':
      return {
        observation: t(`findings.${finding.kind}.${side}`, {cents}),
        advice:
          finding.kind === 'tuningOffset' && !finding.heardStrings
            ? t('findings.remedy.pegsOrHand')
            : finding.suggestedA4Hz === null
              ? t('findings.remedy.retune')
              : t('findings.remedy.setA', {a, hz: hertz(finding.suggestedA4Hz)}),
      };
    case 'openString':
      return {
        observation: t(`findings.string.${side}`, {string: pitchName(finding.midi), cents}),
        advice: t('findings.openString.advice'),
      };
    case 'retuned':
      return {
        observation: t('findings.retuned.observation', {time: words.clock(finding.retunedAtMs)}),
        advice: t('findings.retuned.advice'),
      };
    case 'handPosition':
      return {
        observation: t(`findings.hand.${side}`, {cents}),
        advice: t(
          finding.inFirstPosition ? `findings.remedy.${side}Hand` : 'findings.remedy.hand',
          {a},
        ),
        instruction: t(`findings.hand.${side}Task`),
      };
    case 'notesOnString':
      return {
        observation: t(`findings.notesOnString.${side}`, {
          from: names[0],
          to: names[names.length - 1],
          cents,
        }),
        advice: t(`findings.remedy.${finding.heardString ? 'fromString' : 'pegOrFingers'}`, {
          string: pitchName(finding.string),
        }),
      };
    case 'finger':
    case 'biasedNote':
      return fingerWords({...finding, notes}, names, cents, words);
    case 'approach':
      return {
        subject: note,
        observation: t(`findings.reached.${finding.from}.${side}`, {note, cents}),
        advice: t('findings.approach.advice'),
      };
    case 'descending':
    case 'drift':
      return {
        observation: t(`findings.${finding.kind}.${side}`, {cents}),
        advice: t(`findings.${finding.kind}.advice`),
      };
    case 'leaps':
    case 'quickNotes':
    case 'tiring':
    case 'scatteredNote':
    case 'betweenNotes':
    case 'tuningUnclear':
    case 'pythagorean':
      return {
        subject: note,
        observation: t(`findings.${finding.kind}.heard`, {note}),
        advice: t(`findings.${finding.kind}.advice`, {a}),
      };
  }
}

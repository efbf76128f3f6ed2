import {LOWEST_MIDI} from '../pitch';
import type {Finding} from '../practice/findings';
import {A4_MIDI, stringOf} from '../practice/music/fingerboard';
import type {NoteVerdict} from '../practice/report/sessionFigures';
import {placeSentences} from './places';
import type {Words} from './words';

interface FindingSentences {
  /** The words of the observation that name a note, a finger or a place. Empty if none do. */
  subject: string;
  /** What was heard. */
  observation: string;
  /** What to do about it. */
  advice: string;
}

/** "16 cents", whichever the sign. */
export function centsInWords(cents: number, {t, number}: Words): string {
  const count = Math.round(Math.abs(cents));
  return t('findings.cents', {count, shown: number(count)});
}

/** "2,310 notes" */
export const notesInWords = (count: number, {t, number}: Words): string =>
  t('findings.notes', {count, shown: number(count)});

export const verdictInWords = (verdict: NoteVerdict, {t}: Words): string =>
  verdict === 'unsteady' ? t('charts.unsteady') : t(`intonation.${verdict}`);

/** `nameOf` can be swapped for names that a screen reader can say. */
export function findingSentences(
  finding: Finding,
  words: Words,
  nameOf = words.bothSpellings,
): FindingSentences {
  if (finding.kind === 'place' || finding.kind === 'landing') {
    return placeSentences(finding, words, nameOf);
  }
  const subject =
    finding.kind === 'finger'
      ? words.fingerName(finding.finger)
      : 'midi' in finding
        ? nameOf(finding.midi, finding.spelled)
        : '';
  return {subject, ...sentencesAbout(subject, finding, words, nameOf)};
}

function sentencesAbout(
  note: string,
  finding: Exclude<Finding, {kind: 'place' | 'landing'}>,
  words: Words,
  nameOf: Words['bothSpellings'],
): Omit<FindingSentences, 'subject'> {
  const {t, pitchName, hertz, signed, list} = words;
  const a = pitchName(A4_MIDI);
  const side = 'cents' in finding && finding.cents > 0 ? 'sharp' : 'flat';
  const cents = 'cents' in finding ? centsInWords(finding.cents, words) : '';
  const notes = 'count' in finding ? notesInWords(finding.count, words) : '';
  const allowing = 'allowsForTuning' in finding && finding.allowsForTuning ? 'Allowing' : '';

  switch (finding.kind) {
    case 'tuningOffset':
    case 'openStrings': {
      const advice =
        finding.kind === 'openStrings' || finding.heardStrings
          ? (`findings.${finding.kind}.advice` as const)
          : 'findings.tuningOffset.adviceUnsure';
      return {
        observation: t(`findings.${finding.kind}.${side}`, {cents}),
        advice:
          finding.suggestedA4Hz === null
            ? t(`${advice}Retune`)
            : t(advice, {a, hz: hertz(finding.suggestedA4Hz)}),
      };
    }
    case 'retuned':
      return {
        observation: t('findings.retuned.observation', {time: words.clock(finding.retunedAtMs)}),
        advice: t('findings.retuned.advice'),
      };
    case 'finger': {
      const strings = new Set(finding.notes.map(({midi}) => pitchName(stringOf(midi))));
      const names = list(finding.notes.map(({midi, spelled}) => nameOf(midi, spelled)));
      return {
        observation: t(`findings.finger.${side}`, {finger: note, strings: list([...strings])}),
        advice: t(`findings.finger.${side}Advice`, {names, cents, notes}),
      };
    }
    case 'handPosition':
      return {
        observation: t(`findings.handPosition.${side}${allowing}`, {cents}),
        advice: t('findings.handPosition.advice'),
      };
    case 'descending':
    case 'drift':
      return {
        observation: t(`findings.${finding.kind}.${side}`, {cents}),
        advice: t(`findings.${finding.kind}.advice`),
      };
    case 'openString':
      return {
        observation: t(`findings.openString.${side}${allowing}`, {note, cents, notes}),
        // Only the G can't also be stopped on the string below.
        advice: t(
          `findings.openString.${finding.midi === LOWEST_MIDI ? 'advice' : 'adviceOrFinger'}`,
        ),
      };
    case 'biasedNote': {
      const advice = t(`findings.biasedNote.${side}Advice`);
      const string = pitchName(stringOf(finding.midi));
      return {
        observation: t(`findings.biasedNote.${side}${allowing}`, {note, cents, notes}),
        advice:
          finding.finger === null
            ? advice
            : t('findings.biasedNote.onFinger', {
                finger: words.fingerName(finding.finger),
                string,
                advice,
              }),
      };
    }
    case 'scatteredNote':
      return {
        observation: t('findings.scatteredNote.observation', {
          note,
          spread: centsInWords(finding.spreadCents, words),
          usual: words.number(finding.usualSpreadCents),
        }),
        advice: t('findings.scatteredNote.advice'),
      };
    case 'approach':
      return {
        observation: t(`findings.approach.${finding.from}${side === 'sharp' ? 'Sharp' : 'Flat'}`, {
          note,
          cents,
          other: signed(finding.otherCents),
        }),
        advice: t('findings.approach.advice'),
      };
    case 'leaps':
    case 'quickNotes':
    case 'tiring':
      return {
        observation: t(`findings.${finding.kind}.observation`, {
          cents: centsInWords(finding.furtherCents, words),
        }),
        advice: t(`findings.${finding.kind}.advice`),
      };
    case 'betweenNotes':
    case 'tuningUnclear':
    case 'pythagorean':
      return {
        observation: t(`findings.${finding.kind}.observation`, {note, notes}),
        advice: t(`findings.${finding.kind}.advice`, {a}),
      };
  }
}

import {LOWEST_MIDI} from '../pitch';
import type {Finding} from '../practice/findings';
import {A4_MIDI} from '../practice/fingerboard';
import type {NoteVerdict} from '../practice/sessionFigures';
import type {Words} from './words';

interface FindingSentences {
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
  const {t, pitchName, hertz, signed} = words;
  const a = pitchName(A4_MIDI);
  const side = 'cents' in finding && finding.cents > 0 ? 'sharp' : 'flat';
  const cents = 'cents' in finding ? centsInWords(finding.cents, words) : '';
  const note = 'midi' in finding ? nameOf(finding.midi) : '';
  const notes = 'count' in finding ? notesInWords(finding.count, words) : '';
  const allowing = 'allowsForTuning' in finding && finding.allowsForTuning ? 'Allowing' : '';

  switch (finding.kind) {
    case 'tuningOffset':
    case 'openStrings': {
      const advice =
        finding.kind === 'openStrings' || finding.heardStrings ? 'advice' : 'adviceUnsure';
      return {
        observation: t(`findings.${finding.kind}.${side}`, {cents}),
        advice:
          finding.suggestedA4Hz === null
            ? t(`findings.tuningOffset.${advice}Retune`)
            : t(`findings.tuningOffset.${advice}`, {a, hz: hertz(finding.suggestedA4Hz)}),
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
    case 'biasedNote': {
      // Only the G can't also be stopped on the string below.
      const retune = finding.midi === LOWEST_MIDI ? 'advice' : 'adviceOrFinger';
      return {
        observation: t(`findings.${finding.kind}.${side}${allowing}`, {note, cents, notes}),
        advice:
          finding.kind === 'openString'
            ? t(`findings.openString.${retune}`)
            : t(`findings.biasedNote.${side}Advice`),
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

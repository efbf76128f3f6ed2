import {isReference, type Finding} from '../practice/findings';
import {A4_MIDI} from '../practice/fingerboard';
import {AMBIGUOUS_CENTS} from '../practice/intonation';
import {accuracyPercent, meanAbsCents, type NoteTotals} from '../practice/noteTotals';
import {sessionAccuracy, type Session} from '../practice/session';
import {leanOf, roundedMeanCents, verdictOfNote} from '../practice/sessionFigures';
import {weakestNotes} from '../practice/weakestNotes';
import {centsInWords, findingSentences, notesInWords, verdictInWords} from './findings';
import type {Words} from './words';

const WEAKEST_COUNT = 3;

function directionOf(row: NoteTotals, toleranceCents: number, words: Words): string {
  const {t} = words;
  if (meanAbsCents(row) >= AMBIGUOUS_CENTS) {
    return t('share.between');
  }
  const verdict = verdictOfNote(row, toleranceCents);
  const lean = leanOf([row]);
  const isWithin = verdict === 'inTune' || (verdict === 'unsteady' && lean !== 'none');
  return isWithin ? t(`summary.lean.${lean}`) : verdictInWords(verdict, words);
}

/** A session as a teacher can read it. The label is the player's own text, and is left out. */
export function shareTextOf(session: Session, findings: readonly Finding[], words: Words): string {
  const {t, number, signed, percent} = words;
  const weakNote = (row: NoteTotals) =>
    t('share.note', {
      note: words.bothSpellings(row.midi),
      cents: signed(roundedMeanCents(row)),
      direction: directionOf(row, session.toleranceCents, words),
      accuracy: percent(accuracyPercent(row.inTuneCount, row.count)),
      notes: notesInWords(row.count, words),
    });
  return [
    t('share.heading', {date: words.moment(session, true)}),
    t('share.duration', {duration: words.duration(session.activeMs)}),
    t('share.notes', {notes: number(session.noteCount)}),
    t('share.accuracy', {
      accuracy: percent(sessionAccuracy(session)),
      tolerance: centsInWords(session.toleranceCents, words),
      a: words.pitchName(A4_MIDI),
      hz: words.hertz(session.a4Hz),
    }),
    t('share.meanCents', {cents: number(session.meanAbsCents, 1)}),
    t('share.lean', {
      cents: signed(session.meanSignedCents, 1),
      lean: t(`summary.lean.${leanOf(session.noteTotals)}`),
    }),
    // Without these, a violin that was tuned sharp would read as sharp fingers.
    ...findings.filter(isReference).map(finding => findingSentences(finding, words).observation),
    '',
    t('share.weakest'),
    ...weakestNotes(session.noteTotals, WEAKEST_COUNT).map(weakNote),
  ].join('\n');
}

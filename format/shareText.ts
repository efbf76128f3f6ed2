import type {Finding} from '../practice/findings';
import {accuracyPercent} from '../practice/statistics/noteTotals';
import type {MeantTotals, Analysis} from '../practice/analysis';
import {adviceOf, ownTuningOf, type Advised} from '../practice/report/advice';
import {sessionAccuracy, type Session} from '../practice/sessions/session';
import {
  roundedMeanCents,
  tendencyOf,
  intonationOfNote,
  wasMostlyFaint,
} from '../practice/report/sessionFigures';
import {weakestNotes} from '../practice/report/weakestNotes';
import {centsInWords, findingSentences, notesInWords, intonationInWords} from './findings';
import {atA, ownTuningLines} from './tuning';
import type {Words} from './words';

const WEAKEST_COUNT = 3;

function figureLines(session: Session, advised: Advised, words: Words): string[] {
  const {t, number, percent} = words;
  const cents = words.signed(session.meanSignedCents, 1);
  const lean = tendencyOf(session, advised);
  return [
    t('share.heading', {date: words.moment(session, true)}),
    ...(wasMostlyFaint(session) ? [t('summary.faint.title')] : []),
    t('share.duration', {duration: words.duration(session.activeMs)}),
    t('share.notes', {notes: number(session.noteCount)}),
    ...ownTuningLines(ownTuningOf(advised.analysis), words),
    t('share.accuracy', {
      accuracy: percent(sessionAccuracy(session)),
      tolerance: centsInWords(session.toleranceCents, words),
      ...atA(session.a4Hz, words),
    }),
    t('share.meanCents', {cents: number(session.meanAbsCents, 1)}),
    lean === 'none'
      ? t('share.tendency', {cents})
      : t('share.lean', {cents, lean: t(`summary.lean.${lean}`)}),
  ];
}

function findingLines(findings: readonly Finding[], words: Words): string[] {
  const lines = findings
    .map(finding => findingSentences(finding, words))
    .map(({observation, advice}) => `• ${observation} ${advice}`);
  return lines.length === 0 ? [] : [words.t('summary.findings.title'), ...lines];
}

function weakestLines({rows, referenceCents, conditions}: Analysis, words: Words): string[] {
  const {t} = words;
  const line = (row: MeantTotals) =>
    t('share.note', {
      note: words.bothSpellings(row.midi, row.spelled),
      cents: words.signed(roundedMeanCents(row, conditions.toleranceCents)),
      direction: intonationInWords(intonationOfNote(row, conditions.toleranceCents), words),
      accuracy: words.percent(accuracyPercent(row.inTuneCount, row.count)),
      notes: notesInWords(row.count, words),
    });
  const lines = weakestNotes(rows, WEAKEST_COUNT).map(line);
  const heading = t(referenceCents === 0 ? 'share.weakest' : 'share.weakestAtOwnTuning');
  return lines.length === 0 ? [] : [heading, ...lines];
}

/**
 * A session as a teacher can read it, with the same findings as its screen. The label is the
 * player's own text, and is left out.
 */
export function shareTextOf(session: Session, advised: Advised, words: Words): string {
  return [
    figureLines(session, advised, words),
    findingLines(adviceOf(advised), words),
    weakestLines(advised.analysis, words),
  ]
    .filter(lines => lines.length > 0)
    .map(lines => lines.join('\n'))
    .join('\n\n');
}

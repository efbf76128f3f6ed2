import type {Finding} from '../practice/findings';
import {A4_MIDI} from '../practice/music/fingerboard';
import {accuracyPercent} from '../practice/statistics/noteTotals';
import type {MeantTotals, Analysis, Tuning} from '../practice/analysis';
import {sessionAccuracy, type Session} from '../practice/sessions/session';
import {
  roundedMeanCents,
  tendencyOf,
  verdictOfNote,
  wasMostlyFaint,
} from '../practice/report/sessionFigures';
import {weakestNotes} from '../practice/report/weakestNotes';
import {centsInWords, findingSentences, notesInWords, verdictInWords} from './findings';
import type {Words} from './words';

const WEAKEST_COUNT = 3;

function figureLines(session: Session, tuning: Tuning | undefined, words: Words): string[] {
  const {t, number, percent, hertz} = words;
  const a = words.pitchName(A4_MIDI);
  return [
    t('share.heading', {date: words.moment(session, true)}),
    ...(wasMostlyFaint(session) ? [t('summary.faint.title')] : []),
    t('share.duration', {duration: words.duration(session.activeMs)}),
    t('share.notes', {notes: number(session.noteCount)}),
    t('share.accuracy', {
      accuracy: percent(sessionAccuracy(session)),
      tolerance: centsInWords(session.toleranceCents, words),
      a,
      hz: hertz(session.a4Hz),
    }),
    ...(tuning?.differs
      ? [t('share.ownTuning', {a, hz: number(tuning.a4Hz), accuracy: percent(tuning.accuracy)})]
      : []),
    t('share.meanCents', {cents: number(session.meanAbsCents, 1)}),
    t('share.lean', {
      cents: words.signed(session.meanSignedCents, 1),
      lean: t(`summary.lean.${tendencyOf(session)}`),
    }),
  ];
}

function findingLines(findings: readonly Finding[], words: Words): string[] {
  const lines = findings
    .map(finding => findingSentences(finding, words))
    .map(({observation, advice}) => `• ${observation} ${advice}`);
  return lines.length === 0 ? [] : [words.t('summary.findings.title'), ...lines];
}

type Shared = Pick<Analysis, 'rows' | 'referenceCents' | 'conditions' | 'tuning'>;

function weakestLines({rows, referenceCents, conditions}: Shared, words: Words): string[] {
  const {t} = words;
  const line = (row: MeantTotals) =>
    t('share.note', {
      note: words.bothSpellings(row.midi, row.spelled),
      cents: words.signed(roundedMeanCents(row, conditions.toleranceCents)),
      direction: verdictInWords(verdictOfNote(row, conditions.toleranceCents), words),
      accuracy: words.percent(accuracyPercent(row.inTuneCount, row.count)),
      notes: notesInWords(row.count, words),
    });
  const lines = weakestNotes(rows, WEAKEST_COUNT).map(line);
  const heading = t(referenceCents === 0 ? 'share.weakest' : 'share.weakestAtOwnTuning');
  return lines.length === 0 ? [] : [heading, ...lines];
}

/**
 * A session as a teacher can read it, with the same findings as its screen. The label is the
 * player's own text, and is left out. `read` is null while the notes load.
 */
export function shareTextOf(
  session: Session,
  read: {analysis: Shared; findings: readonly Finding[]} | null,
  words: Words,
): string {
  return [
    figureLines(session, read?.analysis.tuning, words),
    ...(read ? [findingLines(read.findings, words), weakestLines(read.analysis, words)] : []),
  ]
    .filter(lines => lines.length > 0)
    .map(lines => lines.join('\n'))
    .join('\n\n');
}

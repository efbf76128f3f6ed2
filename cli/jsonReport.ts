import type {PitchReading} from '../pitch';
import type {Finding} from '../practice/findings';
import {landingsOf} from '../practice/analysis/landings';
import {
  accuracyPercent,
  meanCents,
  toHundredths,
  type NoteTotals,
} from '../practice/statistics/noteTotals';
import type {Tuning} from '../practice/analysis';
import {sessionAccuracy, type Session} from '../practice/sessions/session';
import type {Advice, Advised} from '../practice/report/advice';
import {worstFirst} from '../practice/report/weakestNotes';
import {words} from './words';

export interface AdvisedSession extends Advised {
  session: Session;
}

export const liveEntryOf = ({atMs, midi, cents}: PitchReading) => ({
  ms: toHundredths(atMs),
  midi,
  cents,
});
export type LiveEntry = ReturnType<typeof liveEntryOf>;

const tableOf = (rows: readonly NoteTotals[]) =>
  worstFirst(rows).map(row => ({
    midi: row.midi,
    count: row.count,
    accuracy: accuracyPercent(row.inTuneCount, row.count),
    meanCents: toHundredths(meanCents(row)),
  }));

const ownTuningOf = ({a4Hz, accuracy, source, differs, strings}: Tuning) => ({
  a4Hz: toHundredths(a4Hz),
  accuracy,
  source,
  differs,
  strings: strings.map(({midi, cents}) => ({midi, cents: toHundredths(cents)})),
});

/** A field that the finding lacks is undefined, and so left out. */
const entryOf = (finding: Finding) => ({
  kind: finding.kind,
  midi: 'midi' in finding ? finding.midi : undefined,
  finger: ('finger' in finding && finding.finger) || undefined,
  cents: 'cents' in finding ? toHundredths(finding.cents) : undefined,
});

export function summaryJson({session, analysis, findings}: AdvisedSession) {
  return {
    a4Hz: session.a4Hz,
    toleranceCents: session.toleranceCents,
    temperament: session.temperament,
    durationMs: session.listenedMs,
    maskedMs: session.maskedMs,
    noteCount: session.noteCount,
    inTuneCount: session.inTuneCount,
    accuracy: sessionAccuracy(session),
    meanAbsCents: toHundredths(session.meanAbsCents),
    meanSignedCents: toHundredths(session.meanSignedCents),
    noteTable: tableOf(session.noteTotals),
    key: analysis.key && words.keyName(analysis.key),
    ownTuning: ownTuningOf(analysis.tuning),
    meantTable: tableOf(analysis.rows),
    landings: landingsOf(analysis),
    findings: findings.map(entryOf),
    notes: analysis.notes.map(({heard, midi}) => ({...heard, meantMidi: midi})),
  };
}

export const piecesJson = ({session}: AdvisedSession) =>
  (session.pieces ?? [])
    .flatMap(({pieceId, spans}) => spans.map(span => ({piece: pieceId, ...span})))
    .sort((a, b) => a.fromMs - b.fromMs);

/** Each place is given where it first went wrong. */
export const placesJson = ({places}: Advice) => places.weak.map(({spans}) => spans[0]);

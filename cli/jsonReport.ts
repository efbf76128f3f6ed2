import type {PitchReading} from '../pitch';
import {accuracyPercent, meanCents} from '../practice/noteTotals';
import {sessionAccuracy} from '../practice/session';
import {worstFirst} from '../practice/weakestNotes';
import type {Hearing} from './hearFile';

const toHundredths = (value: number) => Math.round(value * 100) / 100;

export const liveEntryOf = ({atMs, midi, cents}: PitchReading) => ({
  ms: toHundredths(atMs),
  midi,
  cents,
});
export type LiveEntry = ReturnType<typeof liveEntryOf>;

export function jsonReport(
  file: string,
  {session, notes, findings}: Hearing,
  live: LiveEntry[],
): string {
  return JSON.stringify({
    file,
    a4Hz: session.a4Hz,
    toleranceCents: session.toleranceCents,
    durationMs: session.listenedMs,
    noteCount: session.noteCount,
    inTuneCount: session.inTuneCount,
    accuracy: sessionAccuracy(session),
    meanAbsCents: toHundredths(session.meanAbsCents),
    meanSignedCents: toHundredths(session.meanSignedCents),
    noteTable: worstFirst(session.noteTotals).map(row => ({
      midi: row.midi,
      count: row.count,
      accuracy: accuracyPercent(row.inTuneCount, row.count),
      meanCents: toHundredths(meanCents(row)),
    })),
    findings: findings.map(finding => ({
      kind: finding.kind,
      midi: 'midi' in finding ? finding.midi : undefined,
    })),
    notes,
    live,
  });
}

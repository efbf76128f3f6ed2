import type {LocalDay} from '../localDay';
import {cachedLabelKey} from '../pieces';
import type {TrendPoint} from './points';

/** All the playing of one piece on one day. */
interface Attempt {
  day: LocalDay;
  sessionCount: number;
  count: number;
  sumAbsCents: number;
}

/** The attempts at one piece with one A4, oldest first: those that may be compared. */
export interface AttemptRun {
  labelled: boolean;
  attempts: Attempt[];
}

/** Takes points in time order. A piece played on one day only shows no change, and is left out. */
export function attemptRunsOf(points: readonly TrendPoint[]): AttemptRun[] {
  const keyOf = cachedLabelKey();
  const byA4 = new Map<number, Map<string, AttemptRun>>();
  for (const {session, count, meanAbsCents} of points) {
    const byPiece = byA4.get(session.a4Hz) ?? new Map<string, AttemptRun>();
    byA4.set(session.a4Hz, byPiece);
    const key = keyOf(session.label);
    const run = byPiece.get(key) ?? {labelled: key !== '', attempts: []};
    byPiece.set(key, run);

    const {attempts} = run;
    if (attempts[attempts.length - 1]?.day !== session.localDay) {
      attempts.push({day: session.localDay, sessionCount: 0, count: 0, sumAbsCents: 0});
    }
    const attempt = attempts[attempts.length - 1];
    attempt.sessionCount += 1;
    attempt.count += count;
    attempt.sumAbsCents += count * meanAbsCents;
  }
  return [...byA4.values()]
    .flatMap(byPiece => [...byPiece.values()])
    .filter(run => run.attempts.length > 1);
}

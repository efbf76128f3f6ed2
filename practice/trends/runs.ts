import type {Session} from '../sessions/session';
import {sumTotals, type Totals} from '../statistics/noteTotals';
import {eachInSteps, type Steps} from '../steps';
import type {PieceDay} from './course/observations';
import type {Dated} from './period';

export interface DatedTotals extends Dated {
  totals: Totals;
}

/** A point for each session for which `totalsOf` gives totals. */
export function* totalsOfSessions(
  dated: readonly Dated[],
  totalsOf: (session: Session) => Totals | undefined,
): Steps<DatedTotals[]> {
  const points: DatedTotals[] = [];
  yield* eachInSteps(dated, ({session, time}) => {
    const totals = totalsOf(session);
    if (totals) {
      points.push({session, time, totals});
    }
  });
  return points;
}

/** How some notes of one piece went in one session: the stopped ones, or one name, finger or leap. */
export interface TrendPoint extends DatedTotals {
  /** Points with the same one share a level, as those of one piece do. */
  runId: string;
  daysKnown: number;
}

/** The points' days, by `runId`. Sessions of one day are not independent, so they are merged. */
export function* runsOf(points: readonly TrendPoint[]): Steps<Map<string, PieceDay[]>> {
  const runs = new Map<string, PieceDay[]>();
  yield* eachInSteps(points, ({runId, session: {localDay: day}, daysKnown, totals}) => {
    const run = runs.get(runId) ?? [];
    const last = run[run.length - 1];
    if (last?.day === day) {
      last.totals = sumTotals([last.totals, totals]);
    } else {
      run.push({day, daysKnown, totals});
      runs.set(runId, run);
    }
  });
  return runs;
}

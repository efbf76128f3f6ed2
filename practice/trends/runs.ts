import {sumTotals, type Totals} from '../statistics/noteTotals';
import {eachInSteps, type Steps} from '../steps';
import type {PieceDay} from './course/observations';
import type {Dated} from './period';

/** How some notes of one piece went in one session: the stopped ones, or one name, finger or leap. */
export interface TrendPoint extends Dated {
  /** Only points with the same one are compared with each other. */
  runId: string;
  daysKnown: number;
  totals: Totals;
}

/** By their ids. Sessions of one day share that day's form, so they are merged. */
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

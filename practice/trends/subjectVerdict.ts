import type {Subject} from '../analysis/digest';
import {meanCents} from '../statistics/noteTotals';
import {eachInSteps, type Steps} from '../steps';
import {followedPlayingsOf, leanChangeOf, type Lean} from './leanChange';
import type {Outcome} from './outcome';
import type {Dated, Period} from './period';
import type {TrendPoint} from './runs';
import {meantSeriesOf, type Series, type SeriesPoint} from './series';
import {originOf, pointsOf} from './subjects';
import {verdictOf, type Verdict, type VerdictKind} from './verdict';

export type SubjectVerdict = Verdict<VerdictKind | Outcome>;

function* leanSeriesOf<Each extends Dated>(
  dated: readonly Each[],
  totalsOf: (each: Each) => TrendPoint['totals'] | undefined,
  leans: readonly Lean[],
): Steps<Series> {
  const points: SeriesPoint[] = [];
  yield* eachInSteps(dated, each => {
    const {session, time} = each;
    const totals = totalsOf(each);
    return totals && points.push({session, time, count: totals.count, value: meanCents(totals)});
  });
  const line = leans.flatMap(({firstDay, lastDay, cents}) =>
    [firstDay, lastDay].map(day => ({time: day + 0.5, value: cents})),
  );
  const marks = leans.map(lean => ({
    time: (lean.firstDay + lean.lastDay + 1) / 2,
    value: lean.cents,
  }));
  return yield* meantSeriesOf('lean', points, line, marks);
}

/** What became of its lean, if it had one. Otherwise, whether it is getting closer. */
export function* verdictOfSubject(
  {dated, playings}: Period,
  subject: Subject,
  toleranceCents: number,
): Steps<SubjectVerdict> {
  const followed = yield* followedPlayingsOf(playings);
  const origin = originOf(followed);
  const [sample] = yield* pointsOf(followed, [subject], origin);
  const change = yield* leanChangeOf(sample, toleranceCents);
  const [points] = yield* pointsOf(playings, [subject], change ? origin : 'hand');
  if (change) {
    const series = yield* leanSeriesOf(points, point => point.totals, [change.before, change.now]);
    return {kind: change.outcome, series};
  }
  const verdict = yield* verdictOf(points);
  if (verdict.kind !== 'tooEarly' || subject.kind !== 'note') {
    return verdict;
  }
  // An open string, or a note of no piece, still has its row in each session.
  const rowOf = ({session}: Dated) => session.digest?.rows.find(({midi}) => midi === subject.midi);
  return {kind: 'tooEarly', series: yield* leanSeriesOf(dated, rowOf, [])};
}

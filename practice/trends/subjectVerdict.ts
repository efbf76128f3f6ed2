import type {Subject} from '../analysis/digest';
import {meanCents} from '../statistics/noteTotals';
import {eachInSteps, type Steps} from '../steps';
import {landedTotalsIn, landingChangeOf} from './landingChanges';
import {followedPlayingsOf, leanChangeOf, type LeanChange} from './leanChange';
import type {Outcome} from './outcome';
import type {Period} from './period';
import {totalsOfSessions, type DatedTotals} from './runs';
import {meantSeriesOf, type SeriesPoint} from './series';
import {isSigned, originOf, pointsOf} from './subjects';
import {verdictOf, type Verdict, type VerdictKind} from './verdict';

export type SubjectVerdict = Verdict<VerdictKind | Outcome>;

/** The chart's line runs level through the days before the change, and through those after it. */
function* verdictOfLean(
  subject: Subject,
  dated: readonly DatedTotals[],
  change: LeanChange | null,
): Steps<SubjectVerdict> {
  const points: SeriesPoint[] = [];
  yield* eachInSteps(dated, ({session, time, totals}) =>
    points.push({session, time, count: totals.count, value: meanCents(totals)}),
  );
  const leans = change ? [change.before, change.now] : [];
  const line = leans.flatMap(({firstDay, lastDay, cents}) =>
    [firstDay, lastDay].map(day => ({time: day + 0.5, value: cents})),
  );
  const marks = leans.map(lean => ({
    time: (lean.firstDay + lean.lastDay + 1) / 2,
    value: lean.cents,
  }));
  return {
    kind: change?.outcome ?? 'tooEarly',
    series: yield* meantSeriesOf(isSigned(subject) ? 'lean' : 'distance', points, line, marks),
  };
}

/** What became of its lean, if it had one, just as What changed tells it. Otherwise, whether it is getting closer. */
export function* verdictOfSubject(
  {dated, playings}: Period,
  subject: Subject,
  toleranceCents: number,
): Steps<SubjectVerdict> {
  if (subject.kind === 'landing') {
    const landed = yield* totalsOfSessions(dated, session => landedTotalsIn(session, subject));
    return yield* verdictOfLean(subject, landed, landingChangeOf(landed, subject, toleranceCents));
  }
  const followed = yield* followedPlayingsOf(playings);
  const origin = originOf(followed);
  const change = yield* leanChangeOf(yield* pointsOf(followed, subject, origin), toleranceCents);
  if (change || subject.kind === 'hand') {
    return yield* verdictOfLean(subject, yield* pointsOf(playings, subject, origin), change);
  }
  const verdict = yield* verdictOf(yield* pointsOf(playings, subject, 'hand'));
  if (verdict.kind !== 'tooEarly' || subject.kind !== 'note') {
    return verdict;
  }
  // An open string, or a note of no piece, still has its row in each session.
  const rows = yield* totalsOfSessions(dated, ({digest}) =>
    digest?.rows.find(({midi}) => midi === subject.midi),
  );
  return yield* verdictOfLean(subject, rows, null);
}

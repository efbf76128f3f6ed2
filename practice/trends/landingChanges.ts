// Follows up the bad landings that Summaries have named: notes that ended in tune only by a slide.
import type {LandingSubject} from '../analysis/digest';
import type {Session} from '../sessions/session';
import type {Totals} from '../statistics/noteTotals';
import {eachInSteps, type Steps} from '../steps';
import {leanOf, type LeanChange} from './leanChange';
import {outcomeOf} from './outcome';
import type {Dated} from './period';
import type {DatedTotals} from './runs';
import {faultOf, overlap} from './subjects';

/**
 * The cents at which a subject's notes began. `inTuneCount` is how many needed no slide. If it
 * missed to either side, the sum is of absolute cents.
 */
export function landedTotalsIn({digest}: Session, {on, side}: LandingSubject): Totals | undefined {
  const sums = digest?.landedSums[String(on)];
  if (!sums) {
    return undefined;
  }
  const [count, slidCount, signedCents, sumAbsCents, sumSquaredCents] = sums;
  const sumCents = side === 'either' ? sumAbsCents : signedCents;
  return {count, inTuneCount: count - slidCount, sumCents, sumAbsCents, sumSquaredCents};
}

const landingsNamedIn = ({digest}: Session) =>
  digest?.named.filter(subject => subject.kind === 'landing') ?? [];

/** Each fault once, as it was last named. */
export function* namedLandingsOf(dated: readonly Dated[]): Steps<LandingSubject[]> {
  const byFault = new Map<string | number, LandingSubject>();
  yield* eachInSteps(dated, ({session}) =>
    landingsNamedIn(session).forEach(subject => byFault.set(faultOf(subject), subject)),
  );
  return [...byFault.values()];
}

/** Each side of the comparison rests on its latest sessions. */
const MOST_SESSIONS = 10;

/** The sessions that last named it, against those since. */
export function landingChangeOf(
  points: readonly DatedTotals[],
  subject: LandingSubject,
  toleranceCents: number,
): LeanChange | null {
  const isNamed = ({session}: Dated) =>
    landingsNamedIn(session).some(other => overlap(other, subject));
  let since = points.length - 1;
  while (since > 0 && !isNamed(points[since - 1])) {
    since--;
  }
  if (since < 1) {
    return null;
  }
  const before = leanOf(points.slice(0, since).slice(-MOST_SESSIONS).filter(isNamed));
  // While the latest Summary still names it, it has not gone, whatever came between.
  const isStillNamed = isNamed(points[points.length - 1]);
  const now = leanOf(points.slice(since).slice(isStillNamed ? -1 : -MOST_SESSIONS));
  const outcome = outcomeOf(before, now, toleranceCents);
  if (isStillNamed) {
    return {before, now, outcome: outcome === 'fixed' ? 'better' : (outcome ?? 'persists')};
  }
  return outcome && {before, now, outcome};
}

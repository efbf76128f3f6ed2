import type {Estimate} from '../analysis/types';
import {clamp} from '../statistics/clamp';
import {meanCents, spreadCents, sumTotals} from '../statistics/noteTotals';
import {TOTALS_DEPENDENCE} from '../statistics/significance';
import {eachInSteps, type Steps} from '../steps';
import {courseOf, type Move} from './course';
import {LEAN} from './course/measures';
import {NOTICEABLE_SHARE, outcomeOf, type Outcome} from './outcome';
import {
  daysOf,
  during,
  endsOf,
  practiceDaysOf,
  RECENT_DAYS,
  type Days,
  type Playing,
} from './period';
import {runsOf, type DatedTotals, type TrendPoint} from './runs';

/** The mean signed cents of all the notes of some days. */
export interface Lean extends Days, Estimate {
  count: number;
}

export interface LeanChange {
  outcome: Outcome;
  before: Lean;
  now: Lean;
}

/** Of a long period, leans are followed on its first and last days, and on so many spread between. */
const FOLLOWED_DAYS = {first: RECENT_DAYS, between: 60, last: 45};

export function* followedPlayingsOf(playings: readonly Playing[]): Steps<Playing[]> {
  const {first, between, last} = FOLLOWED_DAYS;
  const days = practiceDaysOf(playings);
  const step = Math.max(1, Math.ceil((days.length - first - last) / between));
  const followed: Playing[] = [];
  yield* eachInSteps(days, (day, index) => {
    if (index < first || index >= days.length - last || index % step === 0) {
      followed.push(...during(playings, day, day));
    }
  });
  return followed;
}

export function leanOf(points: readonly DatedTotals[]): Lean {
  const totals = sumTotals(points.map(point => point.totals));
  const {count} = totals;
  const standardError = spreadCents(totals) * Math.sqrt(TOTALS_DEPENDENCE / count);
  return {...daysOf(points), count, cents: meanCents(totals), standardError};
}

/** A lean rests on so many days and notes at the least. */
const LEAST_DAYS = 3;
const LEAST_NOTES = 8;

/** Every outcome begins or ends with a noticeable lean. Most notes never have one, and need no fit. */
function everLeans(points: readonly TrendPoint[], toleranceCents: number): boolean {
  const days = practiceDaysOf(points);
  return days.slice(LEAST_DAYS - 1).some((lastDay, index) => {
    const totals = sumTotals(during(points, days[index], lastDay).map(point => point.totals));
    return Math.abs(meanCents(totals)) >= NOTICEABLE_SHARE * toleranceCents;
  });
}

/** The days up to the last move, since the one before it, and the latest ones after it. */
function sidesOf(points: readonly TrendPoint[], moves: readonly Move[]): TrendPoint[][] {
  const [{fromDay, toDay}, earlier] = [...moves].reverse();
  const days = practiceDaysOf(points);
  const least = Math.min(LEAST_DAYS, Math.floor(days.length / 2));
  const before = clamp(days.filter(day => day <= fromDay).length, least, days.length - least);
  const after = clamp(days.filter(day => day >= toDay).length, least, days.length - before);
  const sinceEarlier = earlier ? Math.min(days.indexOf(earlier.toDay), before - least) : 0;
  return [
    during(points, days[Math.max(sinceEarlier, before - RECENT_DAYS)], days[before - 1]),
    during(points, days[days.length - Math.min(RECENT_DAYS, after)]),
  ];
}

/** More than the usual two, since some thirty leans are tested at once. */
const ACROSS_MUSIC_STANDARD_ERRORS = 2.6;

/**
 * A lean that moves a little with each new piece fits no course. If no piece was played both then
 * and now, the move counts once it is far larger than music alone would make it.
 */
function movedAcrossMusic([first, last]: readonly TrendPoint[][]): boolean {
  const earlyRuns = new Set(first.map(({runId}) => runId));
  const [before, now] = [first, last].map(leanOf);
  const variance = before.standardError ** 2 + now.standardError ** 2 + 2 * LEAN.pieceVariance;
  return (
    !last.some(({runId}) => earlyRuns.has(runId)) &&
    Math.abs(now.cents - before.cents) > ACROSS_MUSIC_STANDARD_ERRORS * Math.sqrt(variance)
  );
}

/** What became of a note's, a finger's or a leap's lean. Null if it never had one. */
export function* leanChangeOf(
  points: readonly TrendPoint[],
  toleranceCents: number,
): Steps<LeanChange | null> {
  const course =
    everLeans(points, toleranceCents) &&
    (yield* courseOf([...(yield* runsOf(points)).values()], LEAN));
  if (!course) {
    return null;
  }
  const move: Move | undefined = course.moves[course.moves.length - 1];
  const sides = move ? sidesOf(points, course.moves) : endsOf(points);
  const [before, now] = sides.map(leanOf);
  const isMoveClear = move ? move.size * (now.cents - before.cents) > 0 : movedAcrossMusic(sides);
  const outcome = outcomeOf(before, now, toleranceCents, isMoveClear);
  return Math.min(before.count, now.count) < LEAST_NOTES ? null : outcome && {outcome, before, now};
}

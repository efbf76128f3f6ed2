import type {Estimate} from '../analysis/types';

/** What became of a lean to one side, from the best news to the worst. */
export const OUTCOMES = ['fixed', 'better', 'persists', 'worse', 'new'] as const;
export type Outcome = (typeof OUTCOMES)[number];

/** A smaller move is not heard. */
export const LEAST_MOVE_CENTS = 5;
/** A lean of this share of the tolerance already puts many tries out of tune. */
export const NOTICEABLE_SHARE = 0.7;
/** More than the usual two: what was picked for being off tends to look better next time by chance. */
const CLEAR_STANDARD_ERRORS = 2.3;

export const isGoodNews = (outcome: Outcome | null): outcome is 'fixed' | 'better' =>
  outcome === 'fixed' || outcome === 'better';

const isClear = (cents: number, standardError: number) =>
  Math.abs(cents) > CLEAR_STANDARD_ERRORS * standardError;

/**
 * The app's one meaning of "fixed": the lean has clearly moved closer, and what is left is too small
 * to notice. Both leans are held to the same tolerance, so a wider one fixes nothing. Null if there
 * is nothing to tell. A caller with a better test of the move than the two errors gives `isMoveClear`.
 */
export function outcomeOf(
  before: Estimate,
  now: Estimate,
  toleranceCents: number,
  isMoveClear = isClear(
    now.cents - before.cents,
    Math.hypot(before.standardError, now.standardError),
  ),
): Outcome | null {
  const [from, to] = [Math.abs(before.cents), Math.abs(now.cents)];
  const isOut = to > toleranceCents;
  const stayedOut = isOut && from > toleranceCents && before.cents * now.cents > 0;
  if (!isMoveClear || Math.abs(now.cents - before.cents) < LEAST_MOVE_CENTS) {
    return stayedOut && isClear(now.cents, now.standardError) ? 'persists' : null;
  }
  if (isOut) {
    return !stayedOut ? 'new' : to < from ? 'better' : 'worse';
  }
  const noticeableCents = NOTICEABLE_SHARE * toleranceCents;
  if (from < noticeableCents || from - to < LEAST_MOVE_CENTS) {
    return null;
  }
  return to < noticeableCents ? 'fixed' : 'better';
}

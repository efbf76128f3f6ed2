import type {Estimate} from '../statistics/RobustFit';
import {pValueOf} from '../statistics/significance';

/**
 * For each kind of term, the family-wise significance level, and the least size that a teacher
 * would mention. A term must pass both. With the weak places' own test, chance then gives a finding
 * in under 5 % of sessions: `npm run bench -- findings` measures that.
 */
export const TESTS = {
  /** Over the 4 cents by which pure fifths lower the G string, and under the 8 of A = 442. */
  tuning: {alpha: 0.002, leastCents: 5},
  string: {alpha: 0.001, leastCents: 8},
  hand: {alpha: 0.005, leastCents: 8},
  notesOnString: {alpha: 0.001, leastCents: 10},
  finger: {alpha: 0.01, leastCents: 8},
  /** About the smallest step that a trained ear hears in a melody. */
  note: {alpha: 0.04, leastCents: 6},
  /** One note, reached from above against from below. */
  approach: {alpha: 0.003, leastCents: 8},
  /** A drift through the session, and descending notes against ascending ones. */
  slope: {alpha: 0.002, leastCents: 6},
  /** A rise in the mean absolute error: after leaps, in quick notes, or late in the session. */
  distance: {alpha: 0.003, leastCents: 3},
  /** One note's scatter against the others'. */
  scatter: {alpha: 0.001, leastCents: 4},
  /** Notes that slide into tune. The start of a bow stroke alone bends the pitch by less. */
  landing: {alpha: 0.005, leastCents: 12},
} as const;

/** `freedom` is the standard error's degrees of freedom, where they are few. */
export type Tested = Estimate & {freedom?: number};
const AMPLE_FREEDOM = 200;

/** The term is audible, and significant among `testCount` of its kind (Bonferroni's correction). */
export function passes(kind: keyof typeof TESTS, term: Tested, testCount = 1): boolean {
  const {alpha, leastCents} = TESTS[kind];
  const {cents, standardError, freedom = AMPLE_FREEDOM} = term;
  return (
    Math.abs(cents) >= leastCents && pValueOf(cents, standardError, freedom) < alpha / testCount
  );
}

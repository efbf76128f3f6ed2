import type {Estimate} from '../statistics/RobustFit';
import {pValueOf} from '../statistics/significance';

/**
 * For each kind of term, the significance level that all its terms share, and the least size that a
 * teacher would mention. Chance must pass both, so with weak places it names anything in
 * under 5 % of sessions: `npm run bench -- findings` measures that.
 */
export const TESTS = {
  /** Over the 4 cents by which pure fifths lower the G string, and under the 8 of A = 442. */
  tuning: {share: 0.002, leastCents: 5},
  string: {share: 0.001, leastCents: 8},
  hand: {share: 0.005, leastCents: 8},
  notesOnString: {share: 0.001, leastCents: 10},
  finger: {share: 0.01, leastCents: 8},
  /** About the smallest step that a trained ear hears in a melody. */
  note: {share: 0.04, leastCents: 6},
  /** One note, reached from above against from below. */
  approach: {share: 0.003, leastCents: 8},
  /** A drift, and all notes coming down. */
  slope: {share: 0.002, leastCents: 6},
  /** In the mean distance from the centre. Quick notes are also measured a little less exactly. */
  distance: {share: 0.003, leastCents: 3},
  /** One note's scatter against the others'. */
  scatter: {share: 0.001, leastCents: 4},
  /** Notes that slide home. The start of a bow stroke alone bends the pitch by less. */
  landing: {share: 0.005, leastCents: 12},
} as const;

/** A standard error that rests on few degrees of freedom names them. */
export type Tested = Estimate & {freedom?: number};
const AMPLE_FREEDOM = 200;

/** The one test of a term: it is audible, and beyond chance among the `rivalCount` of its kind. */
export function passes(kind: keyof typeof TESTS, term: Tested, rivalCount = 1): boolean {
  const {share, leastCents} = TESTS[kind];
  const {cents, standardError, freedom = AMPLE_FREEDOM} = term;
  return (
    Math.abs(cents) >= leastCents && pValueOf(cents, standardError, freedom) < share / rivalCount
  );
}

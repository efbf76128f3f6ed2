import {meanAbsCents, meanCents, type Totals} from '../statistics/noteTotals';

/** A way to turn some notes into one figure, whose changes can be fitted. */
export interface CentsMeasure {
  valueOf: (totals: Totals, variance: number) => number;
  /** The variance that one note adds to a value, pooled over these attempts. */
  noteVarianceOf: (attempts: readonly Totals[]) => number;
  /** No player is taken to vary less from day to day, however alike a few days look. */
  leastDayVariance: number;
  /** A smaller change is no news, however many sessions prove it. */
  leastChange: number;
  /** Added to the log likelihood that a change must gain to be named. */
  extraPenalty: number;
}

/** A few notes can't show how they vary, so this many typical ones are pooled with them. */
const TYPICAL_NOTES = 10;

function pooled(attempts: readonly Totals[], typical: number, squaresOf: (each: Totals) => number) {
  let [squares, freedom] = [typical * TYPICAL_NOTES, TYPICAL_NOTES];
  for (const totals of attempts) {
    squares += Math.max(0, squaresOf(totals));
    freedom += totals.count - 1;
  }
  return squares / freedom;
}

/** Blended into each distance: no ear tells apart smaller ones, and zero has no logarithm. */
const LEAST_CENTS = 0.5;
const heardCents = (totals: Totals) => Math.hypot(LEAST_CENTS, meanAbsCents(totals));

/** The logarithm of mean absolute cents. Ten points of accuracy are about 0.22 at any level. */
export const DISTANCE: CentsMeasure = {
  // The logarithm of a mean of few notes runs low by half its variance.
  valueOf: (totals, variance) => Math.log(heardCents(totals)) + variance / 2,
  noteVarianceOf: attempts =>
    pooled(
      attempts,
      Math.PI / 2 - 1,
      each => (each.sumSquaredCents - each.sumAbsCents ** 2 / each.count) / heardCents(each) ** 2,
    ),
  leastDayVariance: 0.03 ** 2,
  // Four or five points of accuracy.
  leastChange: 0.1,
  extraPenalty: 0,
};

const TYPICAL_SPREAD_CENTS = 8;

/** Mean signed cents. Some thirty notes, fingers and leaps are tested at once, so it is more wary. */
export const LEAN: CentsMeasure = {
  valueOf: meanCents,
  noteVarianceOf: attempts =>
    pooled(
      attempts,
      TYPICAL_SPREAD_CENTS ** 2,
      each => each.sumSquaredCents - each.sumCents ** 2 / each.count,
    ),
  leastDayVariance: 1.5 ** 2,
  // A smaller move is not heard, and a violin tuned a little differently could give it.
  leastChange: 5,
  extraPenalty: Math.log(3),
};

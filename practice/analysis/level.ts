import {median, sum} from 'd3-array';
import {clamp} from '../statistics/clamp';

/** A measurement, and its standard deviation. */
export interface Estimate {
  cents: number;
  errorCents: number;
}

const ROUNDS = 12;

/**
 * The level that the estimates share, by Huber's method: the weighted mean of those that agree,
 * on which one that lies further off than its error pulls no harder. Moving them all moves it alike.
 */
export function sharedLevel(estimates: readonly Estimate[]): number {
  let level = median(estimates, ({cents}) => cents) ?? 0;
  for (let round = 0; round < ROUNDS && estimates.length > 1; round++) {
    let weights = 0;
    let total = 0;
    for (let i = 0; i < estimates.length; i++) {
      const {cents, errorCents} = estimates[i];
      const weight = 1 / (errorCents * Math.max(errorCents, Math.abs(cents - level)));
      weights += weight;
      total += weight * cents;
    }
    level = total / weights;
  }
  return level;
}

/** The error of that level, if they all agree. */
export const sharedError = (estimates: readonly Estimate[]): number =>
  sum(estimates, ({errorCents}) => errorCents ** -2) ** -0.5;

/** What turns the median distance from the median into a standard deviation. */
const DEVIATIONS_A_MEDIAN_DISTANCE = 1.483;

/** The middle and the spread of some cents, which a few slips don't move. */
export function middleOf(cents: readonly number[]): {cents: number; spreadCents: number} {
  const middle = median(cents) ?? 0;
  const distance = median(cents, one => Math.abs(one - middle)) ?? 0;
  return {cents: middle, spreadCents: DEVIATIONS_A_MEDIAN_DISTANCE * distance};
}

/** Whichever is nearer to zero, or zero if they lie on different sides of it. */
export const nearerZero = (a: number, b: number): number =>
  clamp(a, Math.min(0, b), Math.max(0, b));

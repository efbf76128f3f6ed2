import {range, sum} from 'd3-array';
import {LEAP_SEMITONES} from '../analysis/leaps';
import {clamp} from '../statistics/clamp';
import type {Span} from '../tries/spans';
import type {Evidence} from './Evidence';

/** A floor on the standard deviation: neither a player nor the pitch detector is steadier. */
const LEAST_SCATTER_CENTS = 3;
/**
 * A note's mean and the variance of leaps are shrunk to the overall ones, with this prior weight.
 */
const PRIOR_NOTES = 3;

/** Sums over residuals, from which a place's own can be taken away again. */
export interface Sums {
  byMidi: number[];
  countsByMidi: number[];
  count: number;
  total: number;
  squares: number;
  /** Of each residual with the one before. */
  products: number;
  productCount: number;
  leapSquares: number;
  leapCount: number;
}

export const NO_SUMS: Sums = {
  byMidi: new Array(128).fill(0),
  countsByMidi: new Array(128).fill(0),
  count: 0,
  total: 0,
  squares: 0,
  products: 0,
  productCount: 0,
  leapSquares: 0,
  leapCount: 0,
};

/** The sums with the steps of these spans added, or with a `weight` of −1 taken away. */
export function withSteps(sums: Sums, evidence: Evidence, spans: Span[], weight: 1 | -1): Sums {
  const {midis, residuals, semitones, isBackground} = evidence;
  const next = {...sums, byMidi: sums.byMidi.slice(), countsByMidi: sums.countsByMidi.slice()};
  for (const {from, to} of spans) {
    for (let index = from; index < to; index++) {
      const residual = residuals[index];
      if (isBackground[index] && Number.isFinite(residual)) {
        next.byMidi[midis[index]] += weight * residual;
        next.countsByMidi[midis[index]] += weight;
        next.count += weight;
        next.total += weight * residual;
        next.squares += weight * residual * residual;
        if (Number.isFinite(residuals[index - 1])) {
          next.productCount += weight;
          next.products += weight * residual * residuals[index - 1];
        }
        if (Math.abs(semitones[index]) >= LEAP_SEMITONES) {
          next.leapCount += weight;
          next.leapSquares += weight * residual * residual;
        }
      }
    }
  }
  return next;
}

/** How the player's notes err away from one place, against which that place is judged. */
export function scatterOf(sums: Sums) {
  const {count, byMidi, countsByMidi} = sums;
  const centre = sums.total / count;
  const variance = Math.max(LEAST_SCATTER_CENTS ** 2, sums.squares / count - centre ** 2);
  const leapVariance = (sums.leapSquares + PRIOR_NOTES * variance) / (sums.leapCount + PRIOR_NOTES);
  // Neighbours err together when the whole hand wanders, and a run's mean then scatters more.
  const correlation = clamp(
    (sums.products / sums.productCount - centre ** 2) / variance || 0,
    0,
    1,
  );
  return {
    count,
    /** What the hand, and the habit of this note, account for. */
    biasOf: (midi: number) =>
      (byMidi[midi] + PRIOR_NOTES * centre) / (countsByMidi[midi] + PRIOR_NOTES),
    /** The standard deviation of the mean of so many notes in a row. */
    ofRun(length: number, semitonesToFirst: number) {
      const isLeap = Math.abs(semitonesToFirst) >= LEAP_SEMITONES;
      const extra = isLeap ? Math.max(0, leapVariance - variance) : 0;
      // The correlation fades with distance, but more slowly than in a first-order autoregression.
      const covariances = sum(
        range(1, length),
        lag => (length - lag) * correlation ** Math.sqrt(lag),
      );
      return Math.sqrt(variance * (length + 2 * covariances) + extra) / length;
    },
  };
}

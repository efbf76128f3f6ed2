import {median, minIndex, range, sum} from 'd3-array';
import {clamp} from '../statistics/clamp';
import {averageOf, type Attempt, type Average} from './attempts';
import {MEDIAN_SQUARE} from './observations';
import {heightOf, type FittedRamp} from './regression';
import type {CentsMeasure} from './centsMeasures';

/** "Then" and "now" are at most two weeks of practice each. */
const MOST_ATTEMPTS = 14;

/** A figure that is not known to have moved is quoted by the first and the last third of its days. */
export const endLength = (dayCount: number): number =>
  Math.min(MOST_ATTEMPTS, Math.ceil(dayCount / 3));

export function endsOf(attempts: readonly Average[]): Average[] {
  const length = endLength(attempts.length);
  return [averageOf(attempts.slice(0, length)), averageOf(attempts.slice(-length))];
}

/** From second differences, to which neither a slope nor a rare step adds. */
function noiseVariance(values: readonly number[]): number {
  const bends = values.slice(2).map((value, at) => value - 2 * values[at + 1] + values[at]);
  return (median(bends, bend => bend * bend) ?? 0) / (6 * MEDIAN_SQUARE);
}

/**
 * The real averages to quote for some moves: at the start, between two moves, and at the end.
 * Each takes in as many days as bring it nearest the truth: more days average out more chance, but
 * on a slope they blur it. So a plateau is quoted by two weeks, and a clean slope by its end days.
 */
export function averagesOf(
  attempts: readonly Attempt[],
  moves: readonly FittedRamp[],
  measure: CentsMeasure,
): Average[] {
  const fitted = attempts.map(({slot}) => sum(moves, move => move.size * heightOf(move, slot)));
  const noise = noiseVariance(attempts.map(({totals}) => measure.valueOf(totals, 0)));
  const longest = Math.min(MOST_ATTEMPTS, Math.floor(attempts.length / (moves.length + 1)));

  const averageAround = (anchor: number) => {
    const windows = range(Math.max(1, longest), 0, -1).map(length => {
      const start = clamp(anchor - Math.floor(length / 2), 0, attempts.length - length);
      const blur = sum(fitted.slice(start, start + length), at => at - fitted[anchor]) / length;
      return {start, length, error: blur ** 2 + noise / length};
    });
    const {start, length} = windows[minIndex(windows, each => each.error)];
    return averageOf(attempts.slice(start, start + length));
  };
  const turns = moves.slice(1).map((move, before) => {
    const middle = (moves[before].to + move.from) / 2;
    return Math.max(
      0,
      attempts.findIndex(({slot}) => slot >= middle),
    );
  });
  return [0, ...turns, attempts.length - 1].map(averageAround);
}

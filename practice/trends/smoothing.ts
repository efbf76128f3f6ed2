import {createLoessInterpolator} from 'commons-math-interpolation';
import {extent, sum} from 'd3-array';
import {clamp} from '../statistics/clamp';

export interface Sample {
  time: number;
  value: number;
}

export interface CountedSample extends Sample {
  /** The notes behind the value, which are its weight. */
  count: number;
}

/** A sample with under this share of the usual number of notes says little by itself. */
export const FAINT_SHARE = 0.15;
/** Two points have a line already, and nothing to smooth. */
const LEAST_SAMPLES = 3;
/** Samples are first pooled into at most this many slices, so a long history costs no more. */
const MOST_SLICES = 100;
/** Each point of the line is fitted to this share of the slices, and to no fewer than seven. */
const NEIGHBOURHOOD = {share: 0.2, least: 7};

/** Joins neighbours until each slice has enough notes, so that no faint one stands alone. */
function pool(samples: readonly CountedSample[]): CountedSample[] {
  const usual = sum(samples, sample => sample.count) / samples.length;
  const faint = FAINT_SHARE * usual;
  const enough = samples.length > MOST_SLICES ? (usual * samples.length) / MOST_SLICES : faint;
  const slices: CountedSample[] = [];
  let slice = {time: 0, value: 0, count: Infinity};
  for (const {time, value, count} of samples) {
    if (slice.count >= enough && (count >= faint || slices.length === 0)) {
      slice = {time: 0, value: 0, count: 0};
      slices.push(slice);
    }
    slice.count += count;
    slice.time += ((time - slice.time) * count) / slice.count;
    slice.value += ((value - slice.value) * count) / slice.count;
  }
  return slices;
}

/**
 * LOESS through samples given in time order. It fits a slope as well as a level, so unlike a moving
 * average it ends where the sessions do. Every note has the same weight, and the line never leaves
 * the range of the values.
 */
export function smooth(samples: readonly CountedSample[]): Sample[] {
  if (samples.length < LEAST_SAMPLES) {
    return [];
  }
  const [start, end] = [samples[0].time, samples[samples.length - 1].time];
  const slices = pool(samples);
  const valueAt = createLoessInterpolator({
    xVals: slices.map(slice => slice.time - start),
    yVals: slices.map(slice => slice.value),
    weights: slices.map(slice => slice.count),
    bandwidthFraction: Math.max(NEIGHBOURHOOD.share, NEIGHBOURHOOD.least / slices.length),
    // It would take the days after a step for outliers.
    robustnessIters: 0,
    interpolationMethod: 'linear',
    // Every slice is a knot, unless it shares its time with the one before.
    minXDistance: Number.MIN_VALUE,
  });
  const [lowest = 0, highest = 0] = extent(slices, slice => slice.value);
  const line = slices.map(({time}) => ({
    time,
    value: clamp(valueAt(time - start), lowest, highest),
  }));
  return [
    {...line[0], time: start},
    ...line.filter(({time}) => time > start && time < end),
    {...line[line.length - 1], time: end},
  ];
}

import {sum} from 'd3-array';
import {pValueOf} from '../statistics/significance';
import {correlationOf, runDependence} from './correlation';
import {LEAST_PLACINGS} from './thresholds';
import type {Context, Placing} from './placings';

const MIDIS = 128;

/**
 * A contrast must not rest on one cluster of placings. Neighbouring notes err together, so a cluster
 * is one of so many periods of the session; for the way a note is reached, it is a note name.
 */
const PERIODS: Record<Context, number | null> = {
  lateness: 16,
  leap: 40,
  quick: 40,
  fromAbove: null,
};

/** Two groups of LEAST_PLACINGS notes each weigh this much. */
const LEAST_WEIGHT = LEAST_PLACINGS / 2;

/** Each note name has a stratum for leap, step or neither, and in it for quick, held or neither. */
const STRATA_A_NOTE = 9;
const NEITHER = 2;

interface Contrast {
  /** How much the measure rises from the context's 0 to its 1. */
  rise: number;
  /** How often chance alone gives a rise or a fall this large. */
  chance: number;
}

const NO_CONTRAST: Contrast = {rise: 0, chance: 1};

/**
 * For each placing that has the context, its value `x` and its measure `y`, and their sums in each
 * stratum. Plain loops over typed arrays, since Hermes is slow to call and to allocate.
 */
function stratify(placings: readonly Placing[], context: Context, measures: readonly number[]) {
  const strata = new Uint16Array(placings.length);
  const xs = new Float64Array(placings.length);
  const ys = new Float64Array(placings.length);
  const counts = new Float64Array(MIDIS * STRATA_A_NOTE);
  const xSums = new Float64Array(counts.length);
  const ySums = new Float64Array(counts.length);
  const leapStep = context === 'leap' ? 0 : 3;
  const quickStep = context === 'quick' ? 0 : 1;
  let size = 0;
  let freedom = -1;
  for (let i = 0; i < placings.length; i++) {
    const {[context]: x, midi, leap, quick} = placings[i];
    if (x !== null) {
      const stratum =
        STRATA_A_NOTE * midi + leapStep * (leap ?? NEITHER) + quickStep * (quick ?? NEITHER);
      strata[size] = stratum;
      xSums[stratum] += xs[size] = x;
      ySums[stratum] += ys[size] = measures[i];
      freedom += counts[stratum]++ === 0 ? 0 : 1;
      size += 1;
    }
  }
  return {size, freedom, strata, xs, ys, counts, xSums, ySums};
}

/**
 * The slope of the placings' measures on a context, among placings alike in all else: a regression with
 * fixed effects. A sharp note that is always reached by leap thus says nothing about leaps.
 */
export function contrastOf(
  placings: readonly Placing[],
  context: Context,
  measures: readonly number[],
): Contrast {
  const {size, freedom, strata, xs, ys, counts, xSums, ySums} = stratify(
    placings,
    context,
    measures,
  );
  const {floor} = Math;
  const periods = PERIODS[context];
  const xx = new Float64Array(MIDIS);
  const xy = new Float64Array(MIDIS);
  let yy = 0;
  for (let i = 0; i < size; i++) {
    const stratum = strata[i];
    const count = counts[stratum];
    const x = (xs[i] -= xSums[stratum] / count);
    const y = (ys[i] -= ySums[stratum] / count);
    const cluster = floor(periods ? periods * (i / size) : stratum / STRATA_A_NOTE);
    xx[cluster] += x * x;
    xy[cluster] += x * y;
    yy += y * y;
  }
  const weight = sum(xx);
  const clusters = xx.filter(own => own > 0).length;
  if (weight < LEAST_WEIGHT || clusters < 2 || freedom < LEAST_PLACINGS) {
    return NO_CONTRAST;
  }

  const rise = sum(xy) / weight;
  const squares = Math.max(0, yy - weight * rise ** 2);
  // A hand that wanders at random can pass for a trend; it cannot pass for a leap.
  const dependence =
    context === 'lateness'
      ? runDependence(correlationOf(ys.subarray(0, size).map((y, i) => y - rise * xs[i])))
      : 1;
  const plainError = Math.sqrt((dependence * squares) / freedom / weight);
  // The jackknife: how far the slope moves when each cluster in turn is left out.
  const clusterError = Math.sqrt(
    sum(xx, (own, cluster) => ((xy[cluster] - rise * own) / (weight - own)) ** 2),
  );
  const chance = pValueOf(
    rise,
    Math.max(plainError, clusterError),
    Math.min(freedom, clusters - 1),
  );
  return {rise, chance};
}

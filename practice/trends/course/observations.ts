import {median, pairs, sort} from 'd3-array';
import type {LocalDay} from '../../calendar/localDay';
import {clamp} from '../../statistics/clamp';
import type {Totals} from '../../statistics/noteTotals';
import {eachInSteps, type Steps} from '../../steps';
import {noteVarianceOf, type CentsMeasure} from './measures';

/** All that one day holds of one piece. */
export interface PieceDay {
  day: LocalDay;
  /** The days on which the piece had been played before. */
  daysKnown: number;
  totals: Totals;
}

/** The days of one piece, in order. */
export type Run = readonly PieceDay[];

export interface Observation extends Omit<PieceDay, 'totals'> {
  value: number;
  /** From the number of notes and the piece's own ups and downs. The day's form is not in it. */
  variance: number;
}

/** The noise is read from so many of the latest days of the most played pieces. More add little. */
const NOISE_SAMPLE = {days: 90, pieces: 8};
/** The median of a squared normal variable, as a share of its mean. */
const MEDIAN_SQUARE = 0.455;
/** From so many standard deviations, a value is an outlier. */
const OUTLIER_DEVIATIONS = 2.5;

/** A difference that should be zero, scaled to the variance of one value. */
interface Contrast {
  difference: number;
  samplingVariance: number;
}

/** The variance that the number of notes leaves unexplained, with outliers winsorised. */
function excessVarianceOf(contrasts: readonly Contrast[]): number {
  const rough = median(contrasts, c => c.difference ** 2 / MEDIAN_SQUARE - c.samplingVariance);
  let excess = Math.max(0, rough ?? 0);
  for (let pass = 0; pass < 3 && contrasts.length > 0; pass++) {
    let [total, weights] = [0, 0];
    for (const {difference, samplingVariance} of contrasts) {
      const expected = samplingVariance + excess;
      const square = Math.min(difference ** 2, OUTLIER_DEVIATIONS ** 2 * expected);
      total += (square - samplingVariance) / expected ** 2;
      weights += 1 / expected ** 2;
    }
    excess = Math.max(0, total / weights);
  }
  return excess;
}

/** Until so many days show otherwise, half of the variation is taken to be each piece's own. */
const PRIOR_DAYS = 4;

/**
 * Splits the day-to-day variance into the day's form, which all pieces share, and each piece's own.
 * The latter shows where two pieces move differently between the same two days.
 */
function noiseOf(runs: readonly Observation[][], {leastDayVariance}: CentsMeasure) {
  const byDays = new Map<string, Contrast[]>();
  for (const run of runs) {
    pairs(run, (a, b) => {
      const days = `${a.day} ${b.day}`;
      const contrast = {
        difference: (b.value - a.value) / Math.SQRT2,
        samplingVariance: (a.variance + b.variance) / 2,
      };
      byDays.set(days, [...(byDays.get(days) ?? []), contrast]);
    });
  }
  const ofDays = [...byDays.values()];
  const ofPieces = ofDays.flatMap(same =>
    pairs(same, (a, b) => ({
      difference: (b.difference - a.difference) / Math.SQRT2,
      samplingVariance: (a.samplingVariance + b.samplingVariance) / 2,
    })),
  );
  const whole = excessVarianceOf(ofDays.flat());
  const own =
    (ofPieces.length * excessVarianceOf(ofPieces) + (PRIOR_DAYS * whole) / 2) /
    (ofPieces.length + PRIOR_DAYS);
  return {ownVariance: own, formVariance: Math.max(leastDayVariance, whole - own)};
}

const MEDIAN_WINDOW = 5;

/** The median of the five values round an index, or of the first or the last five. */
function medianAround(values: Float64Array, index: number): number {
  const start = clamp(index - (MEDIAN_WINDOW - 1) / 2, 0, values.length - MEDIAN_WINDOW);
  return values.slice(start, start + MEDIAN_WINDOW).sort()[(MEDIAN_WINDOW - 1) / 2];
}

/** Each piece's days as values with variances. One or two freak days count for little. */
export function* observationsOf(
  runs: readonly Run[],
  measure: CentsMeasure,
): Steps<{pieces: Observation[][]; formVariance: number}> {
  const latest = sort(runs, run => -run.length)
    .slice(0, NOISE_SAMPLE.pieces)
    .map(run => run.slice(-NOISE_SAMPLE.days));
  const noteVariance = noteVarianceOf(
    latest.flat().map(({totals}) => totals),
    measure,
  );
  function observe({day, daysKnown, totals}: PieceDay): Observation {
    const variance = noteVariance / totals.count;
    return {day, daysKnown, variance, value: measure.valueOf(totals, variance)};
  }
  const {ownVariance, formVariance} = noiseOf(
    latest.map(run => run.map(observe)),
    measure,
  );
  yield;

  const pieces: Observation[][] = [];
  for (const run of runs) {
    const piece: Observation[] = [];
    const values = new Float64Array(run.length);
    yield* eachInSteps(run, (day, index) => (values[index] = (piece[index] = observe(day)).value));
    yield* eachInSteps(piece, (each, index) => {
      const usual = run.length < MEDIAN_WINDOW ? each.value : medianAround(values, index);
      const expected = each.variance + ownVariance + formVariance;
      const excess = (each.value - usual) ** 2 / (OUTLIER_DEVIATIONS ** 2 * expected);
      // The further out an outlier lies, the less it pulls.
      each.variance = expected * Math.max(1, excess) ** 2 - formVariance;
    });
    pieces.push(piece);
  }
  return {pieces, formVariance};
}

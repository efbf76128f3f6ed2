import {mean, median, pairs} from 'd3-array';
import {clamp} from '../statistics/clamp';
import type {Attempt} from './attempts';
import type {Observation} from './regression';
import type {CentsMeasure} from './centsMeasures';

/** The median of a squared normal variable, as a share of its mean. */
export const MEDIAN_SQUARE = 0.455;
/**
 * A day is a freak from so many deviations off the median of five. Its weight then falls so fast
 * that the further out it lies, the less it counts.
 */
const FREAK = {deviations: 2.5, falloff: 4};
const WINDOW = 5;
const MIDDLE = 2;

/** The median of the five values round a place, or of the first or the last five. */
function medianAround(values: readonly number[], place: number): number {
  const start = clamp(place - MIDDLE, 0, values.length - WINDOW);
  return values.slice(start, start + WINDOW).sort((a, b) => a - b)[MIDDLE];
}

interface Measured extends Pick<Attempt, 'slot' | 'dayCount'> {
  value: number;
  /** What the number of notes explains. */
  variance: number;
}

const dayVarianceBetween = (a: Measured, b: Measured) =>
  ((a.value - b.value) ** 2 / MEDIAN_SQUARE - a.variance - b.variance) /
  (1 / a.dayCount + 1 / b.dayCount);

/**
 * Each piece's attempts as weighted values. An attempt's variance is what its number of notes
 * explains, plus the player's own variation, which is read from the differences between
 * neighbouring attempts, whatever the trend. One or two freak days count for little.
 */
export function observationsOf(
  runs: readonly Attempt[][],
  dayCounts: readonly number[],
  measure: CentsMeasure,
) {
  const {leastDayVariance} = measure;
  const all = runs.flat();
  const perNote = measure.noteVarianceOf(all.map(attempt => attempt.totals));
  const piecesADay = dayCounts.map(() => 0);
  all.forEach(({slot, dayCount}) => (piecesADay[slot] += dayCount / dayCounts[slot]));

  const measured = runs.map(run =>
    run.map(({slot, dayCount, totals}): Measured => {
      const variance = perNote / totals.count;
      return {slot, dayCount, variance, value: measure.valueOf(totals, variance)};
    }),
  );
  const excesses = measured.flatMap(run => pairs(run, dayVarianceBetween));
  const dayVariance = Math.max(leastDayVariance, median(excesses) ?? 0);
  // A day's form is shared by all that is played on it, so its attempts share one day's weight.
  const varianceOf = ({slot, dayCount, variance}: Measured, ofDay: number) =>
    variance + (ofDay * piecesADay[slot]) / dayCount;

  const pieces = measured.map(run => {
    const values = run.map(each => each.value);
    return run.map((each, place): Observation => {
      const usual = run.length < WINDOW ? each.value : medianAround(values, place);
      const deviation = Math.sqrt(each.variance + dayVariance / each.dayCount);
      const excess = Math.max(1, Math.abs(each.value - usual) / (FREAK.deviations * deviation));
      const variance = varianceOf(each, dayVariance) * excess ** FREAK.falloff;
      return {x: each.slot, y: each.value, weight: 1 / variance};
    });
  });
  const leastScale = mean(
    measured.flat(),
    each => varianceOf(each, leastDayVariance) / varianceOf(each, dayVariance),
  );
  return {pieces, leastScale: leastScale ?? 1};
}

import {binomial, centralF, studentt} from 'jstat';

/** Something is said only if chance alone would give it less often than this. */
export const SIGNIFICANCE_LEVEL = 0.05;

/**
 * How often chance alone puts an estimate this far from zero, on either side (Student's t).
 * It is 1 when there are too few data to tell.
 */
export function pValueOf(
  estimate: number,
  standardError: number,
  degreesOfFreedom: number,
): number {
  if (degreesOfFreedom <= 0 || estimate === 0) {
    return 1;
  }
  const t = Math.abs(estimate) / standardError;
  return t === Infinity ? 0 : 2 * studentt.sf(t, degreesOfFreedom);
}

/** How often chance alone makes one variance at least this many times another (Fisher's F). */
export function chanceOfVarianceRatio(
  ratio: number,
  degreesOfFreedom: number,
  otherDegreesOfFreedom: number,
): number {
  if (degreesOfFreedom <= 0 || otherDegreesOfFreedom <= 0) {
    return 1;
  }
  return ratio === Infinity ? 0 : centralF.sf(ratio, degreesOfFreedom, otherDegreesOfFreedom);
}

/** How often chance alone gives at least `hits` in `count` tries, each with that probability. */
export const chanceOfHits = (hits: number, count: number, probability: number): number =>
  1 - binomial.cdf(hits - 1, count, probability);

/** Neighbouring notes err together. Totals can't show how much, so two count as one. */
export const TOTALS_DEPENDENCE = 2;

import {studentt} from 'jstat';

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

/** Variance inflation: neighbouring notes err together. Totals can't show how much, so 2 is assumed. */
export const TOTALS_DEPENDENCE = 2;

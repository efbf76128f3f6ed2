/** A weighted sum of a model's unknowns, as [index, coefficient] pairs: one row of its design matrix. */
export type Combination = readonly (readonly [number, number])[];

/**
 * Recursive least squares. Adding an observation, or changing its weight, is a rank-one update of
 * the covariance (Sherman and Morrison), where a matrix library would invert it anew: on Hermes one
 * inversion by ml-matrix takes half as long as a session's whole fit.
 */
export class LeastSquares {
  private readonly means: number[];
  private readonly covariance: number[][];

  /** Each unknown starts at zero with this variance. */
  constructor(priorVariances: readonly number[]) {
    this.means = priorVariances.map(() => 0);
    this.covariance = priorVariances.map((variance, row) =>
      priorVariances.map((_, column) => (row === column ? variance : 0)),
    );
  }

  predict(combination: Combination): {mean: number; variance: number} {
    const {means, covariance} = this;
    const {length} = combination;
    let mean = 0;
    let variance = 0;
    for (let i = 0; i < length; i++) {
      const coefficient = combination[i][1];
      const row = covariance[combination[i][0]];
      mean += coefficient * means[combination[i][0]];
      for (let j = 0; j < length; j++) {
        variance += coefficient * combination[j][1] * row[combination[j][0]];
      }
    }
    return {mean, variance};
  }

  /** The weight is one over the observation's variance. A negative one takes weight back. */
  observe(combination: Combination, value: number, weight: number): void {
    const {means, covariance} = this;
    const {length} = means;
    const {mean, variance} = this.predict(combination);
    const crossCovariance = means.map(() => 0);
    for (let i = 0; i < combination.length; i++) {
      const coefficient = combination[i][1];
      const row = covariance[combination[i][0]];
      for (let j = 0; j < length; j++) {
        crossCovariance[j] += coefficient * row[j];
      }
    }
    for (let i = 0; i < length; i++) {
      const gain = (crossCovariance[i] * weight) / (1 + weight * variance);
      const row = covariance[i];
      means[i] += gain * (value - mean);
      for (let j = 0; j < length; j++) {
        row[j] -= gain * crossCovariance[j];
      }
    }
  }
}

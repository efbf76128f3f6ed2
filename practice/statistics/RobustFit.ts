import {LeastSquares, type Combination} from './LeastSquares';

export interface Estimate {
  cents: number;
  standardError: number;
}

/** A measurement, or a prior written as one: its mean as `cents`, with no noise. */
export interface Observation {
  combination: Combination;
  cents: number;
  noiseVariance: number;
  /** How far the true value usually lies from the model's. */
  usualVariance: number;
  mayBeOutlier: boolean;
}

/** An observation is an outlier from this many standard deviations on. */
const OUTLIER_DEVIATIONS = 2.5;
/** An outlier keeps this variance, in squared cents, and so next to no weight. */
const OUTLIER_VARIANCE = 60 ** 2;

/**
 * Least squares with stepwise outlier rejection: the observation that the others predict worst
 * loses its weight, and one that they predict well again gets it back, until none changes.
 */
export class RobustFit {
  private readonly solution: LeastSquares;
  private readonly outliers = new Set<Observation>();

  constructor(priorVariances: readonly number[], observations: readonly Observation[]) {
    this.solution = new LeastSquares(priorVariances);
    observations.forEach(one => this.add(one));
  }

  add(observation: Observation): void {
    this.solution.observe(observation.combination, observation.cents, this.weightOf(observation));
  }

  /** Rejects or readmits one observation. False if none was left to change. */
  step(observations: readonly Observation[]): boolean {
    let worst: Observation | undefined;
    let mostMisfit = 0;
    observations.forEach(one => {
      if (one.mayBeOutlier) {
        const {cents, standardError} = this.residualOf(one);
        const excess =
          cents ** 2 / (standardError ** 2 + one.usualVariance) - OUTLIER_DEVIATIONS ** 2;
        const misfit = this.outliers.has(one) ? -excess : excess;
        if (misfit > mostMisfit) {
          worst = one;
          mostMisfit = misfit;
        }
      }
    });
    if (!worst) {
      return false;
    }
    const weightBefore = this.weightOf(worst);
    if (!this.outliers.delete(worst)) {
      this.outliers.add(worst);
    }
    this.solution.observe(worst.combination, worst.cents, this.weightOf(worst) - weightBefore);
    return true;
  }

  isOutlier(observation: Observation): boolean {
    return this.outliers.has(observation);
  }

  estimateOf(combination: Combination): Estimate {
    const {mean, variance} = this.solution.predict(combination);
    return {cents: mean, standardError: Math.sqrt(variance)};
  }

  /** How far an observation lies from what all the others predict: its leave-one-out residual. */
  residualOf(observation: Observation): Estimate {
    const {mean, variance} = this.solution.predict(observation.combination);
    const leverage = variance * this.weightOf(observation);
    return {
      cents: (observation.cents - mean) / (1 - leverage),
      standardError: Math.sqrt(variance / (1 - leverage) + observation.noiseVariance),
    };
  }

  private weightOf(one: Observation) {
    return (
      1 / (one.noiseVariance + (this.outliers.has(one) ? OUTLIER_VARIANCE : one.usualVariance))
    );
  }
}

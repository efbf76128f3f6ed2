/** Errors k placings apart correlate by `first` × `decay`^(k−1), as when the whole hand wanders. */
interface Correlation {
  first: number;
  decay: number;
}

const FAR_LAG = 5;
/** Keeps the estimate finite when the sample correlations do not fall at all. */
const SLOWEST_DECAY = 0.95;

/** Takes deviations in the order played. A correlation within two standard errors of 0 is none. */
export function correlationOf(residuals: Float64Array): Correlation {
  const {length} = residuals;
  const covarianceAt = (lag: number) => {
    let total = 0;
    for (let i = lag; i < length; i++) {
      total += residuals[i] * residuals[i - lag];
    }
    return total;
  };
  const nearest = covarianceAt(1);
  const first = nearest / covarianceAt(0);
  if (!(first > 2 / Math.sqrt(length))) {
    return {first: 0, decay: 0};
  }
  const decay = (Math.max(0, covarianceAt(FAR_LAG)) / nearest) ** (1 / (FAR_LAG - 1));
  return {first, decay: Math.min(SLOWEST_DECAY, Math.max(first, decay))};
}

/** How many times the variance of a mean over a long run exceeds that of independent placings. */
export const runDependence = ({first, decay}: Correlation): number => 1 + (2 * first) / (1 - decay);

/** The same for a mean over the placings at these places, which are in order. */
export function dependenceAt({first, decay}: Correlation, places: readonly number[]): number {
  let echo = 0;
  let pairs = 0;
  for (let i = 1; first > 0 && i < places.length; i++) {
    echo = (echo * decay + first) * decay ** (places[i] - places[i - 1] - 1);
    pairs += echo;
  }
  return 1 + (2 * pairs) / places.length;
}

import type {Ramp, Regression} from './regression';

/*
 * What a shape must gain in log likelihood to be named. These share out the 5 % of false alarms,
 * and were set on simulated players (`npm run bench -- verdict`).
 */

/** Up to this many days, spells can't be guarded against without missing real progress too. */
const FEW_DAYS = 20;
/** In so few days. It then grows with them, until the line is no more than the widest ramp. */
const LINE = 2.4;
/** In fewer still, the noise is barely known. Divided by the degrees of freedom, this mimics Student's t. */
const UNKNOWN_NOISE = 5;
const ONE_RAMP = 1.6;
/** Added in so few days, where any spell fits some ramp. It shrinks as they grow. */
const RAMP_IN_FEW_DAYS = 4;
const EACH_OF_SEVERAL = 5.6;

const timesFew = (days: number) => Math.max(1, days / FEW_DAYS);

/** For a shape that was searched for, against one with fewer ramps. */
export function penaltyOf(
  shape: readonly Ramp[],
  simpler: readonly Ramp[],
  {slotCount, freedom}: Regression,
): number {
  if (shape.length > 1) {
    return EACH_OF_SEVERAL * (shape.length - simpler.length);
  }
  const places = slotCount / (shape[0].to - shape[0].from);
  return ONE_RAMP + Math.log(places) + RAMP_IN_FEW_DAYS / timesFew(freedom);
}

export function linePenaltyOf(regression: Regression): number {
  const {slotCount, freedom} = regression;
  const ofNoise = UNKNOWN_NOISE * Math.max(0, 1 / freedom - 1 / (FEW_DAYS - 1));
  return Math.min(
    LINE * timesFew(slotCount) + ofNoise,
    penaltyOf([{from: 0, to: slotCount - 1}], [], regression),
  );
}

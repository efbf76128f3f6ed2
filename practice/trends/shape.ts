import {cumsum} from 'd3-array';
import type {Attempt} from './attempts';
import type {CentsMeasure} from './centsMeasures';
import {evidenceOf, type Evidence} from './evidence';
import {withBestRamp} from './joinpoints';
import {observationsOf} from './observations';
import {linePenaltyOf, penaltyOf} from './penalties';
import {createRegression, MOST_RAMPS, type FittedRamp, type Ramp} from './regression';

/** One account of the days is plainly better than another from this gain: two standard errors. */
const PLAIN_GAIN = 2;
/** At this loss a size is ruled out at the 5 % level, whatever the noise: 1.645² / 2. */
const RULED_OUT_LOSS = 1.35;

/** With this share of the proof, a change is not named, but nor is it ruled out. */
const SUSPECT_PROOF = 0.5;

/** How a figure moved over the slots. */
export interface FittedShape {
  /** The changes that are too clear to be chance, in order. */
  moves: FittedRamp[];
  /** The last of them is over, and the figure has stayed where it ended. */
  isHeld: boolean;
  /** Whether a change of this size would have shown. */
  rulesOut: (size: number) => boolean;
}

type Fit = Evidence & {ramps: FittedRamp[]};

/**
 * How long the level after a ramp has lasted, as a share of what counts as held: a third of the
 * days, at least five, and past three weeks a sixth.
 */
function shareHeldOf(dayCounts: readonly number[]) {
  const daysUpTo = cumsum(dayCounts);
  const dayCount = daysUpTo[daysUpTo.length - 1];
  const heldDays = Math.max(5, dayCount / 6, Math.min(21, dayCount / 3));
  return ({to}: Ramp) => (dayCount - daysUpTo[to]) / heldDays;
}

/**
 * Chooses among no change, a straight line and some ramps by penalised likelihood, with spells as
 * a rival explanation of each.
 */
export function shapeOf(
  runs: readonly Attempt[][],
  dayCounts: readonly number[],
  measure: CentsMeasure,
): FittedShape {
  const {pieces, leastScale} = observationsOf(runs, dayCounts, measure);
  const regression = createRegression(pieces, dayCounts.length);
  const weigh = (ramps: FittedRamp[]): Fit => ({
    ramps,
    ...evidenceOf(regression.residualsOf(ramps), leastScale),
  });
  function extend(shape: readonly Ramp[], mayBeLast?: (ramp: Ramp) => boolean): Fit | null {
    const longer = withBestRamp(regression, shape, mayBeLast);
    return longer && weigh(regression.fit(longer));
  }
  const isLarge = ({size}: FittedRamp) => Math.abs(size) >= measure.leastChange;
  /** The gain over a simpler shape, as a share of what is needed to be named. */
  const proofOf = (
    fit: Fit,
    simpler: Fit,
    penalty = penaltyOf(fit.ramps, simpler.ramps, regression),
  ) => (fit.plain - simpler.favoured) / (penalty + measure.extraPenalty);

  const level = weigh([]);
  const line = weigh(regression.fit([{from: 0, to: dayCounts.length - 1}]));
  const [slope] = line.ramps;
  const isLineClear = isLarge(slope) && proofOf(line, level, linePenaltyOf(regression)) > 1;
  const lone = extend([]);

  // A dip shows only with both of its ramps, so the search goes one past a ramp that fails.
  let best = isLineClear ? (lone ?? line) : level;
  const tried: Fit[] = [];
  for (let next = lone; next;) {
    tried.push(next);
    best = next !== best && proofOf(next, best) > 1 ? next : best;
    next = tried.length < Math.min(MOST_RAMPS, best.ramps.length + 2) ? extend(next.ramps) : null;
  }

  function rulesOut(size: number): boolean {
    const isSuspect = (fit: Fit) => proofOf(fit, level) > SUSPECT_PROOF && fit.ramps.some(isLarge);
    const steepLine = weigh([{...slope, size: slope.size < 0 ? -size : size}]);
    return level.plain - steepLine.plain > RULED_OUT_LOSS && !tried.some(isSuspect);
  }
  const beats = (other: Fit | null) => !other || best.plain - other.favoured > PLAIN_GAIN;

  const moves = best.ramps.filter(isLarge);
  if (isLineClear && (moves.length === 0 || !beats(line))) {
    return {moves: line.ramps, isHeld: false, rulesOut};
  }
  const last: FittedRamp | undefined = moves[moves.length - 1];
  const others = best.ramps.filter(ramp => ramp !== last);
  const shareHeld = shareHeldOf(dayCounts);
  const isHeld =
    last !== undefined &&
    shareHeld(last) >= 1 &&
    beats(extend(others, ramp => shareHeld(ramp) < 1 / 2));
  return {moves, isHeld, rulesOut};
}

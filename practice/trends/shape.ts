import {cumsum, sum} from 'd3-array';
import {clamp} from '../clamp';
import {chanceOfEstimate} from '../significance';
import type {Attempt} from './attempts';
import {bestPair, bestRamp} from './joinpoints';
import {observationsOf} from './observations';
import {
  createRegression,
  heightOf,
  type Fit,
  type FittedRamp,
  type Ramp,
  type Regression,
} from './regression';
import type {Yardstick} from './yardsticks';

/** The 5 % of false alarms is shared out: most to the straight line, and the rest to other shapes. */
const LINE_CHANCE = 0.03;
/** More days than this have certainty to spare, which goes into guarding against long spells. */
const DAYS_FOR_A_LINE = 20;
/** A search tries many shapes, so its best must pass this stricter level (Bonferroni). */
const SEARCH_CHANCE = 0.0005;
/** What a second ramp must explain, in variances, for its three parameters: about 3 ln(n), as in BIC. */
const SECOND_RAMP_PENALTY = 12;
/** A level is held once it has lasted a third of the days: at least five, and past three weeks a sixth. */
const holdDaysOf = (dayCount: number) => Math.max(5, dayCount / 6, Math.min(21, dayCount / 3));
/** By how many variances a held level must fit better than a change that goes on. */
const HOLD_MARGIN = 4;

/** The likeness of neighbouring days is mere chance with few of them, and is trusted more and more. */
const DAYS_TO_SEE_SPELLS = {from: 12, to: 30};
const MOST_CORRELATION = 0.9;
/** The noise of the notes hides how long a spell lasts, so it is taken to last a few days. */
const SPELL_CARRY_OVER = 0.73;

/** Good and bad spells make neighbouring days alike, so that they count for fewer. */
function spellFactor(residuals: readonly number[], misfit: number, parameters: number): number {
  const lagged = sum(residuals, (residual, index) => residual * (residuals[index - 1] ?? 0));
  const measured = misfit > 0 ? lagged / misfit : 0;
  // Residuals about a fit understate the correlation by roughly this much.
  const unbiased = measured + (1 + parameters + 5 * measured) / residuals.length;
  const trust = heightOf(DAYS_TO_SEE_SPELLS, residuals.length) ** 2;
  const correlation = clamp(trust * unbiased, 0, MOST_CORRELATION);
  return 1 + (2 * correlation) / (1 - Math.max(SPELL_CARRY_OVER, correlation));
}

/** How a figure moved over the slots. */
export interface FittedShape {
  /** The changes that are too clear to be chance, in order. */
  moves: FittedRamp[];
  /** The last of them is over, and the figure has stayed where it ended. */
  isHeld: boolean;
  /** How likely so small a change is, had the true one been this large. */
  chanceOfHiding: (size: number) => number;
}

function createJudge(regression: Regression, leastScale: number, yardstick: Yardstick) {
  return (fit: Fit, parameters: number) => {
    const residuals = regression.residualsOf(fit);
    const misfit = sum(residuals, residual => residual * residual);
    const freedom = regression.freedom - parameters;
    const spells = spellFactor(residuals, misfit, parameters);
    const scale = spells * Math.max(leastScale, misfit / Math.max(1, freedom));
    const chanceOf = (size: number, {variance}: FittedRamp) =>
      chanceOfEstimate(size, Math.sqrt(scale * variance), freedom / Math.sqrt(spells));
    const isClear = (chance: number, leastChange: number) =>
      fit.ramps.every(
        ramp =>
          Math.abs(ramp.size) >= leastChange &&
          chanceOf(ramp.size, ramp) < chance * yardstick.boldness,
      );
    return {...fit, scale, chanceOf, isClear};
  };
}

/**
 * Joinpoint regression (Kim, Fay, Feuer and Midthune, 2000), with level parts between the
 * slopes: the best of a straight line, one ramp and two, if it stands out from chance.
 */
export function shapeOf(
  runs: readonly Attempt[][],
  dayCounts: readonly number[],
  yardstick: Yardstick,
): FittedShape {
  const slotCount = dayCounts.length;
  const {pieces, leastScale} = observationsOf(runs, dayCounts, yardstick);
  const regression = createRegression(pieces, slotCount);
  const judge = createJudge(regression, leastScale, yardstick);
  const last = slotCount - 1;
  const lineFit = regression.fit([{from: 0, to: last}]);
  const singleFit = bestRamp(regression);
  if (!lineFit || !singleFit) {
    return {moves: [], isHeld: false, chanceOfHiding: () => 1};
  }
  const line = judge(lineFit, 1);
  const single = judge(singleFit, 2);
  const pairFit = bestPair(regression, single.ramps[0]);
  const pair = pairFit && judge(pairFit, 4);

  // Spells can be as large as the least change, and a search would find them.
  const leastFound = 2 * yardstick.leastChange;
  const daysUpTo = cumsum(dayCounts);
  const shareHeld = ({to}: Ramp) => (daysUpTo[last] - daysUpTo[to]) / holdDaysOf(daysUpTo[last]);
  const [slope] = line.ramps;
  const chanceOfHiding = (size: number) =>
    size > Math.abs(slope.size) ? line.chanceOf(size - Math.abs(slope.size), slope) / 2 : 1;

  if (
    pair?.isClear(SEARCH_CHANCE, leastFound) &&
    pair.explained - single.explained > SECOND_RAMP_PENALTY * pair.scale
  ) {
    return {moves: pair.ramps, isHeld: shareHeld(pair.ramps[1]) >= 1, chanceOfHiding};
  }
  const isLineClear = line.isClear(
    LINE_CHANCE * Math.min(1, DAYS_FOR_A_LINE / slotCount) ** 1.5,
    yardstick.leastChange,
  );
  if (!isLineClear && !single.isClear(SEARCH_CHANCE, leastFound)) {
    return {moves: [], isHeld: false, chanceOfHiding};
  }
  const fitsBetterThan = (other: Fit | null) =>
    single.explained - (other?.explained ?? 0) > HOLD_MARGIN * single.scale;
  if (isLineClear && !fitsBetterThan(line)) {
    return {moves: line.ramps, isHeld: false, chanceOfHiding};
  }
  const isHeld =
    shareHeld(single.ramps[0]) >= 1 &&
    fitsBetterThan(bestRamp(regression, ramp => shareHeld(ramp) < 1 / 2));
  return {moves: single.ramps, isHeld, chanceOfHiding};
}

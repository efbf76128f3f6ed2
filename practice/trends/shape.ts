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
import type {CentsMeasure} from './centsMeasures';

/** The 5 % of false alarms is shared out: most to the straight line, and the rest to the search. */
const LINE_CHANCE = 0.027;
/** More days than this have certainty to spare, which goes into guarding against long spells. */
const DAYS_FOR_A_LINE = 20;
/** A search tries shapes at every slot, so this is divided by their number (Bonferroni). */
const SEARCH_CHANCE = 0.045;
/** In a short run, where one freak day counts for more, it is divided by no less than this. */
const LEAST_SHAPES = 40;
/** Spells can be as large as the least change, and a search would find them. */
const FOUND_TIMES_LEAST = 2;
/** What a second ramp must explain, in variances, for its three parameters: about 3 ln(n), as in BIC. */
const SECOND_RAMP_PENALTY = 12;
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
  const measured = lagged / misfit;
  // Residuals about a fit understate the correlation by roughly this much.
  const unbiased = measured + (1 + parameters + 5 * measured) / residuals.length;
  const trust = heightOf(DAYS_TO_SEE_SPELLS, residuals.length) ** 2;
  const correlation = clamp(trust * unbiased, 0, MOST_CORRELATION);
  return 1 + (2 * correlation) / (1 - Math.max(SPELL_CARRY_OVER, correlation));
}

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

/** How a figure moved over the slots. */
export interface FittedShape {
  /** The changes that are too clear to be chance, in order. */
  moves: FittedRamp[];
  /** The last of them is over, and the figure has stayed where it ended. */
  isHeld: boolean;
  /** How likely so small a change is, had the true one been this large. */
  chanceOfHiding: (size: number) => number;
}

function createJudge(regression: Regression, leastScale: number, measure: CentsMeasure) {
  return (fit: Fit, parameters: number) => {
    const residuals = regression.residualsOf(fit);
    const freedom = regression.freedom - parameters;
    // Days that fit more closely than their notes allow show luck, and a pattern in that is no spell.
    const misfit = Math.max(
      leastScale * Math.max(1, freedom),
      sum(residuals, residual => residual * residual),
    );
    const spells = spellFactor(residuals, misfit, parameters);
    const scale = (spells * misfit) / Math.max(1, freedom);
    const chanceOf = (size: number, {variance}: FittedRamp) =>
      chanceOfEstimate(size, Math.sqrt(scale * variance), freedom / Math.sqrt(spells));
    const isClear = (chance: number, leastChange: number) =>
      fit.ramps.every(
        ramp =>
          Math.abs(ramp.size) >= leastChange &&
          chanceOf(ramp.size, ramp) < chance * measure.boldness,
      );
    return {...fit, scale, chanceOf, isClear};
  };
}

/**
 * Joinpoint regression (Kim, Fay, Feuer and Midthune, 2000), with level parts between the
 * slopes: the best of a straight line, one ramp and two, if it stands out from chance.
 */
function bestShape(
  runs: readonly Attempt[][],
  dayCounts: readonly number[],
  measure: CentsMeasure,
): FittedShape {
  const slotCount = dayCounts.length;
  const {pieces, leastScale} = observationsOf(runs, dayCounts, measure);
  const regression = createRegression(pieces, slotCount);
  const judge = createJudge(regression, leastScale, measure);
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

  const searchChance = SEARCH_CHANCE / Math.max(LEAST_SHAPES, slotCount);
  const leastFound = FOUND_TIMES_LEAST * measure.leastChange;
  const shareHeld = shareHeldOf(dayCounts);
  const [slope] = line.ramps;
  const chanceOfHiding = (size: number) =>
    size > Math.abs(slope.size) ? line.chanceOf(size - Math.abs(slope.size), slope) / 2 : 1;

  if (
    pair?.isClear(searchChance, leastFound) &&
    pair.explained - single.explained > SECOND_RAMP_PENALTY * pair.scale
  ) {
    return {moves: pair.ramps, isHeld: shareHeld(pair.ramps[1]) >= 1, chanceOfHiding};
  }
  const isLineClear = line.isClear(
    LINE_CHANCE * Math.min(1, DAYS_FOR_A_LINE / slotCount) ** 1.5,
    measure.leastChange,
  );
  if (!isLineClear && !single.isClear(searchChance, leastFound)) {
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

/** The latest slots are searched again: all since the last move, and in a long run at least so many. */
const TAIL_SLOTS = {least: 12, ofLongRun: 30};

/** Large changes long ago can use up both ramps, or drown a late one. */
export function shapeOf(
  runs: readonly Attempt[][],
  dayCounts: readonly number[],
  measure: CentsMeasure,
): FittedShape {
  const shape = bestShape(runs, dayCounts, measure);
  const last: FittedRamp | undefined = shape.moves[shape.moves.length - 1];
  const longTailFrom = dayCounts.length - TAIL_SLOTS.ofLongRun;
  const start =
    last && (longTailFrom > TAIL_SLOTS.least ? Math.min(last.to, longTailFrom) : last.to);
  if (!last || dayCounts.length - start < TAIL_SLOTS.least) {
    return shape;
  }
  const tails = runs
    .map(run => run.flatMap(each => (each.slot < start ? [] : {...each, slot: each.slot - start})))
    .filter(run => run.length > 0);
  const tail = bestShape(tails, dayCounts.slice(start), measure);
  const [late] = tail.moves
    .slice(-1)
    .map(move => ({...move, from: start + move.from, to: start + move.to}));
  const isNews =
    late &&
    Math.abs(late.size) >= FOUND_TIMES_LEAST * measure.leastChange &&
    late.from > last.from &&
    (late.from >= last.to || late.size * last.size < 0);
  if (!isNews) {
    return shape;
  }
  const moves = [...shape.moves.slice(0, -1), {...last, to: Math.min(last.to, late.from)}, late];
  return {...shape, moves, isHeld: tail.isHeld && shareHeldOf(dayCounts)(late) >= 1};
}

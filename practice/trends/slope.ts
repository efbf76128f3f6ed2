import type {LocalDay} from '../localDay';
import type {AttemptRun} from './attempts';
import {inOrder} from './points';

/** The relative variance of the size of one normally scattered note's error. */
const NOTE_VARIANCE = Math.PI / 2 - 1;
/** No player is taken to vary by less than 3 % from day to day, however alike a few days look. */
const LEAST_DAY_VARIANCE = 0.03 ** 2;
/** Blended into each mean: no ear tells apart smaller ones, and zero has no logarithm. */
const LEAST_CENTS = 0.5;
/** The likeness of neighbouring days is itself mostly chance until there are this many. */
const DAYS_TO_SEE_SPELLS = 50;
const MOST_CORRELATION = 0.95;
/** The noise of the notes hides how long a spell lasts, so it is taken to last a few days. */
const SPELL_CARRY_OVER = 2 / 3;

/** One attempt: `x` counts days of practice, and `y` is the logarithm of mean absolute cents. */
interface Observation {
  x: number;
  y: number;
  noteVariance: number;
}

/** A day's attempts, each taken relative to its own piece's mean, then averaged. */
interface Day {
  weight: number;
  x: number;
  y: number;
}

interface Design {
  pieces: Observation[][];
  attemptsOnDay: number[];
}

export interface Change {
  /** Mean absolute cents at the first and the last attempt at a piece, fitted and averaged. */
  fromCents: number;
  toCents: number;
  /** The change at that pace over all the days, as a logarithm: −0.1 is about a tenth better. */
  logRatio: number;
  standardError: number;
  degreesOfFreedom: number;
}

export function practiceDaysOf(runs: readonly AttemptRun[]): LocalDay[] {
  const days = new Set<LocalDay>();
  runs.forEach(run => run.attempts.forEach(attempt => days.add(attempt.day)));
  return inOrder(days);
}

function designOf(runs: readonly AttemptRun[], days: readonly LocalDay[]): Design {
  const placeOf = new Map(days.map((day, place) => [day, place]));
  const attemptsOnDay = days.map(() => 0);
  const pieces = runs.map(run =>
    run.attempts.map(({day, count, sumAbsCents}) => {
      const x = placeOf.get(day) ?? 0;
      const noteVariance = NOTE_VARIANCE / count;
      attemptsOnDay[x] += 1;
      // The logarithm of a mean of few notes runs low by half its variance.
      const y = Math.log(Math.hypot(LEAST_CENTS, sumAbsCents / count)) + noteVariance / 2;
      return {x, y, noteVariance};
    }),
  );
  return {pieces, attemptsOnDay};
}

const centsOf = (y: number) => Math.sqrt(Math.max(0, Math.exp(2 * y) - LEAST_CENTS ** 2));

/** Weighted least squares, with a level for each piece and one slope for all. */
function fit({pieces, attemptsOnDay}: Design, dayVariance: number) {
  // A day's form is shared by all that is played on it, so its attempts share one day's weight.
  const weightOf = ({x, noteVariance}: Observation) =>
    1 / (noteVariance + dayVariance * attemptsOnDay[x]);
  const days: Day[] = attemptsOnDay.map(() => ({weight: 0, x: 0, y: 0}));

  const levels = pieces.map(piece => {
    const level: Day = {weight: 0, x: 0, y: 0};
    const weights = piece.map(weightOf);
    piece.forEach(({x, y}, index) => addToMean(level, weights[index], x, y));
    piece.forEach(({x, y}, index) => addToMean(days[x], weights[index], x - level.x, y - level.y));
    return {...level, piece, weights};
  });

  // A piece's level uses up a whole degree of freedom only if it has its days to itself.
  let degreesOfFreedom = days.length - 1;
  for (const {piece, weights, weight} of levels) {
    piece.forEach(({x}, index) => {
      degreesOfFreedom -= weights[index] ** 2 / (weight * days[x].weight);
    });
  }

  const spread = days.reduce((sum, {weight, x}) => sum + weight * x * x, 0);
  const slope = days.reduce((sum, {weight, x, y}) => sum + weight * x * y, 0) / spread;
  const residuals = days.map(({weight, x, y}) => Math.sqrt(weight) * (y - slope * x));
  const misfit = residuals.reduce((sum, residual) => sum + residual * residual, 0);
  const meanWeight = days.reduce((sum, day) => sum + day.weight, 0) / days.length;
  return {levels, slope, spread, residuals, misfit, meanWeight, degreesOfFreedom};
}

function addToMean(mean: Day, weight: number, x: number, y: number): void {
  mean.weight += weight;
  mean.x += ((x - mean.x) * weight) / mean.weight;
  mean.y += ((y - mean.y) * weight) / mean.weight;
}

/** Good and bad spells make neighbouring days alike, so that they count for fewer. */
function spellFactor(residuals: readonly number[], misfit: number): number {
  const lagged = residuals.reduce((sum, r, index) => sum + r * (residuals[index - 1] ?? 0), 0);
  const measured = misfit > 0 ? lagged / misfit : 0;
  // Residuals about a fitted line understate the correlation by roughly this much.
  const unbiased = measured + (2 + 5 * measured) / residuals.length;
  const trust = Math.min(1, residuals.length / DAYS_TO_SEE_SPELLS) ** 2;
  const correlation = Math.max(0, Math.min(MOST_CORRELATION, trust * unbiased));
  return 1 + (2 * correlation) / (1 - Math.max(SPELL_CARRY_OVER, correlation));
}

/**
 * How much the playing changed within pieces. A first fit shows how much the player varies from
 * day to day beyond what the number of notes explains; the second weights each day by both.
 */
export function changeWithinPieces(runs: readonly AttemptRun[], days: readonly LocalDay[]): Change {
  const design = designOf(runs, days);
  const first = fit(design, LEAST_DAY_VARIANCE);
  const excess = Math.max(0, first.misfit / Math.max(1, first.degreesOfFreedom) - 1);
  const {levels, slope, spread, residuals, misfit, degreesOfFreedom} = fit(
    design,
    LEAST_DAY_VARIANCE + excess / first.meanWeight,
  );
  const variance =
    (Math.max(1, misfit / Math.max(1, degreesOfFreedom)) * spellFactor(residuals, misfit)) / spread;

  const start: Day = {weight: 0, x: 0, y: 0};
  const end: Day = {weight: 0, x: 0, y: 0};
  for (const {piece, weight, x, y} of levels) {
    const [firstX, lastX] = [piece[0].x, piece[piece.length - 1].x];
    addToMean(start, weight, firstX, y + slope * (firstX - x));
    addToMean(end, weight, lastX, y + slope * (lastX - x));
  }
  return {
    fromCents: centsOf(start.y),
    toCents: centsOf(end.y),
    logRatio: slope * (days.length - 1),
    standardError: Math.sqrt(variance) * (days.length - 1),
    degreesOfFreedom,
  };
}

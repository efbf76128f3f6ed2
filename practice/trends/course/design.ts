// The regression behind a course:
//
//     a piece on a day = intercept + the piece's level + its newness + the day's form + the course
//
// Level and form are random effects: of a piece, and of a good or bad day on all its pieces.
// The days are pooled round a few knots, between which the course is straight.
import {range} from 'd3-array';
import {scaleLinear} from 'd3-scale';
import type {LocalDay} from '../../calendar/localDay';
import {clamp} from '../../statistics/clamp';
import {eachInSteps, type Steps} from '../../steps';
import {Gram} from './Gram';
import type {CentsMeasure, Pace} from './measures';
import {observationsOf, type Observation, type Run} from './observations';

/** However long the history, the last knots lie this close, so that "now" means now. */
const LAST_GAPS_DAYS = [5, 8, 16, 32];
/** In days of playing a new piece. */
const NEWNESS_HALF_LIFE = {quick: 2, slow: 7};

/** How much of what a new piece adds is left. */
export const newnessOf = (daysKnown: number, pace: Pace): number =>
  2 ** (-daysKnown / NEWNESS_HALF_LIFE[pace]);

/** Indexes into the days of practice. Idle days are skipped, so a change over a break is a jump. */
function knotsOf(dayCount: number, mostKnots: number): number[] {
  const knots = [dayCount - 1];
  for (let gaps = Math.min(mostKnots, dayCount) - 1; gaps > 0; gaps--) {
    const gap = Math.min(knots[0] / gaps, LAST_GAPS_DAYS[knots.length - 1] ?? Infinity);
    knots.unshift(knots[0] - Math.round(gap));
  }
  return knots;
}

/**
 * The columns of the regression. The first are a hinge, max(0, position − k), for each knot k, and
 * the last are the form of the days nearest each knot, which are called its slot.
 */
export const columnsOf = (knotCount: number) => ({
  value: knotCount,
  quick: knotCount + 1,
  slow: knotCount + 2,
  level: knotCount + 3,
  intercept: knotCount + 4,
  firstForm: knotCount + 5,
  count: 2 * knotCount + 5,
});

export interface Design {
  /** With the intercept and each piece's level swept out. */
  gram: Gram;
  knotDays: LocalDay[];
  /** Where each day of practice lies, counted in knots. */
  positions: Map<LocalDay, number>;
  /** Of each slot's form, if days are independent. */
  formVariances: number[];
  degreesOfFreedom: number;
  /** How firmly the variances are believed, in degrees of freedom. More days make them surer. */
  noiseFreedom: number;
  pieces: Observation[][];
}

/** A degree of freedom for every week of practice, within these bounds. */
const NOISE_FREEDOM = {daysForOne: 7, least: 2, most: 12};

/** A piece's weighted sums in each slot in which it was played. */
function* cellsOf(
  piece: readonly Observation[],
  positions: Design['positions'],
  formVariance: number,
) {
  const cells: Record<'weight' | 'position' | 'value' | 'quick' | 'slow', number>[] = [];
  yield* eachInSteps(piece, ({day, daysKnown, value, variance}) => {
    const position = positions.get(day) ?? 0;
    const weight = 1 / (variance + formVariance);
    const cell = (cells[Math.round(position)] ??= {
      weight: 0,
      position: 0,
      value: 0,
      quick: 0,
      slow: 0,
    });
    cell.weight += weight;
    cell.position += weight * position;
    cell.value += weight * value;
    cell.quick += weight * newnessOf(daysKnown, 'quick');
    cell.slow += weight * newnessOf(daysKnown, 'slow');
  });
  return cells;
}

/** Takes the days on which any of the runs was played, in order. */
export function* designOf(
  runs: readonly Run[],
  days: readonly LocalDay[],
  measure: CentsMeasure,
): Steps<Design> {
  const {pieces, formVariance} = yield* observationsOf(runs, measure);
  const knots = knotsOf(days.length, measure.mostKnots);
  const columns = columnsOf(knots.length);
  const positionAt = scaleLinear(knots, range(knots.length));
  const positions = new Map<LocalDay, number>();
  const slots = knots.map(() => ({dayCount: 0, sumOfPositions: 0}));
  yield* eachInSteps(days, (day, index) => {
    const position = positionAt(index);
    positions.set(day, position);
    slots[Math.round(position)].dayCount += 1;
    slots[Math.round(position)].sumOfPositions += position;
  });

  const gram = new Gram(columns.count);
  let degreesOfFreedom = 0;
  for (const piece of pieces) {
    (yield* cellsOf(piece, positions, formVariance)).forEach(({weight, ...sums}, slot) => {
      const {dayCount, sumOfPositions} = slots[slot];
      // A whole slot lies on its knot, so that a ramp from one knot to the next fits a sharp step.
      const position = slot + sums.position / weight - sumOfPositions / dayCount;
      const row = new Float64Array(columns.count);
      knots.forEach((_, knot) => (row[knot] = Math.max(0, position - knot)));
      // The outer ramps run on through the outer slots.
      row[0] = position;
      row[knots.length - 1] = 0;
      row[columns.value] = sums.value / weight;
      row[columns.quick] = sums.quick / weight;
      row[columns.slow] = sums.slow / weight;
      row[columns.intercept] = row[columns.level] = row[columns.firstForm + slot] = 1;
      // The part of the variance that the whole slot shares has its own column.
      gram.addRow(row, 1 / (1 / weight - formVariance / dayCount));
      degreesOfFreedom += 1;
    });
    gram.sweepColumn(columns.level, measure.pieceVariance);
    gram.clearColumn(columns.level);
    degreesOfFreedom -= 1;
  }
  gram.sweepColumn(columns.intercept, measure.interceptVariance);
  return {
    gram,
    knotDays: knots.map(index => days[index]),
    positions,
    formVariances: slots.map(({dayCount}) => formVariance / dayCount),
    degreesOfFreedom,
    noiseFreedom: clamp(
      days.length / NOISE_FREEDOM.daysForOne,
      NOISE_FREEDOM.least,
      NOISE_FREEDOM.most,
    ),
    pieces,
  };
}

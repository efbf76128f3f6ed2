import {range} from 'd3-array';
import type {Fit, Ramp, Regression} from './regression';

/** The level at either end rests on about three days. */
const SLOTS_AT_AN_END = 2;
/** A dip or a peak of less than a week, or than this share of the days, is a spell and no more. */
const SLOTS_BETWEEN = 7;
const SHARE_BETWEEN = 1 / 6;
/** The search starts from a grid of so many even steps, and from these distances to either end. */
const GRID_STEPS = 8;
const NEAR_AN_END = [3, 6];
const NUDGES = [-4, -1, 1, 4];

type Allowed = (shape: readonly Ramp[]) => boolean;

const middleOf = ({from, to}: Ramp) => (from + to) / 2;

const isPossible = (shape: readonly Ramp[], last: number) =>
  middleOf(shape[shape.length - 1]) <= last - SLOTS_AT_AN_END &&
  shape.every((ramp, place) => {
    const before = shape[place - 1];
    const between = Math.max(SLOTS_BETWEEN, SHARE_BETWEEN * last);
    return (
      ramp.from >= (before?.to ?? 0) &&
      ramp.from < ramp.to &&
      ramp.to <= last &&
      middleOf(ramp) >= (before ? middleOf(before) + between : SLOTS_AT_AN_END)
    );
  });

function rampsBetween(knots: readonly number[]): Ramp[] {
  const sorted = [...new Set(knots)].sort((a, b) => a - b);
  return sorted.flatMap((from, place) => sorted.slice(place + 1).map(to => ({from, to})));
}

const evenKnots = (last: number, steps: number) =>
  range(steps + 1).map(step => Math.round((last * step) / steps));

const gridOf = (last: number) =>
  rampsBetween([...evenKnots(last, GRID_STEPS), ...NEAR_AN_END.flatMap(gap => [gap, last - gap])]);

const neighboursOf = (shape: readonly Ramp[]): Ramp[][] =>
  shape.flatMap(({from, to}, place) =>
    NUDGES.flatMap(by => [
      {from: from + by, to},
      {from, to: to + by},
      {from: from + by, to: to + by},
      {from: from + by, to: to - by},
    ]).map(moved => shape.map((ramp, index) => (index === place ? moved : ramp))),
  );

/** The best of some shapes, whose joinpoints are then moved for as long as that fits better. */
function climb(regression: Regression, starts: readonly Ramp[][], isAllowed?: Allowed): Fit | null {
  const last = regression.slotCount - 1;
  let best: Fit | null = null;
  for (let shapes = starts; ;) {
    const before: Fit | null = best;
    for (const shape of shapes) {
      const fit = isPossible(shape, last) && (isAllowed?.(shape) ?? true) && regression.fit(shape);
      if (fit && (best === null || fit.explained > best.explained)) {
        best = fit;
      }
    }
    if (best === null || best === before) {
      return best;
    }
    shapes = neighboursOf(best.ramps);
  }
}

/** The one step, slope or learning curve that fits best. */
export const bestRamp = (regression: Regression, isAllowed?: (ramp: Ramp) => boolean): Fit | null =>
  climb(
    regression,
    gridOf(regression.slotCount - 1).map(ramp => [ramp]),
    isAllowed && (([ramp]) => isAllowed(ramp)),
  );

/** The two in a row that fit best, as in a relapse. `single` is the best one alone. */
export function bestPair(regression: Regression, single: Ramp): Fit | null {
  const last = regression.slotCount - 1;
  const coarse = rampsBetween(evenKnots(last, GRID_STEPS - 2));
  const others = gridOf(last);
  const starts = [
    ...coarse.flatMap(first =>
      coarse.filter(second => second.from >= first.to).map(second => [first, second]),
    ),
    ...others.map(other => (other.from < single.from ? [other, single] : [single, other])),
  ];
  return climb(regression, starts);
}

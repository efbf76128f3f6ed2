import {range} from 'd3-array';
import type {Ramp, Regression} from './regression';

/** From a ramp's middle to either end, so that the level there rests on three days. */
const SLOTS_AT_AN_END = 2.5;
/** A dip or a peak of fewer slots than this, or than this share of them, is a spell and no more. */
const BETWEEN = {slots: 5, share: 0.1};
/** The search starts from a grid of so many even steps, and from these distances to either end. */
const GRID_STEPS = 8;
const NEAR_AN_END = [3, 6];
/** How a ramp is then moved: its start, its end, both together, or both apart. */
const NUDGES: Ramp[] = [-4, -1, 1, 4].flatMap(by => [
  {from: by, to: 0},
  {from: 0, to: by},
  {from: by, to: by},
  {from: by, to: -by},
]);

type Shape = readonly Ramp[];

function isPossible(shape: Shape, last: number): boolean {
  const between = Math.max(BETWEEN.slots, BETWEEN.share * last);
  let earliestFrom = 0;
  let earliestMiddle = SLOTS_AT_AN_END;
  for (let place = 0; place < shape.length; place++) {
    const {from, to} = shape[place];
    const middle = (from + to) / 2;
    const isInOrder = from >= earliestFrom && from < to && middle >= earliestMiddle;
    if (!isInOrder || to > last || middle > last - SLOTS_AT_AN_END) {
      return false;
    }
    earliestFrom = to;
    earliestMiddle = middle + between;
  }
  return true;
}

function knotsOf(last: number): number[] {
  const even = range(GRID_STEPS + 1).map(step => Math.round((last * step) / GRID_STEPS));
  return [...new Set([...even, ...NEAR_AN_END.flatMap(gap => [gap, last - gap])])];
}

/** The others are cut short to make room for it. */
function withRamp(shape: Shape, added: Ramp): Shape {
  const joined: Ramp[] = [];
  let place = 0;
  for (
    ;
    place < shape.length && shape[place].from + shape[place].to < added.from + added.to;
    place++
  ) {
    joined.push({from: shape[place].from, to: Math.min(shape[place].to, added.from)});
  }
  joined.push(added);
  for (; place < shape.length; place++) {
    joined.push({from: Math.max(shape[place].from, added.to), to: shape[place].to});
  }
  return joined;
}

/**
 * A shape with one more step, slope or learning curve: the best on a grid, whose joinpoints are
 * then moved for as long as that fits better. Null if there is no room for one.
 */
export function withBestRamp(
  {slotCount, explainedBy}: Regression,
  shape: Shape,
  mayBeLast?: (ramp: Ramp) => boolean,
): Shape | null {
  const last = slotCount - 1;
  let best = shape;
  let most = 0;
  function consider(other: Shape) {
    const isAllowed = isPossible(other, last) && (mayBeLast?.(other[other.length - 1]) ?? true);
    const explained = isAllowed ? explainedBy(other) : 0;
    if (explained > most) {
      best = other;
      most = explained;
    }
  }
  function nudge(around: Shape, place: number) {
    for (let at = 0; at < NUDGES.length; at++) {
      const moved = around.slice();
      const {from, to} = around[place];
      moved[place] = {from: from + NUDGES[at].from, to: to + NUDGES[at].to};
      consider(moved);
    }
  }

  const knots = knotsOf(last);
  knots.forEach(from => knots.forEach(to => from < to && consider(withRamp(shape, {from, to}))));
  for (let start = shape; start !== best;) {
    start = best;
    for (let place = 0; place < start.length; place++) {
      nudge(best, place);
    }
  }
  return best === shape ? null : best;
}

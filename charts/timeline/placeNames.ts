import {clamp} from '../../practice/statistics/clamp';
import {labelWidthDp, LEFT_DP} from './layout';

export const DOT_DP = 9;
export const RING_DP = 7.5;
/** A tail begins this far to the left of its dot. */
export const TAIL_DP = 9;
const NAME_HEIGHT_DP = 13;
const BETWEEN_NAMES_DP = 4;
/** From the middle of a dot, clear of the ring that it may get. */
const NAME_GAP_DP = RING_DP + 1;

type Box = Record<'left' | 'top' | 'right' | 'bottom', number>;

interface Dot {
  name: string;
  xDp: number;
  yDp: number;
  tailYDp: number | null;
}

const overlap = (a: Box, b: Box) =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

const boxOfDot = ({xDp, yDp, tailYDp}: Dot): Box => ({
  left: xDp - (tailYDp === null ? 0 : TAIL_DP) - DOT_DP / 2,
  right: xDp + DOT_DP / 2,
  top: Math.min(yDp, tailYDp ?? yDp) - DOT_DP / 2,
  bottom: Math.max(yDp, tailYDp ?? yDp) + DOT_DP / 2,
});

/**
 * Each name stands over its dot, or else under it, where it covers no dot, tail or earlier name.
 * One that finds no room is left out until the view is closer.
 */
export function placeNames(dots: readonly Dot[], widthDp: number, plotDp: number) {
  const taken = dots.map(boxOfDot);
  return dots.flatMap(({name, xDp, yDp}) => {
    const nameDp = labelWidthDp(name) + BETWEEN_NAMES_DP;
    const left = clamp(xDp - nameDp / 2, LEFT_DP, widthDp - nameDp);
    const box = [yDp - NAME_GAP_DP - NAME_HEIGHT_DP, yDp + NAME_GAP_DP]
      .map(top => ({left, right: left + nameDp, top, bottom: top + NAME_HEIGHT_DP}))
      .find(
        one => one.top >= 0 && one.bottom <= plotDp && !taken.some(other => overlap(one, other)),
      );
    if (!box) {
      return [];
    }
    taken.push(box);
    return {name, ...box};
  });
}

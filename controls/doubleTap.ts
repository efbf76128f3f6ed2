import type {GestureResponderEvent} from 'react-native';

const WITHIN_MS = 400;
const WITHIN_DP = 40;

let first: {atMs: number; xDp: number; yDp: number} | null = null;

/**
 * Whether this tap ends a double tap that began on a control that gave way. It goes by the times
 * of the touches, which a busy thread can't stretch. A key or a screen reader has no place, and passes.
 */
export function isSecondTap(event: GestureResponderEvent | undefined, givesWay: boolean): boolean {
  const {pageX: xDp = NaN, pageY: yDp = NaN} = event?.nativeEvent ?? {};
  const atMs = event?.timeStamp ?? NaN;
  if (
    first &&
    atMs - first.atMs < WITHIN_MS &&
    Math.hypot(xDp - first.xDp, yDp - first.yDp) < WITHIN_DP
  ) {
    return true;
  }
  first = givesWay ? {atMs, xDp, yDp} : null;
  return false;
}

import type {GestureResponderEvent} from 'react-native';
import {coverSpot} from './coverSpot';

const WITHIN_MS = 400;
const WITHIN_DP = 40;

let last: {atMs: number; xDp: number; yDp: number} | null = null;

/**
 * Makes a double tap count once, whatever its first half has put under the finger. It goes by the
 * times of the touches, which a busy thread can't lengthen. After a tap on a control that
 * `repeats`, the next one counts too.
 */
export function countsAsTap(event: GestureResponderEvent | undefined, repeats = false): boolean {
  const {pageX: xDp = 0, pageY: yDp = 0} = event?.nativeEvent ?? {};
  // A key or a screen reader presses without a place.
  if (!event || (xDp === 0 && yDp === 0)) {
    return true;
  }
  const atMs = event.timeStamp;
  if (
    last !== null &&
    atMs - last.atMs < WITHIN_MS &&
    Math.hypot(xDp - last.xDp, yDp - last.yDp) < WITHIN_DP
  ) {
    return false;
  }
  last = repeats ? null : {atMs, xDp, yDp};
  if (last) {
    coverSpot(xDp, yDp, WITHIN_DP, WITHIN_MS);
  }
  return true;
}

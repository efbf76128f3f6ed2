import {midiOf} from '../cents';
import {AMBIGUOUS_CENTS} from '../limits';
import {medianOf, MOST_HOPS, rangeOf} from '../series';
import {hopsIn, WINDOW_HOPS} from '../units';
import type {Contour} from './contour';
import {LONGEST_SWING_HOPS} from './glide';

/**
 * A step is a change of note within one bow stroke. A far move always is one, as no correction goes
 * so far. A near one is if it goes from clearly one note's name to clearly another's.
 */
export const FAR_CENTS = 56;
export const NEAR_CENTS = 22;

/** A step is looked for between stretches as long as a trill's note, a quick note, a cycle of vibrato, and two cycles. */
const WIDTHS_HOPS = [45, 70, 160, 370].map(hopsIn);

/**
 * A pitch that moves m cents a hop, as vibrato does, can by itself put the means of two stretches
 * of w hops up to about 50 m / w cents apart, and twice that in an echo. A step is more.
 */
const CHANCE_HOPS = 105;

const hasClearName = (pitch: number) => Math.abs(pitch - 100 * midiOf(pitch)) < AMBIGUOUS_CENTS;

export function areTwoNotes(a: number, b: number): boolean {
  const areRenamed = midiOf(a) !== midiOf(b) && hasClearName(a) && hasClearName(b);
  return Math.abs(a - b) > (areRenamed ? NEAR_CENTS : FAR_CENTS);
}

/** The sum of the pitches before each hop. */
const sums = new Float64Array(MOST_HOPS + 1);

/** How far apart the means are on each side of `at`. */
function stepAt(at: number, to: number, width: number): number {
  const before = at < width ? at : width;
  const after = to - at < width ? to - at : width;
  const here = sums[at];
  const step = (sums[at + after] - here) / after - (here - sums[at - before]) / before;
  return step < 0 ? -step : step;
}

function isStep({pitch, motion}: Contour, at: number, to: number, width: number, size: number) {
  // The motion is judged over at least a cycle of vibrato.
  const reach = Math.max(2 * LONGEST_SWING_HOPS, width);
  const restless = Math.max(
    medianOf(motion, Math.max(1, at - reach), at - 1),
    medianOf(motion, at + 2, Math.min(to, at + 2 + reach)),
  );
  return (
    size > (CHANCE_HOPS * restless) / Math.min(width, at, to - at) &&
    areTwoNotes(
      medianOf(pitch, Math.max(0, at - width), at),
      medianOf(pitch, at, Math.min(to, at + width)),
    )
  );
}

function largestStep(contour: Contour, to: number, width: number): number {
  let largest = NEAR_CENTS;
  let largestAt = 0;
  let last = stepAt(WINDOW_HOPS - 1, to, width);
  let size = stepAt(WINDOW_HOPS, to, width);
  for (let at = WINDOW_HOPS; at <= to - WINDOW_HOPS; at++) {
    const next = stepAt(at + 1, to, width);
    if (size > largest && size >= last && size >= next && isStep(contour, at, to, width, size)) {
      largest = size;
      largestAt = at;
    }
    last = size;
    size = next;
  }
  return largestAt;
}

/** The first hop before `to` at which the finger goes to another note, or 0. */
export function firstStepOf(contour: Contour, to: number): number {
  const {pitch} = contour;
  if (to < 2 * WINDOW_HOPS || rangeOf(pitch, 0, to) < NEAR_CENTS) {
    return 0;
  }
  for (let i = 0, sum = 0; i < to; i++) {
    sums[i + 1] = sum += pitch[i];
  }
  for (let i = 0; i < WIDTHS_HOPS.length; i++) {
    const at = largestStep(contour, to, WIDTHS_HOPS[i]);
    if (at > 0) {
      return firstStepOf(contour, at) || at;
    }
  }
  return 0;
}

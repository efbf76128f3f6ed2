// A pitch that is still travelling is no note, and no part of one, however slow the slide.
import {highestOf, meanOf, type Series} from '../series';
import {hopsIn, WINDOW_HOPS} from '../units';
import type {Contour} from './contour';

/** Half a cycle of the slowest vibrato, 4.3 Hz. A pitch that goes one way for longer is sliding. */
export const LONGEST_SWING_HOPS = hopsIn(115);

/** In cents a hop: a semitone in four seconds. */
const SLOWEST_SLIDE_CENTS = 0.3;

/** A finger that drops on the string moves the pitch by more than this in one hop. */
const STEP_MOTION_CENTS = 16;

/** 1 if the pitch slides up through a cut at this hop, −1 if down, and 0 if it steps or stays. */
export function slideThrough({pitch, motion, count}: Contour, at: number): number {
  const from = Math.max(0, at - 2 * LONGEST_SWING_HOPS);
  const to = Math.min(count, at + 2 * LONGEST_SWING_HOPS);
  if (
    at === count ||
    highestOf(motion, Math.max(0, at - WINDOW_HOPS), Math.min(count, at + WINDOW_HOPS)) >
      STEP_MOTION_CENTS
  ) {
    return 0;
  }
  const pace = (2 * (meanOf(pitch, at, to) - meanOf(pitch, from, at))) / (to - from);
  return Math.abs(pace) > SLOWEST_SLIDE_CENTS ? Math.sign(pace) : 0;
}

/**
 * For how many hops the pitches keep moving in `direction`, read from `edge` in steps of `step`.
 * Distant pitches are compared, so that a tremor does not end the slide.
 */
function slideHopsAt(pitches: Series, edge: number, step: number, direction: number): number {
  const pitchAt = (hops: number) => direction * pitches[edge + step * hops];
  let hops = 0;
  while (
    pitchAt(hops + LONGEST_SWING_HOPS) - pitchAt(hops) >
    (SLOWEST_SLIDE_CENTS / 2) * LONGEST_SWING_HOPS
  ) {
    hops++;
  }
  return hops > LONGEST_SWING_HOPS ? hops : 0;
}

/** The pitches between the end of one slide and the start of the next. See `slideThrough`. */
export function betweenSlides(pitches: Series, slideBefore: number, slideAfter: number) {
  const {length} = pitches;
  const from = slideHopsAt(pitches, 0, 1, slideBefore);
  const to = length - slideHopsAt(pitches, length - 1, -1, -slideAfter);
  return to - from > LONGEST_SWING_HOPS ? {from, to} : {from: 0, to: length};
}

/**
 * The cents that a line would cover at the pace of its slowest third, or slowest cycle of vibrato.
 * That is most of a slide's way, and nothing for a line that rests or turns back anywhere.
 */
export function glideCentsOf(line: Series): number {
  const {length} = line;
  const width = Math.min(Math.ceil(length / 3), 2 * LONGEST_SWING_HOPS);
  const direction = Math.sign(line[length - 1] - line[0]);
  let least = Infinity;
  for (let i = width; i < length && least > 0; i++) {
    least = Math.min(least, direction * (line[i] - line[i - width]));
  }
  return (Math.max(0, least) * length) / width;
}

import {medianOf} from './median';

/** Where the ear hears a pitch that moves. */
export interface Centre {
  pitch: number;
  /** How far the pitch has lately gone both up and down, in cents. */
  swing: number;
}

/**
 * 255 ms. The mean of 16 frames cancels a vibrato of 5.4 Hz, and the mean of two of those, 6 frames
 * apart, one of 7.2 Hz. Together they leave under a tenth of any between 4.5 and 8 Hz.
 */
export const VIBRATO_FRAMES = 22;
const CYCLE_FRAMES = 16;

/** A median of 11 follows a moved finger within 70 ms, and outvotes a scratch. */
const MEDIAN_FRAMES = 11;

/** One cycle of a quick vibrato. */
const LEAST_VIBRATO_FRAMES = 13;

/** Less than this, from top to bottom, is a steady finger. */
const LEAST_VIBRATO_CENTS = 10;

/** The first frames hold the attack, and are shown as they come. */
const ATTACK_FRAMES = 2;

function vibratoMean(pitches: number[], from: number): number {
  // A young note has too few frames for the whole filter, so both its parts shrink.
  const count = pitches.length - from;
  const cycle = CYCLE_FRAMES - Math.ceil((VIBRATO_FRAMES - count) / 4);
  const shift = count - cycle;
  let sum = 0;
  for (let i = from, end = from + cycle; i < end; i++) {
    sum += pitches[i] + pitches[i + shift];
  }
  return sum / (2 * cycle);
}

/** The centre as of the newest of a note's pitches. */
export function centreOf(pitches: number[]): Centre {
  const count = pitches.length;
  if (count <= ATTACK_FRAMES + 1) {
    return {pitch: pitches[count - 1], swing: 0};
  }
  const from = Math.max(ATTACK_FRAMES, count - VIBRATO_FRAMES);
  let low = Infinity;
  let high = 0;
  let rise = 0;
  let fall = 0;
  for (let i = from; i < count; i++) {
    const pitch = pitches[i];
    low = pitch < low ? pitch : low;
    high = pitch > high ? pitch : high;
    rise = pitch - low > rise ? pitch - low : rise;
    fall = high - pitch > fall ? high - pitch : fall;
  }
  // A correction or a slide goes one way. Vibrato comes back.
  const swing = Math.min(rise, fall);
  const isVibrato =
    count - from >= LEAST_VIBRATO_FRAMES && swing > LEAST_VIBRATO_CENTS && swing > (high - low) / 2;
  const pitch = isVibrato
    ? vibratoMean(pitches, from)
    : medianOf(pitches.slice(Math.max(1, count - MEDIAN_FRAMES)));
  return {pitch, swing};
}

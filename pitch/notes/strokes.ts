import {LEVELS_PER_HOP} from '../frames/envelope';
import {lastOf, type Segment} from './segment';

/** The bow stops the string for a moment: the level falls by 8 dB or more, and comes back. */
const LEAST_DEPTH = 6;

/** One string without vibrato has no other cause for a dip, so 6.5 dB is enough. */
const LEAST_STILL_DEPTH = 4.5;
const STILL_SWING_CENTS = 5;
const STILL_OTHER_SHARE = 0.1;

/** By the time a dip is over, this many frames back is before it. */
const DIP_FRAMES = 6;

/** After a change of bow, the note's own harmonics grow again. After a click they do not. */
const REGROWTH = 1.2;

/** Each side of such a dip takes under 90 ms. */
const SIDE_LEVELS = 16;

/** A pluck or an accent comes back within 23 ms, and then the fall before it may take 370 ms. */
const ABRUPT_LEVELS = 4;
const SLOW_FALL_LEVELS = 64;

/** The first 45 ms are the attack, which is uneven. */
const ATTACK_LEVELS = 8;

/**
 * Vibrato makes dips too, as it sweeps the harmonics across the resonances of body and room. A new
 * stroke is 6 dB deeper than the note's earlier dips.
 */
const RIPPLE_MARGIN = 4;

function highest(levels: Float64Array, from: number, to: number): number {
  let most = 0;
  for (let i = from; i < to; i++) {
    const level = levels[i];
    most = level > most ? level : most;
  }
  return most;
}

function deepestDip(levels: Float64Array, from: number, to: number): number {
  let deepest = 1;
  for (let i = from + 1; i < to - 1; i++) {
    if (levels[i] <= levels[i - 1] && levels[i] <= levels[i + 1]) {
      const before = highest(levels, Math.max(from, i - SIDE_LEVELS), i);
      const after = highest(levels, i, Math.min(to, i + SIDE_LEVELS));
      deepest = Math.max(deepest, Math.min(before, after) / levels[i]);
    }
  }
  return deepest;
}

/** How many hops ago lay the bottom of a dip that has just ended; 0 if there was none. */
function hopsSinceDip(levels: Float64Array, noteHops: number, isStill: boolean): number {
  const leastDepth = isStill ? LEAST_STILL_DEPTH : LEAST_DEPTH;
  const now = levels.length - 1;
  const noteStart = Math.max(0, levels.length - LEVELS_PER_HOP * noteHops);
  let trough = now;
  for (let i = Math.max(noteStart + ATTACK_LEVELS, now + 1 - SIDE_LEVELS); i < now; i++) {
    trough = levels[i] < levels[trough] ? i : trough;
  }
  if (levels[now] < leastDepth * levels[trough]) {
    return 0;
  }
  const isAbrupt = levels[Math.min(now, trough + ABRUPT_LEVELS)] > leastDepth * levels[trough];
  const fallStart = Math.max(noteStart, trough - (isAbrupt ? SLOW_FALL_LEVELS : SIDE_LEVELS));
  const before = highest(levels, fallStart, trough);
  const depth = Math.min(before, levels[now]) / levels[trough];
  if (depth < leastDepth) {
    return 0;
  }
  const ripple = isStill ? 0 : deepestDip(levels, noteStart, levels.indexOf(before, fallStart) + 1);
  return depth > RIPPLE_MARGIN * ripple ? (now - trough) / LEVELS_PER_HOP : 0;
}

/** The index of the frame at which a new stroke on the same pitch has just begun, or 0. */
export function findNewStroke({frames, centres}: Segment, levels: Float64Array): number {
  const newest = lastOf(frames);
  const before = Math.max(0, frames.length - DIP_FRAMES);
  const isStill =
    centres[before].swing < STILL_SWING_CENTS &&
    frames[before].otherPower < STILL_OTHER_SHARE * frames[before].power;
  const hopsAgo = hopsSinceDip(levels, newest.hop - frames[0].hop + 1, isStill);
  // A window is centred two hops back, so the first frame after the dip still shows the old stroke.
  const index = hopsAgo && frames.findIndex(({hop}) => hop > newest.hop - hopsAgo + 1);
  const hasRegrown =
    index > 0 && frames.slice(index - 1).some(({power}) => newest.power > REGROWTH * power);
  return hasRegrown ? index : 0;
}

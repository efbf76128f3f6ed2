import {LEVELS_PER_HOP} from '../frames/envelope';

/** The bow stops the string for a moment: the level falls by 8 dB or more, and comes back. */
const LEAST_DEPTH = 6;

/** Each side of such a dip takes under 90 ms. */
const SIDE_LEVELS = 16;

/** A pluck or an accent comes back within 23 ms, and then the fall before it may take 370 ms. */
const ABRUPT_LEVELS = 4;
const SLOW_FALL_LEVELS = 64;

/** The first 45 ms are the attack, which is uneven. */
const ATTACK_LEVELS = 8;

/**
 * Vibrato makes dips too, as it sweeps the harmonics across the resonances of body and room. A new
 * stroke is 6 dB deeper than the note's earlier dips, or 15 dB deep.
 */
const RIPPLE_MARGIN = 4;
const SURE_DEPTH = 30;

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

/** How many hops ago the bow changed within a note that is `noteHops` old; 0 if it did not. */
export function hopsSinceBowChange(levels: Float64Array, noteHops: number): number {
  const now = levels.length - 1;
  const noteStart = Math.max(0, levels.length - LEVELS_PER_HOP * noteHops);
  let trough = now;
  for (let i = Math.max(noteStart + ATTACK_LEVELS, now + 1 - SIDE_LEVELS); i < now; i++) {
    trough = levels[i] < levels[trough] ? i : trough;
  }
  if (levels[now] < LEAST_DEPTH * levels[trough]) {
    return 0;
  }
  const isAbrupt = levels[now] > LEAST_DEPTH * levels[now - ABRUPT_LEVELS];
  const fallStart = Math.max(noteStart, trough - (isAbrupt ? SLOW_FALL_LEVELS : SIDE_LEVELS));
  const before = highest(levels, fallStart, trough);
  const depth = Math.min(before, levels[now]) / levels[trough];
  if (depth < LEAST_DEPTH) {
    return 0;
  }
  const ripple = deepestDip(levels, noteStart, levels.indexOf(before, fallStart) + 1);
  return depth > Math.min(SURE_DEPTH, RIPPLE_MARGIN * ripple) ? (now - trough) / LEVELS_PER_HOP : 0;
}

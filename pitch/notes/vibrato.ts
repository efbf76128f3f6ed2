/** Half a cycle of vibrato, from 8.6 Hz down to 4.3 Hz. */
const SHORTEST_HALF_FRAMES = 5;
const LONGEST_HALF_FRAMES = 10;

/** Fewer pairs than this can look steady by chance. */
const LEAST_PAIRS = 5;

/** It is vibrato when pairing takes away more than half of the motion. */
const MOST_MOTION_LEFT = 0.5;

/** The mean move from hop to hop, of the midpoint of two pitches that are `apart` frames apart. */
function motionOf(pitches: number[], apart: number): number {
  let sum = 0;
  for (let i = apart + 1; i < pitches.length; i++) {
    const move = pitches[i] - pitches[i - 1] + pitches[i - apart] - pitches[i - apart - 1];
    sum += move < 0 ? -move : move;
  }
  return sum / 2 / (pitches.length - apart - 1);
}

/**
 * A finished note's centre line. Two pitches half a cycle apart lie on either side of the centre,
 * so even one cycle of vibrato is enough. Pitches that have no vibrato come back as they are.
 * Whole frames leave up to a seventh of the vibrato, which a second pass removes.
 */
export function withoutVibrato(pitches: number[]): number[] {
  const longest = Math.min(LONGEST_HALF_FRAMES, pitches.length - LEAST_PAIRS);
  let leastMotion = MOST_MOTION_LEFT * motionOf(pitches, 0);
  let halfCycle = 0;
  for (let apart = SHORTEST_HALF_FRAMES; apart <= longest; apart++) {
    const motion = motionOf(pitches, apart);
    if (motion < leastMotion) {
      leastMotion = motion;
      halfCycle = apart;
    }
  }
  return pitches.slice(halfCycle).map((pitch, i) => (pitch + pitches[i]) / 2);
}

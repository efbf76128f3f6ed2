// A finished note's pitches, one for each hop, give its centre, its landing and its steadiness.
// Its centre line (`middles`) is those pitches with the vibrato removed.
import {meanOf, medianOf, quantileOf, type Series} from '../series';
import {hopsIn, WINDOW_HOPS} from '../units';
import {glideCentsOf, LONGEST_SWING_HOPS} from './glide';
import {landingOf, SETTLED_CENTS} from './landing';
import {FAR_CENTS} from './steps';

/** Half a cycle of the fastest vibrato, 8.6 Hz. */
const SHORTEST_SWING_HOPS = hopsIn(60);

/** It is vibrato when averaging pairs of pitches takes away a fifth of the motion. */
const MOST_MOTION_LEFT = 0.8;

/**
 * In a shorter note than this, the centre line counts only if the vibrato is so even that
 * pairing leaves under a quarter of the motion.
 */
const LONG_HOPS = hopsIn(570);
const EVEN_MOTION_LEFT = 0.25;

/**
 * A room prolongs one side of a wide vibrato, but leaves its turning points where they are. So its
 * centre is midway between them, if both halves of the note agree on that.
 */
const WIDE_CENTS = 47;
const TURN_SHARE = 0.02;

/** The median of a few hops jumps about, so this share is cut from each end and the rest averaged. */
const TRIMMED_SHARE = 0.35;

const median = (values: Series) => medianOf(values, 0, values.length);

const usualMoveOf = (line: Series) =>
  median(line.subarray(1).map((pitch, i) => Math.abs(pitch - line[i])));

/** The mean move from hop to hop, of the midpoint of two pitches that are `apart` hops apart. */
function motionOf(pitches: Series, apart: number): number {
  let sum = 0;
  for (let i = apart + 1; i < pitches.length; i++) {
    const move = pitches[i] - pitches[i - 1] + pitches[i - apart] - pitches[i - apart - 1];
    sum += move < 0 ? -move : move;
  }
  return sum / 2 / (pitches.length - apart - 1);
}

/** In hops; 0 without vibrato. */
function halfCycleOf(pitches: Series): number {
  // Pairs that all lie within one window share their sound, and can look steady by chance.
  const longest = Math.min(LONGEST_SWING_HOPS, pitches.length - WINDOW_HOPS);
  let leastMotion = MOST_MOTION_LEFT * motionOf(pitches, 0);
  let halfCycle = 0;
  for (let apart = SHORTEST_SWING_HOPS; apart <= longest; apart++) {
    const motion = motionOf(pitches, apart);
    if (motion < leastMotion) {
      leastMotion = motion;
      halfCycle = apart;
    }
  }
  return halfCycle;
}

/** Two pitches half a cycle apart lie on either side of the centre, so one cycle is enough. */
const paired = (pitches: Series, halfCycle: number) =>
  halfCycle === 0
    ? pitches
    : pitches.subarray(halfCycle).map((pitch, i) => (pitch + pitches[i]) / 2);

const betweenTurns = (pitches: Series, from: number, to: number) =>
  (quantileOf(pitches, from, to, TURN_SHARE) + quantileOf(pitches, from, to, 1 - TURN_SHARE)) / 2;

/**
 * Both the pitches and their centre line vote. The line holds the centre in the middle of an even
 * vibrato, and the pitches draw it to where an uneven one dwells.
 */
function centreOf(pitches: Series, middles: Series): number {
  const {length} = pitches;
  if (
    length >= LONG_HOPS &&
    quantileOf(pitches, 0, length, 0.9) - quantileOf(pitches, 0, length, 0.1) > WIDE_CENTS
  ) {
    const early = betweenTurns(pitches, 0, length >> 1);
    const late = betweenTurns(pitches, length >> 1, length);
    // A correction also leaves two extremes, but not in both halves.
    if (Math.abs(early - late) < SETTLED_CENTS) {
      return (early + late) / 2;
    }
  }
  const votes = new Float64Array(length + middles.length);
  votes.set(pitches);
  votes.set(middles, length);
  const trimmed = Math.floor(TRIMMED_SHARE * votes.length);
  return meanOf(votes.sort(), trimmed, votes.length - trimmed);
}

export function measurePitches(pitches: Series) {
  const middles = paired(pitches, halfCycleOf(pitches));
  const isEven =
    pitches.length >= LONG_HOPS || motionOf(middles, 0) < EVEN_MOTION_LEFT * motionOf(pitches, 0);
  const usual = median(pitches);
  // Pitches at the start that lie further off than any correction are a shift on its way to the note.
  const shiftHops = pitches.findIndex(pitch => Math.abs(pitch - usual) < FAR_CENTS);
  const from = Math.max(0, Math.min(shiftHops, middles.length - 1));
  const centre = centreOf(pitches.subarray(from), (isEven ? middles : pitches).subarray(from));
  return {
    centre,
    landing: landingOf(pitches, middles, centre, from > 0),
    /** The centre line's usual move from hop to hop, in cents. */
    wander: usualMoveOf(middles),
    /** How far the pitch keeps from its centre, less what a vibrato of its speed would explain. */
    strayCents:
      median(pitches.map(pitch => Math.abs(pitch - centre))) -
      (LONGEST_SWING_HOPS / Math.PI) * usualMoveOf(pitches),
    glideCents: glideCentsOf(middles),
  };
}

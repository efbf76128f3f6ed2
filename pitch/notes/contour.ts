// A finished note's pitches, one for each hop, give its centre, its landing and its steadiness.
import {HOP_MS} from '../limits';
import {meanOf, medianOf, quantileOf, rangeOf, spreadOf, type Series} from '../series';

/** Half a cycle of vibrato, from 8.6 Hz down to 4.3 Hz. */
const SHORTEST_HALF_HOPS = 5;
const LONGEST_HALF_HOPS = 10;

/** Fewer pairs than this can look steady by chance. */
const LEAST_PAIRS = 5;

/** It is vibrato when pairing takes away a quarter of the motion. */
const MOST_MOTION_LEFT = 0.75;

/** In a note under half a second, the line counts only if the vibrato is so even that little is left. */
const LONG_HOPS = 40;
const EVEN_MOTION_LEFT = 0.25;

/** Pitches further than this from the middle are the way to or from the note. */
const LINE_REACH_CENTS = 40;
const PITCH_REACH_CENTS = 90;

/** A room prolongs one side of a wide vibrato, but leaves its turning points where they are. */
const WIDE_CENTS = 30;
const TURN_SHARE = 0.04;
const SAME_TURNS_CENTS = 8;

/** The median of a few hops jumps about, so the middle two fifths are averaged. */
const TRIMMED_SHARE = 0.3;

/** A handful has none to spare. */
const FEW_HOPS = 5;

/** With the line's votes a tenth is enough, and a lopsided echo then has no say. */
const TRIMMED_WITH_LINE = 0.44;

/** The ear takes over 100 ms to move a finger. A landing is read on 70 ms, in a note of 230. */
const LANDING_HOPS = 6;
const LEAST_LANDING_NOTE_HOPS = 17;

/** A pitch that moves faster than this from hop to hop has not landed yet. */
const SHIFT_CENTS = 4;

/** A note has settled once it is this near to its centre. */
const SETTLED_CENTS = 6;

const median = (values: Series) => medianOf(values, 0, values.length);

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
  const longest = Math.min(LONGEST_HALF_HOPS, pitches.length - LEAST_PAIRS);
  let leastMotion = MOST_MOTION_LEFT * motionOf(pitches, 0);
  let halfCycle = 0;
  for (let apart = SHORTEST_HALF_HOPS; apart <= longest; apart++) {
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
function centreOf(pitches: Series, line: Series): number {
  const middle = line.slice().sort()[line.length >> 1];
  const near = pitches.filter(pitch => Math.abs(pitch - middle) < PITCH_REACH_CENTS);
  const nearLine = line.filter(pitch => Math.abs(pitch - middle) < LINE_REACH_CENTS);
  const {length} = near;
  const swingCents = spreadOf(near, 0, length) - spreadOf(nearLine, 0, nearLine.length);
  if (length >= LONG_HOPS && swingCents > WIDE_CENTS) {
    const early = betweenTurns(near, 0, length >> 1);
    const late = betweenTurns(near, length >> 1, length);
    // A correction also leaves two extremes, but not in both halves.
    if (Math.abs(early - late) < SAME_TURNS_CENTS) {
      return betweenTurns(near, 0, length);
    }
  }
  if (length <= FEW_HOPS) {
    return meanOf(near, 0, length);
  }
  const votes = new Float64Array(length + nearLine.length);
  votes.set(near);
  votes.set(nearLine, length);
  const trimmed = Math.floor((line === pitches ? TRIMMED_SHARE : TRIMMED_WITH_LINE) * votes.length);
  return meanOf(votes.sort(), trimmed, votes.length - trimmed);
}

function landingOf(pitches: Series, once: Series, centre: number) {
  const {length} = pitches;
  const halfCycle = length - once.length;
  let at = 0;
  while (at < length && Math.abs(pitches[at + 1] - pitches[at]) > SHIFT_CENTS) {
    at++;
  }
  // A vibrato that runs against the end of a shift can look like its arrival.
  at += halfCycle > 0 && Math.abs(pitches[0] - centre) > PITCH_REACH_CENTS ? halfCycle >> 1 : 0;
  if (length - at < LEAST_LANDING_NOTE_HOPS) {
    return undefined;
  }
  // Vibrato often begins after the finger is down.
  const swingCents = spreadOf(pitches, length >> 1, length);
  const isSwinging = halfCycle > 0 && rangeOf(pitches, at, at + LANDING_HOPS + 1) > swingCents / 3;
  const pitch = isSwinging ? meanOf(once, at, at + 3) : medianOf(pitches, at, at + LANDING_HOPS);
  if (Math.abs(pitch - centre) <= SETTLED_CENTS) {
    return {pitch, settleMs: 0};
  }
  const side = Math.sign(pitch - centre);
  while (at < once.length && side * (once[at] - centre) > SETTLED_CENTS) {
    at++;
  }
  return {pitch, settleMs: (at + halfCycle / 2) * HOP_MS};
}

export function contourOf(pitches: Series) {
  const once = paired(pitches, halfCycleOf(pitches));
  // Whole hops leave up to a seventh of the vibrato, which a second pass removes.
  const line = paired(once, halfCycleOf(once));
  const isEven =
    pitches.length >= LONG_HOPS || motionOf(once, 0) < EVEN_MOTION_LEFT * motionOf(pitches, 0);
  const centre = centreOf(pitches, isEven ? line : pitches);
  const course = isEven ? line : once;
  const moves = course.subarray(1).map((pitch, i) => pitch - course[i]);
  const half = line.length >> 1;
  return {
    centre,
    /** Where the finger came down, and how long after the first pitch it had settled. */
    landing: landingOf(pitches, once, centre),
    /** The centre line's usual move from hop to hop, in cents: its size, and with its sign. */
    wander: median(moves.map(Math.abs)),
    glide: median(moves),
    /** From the first half of the line to the second. */
    travel: medianOf(line, half, line.length) - medianOf(line, 0, half),
  };
}

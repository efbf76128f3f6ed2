import {HOP_MS} from '../limits';
import {meanOf, medianOf, rangeOf, spreadOf, type Series} from '../series';
import {hopsIn} from '../units';

/**
 * The landing is where the finger came down. A player takes over 100 ms to correct it, so it is read
 * before that, and only in a note that is long enough to be corrected.
 */
const LANDING_HOPS = hopsIn(70);
const LEAST_HOPS = hopsIn(200);

/** A pitch that moves faster than this from hop to hop has not landed yet. */
const SHIFT_CENTS = 4;

/** A note has settled once it is this near to where it ends. */
export const SETTLED_CENTS = 6;

/** Where the note ended: a median, so that the few hops of the bow's release don't move it. */
function endOf(middles: Series, centre: number, swingCents: number): number {
  const {length} = middles;
  const end = medianOf(middles, Math.max(length >> 1, length - LEAST_HOPS), length);
  // The whole note measures a vibrato's centre better than its last cycle does.
  return Math.abs(end - centre) > swingCents / 3 ? end : centre;
}

/**
 * Where the finger came down, where it ended, and how long after the first pitch it got there.
 * `middles` is the pitches without their vibrato, and is shorter by half its cycle.
 */
export function landingOf(pitches: Series, middles: Series, centre: number, isShifted: boolean) {
  const {length} = pitches;
  const halfCycle = length - middles.length;
  let at = 0;
  while (at < length && Math.abs(pitches[at + 1] - pitches[at]) > SHIFT_CENTS) {
    at++;
  }
  // A vibrato that runs against the end of a shift can look like its arrival.
  at += isShifted ? halfCycle >> 1 : 0;
  if (length - at < LEAST_HOPS) {
    return undefined;
  }
  // Vibrato often begins after the finger is down.
  const swingCents = spreadOf(pitches, length >> 1, length);
  const isSwinging = halfCycle > 0 && rangeOf(pitches, at, at + LANDING_HOPS + 1) > swingCents / 3;
  const pitch = isSwinging ? meanOf(middles, at, at + 3) : medianOf(pitches, at, at + LANDING_HOPS);
  const lastSwingCents = halfCycle > 0 ? spreadOf(pitches, length - LEAST_HOPS, length) : 0;
  const endPitch = endOf(middles, centre, lastSwingCents);
  if (Math.abs(pitch - endPitch) <= SETTLED_CENTS) {
    return {pitch, endPitch, settleMs: 0};
  }
  const side = Math.sign(pitch - endPitch);
  while (at < middles.length && side * (middles[at] - endPitch) > SETTLED_CENTS) {
    at++;
  }
  return {pitch, endPitch, settleMs: (at + halfCycle / 2) * HOP_MS};
}

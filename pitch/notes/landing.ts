import {HOP_MS} from '../limits';
import {meanOf, medianOf, rangeOf, spreadOf, type Series} from '../series';
import {hopsIn} from '../units';

/**
 * The ear takes over 100 ms to move a finger, so a landing is read before that, in a note that
 * outlasts it.
 */
const LANDING_HOPS = hopsIn(70);
const LEAST_HOPS = hopsIn(200);

/** A pitch that moves faster than this from hop to hop has not landed yet. */
const SHIFT_CENTS = 4;

/** A note has settled once it is this near to its centre. */
const SETTLED_CENTS = 6;

/** Where the finger came down, and how long after the first pitch it had settled. */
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
  if (Math.abs(pitch - centre) <= SETTLED_CENTS) {
    return {pitch, settleMs: 0};
  }
  const side = Math.sign(pitch - centre);
  while (at < middles.length && side * (middles[at] - centre) > SETTLED_CENTS) {
    at++;
  }
  return {pitch, settleMs: (at + halfCycle / 2) * HOP_MS};
}

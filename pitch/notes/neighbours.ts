// A short sound that passes for a note alone may still be part of its neighbour.
import type {Segment} from './segment';

/** A longer sound is always its own note, and so is one after a longer gap. */
export const SHORT_MS = 200;
export const NEIGHBOUR_MS = 150;

/** A spread chord goes up by a third or more, from a pair of strings, within this time. */
const SPREAD_MS = 250;
const SPREAD_CENTS = 250;
const SPREAD_PAIRED_SHARE = 0.2;

/**
 * On its neighbour's own harmonics, a sound is an attack or an echo if its amplitude times its
 * length is this much less. Another pitch must be far weaker, and so must a sound after a gap.
 */
const KIN_CENTS = [0, 1200, 1902, 2400];
const KIN_DB = 7;
const STRANGER_DB = 24;
const ROUGH_DB = 2.5;
const UNISON_DB = 5;
const GAP_DB_PER_MS = 0.05;

export const lengthOf = ({startMs, endMs}: Segment) => endMs - startMs;

const weightDbOf = (segment: Segment) =>
  segment.power + 20 * Math.log10(lengthOf(segment)) - ROUGH_DB * segment.stiffness;

const areKin = (a: Segment, b: Segment) =>
  KIN_CENTS.some(cents => Math.abs(Math.abs(a.centre - b.centre) - cents) < 50);

const isSpread = (earlier: Segment, later: Segment) =>
  lengthOf(earlier) < SHORT_MS &&
  later.startMs - earlier.startMs < SPREAD_MS &&
  later.centre - earlier.centre > SPREAD_CENTS &&
  earlier.pairedHops > SPREAD_PAIRED_SHARE * earlier.hops;

const isMasked = (short: Segment, long: Segment, gapMs: number) =>
  lengthOf(short) < SHORT_MS &&
  weightDbOf(long) - weightDbOf(short) >
    (Math.abs(short.centre - long.centre) < 50 ? UNISON_DB : 0) +
      (areKin(short, long) ? KIN_DB : STRANGER_DB) +
      GAP_DB_PER_MS * gapMs;

/** The one of two neighbours that is the note, or null if both are. */
export function soleNoteOf(earlier: Segment, later: Segment): Segment | null {
  const gapMs = Math.max(0, later.startMs - earlier.endMs);
  if (gapMs > NEIGHBOUR_MS) {
    return null;
  }
  if (isSpread(earlier, later) || isMasked(earlier, later, gapMs)) {
    return later;
  }
  return isMasked(later, earlier, gapMs) ? earlier : null;
}

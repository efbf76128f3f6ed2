// A sound that passes for a note alone may still be part of its neighbour.
import {ONSET_NOVELTY} from '../tracks/tracks';
import type {Segment} from './segment';

/** A longer sound is no attack or echo, and nor is one after a longer gap. */
const SHORT_MS = 200;
export const NEIGHBOUR_MS = 150;

/** A sound with a second string through this share of it is a chord's. Less is the last note's echo. */
const PAIRED_SHARE = 0.4;

/** A spread chord goes up by a third or more. */
const SPREAD_CENTS = 250;

/** A sound with less onset than this, and this much softer than the last note, only rings on after it. */
const LEAST_ONSET = 0.33;
const LEFT_OVER_DB = 7;

/** A sound's weight is its amplitude times its length, less this much for each cent of stiffness. */
const ROUGH_DB = 2.5;

/**
 * A short sound is an attack or an echo if it weighs this much less than its neighbour, and more
 * after a gap. The margin is wider on the same pitch, where it may be an upbeat, and widest off the
 * neighbour's harmonics, where it may be a grace note.
 */
const OVERTONE_DB = 7;
const UNISON_DB = 12;
const OTHER_PITCH_DB = 24;
const GAP_DB_PER_MS = 0.05;

const OVERTONES_CENTS = [2, 3, 4].map(harmonic => 1200 * Math.log2(harmonic));

const lengthOf = ({startMs, endMs}: Segment) => endMs - startMs;
const isShort = (segment: Segment) => lengthOf(segment) < SHORT_MS;
const isPaired = ({pairedHops, hops}: Segment) => pairedHops > PAIRED_SHARE * hops;
const isNear = (a: number, b: number) => Math.abs(a - b) < 50;

const weightDbOf = (segment: Segment) =>
  segment.power + 20 * Math.log10(lengthOf(segment)) - ROUGH_DB * segment.stiffness;

function neededMarginDb(cents: number): number {
  const isOvertone = OVERTONES_CENTS.some(overtone => isNear(overtone, Math.abs(cents)));
  return isOvertone ? OVERTONE_DB : isNear(cents, 0) ? UNISON_DB : OTHER_PITCH_DB;
}

const isLeftOver = (later: Segment, earlier: Segment) =>
  !later.isCutBefore && later.onset < LEAST_ONSET && earlier.power - later.power > LEFT_OVER_DB;

/** Whether the next sound could still take this one's place. */
export const mayGiveWay = (segment: Segment) => isShort(segment) || isPaired(segment);

/** The one of two neighbours that is the note, or null if both are. */
export function soleNoteOf(earlier: Segment, later: Segment): Segment | null {
  const gapMs = Math.max(0, later.startMs - earlier.endMs);
  const cents = later.centre - earlier.centre;
  const [light, heavy] =
    weightDbOf(earlier) < weightDbOf(later) ? [earlier, later] : [later, earlier];
  if (gapMs <= NEIGHBOUR_MS) {
    if (isPaired(earlier) && isShort(earlier) && cents > SPREAD_CENTS) {
      return later;
    }
    const isOtherString =
      isPaired(earlier) && isNear(cents, earlier.interval) && later.onset < ONSET_NOVELTY;
    const isAttackOrEcho =
      isShort(light) &&
      weightDbOf(heavy) - weightDbOf(light) > neededMarginDb(cents) + GAP_DB_PER_MS * gapMs;
    if (isOtherString || isAttackOrEcho) {
      return heavy;
    }
  }
  return isLeftOver(later, earlier) ? earlier : null;
}

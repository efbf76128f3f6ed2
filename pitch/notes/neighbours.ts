// Two segments that are each a note may still be one: only the dominant note is scored.
import {toTenths} from '../cents';
import type {Segment} from './segment';
import {areTwoNotes} from './steps';

/** No rule here reaches across a longer gap. */
export const NEIGHBOUR_MS = 150;

/** A pitch that comes back without an onset was only hidden. */
const LEAST_NEW_ONSET = 0.5;

/** The strings of a chord speak within this time, and then sound together. */
const CHORD_MS = 250;
const TOGETHER_SHARE = 0.4;
const TOGETHER_PER_ALONE = 0.6;

/** A spread chord goes up by a third or more, from a pair of strings and with hardly a gap. */
const SPREAD_CENTS = 250;
const SPREAD_PAIRED_SHARE = 0.3;
const SPREAD_GAP_MS = 30;

/** Up to this misfit, one string is as cleanly bowed as another. */
const CLEAN_MISFIT_CENTS = 2.5;

/** A sound is covered when a stronger one lasts through three quarters of it, and it often yields. */
const COVERED_SHARE = 0.75;
const LEAST_LED_SHARE = 0.8;

/** A short sound is masked by a neighbour this much louder: 9 dB, and 1 more for each 20 ms. */
const LONGEST_MASKED_MS = 235;
const MASKING_DB = 9;
const MASKING_MS_PER_DB = 20;
const TOUCHING_MS = 50;

/** On the neighbour's own harmonics it is an attack or an echo if level × length is 10 dB less. */
const KIN_DB = 10;

/** An echo is 8 dB softer than its note, or 5 dB if it has no onset. It is short, or dies away. */
const ECHO_FALL_DB = 2;
const ECHO_DB = 8;
const LONGEST_ECHO_MS = 400;

/** A drone goes on for 300 ms under a note that is 10 dB louder. */
const DRONE_MS = 300;
const DRONE_DB = 10;
const KIN_CENTS = [0, 1200, 1902, 2400];

const lengthOf = ({startMs, endMs}: Segment) => endMs - startMs;
const overlapOf = (a: Segment, b: Segment) =>
  Math.min(a.endMs, b.endMs) - Math.max(a.startMs, b.startMs);
const coreOf = ({coreFromMs, coreToMs}: Segment) => coreToMs - coreFromMs;

/** Of two that sound together, the one that led longer and is more cleanly bowed is scored. */
const weightOf = ({ledHops, misfit}: Segment) => ledHops / Math.max(CLEAN_MISFIT_CENTS, misfit);

const areKin = (a: Segment, b: Segment) =>
  KIN_CENTS.some(cents => Math.abs(Math.abs(a.centre - b.centre) - cents) < 50);

function isResumed(earlier: Segment, later: Segment): boolean {
  const isUnannounced = later.opening !== 'stroke' && later.onset < LEAST_NEW_ONSET;
  return (
    (later.opening === 'held' || isUnannounced) &&
    overlapOf(earlier, later) > -NEIGHBOUR_MS &&
    !areTwoNotes(earlier.parts[earlier.parts.length - 1].centre, later.centre)
  );
}

function isChord(earlier: Segment, later: Segment): boolean {
  const aloneMs = later.coreFromMs - earlier.coreFromMs;
  const togetherMs =
    Math.min(earlier.coreToMs, later.coreToMs) - Math.max(earlier.coreFromMs, later.coreFromMs);
  const lagMs = Math.min(aloneMs, later.startMs - earlier.startMs);
  const isHeld =
    togetherMs > TOGETHER_SHARE * Math.min(coreOf(earlier), coreOf(later)) &&
    togetherMs > TOGETHER_PER_ALONE * aloneMs;
  const isSpread =
    togetherMs > -SPREAD_GAP_MS &&
    later.centre - earlier.centre > SPREAD_CENTS &&
    earlier.pairedHops > SPREAD_PAIRED_SHARE * earlier.parts[0].hops;
  return lagMs < CHORD_MS && (isHeld || isSpread);
}

function isCovered(weak: Segment, strong: Segment): boolean {
  const coveredMs = Math.min(weak.endMs, strong.coreToMs) - Math.max(weak.startMs, strong.startMs);
  return (
    coveredMs > COVERED_SHARE * lengthOf(weak) &&
    (areKin(weak, strong) || weak.ledHops < LEAST_LED_SHARE * weak.hops)
  );
}

function isMasked(short: Segment, long: Segment): boolean {
  const softerDb = long.power - short.power;
  const neededDb = areKin(short, long)
    ? KIN_DB - 20 * Math.log10(lengthOf(long) / lengthOf(short))
    : MASKING_DB + (lengthOf(short) - 80) / MASKING_MS_PER_DB;
  return (
    lengthOf(short) < LONGEST_MASKED_MS &&
    overlapOf(short, long) > -TOUCHING_MS &&
    softerDb > neededDb
  );
}

const isEcho = (later: Segment, earlier: Segment) =>
  areKin(later, earlier) &&
  lengthOf(later) < (later.fallDb > ECHO_FALL_DB ? LONGEST_ECHO_MS : LONGEST_MASKED_MS) &&
  overlapOf(later, earlier) > -NEIGHBOUR_MS &&
  earlier.power - later.power > ECHO_DB * (later.onset < LEAST_NEW_ONSET ? 2 / 3 : 1);

const isDrone = (soft: Segment, loud: Segment) =>
  overlapOf(soft, loud) > DRONE_MS && loud.power - soft.power > DRONE_DB;

/** Parts of the same pitch are counted together, so that a note held for hours takes no more room. */
function withPart(parts: Segment['parts'], {centre, hops}: Segment['parts'][number]) {
  const same = parts.find(part => toTenths(part.centre) === toTenths(centre));
  return [...parts.filter(part => part !== same), {centre, hops: hops + (same?.hops ?? 0)}];
}

/** The one note that two neighbours make, or null if they are two. */
export function asOneNote(earlier: Segment, later: Segment): Segment | null {
  if (isResumed(earlier, later)) {
    return {
      ...earlier,
      endMs: Math.max(earlier.endMs, later.endMs),
      coreToMs: Math.max(earlier.coreToMs, later.coreToMs),
      hops: earlier.hops + later.hops,
      ledHops: earlier.ledHops + later.ledHops,
      pairedHops: earlier.pairedHops + later.pairedHops,
      interval: earlier.pairedHops > later.pairedHops ? earlier.interval : later.interval,
      parts: later.parts.reduce(withPart, earlier.parts),
    };
  }
  const [weak, strong] = weightOf(earlier) < weightOf(later) ? [earlier, later] : [later, earlier];
  if (isChord(earlier, later) || isCovered(weak, strong)) {
    return strong;
  }
  if (isMasked(earlier, later) || isDrone(earlier, later)) {
    return later;
  }
  return isMasked(later, earlier) || isEcho(later, earlier) ? earlier : null;
}

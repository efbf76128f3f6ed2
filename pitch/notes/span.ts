// A sound's true start and end. As an edge passes through the Hann window, the amplitude heard
// goes from none to all, and is half when the edge is in the middle. So the amplitude of a first or
// last hop tells where in its window the edge lay.
import {HOP_MS} from '../limits';
import {highestOf} from '../series';
import type {Track} from '../tracks/track';

/** The straight line that best fits that passage takes this long. */
const PASSAGE_MS = 26;

/** By its sixth hop, a sound fills the window. */
const FILLING_HOPS = 6;

/** A sound is at full strength within 10 dB of its top, and is over 20 dB under its peak. */
const CORE_DB = 10;
const OVER_DB = 20;

/** A beep has one partial and stops dead, so whatever follows 8 dB down is the room. */
const BEEP_PURITY = 0.995;
const BEEP_OVER_DB = 8;

/** The peak that those refer to sinks 9 dB a second, to follow a diminuendo. */
const SINKING_DB = 0.1;

/** A level that climbs this much in a hop is an attack. */
const CLIMB_DB = 0.5;

/** The time of the middle of a hop's window. */
export const msAt = (track: Track, index: number) => (track.firstHop + index - 2) * HOP_MS;

const overhangMs = (underDb: number) => (10 ** (-underDb / 20) - 0.5) * PASSAGE_MS;

/** The first hop that led, and the attack before it; but not an older sound that was ringing. */
function firstOf({led, level, power}: Track, from: number, to: number, coreLevel: number): number {
  let first = from;
  while (level[first] < coreLevel && !led[first]) {
    first++;
  }
  while (
    first > from &&
    (level[first - 1] >= coreLevel || level[first - 1] < level[first] - CLIMB_DB) &&
    level[first - 1] > -Infinity
  ) {
    first--;
  }
  while (power[first] < highestOf(power, first, Math.min(to, first + 2 * FILLING_HOPS)) - OVER_DB) {
    first++;
  }
  return first;
}

/**
 * Where the sound lies in the hops of a segment. An edge that was cut from a neighbour in the same
 * track lies at the cut.
 */
export function spanOf(
  track: Track,
  from: number,
  to: number,
  isCutBefore: boolean,
  isCutAfter: boolean,
) {
  const {level, power, purity, led} = track;
  const coreLevel = highestOf(level, from, to) - CORE_DB;
  const first = firstOf(track, from, to, coreLevel);
  const top = power.indexOf(highestOf(power, first, to), first);
  const isBeep = Math.min(purity[top], purity[Math.max(first, top - 1)]) > BEEP_PURITY;
  let last = first;
  let lastUnderDb = 0;
  let coreFirst = to;
  let coreLast = first;
  for (let i = first, peak = -Infinity; i < to; i++) {
    peak = Math.max(peak - SINKING_DB, power[i]);
    // Once another voice leads, what is left of this one is its echo.
    if (peak - power[i] < (isBeep ? BEEP_OVER_DB : led[i] ? OVER_DB : CORE_DB)) {
      last = i;
      lastUnderDb = peak - power[i];
    }
    if (level[i] >= coreLevel) {
      coreFirst = Math.min(coreFirst, i);
      coreLast = i;
    }
  }
  const firstUnderDb = highestOf(power, first, Math.min(to, first + FILLING_HOPS)) - power[first];
  return {
    first,
    last,
    startMs:
      isCutBefore && first === from
        ? msAt(track, from - 0.5)
        : msAt(track, first) - overhangMs(firstUnderDb),
    endMs:
      isCutAfter && last === to - 1
        ? msAt(track, to - 0.5)
        : msAt(track, last) + overhangMs(lastUnderDb),
    coreFromMs: msAt(track, coreFirst),
    coreToMs: msAt(track, coreLast),
  };
}

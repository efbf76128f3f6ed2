// An open string rings on after the bow has left it, while a lifted finger stops any other note.
// A note that is then bowed on its pitch, octave or twelfth leaves no dip, and no step either.
import {midiOf} from '../cents';
import {OPEN_STRING_MIDIS} from '../limits';
import {meanOf, medianOf, rangeOf} from '../series';
import {hopsIn} from '../units';
import type {Line} from './line';

/** Each of the two notes lasts at least this long. */
const LEAST_HOPS = hopsIn(160);

/** A string's harmonics take this long to find their balance. */
const SPOKEN_HOPS = hopsIn(280);

/** The last hops hold the release, or the next note. */
const RELEASE_HOPS = hopsIn(45);

/** Under an overtone, the string's own harmonics leave their top and die, while the others hold. */
const TOP_DB = 1.5;
const DIED_DB = 8.5;
const HELD_DB = 3.5;

/** Two strings on nearly one pitch beat, so the misfit leaps, and the pitch is drawn away. */
const BEATING_HOPS = hopsIn(130);
const BEATING_CENTS = 1.5;
const BEATING_GROWTH = 3;
const DRAWN_CENTS = 2.5;

export interface Entry {
  at: number;
  /** From the line's pitch up to the note that is bowed. */
  raisedCents: number;
}

/** `shares` is the part of the line's comb that the overtone has in common with it. */
function overtoneAt({comb}: Line, shares: Float64Array, last: number): number {
  const sharedDb = (i: number) => comb[i] + 40 * Math.log10(shares[i]);
  const ownDb = (i: number) => comb[i] + 40 * Math.log10(1 - shares[i]);
  let topDb = -Infinity;
  let at = 0;
  for (let i = Math.max(LEAST_HOPS, last - 2 * SPOKEN_HOPS); i < last; i++) {
    const db = ownDb(i);
    topDb = Math.max(topDb, db);
    at = db > topDb - TOP_DB ? i : at;
  }
  const isBowedOver =
    at >= SPOKEN_HOPS &&
    last - at >= LEAST_HOPS &&
    ownDb(last) < topDb - DIED_DB &&
    sharedDb(last) > sharedDb(at) - HELD_DB;
  return isBowedOver ? at - RELEASE_HOPS : 0;
}

function unisonAt({pitch, misfit}: Line, last: number): number {
  for (let at = SPOKEN_HOPS; at <= last - LEAST_HOPS; at++) {
    const from = at - BEATING_HOPS;
    const leastCents = BEATING_CENTS + BEATING_GROWTH * meanOf(misfit, from, at - 1);
    if (
      misfit[at + 1] > leastCents &&
      medianOf(misfit, at, at + BEATING_HOPS) > leastCents &&
      Math.abs(medianOf(pitch, at, at + LEAST_HOPS) - pitch[at - 2]) >
        DRAWN_CENTS + rangeOf(pitch, from, at - 1)
    ) {
      return at;
    }
  }
  return 0;
}

/** The note, if any, that was bowed over an open string in the hops before `to`. */
export function entryOverOpenString(line: Line, to: number): Entry | null {
  const last = to - 1 - RELEASE_HOPS;
  if (last < 2 * LEAST_HOPS || !OPEN_STRING_MIDIS.includes(midiOf(line.pitch[LEAST_HOPS]))) {
    return null;
  }
  const entries = [
    {at: overtoneAt(line, line.evenShare, last), raisedCents: 1200},
    {at: overtoneAt(line, line.thirdShare, last), raisedCents: 1200 * Math.log2(3)},
    {at: unisonAt(line, last), raisedCents: 0},
  ];
  return entries.find(({at}) => at > 0) ?? null;
}

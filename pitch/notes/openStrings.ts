// An open string rings on after the bow has left it, while a lifted finger stops any other note.
// A note that is then bowed on its pitch, octave or twelfth leaves no dip, and no step either.
import {midiOf} from '../cents';
import {OPEN_STRING_MIDIS} from '../limits';
import {meanOf, medianOf, rangeOf} from '../series';
import {hopsIn, WINDOW_HOPS} from '../units';
import type {Contour} from './contour';

/** Each of the two notes lasts at least this long. */
const LEAST_HOPS = hopsIn(160);

/** A string's harmonics take this long to find their balance. */
const SPOKEN_HOPS = hopsIn(280);

/** Under an overtone, the string's own harmonics leave their top and die, while the others hold. */
const TOP_DB = 1.5;
const DIED_DB = 8.5;
const HELD_DB = 3.5;

/** Two strings on nearly one pitch beat, so the inharmonicity leaps, and the pitch is drawn away. */
const BEATING_HOPS = hopsIn(130);
const BEATING_CENTS = 1.5;
const BEATING_GROWTH = 3;
const DRAWN_CENTS = 2.5;

interface Entry {
  at: number;
  /** From the contour's pitch up to the note that is bowed. */
  raisedCents: number;
}

/** `shares` is the part of the contour's comb that the overtone has in common with it. */
function overtoneAt({comb}: Contour, shares: Float64Array, last: number): number {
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
  return isBowedOver ? at - WINDOW_HOPS : 0;
}

function unisonAt({pitch, inharmonicity}: Contour, last: number): number {
  for (let at = SPOKEN_HOPS; at <= last - LEAST_HOPS; at++) {
    const from = at - BEATING_HOPS;
    const leastCents = BEATING_CENTS + BEATING_GROWTH * meanOf(inharmonicity, from, at - 1);
    if (
      inharmonicity[at + 1] > leastCents &&
      medianOf(inharmonicity, at, at + BEATING_HOPS) > leastCents &&
      Math.abs(medianOf(pitch, at, at + LEAST_HOPS) - pitch[at - 2]) >
        DRAWN_CENTS + rangeOf(pitch, from, at - 1)
    ) {
      return at;
    }
  }
  return 0;
}

/** The note, if any, that was bowed over an open string in the hops before `to`. */
export function entryOverOpenString(contour: Contour, to: number): Entry | null {
  // The last window holds the release, or the next note.
  const last = to - 1 - WINDOW_HOPS;
  if (last < 2 * LEAST_HOPS || !OPEN_STRING_MIDIS.includes(midiOf(contour.pitch[LEAST_HOPS]))) {
    return null;
  }
  const entries = [
    {at: overtoneAt(contour, contour.evenShare, last), raisedCents: 1200},
    {at: overtoneAt(contour, contour.thirdShare, last), raisedCents: 1200 * Math.log2(3)},
    {at: unisonAt(contour, last), raisedCents: 0},
  ];
  return entries.find(({at}) => at > 0) ?? null;
}

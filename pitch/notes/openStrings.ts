// An open string rings on after the bow has left it, while a lifted finger stops any other note.
// A note that is then bowed on its pitch, octave or twelfth leaves no dip, and no step either.
import {midiOf} from '../cents';
import {OPEN_STRING_MIDIS} from '../limits';
import {lowestOf, medianOf, rangeOf, sumOf} from '../series';
import type {Track} from '../tracks/track';

/** Each of the two notes lasts 160 ms or more. */
const LEAST_HOPS = 14;

/** A string's harmonics take 280 ms to find their balance. */
const SPOKEN_HOPS = 24;

/** The last hops hold the release, or the next note. */
const RELEASE_HOPS = 4;

/** The string's own harmonics die by over 8 dB within half a second, while the overtone's hold. */
const DIED_DB = 8.5;
const HELD_DB = 3.5;
const DYING_HOPS = 45;
const TOP_DB = 1.5;

/** An open string's pitch is dead still. A unison comes with a scratch or a swell, and then draws it away. */
const STILL_CENTS = 2.5;
const STILL_HOPS = 8;
const SCRATCH_SHARE = 0.0006;
const SCRATCH_GROWTH = 4;
const SWELL_NOVELTY = 0.2;
const SWELL_DB = 0.5;
const DRAWN_CENTS = 4;
const ONSET_HOPS = 4;

const TWELFTH_CENTS = 1200 * Math.log2(3);

export interface Entry {
  at: number;
  /** From the track's pitch up to the note that is bowed. */
  raisedCents: number;
}

/** `shares` is the part of the track's comb that the overtone has in common with it. */
function overtoneAt({comb, led}: Track, shares: Float64Array, from: number, last: number): number {
  const sharedDb = (i: number) => comb[i] + 40 * Math.log10(shares[i]);
  const ownDb = (i: number) => comb[i] + 40 * Math.log10(1 - shares[i]);
  const earliest = Math.max(from + LEAST_HOPS, last - DYING_HOPS);
  let topDb = -Infinity;
  let at = 0;
  for (let i = earliest; i < last; i++) {
    topDb = Math.max(topDb, ownDb(i));
    at = ownDb(i) > topDb - TOP_DB ? i : at;
  }
  const isBowedOver =
    sumOf(led, from, at) >= SPOKEN_HOPS &&
    last - at >= LEAST_HOPS &&
    ownDb(last) < topDb - DIED_DB &&
    sharedDb(last) > Math.min(sharedDb(at - 2 * ONSET_HOPS), sharedDb(at)) - HELD_DB &&
    sharedDb(last) - sharedDb(at) > ownDb(last) - ownDb(at) + DIED_DB;
  return isBowedOver ? at - RELEASE_HOPS : 0;
}

function unisonAt({pitch, confidence, novelty, comb}: Track, from: number, last: number): number {
  for (let at = from + LEAST_HOPS + ONSET_HOPS; at <= last - LEAST_HOPS; at++) {
    const before = at - ONSET_HOPS;
    const noise = 1 - confidence[at];
    const isScratch =
      noise > SCRATCH_SHARE &&
      noise > SCRATCH_GROWTH * (1 - lowestOf(confidence, before - STILL_HOPS, before));
    const isSwell = novelty[at] > SWELL_NOVELTY && comb[at] > comb[at - 2] + SWELL_DB;
    if (
      (isScratch || isSwell) &&
      Math.abs(pitch[at + ONSET_HOPS] - pitch[before]) > STILL_CENTS &&
      rangeOf(pitch, before - STILL_HOPS, at - 2) < STILL_CENTS &&
      Math.abs(medianOf(pitch, at, Math.min(last, at + 2 * LEAST_HOPS)) - pitch[before]) >
        DRAWN_CENTS
    ) {
      return at - 1;
    }
  }
  return 0;
}

/** The note, if any, that was bowed over an open string within these hops. */
export function entryOverOpenString(track: Track, from: number, to: number): Entry | null {
  const last = track.led.lastIndexOf(1, to - 1) - RELEASE_HOPS;
  if (
    last - from < 2 * LEAST_HOPS ||
    !OPEN_STRING_MIDIS.includes(midiOf(track.pitch[from + LEAST_HOPS]))
  ) {
    return null;
  }
  const entries = [
    {at: overtoneAt(track, track.evenShare, from, last), raisedCents: 1200},
    {at: overtoneAt(track, track.thirdShare, from, last), raisedCents: TWELFTH_CENTS},
    {at: unisonAt(track, from, last), raisedCents: 0},
  ];
  return entries.find(({at}) => at > 0) ?? null;
}

// A bow locks a string's partials into exact harmonics. A struck string's are stretched by its
// stiffness, and it only decays. So does a plucked violin string, but several times faster.
import {GATE_DB, SHORTEST_NOTE_MS} from '../limits';
import {highestOf, medianOf} from '../series';
import {hopsIn, WINDOW_HOPS} from '../units';
import type {History} from './history';
import type {Track} from './tracks';

/** A track is tested once, at this age, on the hops since it filled the window. */
const STRIKE_HOPS = hopsIn(185);

/** A track is a struck string's from this stiffness on. */
const STRIKE_CENTS = 4.8;

/** From the first half of those hops to the second, a piano's string falls by at least this. */
const LEAST_FALL_DB = 0.3;

/** It falls by less than a plucked string, which is this far under its start from 80 ms on. */
const PLUCK_FALL_DB = 4.5;

/** Vibrato in an echo is inharmonic too, so that counts less when the pitch moves this much a hop. */
const STILL_CENTS = 1;

/** How much the hops look like a stiff string's, in cents of inharmonicity. */
export const stiffnessOf = ({inharmonicity, motion}: History, from: number, to: number) =>
  medianOf(inharmonicity, from, to) / Math.sqrt(1 + medianOf(motion, from, to) / STILL_CENTS);

/** Whether the hops have the envelope of a plucked string, which neither a syllable nor a piano has. */
export function isPlucked({comb}: History, from: number, to: number): boolean {
  const later = from + hopsIn(SHORTEST_NOTE_MS);
  return (
    later < to &&
    highestOf(comb, from, from + WINDOW_HOPS) - highestOf(comb, later, to) > PLUCK_FALL_DB
  );
}

/** Whether a track has just shown itself to be a piano's. */
export function isStrike(track: Track): boolean {
  const {ageHops, count, comb, peakPower} = track;
  if (ageHops !== STRIKE_HOPS || track.missedHops > 0 || peakPower < GATE_DB) {
    return false;
  }
  const from = count - STRIKE_HOPS + WINDOW_HOPS - 1;
  const middle = (from + count) >> 1;
  const fallDb = medianOf(comb, from, middle) - medianOf(comb, middle, count);
  return (
    fallDb > LEAST_FALL_DB &&
    fallDb < PLUCK_FALL_DB &&
    !isPlucked(track, count - STRIKE_HOPS, count) &&
    stiffnessOf(track, from, count) > STRIKE_CENTS
  );
}

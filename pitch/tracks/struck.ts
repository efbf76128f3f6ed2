// A bow locks a string's partials into exact harmonics. A struck string's are stretched by its
// stiffness, and it only decays. So does a plucked violin string, but several times faster.
import {HOP_MS} from '../limits';
import {meanOf, medianOf, quantileOf} from '../series';
import type {Track} from './track';

/** The misfit of a struck string is above this, and above the lower one once a piano is known. */
const STRUCK_CENTS = 5;
const KNOWN_STRUCK_CENTS = 3.6;

/** No bowed note misfits this much, so its decay need not show. */
const CHORD_CENTS = 8;

/** A dull piano has few partials to stretch, so a dead still decay needs less. */
const DULL_CENTS = 2.5;

/** Vibrato in an echo misfits too, but moves further than this from hop to hop. */
const STILL_CENTS = 2.5;
const STILL_IN_CHORD_CENTS = 8;

/** From this belief on, a piano is known to be playing. */
export const KNOWN_PIANO = 0.5;

/** A bowed note is blurred for a moment by its attack and by echoes, so its cleaner hops decide. */
const CLEAN_SHARE = 0.3;

/** In its first 116 ms a plucked string falls faster than this, and a piano's slower. */
const PLUCK_HOPS = 10;
const PLUCKED_DB_PER_SECOND = 78;
const LEAST_DB_PER_SECOND = 5;
const PEAK_HOPS = 32;

function fallDbPerSecond({comb}: Track, from: number, to: number): number {
  const middle = (from + to) >> 1;
  const fall = meanOf(comb, from, middle) - meanOf(comb, middle, to);
  return (2000 * fall) / ((to - from) * HOP_MS);
}

function isPlucked({comb}: Track, from: number, to: number, piano: number): boolean {
  let peak = from;
  for (let i = from; i < to && i < from + PEAK_HOPS; i++) {
    peak = comb[i] > comb[peak] ? i : peak;
  }
  const last = Math.min(to - 1, peak + PLUCK_HOPS);
  const fall = (1000 * (comb[peak] - comb[last])) / (PLUCK_HOPS * HOP_MS);
  return fall > PLUCKED_DB_PER_SECOND * (1 + piano);
}

export const mostBowedMisfit = (piano: number) =>
  STRUCK_CENTS + piano * (KNOWN_STRUCK_CENTS - STRUCK_CENTS);

/**
 * Whether the hops from `from` on are a piano's. The sound began at `onset`, and `piano` is the
 * belief, from 0 to 1, that one is playing.
 */
export function isStruck(track: Track, onset: number, from: number, to: number, piano: number) {
  const misfit = quantileOf(track.misfit, from, to, CLEAN_SHARE);
  const fall = fallDbPerSecond(track, from, to);
  const motion = medianOf(track.motion, from, to);
  const isPlainDecay =
    piano > KNOWN_PIANO / 2 &&
    misfit > DULL_CENTS &&
    fall > LEAST_DB_PER_SECOND &&
    motion < STILL_CENTS / 2;
  // Beside other strings, neither the decay of one nor its stillness shows well.
  const isInChord = piano > KNOWN_PIANO || misfit > CHORD_CENTS;
  return (
    (misfit > mostBowedMisfit(piano) || isPlainDecay) &&
    motion < (isInChord ? STILL_IN_CHORD_CENTS : STILL_CENTS) &&
    (piano > KNOWN_PIANO || (isInChord ? Math.abs(fall) : fall) > LEAST_DB_PER_SECOND) &&
    !isPlucked(track, onset, to, piano)
  );
}

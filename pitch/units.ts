import {HOP_MS, SHORTEST_NOTE_MS} from './limits';

export const hopsIn = (ms: number) => Math.round(ms / HOP_MS);

/** A sound fills the window after this many hops, 46 ms. Windows so far apart share no sound. */
export const WINDOW_HOPS = 4;

/** Too short to be a note. It allows for the error in a measured length, a third of a hop. */
export const isTooShort = (ms: number) => ms < SHORTEST_NOTE_MS - HOP_MS / 3;

/** Few bow strokes last longer, so a tone that does may be a machine's. */
export const LONGEST_BOW_HOPS = hopsIn(3000);

/** Decibels as a ratio of powers, and back. */
export const fromDb = (db: number) => 10 ** (db / 10);
export const dbOf = (power: number) => 10 * Math.log10(power + 1e-20);

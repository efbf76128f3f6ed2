import {HOP_MS} from './limits';

export const hopsIn = (ms: number) => Math.round(ms / HOP_MS);

/** Decibels as a ratio of powers, and back. */
export const fromDb = (db: number) => 10 ** (db / 10);
export const dbOf = (power: number) => 10 * Math.log10(power + 1e-20);

/** Told how far the work is, from 0 to 1. It may throw, to end the work. */
export type OnProgress = (fraction: number) => void;

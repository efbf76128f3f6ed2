import {quantileSorted, range} from 'd3-array';
import type {HeardNote} from '../pitch';
import {intonationOf, type Intonation} from './intonation';

export const BIN_CENTS = 5;
const BINS_A_SIDE = 50 / BIN_CENTS;

/** A bin that straddles the tolerance holds two kinds of note. */
export type CentsBin = {fromCents: number} & Record<Intonation, number>;

/** Twenty bins from −50 to +50. A note on an edge falls inwards, as it does at the tolerance. */
export function histogramOf(notes: readonly HeardNote[], toleranceCents: number): CentsBin[] {
  const bins = range(-50, 50, BIN_CENTS).map(fromCents => ({
    fromCents,
    flat: 0,
    inTune: 0,
    sharp: 0,
  }));
  for (const {cents} of notes) {
    const steps = Math.max(1, Math.ceil(Math.abs(cents) / BIN_CENTS));
    const bin = bins[cents < 0 ? BINS_A_SIDE - steps : BINS_A_SIDE + steps - 1];
    bin[intonationOf(cents, toleranceCents)] += 1;
  }
  return bins;
}

/** The notes of one stretch of time. Eight in ten lie between `lowCents` and `highCents`. */
export interface Stretch {
  index: number;
  lowCents: number;
  middleCents: number;
  highCents: number;
}

/** Cuts the time up to `endMs` into equal stretches. Those without a note are left out. */
export function stretchesOf(notes: readonly HeardNote[], endMs: number, count: number): Stretch[] {
  const stretches = range(count).map((): number[] => []);
  for (const {startMs, cents} of notes) {
    stretches[Math.min(count - 1, Math.floor((count * startMs) / endMs))].push(cents);
  }
  return stretches.flatMap((cents, index) => {
    const sorted = Array.from(Float64Array.from(cents).sort());
    const at = (share: number) => quantileSorted(sorted, share) ?? 0;
    return cents.length === 0
      ? []
      : {index, lowCents: at(0.1), middleCents: at(0.5), highCents: at(0.9)};
  });
}

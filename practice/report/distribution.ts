import {quantileSorted, range} from 'd3-array';
import {intonationOf, type Intonation} from '../music/intonation';

const BINS_A_SIDE = 10;
const BIN_CENTS = 5;

/** A bin that straddles the tolerance holds two kinds of note. */
export type CentsBin = {fromCents: number} & Record<Intonation, number>;

/**
 * Twenty bins from `reachCents` flat to as far sharp, of which the outer two take all beyond. A note on an
 * edge falls inwards, as it does at the tolerance.
 */
export function histogramOf(
  notes: readonly {cents: number}[],
  toleranceCents: number,
  reachCents = BINS_A_SIDE * BIN_CENTS,
): CentsBin[] {
  const binCents = reachCents / BINS_A_SIDE;
  const bins = range(-reachCents, reachCents, binCents).map(fromCents => ({
    fromCents,
    flat: 0,
    inTune: 0,
    sharp: 0,
  }));
  for (const {cents} of notes) {
    const steps = Math.min(BINS_A_SIDE, Math.max(1, Math.ceil(Math.abs(cents) / binCents)));
    const bin = bins[cents < 0 ? BINS_A_SIDE - steps : BINS_A_SIDE + steps - 1];
    bin[intonationOf(cents, toleranceCents)] += 1;
  }
  return bins;
}

export interface TimedCents {
  startMs: number;
  cents: number;
}

/** The notes of one slice of time. Eight in ten lie between `lowCents` and `highCents`. */
export interface TimeSlice {
  index: number;
  lowCents: number;
  middleCents: number;
  highCents: number;
}

/** Cuts the time up to `endMs` into equal slices. Those without a note are left out. */
export function timeSlicesOf(
  notes: readonly TimedCents[],
  endMs: number,
  count: number,
  fromMs = 0,
): TimeSlice[] {
  const slices = range(count).map((): number[] => []);
  for (const {startMs, cents} of notes) {
    const index = Math.floor((count * (startMs - fromMs)) / (endMs - fromMs));
    slices[Math.min(count - 1, index)].push(cents);
  }
  return slices.flatMap((cents, index) => {
    const sorted = Array.from(new Float64Array(cents).sort());
    const at = (share: number) => quantileSorted(sorted, share) ?? 0;
    return cents.length === 0
      ? []
      : {index, lowCents: at(0.1), middleCents: at(0.5), highCents: at(0.9)};
  });
}

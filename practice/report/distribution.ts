import {bisector, quantileSorted, range} from 'd3-array';
import {intonationOf, type Intonation} from '../music/intonation';
import type {TimeSpan} from '../pieces/piece';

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

interface TimedCents {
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

/** So many notes fix a slice's quantiles to about a cent, and keep zooming quick in any session. */
const MOST_SAMPLED = 100;
/** Sampling at its multiples covers a slice evenly, and can't alias with a repeated passage. */
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

const byStart = bisector((note: TimedCents) => note.startMs);

/** Cuts a stretch of time into equal slices. Those without a note are left out. */
export function timeSlicesOf(
  notes: readonly TimedCents[],
  {fromMs, toMs}: TimeSpan,
  count: number,
): TimeSlice[] {
  const firstOf = (index: number) =>
    index < count
      ? byStart.left(notes, fromMs + (index * (toMs - fromMs)) / count)
      : byStart.right(notes, toMs);
  return range(count).flatMap(index => {
    const first = firstOf(index);
    const length = firstOf(index + 1) - first;
    const sample = new Float64Array(Math.min(length, MOST_SAMPLED));
    for (let i = 0; i < sample.length; i++) {
      const offset = length > MOST_SAMPLED ? Math.floor(((i * GOLDEN_RATIO) % 1) * length) : i;
      sample[i] = notes[first + offset].cents;
    }
    const sorted = Array.from(sample.sort());
    const at = (share: number) => quantileSorted(sorted, share) ?? 0;
    return length === 0 ? [] : {index, lowCents: at(0.1), middleCents: at(0.5), highCents: at(0.9)};
  });
}

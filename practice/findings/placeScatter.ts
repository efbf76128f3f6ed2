import {clamp} from '../statistics/clamp';
import {isOpenString} from '../music/fingerboard';
import {intervalTo, LEAP_SEMITONES} from '../analysis/leaps';
import type {MeantNote} from '../analysis/types';

/** The hand's own level is the median of so many notes, too many for one bad place to move. */
const LEVEL_NOTES = 64;
/** Nobody's notes repeat more closely than this, and the listener's don't either. */
const LEAST_SCATTER_CENTS = 3;
/** A name's mean elsewhere, and the scatter of leaps, are trusted as if so many usual notes joined them. */
const PRIOR_NOTES = 3;

/** Each fingered note's error from the hand's level around it. NaN for a note that can't tell. */
export function residualsOf(notes: readonly MeantNote[]): Float64Array {
  const residuals = new Float64Array(notes.length);
  notes.forEach(({isSure, midi, fingerCents}, index) => {
    residuals[index] = isSure && !isOpenString(midi) ? fingerCents : NaN;
  });
  const blocks = Math.max(1, Math.round(notes.length / LEVEL_NOTES));
  for (let block = 0; block < blocks; block++) {
    const [from, to] = [block, block + 1].map(edge => Math.round((edge * notes.length) / blocks));
    // NaN sorts last.
    const sorted = residuals.slice(from, to).sort();
    const unknownAt = sorted.findIndex(Number.isNaN);
    const level = sorted[Math.floor((unknownAt < 0 ? sorted.length : unknownAt) / 2)];
    for (let index = from; index < to; index++) {
      residuals[index] -= level;
    }
  }
  return residuals;
}

/** How the player's notes err away from one place, against which that place is judged. */
export interface Scatter {
  count: number;
  /** What a note name's own habit accounts for. */
  biasOf: (midi: number) => number;
  /** The standard deviation of the mean of so many notes in a row. */
  ofRun: (length: number, startsWithLeap: boolean) => number;
}

export function scatterAwayFrom(
  place: ReadonlySet<number>,
  notes: readonly MeantNote[],
  residuals: Float64Array,
): Scatter {
  const sums = new Float64Array(128);
  const counts = new Float64Array(128);
  let [count, squares, pairs, products, leaps, leapSquares, before] = [0, 0, 0, 0, 0, 0, NaN];
  for (let index = 0; index < notes.length; index++) {
    const residual = place.has(index) ? NaN : residuals[index];
    if (!Number.isNaN(residual)) {
      const note = notes[index];
      sums[note.midi] += residual;
      counts[note.midi] += 1;
      count += 1;
      squares += residual * residual;
      if (!Number.isNaN(before)) {
        pairs += 1;
        products += residual * before;
      }
      if (Math.abs(intervalTo(note, notes[index - 1]) ?? 0) >= LEAP_SEMITONES) {
        leaps += 1;
        leapSquares += residual * residual;
      }
    }
    before = residual;
  }
  const variance = Math.max(LEAST_SCATTER_CENTS ** 2, squares / count);
  const leapVariance = (leapSquares + PRIOR_NOTES * variance) / (leaps + PRIOR_NOTES);
  // Neighbours err together when the whole hand wanders, and a run's mean then scatters more.
  const correlation = clamp(products / pairs / variance || 0, 0, 1);
  return {
    count,
    biasOf: midi => sums[midi] / (counts[midi] + PRIOR_NOTES),
    ofRun(length, startsWithLeap) {
      const extra = startsWithLeap ? Math.max(0, leapVariance - variance) : 0;
      return Math.sqrt(length * variance * (1 + (length - 1) * correlation) + extra) / length;
    },
  };
}

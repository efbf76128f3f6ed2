import {least, range, sum} from 'd3-array';
import {A4_MIDI} from '../fingerboard';
import {squaredErrorOf, type NoteEstimate} from './noteEstimates';

/** Where a tuning system puts each note, in cents from equal temperament. */
export type Temperament = (midi: number) => number;

const EQUAL: Temperament = () => 0;

const PURE_FIFTH_EXCESS_CENTS = 1200 * Math.log2(3 / 2) - 700;

/** A chain of twelve pure fifths through A, with `flatward` of them below it. The key sets that. */
const pythagorean =
  (flatward: number): Temperament =>
  midi => {
    const fifths = (7 * (midi - A4_MIDI) + flatward) % 12;
    return (((fifths + 12) % 12) - flatward) * PURE_FIFTH_EXCESS_CENTS;
  };

const PYTHAGOREAN_KEYS = range(12).map(pythagorean);

/** Where the open strings lie when they are tuned from the A in pure fifths. */
export const PURE_STRINGS = pythagorean(2);

/** Nobody follows a system exactly, however many notes show it. */
const SLACK_CENTS = 1.5;
/** A note this many squared errors away is a fault of its own, and counts no further. */
const OUTLIER = 9;
/** More than one outlier can give, so a single sharp leading note makes no temperament. */
const LEAST_GAIN = 14;
/** E♭ major fits as well as D♯ major on a violin tuned a comma flat. This prefers the first. */
const MISFIT_A_CENT = 0.1;

export const weightOf = (note: NoteEstimate): number =>
  1 / (squaredErrorOf(note) + SLACK_CENTS ** 2);

/** The level that most of the notes share: their weighted median, refined by the notes near it. */
export function sharedLevel(notes: readonly NoteEstimate[], placeOf: Temperament): number {
  const points = notes
    .map(note => ({cents: note.cents - placeOf(note.midi), weight: weightOf(note)}))
    .sort((a, b) => a.cents - b.cents);
  let remaining = sum(points, point => point.weight) / 2;
  const median = points.find(({weight}) => (remaining -= weight) <= 0);
  if (!median) {
    return 0;
  }
  const near = points.filter(({cents, weight}) => weight * (cents - median.cents) ** 2 < OUTLIER);
  return sum(near, ({cents, weight}) => cents * weight) / sum(near, point => point.weight);
}

/** Equal temperament, unless pure fifths in some key fit the notes clearly better. */
export function temperamentOf(notes: readonly NoteEstimate[]) {
  const misfitOf = (placeOf: Temperament) => {
    const level = sharedLevel(notes, placeOf);
    const misfit = sum(notes, note =>
      Math.min(OUTLIER, weightOf(note) * (note.cents - placeOf(note.midi) - level) ** 2),
    );
    return misfit + MISFIT_A_CENT * Math.abs(level);
  };
  const best = least(PYTHAGOREAN_KEYS, misfitOf) ?? EQUAL;
  // Where the notes stray from every system, one of twelve keys will fit better by luck.
  const straying = Math.max(1, misfitOf(best) / notes.length);
  const isPythagorean = misfitOf(EQUAL) - misfitOf(best) > LEAST_GAIN * straying;
  return {isPythagorean, placeOf: isPythagorean ? best : EQUAL};
}

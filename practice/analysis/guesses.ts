import {greatest, groups, mean, range, rollups, sort, sum} from 'd3-array';
import {OPEN_STRING_MIDIS} from '../../pitch';
import {isOpenString, stringOf} from '../music/fingerboard';
import {clampMidi, type Explanation} from './explanation';
import {centreOf, FINGER_BY_MIDI} from './pitchModel';

/** Starting points for `explanationOf`. It finds only a local optimum, so one must be roughly right. */

const RADIANS_PER_CENT = (2 * Math.PI) / 100;
const wrapped = (cents: number) => cents - 100 * Math.round(cents / 100);

/** A pitch this far from a semitone could as well belong to the next one. */
const FAR_CENTS = 25;

/** A beginner's finger in the wrong place lies about this far off. */
const WRONG_FINGER_CENTS = 60;

/** The nearest notes, for a player who puts each note `offsetOf` it. */
export function nearestNotes(
  pitches: Float64Array,
  offsetOf: (midi: number) => number,
): Uint8Array {
  const expected = range(128).map(midi => 100 * midi + offsetOf(clampMidi(midi)));
  const midis = new Uint8Array(pitches.length);
  for (let i = 0, {length} = pitches; i < length; i++) {
    const pitch = pitches[i];
    let midi = Math.round(pitch / 100);
    while (pitch < (expected[midi - 1] + expected[midi]) / 2) {
      midi -= 1;
    }
    while (pitch > (expected[midi] + expected[midi + 1]) / 2) {
      midi += 1;
    }
    midis[i] = clampMidi(midi);
  }
  return midis;
}

/** The mean offset from the semitones. It is circular, since cents wrap round at ±50. */
const circularMeanCents = (pitches: Float64Array) =>
  Math.atan2(
    sum(pitches, pitch => Math.sin(pitch * RADIANS_PER_CENT)),
    sum(pitches, pitch => Math.cos(pitch * RADIANS_PER_CENT)),
  ) / RADIANS_PER_CENT;

const STRING_REACH_CENTS = 70;
const STRING_WIDTH_CENTS = 12;

/** The violin's tuning: the offset at which notes cluster near the most open strings. */
function stringsCents(pitches: Float64Array): number | undefined {
  const offsets = OPEN_STRING_MIDIS.map(midi =>
    pitches.map(pitch => pitch - 100 * midi).filter(cents => Math.abs(cents) < STRING_REACH_CENTS),
  );
  const support = (offset: number) =>
    sum(offsets, own =>
      Math.sqrt(own.filter(cents => Math.abs(cents - offset) < STRING_WIDTH_CENTS).length),
    );
  const offset =
    greatest(range(-60, 61, 10), (cents: number) => support(cents) - Math.abs(cents) / 100) ?? 0;
  return support(offset) > 0 ? offset : undefined;
}

/** A large offset is ambiguous: +40 may be −60 from the semitone above. */
const bothSides = (cents: number) =>
  Math.abs(cents) < FAR_CENTS ? [cents] : [cents, cents - 100 * Math.sign(cents)];

/** The whole violin, or the whole hand against the strings, is off by one amount. */
export function offsetGuesses(pitches: Float64Array): Uint8Array[] {
  const all = circularMeanCents(pitches);
  const strings = stringsCents(pitches) ?? all;
  const hands = Math.abs(all - strings) < FAR_CENTS / 2 ? [] : bothSides(wrapped(all - strings));
  return [
    ...bothSides(all).map(cents => nearestNotes(pitches, () => cents)),
    ...hands.map(cents =>
      nearestNotes(pitches, midi => strings + (isOpenString(midi) ? 0 : cents)),
    ),
  ];
}

const offsetAt = (pitches: Float64Array, {midis, model}: Explanation, i: number) =>
  pitches[i] - 100 * midis[i] - model.tuningCents;

const LEAST_FAR_NOTES = 3;

/** Those under a name that leans their way. A name that misses to both sides is only unsteady. */
function farNotes(pitches: Float64Array, explanation: Explanation): number[] {
  const {midis, model} = explanation;
  return range(pitches.length).filter(i => {
    const cents = offsetAt(pitches, explanation, i);
    return (
      Math.abs(cents) >= FAR_CENTS &&
      (centreOf(model, midis[i]) - model.tuningCents) / cents > 1 / 5
    );
  });
}

/** One finger is in the wrong place on every string, wherever enough far-off notes could be its. */
export function fingerGuesses(pitches: Float64Array, explanation: Explanation): Uint8Array[] {
  const suspects = farNotes(pitches, explanation).map(i => {
    const side = Math.sign(offsetAt(pitches, explanation, i));
    // A finger and its side, as one signed number.
    return -side * FINGER_BY_MIDI[clampMidi(explanation.midis[i] + side)];
  });
  return rollups(
    suspects,
    same => same.length,
    suspect => suspect,
  )
    .filter(
      ([suspect, count]) =>
        suspect !== 0 && count >= Math.max(LEAST_FAR_NOTES, pitches.length / 25),
    )
    .map(([suspect]) =>
      nearestNotes(
        pitches,
        midi =>
          explanation.model.tuningCents +
          (FINGER_BY_MIDI[midi] === Math.abs(suspect)
            ? Math.sign(suspect) * WRONG_FINGER_CENTS
            : 0),
      ),
    );
}

const MOST_NOTE_GUESSES = 3;
/** So many of a name's notes must be far off to one side. */
const LEAST_FAR_SHARE = 1 / 3;

/** A name's far-off notes, in every octave, were meant as its neighbour. */
export function noteGuesses(pitches: Float64Array, explanation: Explanation): Uint8Array[] {
  const {midis, model} = explanation;
  const offsetOf = (i: number) => offsetAt(pitches, explanation, i);
  const far = farNotes(pitches, explanation);
  const isHabit = (same: number[]) =>
    same.length >=
    Math.max(
      LEAST_FAR_NOTES,
      LEAST_FAR_SHARE * sum(new Set(same.map(i => midis[i])), midi => model.counts[midi]),
    );
  // Grouped by pitch class and side, as one signed number.
  const habits = groups(far, i => Math.sign(offsetOf(i)) * (1 + (midis[i] % 12)))
    .map(([, same]) => same)
    .filter(isHabit);
  return sort(habits, same => -Math.abs(mean(same, offsetOf) ?? 0))
    .slice(0, MOST_NOTE_GUESSES)
    .map(same => {
      const guess = midis.slice();
      same.forEach(i => (guess[i] = clampMidi(midis[i] + Math.sign(offsetOf(i)))));
      return guess;
    });
}

/** The strings that are far off have taken their notes along. */
export function stringGuesses(pitches: Float64Array, {model}: Explanation): Uint8Array[] {
  const slipOf = (string: number) => {
    const cents = centreOf(model, string) - model.tuningCents;
    return Math.abs(cents) < FAR_CENTS ? 0 : cents;
  };
  return OPEN_STRING_MIDIS.some(slipOf)
    ? [nearestNotes(pitches, midi => model.tuningCents + slipOf(stringOf(midi)))]
    : [];
}

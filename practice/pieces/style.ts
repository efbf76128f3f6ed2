import {greatest, sum} from 'd3-array';
import {degreeOf, KEYS, type Key} from '../music/key';

/** What some music is made of: how often it uses each pitch class, and each size of interval. */
export interface Style {
  pitchClasses: number[];
  /** Seconds, thirds, fourths and fifths, and wider ones. */
  intervals: number[];
}

export function styleOf(stretches: readonly (readonly number[])[]): Style {
  const [pitchClasses, intervals] = [12, 4].map(length => new Array<number>(length).fill(0));
  for (const midis of stretches) {
    for (let at = 1; at < midis.length; at++) {
      const size = Math.abs(midis[at] - midis[at - 1]);
      pitchClasses[midis[at] % 12] += 1;
      intervals[size < 3 ? 0 : size < 5 ? 1 : size < 8 ? 2 : 3] += 1;
    }
  }
  return {pitchClasses, intervals};
}

const squaredHellinger = (a: number[], b: number[]) =>
  1 - sum(a, (count, at) => Math.sqrt(count * b[at])) / Math.sqrt(sum(a) * sum(b));

/**
 * About 0 for two parts of the same music. Each 2 / n takes off the bias of a sample of n notes.
 */
export const styleDistance = (a: Style, b: Style): number =>
  squaredHellinger(a.pitchClasses, b.pitchClasses) +
  squaredHellinger(a.intervals, b.intervals) -
  2 / sum(a.intervals) -
  2 / sum(b.intervals);

/** About how many notes in a hundred lie on each degree of a key, from the tonic up. */
const DEGREE_PERCENTS = {
  major: [18, 1, 14, 1, 16, 10, 2, 18, 1, 9, 1, 9],
  minor: [18, 1, 13, 15, 1.5, 11, 1.5, 18, 7, 3, 5, 6],
};
/** Long music changes key, so all its notes weigh as only this many. */
const TELLING_NOTES = 40;
/**
 * Log odds for beginning on the tonic or the fifth, and against each accidental away from one
 * sharp.
 */
const FIRST_NOTE_GAINS: Partial<Record<number, number>> = {0: 1.5, 7: 0.7};
const COST_AN_ACCIDENTAL = 0.1;

/** The likeliest key of music that begins on this note. Null if it uses all twelve notes alike. */
export function keyOf({pitchClasses}: Style, firstMidi: number): Key | null {
  const weight = Math.min(1, TELLING_NOTES / sum(pitchClasses));
  // 0.12 is 12 / 100: a degree's percentage over that of twelve equally likely notes.
  const logOddsOf = (key: Key) =>
    weight *
      sum(
        pitchClasses,
        (count, pitchClass) =>
          count * Math.log(0.12 * DEGREE_PERCENTS[key.mode][degreeOf(pitchClass, key)]),
      ) +
    (FIRST_NOTE_GAINS[degreeOf(firstMidi, key)] ?? 0) -
    COST_AN_ACCIDENTAL * Math.abs(key.signature - 1);
  const key = greatest(KEYS, logOddsOf);
  return key && logOddsOf(key) > 0 ? key : null;
}

import {clamp} from '../statistics/clamp';
import type {PitchModel} from './pitchModel';
import type {KeyPath, KeyState} from './keyPath';

/** The share of notes outside the key. A few are wrong notes; more than `most` is music in no key. */
export const ACCIDENTAL_SHARE = {least: 0.01, assumed: 0.03, most: 0.2};
/** How many notes the assumed share is worth. */
const ASSUMED_NOTES = 10;

/** The share of the notes that lie outside their key. */
export function accidentalShareOf(midis: Uint8Array, {states}: KeyPath): number {
  const {length} = midis;
  let accidentals = ASSUMED_NOTES * ACCIDENTAL_SHARE.assumed;
  for (let i = 0; i < length; i++) {
    accidentals += states[i].shares[midis[i] % 12] === 0 ? 1 : 0;
  }
  return clamp(
    accidentals / (length + ASSUMED_NOTES),
    ACCIDENTAL_SHARE.least,
    ACCIDENTAL_SHARE.most,
  );
}

/** A pitch this near to where a note is expected is "plain": it can be no other note. */
const PLAIN_CENTS = {accidental: 8, inKey: 25};
/** The width grows by `centsPerPercent` for each hundredth of the notes that are plain accidentals. */
const WIDTH = {leastCents: 10, centsPerPercent: 10};

/** F♯ and B♭: even simple tunes borrow from the keys a fifth away. */
const BORROWED_IN_C = [6, 10];

export const ANY_WIDTHS: readonly number[] = new Array(12).fill(Infinity);

/**
 * By pitch class, how far off an accidental may lie and still be taken for one, in a key that the
 * player chose. Until the music has shown plain accidentals, a pitch between two names is a missed
 * note of the key.
 */
export function accidentalWidthsOf(
  pitches: Float64Array,
  {expectedCents}: PitchModel,
  {shares, key}: KeyState,
): number[] {
  const plainCounts = shares.map(() => 0);
  let accidentalCount = 0;
  pitches.forEach(pitch => {
    const midi = Math.round(pitch / 100);
    const kind = shares[midi % 12] > 0 ? 'inKey' : 'accidental';
    if (Math.abs(pitch - 100 * midi - expectedCents[midi]) < PLAIN_CENTS[kind]) {
      plainCounts[midi % 12] += 1;
      accidentalCount += kind === 'accidental' ? 1 : 0;
    }
  });
  // One alone may be a wrong note.
  const percent = (100 * Math.max(0, accidentalCount - 1)) / (pitches.length + ASSUMED_NOTES);
  const borrowed = BORROWED_IN_C.map(inC => (inC + 7 * (12 + (key?.signature ?? 0))) % 12);
  // If both its neighbours are also played plainly, a borrowed note is no miss of either.
  const standsApart = (pitchClass: number) =>
    borrowed.includes(pitchClass) &&
    [1, 11].every(step => plainCounts[(pitchClass + step) % 12] > 1);
  return shares.map((share, pitchClass) =>
    share > 0 || standsApart(pitchClass)
      ? Infinity
      : WIDTH.leastCents + WIDTH.centsPerPercent * percent,
  );
}

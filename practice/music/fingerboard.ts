import {sum} from 'd3-array';
import {OPEN_STRING_MIDIS} from '../../pitch';
import {spellFrom, stepOf, type Spelled} from './key';

export const A4_MIDI = 69;

/** B5, under the fourth finger on the E string. */
const TOP_OF_FIRST_POSITION_MIDI = 83;

export const FINGERS = [1, 2, 3, 4] as const;
export type Finger = (typeof FINGERS)[number];

// A table, since it is asked of every note several times.
const IS_OPEN = Array.from({length: 128}, (_, midi) => OPEN_STRING_MIDIS.includes(midi));

export const isOpenString = (midi: number): boolean => IS_OPEN[midi];

/** Sound does not tell the string, so a note is put on the nearest string at or below it. */
export const stringOf = (midi: number): number =>
  OPEN_STRING_MIDIS.reduce((below, open) => (open <= midi ? open : below));

/** The same for a note that was stopped: a stopped D4 lies on the G string. */
export const stoppedStringOf = (midi: number): number => stringOf(midi - 1);

/**
 * The finger that stops the note in first position. Each finger takes one letter name, so G♯4 is a
 * high third and A♭4 a low fourth. Null for an open string, and above first position.
 */
export function fingerOf(midi: number, spelled: Spelled | null = null): Finger | null {
  if (isOpenString(midi) || midi > TOP_OF_FIRST_POSITION_MIDI) {
    return null;
  }
  const open = stringOf(midi);
  const place =
    spelled === null
      ? Math.ceil((midi - open) / 2)
      : (stepOf(spelled) - stepOf(spellFrom(open, 0)) + 7) % 7;
  return FINGERS[Math.min(FINGERS.length, Math.max(1, place)) - 1];
}

/** The same for a note that was stopped, as the fourth finger stops D4, A4 and E5. */
export const stoppingFingerOf = (midi: number, spelled: Spelled | null): Finger | null =>
  isOpenString(midi) ? 4 : fingerOf(midi, spelled);

/** An extension, a harmonic or a squeak now and then is no change of position. */
const STRAY_SHARE = 0.03;

/** The position is not heard, so playing that fits into the first is taken to be in it. */
export const staysInFirstPosition = (rows: readonly {midi: number; count: number}[]): boolean =>
  sum(rows, ({midi, count}) => (midi > TOP_OF_FIRST_POSITION_MIDI ? count : 0)) <=
  STRAY_SHARE * sum(rows, ({count}) => count);

import {OPEN_STRING_MIDIS} from '../pitch';
import {stringOf} from '../practice/music/fingerboard';

/** The open string, and the six semitones below the next one. */
export const COLUMNS = 7;
const STOPS = COLUMNS - 1;

export const ROW_DP = 58;
/** Where the string runs within its row. The names stand above it. */
export const STRING_DP = 37;

/** Rows count up from the G string. The E string runs on into further rows. */
export function placeOf(midi: number): {row: number; column: number} {
  const open = stringOf(midi);
  const string = OPEN_STRING_MIDIS.indexOf(open);
  const stop = midi - open - 1;
  return stop < 0
    ? {row: string, column: 0}
    : {row: string + Math.floor(stop / STOPS), column: 1 + (stop % STOPS)};
}

export const rowCountFor = (midis: readonly number[]): number =>
  Math.max(OPEN_STRING_MIDIS.length, ...midis.map(midi => placeOf(midi).row + 1));

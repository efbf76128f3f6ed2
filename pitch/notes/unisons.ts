// An open string rings on through a change of bow, so the same pitch played again leaves no dip.
// But the bow scratches as it bites, and afterwards the note is not quite the one it was.
import type {Frame} from '../frames/frame';
import {isOpenString} from '../openStrings';
import {medianOf} from './median';

/** An open string has no vibrato: for 160 ms before the scratch, pitch and level hardly move. */
const STILL_FRAMES = 14;
const STILL_CENTS = 4;
const STILL_DB = 1;

/** A scratch is 9 dB more noise than the bow made before. */
const SCRATCH_FACTOR = 8;

/** A new stroke shows within 120 ms, unlike a drift, and still does after 200 ms, unlike a beep. */
const WAIT_FRAMES = 17;
const SHOWN_FRAMES = 5;

/** A metronome's click is a scratch too, but leaves the pitch and the level as they were. */
const CHANGED_CENTS = 4;
const CHANGED_DB = 2;

/** A greater fall is the note's end, and a greater rise is more than a unison can add. */
const MOST_CHANGE_DB = 6;

/** With a second voice within 7 dB, the scratch was that voice's. */
const OTHER_SHARE = 0.2;

const pitchesOf = (frames: Frame[]) => frames.map(frame => frame.pitch);
const levelsDbOf = (frames: Frame[]) => frames.map(frame => 10 * Math.log10(frame.power));
const rangeOf = (values: number[]) => Math.max(...values) - Math.min(...values);

const isAlone = ({power, otherPower}: Frame) => otherPower < OTHER_SHARE * power;

function isOtherStroke(after: Frame[], before: Frame[]): boolean {
  const cents = Math.abs(medianOf(pitchesOf(after)) - medianOf(pitchesOf(before)));
  const db = Math.abs(medianOf(levelsDbOf(after)) - medianOf(levelsDbOf(before)));
  return (cents > CHANGED_CENTS || db > CHANGED_DB) && db < MOST_CHANGE_DB;
}

/** The index of the frame at which a ringing open string's pitch was bowed again, or 0. */
export function findUnison(frames: Frame[]): number {
  const index = frames.length - WAIT_FRAMES;
  // The scratch may have begun in the frame before.
  const from = index - 1 - STILL_FRAMES;
  if (from < 0 || !isOpenString(frames[from].pitch)) {
    return 0;
  }
  const before = frames.slice(from, index - 1);
  if (before.some(({roughness}) => SCRATCH_FACTOR * roughness >= frames[index].roughness)) {
    return 0;
  }
  const wasStill =
    rangeOf(pitchesOf(before)) < STILL_CENTS && rangeOf(levelsDbOf(before)) < STILL_DB;
  const soon = frames.slice(index + SHOWN_FRAMES, index + 2 * SHOWN_FRAMES);
  const late = frames.slice(-SHOWN_FRAMES);
  const hasChanged = isOtherStroke(soon, before) && isOtherStroke(late, before);
  return wasStill && hasChanged && late.every(isAlone) ? index + 1 : 0;
}

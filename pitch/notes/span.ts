// A sound's true start and end. As an edge passes through the Hann window, the amplitude heard
// goes from none to all, and is half when the edge is in the middle. So the amplitude of a first or
// last frame tells where in its window the edge lay.
import type {Frame} from '../frames/frame';
import {HOP_MS} from '../limits';

const HALF_WINDOW_MS = 2 * HOP_MS;

/** The straight line that best fits that passage takes this long. */
const PASSAGE_MS = 26;

/** By its sixth frame, a note fills the window. */
const FULL_FRAMES = 6;

/** A second voice is first noticed about this long after it begins. */
const NOTICE_MS = 8;

/** A sound that is cut off ends at half its amplitude, and one that dies away at 14 dB down. */
const CUT_OFF_SHARE = 0.25;
const DIED_AWAY_SHARE = 0.04;

/** Falling 5 dB in two hops is faster than a plucked string dies. */
const CUT_OFF_FALL = 0.3;

/** The level that those shares refer to sinks 19 dB a second, to follow a diminuendo. */
const FORGETTING = 0.95;

export function startMsOf(frames: Frame[]): number {
  const {hop, power, waitedHops} = frames[0];
  const fullPower = Math.max(...frames.slice(0, FULL_FRAMES).map(frame => frame.power));
  const agoMs = HALF_WINDOW_MS + (Math.sqrt(power / fullPower) - 0.5) * PASSAGE_MS;
  return hop * HOP_MS - Math.max(agoMs, waitedHops * HOP_MS + NOTICE_MS);
}

/** The last frame with `share` of the recent peak power, and its amplitude against that peak. */
function lastAbove(frames: Frame[], share: number) {
  const last = {index: 0, amplitude: 1};
  let peakPower = 0;
  frames.forEach(({power}, index) => {
    peakPower = Math.max(peakPower * FORGETTING, power);
    if (power >= share * peakPower) {
      last.index = index;
      last.amplitude = Math.sqrt(power / peakPower);
    }
  });
  return last;
}

/** When the sound itself ended, and how many frames it had before the room's echo took over. */
export function endOf(frames: Frame[]): {endMs: number; frameCount: number; isBeep: boolean} {
  const loud = lastAbove(frames, CUT_OFF_SHARE);
  const before = frames[Math.max(0, loud.index - 1)];
  const after = frames[loud.index + 1];
  const isBeep = frames.filter(({isPure}, i) => isPure && i <= loud.index).length > loud.index / 2;
  const isCutOff = isBeep || !after || after.power < CUT_OFF_FALL * before.power;
  const {index, amplitude} = isCutOff ? loud : lastAbove(frames, DIED_AWAY_SHARE);
  // A last frame at full amplitude puts the end anywhere in the following half hop, too.
  const leftMs = Math.max(0, amplitude - 0.5) * PASSAGE_MS + (amplitude > 0.95 ? HOP_MS / 2 : 0);
  return {
    endMs: frames[index].hop * HOP_MS - HALF_WINDOW_MS + leftMs,
    frameCount: index + 1,
    isBeep,
  };
}

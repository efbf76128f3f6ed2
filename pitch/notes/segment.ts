import type {Frame} from '../frames/frame';
import {centreOf, type Centre} from './centre';
import {startMsOf} from './span';
import {createTally, type Tally} from './tally';

/** Frames that follow one pitch, and may turn out to be a note. The three lists run in step. */
export interface Segment {
  frames: Frame[];
  pitches: number[];
  centres: Centre[];
  /** What is kept of a long note's older frames. */
  past: {startMs: number; tally: Tally} | null;
}

/** After 6 s, the older half of the frames makes room. */
const MOST_FRAMES = 512;

/** No vibrato reaches this far from its centre, even from a first guess at one of its ends. */
const FARTHEST_CENTS = 130;

/** After a gap, the pitch comes back this near the centre, plus most of its swing. */
const RETURN_CENTS = 25;
const RETURN_SWING_SHARE = 0.6;

/** Until its own motion is known, a note may move as fast as the widest vibrato, in cents a hop. */
const YOUNG_FRAMES = 5;
const YOUNG_STEP_CENTS = 45;

/**
 * A finger comes down within two hops, while vibrato gathers speed gradually. So a move over two
 * hops is a jump when it is this much more than the fastest of the last cycle.
 */
const JUMP_CENTS = 32;
const JUMP_SPEED_FACTOR = 1.2;
const SPEED_FRAMES = 14;

/** Faster than any vibrato, over two hops. */
const SURE_JUMP_CENTS = 85;

export const lastOf = <Item>(items: Item[]) => items[items.length - 1];

export function segmentOf(frames: Frame[]): Segment {
  const segment: Segment = {frames: [], pitches: [], centres: [], past: null};
  frames.forEach(frame => extend(segment, frame));
  return segment;
}

export function extend(segment: Segment, frame: Frame) {
  const {frames, pitches, centres} = segment;
  frames.push(frame);
  pitches.push(frame.pitch);
  centres.push(centreOf(pitches));
  if (frames.length === MOST_FRAMES) {
    segment.past ??= {startMs: startMsOf(frames), tally: createTally()};
    segment.past.tally.add(frames.slice(0, MOST_FRAMES / 2));
    [frames, pitches, centres].forEach(list => list.splice(0, MOST_FRAMES / 2));
  }
}

/** Moves the frames from `index` on into a segment of their own. */
export function splitOff(segment: Segment, index: number): Segment {
  segment.pitches.length = index;
  segment.centres.length = index;
  return segmentOf(segment.frames.splice(index));
}

/** Whether `frame` carries on from the segment's last, without a jump. */
export function continues({frames, pitches, centres}: Segment, frame: Frame): boolean {
  const count = frames.length;
  if (count === 0) {
    return false;
  }
  const {abs} = Math;
  const centre = centres[count - 1];
  const distance = abs(frame.pitch - centre.pitch);
  if (distance > FARTHEST_CENTS) {
    return false;
  }
  if (count < YOUNG_FRAMES) {
    return abs(frame.pitch - pitches[count - 1]) < YOUNG_STEP_CENTS;
  }
  if (frame.hop > frames[count - 1].hop + 1) {
    return distance < RETURN_CENTS + RETURN_SWING_SHARE * centre.swing;
  }
  const move = abs(frame.pitch - pitches[count - 2]);
  // The attack is left out, and so are the last two frames, in which the jump may have begun.
  let fastest = 0;
  for (let i = Math.max(3, count - SPEED_FRAMES); move >= JUMP_CENTS && i < count - 2; i++) {
    fastest = Math.max(fastest, abs(pitches[i] - pitches[i - 2]));
  }
  return move < Math.min(SURE_JUMP_CENTS, JUMP_CENTS + JUMP_SPEED_FACTOR * fastest);
}

import type {Frame, NoFrame} from '../frames/frame';
import {VIBRATO_FRAMES} from './centre';
import {midiOf} from './naming';
import {continues, extend, lastOf, segmentOf, splitOff, type Segment} from './segment';
import {startMsOf} from './span';
import {findNewStroke} from './strokes';
import {findUnison} from './unisons';

/** A note starts, or changes its name, after this many frames. */
export const FRAMES_TO_CHANGE = 4;

/** A pitch too short to be a note itself does not end the note that it interrupts. */
const INTERRUPTION_HOPS = 6;

/** A click masks a note for its own length and the window's: about 100 ms. */
const MASKED_HOPS = 9;

/** A pitch that wavers across the line between two names moves less than this. */
const WAVER_CENTS = 24;

/** The centre shows a change of pitch about 8 frames late. */
const CENTRE_DELAY_FRAMES = 8;

/** A note's home is its first settled centre, and then the mean of its last half second. */
const SETTLED_FRAMES = VIBRATO_FRAMES - 2;
const HOME_FRAMES = 40;

/** A pitch that has lost less than 2 dB is still being sounded. */
const KEPT_SHARE = 0.6;

/** Beside a note that is still sounded, a new pitch must outlast a metronome's beep. */
const BEEP_FRAMES = 8;

/** A drone has sounded for half a second, and carries on under a note 5 dB louder. */
const DRONE_FRAMES = 40;
const OVER_DRONE = 3;

/** Whether the segment's pitch is the second voice of `over`, as loud as before that began. */
function soundsOn({frames, centres}: Segment, over: Frame): boolean {
  const before = frames[Math.max(0, frames.length - FRAMES_TO_CHANGE)];
  return (
    Math.abs(over.otherPitch - lastOf(centres).pitch) < WAVER_CENTS &&
    over.otherPower > KEPT_SHARE * before.power
  );
}

const wasDrone = (segment: Segment, over: Frame) =>
  segment.frames.length >= DRONE_FRAMES &&
  soundsOn(segment, over) &&
  over.power > OVER_DRONE * over.otherPower;

/** Whether `next` has lasted long enough to end `current`. */
function replaces(next: Segment, current: Segment): boolean {
  const {frames} = next;
  if (current.frames.length === 0) {
    return true;
  }
  return soundsOn(current, lastOf(frames))
    ? frames.length >= BEEP_FRAMES
    : frames.length + frames[0].waitedHops >= INTERRUPTION_HOPS;
}

const hopsSince = ({frames}: Segment, hop: number) =>
  frames.length > 0 ? hop - lastOf(frames).hop : 0;

/** Cuts the frames into segments: at a jump, a drift to another name, a new stroke, or silence. */
export function createTracker(
  levels: Float64Array,
  onSegment: (segment: Segment, nextStartMs: number) => void,
) {
  /** `next` holds the frames since a jump, until they replace `current` or come to nothing. */
  const segments = {current: segmentOf([]), next: segmentOf([])};
  /** The pitch that gives `current` its name. */
  let homePitch = 0;
  let awayFrames = 0;

  const isAway = (pitch: number) =>
    midiOf(pitch) !== midiOf(homePitch) && Math.abs(pitch - homePitch) > WAVER_CENTS;

  function dropNext() {
    if (segments.next.frames.length > 0) {
      segments.next = segmentOf([]);
    }
  }

  function changeTo(segment: Segment) {
    const ended = segments.current;
    const isFollowed = segment.frames.length > 0;
    segments.current = segment;
    homePitch = isFollowed ? lastOf(segment.centres).pitch : 0;
    awayFrames = 0;
    if (
      ended.frames.length >= FRAMES_TO_CHANGE &&
      !(isFollowed && wasDrone(ended, lastOf(segment.frames)))
    ) {
      onSegment(ended, isFollowed ? startMsOf(segment.frames) : Infinity);
    }
  }

  function extendCurrent(frame: Frame) {
    const {current} = segments;
    extend(current, frame);
    const count = current.frames.length;
    const centre = lastOf(current.centres).pitch;
    if (count <= SETTLED_FRAMES) {
      homePitch = centre;
    } else if (!isAway(centre)) {
      awayFrames = 0;
      homePitch +=
        (centre - homePitch) / Math.min(count - SETTLED_FRAMES + FRAMES_TO_CHANGE, HOME_FRAMES);
    } else if (++awayFrames === FRAMES_TO_CHANGE) {
      changeTo(splitOff(current, count - FRAMES_TO_CHANGE - CENTRE_DELAY_FRAMES));
    }
  }

  function extendNext(frame: Frame) {
    if (!continues(segments.next, frame)) {
      dropNext();
    }
    const {current, next} = segments;
    extend(next, frame);
    const count = next.frames.length;
    if (count < FRAMES_TO_CHANGE) {
      return;
    }
    if (!isAway(lastOf(next.centres).pitch)) {
      // The jump stayed within the note: a correction of the finger, or a scratch.
      dropNext();
      next.frames.forEach(extendCurrent);
    } else if (replaces(next, current)) {
      dropNext();
      changeTo(next);
    }
  }

  function splitAtNewStroke() {
    const index = findNewStroke(segments.current, levels) || findUnison(segments.current.frames);
    if (index >= FRAMES_TO_CHANGE) {
      changeTo(splitOff(segments.current, index));
    }
  }

  /** A frame that could carry on either segment goes to `next` only when it is twice as near. */
  function belongsToCurrent(frame: Frame): boolean {
    const {current, next} = segments;
    const distanceTo = ({centres}: Segment) => Math.abs(frame.pitch - lastOf(centres).pitch);
    return (
      continues(current, frame) &&
      (next.frames.length === 0 || distanceTo(next) >= distanceTo(current) / 2)
    );
  }

  return {
    segments,

    /** The name of the current segment, or 0. */
    soundingMidi: () => midiOf(homePitch),

    add(frame: Frame | NoFrame) {
      if (frame.kind === 'pitch' && belongsToCurrent(frame)) {
        dropNext();
        extendCurrent(frame);
        splitAtNewStroke();
      } else if (frame.kind === 'pitch') {
        extendNext(frame);
      }
      if (hopsSince(segments.next, frame.hop) >= FRAMES_TO_CHANGE) {
        dropNext();
      }
      if (hopsSince(segments.current, frame.hop) > MASKED_HOPS) {
        changeTo(segmentOf([]));
      }
    },

    finish() {
      dropNext();
      changeTo(segmentOf([]));
    },
  };
}

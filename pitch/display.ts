import type {Frame, NoFrame} from './frames/frame';
import {HOP_MS} from './limits';
import {centsFrom, midiOf} from './notes/naming';
import {lastOf, type Segment} from './notes/segment';
import {FRAMES_TO_CHANGE} from './notes/tracker';
import type {NoPitchReading, Reading} from './types';

/** The last pitch stays up through a change of bow or a click. */
const HOLD_HOPS = 6;

/** A name is kept until the pitch is this far past the line to the next one. */
const NAME_REACH_CENTS = 58;

/** A hint needs one pitch for 190 ms, which speech and echoes seldom give, and then stays 350 ms. */
const HINT_AFTER_HOPS = 16;
const HINT_STEADY_CENTS = 60;
const HINT_STAYS_HOPS = 30;

/** Decides what Live shows in each hop. */
export function createDisplay() {
  const shown = {segment: null as Segment | null, midi: 0};
  const run = {pitch: 0, hops: 0, lastPitchHop: -Infinity};
  const hint = {kind: 'silent' as NoPitchReading['kind'], untilHop: 0};

  function reasonFor({kind, pitch, hop}: Frame | NoFrame): NoPitchReading['kind'] {
    const isHint = kind === 'faint' || kind === 'outOfRange';
    if (!isHint || Math.abs(pitch - run.pitch) > HINT_STEADY_CENTS) {
      run.pitch = pitch;
      run.hops = 0;
    }
    // A note that dies away passes under the gate too, and is no reason for a hint.
    const isTail = kind === 'faint' && hop - run.hops - run.lastPitchHop < HOLD_HOPS;
    if (
      isHint &&
      !isTail &&
      ++run.hops >= (hop < hint.untilHop ? FRAMES_TO_CHANGE : HINT_AFTER_HOPS)
    ) {
      hint.kind = kind;
      hint.untilHop = hop + HINT_STAYS_HOPS;
    }
    if (isTail || kind === 'pitch') {
      run.lastPitchHop = hop;
    }
    if (hop < hint.untilHop) {
      return hint.kind;
    }
    const isFading = kind === 'pitch' && shown.segment !== null;
    return kind === 'silent' || kind === 'faint' || isFading ? 'silent' : 'unclear';
  }

  return function show(frame: Frame | NoFrame, current: Segment, next: Segment): Reading {
    const atMs = frame.hop * HOP_MS;
    const kind = reasonFor(frame);
    // A new pitch shows from its first frame when YIN alone is sure of it.
    const showsNext =
      next.frames.length >= FRAMES_TO_CHANGE || next.frames.some(({isPrompt}) => isPrompt);
    const segment = showsNext ? next : current;
    const newest = lastOf(segment.frames);
    if (!newest || newest.isFading || frame.hop - newest.hop >= HOLD_HOPS) {
      return {kind, atMs};
    }
    const {pitch} = lastOf(segment.centres);
    const isSettling = segment.frames.length < FRAMES_TO_CHANGE;
    if (isSettling || Math.abs(pitch - 100 * shown.midi) > NAME_REACH_CENTS) {
      shown.midi = midiOf(pitch);
    }
    shown.segment = segment;
    hint.untilHop = 0;
    return {kind: 'pitch', atMs, midi: shown.midi, cents: centsFrom(shown.midi, pitch)};
  };
}

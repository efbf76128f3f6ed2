import type {Frame, NoFrame} from './frames/frame';
import {createHints as createReasons} from './hints';
import {createHints} from './live/hints';
import {HOP_MS} from './limits';
import {centsFrom, midiOf} from './notes/naming';
import {lastOf, type Segment} from './notes/segment';
import {FRAMES_TO_CHANGE} from './notes/tracker';
import type {Reading} from './types';

/** The last pitch stays up for 90 ms, through a change of bow or a click. */
const HOLD_HOPS = 8;

/** A name is kept until the pitch is 8 cents past the line to the next one. */
const NAME_REACH_CENTS = 58;

/** A new pitch shows from its first frame when YIN is this sure of it, and else from its sixth. */
const PROMPT_CONFIDENCE = 0.92;
const DOUBTED_FRAMES = 6;

const isSure = ({isPrompt, confidence, roughness}: Frame) =>
  (isPrompt ? confidence : 1 - roughness) > PROMPT_CONFIDENCE;

const isBelievable = ({frames}: Segment) => frames.length >= DOUBTED_FRAMES || frames.some(isSure);

/** Makes a function that decides what Live shows. Call it once a hop, after the tracker. */
export function createDisplay() {
  const reasonFor = createReasons();
  const hintFor = createHints();
  const shown = {midi: 0, cents: 0, rawCents: 0, hop: -Infinity};

  function show({frames, centres}: Segment) {
    const {hop, isFading} = lastOf(frames);
    const {pitch} = lastOf(centres);
    if (isFading) {
      return;
    }
    const isSettling = frames.length < FRAMES_TO_CHANGE;
    if (isSettling || Math.abs(pitch - 100 * shown.midi) > NAME_REACH_CENTS) {
      shown.midi = midiOf(pitch);
    }
    shown.cents = centsFrom(shown.midi, pitch);
    shown.rawCents = lastOf(frames).pitch - 100 * shown.midi;
    shown.hop = hop;
  }

  return function read(frame: Frame | NoFrame, current: Segment, next: Segment): Reading {
    const isNextSounding = lastOf(next.frames) === frame && isBelievable(next);
    const segment = isNextSounding ? next : current;
    const hasPitch = isBelievable(segment);
    if (hasPitch) {
      show(segment);
    }
    const atMs = frame.hop * HOP_MS;
    const reason = reasonFor(frame);
    const {midi, cents, rawCents} = shown;
    const reading: Reading =
      hasPitch && frame.hop - shown.hop < HOLD_HOPS
        ? {kind: 'pitch', atMs, midi, cents, rawCents, second: null, hint: null}
        : {kind: reason, atMs, hint: null};
    reading.hint = hintFor(reading);
    return reading;
  };
}

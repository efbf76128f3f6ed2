import type {Frame, NoFrame} from '../frames/frame';
import {HIGHEST_MIDI, HOP_MS, LOWEST_MIDI} from '../limits';
import type {HeardNote} from '../types';
import {centsFrom, midiOf} from './naming';
import {tallyFrames, type Segment} from './segment';
import {endOf, startMsOf} from './span';
import {createSteadinessJudge} from './steadiness';
import {createTally} from './tally';

const SHORTEST_NOTE_MS = 80;

/** The start of a note does not count towards its pitch. */
const ATTACK_MS = 30;

/** How long before its hop lies the middle of the sound that a frame's pitch comes from. */
const PROMPT_AGE_MS = 9;
const WINDOW_AGE_MS = 2 * HOP_MS;

/** Notes with less than this between them are slurred, and one lasts until the next begins. */
const SLUR_GAP_MS = 15;

const heardMsOf = ({hop, isPrompt}: Frame) =>
  hop * HOP_MS - (isPrompt ? PROMPT_AGE_MS : WINDOW_AGE_MS);

/** Decides whether a finished segment is a note, and measures it. */
export function createScorer() {
  const judge = createSteadinessJudge();
  let lastEndMs = 0;

  return {
    /** Call it every hop. */
    hear: (frame: Frame | NoFrame) => judge.hear(frame),

    score(segment: Segment, nextStartMs: number): HeardNote | null {
      const {frames, past} = segment;
      const soundStartMs = past ? past.startMs : startMsOf(frames);
      const {endMs: soundEndMs, frameCount} = endOf(frames);
      const startMs = Math.max(lastEndMs, Math.round(soundStartMs));
      const endMs = Math.round(nextStartMs - soundEndMs < SLUR_GAP_MS ? nextStartMs : soundEndMs);
      const from = frames.findIndex(frame => heardMsOf(frame) > soundStartMs + ATTACK_MS);
      if (endMs - startMs < SHORTEST_NOTE_MS) {
        return null;
      }
      if (
        !past &&
        (from < 0 || frameCount - from < 2 || !judge.accepts(segment, from, frameCount))
      ) {
        return null;
      }
      const tally = past ? past.tally : createTally();
      tallyFrames(segment, from, frameCount, tally);
      const pitch = tally.medianPitch();
      const midi = midiOf(pitch);
      if (midi < LOWEST_MIDI || midi > HIGHEST_MIDI) {
        return null;
      }
      lastEndMs = endMs;
      const confidence = Math.round(100 * tally.meanConfidence()) / 100;
      return {
        startMs,
        durationMs: endMs - startMs,
        midi,
        cents: centsFrom(midi, pitch),
        confidence,
      };
    },
  };
}

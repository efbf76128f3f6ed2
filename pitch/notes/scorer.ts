import type {Frame, NoFrame} from '../frames/frame';
import {HIGHEST_MIDI, HOP_MS, LOWEST_MIDI} from '../limits';
import type {HeardNote} from '../types';
import {createEchoTest} from './echoes';
import {centsFrom, midiOf} from './naming';
import type {Segment} from './segment';
import {endOf, startMsOf} from './span';
import {createSteadinessJudge} from './steadiness';
import {createTally} from './tally';
import {withoutVibrato} from './vibrato';

const SHORTEST_NOTE_MS = 80;

/** The start of a note does not count towards its pitch. */
const ATTACK_MS = 30;

/** How long before its hop lies the middle of the sound that a frame's pitch comes from. */
const PROMPT_AGE_MS = 9;
const WINDOW_AGE_MS = 2 * HOP_MS;

/** A turn of the bow takes less than this, and a note lasts through it until the next begins. */
const SLUR_GAP_MS = 30;

const heardMsOf = ({hop, isPrompt}: Frame) =>
  hop * HOP_MS - (isPrompt ? PROMPT_AGE_MS : WINDOW_AGE_MS);

/** Between slurred notes the two estimates of one edge may cross, and then meet halfway. */
function slurredEndMs(soundEndMs: number, nextStartMs: number): number {
  const isSlurred = nextStartMs - soundEndMs < SLUR_GAP_MS;
  return isSlurred ? Math.max(nextStartMs, (nextStartMs + soundEndMs) / 2) : soundEndMs;
}

/** Decides whether a finished segment is a note, and measures it. */
export function createScorer() {
  const judge = createSteadinessJudge();
  const isEcho = createEchoTest();
  let nowMs = 0;
  let lastEndMs = 0;

  return {
    /** Call it every hop. */
    hear(frame: Frame | NoFrame) {
      nowMs = frame.hop * HOP_MS;
      judge.hear(frame);
    },

    score({frames, past}: Segment, nextStartMs: number): HeardNote | null {
      const soundStartMs = Math.max(0, past ? past.startMs : startMsOf(frames));
      const end = endOf(frames);
      const soundEndMs = end.isBeep ? end.endMs : slurredEndMs(end.endMs, nextStartMs);
      const body = frames
        .slice(0, end.frameCount)
        .filter(frame => heardMsOf(frame) > soundStartMs + ATTACK_MS);
      if (soundEndMs - soundStartMs < SHORTEST_NOTE_MS || body.length < 2) {
        return null;
      }
      if (!judge.isNote(frames, withoutVibrato(body.map(frame => frame.pitch))) && !past) {
        return null;
      }
      const tally = past ? past.tally : createTally();
      tally.add(body);
      const pitch = tally.medianPitch();
      const midi = midiOf(pitch);
      // Notes never overlap, though the estimates of their edges may.
      const startMs = Math.max(lastEndMs, Math.round(soundStartMs));
      const durationMs = Math.max(SHORTEST_NOTE_MS, Math.round(soundEndMs) - startMs);
      if (midi < LOWEST_MIDI || midi > HIGHEST_MIDI || startMs + durationMs > nowMs) {
        return null;
      }
      if (isEcho(frames.slice(0, end.frameCount), pitch)) {
        return null;
      }
      lastEndMs = startMs + durationMs;
      const confidence = Math.round(100 * tally.meanConfidence()) / 100;
      return {startMs, durationMs, midi, cents: centsFrom(midi, pitch), confidence};
    },
  };
}

import type {Frame, NoFrame} from '../frames/frame';
import {medianOf} from './median';
import type {Segment} from './segment';

/** Somewhere in a note, the pitch rests within 25 cents for 58 ms. In a shift it never does. */
const REST_FRAMES = 5;
const REST_CENTS = 25;

/** People speak below C5, children too. */
const HIGHEST_SPEECH_PITCH = 7150;

/** No speaker is this steady: 1.5 cents from hop to hop, or within 8 cents for 160 ms. */
const STRING_STEP_CENTS = 1.5;
const HELD_FRAMES = 14;
const HELD_CENTS = 8;

/** Speech mostly moves faster than this from hop to hop, and a short note seldom does. */
const SPEECH_STEP_CENTS = 7;

/** Talk is going on after 170 ms of pitch that made no note, and is forgotten in a few seconds. */
const TALK_HOPS = 15;
const FORGETTING = 0.993;

/** Each note played takes most of the suspicion away. */
const LEFT_BY_A_NOTE = 0.3;

/** Whether some `count` neighbouring pitches lie within `cents` of each other. */
function rests(pitches: number[], count: number, cents: number): boolean {
  for (let from = 0; from + count <= pitches.length; from++) {
    const run = pitches.slice(from, from + count);
    if (Math.max(...run) - Math.min(...run) <= cents) {
      return true;
    }
  }
  return false;
}

const medianStep = (pitches: number[]) =>
  medianOf(pitches.slice(1).map((pitch, i) => Math.abs(pitch - pitches[i])));

/**
 * Tells notes from slides and from speech. A finger holds a string at one length, while a voice
 * never stops gliding. A short, fairly steady sound could be either, and is judged by its company.
 */
export function createSteadinessJudge() {
  let unexplainedHops = 0;

  function isPlayed(pitches: number[], centres: number[], ownHops: number): boolean {
    if (!rests(centres, Math.min(REST_FRAMES, centres.length), REST_CENTS)) {
      return false;
    }
    if (
      centres[centres.length >> 1] > HIGHEST_SPEECH_PITCH ||
      rests(centres, HELD_FRAMES, HELD_CENTS)
    ) {
      return true;
    }
    const isAmidTalk = unexplainedHops - ownHops > TALK_HOPS;
    return medianStep(pitches) < (isAmidTalk ? STRING_STEP_CENTS : SPEECH_STEP_CENTS);
  }

  return {
    /** Call it every hop. */
    hear({kind, pitch}: Frame | NoFrame) {
      const couldBeSpeech =
        (kind === 'pitch' || kind === 'outOfRange') && pitch < HIGHEST_SPEECH_PITCH;
      unexplainedHops = unexplainedHops * FORGETTING + (couldBeSpeech ? 1 : 0);
    },

    /** Judges the segment's frames from `from` up to `to`. */
    accepts(segment: Segment, from: number, to: number): boolean {
      const pitches = segment.pitches.slice(from, to);
      const centres = segment.centres
        .slice(from, to)
        .map((centre, i) => (centre.isVibrato ? centre.pitch : pitches[i]));
      const ownHops = segment.frames.length;
      if (!isPlayed(pitches, centres, ownHops)) {
        return false;
      }
      unexplainedHops = Math.max(0, unexplainedHops - ownHops) * LEFT_BY_A_NOTE;
      return true;
    },
  };
}

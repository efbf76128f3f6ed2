import type {Frame, NoFrame} from '../frames/frame';
import {VIBRATO_FRAMES} from './centre';
import {medianOf} from './median';
import {lastOf} from './segment';
import {withoutVibrato} from './vibrato';

/** Somewhere in a note, the pitch rests within 25 cents for 58 ms. In a shift it never does. */
const REST_FRAMES = 5;
const REST_CENTS = 25;

/** A slow glissando may seem to rest, but keeps gliding: its two halves lie this far apart. */
const SLIDE_STEP_CENTS = 2.5;
const SLIDE_HALVES_CENTS = 30;

/** People speak below C5, children too. */
const HIGHEST_SPEECH_PITCH = 7150;

/** No speaker is this steady: 1.5 cents from hop to hop, or within 8 cents for 160 ms. */
const STRING_STEP_CENTS = 1.5;
const HELD_FRAMES = 14;
const HELD_CENTS = 8;

/** Speech mostly moves faster than this from hop to hop, and a short note seldom does. */
const SPEECH_STEP_CENTS = 5;

/** Playing is going on for half a second after a note that was beyond doubt. */
const PLAYING_HOPS = 43;

/** Talk is going on after 170 ms of pitch that made no note, and is forgotten in a few seconds. */
const TALK_HOPS = 15;
const FORGETTING = 0.993;

/** A note that is beyond doubt takes most of that suspicion away. */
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

const stepsOf = (pitches: number[]) => pitches.slice(1).map((pitch, i) => pitch - pitches[i]);

const medianStep = (pitches: number[]) => medianOf(stepsOf(pitches).map(Math.abs));

const medianGlide = (pitches: number[]) => Math.abs(medianOf(stepsOf(pitches)));

function isSlide(centres: number[]): boolean {
  const count = centres.length;
  // A wide, uneven vibrato may never rest, so a longer sound is judged by its travel alone.
  if (count < VIBRATO_FRAMES && !rests(centres, Math.min(REST_FRAMES, count), REST_CENTS)) {
    return true;
  }
  const travelCents = medianOf(centres.slice(count >> 1)) - medianOf(centres.slice(0, count >> 1));
  return medianGlide(centres) > SLIDE_STEP_CENTS && Math.abs(travelCents) > SLIDE_HALVES_CENTS;
}

const isBeyondSpeech = (centres: number[]) =>
  centres[centres.length >> 1] > HIGHEST_SPEECH_PITCH ||
  rests(withoutVibrato(centres), HELD_FRAMES, HELD_CENTS) ||
  medianStep(centres) < STRING_STEP_CENTS;

/**
 * Tells notes from slides and from speech. A finger holds a string at one length, while a voice
 * never stops gliding. A short, fairly steady sound could be either, and is judged by its company.
 */
export function createSteadinessJudge() {
  let unexplainedHops = 0;
  let lastSureHop = -Infinity;

  return {
    /** Call it every hop. */
    hear({kind, pitch}: Frame | NoFrame) {
      const isVoiced = kind === 'pitch' || kind === 'outOfRange';
      unexplainedHops *= FORGETTING;
      unexplainedHops += isVoiced && pitch < HIGHEST_SPEECH_PITCH ? 1 : 0;
    },

    /** `centres` is the centre line of the sound that made `frames`. */
    isNote(frames: Frame[], centres: number[]): boolean {
      if (isSlide(centres)) {
        return false;
      }
      const othersHops = Math.max(0, unexplainedHops - frames.length);
      if (isBeyondSpeech(centres)) {
        unexplainedHops = othersHops * LEFT_BY_A_NOTE;
        lastSureHop = lastOf(frames).hop;
        return true;
      }
      const isAmidPlaying = frames[0].hop - lastSureHop < PLAYING_HOPS;
      // Amid playing a note may be rough, as long as it does not travel.
      const motionCents = isAmidPlaying ? medianGlide(centres) : medianStep(centres);
      if (othersHops > TALK_HOPS || motionCents > SPEECH_STEP_CENTS) {
        return false;
      }
      unexplainedHops = othersHops;
      return true;
    },
  };
}

import {between, createRandom} from './random';
import {addInto, gainOf, msOf, samplesIn, silence, type Sound} from './sound';

export interface PracticeRoom {
  /** Time in which the echo dies away by 60 dB. */
  decayMs: number;
  /** All reflections together, against the direct sound. */
  echoDb: number;
  /** Each seed is another room, or another place in it. */
  seed?: number;
}

export const BEDROOM: PracticeRoom = {decayMs: 350, echoDb: -6};
export const TILED_ROOM: PracticeRoom = {decayMs: 700, echoDb: -3};
export const HALL: PracticeRoom = {decayMs: 1600, echoDb: -6};

const REFLECTIONS = 160;

/** The music stand and the floor answer first. */
const FIRST_REFLECTION_MS = 1.5;

/**
 * A small room as a phone a metre away hears it. Reflections come at random times and are nearly as
 * strong as the violin, so they cancel some harmonics, double others and bend a vibrato.
 */
export function inPracticeRoom(sound: Sound, {decayMs, echoDb, seed = 1}: PracticeRoom): Sound {
  const random = createRandom(seed);
  const reflections = Array.from({length: REFLECTIONS}, () => {
    const delayMs = between(random, FIRST_REFLECTION_MS, decayMs / 2);
    return {delayMs, gain: between(random, -1, 1) * gainOf((-60 * delayMs) / decayMs)};
  });
  const scale = gainOf(echoDb) / Math.hypot(...reflections.map(({gain}) => gain));
  const heard = silence(msOf(sound.length) + decayMs / 2);
  addInto(heard, sound);
  reflections.forEach(({delayMs, gain}) => addInto(heard, sound, samplesIn(delayMs), scale * gain));
  return heard;
}

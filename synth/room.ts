// What a microphone hears besides the violin. Levels are the RMS of the loudest moment, in dBFS.
import {applyFilters, highPass, lowPass} from './filter';
import {oscillate, waveOf} from './oscillator';
import {createRandom} from './random';
import {addInto, gainOf, msOf, samplesIn, setLevel, silence, type Sound} from './sound';

/** No two are multiples of each other, so that their echoes don't pile up on one pitch. */
const WALL_DELAYS_MS = [17.9, 23.3, 29.3, 34.7, 41.9, 47.3, 55.1, 63.7];

/** The share of the treble that survives each reflection. */
const WALL_BRIGHTNESS = 0.6;

/** Adds a room's echo, `echoDb` below the direct sound, which dies away by 60 dB in `decayMs`. */
export function withEcho(sound: Sound, decayMs: number, echoDb: number): Sound {
  const heard = silence(msOf(sound.length) + decayMs / 2);
  addInto(heard, sound);
  const bounces = new Float32Array(heard.length);
  WALL_DELAYS_MS.forEach((delayMs, wall) => {
    const delay = samplesIn(delayMs);
    const feedback = gainOf((-60 * delayMs) / decayMs);
    const share = Math.sqrt((1 - feedback ** 2) / WALL_DELAYS_MS.length);
    bounces.fill(0);
    let dulled = 0;
    for (let i = 0; i + delay < bounces.length; i++) {
      dulled += WALL_BRIGHTNESS * (bounces[i] - dulled);
      bounces[i + delay] = (i < sound.length ? sound[i] : 0) + feedback * dulled;
    }
    addInto(heard, bounces, 0, (wall % 2 ? -1 : 1) * share * gainOf(echoDb));
  });
  return heard;
}

/** Noise that is flat up to `upToHz`: a low limit gives a rumble, a high one a hiss. */
export function noise(ms: number, levelDb: number, upToHz = 8000, seed = 1): Sound {
  const random = createRandom(seed);
  const white = silence(ms).map(() => random() - 0.5);
  return setLevel(applyFilters(white, [highPass(40), lowPass(upToHz)]), levelDb);
}

/** The buzz of the mains, strongest in its odd harmonics. */
export function hum(ms: number, levelDb: number, mainsHz: number): Sound {
  const wave = waveOf(mainsHz, harmonic => (harmonic % 2 ? 1 : 0.4) / harmonic);
  return setLevel(oscillate({wave, ms, hzAt: () => mainsHz, gainAt: () => 1}), levelDb);
}

const TICKS = {
  /** Wood: a burst of noise and a resonance, gone at once. */
  click: {hz: 1900, ms: 30, fadeMs: 4, noiseShare: 1.2},
  /** An electronic metronome: a short, clear pitch. */
  beep: {hz: 1000, ms: 45, fadeMs: 60, noiseShare: 0},
};

export function metronome(
  ms: number,
  levelDb: number,
  kind: keyof typeof TICKS,
  beatMs = 500,
): Sound {
  const {hz, ms: tickMs, fadeMs, noiseShare} = TICKS[kind];
  const tick = oscillate({
    wave: waveOf(hz, harmonic => (harmonic % 2) / harmonic ** 2),
    ms: tickMs,
    hzAt: () => hz,
    gainAt: atMs => Math.exp(-atMs / fadeMs),
    noise: {random: createRandom(1), shareAt: () => noiseShare},
  });
  const ticks = silence(ms);
  for (let atMs = beatMs / 2; atMs < ms; atMs += beatMs) {
    addInto(ticks, tick, samplesIn(atMs));
  }
  return setLevel(ticks, levelDb);
}

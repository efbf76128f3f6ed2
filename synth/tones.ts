import {ease, oscillate, waveOf} from './oscillator';
import {gainOf, join, silence, type Sound} from './sound';

export interface Tone {
  hz: number;
  ms: number;
  /** Silence before the tone. */
  restMs?: number;
  /** RMS, in dBFS. */
  levelDb?: number;
  /** The amplitudes of its harmonics. A sine, unless given. */
  harmonics?: number[];
}

/** The buzzing tone that many drone apps offer. */
export const SAWTOOTH = Array.from({length: 10}, (_, i) => 1 / (i + 1));

/** Just long enough not to click. */
const FADE_MS = 2;

function playTone({hz, ms, restMs = 0, levelDb = -15, harmonics = [1]}: Tone): Sound {
  const amplitude = (Math.SQRT2 * gainOf(levelDb)) / Math.hypot(...harmonics);
  const tone = oscillate({
    wave: waveOf(hz, harmonic => harmonics[harmonic - 1] ?? 0),
    ms,
    hzAt: () => hz,
    gainAt: atMs => amplitude * ease(atMs, FADE_MS) * ease(ms - atMs, FADE_MS),
  });
  return join(silence(restMs), tone);
}

/** Electronic tones, one after another. */
export const sineTones = (tones: Tone[]): Sound => join(...tones.map(playTone));

import {ease, oscillate, waveOf} from './oscillator';
import {gainOf, join, silence, type Sound} from './sound';

export interface Tone {
  hz: number;
  ms: number;
  /** Silence before the tone. */
  restMs?: number;
  /** RMS, in dBFS. */
  levelDb?: number;
}

/** Just long enough not to click. */
const FADE_MS = 2;

function sineTone({hz, ms, restMs = 0, levelDb = -15}: Tone): Sound {
  const amplitude = Math.SQRT2 * gainOf(levelDb);
  const tone = oscillate({
    wave: waveOf(hz, harmonic => (harmonic === 1 ? 1 : 0)),
    ms,
    hzAt: () => hz,
    gainAt: atMs => amplitude * ease(atMs, FADE_MS) * ease(ms - atMs, FADE_MS),
  });
  return join(silence(restMs), tone);
}

/** Plain sine tones, one after another. */
export const sineTones = (tones: Tone[]): Sound => join(...tones.map(sineTone));

import {SAMPLE_RATE_HZ} from '../pitch/limits';
import type {Random} from './random';
import {msOf, silence, type Sound} from './sound';

const CYCLE_POINTS = 1024;
const MOST_HARMONICS = 40;
const HIGHEST_PARTIAL_HZ = 14_000;

/** Pitch and loudness move slowly, so they are worked out once in this many samples. */
const CONTROL_SAMPLES = 32;

const SINE = Float32Array.from({length: CYCLE_POINTS}, (_, i) =>
  Math.sin((2 * Math.PI * i) / CYCLE_POINTS),
);

/** One cycle of a wave, with only the harmonics that won't alias when it is played at `hz`. */
export function waveOf(hz: number, amplitudeOf: (harmonic: number) => number): Float32Array {
  const wave = new Float32Array(CYCLE_POINTS + 1);
  const count = Math.min(MOST_HARMONICS, HIGHEST_PARTIAL_HZ / hz);
  for (let harmonic = 1; harmonic <= count; harmonic++) {
    const amplitude = amplitudeOf(harmonic);
    for (let i = 0; i <= CYCLE_POINTS; i++) {
      wave[i] += amplitude * SINE[(harmonic * i) % CYCLE_POINTS];
    }
  }
  return wave;
}

interface Oscillation {
  wave: Float32Array;
  ms: number;
  hzAt: (ms: number) => number;
  gainAt: (ms: number) => number;
  /** Noise that rides on the wave, as a share of its gain. */
  noise?: {random: Random; shareAt: (ms: number) => number};
}

/** Plays a wave while its pitch and loudness move. */
export function oscillate({wave, ms, hzAt, gainAt, noise}: Oscillation): Sound {
  const sound = silence(ms);
  let position = 0;
  let gain = 0;
  for (let from = 0; from < sound.length; from += CONTROL_SAMPLES) {
    const atMs = msOf(from + CONTROL_SAMPLES / 2);
    const step = (hzAt(atMs) * CYCLE_POINTS) / SAMPLE_RATE_HZ;
    const gainStep = (gainAt(atMs) - gain) / CONTROL_SAMPLES;
    const noiseShare = noise ? 2 * noise.shareAt(atMs) : 0;
    for (let i = from; i < from + CONTROL_SAMPLES && i < sound.length; i++) {
      const point = position | 0;
      const value = wave[point] + (position - point) * (wave[point + 1] - wave[point]);
      gain += gainStep;
      sound[i] = gain * (noise ? value + noiseShare * (noise.random() - 0.5) : value);
      position += step;
      if (position >= CYCLE_POINTS) {
        position -= CYCLE_POINTS;
      }
    }
  }
  return sound;
}

/** Goes smoothly from 0 to 1 as `ms` goes from 0 to `overMs`, and stays there. */
export function ease(ms: number, overMs: number): number {
  const share = ms <= 0 ? 0 : ms >= overMs ? 1 : ms / overMs;
  return share * share * (3 - 2 * share);
}

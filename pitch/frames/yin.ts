import {HIGHEST_HZ, HOP_SAMPLES, SAMPLE_RATE_HZ} from '../limits';
import type {SoundWindow} from './window';

/**
 * The lag is the whole number of periods nearest to 7 ms. A sample of error is then 6 cents at any
 * pitch, and the sum reaches back only 19 ms, so that a new note is read early.
 */
const AIMED_LAG = 300;

/** The guess may be 30 cents off, which is three moves of two samples. */
const MOST_PASSES = 4;
const LONGEST_MOVE = 2;

/** A parabola is trusted a little beyond the midpoint between two lags, to save a pass. */
const TRUSTED_SHIFT = 0.7;

interface YinResult {
  hz: number;
  /** 1 minus the aperiodic share of the power; 0 when the difference has no dip near the guess. */
  confidence: number;
}

/**
 * Measures a period that is roughly known, on the newest hop and at the full rate, with YIN
 * (de Cheveigné and Kawahara, 2002).
 */
export function measurePeriod(
  {samples, offset}: SoundWindow,
  guessHz: number,
  result: YinResult,
  periods = Math.max(1, Math.round((AIMED_LAG * guessHz) / SAMPLE_RATE_HZ)),
  passes = MOST_PASSES,
) {
  const end = samples.length;
  const from = end - HOP_SAMPLES;
  let lag = Math.round((periods * SAMPLE_RATE_HZ) / guessHz);
  result.hz = guessHz;
  result.confidence = 0;
  for (let pass = 0; pass < passes; pass++) {
    // Step 2, the difference function, at three neighbouring lags in one pass. Every second sample
    // is enough for the sums, as a violin has next to no power above 11 kHz.
    let shorter = 0;
    let middle = 0;
    let longer = 0;
    let products = 0;
    let earlier = samples[from - lag - 1];
    let i = from;
    const back = lag - 1;
    do {
      const sample = samples[i];
      let difference = sample - earlier;
      longer += difference * difference;
      earlier = samples[i - lag];
      difference = sample - earlier;
      middle += difference * difference;
      products += sample * earlier;
      earlier = samples[i - back];
      difference = sample - earlier;
      shorter += difference * difference;
    } while ((i += 2) < end);
    // Step 3 divides by the mean difference, which is the energy of both stretches.
    const energy = middle + 2 * (products - (HOP_SAMPLES / 2) * offset * offset);
    // Step 5, parabolic interpolation.
    const curvature = shorter - 2 * middle + longer;
    const downhill = shorter < longer ? -LONGEST_MOVE : LONGEST_MOVE;
    const shift = curvature > 0 ? (shorter - longer) / (2 * curvature) : downhill;
    if (Math.abs(shift) <= TRUSTED_SHIFT) {
      const dip = Math.max(0, middle - (curvature * shift * shift) / 2);
      result.confidence = energy > dip ? 1 - dip / energy : 0;
      result.hz = (SAMPLE_RATE_HZ * periods) / (lag + shift);
      return;
    }
    lag += Math.round(Math.max(-LONGEST_MOVE, Math.min(LONGEST_MOVE, shift)));
  }
}

const divided: YinResult = {hz: 0, confidence: 0};
const DIVISORS = [3, 2];

/**
 * By divisor, the confidence that the shorter period may lack. A low string can be nearly all second
 * harmonic, so a half gets no allowance, but it is never all third.
 */
const SLACKS = [0.1, 0];

/** Step 4: a half or a third of the period is the true one if the sound repeats there as well. */
export function preferShorterPeriod(window: SoundWindow, result: YinResult) {
  for (let i = 0; i < DIVISORS.length; i++) {
    const hz = DIVISORS[i] * result.hz;
    if (hz >= HIGHEST_HZ) {
      continue;
    }
    // The period is known exactly by now, so one pass finds the dip if there is one.
    measurePeriod(window, hz, divided, 1, 1);
    if (divided.confidence >= result.confidence - SLACKS[i]) {
      result.hz = hz;
    }
  }
}

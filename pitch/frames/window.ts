import {FULL_SCALE, HOP_SAMPLES, SAMPLE_RATE_HZ} from '../limits';

export const WINDOW_SAMPLES = 2048;
export {FULL_SCALE};

/** A quarter of the rate keeps every partial under 5 kHz, which is enough to tell notes apart. */
const DECIMATION = 4;
export const COARSE_SAMPLES = WINDOW_SAMPLES / DECIMATION;
export const COARSE_RATE_HZ = SAMPLE_RATE_HZ / DECIMATION;
export const COARSE_HOP = HOP_SAMPLES / DECIMATION;

/** Two all-pass branches that add up to a half-band low-pass, 36 dB down in its stop band. */
const NEWER_BRANCH = 0.236471;
const OLDER_BRANCH = 0.714542;

/** Keeps the filters out of denormal numbers, which are slow, during digital silence. */
const TINY = 1e-9;

/** The newest 2048 samples, at the full rate and at a quarter of it. */
export function createWindow(onHop: () => void) {
  const samples = new Int16Array(WINDOW_SAMPLES);
  const coarse = new Float64Array(COARSE_SAMPLES);
  const filterState = new Float64Array(8);
  let filled = 0;

  /** Halves the rate twice. Each branch is y[n] = c·(x[n] − y[n−1]) + x[n−1]. */
  function decimateHop(input: Int16Array, output: Float64Array, state: Float64Array) {
    const newer = NEWER_BRANCH;
    const older = OLDER_BRANCH;
    let olderIn = state[0];
    let olderOut = state[1] + TINY;
    let newerIn = state[2];
    let newerOut = state[3] + TINY;
    let olderHalfIn = state[4];
    let olderHalfOut = state[5];
    let newerHalfIn = state[6];
    let newerHalfOut = state[7];
    let from = WINDOW_SAMPLES - HOP_SAMPLES;
    for (let to = COARSE_SAMPLES - COARSE_HOP, end = COARSE_SAMPLES; to < end; to++, from += 4) {
      const first = input[from];
      const second = input[from + 1];
      olderOut = older * (first - olderOut) + olderIn;
      newerOut = newer * (second - newerOut) + newerIn;
      const olderHalf = olderOut + newerOut;
      olderIn = input[from + 2];
      newerIn = input[from + 3];
      olderOut = older * (olderIn - olderOut) + first;
      newerOut = newer * (newerIn - newerOut) + second;
      const newerHalf = olderOut + newerOut;
      olderHalfOut = older * (olderHalf - olderHalfOut) + olderHalfIn;
      newerHalfOut = newer * (newerHalf - newerHalfOut) + newerHalfIn;
      olderHalfIn = olderHalf;
      newerHalfIn = newerHalf;
      output[to] = (olderHalfOut + newerHalfOut) / 4;
    }
    state[0] = olderIn;
    state[1] = olderOut;
    state[2] = newerIn;
    state[3] = newerOut;
    state[4] = olderHalfIn;
    state[5] = olderHalfOut;
    state[6] = newerHalfIn;
    state[7] = newerHalfOut;
  }

  function push(chunk: Int16Array) {
    for (let at = 0; at < chunk.length;) {
      const count = Math.min(HOP_SAMPLES - filled, chunk.length - at);
      samples.set(chunk.subarray(at, at + count), WINDOW_SAMPLES - HOP_SAMPLES + filled);
      at += count;
      filled = (filled + count) % HOP_SAMPLES;
      if (filled === 0) {
        coarse.copyWithin(0, COARSE_HOP);
        decimateHop(samples, coarse, filterState);
        onHop();
        samples.copyWithin(0, HOP_SAMPLES);
      }
    }
  }

  return {samples, coarse, push};
}

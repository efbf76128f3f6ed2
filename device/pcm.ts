import {FULL_SCALE} from '../pitch/limits';

/** Samples from −1 to 1 as 16-bit ones. A resampler can overshoot, which must clip and not wrap. */
export function toSixteenBit(floats: Float32Array): Int16Array {
  const samples = new Int16Array(floats.length);
  const [scale, highest] = [FULL_SCALE, FULL_SCALE - 1];
  for (let index = 0, end = floats.length; index < end; index++) {
    const scaled = floats[index] * scale;
    samples[index] = scaled > highest ? highest : scaled < -scale ? -scale : scaled;
  }
  return samples;
}

import {COARSE_HOP, COARSE_SAMPLES, FULL_SCALE} from './window';

/** Two levels a hop, 6 ms apart: a quick change of bow is over within 20 ms. */
export const LEVELS_PER_HOP = 2;
const BLOCK = COARSE_HOP / LEVELS_PER_HOP;

/** Half a second: three cycles of vibrato to compare a dip with. */
const KEPT_LEVELS = 96;

export type Envelope = ReturnType<typeof createEnvelope>;

/**
 * The sound's level, finer in time than the window can show it. A level is the geometric mean of
 * the plain power and the power of the slope, so that neither hum nor hiss alone fills a dip.
 */
export function createEnvelope(coarse: Float64Array) {
  const envelope = {
    /** Oldest first, and never 0. */
    levels: new Float64Array(KEPT_LEVELS).fill(1),
    /** Mean square of the newest hop's coarse samples, as a share of full scale. */
    hopPower: 0,
    update,
  };
  let lastPlain = 0;
  let lastSlope = 0;

  function measureBlock(signal: Float64Array, from: number): number {
    let plain = 0;
    let slope = 0;
    let previous = signal[from - 1];
    for (let i = from, end = from + BLOCK; i < end; i++) {
      const sample = signal[i];
      const step = sample - previous;
      plain += sample * sample;
      slope += step * step;
      previous = sample;
    }
    // Two blocks together span two periods of the lowest note, so its waveform leaves no ripple.
    const level = Math.sqrt((plain + lastPlain) * (slope + lastSlope)) + 1;
    envelope.hopPower = (plain + lastPlain) / COARSE_HOP / FULL_SCALE ** 2;
    lastPlain = plain;
    lastSlope = slope;
    return level;
  }

  function update() {
    const {levels} = envelope;
    levels.copyWithin(0, LEVELS_PER_HOP);
    for (let blocksLeft = LEVELS_PER_HOP; blocksLeft > 0; blocksLeft--) {
      levels[KEPT_LEVELS - blocksLeft] = measureBlock(coarse, COARSE_SAMPLES - blocksLeft * BLOCK);
    }
  }

  return envelope;
}

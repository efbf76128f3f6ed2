import {BIN_HZ, BINS, FIRST_BIN} from './spectrum';

/** Windows four hops apart share no sound, so each is a new look at the room. */
const HOPS_PER_LOOK = 4;

/** A steady sound enters 25 dB under its level and climbs 2 dB a look: it is learnt in 0.6 s. */
const ENTRY_SHARE = 0.003;
const CLIMB = 1.6;

/** The floor gives way gradually, so that it rests near the mean of noise and not in its gaps. */
const FALL_SHARE = 0.25;

/** A partial covers two bins on each side, and vibrato moves it by up to 2 %. */
const PARTIAL_BINS = 2.5;
const PARTIAL_SWAY = 0.02;

export type Floor = ReturnType<typeof createFloor>;

/** What the room sounds like without the note being played: noise, hum, a drone. */
export function createFloor() {
  const floor = {powers: new Float64Array(BINS), power: 0, learn};
  let hops = 0;

  /** Learns nothing from the harmonics of `sparedHz`, however long that note is held. */
  function learn(spectrum: Float64Array, sparedHz: number) {
    if (++hops % HOPS_PER_LOOK !== 0) {
      return;
    }
    const {powers} = floor;
    const spacing = sparedHz / BIN_HZ || Infinity;
    let sum = 0;
    for (let bin = FIRST_BIN, harmonic = spacing, end = BINS; bin < end; harmonic += spacing) {
      const sparedFrom = harmonic * (1 - PARTIAL_SWAY) - PARTIAL_BINS;
      const sparedTo = Math.min(end, harmonic * (1 + PARTIAL_SWAY) + PARTIAL_BINS);
      for (; bin < sparedTo; bin++) {
        const heard = spectrum[bin];
        let power = powers[bin];
        if (heard < power) {
          power += (heard - power) * FALL_SHARE;
        } else if (bin < sparedFrom) {
          power = power > heard * ENTRY_SHARE ? power * CLIMB : heard * ENTRY_SHARE * CLIMB;
          power = power < heard ? power : heard;
        }
        powers[bin] = power;
        sum += power;
      }
    }
    floor.power = sum;
  }

  return floor;
}

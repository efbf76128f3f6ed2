import {fromDb, WINDOW_HOPS} from '../units';
import {BIN_HZ, BINS, FIRST_BIN, SWAY_SHARE} from './spectrum';

/** Under a new steady sound the floor starts far down, and climbs to its level in 0.7 s. */
const ENTRY_SHARE = fromDb(-25);
const CLIMB = fromDb(1.75);

/** The floor gives way gradually, so that it rests near the mean of noise and not in its gaps. */
const FALL_SHARE = 0.25;

/** A partial covers two bins on each side. */
const PARTIAL_BINS = 2.5;

export type NoiseFloor = ReturnType<typeof createNoiseFloor>;

/** What the room sounds like without the notes being played: noise, hum, a drone. */
export function createNoiseFloor() {
  const floor = {
    powers: new Float64Array(BINS),
    /** The spectrum of a drone that can't be subtracted. The floor stays at least that high. */
    drone: null as Float64Array | null,
    power: 0,
    /** The same without its peaks, which hide nothing that lies between them. */
    broadbandPower: 0,
    learn,
  };
  const spared = new Uint8Array(BINS);
  let hops = 0;

  function spare(hz: number) {
    const spacing = hz / BIN_HZ;
    for (let bin = spacing, end = hz > 0 ? BINS : 0; bin < end; bin += spacing) {
      const reach = PARTIAL_BINS + SWAY_SHARE * bin;
      spared.fill(1, bin > reach ? ((bin - reach) | 0) + 1 : 0, ((bin + reach) | 0) + 1);
    }
  }

  /** Learns nothing from the harmonics of the strings being played, however long they are held. */
  function learn(spectrum: Float64Array, playedHz: number, alsoPlayedHz: number) {
    if (++hops % WINDOW_HOPS !== 0) {
      return;
    }
    spared.fill(0);
    spare(playedHz);
    spare(alsoPlayedHz);
    const {powers, drone} = floor;
    let sum = 0;
    let broadband = 0;
    const first = FIRST_BIN;
    const end = BINS;
    let bin = first;
    do {
      const heard = spectrum[bin];
      let power = powers[bin];
      if (heard < power) {
        powers[bin] = power += (heard - power) * FALL_SHARE;
      } else if (!spared[bin]) {
        const entry = heard * ENTRY_SHARE;
        const climbed = (power > entry ? power : entry) * CLIMB;
        powers[bin] = power = climbed < heard ? climbed : heard;
      }
      sum += drone && drone[bin] > power ? (powers[bin] = drone[bin]) : power;
      const beside = 2 * powers[bin - first];
      broadband += power < beside ? power : beside;
    } while (++bin < end);
    floor.power = sum;
    floor.broadbandPower = broadband;
  }

  return floor;
}

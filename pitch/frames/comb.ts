import type {Partials} from './partials';
import {BIN_HZ, BINS, SWAY_SHARE} from './spectrum';

// A comb filter on the spectrum, with a tooth at each of a pitch's first harmonics.
const TEETH = 10;

/** A tooth is as wide as a partial, and wider for vibrato and its echo. */
const PARTIAL_BINS = 1.5;

/** The shares of the loudness in every second and third harmonic: those of the octave and the twelfth. */
export const createComb = () => ({loudness: 0, evenShare: 0, thirdShare: 0});
type Comb = ReturnType<typeof createComb>;

/**
 * The loudness of whatever sounds at the harmonics of `hz`. It needs no peaks and no candidate, so it
 * runs smoothly through hops in which the pitch is lost.
 */
export function measureComb({spectrum}: Partials, hz: number, comb: Comb) {
  const {sqrt} = Math;
  const spacing = hz / BIN_HZ;
  const sway = SWAY_SHARE;
  const end = BINS;
  let loudness = 1e-9;
  let even = 0;
  let third = 0;
  for (let tooth = 1, nextThird = 3; tooth <= TEETH; tooth++) {
    const middle = tooth * spacing;
    const widest = PARTIAL_BINS + sway * middle;
    const reach = widest < spacing / 2 ? widest : spacing / 2;
    const last = (middle + reach) | 0;
    if (last >= end) {
      break;
    }
    let power = 0;
    let bin = (middle - reach) | 0;
    do {
      power += spectrum[++bin];
    } while (bin < last);
    const own = sqrt(sqrt(power > 0 ? power : 0));
    loudness += own;
    even += tooth & 1 ? 0 : own;
    if (tooth >= nextThird) {
      third += own;
      nextThird += 3;
    }
  }
  comb.loudness = loudness;
  comb.evenShare = even / loudness;
  comb.thirdShare = third / loudness;
}

import {BIN_HZ, BINS, createTransform, FIRST_BIN} from './spectrum';

/** Peaks 30 dB under the strongest are mostly bow noise. */
const WEAKEST_SHARE = 0.001;

/** −100 dBFS, the rounding noise of 16-bit samples. */
const WEAKEST_POWER = 1e-10;

/** Noise reaches this far above its own floor. */
const FLOOR_MARGIN = 2.5;

/** A room returns a partial about 9 dB softer, and then less and less of it. */
const ECHO_AFTER_4_HOPS = 0.12;
const ECHO_AFTER_8_HOPS = 0.1;
const ECHO_AFTER_12_HOPS = 0.06;
const KEPT_SPECTRA = 13;

export type Partials = ReturnType<typeof createPartials>;

/** The peaks of the window's spectrum, lowest first. Powers are shares of full scale. */
export function createPartials(coarse: Float64Array, floorPowers: Float64Array) {
  const transform = createTransform();
  const spectra = Array.from({length: KEPT_SPECTRA}, () => new Float64Array(BINS));
  const column = () => new Float64Array(BINS / 2);
  const partials = {
    count: 0,
    hz: column(),
    /** Above the room's floor. */
    power: column(),
    /** Above the floor and above the echo of what has just been played. */
    fresh: column(),
    /** At the same frequency, 60 to 90 ms ago. */
    earlier: column(),
    /** 0 for the shape of a lone steady sine; more when it glides or another overlaps it. */
    blur: column(),
    totalPower: 0,
    totalFresh: 0,
    spectrum: spectra[0],
    windowPower: 0,
    update,
  };
  let hops = KEPT_SPECTRA;
  const spectrumAgo = (count: number) => spectra[(hops - count) % KEPT_SPECTRA];

  function findPeaks(spectrum: Float64Array, weakest: number) {
    const {hz, power, fresh, earlier, blur} = partials;
    const {sqrt, abs} = Math;
    const ago4 = spectrumAgo(4);
    const ago5 = spectrumAgo(5);
    const ago8 = spectrumAgo(8);
    const ago12 = spectrumAgo(12);
    let count = 0;
    let totalPower = 0;
    let totalFresh = 0;
    for (let bin = FIRST_BIN, end = BINS - 1; bin < end; bin++) {
      const top = spectrum[bin];
      if (top < weakest) {
        continue;
      }
      const below = spectrum[bin - 1];
      const above = spectrum[bin + 1];
      if (top <= below || top < above) {
        continue;
      }
      const ownShare = 1 - (FLOOR_MARGIN * floorPowers[bin]) / top;
      if (ownShare <= 0) {
        continue;
      }
      // Under a Hann window, the heights of three bins fix a sine's frequency exactly.
      const left = sqrt(abs(below) / top);
      const right = sqrt(abs(above) / top);
      const shift = (2 * (right - left)) / (left + 2 + right);
      hz[count] = (bin + shift) * BIN_HZ;
      blur[count] = left + right - (4 + 2 * shift * shift) / (4 - shift * shift);

      const whole = below + top + above;
      const echo = larger(
        ECHO_AFTER_4_HOPS * ago4[bin],
        larger(ECHO_AFTER_8_HOPS * ago8[bin], ECHO_AFTER_12_HOPS * ago12[bin]),
      );
      totalPower += power[count] = whole * ownShare;
      totalFresh += fresh[count] = whole * larger(0, ownShare - echo / top);
      earlier[count] = (whole * larger(ago5[bin], ago8[bin])) / top;
      count++;
    }
    partials.count = count;
    partials.totalPower = totalPower;
    partials.totalFresh = totalFresh;
  }

  function update() {
    hops++;
    const spectrum = spectrumAgo(0);
    transform(coarse, spectrum);
    let strongest = 0;
    let sum = 0;
    for (let bin = FIRST_BIN, end = BINS; bin < end; bin++) {
      const power = spectrum[bin];
      sum += power;
      if (power > strongest) {
        strongest = power;
      }
    }
    partials.spectrum = spectrum;
    partials.windowPower = sum;
    findPeaks(spectrum, larger(strongest * WEAKEST_SHARE, WEAKEST_POWER));
  }

  return partials;
}

/** Hermes inlines this, and not Math.max. */
function larger(a: number, b: number): number {
  return a > b ? a : b;
}

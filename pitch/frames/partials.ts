import {fromDb} from '../units';
import type {Spectrum} from './fftRows';
import {BIN_HZ, BINS, FIRST_BIN, shiftOf} from './spectrum';

/** Peaks this far under the strongest are mostly bow noise. */
const WEAKEST_SHARE = fromDb(-35);

/** The rounding noise of 16-bit samples. */
const WEAKEST_POWER = fromDb(-100);

/** Noise reaches this many times the power of its own floor. */
const FLOOR_MARGIN = 2.5;

/** The shares of a partial's power 4 and 8 hops ago that the room is taken to echo now. */
const ECHO_AFTER_4_HOPS = 0.25;
const ECHO_AFTER_8_HOPS = 0.15;

/** However loud the echo, this share of a partial still counts as played now. */
const LEAST_FRESH_SHARE = 0.05;
const KEPT_SPECTRA = 9;

/** A partial just over half the coarse rate folds back to just under it, and would seem flat. */
const LAST_PEAK_BIN = BINS - 4;

export type Partials = ReturnType<typeof createPartials>;

/** The peaks of the window's spectrum, lowest first. Powers are shares of full scale. */
export function createPartials(
  writeSpectrum: (spectrum: Spectrum) => void,
  floorPowers: Float64Array,
) {
  const spectra = Array.from({length: KEPT_SPECTRA}, () => new Float64Array(BINS));
  const column = () => new Float64Array(BINS / 2);
  const partials = {
    count: 0,
    hz: column(),
    /** Above the room's floor. */
    power: column(),
    /** The fourth root of the power that is not echo, which is roughly how the ear weighs it. */
    loudness: column(),
    /** The share of its power that was there neither 46 nor 93 ms ago. */
    novelty: column(),
    /** 0 for the shape of a lone steady sine; more when it glides or another overlaps it. */
    blur: column(),
    totalPower: 0,
    novelPower: 0,
    spectrum: spectra[0],
    windowPower: 0,
    update,
  };
  const newest = {powers: spectra[0], sum: 0, strongest: 0};
  const peakBins = new Uint8Array(BINS / 2);
  let hops = KEPT_SPECTRA;
  const spectrumAgo = (count: number) => spectra[(hops - count) % KEPT_SPECTRA];

  /** Fills `peakBins`, and gives their number. Hermes runs this loop far quicker on its own. */
  function findPeaks(spectrum: Float64Array, weakest: number): number {
    let count = 0;
    for (let bin = FIRST_BIN - 1; ;) {
      // Most bins are weak, and are passed in the tightest loop. It ends past the last bin too.
      let top;
      do {
        top = spectrum[++bin];
      } while (top < weakest);
      if (bin >= LAST_PEAK_BIN) {
        return count;
      }
      if (top >= spectrum[bin + 1]) {
        if (top > FLOOR_MARGIN * floorPowers[bin] && top > spectrum[bin - 1]) {
          peakBins[count++] = bin;
        }
        // The next bin is lower, and so no peak.
        bin++;
      }
    }
  }

  function measurePeaks(spectrum: Float64Array, weakest: number) {
    const peakCount = findPeaks(spectrum, weakest);
    const {hz, power, loudness, novelty, blur} = partials;
    const {sqrt} = Math;
    const ago4 = spectrumAgo(4);
    const ago8 = spectrumAgo(8);
    // Taken off every peak, so that one that rises past `weakest` fades in and does not jump in.
    const leastLoudness = sqrt(sqrt(weakest)) / 2;
    let totalPower = 0;
    let novelPower = 0;
    for (let count = 0; count < peakCount; count++) {
      const bin = peakBins[count];
      const below = spectrum[bin - 1];
      const top = spectrum[bin];
      const above = spectrum[bin + 1];
      const ownShare = 1 - (FLOOR_MARGIN * floorPowers[bin]) / top;
      const left = below > 0 ? sqrt(below / top) : 0;
      const right = above > 0 ? sqrt(above / top) : 0;
      const shift = shiftOf(left, right);
      hz[count] = (bin + shift) * BIN_HZ;
      blur[count] = left + right - (4 + 2 * shift * shift) / (4 - shift * shift);

      const whole = below + top + above;
      const then4 = ago4[bin] / top;
      const then8 = ago8[bin] / top;
      // On Hermes a comparison is several times as quick as Math.max.
      const echo4 = ECHO_AFTER_4_HOPS * then4;
      const echo8 = ECHO_AFTER_8_HOPS * then8;
      const freshShare = ownShare - (echo4 > echo8 ? echo4 : echo8);
      const leastShare = LEAST_FRESH_SHARE * ownShare;
      const itsLoudness = sqrt(sqrt(whole * (freshShare > leastShare ? freshShare : leastShare)));
      const oldShare = then4 > then8 ? then4 : then8;
      const novelShare = oldShare < 1 ? 1 - oldShare : 0;
      loudness[count] = itsLoudness > leastLoudness ? itsLoudness - leastLoudness : 0;
      novelty[count] = novelShare;
      totalPower += power[count] = whole * ownShare;
      novelPower += whole * ownShare * novelShare;
    }
    partials.count = peakCount;
    partials.totalPower = totalPower;
    partials.novelPower = novelPower;
  }

  function update() {
    hops++;
    partials.spectrum = newest.powers = spectrumAgo(0);
    writeSpectrum(newest);
    partials.windowPower = newest.sum;
    measurePeaks(newest.powers, Math.max(newest.strongest * WEAKEST_SHARE, WEAKEST_POWER));
  }

  return partials;
}

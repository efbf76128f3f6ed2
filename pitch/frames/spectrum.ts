import {FULL_SCALE} from '../limits';
import {transformColumns} from './fftColumns';
import {transformRows, type Spectrum} from './fftRows';
import {COARSE_RATE_HZ, COARSE_SAMPLES} from './window';

export const BINS = COARSE_SAMPLES / 2;
export const BIN_HZ = COARSE_RATE_HZ / COARSE_SAMPLES;

/** 65 Hz. Lower bins hold only rumble and the knocks of a music stand. */
export const FIRST_BIN = 3;

/** Vibrato or a correction moves a partial by up to this share of its frequency, 35 cents. */
export const SWAY_SHARE = 0.02;

/**
 * Under a Hann window, the heights of three bins fix a sine's frequency exactly. Takes the amplitudes
 * beside a peak, as shares of its own, and gives the sine's distance from the peak's bin.
 */
export const shiftOf = (left: number, right: number) => (2 * (right - left)) / (left + 2 + right);

/** Scaled so that the bins add up to the sound's mean square, with full scale as 1. */
const HANN = Float64Array.from({length: COARSE_SAMPLES}, (_, index) => {
  const peak = Math.sqrt(16 / 3) / COARSE_SAMPLES / FULL_SCALE;
  return peak * Math.sin((Math.PI * (index + 0.5)) / COARSE_SAMPLES) ** 2;
});

export type Transform = ReturnType<typeof createTransform>;

/** The Fourier transform of the coarse window. */
export function createTransform() {
  /** 17 rows of 16 complex numbers. */
  const grid = new Float64Array(17 * 32);
  const unused = {powers: new Float64Array(BINS), sum: 0, strongest: 0};
  // Only a drone needs the complex bins, so they are kept only if the last hop's were asked for.
  let hasBins = false;
  let wereBinsAsked = false;
  return {
    writePowers(signal: Float64Array, spectrum: Spectrum) {
      if (hasBins) {
        // The first pass writes no imaginary parts in the first and last rows, where they are 0.
        grid.fill(0);
      }
      hasBins = wereBinsAsked;
      wereBinsAsked = false;
      transformColumns(signal, HANN, grid);
      transformRows(grid, spectrum, FIRST_BIN, hasBins);
    },

    /** Writes the complex values of the newest transform's bins, from `first` to `last`. */
    writeBins(first: number, last: number, binsRe: Float64Array, binsIm: Float64Array) {
      if (!hasBins) {
        transformRows(grid, unused, FIRST_BIN, true);
      }
      hasBins = wereBinsAsked = true;
      for (let bin = first; bin <= last; bin++) {
        // A bin with no row of its own is the conjugate of its mirror image.
        const kept = (bin & 31) <= 16 ? bin : COARSE_SAMPLES - bin;
        const at = 32 * (kept & 31) + 2 * (kept >> 5);
        binsRe[bin] = grid[at];
        binsIm[bin] = kept === bin ? grid[at + 1] : -grid[at + 1];
      }
    },
  };
}

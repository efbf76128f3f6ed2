import {FULL_SCALE} from '../limits';
import {COARSE_RATE_HZ, COARSE_SAMPLES} from './window';

/** The real signal is packed into a complex one of half the length: 256 = 4⁴ points. */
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

const turn = (index: number) => (2 * Math.PI * index) / COARSE_SAMPLES;
const table = (valueAt: (index: number) => number) =>
  Float64Array.from({length: COARSE_SAMPLES}, (_, index) => valueAt(index));

const COSINES = table(index => Math.cos(turn(index)));
const SINES = table(index => -Math.sin(turn(index)));

/** Scaled so that the bins add up to the sound's mean square, with full scale as 1. */
const SCALE = Math.sqrt(4 / 3) / COARSE_SAMPLES / FULL_SCALE;
const HANN = table(index => (SCALE * (1 - Math.cos(turn(index + 0.5)))) / 2);

/** Where the transform wants each point: at its index with the four base-4 digits reversed. */
const PLACES = Uint8Array.from(
  {length: BINS},
  (_, i) => ((i & 3) << 6) | ((i & 12) << 2) | ((i & 48) >> 2) | (i >> 6),
);

/** Applies the window and makes the first pass, which needs no turns, in one reading of the signal. */
function pack(signal: Float64Array, re: Float64Array, im: Float64Array) {
  const hann = HANN;
  const places = PLACES;
  const quarter = BINS / 2;
  for (let a = 0; a < quarter; a += 2) {
    const b = a + quarter;
    const c = b + quarter;
    const d = c + quarter;
    const place = places[a >> 1];
    // Points half a window apart have weights that add up to the same.
    let weight = hann[a];
    const aRe = signal[a] * weight;
    const cRe = signal[c] * (SCALE - weight);
    weight = hann[a + 1];
    const aIm = signal[a + 1] * weight;
    const cIm = signal[c + 1] * (SCALE - weight);
    weight = hann[b];
    const bRe = signal[b] * weight;
    const dRe = signal[d] * (SCALE - weight);
    weight = hann[b + 1];
    const bIm = signal[b + 1] * weight;
    const dIm = signal[d + 1] * (SCALE - weight);
    re[place] = aRe + cRe + bRe + dRe;
    im[place] = aIm + cIm + bIm + dIm;
    re[place + 1] = aRe - cRe + bIm - dIm;
    im[place + 1] = aIm - cIm - bRe + dRe;
    re[place + 2] = aRe + cRe - bRe - dRe;
    im[place + 2] = aIm + cIm - bIm - dIm;
    re[place + 3] = aRe - cRe - bIm + dIm;
    im[place + 3] = aIm - cIm + bRe - dRe;
  }
}

/** One radix-4 pass of Cooley and Tukey's transform: joins transforms of `span` points in fours. */
function joinInFours(re: Float64Array, im: Float64Array, span: number) {
  const end = BINS;
  const stride = 4 * span;
  for (let offset = 0; offset < span; offset++) {
    const angle = (offset * COARSE_SAMPLES) / stride;
    const cos1 = COSINES[angle];
    const sin1 = SINES[angle];
    const cos2 = cos1 * cos1 - sin1 * sin1;
    const sin2 = 2 * cos1 * sin1;
    const cos3 = cos1 * cos2 - sin1 * sin2;
    const sin3 = sin1 * cos2 + cos1 * sin2;
    for (let a = offset; a < end; a += stride) {
      const b = a + span;
      const c = b + span;
      const d = c + span;
      let x = re[b];
      let y = im[b];
      const bRe = x * cos1 - y * sin1;
      const bIm = x * sin1 + y * cos1;
      x = re[c];
      y = im[c];
      const cRe = x * cos2 - y * sin2;
      const cIm = x * sin2 + y * cos2;
      x = re[d];
      y = im[d];
      const dRe = x * cos3 - y * sin3;
      const dIm = x * sin3 + y * cos3;
      const aRe = re[a];
      const aIm = im[a];
      x = aRe + cRe;
      y = bRe + dRe;
      re[a] = x + y;
      re[c] = x - y;
      x = aIm + cIm;
      y = bIm + dIm;
      im[a] = x + y;
      im[c] = x - y;
      x = aRe - cRe;
      y = bIm - dIm;
      re[b] = x + y;
      re[d] = x - y;
      x = aIm - cIm;
      y = bRe - dRe;
      im[b] = x - y;
      im[d] = x + y;
    }
  }
}

/** Separates the even and odd samples' transforms, and joins them into the real signal's. */
function unpack(re: Float64Array, im: Float64Array, powers: Float64Array) {
  const cosines = COSINES;
  const sines = SINES;
  for (let low = 1, high = BINS - 1; low <= high; low++, high--) {
    const lowRe = re[low];
    const lowIm = im[low];
    const highRe = re[high];
    const highIm = im[high];
    const evenRe = lowRe + highRe;
    const evenIm = lowIm - highIm;
    const oddRe = lowIm + highIm;
    const oddIm = highRe - lowRe;
    const cos = cosines[low];
    const sin = sines[low];
    const own = evenRe * evenRe + evenIm * evenIm + oddRe * oddRe + oddIm * oddIm;
    const cross = evenRe * (oddRe * cos - oddIm * sin) + evenIm * (oddRe * sin + oddIm * cos);
    powers[low] = own + cross + cross;
    powers[high] = own - cross - cross;
  }
}

export type Transform = ReturnType<typeof createTransform>;

/** The Fourier transform of the coarse window. */
export function createTransform() {
  const re = new Float64Array(BINS);
  const im = new Float64Array(BINS);
  return {
    writePowers(signal: Float64Array, powers: Float64Array) {
      pack(signal, re, im);
      for (let span = 4; span < BINS; span *= 4) {
        joinInFours(re, im, span);
      }
      unpack(re, im, powers);
    },

    /** Writes the complex values of the newest transform's bins, from `first` to `last`. */
    writeBins(first: number, last: number, binsRe: Float64Array, binsIm: Float64Array) {
      for (let bin = first; bin <= last; bin++) {
        const mirror = BINS - bin;
        const oddRe = im[bin] + im[mirror];
        const oddIm = re[mirror] - re[bin];
        binsRe[bin] = re[bin] + re[mirror] + oddRe * COSINES[bin] - oddIm * SINES[bin];
        binsIm[bin] = im[bin] - im[mirror] + oddRe * SINES[bin] + oddIm * COSINES[bin];
      }
    },
  };
}

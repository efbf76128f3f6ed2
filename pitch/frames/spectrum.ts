import {FULL_SCALE} from '../limits';
import {COARSE_RATE_HZ, COARSE_SAMPLES} from './window';

/** The real signal is packed into a complex one of half the length: 256 = 4 × 8 × 8 points. */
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

/** A power spectrum, with the sum and the largest of its bins from `FIRST_BIN` to as near the top. */
export interface Spectrum {
  powers: Float64Array;
  sum: number;
  strongest: number;
}

const turn = (index: number) => (2 * Math.PI * index) / COARSE_SAMPLES;
const table = (valueAt: (index: number) => number) =>
  Float64Array.from({length: COARSE_SAMPLES}, (_, index) => valueAt(index));

const COSINES = table(index => Math.cos(turn(index)));
const SINES = table(index => -Math.sin(turn(index)));

/** Scaled so that the bins add up to the sound's mean square, with full scale as 1. */
const SCALE = Math.sqrt(4 / 3) / COARSE_SAMPLES / FULL_SCALE;
const HANN = table(index => (SCALE * (1 - Math.cos(turn(index + 0.5)))) / 2);

/** Applies the window and makes the first pass, which needs no twiddle factors, in one reading of the signal. */
function pack(signal: Float64Array, re: Float64Array, im: Float64Array) {
  const hann = HANN;
  const scale = SCALE;
  const quarter = BINS / 2;
  for (let a = 0; a < quarter; a += 2) {
    const b = a + quarter;
    const c = b + quarter;
    const d = c + quarter;
    // The later passes want this transform at its index with the two octal digits swapped.
    let place = ((a & 14) << 4) | ((a >> 4) << 2);
    // Points half a window apart have weights that add up to the same.
    let weight = hann[a];
    const aRe = signal[a] * weight;
    const cRe = signal[c] * (scale - weight);
    weight = hann[a + 1];
    const aIm = signal[a + 1] * weight;
    const cIm = signal[c + 1] * (scale - weight);
    weight = hann[b];
    const bRe = signal[b] * weight;
    const dRe = signal[d] * (scale - weight);
    weight = hann[b + 1];
    const bIm = signal[b + 1] * weight;
    const dIm = signal[d + 1] * (scale - weight);
    let x;
    let y;
    const across = place + 2;
    re[place] = (x = aRe + cRe) + (y = bRe + dRe);
    re[across] = x - y;
    im[place++] = (x = aIm + cIm) + (y = bIm + dIm);
    im[across] = x - y;
    re[place] = (x = aRe - cRe) + (y = bIm - dIm);
    re[across + 1] = x - y;
    im[place] = (x = aIm - cIm) + (y = dRe - bRe);
    im[across + 1] = x - y;
  }
}

/**
 * One radix-8 pass of Cooley and Tukey's transform: joins transforms of `span` points in eights. On
 * Hermes an array access costs as much as five sums, so fewer and longer passes are quicker.
 */
function joinInEights(re: Float64Array, im: Float64Array, span: number) {
  const end = BINS;
  const stride = 8 * span;
  const angleStep = COARSE_SAMPLES / stride;
  const {SQRT1_2} = Math;
  for (let offset = 0; offset < span; offset++) {
    // The twiddle factors, by Chebyshev's recurrence.
    const cos1 = COSINES[offset * angleStep];
    const sin1 = SINES[offset * angleStep];
    const twice = cos1 + cos1;
    const cos2 = twice * cos1 - 1;
    const sin2 = twice * sin1;
    const cos3 = twice * cos2 - cos1;
    const sin3 = twice * sin2 - sin1;
    const cos4 = twice * cos3 - cos2;
    const sin4 = twice * sin3 - sin2;
    const cos5 = twice * cos4 - cos3;
    const sin5 = twice * sin4 - sin3;
    const cos6 = twice * cos5 - cos4;
    const sin6 = twice * sin5 - sin4;
    const cos7 = twice * cos6 - cos5;
    const sin7 = twice * sin6 - sin5;
    for (let at0 = offset; at0 < end; at0 += stride) {
      const at1 = at0 + span;
      const at2 = at1 + span;
      const at3 = at2 + span;
      const at4 = at3 + span;
      const at5 = at4 + span;
      const at6 = at5 + span;
      const at7 = at6 + span;
      const re0 = re[at0];
      const im0 = im[at0];
      let x = re[at1];
      let y = im[at1];
      const re1 = x * cos1 - y * sin1;
      const im1 = x * sin1 + y * cos1;
      x = re[at2];
      y = im[at2];
      const re2 = x * cos2 - y * sin2;
      const im2 = x * sin2 + y * cos2;
      x = re[at3];
      y = im[at3];
      const re3 = x * cos3 - y * sin3;
      const im3 = x * sin3 + y * cos3;
      x = re[at4];
      y = im[at4];
      const re4 = x * cos4 - y * sin4;
      const im4 = x * sin4 + y * cos4;
      x = re[at5];
      y = im[at5];
      const re5 = x * cos5 - y * sin5;
      const im5 = x * sin5 + y * cos5;
      x = re[at6];
      y = im[at6];
      const re6 = x * cos6 - y * sin6;
      const im6 = x * sin6 + y * cos6;
      x = re[at7];
      y = im[at7];
      const re7 = x * cos7 - y * sin7;
      const im7 = x * sin7 + y * cos7;
      // The even outputs are a four-point transform of the sums of opposite inputs.
      let aRe = re0 + re4;
      let aIm = im0 + im4;
      let bRe = re1 + re5;
      let bIm = im1 + im5;
      let cRe = re2 + re6;
      let cIm = im2 + im6;
      let dRe = re3 + re7;
      let dIm = im3 + im7;
      re[at0] = (x = aRe + cRe) + (y = bRe + dRe);
      re[at4] = x - y;
      im[at0] = (x = aIm + cIm) + (y = bIm + dIm);
      im[at4] = x - y;
      re[at2] = (x = aRe - cRe) + (y = bIm - dIm);
      re[at6] = x - y;
      im[at2] = (x = aIm - cIm) + (y = dRe - bRe);
      im[at6] = x - y;
      // The odd ones are that of their differences, each turned by an eighth more than the last.
      aRe = re0 - re4;
      aIm = im0 - im4;
      bRe = ((x = re1 - re5) + (y = im1 - im5)) * SQRT1_2;
      bIm = (y - x) * SQRT1_2;
      cRe = im2 - im6;
      cIm = re6 - re2;
      dRe = ((x = re7 - re3) + (y = im3 - im7)) * SQRT1_2;
      dIm = (x - y) * SQRT1_2;
      re[at1] = (x = aRe + cRe) + (y = bRe + dRe);
      re[at5] = x - y;
      im[at1] = (x = aIm + cIm) + (y = bIm + dIm);
      im[at5] = x - y;
      re[at3] = (x = aRe - cRe) + (y = bIm - dIm);
      re[at7] = x - y;
      im[at3] = (x = aIm - cIm) + (y = dRe - bRe);
      im[at7] = x - y;
    }
  }
}

/** Separates the even and odd samples' transforms, and joins them into the real signal's. */
function unpack(re: Float64Array, im: Float64Array, spectrum: Spectrum) {
  const {powers} = spectrum;
  let halfSum = 0;
  let strongest = 0;
  const cosines = COSINES;
  const sines = SINES;
  const first = FIRST_BIN;
  for (let low = 1, high = BINS - low; low <= high; low++, high--) {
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
    const lowPower = (powers[low] = own + cross + cross);
    const highPower = (powers[high] = own - cross - cross);
    if (low >= first) {
      halfSum += own;
      if (lowPower > strongest || highPower > strongest) {
        strongest = lowPower > highPower ? lowPower : highPower;
      }
    }
  }
  // The middle bin is its own mirror image.
  spectrum.sum = 2 * halfSum - powers[BINS / 2];
  spectrum.strongest = strongest;
}

export type Transform = ReturnType<typeof createTransform>;

/** The Fourier transform of the coarse window. */
export function createTransform() {
  const re = new Float64Array(BINS);
  const im = new Float64Array(BINS);
  return {
    writePowers(signal: Float64Array, spectrum: Spectrum) {
      pack(signal, re, im);
      joinInEights(re, im, 4);
      joinInEights(re, im, 32);
      unpack(re, im, spectrum);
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

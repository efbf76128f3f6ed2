// The second of the two passes of a 512-point Fourier transform: a 16-point transform of each row
// that fftColumns.ts wrote. Its steps are written out, since array accesses and calls are slow on Hermes.
import {COSINES} from './fftColumns';

/** A power spectrum, with the sum and the largest of its bins, less a few at each end. */
export interface Spectrum {
  powers: Float64Array;
  sum: number;
  strongest: number;
}

/**
 * The sum and the largest leave out the bins under `firstBin`, and as many at the top. With
 * `keepsOutputs`, each row of `grid` is replaced by its complex outputs.
 */
export function transformRows(
  grid: Float64Array,
  spectrum: Spectrum,
  firstBin: number,
  keepsOutputs: boolean,
) {
  const {powers} = spectrum;
  const {max, SQRT1_2} = Math;
  const cos = COSINES[32];
  const sin = COSINES[96];
  let sum = 0;
  let strongest = 0;
  for (let row = 0; row <= 16; row++) {
    const at = 32 * row;
    let x, y;
    // Each column is turned by its twiddle factor, which Chebyshev's recurrence gives.
    const cos1 = COSINES[row];
    const sin1 = COSINES[128 - row];
    const twice = 2 * cos1;
    const re0 = grid[at];
    const im0 = grid[at + 1];
    const re1 = (x = grid[at + 2]) * cos1 + (y = grid[at + 3]) * sin1;
    const im1 = y * cos1 - x * sin1;
    const cos2 = twice * cos1 - 1;
    const sin2 = twice * sin1;
    const re2 = (x = grid[at + 4]) * cos2 + (y = grid[at + 5]) * sin2;
    const im2 = y * cos2 - x * sin2;
    const cos3 = twice * cos2 - cos1;
    const sin3 = twice * sin2 - sin1;
    const re3 = (x = grid[at + 6]) * cos3 + (y = grid[at + 7]) * sin3;
    const im3 = y * cos3 - x * sin3;
    const cos4 = twice * cos3 - cos2;
    const sin4 = twice * sin3 - sin2;
    const re4 = (x = grid[at + 8]) * cos4 + (y = grid[at + 9]) * sin4;
    const im4 = y * cos4 - x * sin4;
    const cos5 = twice * cos4 - cos3;
    const sin5 = twice * sin4 - sin3;
    const re5 = (x = grid[at + 10]) * cos5 + (y = grid[at + 11]) * sin5;
    const im5 = y * cos5 - x * sin5;
    const cos6 = twice * cos5 - cos4;
    const sin6 = twice * sin5 - sin4;
    const re6 = (x = grid[at + 12]) * cos6 + (y = grid[at + 13]) * sin6;
    const im6 = y * cos6 - x * sin6;
    const cos7 = twice * cos6 - cos5;
    const sin7 = twice * sin6 - sin5;
    const re7 = (x = grid[at + 14]) * cos7 + (y = grid[at + 15]) * sin7;
    const im7 = y * cos7 - x * sin7;
    const cos8 = twice * cos7 - cos6;
    const sin8 = twice * sin7 - sin6;
    const re8 = (x = grid[at + 16]) * cos8 + (y = grid[at + 17]) * sin8;
    const im8 = y * cos8 - x * sin8;
    const cos9 = twice * cos8 - cos7;
    const sin9 = twice * sin8 - sin7;
    const re9 = (x = grid[at + 18]) * cos9 + (y = grid[at + 19]) * sin9;
    const im9 = y * cos9 - x * sin9;
    const cos10 = twice * cos9 - cos8;
    const sin10 = twice * sin9 - sin8;
    const re10 = (x = grid[at + 20]) * cos10 + (y = grid[at + 21]) * sin10;
    const im10 = y * cos10 - x * sin10;
    const cos11 = twice * cos10 - cos9;
    const sin11 = twice * sin10 - sin9;
    const re11 = (x = grid[at + 22]) * cos11 + (y = grid[at + 23]) * sin11;
    const im11 = y * cos11 - x * sin11;
    const cos12 = twice * cos11 - cos10;
    const sin12 = twice * sin11 - sin10;
    const re12 = (x = grid[at + 24]) * cos12 + (y = grid[at + 25]) * sin12;
    const im12 = y * cos12 - x * sin12;
    const cos13 = twice * cos12 - cos11;
    const sin13 = twice * sin12 - sin11;
    const re13 = (x = grid[at + 26]) * cos13 + (y = grid[at + 27]) * sin13;
    const im13 = y * cos13 - x * sin13;
    const cos14 = twice * cos13 - cos12;
    const sin14 = twice * sin13 - sin12;
    const re14 = (x = grid[at + 28]) * cos14 + (y = grid[at + 29]) * sin14;
    const im14 = y * cos14 - x * sin14;
    const cos15 = twice * cos14 - cos13;
    const sin15 = twice * sin14 - sin13;
    const re15 = (x = grid[at + 30]) * cos15 + (y = grid[at + 31]) * sin15;
    const im15 = y * cos15 - x * sin15;
    // Four groups, a to d, each the 4-point transform of every fourth column.
    const aRe0 = (x = re0 + re8) + (y = re4 + re12);
    const aRe2 = x - y;
    const aIm0 = (x = im0 + im8) + (y = im4 + im12);
    const aIm2 = x - y;
    const aRe1 = (x = re0 - re8) + (y = im4 - im12);
    const aRe3 = x - y;
    const aIm1 = (x = im0 - im8) + (y = re12 - re4);
    const aIm3 = x - y;
    const bRe0 = (x = re1 + re9) + (y = re5 + re13);
    const bRe2 = x - y;
    const bIm0 = (x = im1 + im9) + (y = im5 + im13);
    const bIm2 = x - y;
    const bRe1 = (x = re1 - re9) + (y = im5 - im13);
    const bRe3 = x - y;
    const bIm1 = (x = im1 - im9) + (y = re13 - re5);
    const bIm3 = x - y;
    const cRe0 = (x = re2 + re10) + (y = re6 + re14);
    const cRe2 = x - y;
    const cIm0 = (x = im2 + im10) + (y = im6 + im14);
    const cIm2 = x - y;
    const cRe1 = (x = re2 - re10) + (y = im6 - im14);
    const cRe3 = x - y;
    const cIm1 = (x = im2 - im10) + (y = re14 - re6);
    const cIm3 = x - y;
    const dRe0 = (x = re3 + re11) + (y = re7 + re15);
    const dRe2 = x - y;
    const dIm0 = (x = im3 + im11) + (y = im7 + im15);
    const dIm2 = x - y;
    const dRe1 = (x = re3 - re11) + (y = im7 - im15);
    const dRe3 = x - y;
    const dIm1 = (x = im3 - im11) + (y = re15 - re7);
    const dIm3 = x - y;
    // A 4-point transform across the groups joins their bins 0.
    const outRe0 = (x = aRe0 + cRe0) + (y = bRe0 + dRe0);
    const outRe8 = x - y;
    const outIm0 = (x = aIm0 + cIm0) + (y = bIm0 + dIm0);
    const outIm8 = x - y;
    const outRe4 = (x = aRe0 - cRe0) + (y = bIm0 - dIm0);
    const outRe12 = x - y;
    const outIm4 = (x = aIm0 - cIm0) + (y = dRe0 - bRe0);
    const outIm12 = x - y;
    // Their bins 1 are first turned back by 0, 1, 2 and 3 sixteenths of a turn.
    const bTurnedRe1 = bRe1 * cos + bIm1 * sin;
    const bTurnedIm1 = bIm1 * cos - bRe1 * sin;
    const cTurnedRe1 = (cRe1 + cIm1) * SQRT1_2;
    const cTurnedIm1 = (cIm1 - cRe1) * SQRT1_2;
    const dTurnedRe1 = dRe1 * sin + dIm1 * cos;
    const dTurnedIm1 = dIm1 * sin - dRe1 * cos;
    const outRe1 = (x = aRe1 + cTurnedRe1) + (y = bTurnedRe1 + dTurnedRe1);
    const outRe9 = x - y;
    const outIm1 = (x = aIm1 + cTurnedIm1) + (y = bTurnedIm1 + dTurnedIm1);
    const outIm9 = x - y;
    const outRe5 = (x = aRe1 - cTurnedRe1) + (y = bTurnedIm1 - dTurnedIm1);
    const outRe13 = x - y;
    const outIm5 = (x = aIm1 - cTurnedIm1) + (y = dTurnedRe1 - bTurnedRe1);
    const outIm13 = x - y;
    // Their bins 2 are first turned back by 0, 2, 4 and 6 sixteenths of a turn.
    const bTurnedRe2 = (bRe2 + bIm2) * SQRT1_2;
    const bTurnedIm2 = (bIm2 - bRe2) * SQRT1_2;
    const dTurnedRe2 = (dIm2 - dRe2) * SQRT1_2;
    const dTurnedIm2 = (dRe2 + dIm2) * -SQRT1_2;
    const outRe2 = (x = aRe2 + cIm2) + (y = bTurnedRe2 + dTurnedRe2);
    const outRe10 = x - y;
    const outIm2 = (x = aIm2 - cRe2) + (y = bTurnedIm2 + dTurnedIm2);
    const outIm10 = x - y;
    const outRe6 = (x = aRe2 - cIm2) + (y = bTurnedIm2 - dTurnedIm2);
    const outRe14 = x - y;
    const outIm6 = (x = aIm2 + cRe2) + (y = dTurnedRe2 - bTurnedRe2);
    const outIm14 = x - y;
    // Their bins 3 are first turned back by 0, 3, 6 and 9 sixteenths of a turn.
    const bTurnedRe3 = bRe3 * sin + bIm3 * cos;
    const bTurnedIm3 = bIm3 * sin - bRe3 * cos;
    const cTurnedRe3 = (cIm3 - cRe3) * SQRT1_2;
    const cTurnedIm3 = (cRe3 + cIm3) * -SQRT1_2;
    const dTurnedRe3 = -dRe3 * cos - dIm3 * sin;
    const dTurnedIm3 = dRe3 * sin - dIm3 * cos;
    const outRe3 = (x = aRe3 + cTurnedRe3) + (y = bTurnedRe3 + dTurnedRe3);
    const outRe11 = x - y;
    const outIm3 = (x = aIm3 + cTurnedIm3) + (y = bTurnedIm3 + dTurnedIm3);
    const outIm11 = x - y;
    const outRe7 = (x = aRe3 - cTurnedRe3) + (y = bTurnedIm3 - dTurnedIm3);
    const outRe15 = x - y;
    const outIm7 = (x = aIm3 - cTurnedIm3) + (y = dTurnedRe3 - bTurnedRe3);
    const outIm15 = x - y;
    // Output m is bin `row` + 32 m. Those past the middle are mirror images of lower bins.
    const p0 = (powers[row] = outRe0 * outRe0 + outIm0 * outIm0);
    const p1 = (powers[row + 32] = outRe1 * outRe1 + outIm1 * outIm1);
    const p2 = (powers[row + 64] = outRe2 * outRe2 + outIm2 * outIm2);
    const p3 = (powers[row + 96] = outRe3 * outRe3 + outIm3 * outIm3);
    const p4 = (powers[row + 128] = outRe4 * outRe4 + outIm4 * outIm4);
    const p5 = (powers[row + 160] = outRe5 * outRe5 + outIm5 * outIm5);
    const p6 = (powers[row + 192] = outRe6 * outRe6 + outIm6 * outIm6);
    const p7 = (powers[row + 224] = outRe7 * outRe7 + outIm7 * outIm7);
    const p8 = (powers[(256 - row) & 255] = outRe8 * outRe8 + outIm8 * outIm8);
    const p9 = (powers[224 - row] = outRe9 * outRe9 + outIm9 * outIm9);
    const p10 = (powers[192 - row] = outRe10 * outRe10 + outIm10 * outIm10);
    const p11 = (powers[160 - row] = outRe11 * outRe11 + outIm11 * outIm11);
    const p12 = (powers[128 - row] = outRe12 * outRe12 + outIm12 * outIm12);
    const p13 = (powers[96 - row] = outRe13 * outRe13 + outIm13 * outIm13);
    const p14 = (powers[64 - row] = outRe14 * outRe14 + outIm14 * outIm14);
    const p15 = (powers[32 - row] = outRe15 * outRe15 + outIm15 * outIm15);
    const lowest = row < firstBin ? 0 : p0;
    const highest = row < firstBin ? 0 : p8;
    const rowSum =
      lowest + highest + p1 + p2 + p3 + p4 + p5 + p6 + p7 + p9 + p10 + p11 + p12 + p13 + p14 + p15;
    // The first and last rows are their own mirror images, and give each bin twice.
    sum += row === 0 || row === 16 ? rowSum / 2 : rowSum;
    strongest = max(strongest, lowest, p1, p2, p3, p4, p5, p6, p7);
    strongest = max(strongest, highest, p9, p10, p11, p12, p13, p14, p15);
    if (keepsOutputs) {
      grid[at] = outRe0;
      grid[at + 1] = outIm0;
      grid[at + 2] = outRe1;
      grid[at + 3] = outIm1;
      grid[at + 4] = outRe2;
      grid[at + 5] = outIm2;
      grid[at + 6] = outRe3;
      grid[at + 7] = outIm3;
      grid[at + 8] = outRe4;
      grid[at + 9] = outIm4;
      grid[at + 10] = outRe5;
      grid[at + 11] = outIm5;
      grid[at + 12] = outRe6;
      grid[at + 13] = outIm6;
      grid[at + 14] = outRe7;
      grid[at + 15] = outIm7;
      grid[at + 16] = outRe8;
      grid[at + 17] = outIm8;
      grid[at + 18] = outRe9;
      grid[at + 19] = outIm9;
      grid[at + 20] = outRe10;
      grid[at + 21] = outIm10;
      grid[at + 22] = outRe11;
      grid[at + 23] = outIm11;
      grid[at + 24] = outRe12;
      grid[at + 25] = outIm12;
      grid[at + 26] = outRe13;
      grid[at + 27] = outIm13;
      grid[at + 28] = outRe14;
      grid[at + 29] = outIm14;
      grid[at + 30] = outRe15;
      grid[at + 31] = outIm15;
    }
  }
  // Bin 0 is the microphone's offset, which is no sound.
  powers[0] = 0;
  spectrum.sum = sum;
  spectrum.strongest = strongest;
}

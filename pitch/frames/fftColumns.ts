// The first of the two passes of a 512-point Fourier transform (Cooley and Tukey). The samples are
// read as 32 rows of 16, and each column is transformed. Its steps are written out, since on Hermes
// an array access costs as much as five sums, and a call as much as ten.

/** Of a quarter turn, in 512ths of a turn. Read backwards, they are the sines. */
export const COSINES = Float64Array.from({length: 129}, (_, step) =>
  Math.cos((Math.PI * step) / 256),
);

/**
 * Writes bins 0 to 16 of each column of the windowed signal; a real signal's other bins mirror them.
 * `grid` has a row for each bin, which holds the 16 columns' real and imaginary parts in turn.
 * `aeIm3` is the imaginary part of bin 3, in the transform of groups a and e.
 */
export function transformColumns(signal: Float64Array, hann: Float64Array, grid: Float64Array) {
  const {16: cos1, 32: cos2, 48: cos3, 64: cos4, 80: cos5, 96: cos6, 112: cos7} = COSINES;
  // The weights (w) of two samples half a window apart add up to the window's peak.
  const peak = hann[0] + hann[256];
  for (let column = 0; column < 16; column++) {
    const to = 2 * column;
    let w, x, y;
    // Eight groups, a to h, of 4 points that lie a quarter of the window apart.
    let at = column;
    let even = (x = signal[at] * (w = hann[at])) + (y = signal[at + 256] * (peak - w));
    const aRe1 = x - y;
    let odd = (x = signal[at + 128] * (w = hann[at + 128])) + (y = signal[at + 384] * (peak - w));
    const aIm1 = y - x;
    const aRe0 = even + odd;
    const aRe2 = even - odd;
    at += 16;
    even = (x = signal[at] * (w = hann[at])) + (y = signal[at + 256] * (peak - w));
    const bRe1 = x - y;
    odd = (x = signal[at + 128] * (w = hann[at + 128])) + (y = signal[at + 384] * (peak - w));
    const bIm1 = y - x;
    const bRe0 = even + odd;
    const bRe2 = even - odd;
    at += 16;
    even = (x = signal[at] * (w = hann[at])) + (y = signal[at + 256] * (peak - w));
    const cRe1 = x - y;
    odd = (x = signal[at + 128] * (w = hann[at + 128])) + (y = signal[at + 384] * (peak - w));
    const cIm1 = y - x;
    const cRe0 = even + odd;
    const cRe2 = even - odd;
    at += 16;
    even = (x = signal[at] * (w = hann[at])) + (y = signal[at + 256] * (peak - w));
    const dRe1 = x - y;
    odd = (x = signal[at + 128] * (w = hann[at + 128])) + (y = signal[at + 384] * (peak - w));
    const dIm1 = y - x;
    const dRe0 = even + odd;
    const dRe2 = even - odd;
    at += 16;
    even = (x = signal[at] * (w = hann[at])) + (y = signal[at + 256] * (peak - w));
    const eRe1 = x - y;
    odd = (x = signal[at + 128] * (w = hann[at + 128])) + (y = signal[at + 384] * (peak - w));
    const eIm1 = y - x;
    const eRe0 = even + odd;
    const eRe2 = even - odd;
    at += 16;
    even = (x = signal[at] * (w = hann[at])) + (y = signal[at + 256] * (peak - w));
    const fRe1 = x - y;
    odd = (x = signal[at + 128] * (w = hann[at + 128])) + (y = signal[at + 384] * (peak - w));
    const fIm1 = y - x;
    const fRe0 = even + odd;
    const fRe2 = even - odd;
    at += 16;
    even = (x = signal[at] * (w = hann[at])) + (y = signal[at + 256] * (peak - w));
    const gRe1 = x - y;
    odd = (x = signal[at + 128] * (w = hann[at + 128])) + (y = signal[at + 384] * (peak - w));
    const gIm1 = y - x;
    const gRe0 = even + odd;
    const gRe2 = even - odd;
    at += 16;
    even = (x = signal[at] * (w = hann[at])) + (y = signal[at + 256] * (peak - w));
    const hRe1 = x - y;
    odd = (x = signal[at + 128] * (w = hann[at + 128])) + (y = signal[at + 384] * (peak - w));
    const hIm1 = y - x;
    const hRe0 = even + odd;
    const hRe2 = even - odd;
    // 8 points, from a and e.
    const aeRe0 = aRe0 + eRe0;
    const aeRe4 = aRe0 - eRe0;
    const aeRe2 = aRe2;
    const aeIm2 = -eRe2;
    const aeRe1 = aRe1 + (x = (eRe1 + eIm1) * cos4);
    const aeIm1 = aIm1 + (y = (eIm1 - eRe1) * cos4);
    const aeRe3 = aRe1 - x;
    const aeIm3 = y - aIm1;
    // 8 points, from c and g.
    const cgRe0 = cRe0 + gRe0;
    const cgRe4 = cRe0 - gRe0;
    const cgRe2 = cRe2;
    const cgIm2 = -gRe2;
    const cgRe1 = cRe1 + (x = (gRe1 + gIm1) * cos4);
    const cgIm1 = cIm1 + (y = (gIm1 - gRe1) * cos4);
    const cgRe3 = cRe1 - x;
    const cgIm3 = y - cIm1;
    // 16 points, from ae and cg.
    const acegRe0 = aeRe0 + cgRe0;
    const acegRe8 = aeRe0 - cgRe0;
    const acegRe4 = aeRe4;
    const acegIm4 = -cgRe4;
    const acegRe1 = aeRe1 + (x = cgRe1 * cos2 + cgIm1 * cos6);
    const acegIm1 = aeIm1 + (y = cgIm1 * cos2 - cgRe1 * cos6);
    const acegRe7 = aeRe1 - x;
    const acegIm7 = y - aeIm1;
    const acegRe2 = aeRe2 + (x = (cgRe2 + cgIm2) * cos4);
    const acegIm2 = aeIm2 + (y = (cgIm2 - cgRe2) * cos4);
    const acegRe6 = aeRe2 - x;
    const acegIm6 = y - aeIm2;
    const acegRe3 = aeRe3 + (x = cgRe3 * cos6 + cgIm3 * cos2);
    const acegIm3 = aeIm3 + (y = cgIm3 * cos6 - cgRe3 * cos2);
    const acegRe5 = aeRe3 - x;
    const acegIm5 = y - aeIm3;
    // 8 points, from b and f.
    const bfRe0 = bRe0 + fRe0;
    const bfRe4 = bRe0 - fRe0;
    const bfRe2 = bRe2;
    const bfIm2 = -fRe2;
    const bfRe1 = bRe1 + (x = (fRe1 + fIm1) * cos4);
    const bfIm1 = bIm1 + (y = (fIm1 - fRe1) * cos4);
    const bfRe3 = bRe1 - x;
    const bfIm3 = y - bIm1;
    // 8 points, from d and h.
    const dhRe0 = dRe0 + hRe0;
    const dhRe4 = dRe0 - hRe0;
    const dhRe2 = dRe2;
    const dhIm2 = -hRe2;
    const dhRe1 = dRe1 + (x = (hRe1 + hIm1) * cos4);
    const dhIm1 = dIm1 + (y = (hIm1 - hRe1) * cos4);
    const dhRe3 = dRe1 - x;
    const dhIm3 = y - dIm1;
    // 16 points, from bf and dh.
    const bdfhRe0 = bfRe0 + dhRe0;
    const bdfhRe8 = bfRe0 - dhRe0;
    const bdfhRe4 = bfRe4;
    const bdfhIm4 = -dhRe4;
    const bdfhRe1 = bfRe1 + (x = dhRe1 * cos2 + dhIm1 * cos6);
    const bdfhIm1 = bfIm1 + (y = dhIm1 * cos2 - dhRe1 * cos6);
    const bdfhRe7 = bfRe1 - x;
    const bdfhIm7 = y - bfIm1;
    const bdfhRe2 = bfRe2 + (x = (dhRe2 + dhIm2) * cos4);
    const bdfhIm2 = bfIm2 + (y = (dhIm2 - dhRe2) * cos4);
    const bdfhRe6 = bfRe2 - x;
    const bdfhIm6 = y - bfIm2;
    const bdfhRe3 = bfRe3 + (x = dhRe3 * cos6 + dhIm3 * cos2);
    const bdfhIm3 = bfIm3 + (y = dhIm3 * cos6 - dhRe3 * cos2);
    const bdfhRe5 = bfRe3 - x;
    const bdfhIm5 = y - bfIm3;
    // 32 points, from aceg and bdfh.
    grid[to] = acegRe0 + bdfhRe0;
    grid[to + 512] = acegRe0 - bdfhRe0;
    grid[to + 256] = acegRe8;
    grid[to + 257] = -bdfhRe8;
    grid[to + 32] = acegRe1 + (x = bdfhRe1 * cos1 + bdfhIm1 * cos7);
    grid[to + 33] = acegIm1 + (y = bdfhIm1 * cos1 - bdfhRe1 * cos7);
    grid[to + 480] = acegRe1 - x;
    grid[to + 481] = y - acegIm1;
    grid[to + 64] = acegRe2 + (x = bdfhRe2 * cos2 + bdfhIm2 * cos6);
    grid[to + 65] = acegIm2 + (y = bdfhIm2 * cos2 - bdfhRe2 * cos6);
    grid[to + 448] = acegRe2 - x;
    grid[to + 449] = y - acegIm2;
    grid[to + 96] = acegRe3 + (x = bdfhRe3 * cos3 + bdfhIm3 * cos5);
    grid[to + 97] = acegIm3 + (y = bdfhIm3 * cos3 - bdfhRe3 * cos5);
    grid[to + 416] = acegRe3 - x;
    grid[to + 417] = y - acegIm3;
    grid[to + 128] = acegRe4 + (x = (bdfhRe4 + bdfhIm4) * cos4);
    grid[to + 129] = acegIm4 + (y = (bdfhIm4 - bdfhRe4) * cos4);
    grid[to + 384] = acegRe4 - x;
    grid[to + 385] = y - acegIm4;
    grid[to + 160] = acegRe5 + (x = bdfhRe5 * cos5 + bdfhIm5 * cos3);
    grid[to + 161] = acegIm5 + (y = bdfhIm5 * cos5 - bdfhRe5 * cos3);
    grid[to + 352] = acegRe5 - x;
    grid[to + 353] = y - acegIm5;
    grid[to + 192] = acegRe6 + (x = bdfhRe6 * cos6 + bdfhIm6 * cos2);
    grid[to + 193] = acegIm6 + (y = bdfhIm6 * cos6 - bdfhRe6 * cos2);
    grid[to + 320] = acegRe6 - x;
    grid[to + 321] = y - acegIm6;
    grid[to + 224] = acegRe7 + (x = bdfhRe7 * cos7 + bdfhIm7 * cos1);
    grid[to + 225] = acegIm7 + (y = bdfhIm7 * cos7 - bdfhRe7 * cos1);
    grid[to + 288] = acegRe7 - x;
    grid[to + 289] = y - acegIm7;
  }
}

export const WINDOW_SAMPLES = 2048;
const LONGEST_LAG = 260;
const FROM = WINDOW_SAMPLES - 640;
const differences = new Float64Array(LONGEST_LAG + 1);

/** YIN (de Cheveigné and Kawahara 2002), steps 2 to 5. The period is 0 when there is none. */
export function findPeriod(window: Int16Array): {period: number; power: number} {
  let power = 0;
  for (let i = FROM; i < WINDOW_SAMPLES; i++) power += window[i] ** 2 / (WINDOW_SAMPLES - FROM);
  let total = 0;
  for (let lag = 1; lag <= LONGEST_LAG; lag++) {
    let after = 0;
    for (let i = FROM; i < WINDOW_SAMPLES; i++) after += (window[i] - window[i - lag]) ** 2;
    differences[lag] = after;
    const at = differences[lag - 1];
    if (lag > 2 && after > at && at * (lag - 1) < 0.15 * total) {
      const before = differences[lag - 2];
      return {period: lag - 1 + (before - after) / (2 * (before - 2 * at + after)), power};
    }
    total += after;
  }
  return {period: 0, power};
}

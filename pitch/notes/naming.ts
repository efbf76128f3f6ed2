/** The midi number nearest to a pitch in cents. */
export const midiOf = (pitch: number) => Math.round(pitch / 100);

/** How far `pitch` lies from `midi`: to one decimal, stopped at ±50, and never −0. */
export const centsFrom = (midi: number, pitch: number) =>
  Math.max(-50, Math.min(50, Math.round(10 * (pitch - 100 * midi)) / 10)) + 0;

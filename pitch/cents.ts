// Inside the engine a pitch is in cents: 100 times its midi number.

/** The midi number nearest to a pitch. */
export const midiOf = (pitch: number) => Math.round(pitch / 100);

/** To one decimal, and never −0. */
export const toTenths = (cents: number) => Math.round(10 * cents) / 10 + 0;

/** How far `pitch` lies from `midi`, stopped at ±50. */
export const centsFrom = (midi: number, pitch: number) =>
  Math.max(-50, Math.min(50, toTenths(pitch - 100 * midi)));

export const hzOf = (pitch: number, a4Hz: number) => a4Hz * 2 ** ((pitch - 6900) / 1200);

export const pitchOf = (hz: number, a4Hz: number) => 6900 + 1200 * Math.log2(hz / a4Hz);

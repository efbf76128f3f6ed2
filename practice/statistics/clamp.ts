export const clamp = (value: number, least: number, most: number): number =>
  Math.min(most, Math.max(least, value));

/** Whichever is nearer to zero, or zero if they lie on different sides of it. */
export const nearerZero = (a: number, b: number): number =>
  clamp(a, Math.min(0, b), Math.max(0, b));

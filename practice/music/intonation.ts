/** From low to high. */
export const INTONATIONS = ['flat', 'inTune', 'sharp'] as const;
export type Intonation = (typeof INTONATIONS)[number];

export function intonationOf(cents: number, toleranceCents: number): Intonation {
  if (Math.abs(cents) <= toleranceCents) {
    return 'inTune';
  }
  return cents > 0 ? 'sharp' : 'flat';
}

/** Whole cents that agree with `intonationOf`: 10.3 is sharp at ±10, so it shows as 11. */
export function wholeCents(cents: number, toleranceCents: number): number {
  const size = Math.abs(cents);
  const least = size > toleranceCents ? toleranceCents + 1 : 0;
  return Math.sign(cents) * Math.max(Math.round(size), least) || 0;
}

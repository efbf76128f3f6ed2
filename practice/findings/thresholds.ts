/** What analysis/falseAlarms.ts leaves of the 5 % of sessions in which chance may name a fault. */
export const FALSE_ALARM_SHARE = {place: 0.008, landing: 0.005} as const;

export const LEAST_CENTS = {
  /** In the tries that missed one place. */
  place: 14,
  /** The start of a bow stroke alone bends the pitch by less than this. */
  slide: 12,
} as const;

/**
 * The share of sessions in which each test may fire on chance alone. One that runs on every note
 * name splits its share between the names. Each test also asks for an audible size, so together
 * they fire in under SIGNIFICANCE_LEVEL of sessions.
 */
export const FALSE_ALARM_SHARE = {
  biasedNote: 0.018,
  scatteredNote: 0.001,
  betweenNotes: 0.001,
  approach: 0.002,
  hand: 0.002,
  finger: 0.008,
  /** Each of drift and descending. */
  tilt: 0.002,
  /** Each of leaps, quick notes and tiring. */
  hardContext: 0.003,
  /** These two are bounds that their tests stay far below, since each asks for a large miss too. */
  place: 0.008,
  landing: 0.005,
} as const;

/** Enough notes make any trifle significant. Below these sizes a teacher would let it pass. */
export const LEAST_CENTS = {
  /** About the smallest step that a trained ear hears in a melody. */
  note: 6,
  /** For a finger on all its notes, or a string. */
  finger: 8,
  /** Between the two ways of reaching one note. */
  approach: 8,
  /** In the mean distance from the centre. Quick notes are also measured a little less exactly. */
  further: 3,
  /** A note with a smaller standard deviation is nearly always in tune. */
  spread: 8,
  /** In the tries that missed one place. */
  place: 14,
  /** The start of a bow stroke alone bends the pitch by less than this. */
  slide: 12,
} as const;

/** A scattered note spreads at least this many times as widely as the player's other notes. */
export const LEAST_SPREAD_RATIO = 1.5;

/** No habit is read from fewer placings than this. */
export const LEAST_PLACINGS = 5;

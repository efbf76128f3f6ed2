import {isTooShort} from '../units';

/** A colour stays this long, and so does a number that only trembles by a cent. Nobody reacts sooner. */
const STAY_MS = 100;

/** A pitch that hovers at the edge of the band must get this far past it, or stay past it. */
const EDGE_CENTS = 3.2;
const EDGE_MS = 150;

/**
 * Makes a function that keeps a note's number and its colour from flickering.
 * `lagCents` is how far the newest hop's pitch lies from the smoothed `cents`.
 */
export function createHysteresis(toleranceCents: number) {
  let shownCents = 0;
  let shownSinceMs = 0;
  let colourSinceMs = 0;
  let agreedAtMs = 0;
  let shownMidi = 0;
  let lastCents = 0;
  /** The colour on show came only after a long wait at the edge of the band, and so is no attack's. */
  let isColourLate = false;

  const sideOf = (cents: number) => (Math.abs(cents) <= toleranceCents ? 0 : Math.sign(cents));

  /** The nearest number that has the colour on show. */
  function inShownColour(cents: number): number {
    const side = sideOf(shownCents);
    return side === 0 ? Math.sign(cents) * toleranceCents : side * (toleranceCents + 0.1);
  }

  return function steady(
    atMs: number,
    midi: number,
    cents: number,
    ageHops: number,
    wasShown: boolean,
    lagCents = 0,
  ): number {
    const isNew = ageHops === 1 || midi !== shownMidi;
    const colourMs = atMs - colourSinceMs;
    // A pitch that is moving fast would give a colour that is out of date at once.
    const isPassing = Math.min(Math.abs(cents - lastCents), Math.abs(lagCents)) > EDGE_CENTS;
    lastCents = cents;
    let next = cents;
    if (sideOf(cents) === sideOf(shownCents) && wasShown) {
      agreedAtMs = atMs;
    } else {
      const nearest = inShownColour(cents);
      const hasWaited = atMs - agreedAtMs >= EDGE_MS;
      const isHovering = (isPassing || Math.abs(cents - nearest) < EDGE_CENTS) && !hasWaited;
      // What is over too soon to have been a note was the attack of the one that follows.
      const wasAttack = isTooShort(colourMs) && !isColourLate;
      const isKept = isNew ? wasAttack : isHovering || colourMs < STAY_MS;
      if (wasShown && isKept) {
        next = nearest;
      } else {
        isColourLate = wasShown && !isNew && hasWaited;
        colourSinceMs = agreedAtMs = atMs;
      }
    }
    const isTremble =
      !isNew &&
      sideOf(next) === sideOf(shownCents) &&
      Math.abs(Math.round(next) - Math.round(shownCents)) <= 1 &&
      atMs - shownSinceMs < STAY_MS;
    if (!isTremble) {
      shownSinceMs = isNew || Math.round(next) !== Math.round(shownCents) ? atMs : shownSinceMs;
      shownCents = next;
      shownMidi = midi;
    }
    return shownCents;
  };
}

import {AMBIGUOUS_CENTS, HIGHEST_MIDI, LOWEST_MIDI} from '../limits';
import type {Hint, Reading} from '../types';

/** A hint's cause must last this long, so that passing notes don't make the line flicker. */
const RAISE_MS = 200;

/** A hint outlasts its cause by this long, so that it can be read. */
const STAY_MS = 1200;

/** Even a hint that has become untrue stays this long in all, or it would be a flash. */
const LEAST_SHOWN_MS = 500;

/** "Between" is untrue once the finger has come this near to a note. */
const SETTLED_CENTS = 30;

function causeIn(reading: Reading): Hint | null {
  if (reading.kind !== 'pitch') {
    return reading.kind === 'silent' || reading.kind === 'unclear' ? null : reading.kind;
  }
  if (reading.midi < LOWEST_MIDI || reading.midi > HIGHEST_MIDI) {
    return 'outOfRange';
  }
  return Math.round(Math.abs(reading.cents)) >= AMBIGUOUS_CENTS
    ? Math.floor(reading.midi + reading.cents / 100)
    : null;
}

/** A note that gets through a louder sound does not show that the others do. */
const contradicts = (reading: Reading, hint: Hint) =>
  reading.kind === 'pitch' &&
  hint !== 'masked' &&
  (typeof hint !== 'number' ||
    Math.abs(100 * (reading.midi - hint) + reading.cents - 50) > 50 - SETTLED_CENTS);

/** Makes a function that gives each reading's hint, calmly enough to be put into words. */
export function createHints() {
  let hint: Hint | null = null;
  let hintSinceMs = 0;
  let hintUntilMs = 0;
  let cause: Hint | null = null;
  let causeSinceMs = 0;

  return function hintFor(reading: Reading, isTooLoud: boolean): Hint | null {
    const {atMs} = reading;
    const current = isTooLoud ? 'masked' : causeIn(reading);
    if (current !== cause) {
      cause = current;
      causeSinceMs = atMs;
    }
    if (hint !== null && cause === hint) {
      hintUntilMs = atMs + STAY_MS;
    } else if (hint === null || atMs - hintSinceMs >= LEAST_SHOWN_MS) {
      if (cause !== null && atMs - causeSinceMs >= RAISE_MS) {
        hint = cause;
        hintSinceMs = atMs;
        hintUntilMs = atMs + STAY_MS;
      } else if (hint !== null && (atMs > hintUntilMs || contradicts(reading, hint))) {
        hint = null;
      }
    }
    return hint;
  };
}

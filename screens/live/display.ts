import {HIGHEST_MIDI, LOWEST_MIDI, type Reading} from '../../pitch';
import {
  AMBIGUOUS_CENTS,
  intonationOf,
  wholeCents,
  type Intonation,
} from '../../practice/intonation';

/** The number, the colour and the needle all come from this one value, so they always agree. */
interface ShownPitch {
  midi: number;
  cents: number;
  intonation: Intonation;
}

/** A number is the lower of the two notes that the pitch lies between. */
export type Hint = 'faint' | 'outOfRange' | number;

export interface Display {
  pitch: ShownPitch | null;
  hint: Hint | null;
}

export const BLANK_DISPLAY: Display = {pitch: null, hint: null};

/** A number that only trembles by a cent changes no more often than this, so that it can be read. */
const TREMBLE_EVERY_MS = 120;

/** A hint's cause must last this long, so that passing notes don't make the line flicker. */
const HINT_AFTER_MS = 200;

/** A hint outlasts its cause by this long, so that it can be read. */
const HINT_STAYS_MS = 1200;

/** "Between" goes at once when the finger has come this near to a note. */
const SETTLED_CENTS = 30;

function hintFor(reading: Reading): Hint | null {
  if (reading.kind !== 'pitch') {
    return reading.kind === 'faint' || reading.kind === 'outOfRange' ? reading.kind : null;
  }
  if (reading.midi < LOWEST_MIDI || reading.midi > HIGHEST_MIDI) {
    return 'outOfRange';
  }
  return Math.round(Math.abs(reading.cents)) >= AMBIGUOUS_CENTS
    ? Math.floor(reading.midi + reading.cents / 100)
    : null;
}

function contradicts(reading: Reading, hint: Hint | null): boolean {
  return (
    reading.kind === 'pitch' &&
    hint !== hintFor(reading) &&
    (typeof hint !== 'number' ||
      Math.abs(100 * (reading.midi - hint) + reading.cents - 50) > 50 - SETTLED_CENTS)
  );
}

/** Follows the readings of one stretch of listening. Parts that look the same keep their identity, so React skips them. */
export function createDisplay(toleranceCents: number): (reading: Reading) => Display {
  let {pitch, hint} = BLANK_DISPLAY;
  let pitchSinceMs = 0;
  let cause: Hint | null = null;
  let causeSinceMs = 0;
  let hintUntilMs = 0;

  return reading => {
    if (reading.kind === 'pitch') {
      const cents = wholeCents(reading.cents, toleranceCents);
      const intonation = intonationOf(cents, toleranceCents);
      const slackCents = reading.atMs - pitchSinceMs < TREMBLE_EVERY_MS ? 1 : 0;
      if (
        pitch?.midi !== reading.midi ||
        pitch.intonation !== intonation ||
        Math.abs(pitch.cents - cents) > slackCents
      ) {
        pitch = {midi: reading.midi, cents, intonation};
        pitchSinceMs = reading.atMs;
      }
    } else {
      pitch = null;
    }

    const current = hintFor(reading);
    if (current !== cause) {
      cause = current;
      causeSinceMs = reading.atMs;
    }
    if (cause !== null && reading.atMs - causeSinceMs >= HINT_AFTER_MS) {
      hint = cause;
      hintUntilMs = reading.atMs + HINT_STAYS_MS;
    } else if (reading.atMs > hintUntilMs || contradicts(reading, hint)) {
      hint = null;
    }
    return {pitch, hint};
  };
}

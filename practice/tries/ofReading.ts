import {triesOf, type TrackedNote, type SessionTries} from '.';
import type {SessionReading} from '../reading/types';

interface ReadTries extends SessionTries {
  /** One for each of the reading's notes. */
  played: TrackedNote[];
}

// The findings and the timeline both ask, and a long session is worth matching only once.
const known = new WeakMap<SessionReading, ReadTries>();

function match({notes, terms}: SessionReading): ReadTries {
  const played = notes.map(({heard, midi, cents}) => ({
    startMs: heard.startMs,
    durationMs: heard.durationMs,
    midi,
    cents,
  }));
  return {played, ...triesOf(played, terms.toleranceCents)};
}

/** The tries among the meant notes. They are scored from the reading's reference, as its table is. */
export function triesOfReading(reading: SessionReading): ReadTries {
  const tries = known.get(reading) ?? match(reading);
  known.set(reading, tries);
  return tries;
}

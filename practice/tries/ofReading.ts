import type {SessionReading} from '../reading/types';
import {triesOf, type SessionTries} from '.';

// The findings and the timeline both ask, and a long session is worth matching only once.
const known = new WeakMap<SessionReading, SessionTries>();

/** The tries among the meant notes. They are scored from the reading's reference, as its table is. */
export function triesOfReading(reading: SessionReading): SessionTries {
  const tries =
    known.get(reading) ??
    triesOf(
      reading.notes.map(({heard: {startMs, durationMs}, midi, cents}) => ({
        startMs,
        durationMs,
        midi,
        cents,
      })),
      reading.terms.toleranceCents,
    );
  known.set(reading, tries);
  return tries;
}

import type {HeardNote} from '../pitch';
import type {Key} from '../practice/music/key';
import {newSession, withNotes, type Session} from '../practice/sessions/session';
import {DEFAULT_SETTINGS} from '../practice/sessions/settings';
import type {Temperament} from '../practice/music/temperament';

export interface Occasion {
  id?: string;
  start?: Date;
  label?: string;
  toleranceCents?: number;
  a4Hz?: number;
  temperament?: Temperament;
  key?: Key | null;
  leftOut?: boolean;
  /** Until the end of the last note, unless given. */
  activeMs?: number;
}

/** The completed session that holds these notes, as yet without the digest of `concludeSession`. */
export function playedSession(notes: readonly HeardNote[], occasion: Occasion = {}): Session {
  const last = notes[notes.length - 1];
  const {
    start = new Date(2026, 0, 5, 18),
    id = `simulated-${start.getTime()}`,
    label = '',
    toleranceCents = DEFAULT_SETTINGS.toleranceCents,
    a4Hz = DEFAULT_SETTINGS.a4Hz,
    temperament,
    key = null,
    leftOut = false,
    activeMs = last ? last.startMs + last.durationMs : 0,
  } = occasion;

  const session = withNotes(newSession(id, start, {toleranceCents, a4Hz, temperament}), notes);
  const end = new Date(start.getTime() + activeMs);
  return {
    ...session,
    state: 'completed',
    endedAt: end.toISOString(),
    stamp: end.getTime(),
    label,
    key,
    leftOut,
    listenedMs: activeMs,
    activeMs,
    soundingMs: session.scoredMs,
  };
}

import {writeHistory} from '../../dev/writeHistory';
import {createMemoryStorage} from './memoryStorage';
import {newSession, withNotes} from '../../practice/sessions/session';
import {DEFAULT_SETTINGS} from '../../practice/sessions/settings';

export const noteOf = (midi: number, cents: number, startMs = 0) => ({
  startMs,
  durationMs: 200,
  midi,
  cents,
  confidence: 0.95,
});

/** A completed session of these notes, which ends a minute after it starts. */
export function sessionOf(id: string, start: Date, notes, fields = {}) {
  return {
    ...withNotes(newSession(id, start, DEFAULT_SETTINGS), notes),
    state: 'completed',
    endedAt: new Date(start.getTime() + 60_000).toISOString(),
    stamp: start.getTime() + 60_000,
    listenedMs: 60_000,
    activeMs: 60_000,
    ...fields,
  };
}

/** One-note sessions `s0`, `s1`, … an hour apart, as `writeHistory` takes them. */
export const shortHistory = (count: number) =>
  Array.from({length: count}, (_, index) => {
    const notes = [noteOf(69, 3)];
    return {session: sessionOf(`s${index}`, new Date(2026, 0, 1, index), notes), notes};
  });

export async function storageWith(history) {
  const storage = createMemoryStorage();
  await writeHistory(storage, typeof history === 'number' ? shortHistory(history) : history);
  return storage;
}

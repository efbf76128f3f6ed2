import fc from 'fast-check';
import {spreadCents, sumTotals} from '../../practice/statistics/noteTotals';
import {MAX_LISTENED_MS, newSession, withNotes} from '../../practice/sessions/session';
import {playedSession} from '../../synth/playedSession';
import {simulateNotes} from '../../synth/player';
import {createRandom} from '../../synth/random';
import {simulateStudent} from '../../synth/student';

test('the plain player plays 300 notes over 20 names, scattered by 8 cents', () => {
  const random = createRandom(1);
  const sessions = Array.from({length: 50}, () => playedSession(simulateNotes(random)));
  const rows = sessions.flatMap(session => session.noteTotals);
  expect(sessions.every(session => session.noteCount === 300)).toBe(true);
  expect(new Set(rows.map(row => row.midi)).size).toBe(20);
  expect(spreadCents(sumTotals(rows))).toBeCloseTo(8, 0);
});

test('a featured note is played exactly as often as asked, with its habit', () => {
  const notes = simulateNotes(createRandom(2), {
    featured: {midi: 78, times: 15},
    habit: note => (note.midi === 78 ? 12 : 0),
  });
  expect(notes).toHaveLength(300);
  expect(notes.filter(note => note.midi === 78).map(note => note.cents)).toEqual(
    Array(15).fill(12),
  );
});

test('a played session has the figures that the app would have counted', () => {
  fc.assert(
    fc.property(fc.nat(1000), fc.integer({min: 5, max: 25}), (seed, toleranceCents) => {
      const notes = simulateNotes(createRandom(seed), {noteCount: 80, scatterCents: 25});
      const empty = newSession('a', new Date(), {toleranceCents, a4Hz: 440});
      const {noteTotals, sharpCount, scoredMs} = notes.reduce(
        (session, note) => withNotes(session, [note]),
        empty,
      );
      expect(playedSession(notes, {toleranceCents})).toMatchObject({
        noteTotals,
        sharpCount,
        scoredMs,
      });
    }),
    {seed: 1, numRuns: 30},
  );
});

test('a student history is in order, ends before now and may end with a very long session', () => {
  const now = new Date(2027, 0, 6, 0, 30);
  const {sessions} = simulateStudent({sessionCount: 40, now, lastNoteCount: 20_000});
  const starts = sessions.map(session => session.startedAt);
  expect(new Set(starts).size).toBe(40);
  expect(starts).toEqual([...starts].sort());
  expect(starts[39] < now.toISOString()).toBe(true);
  expect(sessions[39].noteCount).toBe(20_000);
  expect(sessions[39].activeMs).toBeLessThan(MAX_LISTENED_MS);
});

test('a student history falls on the same days at any time of day', () => {
  const daysAt = (hour: number) =>
    simulateStudent({sessionCount: 10, now: new Date(2027, 0, 6, hour, 30)}).sessions.map(
      session => session.localDay,
    );
  expect(daysAt(0)).toEqual(daysAt(23));
});

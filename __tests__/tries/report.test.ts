import {digestSchema, packDigest, analyseSession} from '../../practice/analysis';
import {concludeSession} from '../../practice/sessions/conclude';
import {reportOf} from '../../practice/report';
import {MOST_NOTES_READ_ON_OPENING, unpackReport} from '../../practice/report/stored';
import {finish} from '../../practice/steps';
import {playedSession} from '../../synth/playedSession';
import {playShiftTries} from '../../synth/placePupils';
import {simulateNotes} from '../../synth/player';
import {createRandom} from '../../synth/random';
import * as v from 'valibot';

const sessionOf = notes => concludeSession(playedSession(notes), notes);

describe('a long session', () => {
  // Four run-throughs of a long piece, and then a shift.
  const piece = simulateNotes(createRandom(1), {noteCount: 800});
  const from = (fromMs, some) => some.map(note => ({...note, startMs: note.startMs + fromMs}));
  const notes = [
    ...[0, 1, 2, 3].flatMap(round => from(round * 400_000, piece)),
    ...from(1_600_000, playShiftTries(createRandom(1), [-40, -35, -40, -35, -40], 3)),
  ];
  const session = sessionOf(notes);

  test('stores the report that its notes give, in a few kilobytes', () => {
    const {report} = v.parse(digestSchema, JSON.parse(JSON.stringify(packDigest(session.digest))));
    const fresh = reportOf(session, finish(analyseSession(session, notes)));
    expect(fresh.outline.tries.map(({number}) => number)).toEqual([1, 2, 3, 4]);
    expect(fresh.findings).not.toEqual([]);
    expect(unpackReport(report)).toEqual(JSON.parse(JSON.stringify(fresh)));
    expect(report.length).toBeLessThan(4000);
  });

  test.each(['', 'null', '{}', '[1]', session.digest.report.slice(0, -9)])(
    'reads its notes again if that is damaged (%#)',
    text => expect(unpackReport(text)).toBeNull(),
  );
});

test('a shorter one stores none', () => {
  const notes = simulateNotes(createRandom(1), {noteCount: MOST_NOTES_READ_ON_OPENING});
  expect(sessionOf(notes).digest.report).toBeUndefined();
});

test.each([0, 1])('a session of which %i notes could be loaded has a report', count => {
  const notes = simulateNotes(createRandom(1), {noteCount: 20});
  const session = playedSession(notes);
  const {noteCount, outline} = reportOf(
    session,
    finish(analyseSession(session, notes.slice(0, count))),
  );
  expect([noteCount, outline.endMs, outline.tries]).toEqual([count, session.listenedMs, []]);
});

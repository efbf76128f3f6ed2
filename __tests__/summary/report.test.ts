import {analyseSession} from '../../practice/analysis';
import {reportOf} from '../../practice/report';
import {finish} from '../../practice/steps';
import {playedSession} from '../../synth/playedSession';
import {simulateNotes} from '../../synth/player';
import {createRandom} from '../../synth/random';

test.each([0, 1])('a session of which %i notes could be loaded has a report', count => {
  const notes = simulateNotes(createRandom(1), {noteCount: 20});
  const session = playedSession(notes);
  const {noteCount, outline} = reportOf(
    session,
    finish(analyseSession(session, notes.slice(0, count))),
  );
  expect([noteCount, outline.endMs, outline.tries]).toEqual([count, session.listenedMs, []]);
});

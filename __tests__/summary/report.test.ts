import {reachIn} from '../../charts/timeline/view';
import {analyseSession} from '../../practice/analysis';
import {whyNoAdvice} from '../../practice/report/advice';
import {chartsOf} from '../../practice/report/charts';
import {timelineOf} from '../../practice/report/timeline';
import {finish} from '../../practice/steps';
import {playedSession} from '../../synth/playedSession';
import {simulateNotes} from '../../synth/player';
import {createRandom} from '../../synth/random';

test.each([0, 1])('a session of which %i notes could be loaded has charts', count => {
  const notes = simulateNotes(createRandom(1), {noteCount: 20});
  const session = playedSession(notes);
  const analysis = finish(analyseSession(session, notes.slice(0, count)));
  const {played, endMs, tries} = finish(chartsOf(session, analysis)).timeline;
  expect([played.length, endMs, tries]).toEqual([count, session.listenedMs, []]);
});

test.each([
  [{cents: 3}, [-25, 25]],
  [{cents: 32}, [-25, 50]],
  [{cents: 0, landedCents: -60}, [-75, 25]],
])("the timeline's scale reaches notes at %j", (how, reach) => {
  const heard = simulateNotes(createRandom(1), {noteCount: 20});
  const analysis = finish(analyseSession(playedSession(heard), heard));
  const notes = analysis.notes.map(note => ({...note, landedCents: null, ...how}));
  const {lowCents, highCents} = finish(timelineOf({...analysis, notes}, 0));
  expect([lowCents, highCents]).toEqual(reach);
});

test('one wild note and one long tail widen the scale only close up', () => {
  const heard = simulateNotes(createRandom(1), {noteCount: 300});
  const analysis = finish(analyseSession(playedSession(heard), heard));
  const wild = {100: {cents: 44}, 101: {midi: 71, landedCents: -60}};
  const notes = analysis.notes.map((note, at) => ({
    ...note,
    cents: 0,
    landedCents: null,
    ...wild[at],
  }));
  const data = finish(timelineOf({...analysis, notes}, 0));
  const reachUpTo = (last: number) =>
    reachIn(data, {fromMs: heard[95].startMs, toMs: heard[last].startMs});
  expect([99, 105, 299].map(reachUpTo)).toEqual([
    [-25, 25],
    [-60, 44],
    [-25, 25],
  ]);
});

test.each([
  [{noteCount: 300}, undefined, 'none'],
  [{noteCount: 300}, 'fixed', 'none'],
  [{noteCount: 300}, 'persists', 'task'],
  [{noteCount: 30}, 'persists', 'task'],
  [{noteCount: 30}, 'unheard', 'tooFew'],
  [{noteCount: 300, maskedMs: 2, scoredMs: 1}, undefined, 'tooFew'],
])('with %j and a task that is %s, no advice is explained as %s', (session, result, why) => {
  expect(whyNoAdvice(session, {taskReport: result && {result}})).toBe(why);
});

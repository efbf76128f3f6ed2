import {execFileSync} from 'node:child_process';
import {localDayOf} from '../../practice/calendar/localDay';
import {finish} from '../../practice/steps';
import {latestDaysOf, rangeWithATrend, trendsOf} from '../../practice/trends';
import {noteReportOf} from '../../practice/trends/noteReport';
import {times} from '../../synth/stories';
import {simulateStudent} from '../../synth/student';
import {D_MAJOR_MIDIS, leaning, off, played, trendsOver} from '../support/practiceHistories';
import {sessionOn} from '../support/sessionOn';

const now = new Date('2027-01-06T20:00');
const today = localDayOf(now);
const trends = (sessions, {range = 'all'} = {}) =>
  finish(trendsOf(sessions, [], {range, pieceId: null, today}));

test('no session gives no points and no weeks, and one gives no line', () => {
  expect(trends([])).toMatchObject({dated: [], weeks: []});
  expect(trends([], {range: 30}).weeks).toEqual([]);
  expect(trends([sessionOn('2027-01-06T10:00')]).accuracy.runs[0].line).toEqual([]);
});

test('sessions of one day share its width, and days lie at their true distance', () => {
  const moments = ['2026-12-27T10:00', '2027-01-06T09:00', '2027-01-06T09:05'];
  const {dated} = trends(moments.map(time => sessionOn(time)));
  expect(dated.map(point => point.time - today)).toEqual([-9.5, 0.25, 0.75]);
});

test('a later session on an earlier day, after a flight west, is drawn on its own day', () => {
  const east = sessionOn('2027-01-06T01:00');
  const west = {...sessionOn('2027-01-06T12:00'), localDay: today - 1};
  expect(trends([east, west]).dated.map(point => point.session)).toEqual([west, east]);
});

test.each([
  ['Europe/Berlin', '2026-03-28', '2026-03-29', '2026-03-30'],
  ['America/New_York', '2026-10-31', '2026-11-01', '2026-11-02'],
  ['America/Santiago', '2026-09-05', '2026-09-06', '2026-09-07'],
])('the clock change in %s shifts no day or week', (zone, ...days) => {
  const moments = days.flatMap(day => [`${day}T00:30`, `${day}T23:30`]);
  // A running process can't change its time zone under Jest.
  const script = `
    const {sessionOn} = require('./__tests__/support/sessionOn');
    const sessions = ${JSON.stringify(moments)}.map(time => sessionOn(time, {activeMs: 1}));
    const today = sessions[5].localDay;
    const steps = require('./practice/trends').trendsOf(sessions, [], {range: 7, pieceId: null, today});
    const {dated, weeks} = require('./practice/steps').finish(steps);
    console.log(JSON.stringify([dated.map(p => p.time - today), weeks.map(w => w.activeMs)]));`;
  const output = execFileSync('node', ['-r', 'tsx/cjs', '-e', script], {
    env: {...process.env, TZ: zone},
  });
  expect(JSON.parse(output)).toEqual([
    [-1.75, -1.25, -0.75, -0.25, 0.25, 0.75],
    [4, 2],
  ]);
});

describe('minutes a week', () => {
  const minutes = ({weeks}) => weeks.map(week => week.activeMs / 60_000);
  const history = [
    sessionOn('2026-11-03T10:00', {activeMs: 300_000}),
    sessionOn('2026-12-07T10:00', {activeMs: 600_000}),
    sessionOn('2026-12-29T10:00', {activeMs: 1_200_000}),
  ];

  test('idle weeks count, up to this one', () => {
    expect(minutes(trends(history))).toEqual([5, 0, 0, 0, 0, 10, 0, 0, 20, 0]);
  });

  test('a week that the range cuts is shown whole', () => {
    expect(minutes(trends(history, {range: 30}))).toEqual([10, 0, 0, 20, 0]);
  });

  test('weeks before the first session are not idle ones', () => {
    expect(minutes(trends(history.slice(2), {range: 90}))).toEqual([20, 0]);
  });
});

test('a period reaches back until it holds a trend', () => {
  const sessions = ['2026-11-20T10:00', '2026-11-22T10:00', '2031-01-01T10:00'].map(time =>
    sessionOn(time),
  );
  const days = latestDaysOf(sessions, {pieceId: null, today});
  expect(rangeWithATrend(days, 30, today)).toBe(90);
  expect(rangeWithATrend(days, 30, today + 90)).toBe('all');
  expect(rangeWithATrend(days.slice(1), 7, today)).toBeUndefined();
});

test.each([7, 'all'])('a session dated in the future changes nothing in the range %s', range => {
  const sessions = played(times(21, day => leaning({73: -18}, {day: day < 20 ? day : 900})));
  const [without, withIt] = [
    trendsOver(sessions.slice(0, 20), 0, {range}),
    trendsOver(sessions, 19 - 900, {range}),
  ];
  expect(withIt).toEqual(without);
  expect(finish(noteReportOf(withIt)).changes).toHaveLength(1);
});

test("one piece's charts and time are its own part of each session", () => {
  const parts = played(
    times(12, at =>
      at % 2
        ? off(20, {piece: 'Bruch', day: (at - 1) / 2, activeMs: 60_000})
        : off(4, {day: at / 2}),
    ),
  );
  const sessions = parts.flatMap((part, at) =>
    at % 2 ? [] : {...part, pieces: [...part.pieces, ...parts[at + 1].pieces]},
  );
  const {meanAbsCents, weeks, pieces} = trendsOver(sessions, 0, {pieceId: 'Bruch'});
  expect(meanAbsCents.points.map(({value}) => value > 12)).toEqual(Array(6).fill(true));
  expect(weeks.map(week => week.activeMs)).toEqual([360_000]);
  expect(pieces.map(piece => piece.pieceId)).toEqual(['Bruch']);
});

test("a piece's then and now are not compared across tolerances", () => {
  const sessions = played(times(9, day => off(15, {toleranceCents: day < 5 ? 10 : 20})));
  expect(trendsOver(sessions).pieces[0].accuracies).toEqual([100, 100]);
});

test("a piece's then and now are not compared once an off hand passes for the tuning", () => {
  const flat = leaning(Object.fromEntries(D_MAJOR_MIDIS.map(midi => [midi, -20])));
  const sessions = played(
    times(9, day => (day < 6 ? flat : {...flat, habit: note => note.errorCents - 20})),
  );
  const [then, latest] = trendsOver(sessions).pieces[0].accuracies;
  expect(Math.abs(latest - then)).toBeLessThan(10);
});

test('a session that was mostly masked is left out', () => {
  const sessions = played(times(4, () => ({noteCount: 40})));
  sessions[2] = {...sessions[2], maskedMs: 2 * sessions[2].scoredMs};
  expect(trendsOver(sessions)).toEqual(trendsOver(sessions.filter((_, at) => at !== 2)));
});

test('a piece that was put aside and taken up again has two stints, and one of a day comes last', () => {
  const sessions = played([...[0, 1, 7, 20, 22].map(day => ({day})), {day: 23, piece: 'Bruch'}]);
  const [{stints, firstDay: start}, last] = trendsOver(sessions).pieces;
  expect(stints.map(({firstDay, lastDay}) => [firstDay - start, lastDay - start])).toEqual([
    [0, 7],
    [20, 22],
  ]);
  expect(last.pieceId).toBe('Bruch');
});

test('a pupil who labels nothing is shown the same weak place in every range', () => {
  const {sessions: history, pieces} = simulateStudent({sessionCount: 30, now});
  const placeIn = (range, pieceId = null) => {
    const period = finish(trendsOf(history, pieces, {range, pieceId, today}));
    return finish(noteReportOf(period)).advice.find(({kind}) => kind === 'place');
  };
  const place = placeIn('all');
  expect(place).toMatchObject({midi: 86, isShift: true, over: 'days'});
  expect([placeIn(7), placeIn(90, place.pieceId)]).toEqual([place, place]);
  const other = history.at(-1).pieces.find(({pieceId}) => pieceId !== place.pieceId);
  expect(placeIn(90, other.pieceId)?.pieceId).not.toBe(place.pieceId);
});

import {getISOWeek} from 'date-fns/getISOWeek';
import fc from 'fast-check';
import {historyItems, SORT_ORDERS} from '../../practice/history/historyList';
import {dateOfDay, localDayOf} from '../../practice/calendar/localDay';
import {sessionsInRange} from '../../practice/history/range';
import {sessionAccuracy} from '../../practice/sessions/session';
import {groupByWeek} from '../../practice/history/weeks';
import {simulateStudent} from '../../synth/student';
import {sessionOn} from '../support/sessionOn';

const MINUTE_MS = 60_000;

describe('ranges', () => {
  const today = localDayOf(new Date('2027-01-06T00:05'));

  test.each([
    [7, '2026-12-31T00:00', '2026-12-30T23:59'],
    [30, '2026-12-08T00:00', '2026-12-07T23:59'],
    [90, '2026-10-09T00:00', '2026-10-08T23:59'],
  ])('the last %i days begin at %s', (range, first, justBefore) => {
    const inside = sessionOn(first);
    expect(sessionsInRange([sessionOn(justBefore), inside], range, today)).toEqual([inside]);
  });

  test('a session dated tomorrow is never hidden, and "all" hides nothing', () => {
    const sessions = [sessionOn('1999-01-01T10:00'), sessionOn('2027-01-07T10:00')];
    expect(sessionsInRange(sessions, 7, today)).toEqual([sessions[1]]);
    expect(sessionsInRange(sessions, 'all', today)).toEqual(sessions);
  });
});

describe('weeks', () => {
  test('a week runs from Monday to Sunday, across the new year', () => {
    const times = ['2026-12-27T23:59', '2026-12-28T00:00', '2027-01-03T23:59', '2027-01-04T00:00'];
    const weeks = [...groupByWeek(times.map(time => sessionOn(time))).values()];
    expect(weeks.map(week => [getISOWeek(dateOfDay(week.monday)), week.sessions.length])).toEqual([
      [52, 1],
      [53, 2],
      [1, 1],
    ]);
  });

  test('a week adds up minutes, and its accuracy counts every note alike', () => {
    const [week] = groupByWeek([
      sessionOn('2027-01-04T10:00', {cents: [30], activeMs: MINUTE_MS}),
      sessionOn('2027-01-05T10:00', {cents: Array(9).fill(0), activeMs: 20 * MINUTE_MS}),
    ]).values();
    expect(week.activeMs).toBe(21 * MINUTE_MS);
    expect(sessionAccuracy(week)).toBe(90);
  });

  test('a session that is left out is listed, and not counted', () => {
    const [week] = groupByWeek([
      sessionOn('2027-01-04T10:00', {cents: [30], activeMs: MINUTE_MS, leftOut: true}),
      sessionOn('2027-01-05T10:00', {cents: [0], activeMs: 20 * MINUTE_MS}),
    ]).values();
    expect(week.sessions).toHaveLength(2);
    expect([week.activeMs, sessionAccuracy(week)]).toEqual([20 * MINUTE_MS, 100]);
  });
});

describe('sort', () => {
  const sessions = [
    sessionOn('2026-12-30T10:00', {id: 'a', cents: [0, 20], activeMs: 3 * MINUTE_MS}),
    sessionOn('2027-01-04T10:00', {id: 'b', cents: [0], activeMs: MINUTE_MS}),
    sessionOn('2027-01-04T11:00', {id: 'c', cents: [20], activeMs: 2 * MINUTE_MS}),
    sessionOn('2027-01-05T10:00', {id: 'd', cents: [0, 20], activeMs: MINUTE_MS}),
  ];

  test.each([
    ['newest', '#dcb#a'],
    ['oldest', '#a#bcd'],
    ['mostInTune', 'bdac'],
    ['leastInTune', 'cdab'],
    ['longest', 'acdb'],
  ])('%s gives %s, where # is a week heading', (order, expected) => {
    const items = historyItems(Object.freeze(sessions), order);
    expect(items.map(item => item.session?.id ?? '#').join('')).toBe(expected);
  });

  test('every order lists each session exactly once', () => {
    const student = simulateStudent({sessionCount: 20, now: new Date(2027, 0, 6)});
    fc.assert(
      fc.property(
        fc.subarray(student.sessions),
        fc.constantFrom(...SORT_ORDERS),
        (history, order) => {
          const listed = historyItems(history, order).flatMap(item => item.session?.id ?? []);
          expect(listed.sort()).toEqual(history.map(session => session.id).sort());
        },
      ),
      {seed: 1, numRuns: 30},
    );
  });
});

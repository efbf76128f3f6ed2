import fc from 'fast-check';
import {noteOf, sessionOf} from '../support/storedSessions';
import {archived, begunAt, edited, newGoal, resumed} from '../../practice/goals/goal';
import {settleEach} from '../../practice/goals/goalOutcome';
import {progressOfEach} from '../../practice/goals/goalProgress';
import {localDayOf} from '../../practice/calendar/localDay';
import {accuracyPercent} from '../../practice/statistics/noteTotals';
import {finish} from '../../practice/steps';

// Monday 28 December 2026 begins an ISO week that runs into the new year.
const at = (dayOfWeek: number, hour = 18, minute = 0) =>
  new Date(2026, 11, 27 + dayOfWeek, hour, minute);
const day = (dayOfWeek: number) => localDayOf(at(dayOfWeek));

/** Made on Tuesday at noon. */
const goalOf = terms =>
  newGoal('goal', at(2, 12), {
    metric: 'accuracy',
    target: 80,
    noteScope: null,
    deadline: null,
    ...terms,
  });
const notes = (count: number, cents: number, midi = 69) => Array(count).fill(noteOf(midi, cents));
const played = (start: Date, heard, minutes = 1) =>
  sessionOf(start.toISOString(), start, heard, {activeMs: minutes * 60_000});
const settleGoal = (goal, sessions, today) => settleEach([goal], sessions, today)[0];
const progressOf = (goal, sessions, today) =>
  finish(progressOfEach([goal], sessions, today)).get(goal);
const statusAfter = (goal, sessions, today = day(3)) => settleGoal(goal, sessions, today).status;

test.each([
  ['accuracy', 80, [...notes(8, 0), ...notes(2, 20)], 'met'],
  ['accuracy', 80.1, [...notes(8, 0), ...notes(2, 20)], 'active'],
  ['accuracy', 66.7, [...notes(2, 0), ...notes(1, 20)], 'met'],
  ['meanAbsCents', 7.5, [...notes(1, -7), ...notes(1, 8)], 'met'],
  ['meanAbsCents', 7.4, [...notes(1, -7), ...notes(1, 8)], 'active'],
  ['meanAbsCents', 7.5, [...notes(2, 7.5), ...notes(1, 7.6)], 'met'],
  ['meanAbsCents', 1, notes(1, 0), 'met'],
])('%s of %d is judged on the figure that the Summary shows', (metric, target, heard, status) => {
  expect(statusAfter(goalOf({metric, target}), [played(at(3), heard)])).toBe(status);
});

test('the first good session completed after the goal was made meets it', () => {
  const sessions = [at(1), at(3), at(4)].map(start => played(start, notes(5, 0)));
  expect(progressOf(goalOf({}), sessions.slice(0, 1), day(3))).toEqual({kind: 'noSession'});
  expect(settleGoal(goalOf({}), sessions, day(4))).toMatchObject({
    status: 'met',
    metAt: sessions[1].endedAt,
    metBySessionId: sessions[1].id,
  });
});

test.each([
  ['leftOut', {}, {leftOut: true}],
  ['masked', {}, {maskedMs: 50_000}],
  ['late', {deadline: '2026-12-29'}, {}],
  ['earlier', begunAt(+at(4)), {}],
  ['inactive', resumed(archived(goalOf({}), +at(2)), +at(4)), {}],
])('a session that did not count gives its reason: %s', (reason, ofGoal, ofSession) => {
  const goal = {...goalOf({}), ...ofGoal};
  const sessions = [played(at(1), notes(5, 0)), {...played(at(3), notes(5, 0)), ...ofSession}];
  expect(progressOf(goal, sessions, day(2))).toEqual({kind: 'notCounted', reason});
  expect(statusAfter(goal, sessions, day(2))).toBe('active');
});

test('a masked session adds its minutes to the week, and one that is left out does not', () => {
  const sessions = [
    {...played(at(2), notes(5, 0), 20), leftOut: true},
    {...played(at(3), notes(5, 0), 30), maskedMs: 50_000},
  ];
  const statusWith = target => statusAfter(goalOf({metric: 'weeklyMinutes', target}), sessions);
  expect([30, 31].map(statusWith)).toEqual(['met', 'active']);
});

test.each([
  ['a new deadline keeps an active goal’s progress', 'active', {deadline: '2027-02-01'}, 50],
  ['a new target does not', 'active', {target: 70}, undefined],
  ['nor does a new deadline for a missed goal', 'missed', {deadline: '2027-02-01'}, undefined],
])('%s', (_, status, change, value) => {
  const goal = {...goalOf({}), status};
  const sessions = [played(at(3), [...notes(5, 0), ...notes(5, 30)])];
  const changed = edited(goal, {...goal, ...change}, +at(4));
  expect(progressOf(changed, sessions, day(4)).value).toBe(value);
});

test('a scope counts only its own notes, ends included, and needs 20 in one session', () => {
  const goal = goalOf({noteScope: {minMidi: 81, maxMidi: 88}});
  const outside = [...notes(50, 30, 80), ...notes(50, 30, 89)];
  const few = [at(3), at(4)].map(start => played(start, [...outside, ...notes(19, 0, 81)]));
  expect(statusAfter(goal, few)).toBe('active');
  expect(progressOf(goal, few, day(4))).toEqual({kind: 'tooFewNotes', noteCount: 19});
  expect(
    statusAfter(goal, [played(at(3), [...outside, ...notes(19, 0, 81), ...notes(1, 0, 88)])]),
  ).toBe('met');
});

test('progress is the best session, in the direction of the metric', () => {
  const sessions = [played(at(3), [...notes(1, 0), ...notes(1, 40)]), played(at(4), notes(2, 12))];
  expect(progressOf(goalOf({}), sessions, day(4))).toMatchObject({value: 50, fraction: 0.625});
  expect(progressOf(goalOf({metric: 'meanAbsCents', target: 6}), sessions, day(4))).toMatchObject({
    value: 12,
    fraction: 0.5,
  });
});

test('a deadline includes its day, and no later session', () => {
  const goal = goalOf({deadline: '2026-12-30'});
  expect(settleGoal(goal, [], day(3))).toBe(goal);
  expect(statusAfter(goal, [played(at(4, 0), notes(1, 0))], day(4))).toBe('missed');
  const pastMidnight = played(at(3, 23, 59), notes(1, 0));
  expect(statusAfter({...goal, status: 'missed'}, [pastMidnight], day(4))).toBe('met');
});

describe('weekly minutes', () => {
  const goal = goalOf({metric: 'weeklyMinutes', target: 60});
  const minutes = (start: Date, count: number) => played(start, notes(1, 0), count);

  test('add up from Monday to Sunday, across the new year and from before the goal', () => {
    expect(statusAfter(goal, [minutes(at(1, 0), 30), minutes(at(7, 23), 30)])).toBe('met');
    expect(statusAfter(goal, [minutes(at(1, 0), 30), minutes(at(7, 23), 29.49)])).toBe('active');
  });

  test('are shown and judged as History rounds them', () => {
    const sessions = [minutes(at(3), 29.9), minutes(at(4), 29.7)];
    expect(progressOf(goal, sessions, day(4))).toMatchObject({value: 60, fraction: 1});
    expect(statusAfter(goal, sessions)).toBe('met');
  });

  test('start again each Monday', () => {
    const sessions = [minutes(at(7, 23), 45), minutes(at(8, 0), 15)];
    expect(statusAfter(goal, sessions)).toBe('active');
    expect(progressOf(goal, sessions, day(9))).toMatchObject({value: 15, fraction: 0.25});
  });

  test('that were reached before the goal was made wait for the next session', () => {
    expect(statusAfter(goal, [minutes(at(1), 90)])).toBe('active');
    expect(statusAfter(goal, [minutes(at(1), 90), minutes(at(3), 1)])).toBe('met');
  });
});

test('many goals at once are each scored on the notes of their own scope', () => {
  const midi = fc.integer({min: 55, max: 100});
  const heard = fc.array(fc.tuple(midi, fc.integer({min: -500, max: 500})), {minLength: 100});
  const scope = fc.tuple(midi, midi).map(ends => ends.sort((a, b) => a - b));
  fc.assert(
    fc.property(fc.array(heard, {minLength: 1}), fc.array(scope), (history, scopes) => {
      const sessions = history.map((pairs, index) =>
        played(
          at(3, 9, index),
          pairs.map(([note, tenths]) => noteOf(note, tenths / 10)),
        ),
      );
      const goals = scopes.map(([minMidi, maxMidi]) => goalOf({noteScope: {minMidi, maxMidi}}));
      const expected = scopes.map(([least, most]) => {
        const scores = history
          .map(pairs => pairs.filter(([note]) => note >= least && note <= most))
          .filter(pairs => pairs.length >= 20)
          .map(pairs =>
            accuracyPercent(
              pairs.filter(([, tenths]) => Math.abs(tenths) <= 100).length,
              pairs.length,
            ),
          );
        return scores.length > 0 ? Math.max(...scores) : undefined;
      });
      const progress = finish(progressOfEach(goals, sessions, day(3)));
      expect(goals.map(goal => progress.get(goal).value)).toEqual(expected);
    }),
    {seed: 1, numRuns: 50},
  );
});

test('a scoped goal is met by the first good session while it was active, whatever came before', () => {
  const session = fc.record({
    count: fc.integer({min: 15, max: 25}),
    cents: fc.integer({min: 1, max: 12}),
  });
  const minute = fc.nat(12);
  fc.assert(
    fc.property(fc.array(session, {maxLength: 12}), minute, minute, (history, pausedAt, pause) => {
      const sessions = history.map(({count, cents}, index) =>
        played(at(3, 9, 2 * index), [...notes(count, cents), ...notes(30, 0, 60)]),
      );
      const stampBefore = index => (sessions[index]?.stamp ?? at(4).getTime()) - 1;
      const goal = {
        ...goalOf({metric: 'meanAbsCents', target: 4, noteScope: {minMidi: 69, maxMidi: 70}}),
        activeSpans: [
          {after: 0, until: stampBefore(pausedAt)},
          {after: stampBefore(pausedAt + pause), until: null},
        ],
      };
      const counted = history
        .map((each, index) => ({...each, index}))
        .filter(({index}) => index < pausedAt || index >= pausedAt + pause);
      const scored = counted.filter(({count}) => count >= 20);

      const first = scored.find(({cents}) => cents <= 4);
      expect(settleGoal(goal, sessions, day(3)).metBySessionId).toBe(
        first ? sessions[first.index].id : null,
      );
      const progress = progressOf(goal, sessions, day(3));
      if (scored.length > 0) {
        expect(progress.value).toBe(Math.min(...scored.map(({cents}) => cents)));
      } else if (counted.length > 0) {
        expect(progress.noteCount).toBe(Math.max(...counted.map(({count}) => count)));
      } else {
        expect(progress.kind).toBe(history.length > 0 ? 'notCounted' : 'noSession');
      }
    }),
    {seed: 1, numRuns: 200},
  );
});

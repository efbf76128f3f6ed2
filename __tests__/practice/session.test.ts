import fc from 'fast-check';
import {labelKey, tidyLabel} from '../../practice/sessions/label';
import {dateOfDay, localDayOf, weekStartOf} from '../../practice/calendar/localDay';
import {newSession, sessionAccuracy, withNotes} from '../../practice/sessions/session';
import {DEFAULT_SETTINGS} from '../../practice/sessions/settings';

const sessionOf = notes =>
  notes.reduce(
    (session, note) => withNotes(session, [{midi: 69, durationMs: 100, ...note}]),
    newSession('id', new Date(0), DEFAULT_SETTINGS),
  );

test('the tolerance itself is in tune, and accuracy has one decimal', () => {
  const session = sessionOf([{cents: 10}, {cents: -10}, {cents: 10.1}]);
  expect([sessionAccuracy(session), session.sharpCount]).toEqual([66.7, 1]);
});

test('totals are exact, so the order of the notes never changes them', () => {
  const note = fc.record({
    midi: fc.integer({min: 55, max: 100}),
    cents: fc.integer({min: -500, max: 500}).map(tenths => tenths / 10),
  });
  fc.assert(
    fc.property(fc.array(note, {minLength: 1, maxLength: 200}), notes => {
      const session = sessionOf(notes);
      expect(sessionOf([...notes].reverse())).toEqual(session);
      expect(session.meanAbsCents).toBeCloseTo(
        notes.reduce((sum, {cents}) => sum + Math.abs(cents), 0) / notes.length,
        9,
      );
    }),
    {seed: 1},
  );
});

test('a local day names its date, and its week begins on the Monday before', () => {
  fc.assert(
    fc.property(
      fc.date({min: new Date(2000, 0), max: new Date(2100, 0), noInvalidDate: true}),
      date => {
        const day = localDayOf(date);
        expect(dateOfDay(day).toDateString()).toBe(date.toDateString());
        expect(day - weekStartOf(day)).toBe((date.getDay() + 6) % 7);
      },
    ),
    {seed: 1},
  );
});

test('labels are tidied, cut between characters, and matched whatever their case or width', () => {
  expect(tidyLabel('  Bach &\n <Co> ')).toBe('Bach & <Co>');
  expect(tidyLabel('🎻'.repeat(70))).toBe('🎻'.repeat(60));
  expect(['kreutzer 2 ', 'Ｋｒｅｕｔｚｅｒ　２'].map(labelKey)).toEqual([
    labelKey('Kreutzer 2'),
    'kreutzer 2',
  ]);
});

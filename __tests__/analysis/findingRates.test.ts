import {PUPILS_WITH_HABIT, PUPILS_WITHOUT_HABIT, ratesOf} from '../../synth/habits';

const [NO_HABIT, ...ROUGHER] = PUPILS_WITHOUT_HABIT;
const [ONE_SHARP_NOTE, ...OTHER_HABITS] = PUPILS_WITH_HABIT;

describe.each([1, 2, 3])('seed %i', seed => {
  test('one note played 15 times, 12 cents off, is named at least 95 % of the time', () => {
    expect(ratesOf(ONE_SHARP_NOTE, 600, seed).named).toBeGreaterThanOrEqual(0.95);
  });

  test('a player with no habit gets any finding in at most 5 % of sessions', () => {
    expect(ratesOf(NO_HABIT, 600, seed).extra).toBeLessThanOrEqual(0.05);
  });
});

// Fewer sessions, so these bounds leave room for the luck of the draw. The bench has the rates.
test.each(ROUGHER)('chance is seldom named: $name', pupil => {
  expect(ratesOf(pupil, 150, 4).extra).toBeLessThanOrEqual(0.08);
});

test.each(OTHER_HABITS)('a habit is named, and little else: $name', pupil => {
  const {named, extra} = ratesOf(pupil, 80, 5);
  expect(named).toBeGreaterThanOrEqual(0.8);
  expect(extra).toBeLessThanOrEqual(0.12);
});

import {PUPILS_WITH_HABIT, PUPILS_WITHOUT_HABIT, ratesOf} from '../../synth/habits';
import {mostByLuck} from '../support/rates';

const [NO_HABIT, ...ROUGHER] = PUPILS_WITHOUT_HABIT;
const [ONE_SHARP_NOTE, ...OTHER_HABITS] = PUPILS_WITH_HABIT;

test('one note played 15 times, 12 cents off, is named 95 % of the time', () => {
  expect(1 - ratesOf(ONE_SHARP_NOTE, 400, 1).named).toBeLessThan(mostByLuck(0.05, 400));
});

test('a player with no habit gets a finding in 3 % of sessions', () => {
  expect(ratesOf(NO_HABIT, 400, 2).extra).toBeLessThan(mostByLuck(0.03, 400));
});

test.each(ROUGHER)('chance is seldom named: $name', pupil => {
  expect(ratesOf(pupil, 40, 3).extra).toBeLessThan(mostByLuck(0.05, 40));
});

test.each(OTHER_HABITS)('a habit is named, and little else: $name', pupil => {
  const {named, extra} = ratesOf(pupil, 25, 4);
  expect(1 - named).toBeLessThan(mostByLuck(0.15, 25));
  expect(extra).toBeLessThan(mostByLuck(0.12, 25));
});

import {createWords} from '../../format/words';
import {DEFAULT_SETTINGS} from '../../practice/sessions/settings';

const {moment} = createWords('en', DEFAULT_SETTINGS);
const JANUARY_4 = Date.UTC(2027, 0, 4) / 86_400_000;

test.each([
  ['2027-01-03T19:30:00.000Z', 13 * 60, 'Mon 4 Jan 2027, 08:30'],
  ['2027-01-05T07:45:00.000Z', -8 * 60, 'Mon 4 Jan 2027, 23:45'],
  ['2027-01-03T18:15:00.000Z', 5 * 60 + 45, 'Mon 4 Jan 2027, 00:00'],
])('%s at an offset of %d is shown as the player saw it', (startedAt, utcOffsetMinutes, shown) => {
  expect(moment({startedAt, localDay: JANUARY_4, utcOffsetMinutes}, true)).toBe(shown);
});

test('with no stored offset, a time that would name another day is left out', () => {
  const shownFor = (start: Date) =>
    moment({startedAt: start.toISOString(), localDay: JANUARY_4, utcOffsetMinutes: null}, true);
  expect(shownFor(new Date(2027, 0, 4, 8, 30))).toBe('Mon 4 Jan 2027, 08:30');
  expect(shownFor(new Date(2027, 0, 3, 19, 30))).toBe('4 Jan 2027');
});

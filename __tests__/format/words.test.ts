import {createWords} from '../../format/words';
import {localDayOf} from '../../practice/calendar/localDay';
import {DEFAULT_SETTINGS} from '../../practice/sessions/settings';
import {newSession} from '../../practice/sessions/session';

const wordsOf = (language, settings = {}) =>
  createWords(language, {...DEFAULT_SETTINGS, ...settings});
const english = wordsOf('en');

test.each([
  ['en', {}, 'G3 A4 A♯4 B4 C5 D♯5'],
  ['en', {spelling: 'flats'}, 'G3 A4 B♭4 B4 C5 E♭5'],
  ['de', {}, 'G3 A4 Ais4 H4 C5 Dis5'],
  ['de', {spelling: 'flats'}, 'G3 A4 B4 H4 C5 Es5'],
  ['de', {noteNaming: 'letters'}, 'G3 A4 A♯4 B4 C5 D♯5'],
  ['it', {}, 'Sol3 La4 La♯4 Si4 Do5 Re♯5'],
  ['fr', {}, 'Sol3 La4 La♯4 Si4 Do5 Ré♯5'],
  ['pt-BR', {}, 'Sol3 Lá4 Lá♯4 Si4 Dó5 Ré♯5'],
  ['ru', {spelling: 'flats'}, 'соль3 ля4 си♭4 си4 до5 ми♭5'],
  ['ja', {noteNaming: 'german'}, 'G3 A4 Ais4 H4 C5 Dis5'],
])('note names in %s with %j', (language, settings, names) => {
  const {noteName} = wordsOf(language, settings);
  expect([55, 69, 70, 71, 72, 75].map(midi => noteName(midi)).join(' ')).toBe(names);
});

test('a black key has two spellings, and a spoken name', () => {
  expect([70, 71].map(midi => english.bothSpellings(midi))).toEqual(['A♯4/B♭4', 'B4']);
  const inFlats = createWords('en', {noteNaming: 'language', spelling: 'flats'});
  expect(inFlats.bothSpellings(70)).toBe('B♭4');
  expect([70, 71].map(midi => english.spokenNote(midi))).toEqual(['A sharp 4', 'B 4']);
});

test('numbers follow the language, and zero has no sign', () => {
  expect([english.number(2310), wordsOf('de').number(2310.25, 1)]).toEqual(['2,310', '2.310,3']);
  expect([17, -4, 0, -0.4, 0.4].map(cents => english.signed(cents))).toEqual([
    '+17',
    '−4',
    '0',
    '0',
    '0',
  ]);
});

test('a mean that is exactly halfway rounds up, as a goal judges it', () => {
  expect([11.1 / 6, -20.7 / 6].map(cents => english.number(cents, 1))).toEqual(['1.9', '−3.5']);
});

test.each([
  [0, '0:00', '0 s'],
  [59_999, '0:59', '59 s'],
  [761_000, '12:41', '13 min'],
  [3_599_000, '59:59', '1 h 0 min'],
  [10_800_000, '3:00:00', '3 h 0 min'],
])('%d ms is %s on the clock, and %s', (ms, clock, duration) => {
  expect([english.clock(ms), english.duration(ms).replace(/\s/g, ' ')]).toEqual([clock, duration]);
});

test('dates carry their year unless it is this one', () => {
  jest.useFakeTimers({now: new Date(2027, 0, 6)});
  const [now, before] = [new Date(2027, 0, 6, 18, 5), new Date(2026, 11, 31, 9, 0)];
  expect([now, before].map(date => english.moment(newSession('', date, DEFAULT_SETTINGS)))).toEqual(
    ['Wed 6 Jan, 18:05', 'Thu 31 Dec 2026, 09:00'],
  );
  expect([now, before].map(date => english.day(localDayOf(date)))).toEqual([
    '6 Jan',
    '31 Dec 2026',
  ]);
  jest.useRealTimers();
});

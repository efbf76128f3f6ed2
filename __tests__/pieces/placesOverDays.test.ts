import {range} from 'd3-array';
import {randomNormal} from 'd3-random';
import {fixedPlaceSentence, placeSentences} from '../../format/places';
import {createWords} from '../../format/words';
import {isOpenString} from '../../practice/music/fingerboard';
import {placesOf} from '../../practice/places';
import {DEFAULT_SETTINGS} from '../../practice/sessions/settings';
import {finish} from '../../practice/steps';
import {diaryOf, overDaysRates} from '../../synth/diary';
import {createRandom} from '../../synth/random';
import {composeStudy} from '../../synth/repertoire';
import {mostByLuck} from '../support/rates';
import {played} from '../support/takes';

const words = createWords('en', DEFAULT_SETTINGS);
const STUDY = composeStudy(createRandom(1), 62, false, 120);
const [START, END] = [STUDY.slice(0, 60).join(' '), STUDY.slice(60).join(' ')];
const TUNING = '69 69 62 62 55 55 76 76 |';

const off = (text: string, cents: number) =>
  text.replace(/\d+/g, `$&${cents < 0 ? '' : '+'}${cents}`);
const shift = (cents: number) => `78 81 79 83 ${off('86 90 86', cents)} 81`;
const inStudy = (place: string) => `${TUNING} ${START} ${place} ${END}`;
const times = (count: number, text: string) => Array(count).fill(text);

function sessionsOf(days: string[], scatterCents = 5) {
  const error = randomNormal.source(createRandom(1))(0, scatterCents);
  const withError = note => ({
    ...note,
    cents: note.cents + (isOpenString(note.midi) ? 0 : error()),
  });
  return diaryOf(days.map(text => played(text).map(withError))).sessions;
}

const placesIn = sessions => finish(placesOf(sessions, sessions.at(-1).analysis));

function told(sessions) {
  const {weak, fixed} = placesIn(sessions);
  return [
    ...weak.map(place => placeSentences(place, words, words.bothSpellings, 'Study').observation),
    ...fixed.map(place => fixedPlaceSentence(place, words, words.bothSpellings, 'Study')),
  ]
    .join(' ')
    .replace(/\s/g, ' ');
}

const SHORT = inStudy(shift(-30));
const CLEAN = inStudy(shift(0));

describe('a place that goes wrong once a day', () => {
  test.each([
    [shift(-30), 'the shift up to D6 falls short'],
    [shift(30), 'the shift up to D6 goes too far'],
    [`74 76 ${off('79', -30)} 78 74`, 'the jump from E5 to G5 falls short'],
    [`79 78 ${off('71', 30)} 69 74`, /the jump from F.*5 to B4 falls short/],
    [`74 76 ${off('78 79 81 83 81 79 78 79 81 79', 25)} 76`, /the passage from F.*5 is too high/],
  ])('is named: %s', (place, fault) => {
    const sentence = told(sessionsOf(times(5, inStudy(place))));
    expect(sentence).toMatch(fault);
    expect(sentence).toMatch(/^Study: [^.]*, 5 days running\.$/);
  });

  test('is shown where it was played, and is found without the notes too', () => {
    const sessions = sessionsOf(times(4, SHORT));
    const starts = played(SHORT).flatMap(({cents, startMs}) => (cents ? [startMs] : []));
    const place = {midis: [86, 90, 86], sessionId: 'day3', pieceId: sessions[0].pieces[0].pieceId};
    expect(placesIn(sessions).weak).toMatchObject([
      {...place, spans: [{fromMs: starts[0], toMs: starts[2]}]},
    ]);
    expect(finish(placesOf(sessions)).weak).toMatchObject([place]);
  });

  test('is not hidden by one that errs the other way on the same notes', () => {
    const sentence = told(sessionsOf(times(5, `${SHORT} ${shift(30)} 74 71 67`)));
    expect(sentence).toMatch('D6 falls short');
    expect(sentence).toMatch('D6 goes too far');
  });

  test('is shown first in its own copy of a repeat, though today the others miss too', () => {
    const thrice = (cents: number) =>
      inStudy([cents, cents, -30].map(by => `74 71 67 73 ${shift(by)} 76 72 66 71`).join(' '));
    const [{over, spans}] = placesIn(sessionsOf([...times(4, thrice(0)), thrice(-25)])).weak;
    const fromMs = played(thrice(-25)).find(({cents}) => cents === -30).startMs;
    expect([over, spans.length, spans[0].fromMs]).toEqual(['days', 3, fromMs]);
  });

  test.each([
    ['in a piece that is played twice', times(4, `${SHORT} | ${SHORT}`), '4 days running'],
    ['on more days than are compared', times(12, SHORT), 'on 10 of 10 days'],
    ['with one good day', [SHORT, SHORT, SHORT, CLEAN, SHORT], 'on 4 of 5 days'],
    [
      'with notes lost in it',
      ['86-30 ', '90-30 ', '83 ', '', ''].map(lost => inStudy(shift(-30).replace(lost, ''))),
      '5 days running',
    ],
    [
      'though it is drilled',
      times(4, `${SHORT} | ${times(5, shift(-30)).join(' | ')}`),
      '4 days running',
    ],
    [
      'in the second of two like passages',
      range(5).map(
        day =>
          `${CLEAN} ${STUDY.slice(0, 60)
            .filter((_, at) => at !== 9 * day)
            .join(' ')} ${shift(-30)} 74 71 67`,
      ),
      '5 days running',
    ],
    [
      'in one copy of a repeat, though on other days a halt went back over the copy before it',
      range(5).map(day => {
        const copy = (cents: number) => `74 71 67 73 ${shift(cents)} 76 72 66 71`;
        return inStudy(`${copy(0)} ${day < 4 ? `| ${copy(0)} ` : ''}${copy(-30)} ${copy(0)}`);
      }),
      '5 days running',
    ],
    [
      'though a wrong note in it errs the other way',
      [...times(4, SHORT), SHORT.replace('90-30', '88+35')],
      '5 days running',
    ],
  ])('is named %s', (_, days, often) => {
    expect(told(sessionsOf(days))).toBe(`Study: the shift up to D6 falls short, ${often}.`);
  });
});

describe('no place is made of', () => {
  const everywhere = (pattern: RegExp, cents: number) =>
    inStudy('').replace(pattern, midi => off(midi, cents));
  const flatHand = everywhere(/\b(?!55|62|69|76)\d+/g, -22);
  test.each([
    ['two days', times(2, SHORT)],
    ['two bad days in six', [SHORT, CLEAN, CLEAN, CLEAN, CLEAN, SHORT]],
    ['misses to both sides', range(6).map(day => inStudy(shift(day % 2 ? 30 : -30)))],
    ['a note that is flat everywhere', times(6, everywhere(/73/g, -30))],
    ['a hand that is flat everywhere', times(6, flatHand)],
    [
      'such a hand on a day with no open string',
      [...times(6, flatHand), off(`${START} ${END}`, -22)],
    ],
  ])('%s', (_, days) => expect(told(sessionsOf(days))).toBe(''));

  test.each([
    ['sessions of one day', () => ({localDay: 4})],
    ['sessions that were left out', at => ({leftOut: at < 3})],
    ['days over a month ago', at => ({localDay: at < 3 ? at : 40 + at})],
  ])('%s', (_, change) => {
    expect(
      told(sessionsOf(times(5, SHORT)).map((session, at) => ({...session, ...change(at)}))),
    ).toBe('');
  });
});

describe('a weak place is followed', () => {
  const FIXED = 'Study: the shift up to D6 is in tune now.';

  test('and is told as fixed once', () => {
    const sessions = sessionsOf([...times(5, SHORT), CLEAN, CLEAN]);
    expect([told(sessions.slice(0, -1)), told(sessions)]).toEqual([FIXED, '']);
  });

  test('until a second day shows that it is fixed', () => {
    const sessions = sessionsOf([...times(5, SHORT), inStudy(shift(-9)), CLEAN], 0);
    expect([told(sessions.slice(0, -1)), told(sessions)]).toEqual(['', FIXED]);
  });

  test.each([
    [-30, 'persists'],
    [-15, 'better'],
    [-45, 'worse'],
  ])('to %i cents: %s', (cents, outcome) => {
    const {followed, fixed} = placesIn(sessionsOf([...times(5, SHORT), inStudy(shift(cents))], 2));
    expect([followed.map(place => place.outcome), fixed]).toEqual([[outcome], []]);
  });
});

test('over untidy weeks, the weak shift is found, and chance gives no place', () => {
  expect(1 - overDaysRates(8, 1, 10, true).named).toBeLessThan(mostByLuck(0.03, 8));
  expect(overDaysRates(8, 1, 14, false).extra).toBeLessThan(mostByLuck(0.03, 8));
});

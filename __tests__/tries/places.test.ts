import fc from 'fast-check';
import {placeSentences} from '../../format/places';
import {createWords} from '../../format/words';
import {landingPercents, landingsOf} from '../../practice/analysis/landings';
import {analyseSession} from '../../practice/analysis';
import {DEFAULT_SETTINGS, LANGUAGES} from '../../practice/sessions/settings';
import {finish} from '../../practice/steps';
import {
  placeFindingsIn,
  placeRatesOf,
  playShiftTries,
  PUPILS_WITH_NO_PLACE,
  PUPILS_WITH_PLACE,
} from '../../synth/placePupils';
import {PLAIN_TERMS} from '../../synth/player';
import {createRandom} from '../../synth/random';
import {played} from '../support/takes';

function sentencesOf(notes, language = 'en') {
  const words = createWords(language, DEFAULT_SETTINGS);
  return placeFindingsIn(notes).map(finding => {
    const {observation, advice} = placeSentences(finding, words, words.bothSpellings);
    return `${observation} ${advice}`.replace(/\u00a0/g, ' ');
  });
}

const tries = (passage: (mark: string) => string, marks: string[]) =>
  played(marks.map(passage).join(' | '));
const shift = mark => `74 78 81 83 86${mark} 85${mark} 86${mark} 88${mark}`;
const TUNE = mark => `67 71 74 72 71${mark} 67 66 64 66 67 71 79`;

describe('a weak place', () => {
  test('is named from three tries', () => {
    expect(sentencesOf(playShiftTries(createRandom(1), [-34, -20, -3], 0))).toEqual([
      'The shift up to D6 falls short, in 2 of 3 tries. The last try was in tune: repeat that one.',
    ]);
  });

  test.each([
    [shift, ['-34', '-20', '-3'], /^The shift up to D6 falls short, in 2 of 3 tries/],
    [
      mark => `${shift(mark)} 81 79 78 74 73 74`,
      ['+25', '+25', '+0', '+25'],
      /^The shift up to D6 goes too far, in 3 of 4 tries\. Shift slowly/,
    ],
    [TUNE, Array(5).fill('-25'), /^The B4 in one place is too low, in 5 of 5 tries\. Play slowly/],
  ])('is told by its move and its side', (passage, marks, sentence) => {
    expect(sentencesOf(tries(passage, marks))).toEqual([expect.stringMatching(sentence)]);
  });

  test.each([
    ['one slip', tries(shift, ['-34', '+0', '+0'])],
    ['misses on both sides', tries(shift, ['-25', '+25'])],
    ['a miss within the tolerance', tries(shift, ['-9', '-9', '-9'])],
    ['a fault that was mended long ago', tries(shift, ['-30', '-30', ...Array(6).fill('+0')])],
    [
      'a wrong note',
      tries(mark => TUNE('').replace('72', mark), ['72', '73-30', '73-30', '72', '72']),
    ],
  ])('is not made of %s', (_, notes) => {
    expect(sentencesOf(notes)).toEqual([]);
  });
});

describe('landings', () => {
  test('split the fingered notes that were long enough to tell', () => {
    const notes = played('71<+4 73<-30 74+2<-25 78-22<-24 79 69<-30 81+14<+3');
    expect(landingsOf(finish(analyseSession(PLAIN_TERMS, notes)))).toEqual({
      landed: 2,
      corrected: 2,
      stayedOff: 1,
    });
    expect(landingsOf(finish(analyseSession(PLAIN_TERMS, played('71 73 74'))))).toBeNull();
  });

  test('have percentages that add up', () => {
    fc.assert(
      fc.property(fc.nat(500), fc.nat(500), fc.integer({min: 1, max: 500}), (a, b, c) => {
        const {landed, corrected, stayedOff} = landingPercents({
          landed: a,
          corrected: b,
          stayedOff: c,
        });
        expect(landed + corrected + stayedOff).toBe(100);
        expect(Math.abs(corrected - (100 * b) / (a + b + c))).toBeLessThanOrEqual(1);
      }),
      {seed: 1},
    );
  });

  const landing = (text: string) => text.replace(/(^| )(\d+)(?= |$)/g, '$1$2<0');
  test.each([
    [
      TUNE('').replace(/\d+/g, '$&<-35'),
      /^Your fingers land 35 cents flat, and then slide into tune \(48 of 48\)/,
    ],
    [landing(TUNE('').replace('79', '79<-30')), /^B4 → G5 lands 30 cents flat before .*\(4 of 4\)/],
    [landing(TUNE('').replace(/66/g, '66<+24')), /^F♯4 lands 24 cents sharp before .*\(8 of 8\)/],
  ])('that are bad are named though every note ends in tune', (text, sentence) => {
    const notes = played(Array(4).fill(text).join(' | '));
    expect(sentencesOf(notes)).toEqual([expect.stringMatching(sentence)]);
  });
});

test.each(LANGUAGES)('%s has whole sentences for them', language => {
  const slides = played(TUNE('').replace(/\d+/g, '$&<-35'));
  const sentences = [tries(shift, ['-34', '-20', '-3']), slides].flatMap(notes =>
    sentencesOf(notes, language),
  );
  expect(sentences).toHaveLength(2);
  expect(sentences.join()).not.toMatch(/{{|passages\.|undefined|NaN/);
});

test('players with no weak place are told of one in at most 1.5 % of sessions', () => {
  const rates = PUPILS_WITH_NO_PLACE.filter(({name}) => name !== 'a long session').map(
    pupil => placeRatesOf(pupil, 6, 5000).extra,
  );
  expect(rates.reduce((sum, rate) => sum + rate) / rates.length).toBeLessThanOrEqual(0.015);
});

test.each(PUPILS_WITH_PLACE.filter(({name}) => !name.endsWith('scatter 9')))(
  '$name: named nine times in ten',
  pupil => expect(placeRatesOf(pupil, 10, 5000).named).toBeGreaterThanOrEqual(0.9),
);

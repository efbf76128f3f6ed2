import {mean} from 'd3-array';
import {LEAN_STORIES, leanShares} from '../../synth/leans';
import {verdictShares} from '../../synth/progress';
import {PUPILS_WHO_CHANGE, PUPILS_WHO_STAY} from '../../synth/pupils';
import {story, times} from '../../synth/stories';
import {STORIES_OF_CHANGE} from '../../synth/storiesOfChange';
import {STORIES_OF_NO_CHANGE} from '../../synth/storiesOfNoChange';

// Each bound lies over three standard errors from the rate that `npm run bench -- verdict` measures.
const rateOf = (stories, figure, histories, sharesOf = verdictShares) =>
  mean(stories, (each, seed) => sharesOf(each, histories, seed)[figure]);

test.each(PUPILS_WHO_CHANGE)('a pupil who $name is told so', pupil => {
  expect(rateOf([pupil], 'named', 25)).toBeGreaterThanOrEqual(84);
});

test.each(PUPILS_WHO_STAY)('a pupil who $name is seldom told of a change', pupil => {
  expect(rateOf([pupil], 'falseChange', 25)).toBeLessThanOrEqual(20);
});

test('a change of ten points is named nine times in ten', () => {
  expect(rateOf(STORIES_OF_CHANGE, 'named', 7)).toBeGreaterThanOrEqual(90);
});

test('luck, spells and freak days are seldom taken for a change', () => {
  expect(rateOf(STORIES_OF_NO_CHANGE, 'falseChange', 12)).toBeLessThanOrEqual(7);
});

test('five days seldom line up into a change', () => {
  const uneven = story([], 'uneven', () => times(5, () => ({dayToDayVariation: 0.2})));
  expect(rateOf([uneven], 'falseChange', 400)).toBeLessThanOrEqual(3);
});

test('ninety flat days are steady nine times in ten', () => {
  const flat = story([], 'flat', () => times(90, () => ({})));
  expect(rateOf([flat], 'steady', 100)).toBeGreaterThanOrEqual(90);
});

test("a note's lean is told rightly", () => {
  const moving = LEAN_STORIES.filter(({truth}) => truth.length > 0);
  expect(rateOf(moving, 'named', 15, leanShares)).toBeGreaterThanOrEqual(78);
  expect(rateOf(LEAN_STORIES, 'falseChange', 12, leanShares)).toBeLessThanOrEqual(5);
});

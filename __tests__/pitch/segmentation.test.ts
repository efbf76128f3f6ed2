import {cutContour} from '../../pitch/notes/segmentation';
import {entryOverOpenString} from '../../pitch/notes/openStrings';
import {areTwoNotes, firstStepOf} from '../../pitch/notes/steps';
import {firstStrokeOf} from '../../pitch/notes/strokes';
import {clamp} from '../../practice/statistics/clamp';
import {contourOf, vibrato} from './made';

const SWAY = {pitch: vibrato(20)};

test.each([
  ['a dip of 8 dB', true, [3, {db: -28}], {}],
  ['a dip of 4 dB', false, [3, {db: -24}], {}],
  ['a dip of 4 dB with a scratch', true, [3, {db: -24, inharmonicity: 9}], {}],
  ['a scratch with hardly a dip', false, [3, {db: -21, inharmonicity: 15}], {}],
  ['a deep dip that the room fills', true, [3, {db: -25, level: -45, loudest: -45}], {}],
  ['a lost pitch', false, [3, {db: -20.5, level: -Infinity, loudest: -Infinity}], {}],
  ['one hop without the candidate', false, [1, {db: -25, level: -Infinity, loudest: -45}], {}],
  ['a dropped buffer', false, [2, {db: -40, blank: 1}], {}],
  ['a longer silence', true, [5, {db: -40, blank: 1}], {}],
  ['a dip under another candidate', false, [3, {db: -28, loudest: -20}], {}],
  ['a dip of 8 dB under vibrato', false, [3, {db: -28}], SWAY],
  ['a dip of 20 dB under vibrato', true, [3, {db: -40}], SWAY],
  ['a dip of 8 dB in a rough note', false, [3, {db: -28, inharmonicity: 4}], {inharmonicity: 4}],
])('%s is a new stroke: %s', (_, isStroke, middle, around) => {
  expect(firstStrokeOf(contourOf([42, around], middle, [42, around])) > 0).toBe(isStroke);
});

test('a dip is measured from the usual level, and not from a swell beside it', () => {
  const swell = [5, {db: -12}];
  expect(firstStrokeOf(contourOf([40], swell, [3, {db: -21}], swell, [40]))).toBe(0);
});

test.each([
  ['a semitone', true, 6400, 6500],
  ['a correction', false, 6375, 6420],
  ['a wide vibrato', false, vibrato(60), vibrato(60)],
  ['a semitone under vibrato', true, vibrato(45), vibrato(45, 6500)],
])('%s is a step: %s', (_, isStep, before, after) => {
  expect(firstStepOf(contourOf([42, {pitch: before}], [42, {pitch: after}]), 84) > 0).toBe(isStep);
});

test('a step between two short notes under vibrato is found', () => {
  const at = firstStepOf(
    contourOf([22, {pitch: i => vibrato(12)(i) - 100 * clamp((i - 10) / 3, 0, 1)}]),
    22,
  );
  expect(Math.abs(at - 12)).toBeLessThanOrEqual(2);
});

test.each([
  [5865, 5935, true],
  [5875, 5925, false],
  [5935, 5965, true],
  [5947, 5975, false],
])('pitches of %d and %d cents are two notes: %s', (a, b, areTwo) => {
  expect(areTwoNotes(a, b)).toBe(areTwo);
});

describe('a contour', () => {
  function cut(contour, isOver: boolean) {
    const taken = [];
    cutContour(contour, isOver, ({centre}, isPart) =>
      taken.push(isPart ? 'part' : Math.round(centre)),
    );
    return taken;
  }

  test('is cut at each step and stroke, in order', () => {
    const contour = contourOf(
      [20],
      [8, {pitch: 6470}],
      [20, {pitch: 6600}],
      [3, {pitch: 6600, db: -40}],
      [20, {pitch: 6600}],
    );
    expect(cut(contour, true)).toEqual([6400, 6470, 6600, 6600]);
    expect([contour.count, contour.firstHop]).toEqual([0, 72]);
  });

  test('that still sounds is cut only with hindsight', () => {
    const stepped = hops => contourOf([40], [hops, {pitch: 6500}]);
    expect([cut(stepped(10), false), cut(stepped(30), false)]).toEqual([[], [6400]]);
  });

  test('is measured in parts before it outlasts the memory', () => {
    expect(cut(contourOf([245]), false)).toEqual(['part']);
  });
});

describe('over an open string', () => {
  const raisedCentsOf = contour => entryOverOpenString(contour, contour.count)?.raisedCents;

  test.each([
    ['beats and a new pitch', 0, {pitch: 6900}, {pitch: 6910, inharmonicity: 7}],
    ['a new pitch alone', undefined, {pitch: 6900}, {pitch: 6910}],
    ['beats alone', undefined, {pitch: 6900}, {pitch: 6900, inharmonicity: 7}],
    [
      'a click and a new pitch',
      undefined,
      {pitch: 6900},
      {pitch: 6910, inharmonicity: i => (i < 3 ? 7 : 1)},
    ],
    [
      'beats after a rough note',
      undefined,
      {pitch: 6900, inharmonicity: 3},
      {pitch: 6910, inharmonicity: 7},
    ],
    [
      'beats after a vibrato',
      undefined,
      {pitch: vibrato(10, 6900)},
      {pitch: 6905, inharmonicity: 7},
    ],
    ['beats on a stopped note', undefined, {pitch: 7100}, {pitch: 7110, inharmonicity: 7}],
  ])('%s is a note raised by %s cents', (_, raisedCents, before, after) => {
    expect(raisedCentsOf(contourOf([40, before], [30, after]))).toBe(raisedCents);
  });

  /** The harmonics that an overtone shares fall by so much a hop, and the others by 0.8 dB. */
  function dying(column: string, share: number, sharedFallDb: number) {
    const shared = i => share * 10 ** ((-sharedFallDb * i) / 40);
    const all = i => shared(i) + (1 - share) * 10 ** ((-0.8 * i) / 40);
    return {pitch: 6200, db: i => -20 + 40 * Math.log10(all(i)), [column]: i => shared(i) / all(i)};
  }

  test.each([
    ['the octave holds', 1200, 40, dying('evenShare', 0.5, 0)],
    ['the twelfth holds', 1200 * Math.log2(3), 40, dying('thirdShare', 0.3, 0)],
    ['the octave only dies more slowly', undefined, 40, dying('evenShare', 0.5, 0.3)],
    ['the harmonics are still finding their balance', undefined, 16, dying('evenShare', 0.5, 0)],
  ])('when %s, a note is raised by %s cents', (_, raisedCents, bowedHops, then) => {
    expect(raisedCentsOf(contourOf([bowedHops, {pitch: 6200}], [35, then]))).toBe(raisedCents);
  });
});

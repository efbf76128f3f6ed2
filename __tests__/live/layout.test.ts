import fc from 'fast-check';
import {createWords} from '../../format/words';
import {DEFAULT_SETTINGS, LANGUAGES} from '../../practice/sessions/settings';
import {placeNames} from '../../screens/live/dotNames';
import {fitLine, fitParagraph, fitParagraphs} from '../../screens/live/fit';
import {layOut} from '../../screens/live/layout';
import {layOutStage} from '../../screens/live/stageLayout';
import {remarkOn, wordFor} from '../../screens/live/wording';

const SLACK_DP = 0.01;
const WORDS = LANGUAGES.map(language => createWords(language, DEFAULT_SETTINGS));

/** What is left under the header, down to a small phone that also shows a storage banner. */
const room = fc.oneof(
  fc.record({
    width: fc.integer({min: 320, max: 1024}),
    height: fc.integer({min: 380, max: 1300}),
    sideways: fc.constant(false),
  }),
  fc.record({
    width: fc.integer({min: 568, max: 1366}),
    height: fc.integer({min: 160, max: 960}),
    sideways: fc.constant(true),
  }),
);
const textScale = fc.integer({min: 80, max: 200}).map(percent => percent / 100);

const meet = (a, b) =>
  Math.min(a.left + a.width, b.left + b.width) - Math.max(a.left, b.left) > SLACK_DP &&
  Math.min(a.top + a.height, b.top + b.height) - Math.max(a.top, b.top) > SLACK_DP;

function expectApartWithin(parts, {left = 0, top = 0, width, height}) {
  parts.forEach((part, index) => {
    expect(Math.min(part.left - left, part.top - top, part.height)).toBeGreaterThan(-SLACK_DP);
    expect(part.left + part.width).toBeLessThan(left + width + SLACK_DP);
    expect(part.top + part.height).toBeLessThan(top + height + SLACK_DP);
    expect(parts.slice(index + 1).filter(other => meet(part, other))).toEqual([]);
  });
}

test('in any room, no part leaves it or meets another, and the buttons stay large enough', () => {
  fc.assert(
    fc.property(room, textScale, fc.constantFrom(...WORDS), (size, scale, words) => {
      const {glow, beforeStart, ...layout} = layOut(size, scale, size.sideways);
      expectApartWithin([layout.stage], glow);
      expectApartWithin([...Object.values(beforeStart), layout.counters, layout.buttons], size);
      expectApartWithin(Object.values(layout).filter(Boolean), size);
      expect(layout.buttons.height).toBeGreaterThanOrEqual(48);

      const {name, number, word, remark, panel, wordUnderPanel} = layOutStage(
        layout.stage,
        scale,
        words,
      );
      expectApartWithin([name, number, word, remark], layout.stage);
      expectApartWithin([panel, wordUnderPanel], layout.stage);
    }),
    {seed: 1, numRuns: 400},
  );
});

test('a phone on its side always shows the trace, and an upright one when the note has room', () => {
  for (const scale of [1, 2]) {
    expect(layOut({width: 568, height: 264}, scale, true).trace.height).toBeGreaterThanOrEqual(56);
  }
  expect(layOut({width: 320, height: 492}, 1, false).trace).toBeNull();
  expect(layOut({width: 375, height: 591}, 1, false).trace).not.toBeNull();
});

test('names under the dots never meet, and the note that was furthest off has one', () => {
  const dot = fc.record({
    name: fc.constantFrom('E5', 'соль♯4'),
    cents: fc.integer({min: -70, max: 70}),
  });
  fc.assert(
    fc.property(fc.array(dot, {maxLength: 12}), fc.integer({min: 12, max: 24}), (notes, sizeDp) => {
      const dots = notes.map((note, index) => ({
        ...note,
        middleDp: 22 * (index + 0.5),
        intonation: Math.abs(note.cents) > 10 ? 'flat' : 'inTune',
      }));
      const names = placeNames(dots, sizeDp, 264);
      expectApartWithin(
        names.map(name => ({...name, top: 0, height: 1})),
        {width: 264, height: 1},
      );
      const distances = list => list.map(({cents}) => Math.abs(cents));
      expect(Math.max(10, ...distances(names))).toBe(Math.max(10, ...distances(dots)));
      expect(Math.min(...distances(names))).toBeGreaterThan(10);
    }),
    {seed: 1},
  );
});

test('on the smallest screens every word and remark can be read, in every language', () => {
  const key = {signature: 5, mode: 'minor'};
  const [lower, upper] = [
    {midi: 68, spelled: 8},
    {midi: 78, spelled: -6},
  ];
  const plain = {
    ...upper,
    cents: 0,
    intonation: 'flat',
    isInKey: true,
    farOff: null,
    doubleStop: null,
  };
  const pitches = [
    {...plain, isInKey: false},
    ...['flat', 'sharp'].map(direction => ({...plain, farOff: {...lower, direction, finger: 2}})),
    ...[-25, 25].map(widerThanPureCents => ({
      ...plain,
      doubleStop: {lower, upper, widerThanPureCents},
    })),
  ];
  const displays = [
    ...pitches.map(pitch => ({pitch, hint: null})),
    ...['faint', 'masked', 'outOfRange', 67].map(hint => ({pitch: plain, hint})),
  ];
  const tooSmall = [];
  for (const [width, height] of [
    [320, 492],
    [568, 244],
  ]) {
    for (const scale of [1, 1.5, 2]) {
      for (const words of WORDS) {
        const {stage} = layOut({width, height}, scale, width > height);
        const {word, remark, remarkDp} = layOutStage(stage, scale, words);
        for (const display of displays) {
          const [feedback, text] = [wordFor(display.pitch, words), remarkOn(display, key, words)];
          const sizes = [fitLine(feedback, word, Infinity), fitParagraph(text, remark, remarkDp)];
          if (sizes[0] < 16 || sizes[1] < 13) {
            tooSmall.push(`${width} dp at ${scale}: ${feedback}, ${text}: ${sizes}`);
          }
        }
      }
    }
  }
  expect(tooSmall).toEqual([]);
});

test.each([
  [fitLine, '100.0 %', {width: 88, height: 60}, 19],
  [fitLine, '5', {width: 88, height: 30}, 24],
  [fitParagraph, '', {width: 88, height: 60}, 40],
  [fitParagraph, 'no no no', {width: 30, height: 200}, 21],
  [fitParagraph, '音音音音音音', {width: 60, height: 49}, 19],
])('%p sets %p in %j at %d', (fit, text, box, sizeDp) => {
  expect(fit(text, box, 40)).toBe(sizeDp);
});

test('fitted text survives being 5 % wider', () => {
  fc.assert(
    fc.property(fc.integer({min: 1, max: 30}), fc.integer({min: 100, max: 400}), (count, width) => {
      // Each of these characters is exactly one em wide.
      const text = '音'.repeat(count);
      expect(1.05 * count * fitLine(text, {width, height: 90}, 60)).toBeLessThan(width + SLACK_DP);
      const sizeDp = fitParagraph(text, {width, height: 90}, 60);
      const lines = Math.ceil(count / Math.floor((width + SLACK_DP) / (1.05 * sizeDp)));
      expect(1.22 * sizeDp * lines).toBeLessThanOrEqual(90);
    }),
    {seed: 1},
  );
});

test('a heading shrinks before the small print under it becomes too small', () => {
  const heading = {text: 'Heading', wantedDp: 60, leastDp: 20};
  const print = {text: 'print', wantedDp: 16, leastDp: 13};
  expect(fitParagraphs([heading, print], {width: 300, height: 50})).toEqual([27, 13]);
});

import fc from 'fast-check';
import {createWords} from '../../format/words';
import {DEFAULT_SETTINGS, LANGUAGES} from '../../practice/sessions/settings';
import {fitLine, fitParagraph} from '../../screens/live/fit';
import {layOut} from '../../screens/live/layout';
import {layOutStage} from '../../screens/live/stageLayout';
import {layOutStrip} from '../../screens/live/stripLayout';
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
      const layout = layOut(size, scale, size.sideways);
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

test('the trace goes before anything else has to shrink', () => {
  fc.assert(
    fc.property(room, textScale, (size, scale) => {
      const gauges = ({needle, strip, counters, buttons}) =>
        [needle, strip, counters, buttons].map(part => part.height);
      const layout = layOut(size, scale, size.sideways);
      fc.pre(layout.trace !== null);
      expect(gauges(layout)).toEqual(gauges(layOut({...size, height: 2000}, scale, size.sideways)));
    }),
    {seed: 1},
  );
  expect(layOut({width: 320, height: 492}, 1, false).trace).toBeNull();
  expect(layOut({width: 375, height: 591}, 1, false).trace).not.toBeNull();
});

test('names under the dots never meet, and grow with the text size', () => {
  fc.assert(
    fc.property(
      room,
      textScale,
      fc.double({min: 1.8, max: 3.8, noNaN: true}),
      (size, scale, nameEm) => {
        const {strip} = layOut(size, scale, size.sideways);
        const {turns, stepDp, nameDp, firstDp} = layOutStrip(strip, 12, nameEm, scale);
        expect(turns * stepDp).toBeGreaterThan(nameEm * nameDp);
        expect(2 * firstDp).toBeGreaterThanOrEqual(nameEm * nameDp);
        expect(nameDp).toBeGreaterThanOrEqual(Math.floor(4 + 6 * scale));
      },
    ),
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
    ...['faint', 'outOfRange', 67].map(hint => ({pitch: plain, hint})),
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
          const [verdict, {text}] = [wordFor(display.pitch, words), remarkOn(display, key, words)];
          const sizes = [fitLine(verdict, word, Infinity), fitParagraph(text, remark, remarkDp)];
          if (sizes[0] < 16 || sizes[1] < 13) {
            tooSmall.push(`${width} dp at ${scale}: ${verdict}, ${text}: ${sizes}`);
          }
        }
      }
    }
  }
  expect(tooSmall).toEqual([]);
});

test.each([
  [fitLine, '100.0 %', {width: 88, height: 60}, 20],
  [fitLine, '5', {width: 88, height: 30}, 24],
  [fitParagraph, '', {width: 88, height: 60}, 40],
  [fitParagraph, 'no no no', {width: 30, height: 200}, 23],
  [fitParagraph, '音音音音音音', {width: 60, height: 49}, 20],
])('%p sets %p in %j at %d', (fit, text, box, sizeDp) => {
  expect(fit(text, box, 40)).toBe(sizeDp);
});

import {measurePitches} from '../../pitch/notes/centre';
import {segmentOf} from '../../pitch/notes/segment';
import {msAt} from '../../pitch/notes/contour';
import {spanOf} from '../../pitch/notes/span';
import {contourOf, series, vibrato} from './made';

describe('a span', () => {
  test.each([
    ['leaves out a faint start', [30, 49], contourOf([30, {db: -48}], [20])],
    ['takes in a soft end', [0, 29], contourOf([20], [10, {db: -35}])],
    ['leaves out a faint end', [0, 19], contourOf([20], [10, {db: -45}])],
    ['leaves out the echo of a beep', [0, 4], contourOf([5, {purity: 1}], [10, {db: -32}])],
    ['follows a diminuendo', [0, 199], contourOf([200, {db: i => -10 - 0.15 * i}])],
    ['follows a crescendo', [0, 199], contourOf([200, {db: i => -40 + 0.15 * i}])],
  ])('%s', (_, hops, contour) => {
    const {first, last} = spanOf(contour, contour.count);
    expect([first, last]).toEqual(hops);
  });

  test('has its edges where the sound entered the window, or at a cut', () => {
    const contour = contourOf([1, {db: -26}], [20]);
    const free = spanOf(contour, 21);
    expect(free.startMs).toBeCloseTo(msAt(contour, 0), 0);
    expect(Math.abs(free.endMs - msAt(contour, 20) - 15)).toBeLessThan(3);
    const cut = spanOf({...contour, restHops: 0}, 20);
    expect([cut.startMs, cut.endMs]).toEqual([msAt(contour, -0.5), msAt(contour, 19.5)]);
  });
});

describe('a segment is read without', () => {
  const NOTE = [4, {pitch: i => 6397 + 2 * i}];

  test.each([
    ['its attack', contourOf([1, {pitch: 6430, db: -25}], NOTE)],
    ['its release', contourOf(NOTE, [1, {pitch: 6430, db: -25}])],
    ['the hops in which it was hidden', contourOf(NOTE, [15, {pitch: 6430, db: -Infinity}], NOTE)],
  ])('%s', (_, contour) => {
    expect(segmentOf(contour, contour.count).centre).toBeCloseTo(6400);
  });
});

const contour = (...runs: number[][]) => measurePitches(new Float64Array(runs.flat()));

describe('the centre', () => {
  const lopsided = i => vibrato(40)(i) + 12 * Math.cos((2 * Math.PI * i) / 14) ** 2;

  test.each([
    ['of a cycle and a half of vibrato', 6400, [series(21, vibrato(30))]],
    ['of a wide vibrato that dwells on one side', 6400, [series(84, lopsided)]],
    ['after a long way to the note', 6400, [series(8, 6250), series(28, vibrato(20))]],
    [
      'of a short note with one bulge, which is no vibrato',
      6400,
      [series(5, 6400), series(7, i => vibrato(30, 6400, 16)(i + 1)), series(12, 6400)],
    ],
    ['of two pitches, held about as long', 6406, [series(4, 6400), series(5, 6410)]],
  ])('%s is %d', (_, centre, runs) => {
    expect(Math.abs(contour(...runs).centre - centre)).toBeLessThan(1);
  });

  test('of a wide vibrato is not drawn halfway to where it was before a correction', () => {
    const {centre} = contour(series(14, vibrato(40, 6370)), series(84, vibrato(40)));
    expect(Math.abs(centre - 6400)).toBeLessThan(4);
  });
});

test.each([
  ['after a shift has arrived', 6385, [series(8, i => 6305 + 10 * i), series(40, 6385)]],
  ['at the centre of a vibrato', 6400, [series(56, vibrato(8))]],
  [
    'after a shift that a vibrato runs against',
    6400,
    [series(70, i => vibrato(30)(i) - 15 * Math.max(0, 8 - i))],
  ],
  ['before a late vibrato', 6380, [series(7, 6380), series(56, vibrato(20))]],
])('the landing is read %s', (_, pitch, runs) => {
  expect(Math.abs(contour(...runs).landing.pitch - pitch)).toBeLessThan(1);
});

test('a landing near the centre has settled, and a short note has none', () => {
  expect(contour(series(56, vibrato(8))).landing.settleMs).toBe(0);
  expect(contour(series(14, 6400)).landing).toBeUndefined();
});

test.each([
  ['falls at once', true, i => -20 - 0.8 * i],
  ['falls as slowly as a piano', false, i => -20 - 0.3 * i],
  ['swells and falls, as a syllable does', false, i => -20 - 2 * Math.abs(i - 6)],
])('a sound that %s is plucked: %s', (_, isPlucked, db) => {
  expect(segmentOf(contourOf([18, {db}]), 18).isPlucked).toBe(isPlucked);
});

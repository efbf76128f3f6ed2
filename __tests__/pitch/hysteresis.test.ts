import {HOP_MS} from '../../pitch';
import {createHints} from '../../pitch/live/hints';
import {createHysteresis} from '../../pitch/live/hysteresis';

/** Holds each value for its number of milliseconds, and gives the result after each. */
function after(steps, feed) {
  let hop = 0;
  return steps.map(([value, ms]) => {
    let result;
    for (const end = hop + ms / HOP_MS; hop < end;) {
      result = feed(value, ++hop);
    }
    return result;
  });
}

function numbers(...steps) {
  const steady = createHysteresis(10);
  return after(steps, (cents, hop) => steady(hop * HOP_MS, 69, cents, hop, hop > 1));
}

function hints(...steps) {
  const hintFor = createHints();
  return after(steps, (reading, hop) => hintFor({kind: 'pitch', ...reading, atMs: hop * HOP_MS}));
}

test('a tremble of one cent waits, but a move shows at once', () => {
  expect(numbers([5, 10], [6, 50], [6, 100], [9, 10])).toEqual([5, 5, 6, 9]);
});

test('a colour stays for 100 ms, with the nearest number that has it', () => {
  expect(numbers([20, 30], [0, 30], [0, 60])).toEqual([20, 10.1, 0]);
});

test('hovering at the edge keeps the colour, but staying there or a correction changes it', () => {
  expect(numbers([5, 300], [11, 50], [11, 150], [30, 200], [4, 10])).toEqual([5, 10, 11, 30, 4]);
});

test.each([
  ['a new note has its own colour at once', 90, 72, 0],
  ['the note after a false start keeps its colour', 30, 72, 10.1],
])('%s', (_, afterMs, midi, cents) => {
  const steady = createHysteresis(10);
  steady(0, 69, 0, 1, false);
  steady(500, 71, 20, 1, true);
  expect(steady(500 + afterMs, midi, 0, 1, true)).toBe(cents);
});

test('a colour that came late in one note is not carried into the next', () => {
  const steady = createHysteresis(10);
  steady(0, 69, 9, 1, false);
  steady(100, 69, 12, 9, true);
  expect([steady(200, 69, 12, 18, true), steady(230, 71, 0, 1, true)]).toEqual([12, 0]);
});

test('"between" names the lower note from either side, and never flashes', () => {
  const settled = {midi: 78, cents: -12};
  expect(
    hints(
      [{midi: 77, cents: 39}, 400],
      [{midi: 77, cents: 40}, 250],
      [{midi: 78, cents: -44}, 20],
      [settled, 100],
      [settled, 400],
    ),
  ).toEqual([null, 77, 77, 77, null]);
});

test('a passing cause gives no hint, and a lasting one can be read after it ends', () => {
  const [faint, silent] = [{kind: 'faint'}, {kind: 'silent'}];
  expect(hints([faint, 100], [faint, 200], [silent, 1000], [silent, 400])).toEqual([
    null,
    'faint',
    'faint',
    null,
  ]);
});

test('a note that is shown but not scored says so, until a scored one is played', () => {
  expect(hints([{midi: 54, cents: 0}, 800], [{midi: 55, cents: 0}, 20])).toEqual([
    'outOfRange',
    null,
  ]);
});

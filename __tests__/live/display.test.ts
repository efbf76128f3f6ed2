import {HOP_MS} from '../../pitch';
import {createDisplay} from '../../screens/live/display';

/** Feeds each reading for its number of milliseconds, and gives the display after each. */
function show(steps, toleranceCents = 10) {
  const displayOf = createDisplay(toleranceCents);
  let atMs = 0;
  return steps.map(([reading, ms]) => {
    let display;
    for (const endMs = atMs + ms; atMs < endMs; atMs += HOP_MS) {
      display = displayOf({kind: 'pitch', ...reading, atMs});
    }
    return display;
  });
}
const hints = steps => show(steps).map(({hint}) => hint);

test.each([
  [10, 10, 'inTune'],
  [10.1, 11, 'sharp'],
  [-10.4, -11, 'flat'],
  [-0.3, 0, 'inTune'],
  [50, 50, 'sharp'],
])('%d cents shows as %d, %s', (cents, shown, intonation) => {
  expect(show([[{midi: 69, cents}, 10]])[0].pitch).toEqual({midi: 69, cents: shown, intonation});
});

test('a reading that looks the same is the same object, so nothing renders', () => {
  const [first, second] = show([
    [{midi: 69, cents: 3.1}, 10],
    [{midi: 69, cents: 2.8}, 10],
  ]);
  expect(second.pitch).toBe(first.pitch);
});

test('"between" names the lower note from either side, and goes once the finger settles', () => {
  expect(
    hints([
      [{midi: 77, cents: 39}, 400],
      [{midi: 77, cents: 40}, 400],
      [{midi: 78, cents: -44}, 20],
      [{midi: 78, cents: -36}, 100],
      [{midi: 78, cents: -12}, 20],
    ]),
  ).toEqual([null, 77, 77, 77, null]);
});

test('a passing cause gives no hint, and a lasting one can be read after it ends', () => {
  expect(
    hints([
      [{kind: 'faint'}, 100],
      [{kind: 'faint'}, 200],
      [{kind: 'silent'}, 1000],
      [{kind: 'silent'}, 400],
    ]),
  ).toEqual([null, 'faint', 'faint', null]);
});

test('a note that is shown but not scored says so, until a scored one is played', () => {
  expect(
    hints([
      [{midi: 54, cents: 0}, 400],
      [{midi: 55, cents: 0}, 20],
    ]),
  ).toEqual(['outOfRange', null]);
});

test('a tremble of one cent waits, but a move or a new verdict shows at once', () => {
  const steps = [
    [5, 10],
    [6, 50],
    [6, 100],
    [9, 10],
    [10, 10],
    [10.2, 10],
  ];
  const shown = show(steps.map(([cents, ms]) => [{midi: 69, cents}, ms]));
  expect(shown.map(({pitch}) => pitch.cents)).toEqual([5, 5, 6, 9, 9, 11]);
});

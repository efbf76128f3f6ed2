import fc from 'fast-check';
import {bestPair, bestRamp} from '../../practice/trends/joinpoints';
import {createRegression, heightOf} from '../../practice/trends/regression';

// prettier-ignore
const PIECES = [
  [[0, 2.31, 90], [1, 2.42, 120], [2, 2.28, 60], [4, 2.1, 150], [5, 2.02, 110], [7, 1.97, 80], [9, 2.2, 140]],
  [[1, 2.75, 70], [3, 2.6, 100], [4, 2.49, 130], [6, 2.33, 95], [8, 2.51, 40], [9, 2.62, 105]],
].map(piece => piece.map(([x, y, weight]) => ({x, y, weight})));

// From numpy.linalg.lstsq and inv (NumPy 2.4), on the weighted design with a column for each piece.
test.each([
  [[[0, 9, -0.211646154, 0.007489568]], 5.98086467],
  [[[2, 5, -0.261675122, 0.004565747]], 14.99729903],
  [
    [
      [1, 5, -0.383824957, 0.006301867],
      [7, 9, 0.221221977, 0.006275906],
    ],
    23.85030097,
  ],
])('the fit of %j agrees with NumPy', (ramps, explained) => {
  const fit = createRegression(PIECES, 10).fit(ramps.map(([from, to]) => ({from, to})));
  expect(fit).toEqual({
    explained: expect.closeTo(explained, 7),
    ramps: ramps.map(([from, to, size, variance]) => ({
      from,
      to,
      size: expect.closeTo(size, 8),
      variance: expect.closeTo(variance, 8),
    })),
  });
});

const regressionOf = (length, yOf) =>
  createRegression([Array.from({length}, (_, x) => ({x, y: yOf(x), weight: 1}))], length);

test('a step that falls between two pieces cannot be fitted', () => {
  const piece = first => [0, 1, 2].map(x => ({x: first + x, y: first, weight: 1}));
  expect(createRegression([piece(0), piece(3)], 6).fit([{from: 2, to: 3}])).toBeNull();
});

test('the search finds any clean ramp exactly', () =>
  fc.assert(
    fc.property(fc.integer({min: 2, max: 80}), fc.integer({min: 1, max: 35}), (from, length) => {
      const ramp = {from, to: from + length};
      const {ramps} = bestRamp(regressionOf(120, x => 3 * heightOf(ramp, x)));
      expect(ramps).toMatchObject([{...ramp, size: expect.closeTo(3, 6)}]);
    }),
    {seed: 1},
  ));

test('the search finds a clean relapse', () => {
  const shape = [
    {from: 5, to: 22},
    {from: 70, to: 71},
  ];
  const regression = regressionOf(90, x => heightOf(shape[1], x) - heightOf(shape[0], x));
  expect(bestPair(regression, bestRamp(regression).ramps[0]).ramps).toMatchObject(shape);
});

import fc from 'fast-check';
import {logLikelihoodOf} from '../../practice/trends/evidence';
import {withBestRamp} from '../../practice/trends/joinpoints';
import {createRegression, heightOf} from '../../practice/trends/regression';

// prettier-ignore
const PIECES = [
  [[0, 2.31, 90], [1, 2.42, 120], [2, 2.28, 60], [4, 2.1, 150], [5, 2.02, 110], [7, 1.97, 80], [9, 2.2, 140]],
  [[1, 2.75, 70], [3, 2.6, 100], [4, 2.49, 130], [6, 2.33, 95], [8, 2.51, 40], [9, 2.62, 105]],
].map(piece => piece.map(([x, y, weight]) => ({x, y, weight})));

// From numpy.linalg.lstsq (NumPy 2.4), on the weighted design with a column for each piece.
// prettier-ignore
test.each([
  [[[0, 9, -0.211646154]], 5.98086467],
  [[[2, 5, -0.261675122]], 14.99729903],
  [[[1, 5, -0.383824957], [7, 9, 0.221221977]], 23.85030097],
  [[[0, 1, 0.0331389], [2, 6, -0.41690146], [7, 9, 0.29220449]], 23.32907491],
])('the fit of %j agrees with NumPy', (ramps, explained) => {
  const regression = createRegression(PIECES, 10);
  const shape = ramps.map(([from, to]) => ({from, to}));
  expect(regression.explainedBy(shape)).toBeCloseTo(explained, 7);
  expect(regression.fit(shape)).toEqual(
    ramps.map(([from, to, size]) => ({from, to, size: expect.closeTo(size, 7)})),
  );
});

test('the residuals agree with NumPy', () => {
  const regression = createRegression(PIECES, 10);
  // prettier-ignore
  const ofSlots = [-0.2266759, 0.9165147, -0.4174591, -0.2991023, -0.9421761, -0.5476735, -1.2228342, -0.9142711, 0.3449403, 2.2466784];
  expect(regression.residualsOf(regression.fit([{from: 2, to: 5}]))).toMatchObject({
    ofSlots: ofSlots.map(residual => expect.closeTo(residual, 6)),
    withinSlots: expect.closeTo(0.20957401, 7),
  });
});

// From the full covariance matrix, with the scale found by scipy.optimize.minimize_scalar (SciPy 1.17).
test.each([
  [0, 0.1, -4.4412761],
  [0.4, 0.1, -3.6319684],
  [0.4, 2, -4.08584154],
])(
  'the likelihood at a correlation of %f and a least scale of %f agrees with SciPy',
  (correlation, leastScale, expected) => {
    const ofSlots = [1.2, 0.8, 1.5, -0.3, -1.1, -1.6, 0.4, -0.9];
    expect(
      logLikelihoodOf({ofSlots, withinSlots: 0, freedom: 7}, correlation, leastScale),
    ).toBeCloseTo(expected, 6);
  },
);

const regressionOf = (length, yOf) =>
  createRegression([Array.from({length}, (_, x) => ({x, y: yOf(x), weight: 1}))], length);

test('a step that falls between two pieces cannot be fitted', () => {
  const piece = first => [0, 1, 2].map(x => ({x: first + x, y: first, weight: 1}));
  const regression = createRegression([piece(0), piece(3)], 6);
  expect(regression.fit([{from: 2, to: 3}])).toEqual([{from: 2, to: 3, size: 0}]);
});

test('the search finds any clean ramp exactly', () =>
  fc.assert(
    fc.property(fc.integer({min: 2, max: 80}), fc.integer({min: 1, max: 35}), (from, length) => {
      const ramp = {from, to: from + length};
      const regression = regressionOf(120, x => 3 * heightOf(ramp, x));
      const ramps = regression.fit(withBestRamp(regression, []));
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
  expect(withBestRamp(regression, withBestRamp(regression, []))).toMatchObject(shape);
});

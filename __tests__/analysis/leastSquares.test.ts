import fc from 'fast-check';
import {LeastSquares} from '../../practice/statistics/LeastSquares';
import {RobustFit} from '../../practice/statistics/RobustFit';

const PRIOR_VARIANCES = [100, 400, 900];
const small = fc.integer({min: -3, max: 3});
const anyObservations = fc.array(
  fc.record({
    combination: fc.tuple(small, small, small).map(row => [...row.entries()]),
    cents: fc.integer({min: -50, max: 50}),
    noiseVariance: fc.integer({min: 1, max: 50}),
    usualVariance: fc.integer({min: 0, max: 20}),
    mayBeOutlier: fc.constant(true),
  }),
  {minLength: 1, maxLength: 12},
);
const solved = observations => new RobustFit(PRIOR_VARIANCES, observations);

test('the estimates solve the normal equations', () => {
  fc.assert(
    fc.property(anyObservations, observations => {
      const fit = solved(observations);
      PRIOR_VARIANCES.forEach((variance, unknown) => {
        const gradient = observations.reduce(
          (total, one) =>
            total +
            (one.combination[unknown][1] * (one.cents - fit.estimateOf(one.combination).cents)) /
              (one.noiseVariance + one.usualVariance),
          -fit.estimateOf([[unknown, 1]]).cents / variance,
        );
        expect(gradient).toBeCloseTo(0, 6);
      });
    }),
    {seed: 1},
  );
});

test('a mean of four is half as uncertain as one, and weight can be taken back', () => {
  const solution = new LeastSquares([1e6]);
  [1, 2, 3, 6, 40].forEach(value => solution.observe([[0, 1]], value, 1 / 4));
  solution.observe([[0, 1]], 40, -1 / 4);
  expect(solution.predict([[0, 1]])).toEqual({
    mean: expect.closeTo(3),
    variance: expect.closeTo(1),
  });
});

test('a departure is what a fit without that observation would give', () => {
  fc.assert(
    fc.property(anyObservations, ([first, ...others]) => {
      const predicted = solved(others).estimateOf(first.combination);
      expect(solved([first, ...others]).residualOf(first)).toEqual({
        cents: expect.closeTo(first.cents - predicted.cents, 3),
        standardError: expect.closeTo(
          Math.sqrt(predicted.standardError ** 2 + first.noiseVariance),
          3,
        ),
      });
    }),
    {seed: 1},
  );
});

test('a third of the observations, however far off, hardly move the estimate', () => {
  fc.assert(
    fc.property(
      fc.array(small, {minLength: 6, maxLength: 6}),
      fc.array(fc.integer({min: 20, max: 90}), {maxLength: 3}),
      (near, far) => {
        const observations = [...near, ...far].map(cents => ({
          combination: [[0, 1]],
          cents,
          noiseVariance: 4,
          usualVariance: 5,
          mayBeOutlier: true,
        }));
        const fit = solved(observations);
        observations.forEach(() => [fit.step(observations), fit.step(observations)]);
        expect(observations.filter(one => fit.isOutlier(one)).map(one => one.cents)).toEqual(far);
        expect(Math.abs(fit.estimateOf([[0, 1]]).cents)).toBeLessThan(3.5);
      },
    ),
    {seed: 1},
  );
});

import fc from 'fast-check';
import {keptInside, labelWidthDp, sideBySide} from '../../charts/time/labels';

test('figures above a chart never overlap, nor leave it', () => {
  const anyLabel = fc.record({x: fc.nat(288), sizeDp: fc.integer({min: 20, max: 60})});
  fc.assert(
    fc.property(fc.array(anyLabel, {maxLength: 4}), unsorted => {
      const labels = unsorted.toSorted((a, b) => a.x - b.x);
      const edges = sideBySide(labels, 288).flatMap((centre, at) => [
        centre - labels[at].sizeDp / 2,
        centre + labels[at].sizeDp / 2,
      ]);
      expect([0, ...edges, 288]).toEqual([0, ...edges, 288].sort((a, b) => a - b));
    }),
    {seed: 1},
  );
});

test('a figure with room stays above its day', () => {
  expect(sideBySide([{x: 100, sizeDp: 30}], 288)).toEqual([100]);
});

test('the last date of an axis is not cut, though it is mostly digits', () => {
  const drawnDp = 4 * 7.8 + 2 * 12;
  expect(keptInside(288, labelWidthDp('12月12日'), 288) + drawnDp / 2).toBeLessThanOrEqual(288);
});

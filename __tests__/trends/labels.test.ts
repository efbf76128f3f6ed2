import fc from 'fast-check';
import {sideBySide} from '../../charts/time/labels';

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

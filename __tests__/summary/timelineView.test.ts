import fc from 'fast-check';
import {placeNames, TAIL_DP} from '../../charts/timeline/placeNames';
import {isInView, spanOf, viewAround, viewAt, zoomed} from '../../charts/timeline/view';
import {outerTries} from '../../practice/report/timeline';
import {played} from '../support/takes';

const END_MS = 600_000;

test('however it is zoomed, the view stays within the session and holds the point', () => {
  const zoom = fc.tuple(
    fc.double({min: 0.01, max: 100, noNaN: true}),
    fc.integer({min: 1, max: 99}),
  );
  fc.assert(
    fc.property(fc.array(zoom), zooms => {
      let view = viewAt(0, 0, END_MS, END_MS);
      for (const [factor, percent] of zooms) {
        const atMs = view.fromMs + (percent / 100) * spanOf(view);
        view = zoomed(view, factor, atMs, END_MS);
        expect(view.fromMs >= 0 && view.toMs <= END_MS + 1e-6 && spanOf(view) > 1000).toBe(true);
        expect(isInView(atMs, view)).toBe(true);
      }
    }),
    {seed: 1},
  );
});

test.each(['71', '71 72 | 74 : 76 78 79 81 83 | | 84 86'])('each note of %s can be shown', text => {
  const notes = played(text);
  const endMs = notes.at(-1).startMs + 380;
  const hidden = notes.filter(
    ({startMs}) => !isInView(startMs, viewAround(notes, {fromMs: startMs, toMs: startMs}, endMs)),
  );
  expect(hidden).toEqual([]);
});

test('a long run is shown whole, with the note before and the note after', () => {
  const notes = played(Array.from({length: 40}, (_, i) => 55 + i).join(' '));
  const view = viewAround(notes, {fromMs: notes[10].startMs, toMs: notes[25].startMs}, END_MS);
  expect([5, 9, 26, 30].map(at => isInView(notes[at].startMs, view))).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

test('a name stays in the plot, and covers no dot, no tail and no other name', () => {
  const height = fc.integer({min: 12, max: 178});
  const dot = fc.record({
    name: fc.constantFrom('A4', 'соль♯5'),
    xDp: fc.integer({min: 46, max: 276}),
    yDp: height,
    tailYDp: fc.option(height),
  });
  fc.assert(
    fc.property(fc.array(dot, {maxLength: 18, size: 'max'}), dots => {
      const names = placeNames(dots, 288, 190);
      const points = [
        ...dots.flatMap(({xDp, yDp, tailYDp}) => [
          [xDp, yDp],
          [xDp - TAIL_DP, tailYDp ?? NaN],
        ]),
        ...names.flatMap(({left, top, right, bottom}) => [
          [left, top],
          [right, bottom],
        ]),
      ];
      for (const {left, top, right, bottom} of names) {
        expect(left >= 0 && right <= 288.01 && top >= 0 && bottom <= 190).toBe(true);
        expect(points.filter(([x, y]) => x > left && x < right && y > top && y < bottom)).toEqual(
          [],
        );
      }
    }),
    {seed: 1},
  );
});

test('the name of a note that slid down stands under it', () => {
  const [name] = placeNames([{name: 'A4', xDp: 100, yDp: 95, tailYDp: 40}], 288, 190);
  expect(name.top).toBeGreaterThan(95);
});

test('a few drilled notes are marked on their own, but not within the whole', () => {
  const span = (fromNote, toNote) => ({fromNote, toNote});
  const [whole, drilled] = [
    [span(0, 30), span(36, 66)],
    [span(0, 6), span(30, 36)],
  ];
  expect(outerTries([drilled, whole])).toEqual([whole[0], drilled[1], whole[1]]);
});

import fc from 'fast-check';
import {isInView, spanOf, viewAround, viewAt, zoomed} from '../../charts/timeline/view';
import {outerTries} from '../../practice/report/outline';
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
  const hidden = notes.filter((note, at) => !isInView(note.startMs, viewAround(notes, at, endMs)));
  expect(hidden).toEqual([]);
});

test('a few drilled notes are marked on their own, but not within the whole', () => {
  const span = (fromNote, toNote) => ({fromNote, toNote});
  const [whole, drilled] = [
    [span(0, 30), span(36, 66)],
    [span(0, 6), span(30, 36)],
  ];
  expect(outerTries([drilled, whole])).toEqual([whole[0], drilled[1], whole[1]]);
});

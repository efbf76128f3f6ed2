import {sum} from 'd3-array';
import fc from 'fast-check';
import {placeOf, rowCountFor} from '../../charts/fingerboardLayout';
import {legendOf} from '../../charts/noteLook';
import {histogramOf, timeSlicesOf} from '../../practice/report/distribution';
import {
  fingeredAccuracy,
  roundedMeanCents,
  unscoredPercent,
  intonationOfNote,
} from '../../practice/report/sessionFigures';
import {pValueOf} from '../../practice/statistics/significance';
import {weakestNotes, worstFirst} from '../../practice/report/weakestNotes';
import {playedSession} from '../../synth/playedSession';
import {notesAt, times} from '../support/melodies';

const totalsOf = notes => playedSession(notes).noteTotals;

test('tail probabilities agree with the tables', () => {
  expect(pValueOf(-2.228, 1, 10)).toBeCloseTo(0.05, 3);
  expect([pValueOf(3, 1, 0), pValueOf(0, 0, 5), pValueOf(3, 0, 5)]).toEqual([1, 1, 0]);
});

test('notes are ordered by how sure it is that they are weak, and then by distance', () => {
  const rows = totalsOf([
    ...notesAt([40, 40, 40, 40], 60),
    ...notesAt([1, 1, 1, 1, 1], 61),
    ...notesAt([1, 1, 1, 15, 15], 63),
    ...notesAt([1, 1, 1, -30, 30], 64),
    ...notesAt([1, 11, 11, 11, 11], 65),
  ]);
  expect(worstFirst(rows).map(row => row.midi)).toEqual([60, 65, 64, 63, 61]);
});

test('one slip does not top a month, and a note that was always in tune is never weak', () => {
  const rows = totalsOf([
    ...notesAt([30], 60),
    ...notesAt(times(40, [0, 0, 15]), 61),
    ...notesAt(times(9, [9]), 63),
  ]);
  expect(weakestNotes(rows, 3).map(row => row.midi)).toEqual([61, 60]);
});

test('the accuracy without open strings shows only when it says something new', () => {
  const open = [55, 62, 69, 76].flatMap(midi => notesAt([0], midi));
  const fingered = notesAt([0, 20, 20]);
  const accuracies = [[...open, ...fingered], open, fingered].map(notes =>
    fingeredAccuracy(playedSession(notes)),
  );
  expect(accuracies).toEqual([33.3, null, null]);
});

test.each([
  [100_000, 90_000, null],
  [100_000, 62_000, 40],
  [100_000, 100, 95],
  [2000, 500, null],
  [0, 300, null],
])('of %i ms heard and %i scored, %s %% is called unscored', (soundingMs, scoredMs, percent) => {
  expect(unscoredPercent({soundingMs, scoredMs})).toBe(percent);
});

test.each([
  [[-3, 4, 8, 0, 12], 'inTune'],
  [[25, -25, 25, -25, 0], 'unsteady'],
  [[12, 14, 16, 9, 11], 'sharp'],
  [[-12, -12, -12, -4, -2], 'flat'],
  [times(6, [-10.4]), 'flat'],
  [times(6, [9]), 'inTune'],
])('a note played at %j is %s', (cents, intonation) => {
  expect(intonationOfNote(totalsOf(notesAt(cents))[0], 10)).toBe(intonation);
});

test('a mean is shown on the side of the tolerance that it lies on', () => {
  expect([-10.4, 9.6].map(cents => roundedMeanCents(totalsOf(notesAt([cents]))[0], 10))).toEqual([
    -11, 10,
  ]);
});

test('each note has a place of its own on the fingerboard, at its lowest position', () => {
  expect([55, 61, 62, 76, 82, 83, 100].map(midi => Object.values(placeOf(midi)))).toEqual([
    [0, 0],
    [0, 6],
    [1, 0],
    [3, 0],
    [3, 6],
    [4, 1],
    [6, 6],
  ]);
  const places = Array.from({length: 46}, (_, i) => JSON.stringify(placeOf(55 + i)));
  expect(new Set(places).size).toBe(46);
  expect([[], [55], [83], [100]].map(rowCountFor)).toEqual([4, 4, 5, 7]);
});

test('the fingerboard’s legend names “between two notes” when a note is grey for that reason', () => {
  const [row] = totalsOf(notesAt(times(6, [-48])));
  expect(legendOf([row], 10)).not.toContain('between');
  expect(legendOf([{...row, unsureCount: 6}], 10)).toContain('between');
});

const anyCents = fc.array(
  fc.integer({min: -500, max: 499}).map(tenths => tenths / 10),
  {minLength: 1},
);

test('the histogram holds every note, in the colour that it was scored in', () => {
  fc.assert(
    fc.property(anyCents, fc.integer({min: 5, max: 25}), (cents, toleranceCents) => {
      const notes = notesAt(cents);
      const bins = histogramOf(notes, toleranceCents);
      const {noteCount, inTuneCount, sharpCount} = playedSession(notes, {toleranceCents});
      expect(['inTune', 'sharp', 'flat'].map(kind => sum(bins, bin => bin[kind]))).toEqual([
        inTuneCount,
        sharpCount,
        noteCount - inTuneCount - sharpCount,
      ]);
    }),
    {seed: 1},
  );
});

test('a note on the edge of the tolerance falls in a bin inside the band', () => {
  const bins = histogramOf(
    [-50, -10, 10, 10.1, 50].map(cents => ({cents})),
    10,
  );
  expect(
    bins.filter(bin => bin.flat + bin.inTune + bin.sharp > 0).map(bin => bin.fromCents),
  ).toEqual([-50, -10, 5, 10, 45]);
});

test('the timeline leaves a silent stretch empty', () => {
  const early = Array.from({length: 11}, (_, i) => ({startMs: i, cents: 10 - 2 * i}));
  expect(timeSlicesOf([...early, {startMs: 900, cents: 7}], {fromMs: 0, toMs: 900}, 3)).toEqual([
    {index: 0, lowCents: -8, middleCents: 0, highCents: 8},
    {index: 2, lowCents: 7, middleCents: 7, highCents: 7},
  ]);
});

test.each([2, 3, 4, 5, 8])(
  'a bar of a long drill of %i notes shows the one that is off',
  length => {
    const notes = Array.from({length: 1200 * length}, (_, i) => ({
      startMs: i,
      cents: i % length === 1 ? -30 : 0,
    }));
    const [bar] = timeSlicesOf(notes, {fromMs: 0, toMs: notes.length}, 1);
    expect([bar.lowCents, bar.highCents]).toEqual([-30, 0]);
  },
);

import {release} from '../../pitch/notes/queue';
import {createScribe} from '../../pitch/notes/scribe';
import {createCompany} from '../../pitch/tracks/company';
import {segment, trackOf} from './made';

function reported(waiting, openFromMs = Infinity, nowMs = 10_000) {
  const notes = [];
  release({waiting, freeFromMs: 0}, openFromMs, nowMs, note => notes.push(note));
  return notes;
}

const timesOf = notes => notes.map(({startMs, durationMs}) => [startMs, startMs + durationMs]);

test('a note waits while a neighbour may still come', () => {
  expect([400, 500].map(ms => reported([segment(6400, 0, 300)], ms).length)).toEqual([0, 1]);
});

test('a note ends where the next begins', () => {
  expect(timesOf(reported([segment(6400, 0, 400), segment(6600, 350, 400)]))).toEqual([
    [0, 350],
    [350, 750],
  ]);
});

test('a note is given 80 ms, out of the next one but never out of the future', () => {
  expect(timesOf(reported([segment(6400, 0, 70), segment(6600, 70, 230)]))).toEqual([
    [0, 80],
    [80, 300],
  ]);
  expect(reported([segment(6400, 0, 70)], Infinity, 75)).toEqual([]);
});

test('only G3 to E7 is reported', () => {
  const scale = [5400, 5500, 10000, 10100].map((pitch, i) => segment(pitch, 500 * i, 300));
  expect(reported(scale).map(({midi}) => midi)).toEqual([55, 100]);
});

test('the rest of a long note that gave way is no note, and cuts none short', () => {
  const rest = segment(6200, 700, 2000, {opening: 'held'});
  expect(reported([rest])).toEqual([]);
  expect(timesOf(reported([segment(6600, 0, 1000), rest]))).toEqual([[0, 1000]]);
});

test('a note in parts has the pitch of their median', () => {
  const parts = [6430, 6402, 6400].map(centre => ({centre, hops: 100}));
  expect(reported([segment(6430, 0, 3500, {parts})])[0].cents).toBe(2);
});

test.each([
  [600, 30, 386],
  [600, 20, undefined],
  [150, 10, undefined],
])('a note of %d ms, paired for %d hops, has a partner at %s', (ms, pairedHops, cents) => {
  expect(reported([segment(6400, 0, ms, {pairedHops, interval: 386})])[0].partnerCents).toBe(cents);
});

test.each([
  ['a low glide', 1, i => 6000 + 10 * i],
  ['a high glide', 0, i => 8000 + 10 * i],
  ['a steady note', -1, 6400],
  ['a note that might be a syllable', 0, i => 6400 + 2 * i],
])('%s moves the belief in talk by the sign %d', (_, sign, pitch) => {
  const company = createCompany();
  createScribe([], company, () => {}).close(trackOf([16, {pitch, novelty: 1}]));
  expect(Math.sign(company.talk)).toBe(sign);
});

import fc from 'fast-check';
import {createCosts, REST} from '../../pitch/tracks/costs';
import {createPath} from '../../pitch/tracks/path';
import {createTrack, MOST_TRACKS} from '../../pitch/tracks/tracks';
import {series, write} from './made';

const NAMES = 'abcdef';

/**
 * Each run is a number of hops and the candidates in them, by the name of their track. It gives the
 * settled path and Live's leads, one letter a hop and a dot for a rest.
 */
function follow(runs: [hops: number, candidates?: object][], piano = 0) {
  const tracks = Array.from({length: MOST_TRACKS}, createTrack);
  const nameOf = track => NAMES[tracks.indexOf(track)] ?? '.';
  const costs = createCosts(tracks, {piano, speech: 0});
  let settled = '';
  let leads = '';
  const settle = track => (settled += nameOf(track));
  const path = createPath(tracks, costs, settle);
  for (const [hops, candidates = {}] of runs) {
    const loudest = Math.max(...Object.values(candidates).map(({db = -20}) => db));
    for (let hop = 0; hop < hops; hop++) {
      tracks.forEach((track, t) => {
        const candidate = candidates[NAMES[t]];
        write(track, [1, {loudest, ...(candidate ?? {db: -Infinity})}]);
        track.ageHops += candidate || track.ageHops > 0 ? 1 : 0;
        track.missedHops = candidate ? 0 : 1;
      });
      costs.update();
      leads += nameOf(path.update());
    }
  }
  path.traceOpenHops(settle);
  return {settled, leads};
}

const inShort = (hops: string) => hops.replace(/(.)\1+/g, '$1');
const NEW = {novelty: 1};
const NOTE: [number, object][] = [
  [4, {a: NEW}],
  [20, {a: {}}],
];

test.each`
  what                                         | path      | then
  ${'a rest'}                                  | ${'a.'}   | ${[[30]]}
  ${'the next note, over its echo'}            | ${'ab'}   | ${[[4, {a: {db: -22}, b: NEW}], [6, {a: {db: -32}, b: {}}]]}
  ${'a click'}                                 | ${'a'}    | ${[[5, {b: NEW}], [20, {a: {}}]]}
  ${'a moment in which it is hidden'}          | ${'a'}    | ${[[8], [30, {a: {}}]]}
  ${'a rest and a new stroke'}                 | ${'a.a'}  | ${[[8], ...NOTE]}
  ${'a second string that grows past it'}      | ${'a'}    | ${[[40, {a: {}, b: {db: -18}}]]}
  ${'a second string that it leaves alone'}    | ${'ab'}   | ${[[10, {a: {}, b: {db: -22}}], [30, {b: {}}]]}
  ${'a brushed string'}                        | ${'a'}    | ${[[4, {a: {}, b: NEW}], [12, {a: {}, b: {db: -18}}], [20, {a: {}}]]}
  ${'a blip'}                                  | ${'a.'}   | ${[[30], [2, {b: NEW}], [30]]}
  ${'a short, faint scrape'}                   | ${'a.'}   | ${[[6, {b: {...NEW, db: -60}}], [30]]}
  ${'the same scrape, once the room is still'} | ${'a.b.'} | ${[[100], [6, {b: {...NEW, db: -60}}], [30]]}
`('a note and $what make the path $path', ({then, path}) => {
  expect(inShort(follow([...NOTE, ...then]).settled)).toBe(path);
});

test('a note begins at its onset, before it is the loudest', () => {
  const {settled} = follow([
    ...NOTE,
    [4, {a: {}, b: {db: -26, ...NEW}}],
    [4, {a: {db: -26}, b: {novelty: 0.9}}],
    [20, {b: {}}],
  ]);
  expect(settled.indexOf('b')).toBe(24);
});

test.each([
  ['a little louder', -18, 'a'],
  ['clearly louder', -14, 'b'],
])('beside a piano, a candidate that is inharmonic and %s gives the path', (_, db, path) => {
  const b = {db, inharmonicity: 7};
  const runs: [number, object][] = [
    [4, {a: NEW, b: {...b, ...NEW}}],
    [30, {a: {}, b}],
  ];
  expect(inShort(follow(runs, 1).settled)).toBe(path);
});

test('a candidate far under a sound that is no violin is a rest', () => {
  expect(inShort(follow([[30, {a: {novelty: 0.5, db: -40, loudest: -20}}]]).settled)).toBe('.');
});

describe('the lead', () => {
  test('is a new note in its first hop, though the last one is louder', () => {
    expect(follow([...NOTE, [1, {a: {}, b: {db: -34, ...NEW}}]]).leads.at(-1)).toBe('b');
  });

  test('is a candidate with no onset long before the path would take it', () => {
    expect(follow([...NOTE, [8, {a: {db: -35}, b: {}}]]).leads.at(-1)).toBe('b');
  });

  test('stays with the louder string of a moment ago', () => {
    expect(inShort(follow([...NOTE, [30, {a: {}, b: {db: -18}}]]).leads)).toBe('a');
  });

  test('is never a track that is not heard', () => {
    expect(follow([...NOTE, [1, {b: {db: -60, loudest: -20}}]]).leads.at(-1)).toBe('.');
  });
});

test('within its hindsight the path is the cheapest of all', () => {
  const cost = fc.integer({min: 0, max: 8});
  const hopCosts = fc.array(fc.tuple(cost, cost, cost, cost, cost), {minLength: 1, maxLength: 6});
  fc.assert(
    fc.property(hopCosts, hops => {
      const totalOf = (states: number[]) =>
        states.reduce((sum, state, i) => {
          const isEntry = state < 2 && state !== states[i - 1];
          return sum + hops[i][state] + (isEntry ? hops[i][3 + state] : 0);
        }, 0);
      const tracks = Array.from({length: MOST_TRACKS}, createTrack);
      const costs = {ofHop: new Float64Array(REST + 1), ofEntry: new Float64Array(REST + 1)};
      const path = createPath(tracks, costs, () => {});
      for (const [a, b, rest, ...entries] of hops) {
        costs.ofHop.set([a, b]);
        costs.ofHop[REST] = rest;
        costs.ofEntry.set(entries);
        tracks.slice(0, 2).forEach(track => (track.ageHops = ++track.count));
        path.update();
      }
      const found = [];
      path.traceOpenHops(track => found.push(track ? tracks.indexOf(track) : 2));
      const allTotals = series(3 ** hops.length, n =>
        totalOf(hops.map((_, i) => Math.floor(n / 3 ** i) % 3)),
      );
      expect(totalOf(found)).toBe(Math.min(...allTotals));
    }),
    {seed: 1, numRuns: 60},
  );
});

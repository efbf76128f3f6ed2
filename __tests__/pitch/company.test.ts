import {HOP_MS} from '../../pitch';
import {hearLikeness, passHop} from '../../pitch/tracks/company';
import {isStrike} from '../../pitch/tracks/struck';
import {series, trackOf, vibrato} from './made';

const falling =
  (dbPerSecond: number, fromDb = -20) =>
  i =>
    fromDb - (dbPerSecond * i * HOP_MS) / 1000;
const PIANO = {misfit: 7, db: falling(20)};

test.each([
  ['a stretched, decaying string', true, 16, {}],
  ['one that the bow left long ago', false, 60, {}],
  ['one under the gate', false, 16, {db: falling(20, -55)}],
  ['a bowed diminuendo', false, 16, {misfit: 3}],
  ['vibrato in an echo', false, 16, {pitch: vibrato(30)}],
  ['a rough, held note', false, 16, {db: -20}],
  ['a pizzicato', false, 16, {db: falling(100)}],
])('%s is a strike: %s', (_, expected, hops, changes) => {
  expect(isStrike(trackOf([hops, {...PIANO, ...changes}]))).toBe(expected);
});

test('one strike makes a piano likely', () => {
  const company = {piano: 0, talk: 0};
  passHop(company, [trackOf([16, PIANO])]);
  expect(company.piano).toBeGreaterThan(0.4);
});

test.each(['piano', 'talk'])('%s is forgotten within 15 s', belief => {
  const company = {piano: 1, talk: 1};
  series(1290, () => passHop(company, []));
  expect(company[belief]).toBeLessThan(0.3);
});

test('one sound, however like speech, does not turn playing into talk', () => {
  const company = {piano: 0, talk: -1};
  hearLikeness(company, 50);
  expect(company.talk).toBeGreaterThan(-1);
  expect(company.talk).toBeLessThan(0.1);
});

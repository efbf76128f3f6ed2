import {HOP_MS} from '../../pitch';
import {updateSpeechPrior, updatePriors} from '../../pitch/tracks/priors';
import {isStrike} from '../../pitch/tracks/struck';
import {series, trackOf, vibrato} from './made';

const falling =
  (dbPerSecond: number, fromDb = -20) =>
  i =>
    fromDb - (dbPerSecond * i * HOP_MS) / 1000;
const PIANO = {inharmonicity: 7, db: falling(20)};

test.each([
  ['a stretched, decaying string', true, 16, {}],
  ['one that the bow left long ago', false, 60, {}],
  ['one under the gate', false, 16, {db: falling(20, -55)}],
  ['a bowed diminuendo', false, 16, {inharmonicity: 3}],
  ['vibrato in an echo', false, 16, {pitch: vibrato(30)}],
  ['a rough, held note', false, 16, {db: -20}],
  ['a pizzicato', false, 16, {db: falling(100)}],
])('%s is a strike: %s', (_, expected, hops, changes) => {
  expect(isStrike(trackOf([hops, {...PIANO, ...changes}]))).toBe(expected);
});

test('one strike makes a piano likely', () => {
  const priors = {piano: 0, speech: 0};
  updatePriors(priors, [trackOf([16, PIANO])]);
  expect(priors.piano).toBeGreaterThan(0.4);
});

test.each(['piano', 'speech'])('%s is forgotten within 15 s', belief => {
  const priors = {piano: 1, speech: 1};
  series(1290, () => updatePriors(priors, []));
  expect(priors[belief]).toBeLessThan(0.3);
});

test('one sound, however like speech, does not turn playing into talk', () => {
  const priors = {piano: 0, speech: -1};
  updateSpeechPrior(priors, 50);
  expect(priors.speech).toBeGreaterThan(-1);
  expect(priors.speech).toBeLessThan(0.1);
});

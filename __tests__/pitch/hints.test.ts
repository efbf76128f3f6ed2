import {hum, noise, withEcho} from '../../synth/room';
import {sineTones} from '../../synth/tones';
import {playViolin} from '../../synth/violin';
import {speech} from '../../synth/voice';
import {hear, hearInRoom, phrase, shareOf, type Heard} from '../support/hearing';

const kindsBetween = ({readings}: Heard, fromMs: number, toMs: number) =>
  readings.filter(({atMs}) => atMs > fromMs && atMs < toMs).map(({kind}) => kind);

const isHint = (kind: string) => kind === 'faint' || kind === 'outOfRange';

describe.each([-25, -45, -58])('at %d dBFS', levelDb => {
  test.each([
    ['50 Hz hum', () => hum(4000, levelDb, 50)],
    ['60 Hz hum', () => hum(4000, levelDb, 60)],
    ['a 120 Hz buzz', () => sineTones([{hz: 120, ms: 4000, levelDb}])],
    ['hiss', () => noise(4000, levelDb)],
    ['a fan', () => noise(4000, levelDb, 500)],
  ])('%s raises no hint, and is silence within a second', (_, sound) => {
    const heard = hear(sound());
    expect(kindsBetween(heard, 0, 4000).filter(isHint)).toEqual([]);
    expect(shareOf(kindsBetween(heard, 1000, 3900), kind => kind === 'silent')).toBeGreaterThan(
      0.9,
    );
  });
});

test('a scale under the level gate is faint throughout, without flicker', () => {
  const heard = hear(
    playViolin(phrase([60, 62, 64, 65, 67, 69, 71, 72], {ms: 300}), {levelDb: -55}),
  );
  expect(new Set(kindsBetween(heard, 500, 2600))).toEqual(new Set(['faint']));
});

test('a note that dies away under the gate raises no hint', () => {
  const heard = hearInRoom(playViolin(phrase([62], {ms: 2000, touch: 'plucked'}), {levelDb: -25}));
  expect(kindsBetween(heard, 0, Infinity).filter(isHint)).toEqual([]);
});

test.each([
  [440, -52, 'faint'],
  [587, -52, 'faint'],
  [150, -15, 'outOfRange'],
])('soon after a loud note, %d Hz at %d dBFS is %s', (hz, levelDb, kind) => {
  const heard = hear(
    sineTones([
      {hz: 660, ms: 500, levelDb: -12},
      {hz, ms: 1500, levelDb, restMs: 300},
    ]),
  );
  expect(new Set(kindsBetween(heard, 1100, 2250))).toEqual(new Set([kind]));
});

test('the echo of a hall raises no hint', () => {
  const played = phrase([62, 69, 74, 81], {ms: 500, restMs: 1500});
  const heard = hearInRoom(withEcho(playViolin(played), 1800, -8));
  expect(kindsBetween(heard, 0, Infinity).filter(isHint)).toEqual([]);
});

test('a man talking raises no hint', () => {
  expect(kindsBetween(hearInRoom(speech(6000, -18, 'man')), 0, Infinity).filter(isHint)).toEqual(
    [],
  );
});

test.each([
  [437, -58],
  [5000, -30],
])('a whine of %d Hz at %d dBFS becomes part of the room', (hz, levelDb) => {
  const heard = hear(sineTones([{hz, ms: 6000, levelDb}]));
  expect(kindsBetween(heard, 500, 2500).every(isHint)).toBe(true);
  expect(new Set(kindsBetween(heard, 4500, 5900))).toEqual(new Set(['silent']));
});

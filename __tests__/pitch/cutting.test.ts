import {entryOverOpenString} from '../../pitch/notes/openStrings';
import {stepsOf} from '../../pitch/notes/steps';
import {stretchesOf} from '../../pitch/notes/stretches';
import {strokesOf} from '../../pitch/notes/strokes';
import {clamp} from '../../practice/clamp';
import {trackOf, vibrato} from './made';

const SWAY = {pitch: vibrato(20)};
const RIPPLE = {...SWAY, db: i => -22.5 + 2.5 * Math.cos((2 * Math.PI * i) / 14)};

test.each([
  ['a dip of 6 dB', 1, [3, {db: -26}], {}],
  ['a dip of 3.5 dB', 0, [3, {db: -23.5}], {}],
  ['a deep dip that the room fills', 1, [3, {db: -23.5, level: -35}], {}],
  ['a lost pitch', 0, [3, {db: -21, level: -Infinity}], {}],
  ['one hop without the voice', 0, [1, {db: -23.5, level: -Infinity}], {}],
  ['a dropped buffer', 0, [2, {db: -40, blank: 1}], {}],
  ['a longer silence', 1, [5, {db: -40, blank: 1}], {}],
  ['a click that takes the lead', 0, [3, {db: -26, sound: -20, led: 0}], {}],
  ['a dip of 6 dB under vibrato', 0, [3, {db: -26}], SWAY],
  ['a dip of 10 dB under vibrato', 1, [3, {db: -30}], SWAY],
  ['a dip of 10 dB among the dips of vibrato', 0, [3, {db: -30}], RIPPLE],
  ['a dip of 10 dB under a high vibrato', 0, [3, {db: -30}], {pitch: vibrato(20, 9800)}],
  ['a return after other notes', 1, [30, {db: -35, led: 0}], {novelty: 1}],
  ['a return with no onset', 0, [30, {db: -35, led: 0}], {}],
  ['a return with no growth', 0, [30, {db: -22, led: 0}], {novelty: 1}],
])('%s makes %d new strokes', (_, count, middle, around) => {
  const track = trackOf([42, around], middle, [42, around]);
  expect(strokesOf(track, track.count)).toHaveLength(count);
});

test.each([
  ['a semitone', 1, 6400, 6500],
  ['a correction', 0, 6375, 6420],
  ['a wide vibrato', 0, vibrato(60), vibrato(60)],
  ['a semitone under vibrato', 1, vibrato(45), vibrato(45, 6500)],
])('%s makes %d steps', (_, count, before, after) => {
  expect(stepsOf(trackOf([42, {pitch: before}], [42, {pitch: after}]), 0, 84)).toHaveLength(count);
});

test('one step does not hide the next, as vibrato would', () => {
  expect(stepsOf(trackOf([20], [8, {pitch: 6500}], [20]), 0, 48)).toEqual([20, 28]);
});

test('a step between two short notes under vibrato is found, though each side is cut short', () => {
  const pitch = i => vibrato(20)(i) - 100 * clamp((i - 9) / 6, 0, 1);
  const steps = stepsOf(trackOf([22, {pitch}]), 0, 22);
  expect(steps.map(at => at >= 9 && at <= 16)).toEqual([true]);
});

describe('a track that still sounds', () => {
  const openingsOf = (track, isOver) => stretchesOf(track, isOver).map(({opening}) => opening);

  test('is cut only with hindsight', () => {
    const stepped = hops => trackOf([40], [hops, {pitch: 6500}]);
    expect(openingsOf(stepped(10), false)).toEqual(['entry']);
    expect(openingsOf(stepped(10), true)).toEqual(['entry', 'step']);
    expect(openingsOf(stepped(30), false)).toEqual(['entry', 'step']);
  });

  test('is measured in parts before it outlasts the memory', () => {
    expect(openingsOf(trackOf([245]), false)).toEqual(['entry', 'held']);
  });
});

describe('over an open string', () => {
  const raisedCentsOf = track => entryOverOpenString(track, 0, track.count)?.raisedCents;
  const SCRATCH = {confidence: 0.99};

  test.each([
    ['a scratch and a new pitch', 0, 6900, SCRATCH, 6910],
    ['a swell and a new pitch', 0, 6900, {novelty: 0.4, db: -19}, 6910],
    ['a new pitch alone', undefined, 6900, {}, 6910],
    ['a scratch and a passing waver', undefined, 6900, SCRATCH, i => (i < 6 ? 6910 : 6900)],
    ['a scratch in a vibrato', undefined, vibrato(6, 6900), SCRATCH, 6915],
    ['a scratch on a stopped note', undefined, 7100, SCRATCH, 7110],
  ])('%s is a note raised by %s cents', (_, raisedCents, before, onset, after) => {
    const track = trackOf(
      [40, {pitch: before}],
      [1, {pitch: after, ...onset}],
      [30, {pitch: after}],
    );
    expect(raisedCentsOf(track)).toBe(raisedCents);
  });

  /** The harmonics that an overtone shares fall by so much a hop, and the others by 0.8 dB. */
  function dying(column: string, share: number, sharedFallDb: number) {
    const shared = i => share * 10 ** ((-sharedFallDb * i) / 40);
    const all = i => shared(i) + (1 - share) * 10 ** ((-0.8 * i) / 40);
    return {pitch: 6200, db: i => -20 + 40 * Math.log10(all(i)), [column]: i => shared(i) / all(i)};
  }

  test.each([
    ['the octave holds', 1200, 40, dying('evenShare', 0.5, 0)],
    ['the twelfth holds', 1200 * Math.log2(3), 40, dying('thirdShare', 0.3, 0)],
    ['the octave only dies more slowly', undefined, 40, dying('evenShare', 0.5, 0.3)],
    ['the harmonics are still finding their balance', undefined, 16, dying('evenShare', 0.5, 0)],
  ])('when %s, a note is raised by %s cents', (_, raisedCents, bowedHops, then) => {
    expect(raisedCentsOf(trackOf([bowedHops, {pitch: 6200}], [35, then]))).toBe(raisedCents);
  });
});

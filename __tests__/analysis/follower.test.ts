import {fingerOf} from '../../practice/music/fingerboard';
import {createFollower, tuningOfferOf} from '../../practice/analysis';
import {finish} from '../../practice/steps';
import {asHeard} from '../../synth/intentions';
import {PLAIN_TERMS} from '../../synth/player';
import {
  G_MAJOR_FIRST_POSITION,
  G_MAJOR_OCTAVE,
  heardFrom,
  read,
  upAndDown,
} from '../support/advice';
import {times} from '../support/melodies';

const G_MAJOR = {signature: 1, mode: 'major'};
const SCALE = upAndDown(G_MAJOR_FIRST_POSITION);

function after(notes, conditions = {}) {
  const follower = createFollower({...PLAIN_TERMS, ...conditions});
  notes.forEach(note => follower.add(note));
  return follower;
}
const strings = (g, d, a, e) =>
  [
    [69, a],
    [62, d],
    [55, g],
    [76, e],
  ].map(([midi, offCents]) => ({midi, offCents}));
const offerOn = notes => tuningOfferOf(finish(after(notes).analyse()));
const offerAfter = intended => offerOn(asHeard(intended));

test('with no evidence, a pitch keeps its nearest name and no key is offered', () => {
  expect(after([]).meaningOf(56, 32)).toMatchObject({midi: 56, cents: 32});
  expect(after([]).key()).toBeNull();
});

test('a beginner’s flat A is known as one after a few scales', () => {
  const follower = after(
    heardFrom(times(3, G_MAJOR_OCTAVE), {
      tuningCents: -20,
      biasOf: midi => (fingerOf(midi) === 1 ? -40 : -10),
    }),
  );
  expect(follower.key()).toEqual(G_MAJOR);
  expect(follower.meaningOf(56, 32)).toMatchObject({midi: 57, cents: -68, isSure: true, finger: 1});
});

test.each([0, 1, 8])(
  'a chosen key names a far-off note after %i true scales, and leaves a true accidental',
  count => {
    const follower = after(heardFrom(times(count, SCALE)), {key: G_MAJOR});
    expect(follower.meaningOf(56, 32)).toMatchObject({midi: 57, cents: -68});
    expect(follower.meaningOf(61, 2)).toMatchObject({midi: 61, cents: 2});
    expect(follower.meaningOf(66, 35)).toMatchObject({midi: 66, cents: 35});
  },
);

describe('with G major chosen,', () => {
  const shownOf = (midis, midi, cents) => {
    const notes = heardFrom(midis, {scatterCents: 1, biasOf: own => (own === midi ? cents : 0)});
    const follower = after([], {key: G_MAJOR});
    const live = notes.map(
      note => [follower.meaningOf(note.midi, note.cents), follower.add(note)][0],
    );
    return [live, read(notes, {key: G_MAJOR}).notes].map(all =>
      all.filter((_, i) => midis[i] === midi).map(note => note.midi),
    );
  };

  test.each([-55, -65, -80, 65])('a note of the key keeps its name at %i cents', cents => {
    for (const midi of [57, 64]) {
      for (const midis of [times(6, [midi]), times(3, upAndDown(G_MAJOR_OCTAVE))]) {
        expect(shownOf(midis, midi, cents)).toEqual(times(2, [times(6, [midi])]));
      }
    }
  });

  test('a high G♯ is one, in music with many accidentals', () => {
    const tune = times(5, [62, 61, 62, 64, 63, 64, 66, 65, 66, 67, 69, 68, 69, 71, 70, 71]);
    expect(shownOf(tune, 68, 30)[1]).toEqual(times(5, [68]));
  });

  test.each([-20, 0, 20])('a C♯ at %i cents is one, in a tune that has C and D too', cents => {
    const tune = times(5, [72, 74, 72, 74, 62, 64, 66, 67, 69, 71, 73, 74, 72, 71, 69, 67]);
    expect(shownOf(tune, 73, cents)[1]).toEqual(times(5, [73]));
  });
});

test('it follows a change of key, however long the last one went on', () => {
  const bFlatMajor = times(3, upAndDown([58, 60, 62, 63, 65, 67, 69, 70]));
  const follower = after(heardFrom([...times(100, SCALE), ...bFlatMajor]), {
    temperament: 'pythagorean',
  });
  expect(follower.key()).toEqual({signature: -2, mode: 'major'});
  expect(follower.targetCents(63)).toBeCloseTo(-11.7, 1);
});

test.each([
  [strings(8, 10, 12, 14), {kind: 'a4', a4Hz: 443}],
  [strings(-35, -2, 0, 2), {kind: 'string', midi: 55, cents: -35}],
  [strings(-23, 10, 12, 14), {kind: 'string', midi: 55, cents: expect.closeTo(-35, 0)}],
  [strings(-22, -20, -20, -19), {kind: 'violin', cents: expect.closeTo(-20, 0)}],
  [strings(-40, -20, -20, -19), {kind: 'violin', cents: expect.closeTo(-20, 0)}],
  [strings(-4, -2, 0, 2), null],
  [[{midi: 69, offCents: 12}], null],
])('open strings, case %#', (intended, offer) => {
  expect(offerAfter(intended)).toEqual(offer);
});

test('a string that has been retuned is not complained of', () => {
  const flatG = times(3, SCALE).map(midi => ({midi, offCents: midi < 62 ? -35 : 0}));
  const turningThePeg = [-35, -20, -8, -1, 0].map(offCents => ({midi: 55, offCents}));
  expect(offerAfter(flatG)).toMatchObject({kind: 'string', midi: 55});
  expect(offerAfter([...flatG, ...turningThePeg])).toBeNull();
});

test('sharp fingers bring no offer to move the A', () => {
  expect(offerOn(heardFrom(times(2, SCALE), {biasOf: () => 15}))).toBeNull();
});

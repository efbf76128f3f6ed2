import * as v from 'valibot';
import fc from 'fast-check';
import {stringOf} from '../../practice/music/fingerboard';
import {digestSchema, packDigest} from '../../practice/analysis';
import {concludeSession} from '../../synth/concludeSession';
import {sessionAccuracy} from '../../practice/sessions/session';
import {pythagoreanCents} from '../../practice/music/temperament';
import {spell} from '../../practice/music/key';
import {asHeard, played} from '../../synth/intentions';
import {playedSession} from '../../synth/playedSession';
import {createRandom} from '../../synth/random';
import {
  G_MAJOR_FIRST_POSITION,
  G_MAJOR_OCTAVE,
  heardFrom,
  read,
  retuned,
  said,
  tags,
  upAndDown,
} from '../support/advice';
import {times} from '../support/melodies';
import {mostByLuck} from '../support/rates';

const SCALES = times(4, upAndDown(G_MAJOR_FIRST_POSITION));
const A_MAJOR = upAndDown([57, 59, 61, 62, 64, 66, 68, 69, 71, 73, 74, 76, 78, 80, 81]);

test('retuning the violin moves neither its own accuracy nor the fingers', () => {
  fc.assert(
    fc.property(
      fc.nat(),
      fc.integer({min: -25, max: 25}),
      fc.integer({min: -15, max: 15}),
      (seed, cents, handCents) => {
        const notes = heardFrom(SCALES, {scatterCents: 9, biasOf: () => handCents}, seed);
        const [before, after] = [notes, retuned(notes, cents)].map(some => read(some));
        expect(after.tuning.cents - before.tuning.cents).toBeCloseTo(cents, -0.5);
        expect(after.hand.cents).toBeCloseTo(before.hand.cents, -0.5);
        expect(after.tuning.accuracy).toBeCloseTo(before.tuning.accuracy, -1.2);
      },
    ),
    {seed: 1, numRuns: 60},
  );
});

test.each([1, 2, 3, 4, 5])(
  'fingers 20 cents sharp over true strings are the fingers, in one scale (seed %i)',
  seed => {
    const strings = {62: 0, 69: 4, 76: 8};
    const notes = asHeard(
      played(createRandom(seed), A_MAJOR, {scatterCents: 5, biasOf: () => 20}).map(note => ({
        ...note,
        offCents: strings[note.midi] ?? note.offCents,
      })),
    );
    expect(said(notes)).toEqual([
      expect.stringMatching(/^Your fingers play \d+ cents higher than your open/),
    ]);
  },
);

test('flat strings under flatter fingers are both named, and no A is offered that nobody tunes to', () => {
  const biasOf = midi => ([57, 64, 71, 78].includes(midi) ? -25 : 0);
  expect(said(heardFrom(SCALES, {tuningCents: -20, biasOf}))).toEqual([
    expect.stringMatching(
      /^Your open strings are about (19|20|21) cents flat\. Tune your violin before you play on\.$/,
    ),
    expect.stringMatching(
      /^Your 1st finger on G, D, A and E is 2\d cents flat \(A3, E4, B4 and F♯5\)/,
    ),
  ]);
});

test('one string that is off is blamed, and not the violin or the fingers on it', () => {
  const intended = played(createRandom(1), SCALES, {scatterCents: 4});
  const notes = asHeard(
    intended.map(note => ({
      ...note,
      offCents: note.offCents - (stringOf(note.midi) === 55 ? 35 : 0),
    })),
  );
  const {tuning, notes: meant} = read(notes);
  expect(tuning.differs).toBe(false);
  expect(tuning.strings.filter(string => string.isOff)).toMatchObject([{midi: 55}]);
  expect(meant.filter(note => Math.abs(note.fingerCents) > 20)).toEqual([]);
  expect(tags(notes)).toEqual(['openString 55']);
});

test('fingers that follow the app over flat strings are not told to go flat too', () => {
  const notes = heardFrom(SCALES, {tuningCents: -18, biasOf: () => 18});
  expect(read(notes).referenceCents).toBe(0);
  expect(tags(notes)).toEqual(['openStrings']);
});

test('after a retuning, the earlier notes are judged by the tuning that they had', () => {
  const random = createRandom(1);
  const notes = asHeard([
    ...played(random, SCALES, {tuningCents: -25, scatterCents: 4}),
    ...played(random, [69, 69, 62, 62, 55, 55, 76, 76, ...SCALES], {scatterCents: 4}),
  ]);
  const {tuning} = read(notes);
  expect(tuning).toMatchObject({
    differs: false,
    retunedAtMs: expect.closeTo(notes[SCALES.length].startMs, -3),
  });
  expect(tuning.accuracy).toBeGreaterThan(95);
  expect(tags(notes)).toEqual(['retuned']);
});

test('a string that began true, slipped and was retuned was never sharp', () => {
  const random = createRandom(1);
  const [early, slipped] = [0, -30].map(cents =>
    played(random, SCALES, {scatterCents: 3}).map(note => ({
      ...note,
      offCents: note.offCents + (stringOf(note.midi) === 55 ? cents : 0),
    })),
  );
  const late = played(random, [69, 69, 62, 62, 55, 55, 76, 76, ...SCALES], {scatterCents: 3});
  const notes = asHeard([...early, ...slipped, ...late]);
  expect(read(notes).tuning.accuracy).toBeGreaterThan(95);
  expect(tags(notes)).toEqual(['retuned']);
});

test('one tone is shown from the session’s A, and three fingered notes tell no tuning', () => {
  expect(read(asHeard([{midi: 69, offCents: 35}])).notes[0].cents).toBe(35);
  expect(read(heardFrom(times(9, [71, 72, 74]), {tuningCents: 15})).tuning.source).toBe('setting');
});

test('a note that is true to its own string is not blamed, where two strings disagree', () => {
  const offsets = {55: -42, 57: -42, 59: -42, 60: -42, 62: -23, 64: -50, 66: -18, 67: -30};
  const scales = played(createRandom(1), times(6, G_MAJOR_OCTAVE), {scatterCents: 3});
  const notes = asHeard(
    scales.map(({midi, offCents}) => ({midi, offCents: offCents + offsets[midi]})),
  );
  expect(tags(notes)).toEqual(['openStrings', 'openString 55', 'biasedNote 64']);
});

test('two stray notes on one string bring no advice to retune', () => {
  expect(tags(asHeard(times(2, [{midi: 55, offCents: 23}])))).toEqual([]);
});

test('notes that are sharp and flat by turns are no tuning', () => {
  const notes = times(4, [69, 71, 73, 74]).map((midi, i) => ({midi, offCents: i % 2 ? -25 : 25}));
  expect(read(asHeard(notes)).tuning.differs).toBe(false);
});

test('half of the notes sharp is no tuning', () => {
  const passage = [74, 78, 81, 83, 86, 85, 86, 88].map(midi => ({
    midi,
    offCents: midi > 84 ? 25 : 0,
  }));
  expect(read(asHeard(times(3, passage))).tuning.differs).toBe(false);
});

describe('pure fifths', () => {
  const inPureFifths = (midis, key, extraOf = _ => 0) =>
    asHeard(
      midis.map(midi => ({
        midi,
        offCents: pythagoreanCents(midi, spell(midi, key)) + extraOf(midi),
      })),
    );
  const scaleFrom = tonic =>
    upAndDown([0, 2, 4, 5, 7, 9, 11, 12, 14, 16, 17, 19, 21, 23, 24].map(step => tonic + step));
  const accuracyOf = (notes, temperament) =>
    sessionAccuracy(concludeSession(playedSession(notes, {temperament}), notes));

  test.each([-6, -5, -4, -3, -2, -1, 0, 1, 2, 3, 4, 5, 6])(
    'a true scale with the signature %i scores 100, with no key given',
    signature => {
      const tonic = 55 + ((((7 * signature + 5) % 12) + 12) % 12);
      const notes = inPureFifths(scaleFrom(tonic), {signature, mode: 'major'});
      expect(accuracyOf(notes, 'pythagorean')).toBe(100);
      expect(tags(notes, {temperament: 'pythagorean'})).toEqual([]);
    },
  );

  test('the same A♭ major scale scores half in equal temperament', () => {
    expect(
      accuracyOf(inPureFifths(scaleFrom(56), {signature: -4, mode: 'major'}), 'equal'),
    ).toBeLessThan(60);
  });

  test.each([
    [4, ['pythagorean']],
    [30, ['biasedNote 66', 'biasedNote 78']],
  ])(
    'leading notes %i cents higher still are no fault, or a fault, but never both',
    (cents, expected) => {
      const notes = inPureFifths(times(8, scaleFrom(55)), {signature: 1, mode: 'major'}, midi =>
        midi % 12 === 6 ? cents : 0,
      );
      expect(tags([...notes, ...heardFrom(times(12, [84, 86]), {scatterCents: 0})]).sort()).toEqual(
        expected,
      );
    },
  );

  test('a soloist who takes them twice as far, and strays besides, is seldom corrected', () => {
    const strays = {59: 6, 64: -5, 67: 6, 72: -4, 74: 7, 79: -5};
    const biasOf = midi => 2 * pythagoreanCents(midi) + (strays[midi] ?? 0);
    const corrected = Array.from({length: 40}, (_, seed) =>
      tags(heardFrom(times(3, scaleFrom(55)), {scatterCents: 8, biasOf}, seed)),
    ).filter(told => told.some(tag => tag !== 'pythagorean'));
    expect(corrected.length / 40).toBeLessThan(mostByLuck(0.2, 40));
  });

  test('a chromatic scale has no key to be Pythagorean in', () => {
    const chromatic = Array.from({length: 24}, (_, step) => 76 + step);
    const biasOf = midi => 2 * pythagoreanCents(midi);
    expect(tags(heardFrom(chromatic, {scatterCents: 2, biasOf}))).not.toContain('pythagorean');
  });

  test('pure thirds in double stops are no fault, and no Pythagorean style', () => {
    const thirds = heardFrom(SCALES, {
      scatterCents: 2,
      biasOf: midi => ([59, 66, 71, 78].includes(midi) ? -14 : 0),
    });
    const asDoubleStops = partnerCents =>
      thirds.map(note => (note.cents < -7 ? {...note, partnerCents} : note));
    expect(tags(asDoubleStops(-386))).toEqual([]);
    expect(tags(asDoubleStops(-401))).not.toEqual([]);
  });
});

test('a stored digest opens with a field that is no longer written', () => {
  const notes = heardFrom(SCALES, {});
  const {digest} = concludeSession(playedSession(notes), notes);
  expect(v.parse(digestSchema, {...packDigest(digest), tuningCents: 3})).toEqual(digest);
});

import fc from 'fast-check';
import {createWords} from '../../format/words';
import {mergeRows} from '../../practice/analysis';
import {fingerOf} from '../../practice/music/fingerboard';
import {isInKey, isSpellingOf, KEYS, spell} from '../../practice/music/key';
import {DEFAULT_SETTINGS} from '../../practice/sessions/settings';
import {pureIntervalCents, targetCents} from '../../practice/music/temperament';
import {english, heardFrom, read} from '../support/advice';
import {times} from '../support/melodies';

const major = signature => ({signature, mode: 'major'});
const minor = signature => ({signature, mode: 'minor'});
const named = (midis, key, words = english) =>
  midis.map(midi => words.noteName(midi, spell(midi, key))).join(' ');

test.each([
  [major(-4), [68, 70, 72, 73, 75, 77, 79], 'A♭4 B♭4 C5 D♭5 E♭5 F5 G5'],
  [major(4), [64, 66, 68, 69, 71, 73, 75], 'E4 F♯4 G♯4 A4 B4 C♯5 D♯5'],
  [minor(-2), [67, 69, 70, 72, 74, 75, 78], 'G4 A4 B♭4 C5 D5 E♭5 F♯5'],
  [minor(4), [60, 61], 'B♯3 C♯4'],
  [major(-6), [70, 71], 'B♭4 C♭5'],
  [minor(5), [67, 68], 'G4 G♯4'],
])('%j spells %j as %s', (key, midis, names) => {
  expect(named(midis, key)).toBe(names);
});

test('keys and notes have their names in each language', () => {
  const german = createWords('de', DEFAULT_SETTINGS);
  expect([major(-2), minor(2), minor(3)].map(german.keyName)).toEqual([
    'B-Dur',
    'h-Moll',
    'fis-Moll',
  ]);
  expect(named([63, 68, 70], major(-3), german)).toBe('Es4 As4 B4');
  expect(createWords('fr', DEFAULT_SETTINGS).keyName(major(2))).toBe('Ré majeur');
  expect(english.list(['G', 'D', 'A'])).toBe('G, D and A');
});

test('every note has a writable name in every key', () => {
  fc.assert(
    fc.property(fc.integer({min: 55, max: 100}), fc.constantFrom(...KEYS), (midi, key) => {
      expect(isSpellingOf(midi, spell(midi, key))).toBe(true);
      expect(named([midi], key)).toMatch(/^[A-G][♯♭]?[3-7]$/);
    }),
    {seed: 1, numRuns: 500},
  );
});

test('a minor key holds both its sixths and sevenths', () => {
  expect([65, 66, 67, 68, 70, 73].map(midi => isInKey(midi, minor(0)))).toEqual([
    true,
    true,
    true,
    true,
    false,
    false,
  ]);
});

test('a finger goes with the letter', () => {
  expect([55, 57, 59, 60, 83, 84].map(midi => fingerOf(midi))).toEqual([null, 1, 2, 3, 4, null]);
  expect([major(3), major(-3)].map(key => fingerOf(68, spell(68, key)))).toEqual([3, 4]);
});

test('pure fifths are built on A, and part G♯ from A♭ by a comma', () => {
  const at = (midi, key) => targetCents(midi, 'pythagorean', key);
  expect(at(69, major(-1))).toBe(0);
  expect(at(55, null)).toBeCloseTo(-3.91, 2);
  expect(at(68, major(3)) - at(68, major(-4))).toBeCloseTo(23.46, 2);
  expect(targetCents(68, 'equal', major(3))).toBe(0);
});

test('consonances have a pure size, in any octave', () => {
  expect([400, -300, 1900, 200].map(pureIntervalCents)).toEqual([
    expect.closeTo(386.3, 1),
    expect.closeTo(315.6, 1),
    expect.closeTo(1902, 1),
    null,
  ]);
});

test('of a major and its minor, the key is the one on whose tonic the phrases end', () => {
  const keyOf = ([first, ...middle]) =>
    read(
      heardFrom(times(8, [first, ...middle, first])).map((note, i) => ({
        ...note,
        startMs: note.startMs + 3000 * Math.floor(i / (middle.length + 2)),
      })),
    ).key;
  expect(keyOf([67, 64, 66, 64, 69, 71, 72, 74])).toEqual(major(1));
  expect(keyOf([64, 67, 66, 67, 69, 71, 72, 74])).toEqual(minor(1));
});

test.each([[[70]], [[61, 63, 66]], [[68, 69, 70, 71, 72, 73, 74, 75]]])(
  'with no clear key in %j, notes are spelled as the player set',
  midis => {
    const {rows} = read(heardFrom(times(8, midis)));
    const [inFlats, inSharps] = ['flats', 'sharps'].map(spelling => {
      const words = createWords('en', {...DEFAULT_SETTINGS, spelling});
      return rows.map(row => words.noteName(row.midi, row.spelled)).join();
    });
    expect([inFlats, inSharps]).toEqual([
      expect.stringMatching(/^[^♯]*♭[^♯]*$/),
      expect.stringMatching(/^[^♭]*♯[^♭]*$/),
    ]);
  },
);

test.each([12, 20, 28])(
  'a soloist in E major, %i cents up with high sharps, is not heard as F major far down',
  tuningCents => {
    const tune = times(12, [76, 75, 73, 71, 73, 75, 76, 68, 71, 66, 68, 80, 78, 70, 71, 69, 64]);
    const biasOf = midi => 4 + 1.5 * targetCents(midi, 'pythagorean', major(4));
    const {key, tuning} = read(heardFrom(tune, {tuningCents, scatterCents: 9, biasOf}));
    expect(key).toEqual(major(4));
    expect(Math.abs(tuning.cents - tuningCents)).toBeLessThan(7);
  },
);

test('one B♯ does not name every later C', () => {
  const rowOf = (spelled, count) => [{...read(heardFrom(times(count, [60]))).rows[0], spelled}];
  expect(mergeRows([rowOf(12, 1), rowOf(0, 5)])).toMatchObject([{spelled: 0, count: 6}]);
});

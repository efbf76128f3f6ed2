import {fingerOf} from '../../practice/music/fingerboard';
import {asHeard, INTENDERS, namingRatesOf} from '../../synth/intentions';
import {
  english,
  G_MAJOR_FIRST_POSITION,
  G_MAJOR_OCTAVE,
  heardFrom,
  read,
  tags,
  upAndDown,
} from '../support/advice';
import {times} from '../support/melodies';

const G_MAJOR = {signature: 1, mode: 'major'};
const meant = notes => notes.map(note => note.meantMidi);
const names = analysis => analysis.notes.map(note => note.midi);

test.each(INTENDERS)('names the meant notes: $name', intender => {
  const {right, nearest, surelyWrong} = namingRatesOf(intender, 30, 1);
  expect(right).toBeGreaterThanOrEqual(Math.max(0.96, nearest - 0.003));
  expect(surelyWrong).toBeLessThanOrEqual(0.015);
});

test('a first finger 60 cents flat plays a flat A, and no sharp G♯', () => {
  const notes = heardFrom(times(3, G_MAJOR_OCTAVE), {
    tuningCents: -20,
    biasOf: midi => (fingerOf(midi) === 1 ? -45 : -10),
  });
  const analysis = read(notes);
  expect(notes.map(note => note.midi)).toContain(56);
  expect(names(analysis)).toEqual(meant(notes));
  expect(analysis.key).toEqual(G_MAJOR);
  expect(analysis.rows.map(row => english.noteName(row.midi, row.spelled)).join(' ')).toBe(
    'G3 A3 B3 C4 D4 E4 F♯4 G4',
  );
});

test('a good player’s high accidental stays what it is', () => {
  const tune = times(4, [...upAndDown(G_MAJOR_OCTAVE), 55, 60, 61, 62]);
  const notes = heardFrom(tune, {biasOf: midi => (midi === 61 ? 30 : 0)});
  expect(names(read(notes))).toEqual(tune);
});

test('each key spells its own part of a session', () => {
  const [eMajor, eFlatMajor] = [64, 63].map(tonic =>
    times(3, upAndDown([0, 2, 4, 5, 7, 9, 11, 12].map(step => tonic + step))),
  );
  const analysis = read(heardFrom([...eMajor, ...eFlatMajor]));
  const spellings = analysis.notes
    .filter(note => note.midi === 68)
    .map(note => english.noteName(68, note.spelled));
  expect([spellings[0], spellings.at(-1)]).toEqual(['G♯4', 'A♭4']);
});

test('a chromatic scale, or a few notes, have no key', () => {
  const chromatic = times(3, upAndDown(Array.from({length: 25}, (_, i) => 55 + i)));
  expect([chromatic, [67, 69, 71]].map(midis => read(heardFrom(midis)).key)).toEqual([null, null]);
});

test('a note halfway between two, with nothing else to go by, keeps its name and has no direction', () => {
  const notes = heardFrom(times(8, [62, 69, 74, 89]), {
    scatterCents: 1,
    biasOf: midi => (midi === 89 ? 45 : 0),
  });
  const {rows} = read(notes);
  expect(rows.at(-1)).toMatchObject({midi: 89, count: 8, unsureCount: 8});
  expect(tags(notes)).toEqual(['betweenNotes 89']);
});

test('a chosen key names a far-off note even in a precise player, but not a wrong note in tune', () => {
  const scale = times(2, upAndDown(G_MAJOR_FIRST_POSITION)).map(midi => ({midi, offCents: 0}));
  scale[1].offCents = -68;
  scale[3].midi = 61;
  const analysis = read(asHeard(scale), {key: G_MAJOR});
  expect([analysis.notes[1], analysis.notes[3]]).toMatchObject([
    {midi: 57, cents: -68, isSure: true},
    {midi: 61, cents: 0},
  ]);
});

test('a long session is read from excerpts, and still names every note', () => {
  const notes = heardFrom(times(60, upAndDown(G_MAJOR_FIRST_POSITION)), {
    biasOf: midi => (fingerOf(midi) === 2 ? 60 : 0),
  });
  expect(names(read(notes))).toEqual(meant(notes));
});

test('no notes give an empty analysis', () => {
  expect(read([])).toMatchObject({
    key: null,
    rows: [],
    tuning: {source: 'setting', differs: false},
  });
});

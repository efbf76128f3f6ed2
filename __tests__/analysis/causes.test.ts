import {randomNormal} from 'd3-random';
import {stoppedStringOf, stringOf} from '../../practice/music/fingerboard';
import {targetCents} from '../../practice/music/temperament';
import {asHeard} from '../../synth/intentions';
import {createRandom} from '../../synth/random';
import {found, G_MAJOR_FIRST_POSITION, read, said, tags, upAndDown} from '../support/advice';
import {times} from '../support/melodies';

const IN_G = times(4, upAndDown(G_MAJOR_FIRST_POSITION));
const IN_F = times(8, upAndDown([60, 62, 64, 65, 67, 69, 70, 72, 74, 76, 77]));
const THIRD_POSITION = times(6, upAndDown([67, 69, 71, 72, 74, 76, 78, 79, 81, 83, 84, 86]));
const STROKES = [69, 69, 62, 62, 55, 55, 76, 76];

/** `fourths` is the share of D4, A4 and E5 that is stopped. `strokes` says when the strings are tuned. */
function play(seed, midis, manner) {
  const {violin = 0, strings = {}, hand = 0, leans = {}, fourths = 0, strokes} = manner;
  const random = createRandom(seed);
  const normal = randomNormal.source(random)();
  const open = midi => ({midi, offCents: violin + (strings[midi] ?? 0) + 1.5 * normal()});
  const music = midis.map(midi =>
    midi === 55 || (STROKES.includes(midi) && random() >= fourths)
      ? open(midi)
      : {
          midi,
          offCents:
            violin +
            (strings[stoppedStringOf(midi)] ?? 0) +
            hand +
            (leans[midi] ?? 0) +
            6 * normal(),
        },
  );
  const tuning = STROKES.map(open);
  const parts = {before: [tuning, music], after: [music, tuning]}[strokes] ?? [music];
  return parts.flatMap((part, i) =>
    asHeard(part).map(note => ({...note, startMs: note.startMs + 100_000 * i})),
  );
}

const PLAYERS = 20;

/** What holds for nineteen players in twenty fails this once in 3,000 draws. */
function expectUsually(midis, manner, holds) {
  const failing = Array.from({length: PLAYERS}, (_, seed) => play(seed, midis, manner)).filter(
    notes => !holds(tags(notes).join(), notes),
  );
  expect(failing.slice(PLAYERS / 4).map(notes => tags(notes).join())).toEqual([]);
}

describe.each([0, 0.5, 1])('with %d of D4, A4 and E5 stopped', fourths => {
  test.each([
    [12, 'before'],
    [12, 'after'],
    [-25, 'before'],
    [25, 'after'],
  ])('a hand %i cents off, with true strings played %s, is the hand', (hand, strokes) => {
    expectUsually(IN_G, {hand, fourths, strokes}, told => told === 'handPosition');
  });

  test.each([55, 62, 69, 76])('string %i, 30 cents flat, is that string', midi => {
    const manner = {strings: {[midi]: -30}, fourths, strokes: 'before'};
    expectUsually(IN_G, manner, told => told === `openString ${midi}`);
  });

  test.each([-30, 14])('a violin %i cents off is the violin', violin => {
    expectUsually(IN_G, {violin, fourths, strokes: 'after'}, told => told === 'tuningOffset');
  });

  test.each([15, -20])('with no tuning, the open G shows a hand %i cents off', hand => {
    expectUsually(IN_G, {hand, fourths}, told => told === 'handPosition');
  });
});

test.each([
  [8, 2.5],
  [-12, -3],
  [20, 0],
])('strings at %d and fingers at %d are the strings, and not the fingers', (violin, fingers) => {
  expectUsually(IN_G, {violin, hand: fingers - violin}, told => told === 'openStrings');
});

describe.each([-25, 18])('third position, %i cents off,', hand => {
  test('is the hand once the strings were heard', () => {
    const manner = {hand, fourths: 1, strokes: 'before'};
    expectUsually(THIRD_POSITION, manner, told => told === 'handPosition');
  });

  test('blames neither the pegs nor the hand without them, and says how to find out', () => {
    expectUsually(
      THIRD_POSITION,
      {hand, fourths: 1},
      (_, notes) => read(notes).hand === null && /Play the four open strings/.test(said(notes)[0]),
    );
  });
});

test.each([
  [{55: -35}, 0, ['openString 55']],
  [{55: -20}, 0, ['openString 55']],
  [{55: -30}, 12, ['openStrings', 'openString 55']],
  [{55: 0}, 12, ['handPosition']],
  [{55: 8, 62: 8, 69: 8, 76: 8}, 2.5, ['openStrings']],
])('with fingers as steady as strings, %j beside %d is %j', (open, cents, expected) => {
  const notes = IN_G.map((midi, i) => ({midi, offCents: (open[midi] ?? cents) + Math.sin(i)}));
  expect(tags(asHeard(notes)).sort()).toEqual(expected.sort());
});

test.each([
  [1, 0, 'pythagorean'],
  [1.5, -6, 'handPosition,pythagorean'],
])('in E♭, pure fifths × %d and a hand at %i are told %s', (strength, hand, expected) => {
  const scale = [55, 56, 58, 60, 62, 63, 65, 67, 68, 70, 72, 74, 75, 77, 79, 80, 82];
  const key = {signature: -3, mode: 'major'};
  const leans = Object.fromEntries(
    scale.map(midi => [midi, strength * targetCents(midi, 'pythagorean', key)]),
  );
  expectUsually(
    times(4, upAndDown(scale)),
    {hand, leans, strokes: 'before'},
    told => told === expected,
  );
});

test.each([
  [62, STROKES],
  [69, [55, 62, 69, 76]],
])('a stopped %i that adjoins the strokes %j is no turn of a peg', (tonic, strokes) => {
  const scale = [...times(2, upAndDown([0, 2, 4, 5, 7, 9, 11, 12])), 0];
  const music = scale.map((step, i) => ({midi: tonic + step, offCents: 14 + 3 * Math.sin(i)}));
  const tuning = strokes.map(midi => ({midi, offCents: 0}));
  expect(tags(asHeard([...music, ...tuning, ...music]))).toEqual(['handPosition']);
});

test('a flat hand high up is no flat E string, if that was never heard open', () => {
  const strokes = asHeard([69, 62, 69, 62].map(midi => ({midi, offCents: 0})));
  expectUsually(
    times(3, upAndDown([74, 76, 78, 79, 81, 83, 85, 86])),
    {hand: -25, fourths: 1},
    (_, notes) =>
      !/open|tuning/.test(
        tags([...strokes, ...notes.map(note => ({...note, startMs: note.startMs + 9000}))]).join(),
      ),
  );
});

test.each([62, 69, 76])(
  'string %i, sinking after it was tuned, is no fault of a finger',
  string => {
    expectUsually(times(2, IN_G), {strokes: 'before'}, (_, notes) => {
      const sunk = notes.map((note, i) => ({
        ...note,
        cents:
          note.cents -
          (i >= STROKES.length && stringOf(note.midi) === string ? Math.min(30, i / 4) : 0),
      }));
      return (
        /string is \d+ cents flat|Play the open/.test(said(sunk)[0]) &&
        !/finger/.test(said(sunk).join())
      );
    });
  },
);

test.each([-50, -60, -70])(
  'an E string %i cents off takes its notes along, under their names',
  cents => {
    const scales = times(4, upAndDown([69, 71, 73, 74, 76, 78, 80, 81]));
    expectUsually(
      scales,
      {strings: {76: cents}, strokes: 'before'},
      (told, notes) =>
        told === 'openString 76' &&
        read(notes).notes.filter((note, i) => note.midi !== notes[i].meantMidi).length < 4,
    );
  },
);

test('a larger error is never excused where a smaller one is blamed', () => {
  for (let seed = 0; seed < 6; seed++) {
    const isBlamed = [10, 15, 20, 25, 30, 40].map(cents =>
      found(play(seed, IN_F, {leans: {70: -cents}})).some(
        finding => finding.midi === 70 || finding.notes?.some(({midi}) => midi === 70),
      ),
    );
    expect(isBlamed).toEqual([...isBlamed].sort());
    expect(isBlamed[2]).toBe(true);
  }
});

describe('the fifth partial is 14 cents flat by nature', () => {
  const harmonics = (strings, extraCents) =>
    asHeard(
      times(8, strings).flatMap((string, i) =>
        [
          [12, 0],
          [19, 2],
          [24, 0],
          [28, -13.7 + extraCents],
        ].map(([semitones, cents], k) => ({
          midi: string + semitones,
          offCents: cents + Math.sin(i + 3 * k),
        })),
      ),
    );

  test.each([[[55]], [[62]], [[69]], [[55, 62, 69]]])('and is no fault on %j', strings => {
    expect(tags(harmonics(strings, 0))).toEqual([]);
  });

  test('but a B5 that is stopped as flat in first position is one', () => {
    expectUsually(times(2, IN_G), {leans: {83: -16}}, told => told === 'biasedNote 83');
  });

  test('and a B5 that is true is not taken for one', () => {
    const tries = [-36, -22, 0].flatMap((cents, attempt) =>
      [69, 73, 76, 81, 83, 86, 85, 83, 81].map((midi, i) => ({
        midi,
        offCents: (midi > 83 ? cents : 0) + Math.sin(attempt + 2 * i),
      })),
    );
    const shown = read(asHeard(tries)).notes.filter(({midi}) => midi === 83);
    expect(Math.max(...shown.map(({cents}) => Math.abs(cents)))).toBeLessThan(3);
  });
});

test('a true violin and a true hand are blamed for nothing', () => {
  expectUsually(IN_G, {fourths: 0.5, strokes: 'before'}, told => told === '');
});

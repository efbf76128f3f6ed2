import fc from 'fast-check';
import {createWords} from '../../format/words';
import {intonationOf} from '../../practice/music/intonation';
import {KEYS} from '../../practice/music/key';
import {createFollower} from '../../practice/analysis';
import {DEFAULT_SETTINGS} from '../../practice/sessions/settings';
import {TEMPERAMENTS} from '../../practice/music/temperament';
import {displayOf} from '../../screens/live/display';
import {remarkOn, toneOf, wordFor} from '../../screens/live/wording';
import {melody, times} from '../support/melodies';

const words = createWords('en', DEFAULT_SETTINGS);
const G_MAJOR = {signature: 1, mode: 'major'};
const A_FLAT_MAJOR = {signature: -4, mode: 'major'};
const [G_SHARP_3, A3, D4, F4, F_SHARP_4, A4] = [56, 57, 62, 65, 66, 69];

function judgeOf({key = null, temperament = 'equal', toleranceCents = 10} = {}) {
  const follower = createFollower({a4Hz: 440, toleranceCents, temperament, key});
  return {follower, toleranceCents, key};
}

/** As after a beginner's scales: whatever lies at G♯3 is a flat A under the first finger. */
function withFlatFirstFinger(judge) {
  const meaningOf = (midi, cents) =>
    midi === G_SHARP_3
      ? {midi: A3, spelled: 3, cents: cents - 100, isSure: true, isInKey: true, finger: 1}
      : judge.follower.meaningOf(midi, cents);
  return {...judge, follower: {...judge.follower, meaningOf}};
}

const readingOf = pitch => ({
  kind: 'pitch',
  atMs: 0,
  rawCents: 0,
  second: null,
  hint: null,
  ...pitch,
});

function shown(pitch, judge = judgeOf(), key = null) {
  const display = displayOf(readingOf(pitch), judge);
  return {
    note: words.noteName(display.pitch.midi, display.pitch.spelled),
    cents: display.pitch.cents,
    band: display.pitch.targetCents,
    tone: toneOf(display.pitch),
    word: wordFor(display.pitch, words),
    remark: remarkOn(display, key, words).replace(/\s/g, ' '),
  };
}

test.each([
  [10, 10, 'inTune'],
  [10.1, 11, 'sharp'],
  [-10.4, -11, 'flat'],
  [-0.3, 0, 'inTune'],
  [50, 50, 'sharp'],
])('%d cents shows as %d, %s', (cents, whole, tone) => {
  expect(shown({midi: A4, cents})).toMatchObject({note: 'A4', cents: whole, tone});
});

test('the number lies in the band exactly when the note is green, in every key and temperament', () => {
  const conditions = fc.record({
    key: fc.constantFrom(null, ...KEYS),
    temperament: fc.constantFrom(...TEMPERAMENTS),
    toleranceCents: fc.integer({min: 5, max: 25}),
  });
  fc.assert(
    fc.property(
      conditions,
      fc.integer({min: 55, max: 100}),
      fc.integer({min: -500, max: 500}),
      (chosen, midi, tenths) => {
        const {pitch} = displayOf(readingOf({midi, cents: tenths / 10}), judgeOf(chosen));
        expect(pitch.intonation).toBe(
          intonationOf(pitch.cents - pitch.targetCents, chosen.toleranceCents),
        );
        expect(Math.abs(100 * (pitch.midi - midi) + pitch.cents - tenths / 10)).toBeLessThan(1.5);
      },
    ),
    {seed: 1, numRuns: 1000},
  );
});

test.each([
  [{kind: 'faint', hint: null}, ''],
  [{kind: 'silent', hint: 'faint'}, 'Too faint: move the phone closer'],
  [{midi: 103, cents: 0, hint: 'outOfRange'}, 'Only G3 to E7 is scored'],
  [{midi: 77, cents: 45, hint: null}, ''],
  [{midi: 78, cents: -36, hint: 77}, 'between F and F♯'],
])('the hint is the engine’s, at once and no longer: %j', (reading, text) => {
  expect(remarkOn(displayOf(readingOf(reading), judgeOf()), null, words)).toBe(text);
});

describe('a flat A that is nearer to G♯', () => {
  test('keeps the formula’s note and number, and loses the colour that says "lower"', () => {
    expect(
      shown({midi: G_SHARP_3, cents: 42, hint: G_SHARP_3}, withFlatFirstFinger(judgeOf())),
    ).toMatchObject({
      note: 'G♯3',
      cents: 42,
      tone: 'text',
      word: 'A3? Very flat',
      remark: '1st finger: aim higher',
    });
  });

  test('is not called "between", not even for the moment that the hint outlasts it', () => {
    const after = readingOf({kind: 'silent', hint: G_SHARP_3});
    expect(displayOf(after, withFlatFirstFinger(judgeOf())).hint).toBeNull();
    expect(displayOf(after, judgeOf()).hint).toBe(G_SHARP_3);
  });

  test('shows under its meant name once a key is chosen', () => {
    const judge = withFlatFirstFinger(judgeOf({key: G_MAJOR}));
    expect(shown({midi: G_SHARP_3, cents: 32}, judge, G_MAJOR)).toMatchObject({
      note: 'A3',
      cents: -68,
      tone: 'flat',
      word: 'very flat',
    });
  });
});

test.each([-55, -70, -85])('an open G at %d is not called sharp', cents => {
  const pitch = {midi: 54, cents: cents + 100, hint: 'outOfRange'};
  expect(shown(pitch)).toMatchObject({
    word: 'G3? Very flat',
    tone: 'text',
    remark: 'Tune your G string higher',
  });
  expect(shown(pitch, judgeOf({key: G_MAJOR}))).toMatchObject({note: 'G3', cents, tone: 'flat'});
});

test('with Flats in Settings and no clear key, every name has flats', () => {
  const flats = createWords('en', {...DEFAULT_SETTINGS, spelling: 'flats'});
  const judge = judgeOf();
  melody(times(2, [61, 62, 63, 64, 65, 66, 67, 68, 69, 70]), () => 0).forEach(judge.follower.add);
  const {pitch} = displayOf(readingOf({midi: F_SHARP_4, cents: 0}), judge);
  expect(flats.noteName(pitch.midi, pitch.spelled)).toBe('G♭4');
  expect(judge.follower.meaningOf(F_SHARP_4, 0).spelled).toBeNull();
  expect(remarkOn({pitch, hint: F4}, null, flats)).toBe('between F and G♭');
});

test('a note outside the chosen key is marked, though in tune', () => {
  expect(shown({midi: F4, cents: 0}, judgeOf({key: G_MAJOR}), G_MAJOR)).toMatchObject({
    note: 'F4',
    tone: 'inTune',
    remark: 'not in G major',
  });
});

test('with pure fifths, the band and the colour follow the target that the key spells', () => {
  const judge = judgeOf({key: A_FLAT_MAJOR, temperament: 'pythagorean'});
  expect(shown({midi: 68, cents: -13.7}, judge)).toMatchObject({
    note: 'A♭4',
    cents: -14,
    band: -14,
    tone: 'inTune',
  });
  expect(shown({midi: 68, cents: 0}, judge)).toMatchObject({cents: 0, band: -14, word: 'sharp'});
});

describe('a double stop', () => {
  test.each([
    [F_SHARP_4, 0, 'D4 + F♯4: 14 ¢ wide of pure'],
    [F_SHARP_4, -13.7, 'D4 + F♯4: pure'],
    [F4, 0, 'D4 + F4: 16 ¢ narrow of pure'],
    [A4, -8, 'D4 + A4: 10 ¢ narrow of pure'],
    [D4 + 12, 9, 'D4 + D5: 9 ¢ wide of pure'],
    [D4 + 16, -14, 'D4 + F♯5: pure'],
    [D4 + 10, 20, 'D4 + C5'],
  ])('of D4 and midi %d at %d cents reads alike whichever leads', (midi, cents, remark) => {
    const [open, fingered] = [
      {midi: D4, cents: 0},
      {midi, cents},
    ];
    expect(shown({...open, second: fingered}).remark).toBe(remark);
    expect(shown({...fingered, second: open}).remark).toBe(remark);
  });

  test('is no fault when it is pure over a true string, and is one when both are flat', () => {
    const third = (cents: number) =>
      shown({midi: F_SHARP_4, cents: cents - 14, second: {midi: D4, cents}});
    expect(third(0)).toMatchObject({cents: -14, word: 'pure', tone: 'text'});
    expect(third(-20)).toMatchObject({cents: -34, word: 'flat', tone: 'flat'});
  });
});

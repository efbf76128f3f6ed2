// What teachers set for intonation: a drone, a metronome, slow shifts, trills and double stops.
import {BEDROOM, HALL, inPracticeRoom, TILED_ROOM} from '../../synth/practiceRoom';
import {noise, withEcho} from '../../synth/room';
import {hzOf, join, mix, silence} from '../../synth/sound';
import {SAWTOOTH, sineTones} from '../../synth/tones';
import {playViolin} from '../../synth/violin';
import {speech} from '../../synth/voice';
import {
  centsApart,
  expectScored,
  hear,
  hearInRoom,
  offTune,
  phrase,
  pitchesBetween,
} from '../support/hearing';

const hearAtHome = (...sounds) => hearInRoom(withEcho(mix(...sounds), 350, -12));
const after = (restMs: number, [first, ...rest]) => [{...first, restMs}, ...rest];
const times = (count: number, make) => Array.from({length: count}, (_, i) => make(i));
const midisOf = ({notes}) => notes.map(({midi}) => midi);

describe('a metronome', () => {
  const SQUARE = [1, 0, 1 / 3, 0, 1 / 5];
  const beeps = (count, {hz = 1000, ms = 80, levelDb = -20, harmonics = [1]}) =>
    sineTones(times(count, i => ({hz, ms, levelDb, harmonics, restMs: i ? 500 - ms : 0})));

  test.each`
    what                      | beep                   | ms     | lateMs
    ${'1 kHz for 80 ms'}      | ${{}}                  | ${250} | ${170}
    ${'on the notes'}         | ${{}}                  | ${500} | ${0}
    ${'louder than they are'} | ${{levelDb: -12}}      | ${500} | ${0}
    ${'a long A5'}            | ${{hz: 880, ms: 140}}  | ${250} | ${200}
    ${'a square wave'}        | ${{harmonics: SQUARE}} | ${250} | ${170}
  `('whose beep is $what is not scored, even in the count-in', ({beep, ms, lateMs}) => {
    const played = after(
      2000 + lateMs,
      offTune(phrase([64, 66, 67, 73, 74, 78], {ms, restMs: 500 - ms})),
    );
    expectScored(hearAtHome(playViolin(played), beeps(12, beep)), played, 2);
  });

  test('makes no drone of a long, still note', () => {
    const played = after(2000, offTune(phrase([57, 64], {ms: 4000})));
    expectScored(hearAtHome(playViolin(played), beeps(21, {ms: 100})), played, 2);
  });

  test('leaves the needle alone once its beat is known', () => {
    const heard = hearAtHome(beeps(8, {ms: 100}));
    expect(heard.notes).toEqual([]);
    expect(pitchesBetween(heard, 1450, Infinity)).toEqual([]);
  });

  test('is not mistaken for short tones at no steady beat, which are scored', () => {
    const tones = [300, 520, 390, 710].map(restMs => ({hz: 880, ms: 120, restMs}));
    expect(midisOf(hear(sineTones(tones)))).toEqual([81, 81, 81, 81]);
  });
});

describe('a drone', () => {
  const SCALE = offTune(phrase([64, 66, 67, 69, 74, 62], {ms: 650}));

  test.each`
    what              | midi  | harmonics   | louderDb
    ${'sine'}         | ${62} | ${[1]}      | ${2}
    ${'sine'}         | ${62} | ${[1]}      | ${8}
    ${'sawtooth'}     | ${62} | ${SAWTOOTH} | ${2}
    ${'sawtooth'}     | ${62} | ${SAWTOOTH} | ${8}
    ${'low sawtooth'} | ${50} | ${SAWTOOTH} | ${8}
  `('that is a $what, $louderDb dB louder, is not scored even before the scale', row => {
    const played = after(2000, SCALE);
    const {midi, harmonics, louderDb} = row;
    const drone = sineTones([{hz: hzOf(midi), ms: 6800, levelDb: -26 + louderDb, harmonics}]);
    const heard = hearAtHome(playViolin(played, {levelDb: -24}), drone);
    // The drone is known by the first note, which it may still hide.
    const notes = heard.notes.filter(({midi: name}) => name !== 64);
    expect(notes.map(note => note.midi)).toEqual([66, 67, 69, 74, 62]);
    notes.forEach((note, i) => expect(centsApart(note, played[i + 1])).toBeLessThan(3));
  });

  test('is found under short strokes too', () => {
    const played = after(
      2000,
      phrase([64, 66, 67, 69, 71, 73, 71, 69, 67, 66], {ms: 220, restMs: 180}),
    );
    const drone = sineTones([{hz: hzOf(62), ms: 6500, levelDb: -20}]);
    const midis = midisOf(hearAtHome(playViolin(played), drone));
    expect(midis).not.toContain(62);
    expect(midis.slice(-5)).toEqual([73, 71, 69, 67, 66]);
  });

  test('is not scored up to a noise that hides it, long before the playing', () => {
    const drone = sineTones([{hz: hzOf(62), ms: 8500, levelDb: -30}]);
    const cough = join(silence(2000), noise(250, -8));
    const violin = playViolin([{midi: 66, ms: 1200, restMs: 7000}]);
    expect(midisOf(hearAtHome(violin, drone, cough))).toEqual([66]);
  });

  test.each([1, 2])('is not a partial that long notes on violin %d hand on', seed => {
    const played = phrase([76, 69, 62, 55], {ms: 3800});
    expectScored(hearAtHome(playViolin(played, {seed})), played, 2);
  });

  test.each([
    [
      'the next string is tuned to',
      () => playViolin([{midi: 62, ms: 2000, restMs: 3500}], {seed: 9}),
    ],
    ['a teacher talks over', () => speech(5500, -28, 'woman')],
  ])('is not a long open A that %s', (_, other) => {
    const {notes} = hearAtHome(playViolin([{midi: 69, ms: 5500}], {seed: 3}), other());
    expect(notes[0].midi).toBe(69);
    expect(notes[0].durationMs).toBeGreaterThan(3400);
  });

  test.each([2, 10])(
    'that wavers like a recorded cello, %d dB louder, is not scored either',
    louderDb => {
      const played = after(3500, offTune(phrase([66, 64, 67, 71, 73, 60, 68], {ms: 650})));
      const drone = playViolin([{midi: 62, ms: 9000, vibrato: {cents: 2, hz: 0.7}}], {seed: 5});
      const midis = midisOf(hearAtHome(playViolin(played, {levelDb: -18 - louderDb}), drone));
      expect(midis).not.toContain(62);
      // The first notes are the proof that it is a drone.
      expect(midis.slice(-4)).toEqual([71, 73, 60, 68]);
    },
  );

  test.each([
    ['is held', [{ms: 5000}], -68],
    ['is held in noise', [{ms: 5000}], -32],
    ['is turned up', [{ms: 2500, levelDb: -20}, {ms: 2500}], -68],
    ['is retuned', [{ms: 2500}, {ms: 2500, hz: 441.2}], -68],
  ])('is not a tone on its own that %s', (_, tones, noiseDb) => {
    const {notes} = hear(
      mix(sineTones(tones.map(tone => ({hz: 440, ...tone}))), noise(5000, noiseDb)),
    );
    expect(notes.reduce((ms, note) => ms + note.durationMs, 0)).toBeGreaterThan(4800);
  });
});

test.each`
  semitones | slideMs | vibratoCents
  ${5}      | ${1500} | ${0}
  ${2}      | ${1500} | ${0}
  ${12}     | ${700}  | ${0}
  ${3}      | ${3000} | ${0}
  ${4}      | ${1500} | ${12}
`(
  'the way is no note in a shift of $semitones semitones over $slideMs ms, with ±$vibratoCents cents of vibrato',
  ({semitones, slideMs, vibratoCents}) => {
    const vibrato = {cents: vibratoCents, hz: 6};
    const shift = {ms: slideMs + 700, slurred: true, slideMs, vibrato};
    const played = offTune([
      {midi: 71, ms: 700, restMs: 200, vibrato},
      {midi: 71 + semitones, ...shift},
      {midi: 71, ...shift},
    ]);
    const heard = hearAtHome(playViolin(played));
    expect(midisOf(heard)).toEqual([71, 71 + semitones, 71]);
    heard.notes.forEach((note, i) =>
      expect(centsApart(note, played[i])).toBeLessThan(vibratoCents ? 6 : 2),
    );
    if (vibratoCents === 0) {
      // Nor is it a bad landing, or a bad end.
      const offCents = heard.notes.flatMap(({cents, landedCents, endedCents}) => [
        landedCents - cents,
        endedCents - cents,
      ]);
      expect(Math.max(...offCents.map(Math.abs))).toBeLessThan(5);
    }
  },
);

test.each`
  midi  | semitones | hz
  ${71} | ${1}      | ${8}
  ${59} | ${1}      | ${8}
  ${85} | ${1}      | ${9}
  ${76} | ${1}      | ${6}
  ${69} | ${2}      | ${8}
`('no note of a trill of $semitones on midi $midi at $hz Hz is scored off its pitch', row => {
  const {midi, semitones, hz} = row;
  const trill = phrase(
    times(16, i => midi + ((i + 1) % 2) * semitones),
    {ms: 500 / hz, slurred: true},
  );
  const {notes} = hearAtHome(
    playViolin([...trill, {midi: midi + semitones, ms: 500, slurred: true}]),
  );
  expect(notes.at(-1).midi).toBe(midi + semitones);
  expect(notes.filter(note => Math.abs(note.cents) > 7)).toEqual([]);
});

describe.each([
  ['a sine', [1]],
  ['a sawtooth', SAWTOOTH],
])('%s', (_, harmonics) => {
  test.each([
    [70, 0],
    [85, 8],
  ])('of %d ms, played 8 times, is scored %d times', (ms, count) => {
    const tones = times(8, i => ({hz: hzOf(57 + 5 * i), ms, restMs: 200 + 13 * i, harmonics}));
    expect(hear(sineTones(tones)).notes).toHaveLength(count);
  });
});

test.each([
  [300, 150, 350],
  [500, 300, 300],
  [150, 250, 400],
])(
  'a note that is flat for %d ms, slides for %d and stays for %d ends in tune',
  (atMs, overMs, stayMs) => {
    const played = phrase([71], {
      ms: atMs + overMs + stayMs,
      cents: -35,
      correction: {atMs, overMs, cents: 0},
    });
    const {notes} = hearAtHome(playViolin(played));
    expect(notes).toHaveLength(1);
    expect(Math.abs(notes[0].landedCents + 35)).toBeLessThan(3);
    expect(Math.abs(notes[0].endedCents)).toBeLessThan(2);
    expect(Math.abs(notes[0].settleMs - atMs - 0.75 * overMs)).toBeLessThan(40);
  },
);

test.each([1, 2])(
  'on violin %d in a hall, a softer voice that moves under a held string is scored',
  seed => {
    const moving = phrase([64, 66, 62, 67, 64], {ms: 450, slurred: true});
    const sound = mix(
      playViolin(moving, {seed, levelDb: -24}),
      playViolin(phrase([73], {ms: 2250, vibrato: {cents: 6, hz: 6}}), {seed, levelDb: -20}),
    );
    expect(midisOf(hearInRoom(inPracticeRoom(sound, {...HALL, seed})))).toEqual(
      expect.arrayContaining([62, 67]),
    );
  },
);

test.each([1, 2])(
  'on violin %d, a vibrato over a semitone wide high on the E string is one note',
  seed => {
    const played = phrase([94, 99, 91], {ms: 900, restMs: 60, vibrato: {cents: 70, hz: 5.5}});
    expectScored(
      hearInRoom(inPracticeRoom(playViolin(played, {seed}), {...BEDROOM, seed})),
      played,
      10,
    );
  },
);

test.each([1, 2])(
  'on violin %d, plucked notes in a tiled room are neither talk nor a piano',
  seed => {
    const played = offTune(
      phrase([57, 60, 59, 64, 66], {ms: 450, touch: 'plucked', vibrato: {cents: 20, hz: 5}}),
    );
    expectScored(
      hearInRoom(inPracticeRoom(playViolin(played, {seed}), {...TILED_ROOM, seed})),
      played,
      10,
    );
  },
);

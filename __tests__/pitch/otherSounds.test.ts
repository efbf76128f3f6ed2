import {hum, metronome, noise, withEcho} from '../../synth/room';
import {withStartTimes} from '../../synth/score';
import {hzOf} from '../../synth/sound';
import {sineTones} from '../../synth/tones';
import {playViolin} from '../../synth/violin';
import {speech} from '../../synth/voice';
import {
  centsApart,
  expectScored,
  hearInRoom,
  offTune,
  phrase,
  pitchesBetween,
  shareOf,
} from '../support/hearing';

const MELODY = offTune(phrase([66, 71, 73, 78, 74, 64], {ms: 700}));
const MELODY_MS = 4600;
const melody = playViolin(MELODY, {levelDb: -18});

describe('a double stop', () => {
  test.each`
    interval         | lower | upper | upperDb
    ${'minor third'} | ${71} | ${74} | ${0}
    ${'major third'} | ${67} | ${71} | ${-3}
    ${'fourth'}      | ${64} | ${69} | ${3}
    ${'open fifth'}  | ${69} | ${76} | ${0}
    ${'low fifth'}   | ${55} | ${62} | ${-3}
    ${'minor sixth'} | ${71} | ${79} | ${-4}
    ${'major sixth'} | ${62} | ${71} | ${4}
    ${'octave'}      | ${62} | ${74} | ${0}
    ${'tenth'}       | ${67} | ${83} | ${0}
  `('of a $interval scores one of its two notes', ({lower, upper, upperDb}) => {
    const strings = [
      {midi: lower, cents: 3, levelDb: -21},
      {midi: upper, cents: 5, levelDb: -21 + upperDb},
    ];
    const heard = hearInRoom(
      ...strings.map(({midi, cents, levelDb}) =>
        playViolin(phrase([midi], {ms: 900, cents}), {seed: midi, levelDb}),
      ),
    );
    expect(heard.notes).toHaveLength(1);
    expect(
      Math.min(...strings.map(string => centsApart(heard.notes[0], string))),
    ).toBeLessThanOrEqual(3);
    const shown = pitchesBetween(heard, 300, 1050);
    expect(shareOf(shown, ({midi}) => midi === lower || midi === upper)).toBeGreaterThan(0.95);
  });
});

test('long double stops are scored to their ends, whichever string is louder', () => {
  const lower = phrase([69, 63, 66, 68], {ms: 2000, restMs: 90});
  const upper = phrase([73, 68, 75, 72], {ms: 2000, restMs: 90});
  for (const upperDb of [-25, -21, -17]) {
    const {notes} = hearInRoom(
      playViolin(lower, {levelDb: -21}),
      playViolin(upper, {seed: 2, levelDb: upperDb}),
    );
    expect(notes).toHaveLength(4);
    notes.forEach(({midi, durationMs}, i) => {
      expect([lower[i].midi, upper[i].midi]).toContain(midi);
      expect(durationMs).toBeGreaterThan(1800);
    });
  }
});

describe('sound that lingers adds no note', () => {
  test('open strings that ring on under the next notes', () => {
    const played = phrase([55, 64, 62, 71, 69, 78, 76, 83], {ms: 400}).map((note, i) =>
      i % 2 ? {...note, cents: 11} : {...note, ringMs: 1500},
    );
    expectScored(hearInRoom(playViolin(played)), played, 2);
  });

  test.each`
    room               | decayMs | echoDb | allowedCents
    ${'a living room'} | ${400}  | ${-12} | ${2}
    ${'a hall'}        | ${1400} | ${-10} | ${3}
  `('the echo of $room', ({decayMs, echoDb, allowedCents}) => {
    expectScored(hearInRoom(withEcho(melody, decayMs, echoDb)), MELODY, allowedCents);
  });

  test.each([74, 81])('an open D that rings on under its overtone, midi %d', midi => {
    const played = [
      {midi: 62, ms: 400, restMs: 200, ringMs: 1500},
      {midi, ms: 600, cents: 4},
    ];
    expect(hearInRoom(playViolin(played)).notes.map(note => note.midi)).toEqual([62, midi]);
  });

  test('a drone that was sounding before the playing began', () => {
    const played = MELODY.map((note, i) => ({...note, restMs: i === 0 ? 1500 : 0}));
    const drone = playViolin([{midi: 62, ms: 5600}], {seed: 5, levelDb: -34});
    expectScored(hearInRoom(playViolin(played), drone), played, 2);
  });

  test.each([
    ['a sine on A3', () => sineTones([{hz: hzOf(57), ms: 4150, restMs: 250, levelDb: -34}])],
    ['a bowed D4', () => playViolin([{midi: 62, ms: 4100, restMs: 250}], {seed: 5, levelDb: -34})],
  ])('a softer drone: %s', (_, drone) => {
    expectScored(hearInRoom(melody, drone()), MELODY, 2);
  });
});

const blips = (ms: number, levelDb: number) =>
  sineTones(
    Array.from({length: Math.floor(ms / 550)}, (_, i) => ({
      hz: 600 + 230 * i,
      ms: 50,
      restMs: 500,
      levelDb,
    })),
  );

describe.each`
  what                     | aloneDb | besideDb | sound
  ${'a wooden metronome'}  | ${-15}  | ${-18}   | ${(ms, levelDb) => metronome(ms, levelDb, 'click')}
  ${'a beeping metronome'} | ${-15}  | ${-18}   | ${(ms, levelDb) => metronome(ms, levelDb, 'beep')}
  ${'blips of 50 ms'}      | ${-15}  | ${-20}   | ${blips}
  ${'50 Hz hum'}           | ${-30}  | ${-40}   | ${(ms, levelDb) => hum(ms, levelDb, 50)}
  ${'60 Hz hum'}           | ${-30}  | ${-40}   | ${(ms, levelDb) => hum(ms, levelDb, 60)}
  ${'hiss'}                | ${-20}  | ${-42}   | ${(ms, levelDb) => noise(ms, levelDb, 8000, 2)}
  ${'rumble'}              | ${-20}  | ${-38}   | ${(ms, levelDb) => noise(ms, levelDb, 300, 3)}
  ${'a man talking'}       | ${-18}  | ${-32}   | ${(ms, levelDb) => speech(ms, levelDb, 'man', 1)}
  ${'a woman talking'}     | ${-18}  | ${-32}   | ${(ms, levelDb) => speech(ms, levelDb, 'woman', 2)}
  ${'a child talking'}     | ${-18}  | ${-32}   | ${(ms, levelDb) => speech(ms, levelDb, 'child', 3)}
`('$what', ({sound, aloneDb, besideDb}) => {
  test('alone is never scored', () => {
    expect(hearInRoom(sound(8000, aloneDb)).notes).toEqual([]);
  });

  test('beside the violin adds no note, and cuts none in two', () => {
    const heard = hearInRoom(melody, sound(MELODY_MS, besideDb));
    expectScored(heard, MELODY, 1.5);
    withStartTimes(MELODY).forEach(({ms}, i) =>
      expect(heard.notes[i].durationMs).toBeGreaterThan(0.75 * ms),
    );
  });
});

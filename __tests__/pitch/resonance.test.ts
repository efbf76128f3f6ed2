import {metronome, withEcho} from '../../synth/room';
import {withStartTimes} from '../../synth/score';
import {gainOf, msOf} from '../../synth/sound';
import {playViolin} from '../../synth/violin';
import {
  centsApart,
  expectScored,
  hearInRoom,
  phrase,
  pitchesBetween,
  shareOf,
} from '../support/hearing';

const OPEN_MIDIS = [55, 62, 69, 76];

// Each seed is another violin and another player.
describe.each([1, 2])('on violin %d', seed => {
  describe('while an open string rings', () => {
    const LIFT_MS = 650;

    /** The bow leaves the open string at full strength, and takes `midi` 20 ms later. */
    function hearOver(openMidi, midi, cents) {
      const open = [{midi: openMidi, ms: LIFT_MS - 200, restMs: 200}];
      const next = [
        {midi, cents, ms: 350, restMs: 20},
        {midi: midi + 2, ms: 300},
      ];
      const ringing = playViolin([{...open[0], ms: 1200}], {seed}).map(
        (sample, i) => sample * Math.min(1, Math.exp((LIFT_MS - msOf(i)) / 200)),
      );
      const bowed = playViolin([{...next[0], restMs: LIFT_MS + 20}, next[1]], {seed: seed + 10});
      return {heard: hearInRoom(ringing, bowed), played: [...open, ...next]};
    }

    test.each(OPEN_MIDIS)('its own pitch, midi %d, bowed again is a new note', midi => {
      for (const cents of [12, -20]) {
        const {heard, played} = hearOver(midi, midi, cents);
        // The two strings are too close to tell apart, so the ringing one draws the pitch a little.
        expectScored(heard, played, 7);
      }
    });

    test.each([
      [55, 67],
      [55, 74],
      [62, 74],
      [62, 81],
      [69, 81],
    ])('midi %d does not hide its overtone, midi %d', (openMidi, midi) => {
      const {heard, played} = hearOver(openMidi, midi, 4);
      expectScored(heard, played, 3);
      expect(heard.notes[1].durationMs).toBeGreaterThan(230);
    });
  });

  test.each(OPEN_MIDIS)('a metronome does not cut a crescendo on the open midi %d', midi => {
    const played = phrase([midi], {ms: 3000});
    for (const dbPerSecond of [0, 3, 6, 9]) {
      const swell = playViolin(played, {seed, levelDb: -12}).map(
        (sample, i) => sample * gainOf((dbPerSecond * Math.min(0, msOf(i) - 2500)) / 1000),
      );
      expectScored(hearInRoom(swell, metronome(3200, -30, 'click')), played, 2);
    }
  });

  describe('a short sound just after a note', () => {
    const namesHeard = (midi, softerDb) =>
      hearInRoom(
        playViolin(phrase([60], {ms: 400}), {seed, levelDb: -18}),
        playViolin([{midi, ms: 130, restMs: 700}], {seed, levelDb: -18 - softerDb}),
      ).notes.map(note => note.midi);

    test.each([60, 72, 79])('is its echo when much softer and on its harmonic, midi %d', midi => {
      expect(namesHeard(midi, 14)).toEqual([60]);
    });

    test('is a note when it is on another pitch, or nearly as loud', () => {
      expect(namesHeard(64, 14)).toEqual([60, 64]);
      expect(namesHeard(60, 4)).toEqual([60, 60]);
    });
  });

  test('a wide vibrato is scored at its centre in a room with an echo', () => {
    const midis = Array.from({length: 12}, (_, i) => 70 + 2 * i);
    const played = phrase(midis, {ms: 900, vibrato: {cents: 50, hz: 6.5}});
    expectScored(hearInRoom(withEcho(playViolin(played, {seed}), 400, -12)), played, 2);
  });
});

test('narrow semitones are read within 40 ms beside their echo, nine times in ten', () => {
  const midis = Array.from({length: 40}, (_, i) => 57 + i);
  const played = phrase(midis, {ms: 253}).map((note, i) => ({...note, cents: i % 2 ? -15 : 15}));
  const arePrompt = [1, 2, 3, 4].flatMap(seed => {
    const heard = hearInRoom(withEcho(playViolin(played, {seed}), 400, -15));
    return withStartTimes(played).map(note =>
      pitchesBetween(heard, note.startMs, note.startMs + 40).some(
        shown => centsApart(shown, note) <= 5,
      ),
    );
  });
  expect(shareOf(arePrompt, Boolean)).toBeGreaterThanOrEqual(0.9);
});

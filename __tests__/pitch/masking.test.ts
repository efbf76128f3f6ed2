import {HOP_MS} from '../../pitch';
import {playPiano} from '../../synth/piano';
import {metronome, noise} from '../../synth/room';
import {join, mix, silence} from '../../synth/sound';
import {playViolin} from '../../synth/violin';
import {speech} from '../../synth/voice';
import {hearInRoom, phrase, type Heard} from '../support/hearing';

const SCALE = [69, 71, 73, 74, 76, 78, 80, 81, 80, 78, 76, 74];
const violin = (midis = SCALE) => playViolin(phrase(midis, {ms: 400}), {levelDb: -32});
const from = (ms: number, sound) => join(silence(ms), sound);
const maskedMs = ({readings}: Heard) =>
  HOP_MS * readings.filter(({kind}) => kind === 'masked').length;
const hintAt = ({readings}: Heard, ms: number) => readings[Math.round(ms / HOP_MS)].hint;

const chords = () =>
  mix(
    ...[0, 7, 16].map(interval =>
      playPiano(
        [48, 53, 50, 55, 48, 53, 50, 55].map(midi => ({midi: midi + interval, ms: 500})),
        {levelDb: -14},
      ),
    ),
  );

test.each([
  ['a vacuum cleaner', () => noise(4000, -14)],
  ['a piano', chords],
])('%s that drowns the playing masks it for longer than it was scored', (_, sound) => {
  const heard = hearInRoom(violin(), from(1200, sound()));
  expect(maskedMs(heard)).toBeGreaterThan(
    heard.notes.reduce((ms, note) => ms + note.durationMs, 0),
  );
  expect([3000, 4000, 4900].map(ms => hintAt(heard, ms))).toEqual(['masked', 'masked', 'masked']);
});

test.each([
  ['a softer fan', () => noise(5000, -45)],
  ['a louder metronome', () => metronome(5000, -24, 'click')],
  ['a teacher who talks after the playing', () => from(2500, speech(2500, -15, 'woman'))],
  ['noise that begins in a rest', () => from(2500, noise(2500, -14))],
])('%s masks nothing', (_, sound) => {
  const heard = hearInRoom(violin(SCALE.slice(0, 4)), sound());
  expect(heard.notes).toHaveLength(4);
  expect(maskedMs(heard)).toBe(0);
});

test('noise that would hide any playing raises the hint, but counts against no score', () => {
  const heard = hearInRoom(noise(5000, -14));
  expect([hintAt(heard, 2000), hintAt(heard, 4000)]).toEqual([null, 'masked']);
  expect(maskedMs(heard)).toBe(0);
});

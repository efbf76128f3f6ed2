import fc from 'fast-check';
import {noteOf} from '../support/storedSessions';
import {remeasure} from '../../practice/sessions/remeasure';
import {newSession} from '../../practice/sessions/session';
import {SessionMeter} from '../../practice/sessions/SessionMeter';
import {DEFAULT_SETTINGS} from '../../practice/sessions/settings';
import {targetCents} from '../../practice/music/temperament';
import {hzOf, join, silence, toPcm} from '../../synth/sound';
import {sineTones} from '../../synth/tones';

function meterOf(sound, fields = {}) {
  const meter = new SessionMeter({...newSession('one', new Date(), DEFAULT_SETTINGS), ...fields});
  meter.push(toPcm(sound));
  return meter;
}

const tones = (hzs: number[]) => sineTones(hzs.map(hz => ({hz, ms: 300, restMs: 100})));

test('retuning gives what listening at that A would have given', () => {
  const sound = tones([hzOf(69, 12), hzOf(71, -44), hzOf(55, -45), hzOf(76, 30)]);
  const [retuned, direct] = [meterOf(sound), meterOf(sound, {a4Hz: 443})];
  retuned.retune(443);
  direct.pause();
  expect(retuned.notes.map(({midi}) => midi)).toEqual([69, 70, 76]);
  expect(retuned.session).toMatchObject({a4Hz: 443, noteCount: 3, inTuneCount: 1, sharpCount: 2});
  expect(retuned.session.meanSignedCents).toBeCloseTo(direct.session.meanSignedCents, 0);
});

test('a note measured again keeps its frequency, and so does its landing', () => {
  const hz = fc.integer({min: 430, max: 446});
  const cents = fc.integer({min: -500, max: 500}).map(tenths => tenths / 10);
  fc.assert(
    fc.property(fc.integer({min: 56, max: 99}), cents, hz, hz, (midi, offset, from, to) => {
      const [note] = remeasure([{...noteOf(midi, offset), landedCents: offset + 20}], from, to);
      const ratio = (to * hzOf(note.midi, note.cents)) / (from * hzOf(midi, offset));
      expect(Math.abs(1200 * Math.log2(ratio))).toBeLessThan(0.051);
      expect(Math.abs(note.cents)).toBeLessThanOrEqual(50);
      expect(note.landedCents - note.cents).toBeCloseTo(20, 5);
    }),
    {seed: 1},
  );
});

test('pure fifths are counted by the chosen key, and the notes are kept as heard', () => {
  const key = {signature: -4, mode: 'major'};
  const midis = [68, 70, 72, 73, 75];
  const sound = tones(midis.map(midi => hzOf(midi, targetCents(midi, 'pythagorean', key))));
  const meter = meterOf(sound, {temperament: 'pythagorean'});
  meter.pause();
  expect(meter.session.inTuneCount).toBeLessThan(midis.length);
  meter.nameAs(key, '');
  expect(meter.session.meanAbsCents).toBeLessThan(1);
  expect(meter.notes[0].cents).toBeCloseTo(-13.7, 0);
});

test('a pitch that is too faint to score counts as faint time', () => {
  const faint = sineTones([{hz: 440, ms: 2000, restMs: 0}]);
  const peak = faint.reduce((most, sample) => Math.max(most, sample));
  const meter = meterOf(
    join(
      silence(500),
      faint.map(sample => (0.002 * sample) / peak),
    ),
  );
  meter.pause();
  expect(meter.session.noteCount).toBe(0);
  expect(Math.abs(meter.session.faintMs - 2000)).toBeLessThan(300);
});

import {HOP_MS} from '../../pitch';
import {CORRECTION_MS} from '../../synth/finger';
import {withStartTimes} from '../../synth/score';
import {playViolin} from '../../synth/violin';
import {
  centsApart,
  expectScored,
  hearInRoom,
  offTune,
  phrase,
  pitchesBetween,
  shareOf,
} from '../support/hearing';

describe('vibrato', () => {
  describe.each`
    reachCents | hz     | allowedCents
    ${10}      | ${7}   | ${2}
    ${20}      | ${5}   | ${2}
    ${25}      | ${6}   | ${2}
    ${40}      | ${5.5} | ${3}
    ${50}      | ${6.5} | ${3}
  `('of ±$reachCents cents at $hz Hz', ({reachCents, hz, allowedCents}) => {
    const played = offTune(
      phrase([59, 66, 73, 81, 91], {ms: 900, vibrato: {cents: reachCents, hz}}),
    );
    const heard = hearInRoom(playViolin(played, {seed: reachCents}));

    test('is scored at its centre, and splits no note', () => {
      expectScored(heard, played, allowedCents);
    });

    test('is shown at its centre once it has swung through a cycle and a half', () => {
      for (const note of withStartTimes(played)) {
        const shown = pitchesBetween(heard, note.startMs + 1500 / hz, note.startMs + note.ms - 30);
        expect(shown.length * HOP_MS).toBeGreaterThan(500);
        expect(shareOf(shown, reading => centsApart(reading, note) <= 5)).toBeGreaterThan(0.95);
      }
    });
  });
});

describe('a correction of the finger', () => {
  const AT_MS = 700;

  test.each`
    midi  | fromCents | toCents | reachCents | withinMs
    ${57} | ${-25}    | ${0}    | ${0}       | ${100}
    ${71} | ${30}     | ${2}    | ${0}       | ${100}
    ${78} | ${15}     | ${0}    | ${0}       | ${100}
    ${88} | ${-35}    | ${12}   | ${0}       | ${100}
    ${64} | ${-25}    | ${0}    | ${15}      | ${250}
    ${78} | ${22}     | ${-3}   | ${25}      | ${250}
  `(
    'from $fromCents to $toCents cents, under ±$reachCents of vibrato, shows within $withinMs ms',
    ({midi, fromCents, toCents, reachCents, withinMs}) => {
      const [note] = phrase([midi], {
        ms: 1500,
        cents: fromCents,
        correction: {atMs: AT_MS, cents: toCents},
        vibrato: {cents: reachCents, hz: 6},
      });
      const heard = hearInRoom(playViolin([note], {seed: midi}));
      const halfwayMs = note.restMs + AT_MS + CORRECTION_MS / 2;
      const shown = pitchesBetween(heard, halfwayMs + withinMs, note.restMs + note.ms - 30);
      expect(shown.length).toBeGreaterThan(40);
      expect(shown.filter(reading => centsApart(reading, {midi, cents: toCents}) > 5)).toEqual([]);
      expect(heard.notes.map(scored => scored.midi)).toEqual([midi]);
    },
  );
});

describe('the first reading within 5 cents', () => {
  const MIDIS = Array.from({length: 40}, (_, i) => 55 + ((i * 7) % 38));

  test.each([
    ['after a rest', {ms: 203, restMs: 150}],
    ['at a change of bow', {ms: 203}],
    ['in a slur', {ms: 203, slurred: true}],
  ])('comes within 40 ms %s, nine times in ten', (_, manner) => {
    const played = offTune(phrase(MIDIS, manner));
    const heard = hearInRoom(playViolin(played, {seed: 3}));
    const isPrompt = note =>
      pitchesBetween(heard, note.startMs, note.startMs + 40).some(
        shown => centsApart(shown, note) <= 5,
      );
    expect(shareOf(withStartTimes(played), isPrompt)).toBeGreaterThanOrEqual(0.9);
  });
});

describe('a note played between two names', () => {
  test.each`
    midi  | cents   | reachCents
    ${59} | ${45}   | ${0}
    ${66} | ${-47}  | ${0}
    ${73} | ${49.5} | ${0}
    ${78} | ${-50}  | ${0}
    ${85} | ${50}   | ${0}
    ${71} | ${46}   | ${20}
    ${81} | ${-49}  | ${15}
  `(
    '$cents cents from midi $midi, with ±$reachCents of vibrato, stays one note with a steady name',
    ({midi, cents, reachCents}) => {
      const played = phrase([midi], {ms: 1200, cents, vibrato: {cents: reachCents, hz: 6}});
      const heard = hearInRoom(playViolin(played, {seed: midi}));
      expect(heard.notes).toHaveLength(1);
      expect(centsApart(heard.notes[0], played[0])).toBeLessThanOrEqual(2);
      const shown = pitchesBetween(heard, reachCents > 0 ? 500 : 280, 1370);
      expect(shown.length).toBeGreaterThan(70);
      expect(new Set(shown.map(reading => reading.midi)).size).toBe(1);
    },
  );
});

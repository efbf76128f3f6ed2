import {hzOf} from '../../synth/sound';
import {playViolin} from '../../synth/violin';
import {hearInRoom, phrase, pitchesBetween, shareOf} from '../support/hearing';

const lastNoteOf = played => hearInRoom(playViolin(played)).notes.at(-1);

describe.each([0, 25])('under ±%d cents of vibrato', reachCents => {
  const vibrato = {cents: reachCents, hz: 6};

  test.each([-35, 25, -53])('a finger that lands %d cents off and is corrected', cents => {
    const note = lastNoteOf(
      phrase([71], {ms: 900, cents, vibrato, correction: {atMs: 200, cents: 0}}),
    );
    expect(Math.abs(note.landedCents - cents)).toBeLessThan(7);
    expect(Math.abs(note.cents)).toBeLessThan(5);
    expect(Math.abs(note.settleMs - 230)).toBeLessThan(70);
  });

  test.each([
    [800, 450],
    [5000, 3300],
  ])('a note of %d ms that is corrected only at %d ms ends in tune', (ms, atMs) => {
    const note = lastNoteOf(phrase([71], {ms, cents: -35, vibrato, correction: {atMs, cents: 0}}));
    expect(Math.abs(note.landedCents + 35)).toBeLessThan(7);
    expect(note.cents).toBeLessThan(-10);
    expect(Math.abs(note.endedCents)).toBeLessThan(4);
    expect(Math.abs(note.settleMs - atMs - 30)).toBeLessThan(70);
  });

  test.each([0, 120, 300])('a clean landing after a shift of %d ms', slideMs => {
    const note = lastNoteOf([
      {midi: 71, ms: 400, restMs: 200},
      {midi: 76, cents: 8, ms: 900, slurred: true, slideMs: slideMs || undefined, vibrato},
    ]);
    expect(Math.abs(note.landedCents - 8)).toBeLessThan(6);
    expect(note.settleMs).toBe(0);
  });
});

test('a short note tells no landing', () => {
  expect(Object.keys(lastNoteOf(phrase([71], {ms: 150})))).not.toContain('landedCents');
});

test('readings carry the vibrato that the number leaves out', () => {
  const heard = hearInRoom(playViolin(phrase([74], {ms: 1000, vibrato: {cents: 30, hz: 6}})));
  const raw = pitchesBetween(heard, 600, 1100).map(({rawCents}) => rawCents);
  expect(Math.max(...raw)).toBeGreaterThan(24);
  expect(Math.min(...raw)).toBeLessThan(-24);
});

describe('a second string', () => {
  const string = (midi, cents, levelDb, ms = 900, restMs = 200) =>
    playViolin([{midi, cents, ms, restMs}], {seed: midi, levelDb});

  test('is named by readings, and its interval is kept with the one note', () => {
    const heard = hearInRoom(string(67, 0, -20), string(71, -14, -24));
    const shown = pitchesBetween(heard, 500, 1050);
    expect(
      shareOf(
        shown,
        ({midi, second}) => midi === 67 && second?.midi === 71 && Math.abs(second.cents + 14) < 3,
      ),
    ).toBe(1);
    expect(heard.notes).toHaveLength(1);
    expect(
      Math.abs(heard.notes[0].partnerCents - 1200 * Math.log2(hzOf(71, -14) / hzOf(67))),
    ).toBeLessThan(2);
  });

  test('that takes over a held double stop adds no note', () => {
    const swelling = string(72, 0, -18, 1500).map((sample, i) => sample * (0.4 + i / 110_000));
    expect(hearInRoom(string(64, 0, -22, 1500), swelling).notes).toHaveLength(1);
  });

  test('that the bow only brushes is neither a note nor a partner', () => {
    const {notes} = hearInRoom(string(66, 0, -20), string(69, 0, -26, 200, 500));
    expect(notes.map(({midi, partnerCents}) => [midi, partnerCents])).toEqual([[66, undefined]]);
  });

  test('is never the note before, ringing on', () => {
    const heard = hearInRoom(playViolin(phrase([62, 67, 69, 72], {ms: 400, ringMs: 900})));
    expect(pitchesBetween(heard, 0, Infinity).filter(({second}) => second)).toEqual([]);
  });
});

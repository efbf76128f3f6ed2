import fc from 'fast-check';
import {HIGHEST_MIDI, HOP_SAMPLES, LOWEST_MIDI} from '../../pitch';
import {metronome, noise} from '../../synth/room';
import {mix, msOf, toPcm} from '../../synth/sound';
import {playViolin} from '../../synth/violin';
import {speech} from '../../synth/voice';
import {centsApart, expectScored, hear, hearChunks, type Heard} from '../support/hearing';

const RUNS = {seed: 1, numRuns: 20};

const seeds = fc.integer({min: 1, max: 1_000_000});
const a4s = fc.integer({min: 860, max: 892}).map(halves => halves / 2);

/** Notes so plain that there is one right answer for each. */
const plainLines = fc.array(
  fc.record({
    midi: fc.integer({min: 56, max: 96}),
    cents: fc.integer({min: -30, max: 30}),
    ms: fc.integer({min: 200, max: 350}),
    restMs: fc.integer({min: 120, max: 200}),
  }),
  {minLength: 1, maxLength: 3},
);

const wildLines = fc.array(
  fc.record({
    midi: fc.integer({min: 52, max: 104}),
    cents: fc.integer({min: -50, max: 50}),
    ms: fc.integer({min: 30, max: 350}),
    restMs: fc.constantFrom(0, 0, 15, 120),
    slurred: fc.boolean(),
    slideMs: fc.constantFrom(undefined, 100),
    touch: fc.constantFrom(undefined, undefined, 'plucked', 'harmonic'),
    vibrato: fc.record({cents: fc.constantFrom(0, 20, 60), hz: fc.integer({min: 4, max: 8})}),
  }),
  {minLength: 2, maxLength: 5},
);

/** Any playing, at any level, among other sounds. */
const scenes = fc
  .tuple(
    wildLines,
    wildLines,
    seeds,
    fc.integer({min: -55, max: 10}),
    fc.integer({min: -70, max: -15}),
  )
  .map(([line, secondLine, seed, levelDb, otherDb]) => {
    const others = [
      () => playViolin(secondLine, {levelDb: otherDb}),
      () => speech(900, otherDb, 'child', seed),
      () => metronome(900, otherDb, 'beep', 300),
      () => noise(900, otherDb),
    ];
    return toPcm(mix(playViolin(line, {seed, levelDb}), others[seed % others.length]()));
  });

/** What no instrument makes: any short pattern of samples, repeated, then another. */
const patterns = fc
  .array(
    fc.tuple(
      fc.int16Array({minLength: 1, maxLength: 260, size: 'max'}),
      fc.integer({min: 1, max: 9000}),
    ),
    {maxLength: 4},
  )
  .map(parts =>
    parts.map(([cycle, length]) => Int16Array.from({length}, (_, i) => cycle[i % cycle.length])),
  );

function cut(samples: Int16Array, sizes: number[]): Int16Array[] {
  const chunks = [];
  for (let from = 0; from < samples.length; from += chunks.at(-1).length) {
    chunks.push(samples.subarray(from, from + sizes[chunks.length % sizes.length]));
  }
  return chunks;
}

const hasDecimals = (value: number, decimals: number) => Number(value.toFixed(decimals)) === value;
const isCents = (cents: number) => Math.abs(cents) <= 50 && hasDecimals(cents, 1);

function expectInDataModel({notes, readings}: Heard, sampleCount: number): void {
  expect(readings).toHaveLength(Math.floor(sampleCount / HOP_SAMPLES));
  const badReadings = readings.filter(
    reading =>
      !Number.isFinite(reading.atMs) ||
      (reading.kind === 'pitch' && !(Number.isInteger(reading.midi) && isCents(reading.cents))),
  );
  expect(badReadings).toEqual([]);
  let earliestMs = 0;
  for (const {startMs, durationMs, midi, cents, confidence} of notes) {
    expect([startMs, durationMs, midi].every(Number.isInteger)).toBe(true);
    expect(startMs).toBeGreaterThanOrEqual(earliestMs);
    expect(durationMs).toBeGreaterThanOrEqual(80);
    expect(startMs + durationMs).toBeLessThanOrEqual(msOf(sampleCount) + 1);
    expect(midi >= LOWEST_MIDI && midi <= HIGHEST_MIDI).toBe(true);
    expect(isCents(cents)).toBe(true);
    expect(confidence >= 0 && confidence <= 1 && hasDecimals(confidence, 2)).toBe(true);
    // Start and length are rounded apart, so neighbours may share a millisecond.
    earliestMs = startMs + durationMs - 1;
  }
}

test('chunking never changes the result', () => {
  const chunkSizes = fc.tuple(
    fc.integer({min: 1, max: 5000}),
    fc.constantFrom(0, 1, 511, 512, 513),
    fc.integer({min: 1, max: 50}),
  );
  fc.assert(
    fc.property(scenes, chunkSizes, (samples, sizes) => {
      expect(hearChunks(cut(samples, sizes))).toEqual(hearChunks([samples]));
    }),
    RUNS,
  );
});

test('no reading depends on later sound', () => {
  fc.assert(
    fc.property(scenes, fc.integer({min: 1, max: 99}), (samples, percent) => {
      const beginning = samples.slice(0, Math.floor((samples.length * percent) / 100));
      const {readings} = hearChunks([beginning]);
      expect(hearChunks([samples]).readings.slice(0, readings.length)).toEqual(readings);
    }),
    RUNS,
  );
});

test('the level moves neither names nor cents', () => {
  fc.assert(
    fc.property(plainLines, seeds, fc.integer({min: -32, max: -14}), (played, seed, levelDb) => {
      const [loud, softer] = [-12, levelDb].map(level =>
        hear(playViolin(played, {seed, levelDb: level})),
      );
      expectScored(softer, played, 1.5);
      expect(loud.notes).toHaveLength(played.length);
      loud.notes.forEach((note, i) => expect(centsApart(note, softer.notes[i])).toBeLessThan(0.35));
    }),
    RUNS,
  );
});

test('another A4 moves every note by the interval between the two, and nothing else', () => {
  fc.assert(
    fc.property(plainLines, seeds, a4s, (played, seed, a4Hz) => {
      const sound = playViolin(played, {seed});
      const shiftCents = 1200 * Math.log2(440 / a4Hz);
      const [usual, retuned] = [hear(sound).notes, hear(sound, a4Hz).notes];
      expect([usual.length, retuned.length]).toEqual([played.length, played.length]);
      usual.forEach(({midi, cents, startMs}, i) => {
        expect(centsApart(retuned[i], {midi, cents: cents + shiftCents})).toBeLessThan(0.25);
        expect(Math.abs(retuned[i].startMs - startMs)).toBeLessThanOrEqual(12);
      });
    }),
    RUNS,
  );
});

test('a violin tuned to the chosen A4 reads as it would at 440', () => {
  fc.assert(
    fc.property(plainLines, seeds, a4s, (played, seed, a4Hz) => {
      expectScored(hear(playViolin(played, {seed, a4Hz}), a4Hz), played, 1.5);
    }),
    RUNS,
  );
});

describe('no NaN, and no note outside the data model', () => {
  test('from any playing', () => {
    fc.assert(
      fc.property(scenes, a4s, (samples, a4Hz) =>
        expectInDataModel(hearChunks([samples], a4Hz), samples.length),
      ),
      {...RUNS, numRuns: 40},
    );
  });

  test('from any pattern of samples', () => {
    const extremes = [[32767], [-32768], [32767, -32768], [0, 1], [32767, ...Array(99).fill(0)]];
    fc.assert(
      fc.property(patterns, chunks => {
        expectInDataModel(
          hearChunks(chunks),
          chunks.reduce((count, chunk) => count + chunk.length, 0),
        );
      }),
      {
        ...RUNS,
        numRuns: 60,
        examples: extremes.map(cycle => [
          [Int16Array.from({length: 12_000}, (_, i) => cycle[i % cycle.length])],
        ]),
      },
    );
  });
});

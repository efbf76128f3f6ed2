import {HOP_SAMPLES} from '../../pitch/limits';
import {createRunningCentre} from '../../pitch/live/runningCentre';
import {createNeedle} from '../../pitch/live/needle';
import {hzOf, mix} from '../../synth/sound';
import {sineTones} from '../../synth/tones';
import {series, trackOf, vibrato} from './made';

function centresOf(...runs: number[][]) {
  const centre = createRunningCentre();
  return runs.flat().map(pitch => {
    centre.add(pitch);
    return centre.pitch;
  });
}

const worstMiss = (pitches: number[]) => Math.max(...pitches.map(pitch => Math.abs(pitch - 6400)));

describe('the centre', () => {
  test('outvotes a scratch', () => {
    expect(worstMiss(centresOf(series(20, 6400), [6408, 6408]))).toBe(0);
  });

  test('cancels a vibrato, from its first cycle', () => {
    expect(worstMiss(centresOf(series(60, vibrato(40))).slice(13))).toBeLessThan(3);
  });

  test('cancels a vibrato that has not yet filled the filter', () => {
    expect(centresOf(series(17, vibrato(40))).at(-1)).toBeCloseTo(6400, 0);
  });

  test('follows a correction that overshoots, which is no vibrato', () => {
    expect(centresOf(series(15, 6360), [6412], series(6, 6400)).at(-1)).toBe(6400);
  });
});

/** Until `sound` puts tones in the window, YIN is of no help and the track decides alone. */
function following() {
  const window = {samples: new Float64Array(2 * HOP_SAMPLES), offset: 0};
  const needle = createNeedle(window, 440);
  let hop = 0;

  function sound(...tones: [pitch: number, levelDb: number][]) {
    const each = tones.map(([pitch, levelDb]) =>
      sineTones([{hz: hzOf(0, pitch), ms: 100, levelDb}]),
    );
    window.samples.set(mix(...each).subarray(2 * HOP_SAMPLES, 4 * HOP_SAMPLES));
  }

  /** Follows a track that has had the `earlier` pitches, and gives the name on show at each hop. */
  const follow = (pitches: number[], changes = {}, earlier: number[] = []) =>
    pitches.map((_, last) => {
      const all = [...earlier, ...pitches.slice(0, last + 1)];
      needle.follow(++hop, trackOf([all.length, {novelty: 1, pitch: i => all[i], ...changes}]));
      return needle.isUp(hop) ? needle.midi : null;
    });

  return {needle, follow, sound};
}

describe('a new track', () => {
  test.each([
    ['that holds still', 1, 6400, {}],
    ['that keeps moving', -1, i => 6400 + 20 * (i % 2), {}],
    ['that is mostly noise', -1, 6400, {confidence: 0.8}],
  ])('%s is first shown at hop %d', (_, hop, pitch, changes) => {
    expect(following().follow(series(12, pitch), changes).findIndex(Boolean)).toBe(hop);
  });

  test('waits longer after a vibrato', () => {
    const {follow} = following();
    follow(series(40, vibrato(20)));
    expect(follow(series(8, 6700)).indexOf(67)).toBe(4);
  });

  test('is shown at once when YIN is sure, and at YIN’s pitch until it fills the window', () => {
    const {needle, follow, sound} = following();
    sound([6410, -20]);
    expect(follow(series(3, 6400))).toEqual([64, 64, 64]);
    expect(needle.pitch).toBeCloseTo(6410, 0);
  });

  test('an octave under the sound is shown at the sound’s pitch', () => {
    const {follow, sound} = following();
    sound([7610, -20]);
    expect(follow([6400])).toEqual([76]);
  });

  test.each([
    ['a still note', 65, 6400, -28],
    ['a vibrato', 64, vibrato(20), -32],
  ])('a semitone from %s, which YIN half believes, shows %d', (_, midi, before, otherDb) => {
    const {follow, sound} = following();
    const pitches = series(42, before);
    follow(pitches);
    sound([6500, -20], [7340, otherDb]);
    expect(follow([6500], {}, pitches)).toEqual([midi]);
  });

  test('with a wide vibrato is shown after another, though YIN never believes it', () => {
    const {follow} = following();
    follow(series(42, vibrato(50)));
    expect(follow(series(42, vibrato(50, 6900))).at(-1)).toBe(69);
  });

  test('is shown as it comes, and its attack then has no say', () => {
    const {needle, follow} = following();
    follow([6380, 6380, 6390, 6400]);
    expect(needle.pitch).toBe(6400);
    const later = following();
    later.follow([6370, 6370, 6390, 6390, 6400, 6400]);
    expect(later.needle.pitch).toBe(6395);
  });
});

describe('the name', () => {
  test.each([
    ['is kept just past the line', 64, [series(25, 6440), series(15, 6455)]],
    ['changes further on', 65, [series(25, 6440), series(15, 6462)]],
    ['is checked once the centre is known', 65, [series(6, 6440), series(20, 6455)]],
    ['changes promptly at a jump', 65, [series(25, 6400), series(2, 6500)]],
  ])('%s', (_, midi, runs) => {
    expect(following().follow(runs.flat()).at(-1)).toBe(midi);
  });

  test('stays up for 100 ms without a pitch', () => {
    const {needle, follow} = following();
    follow(series(10, 6400));
    expect([18, 19].map(needle.isUp)).toEqual([true, false]);
  });
});

test.each([
  ['a vibrato that has not yet shown its swing', [series(8, 6400), [6430, 6460, 6460]]],
  ['a wide swing of a known vibrato', [series(42, vibrato(40)), [6430, 6460, 6460, 6460, 6460]]],
])('%s is no new note', (_, runs) => {
  const {needle, follow} = following();
  const names = follow(runs.flat());
  expect(needle.ageHops).toBe(names.filter(Boolean).length);
});

test('a note that follows a wide vibrato may swing as widely from its start', () => {
  const {needle, follow} = following();
  follow(series(42, vibrato(50)));
  const names = follow([...series(8, 6850), ...series(4, 6945)]);
  expect(needle.ageHops).toBe(names.filter(midi => midi > 67).length);
});

test('a narrow semitone in a run comes too quickly for a vibrato, and is a new note', () => {
  const {needle, follow, sound} = following();
  const pitches = series(8, 6400);
  follow(pitches);
  sound([6470, -20]);
  follow([6470], {}, pitches);
  expect(needle.midi).toBe(65);
});

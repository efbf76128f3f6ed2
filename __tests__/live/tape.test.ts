import fc from 'fast-check';
import {HOP_MS} from '../../pitch';
import {createTape, STROKE_DP} from '../../screens/live/tape';
import {pathsOf} from '../../screens/live/tilePaths';

const WIDTH_DP = 400;
const [A4, B4, C5] = [69, 71, 72];

function record() {
  const tape = createTape({
    viewDp: WIDTH_DP + STROKE_DP,
    heightDp: 100,
    yOf: cents => -cents,
  });
  let atMs = 0;
  const inView = (leftDp: number) => leftDp >= 0;
  return {
    tape,
    /** `pointAt` takes the time since it began. Gives how often the tape was shown. */
    play(ms: number, pointAt = (_ms: number) => null) {
      let showings = 0;
      for (let intoMs = 0; intoMs < ms; intoMs += HOP_MS) {
        showings += Number(tape.add((atMs += HOP_MS), pointAt(intoMs)));
      }
      return showings;
    },
    restart: () => (atMs = 0),
    points: (intonation: string) =>
      tape.tiles
        .flatMap(tile =>
          [...pathsOf(tile)[intonation].matchAll(/([ML])(\S+) ([^ML]+)/g)].map(([, pen, x, y]) => ({
            pen,
            leftDp: tape.leftOf(tile) + Number(x),
            cents: -Number(y),
          })),
        )
        .filter(({leftDp}) => inView(leftDp))
        .sort((a, b) => a.leftDp - b.leftDp),
  };
}

const steady =
  (midi: number, cents = 0, intonation = 'inTune') =>
  () => ({midi, cents, intonation});

test('a vibrato is drawn to its full reach, and the present is at the right edge', () => {
  const {play, points} = record();
  play(6000, ms => ({
    midi: A4,
    cents: 25 * Math.sin((2 * Math.PI * 6 * ms) / 1000),
    intonation: 'inTune',
  }));
  const cents = points('inTune').map(point => point.cents);
  expect(Math.max(...cents)).toBeCloseTo(25, 0);
  expect(Math.min(...cents)).toBeCloseTo(-25, 0);
  expect(points('inTune')[0].leftDp).toBeLessThan(2);
  expect(points('inTune').at(-1).leftDp).toBeCloseTo(WIDTH_DP, 0);
});

test('a correction is one line in two colours, and the next note is a new line', () => {
  const {play, points} = record();
  play(300, steady(B4, -30, 'flat'));
  play(200, steady(B4));
  play(300, steady(C5, 20, 'sharp'));
  expect(points('inTune')[0]).toEqual({...points('flat').at(-1), pen: 'M'});
  expect(points('sharp').map(point => point.cents)).not.toContain(0);
});

test('the tape stands still in a rest, and goes on after a pause', () => {
  const {play, restart, points} = record();
  play(1000, steady(A4));
  play(300);
  expect(play(60_000)).toBe(0);
  restart();
  play(1000, steady(B4, 20, 'sharp'));
  const gapDp = points('sharp')[0].leftDp - points('inTune').at(-1).leftDp;
  expect(gapDp).toBeGreaterThan(15);
  expect(gapDp).toBeLessThan(25);
});

test('it is drawn about twenty times a second, and not at each reading', () => {
  expect(record().play(10_000, steady(A4)) / 10).toBeCloseTo(21.5, 0);
});

test('whatever is played, the tape stays the same size', () => {
  const note = fc.record({
    midi: fc.constantFrom(null, A4, B4, C5),
    ms: fc.integer({min: 10, max: 1500}),
  });
  fc.assert(
    fc.property(fc.array(note, {maxLength: 60, size: 'max'}), notes => {
      const {tape, play} = record();
      notes.forEach(({midi, ms}) => play(ms, midi ? steady(midi) : undefined));
      for (const tile of tape.tiles) {
        expect(pathsOf(tile).inTune.length).toBeLessThan(2000);
      }
    }),
    {seed: 1, numRuns: 40},
  );
});

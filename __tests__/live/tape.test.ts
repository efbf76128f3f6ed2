import fc from 'fast-check';
import {HOP_MS} from '../../pitch';
import {widthEm} from '../../screens/live/fit';
import {createTape, NAMES_PER_TILE, STROKE_DP} from '../../screens/live/tape';

const WIDTH_DP = 400;
const NAME_DP = 12;

function record() {
  const tape = createTape({
    viewDp: WIDTH_DP + STROKE_DP,
    heightDp: 100,
    yOf: cents => -cents,
    nameDp: NAME_DP,
  });
  let atMs = 0;
  const inView = (leftDp: number) => leftDp >= 0;
  return {
    tape,
    /** `pointAt` takes the time since it began. Says whether the last reading changed the tape. */
    play(ms: number, pointAt = (_ms: number) => null) {
      let changed;
      for (let intoMs = 0; intoMs < ms; intoMs += HOP_MS) {
        changed = tape.add((atMs += HOP_MS), pointAt(intoMs));
      }
      return changed;
    },
    restart: () => (atMs = 0),
    points: (intonation: string) =>
      tape.tiles
        .flatMap(tile =>
          [...tile.paths[intonation].matchAll(/([ML])(\S+) ([^ML]+)/g)].map(([, pen, x, y]) => ({
            pen,
            leftDp: tape.leftOf(tile) + Number(x),
            cents: -Number(y),
          })),
        )
        .filter(({leftDp}) => inView(leftDp))
        .sort((a, b) => a.leftDp - b.leftDp),
    names: () =>
      tape.tiles
        .flatMap(tile =>
          tile.names.map(({text, leftDp}) => ({text, leftDp: tape.leftOf(tile) + leftDp})),
        )
        .filter(({leftDp}) => inView(leftDp))
        .sort((a, b) => a.leftDp - b.leftDp),
  };
}

const steady =
  (name: string, cents = 0, intonation = 'inTune') =>
  () => ({name, cents, intonation});

test('a vibrato is drawn to its full reach, and the present is at the right edge', () => {
  const {play, points} = record();
  play(6000, ms => ({
    name: 'A4',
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
  const {play, points, names} = record();
  play(300, steady('B4', -30, 'flat'));
  play(200, steady('B4'));
  play(300, steady('C5', 20, 'sharp'));
  expect(points('inTune')[0]).toEqual({...points('flat').at(-1), pen: 'M'});
  expect(points('sharp').map(point => point.cents)).not.toContain(0);
  expect(names().map(name => name.text)).toEqual(['B4', 'C5']);
});

test('the tape stands still in a rest, and goes on after a pause', () => {
  const {play, restart, names} = record();
  play(1000, steady('A4'));
  expect(play(60_000)).toBe(false);
  restart();
  play(1000, steady('B4'));
  const [first, second] = names();
  expect(second.leftDp - first.leftDp).toBeGreaterThan(115);
  expect(second.leftDp - first.leftDp).toBeLessThan(125);
});

test('whatever is played, names never meet and the tape stays the same size', () => {
  const note = fc.record({
    name: fc.constantFrom(null, 'E5', 'F♯5', 'соль♯4', 'Sib6'),
    ms: fc.integer({min: 10, max: 1500}),
  });
  fc.assert(
    fc.property(fc.array(note, {maxLength: 60, size: 'max'}), notes => {
      const {tape, play, names} = record();
      for (const {name, ms} of notes) {
        play(ms, name ? steady(name) : undefined);
        names().reduce((endDp, {text, leftDp}) => {
          expect(leftDp).toBeGreaterThanOrEqual(endDp);
          return leftDp + NAME_DP * widthEm(text);
        }, 0);
      }
      for (const tile of tape.tiles) {
        expect(tile.names.length).toBeLessThanOrEqual(NAMES_PER_TILE);
        expect(tile.paths.inTune.length).toBeLessThan(2000);
      }
    }),
    {seed: 1, numRuns: 40},
  );
});

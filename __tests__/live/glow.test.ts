import fc from 'fast-check';
import {HOP_MS} from '../../pitch';
import {createGlowTimer} from '../../screens/live/glowTimer';

/** Each stretch is [ms, intonation, midi], or [ms] for silence. Gives each change of the glow. */
function changesIn(stretches) {
  const glowAt = createGlowTimer();
  const changes = [];
  let [atMs, endMs] = [0, 0];
  for (const [ms, intonation, midi = 69] of stretches) {
    for (endMs += ms; atMs < endMs; atMs += HOP_MS) {
      const side = glowAt(atMs, intonation ? {midi, intonation} : null);
      if (side !== (changes.at(-1)?.side ?? null)) {
        changes.push({side, atMs});
      }
    }
  }
  return changes;
}

const sidesIn = stretches => changesIn(stretches).map(({side}) => side);

test('it lights after a third of a second, and goes out soon after the correction', () => {
  expect(
    changesIn([
      [1000, 'flat'],
      [1000, 'inTune'],
    ]),
  ).toEqual([
    {side: 'flat', atMs: expect.closeTo(337, -1)},
    {side: null, atMs: expect.closeTo(1150, -1)},
  ]);
});

test('quick notes never light it, however far off they all are', () => {
  expect(sidesIn([69, 71, 73, 74, 76, 78].map(midi => [300, 'sharp', midi]))).toEqual([]);
});

test('a note that wavers across the edge of the band does not light it', () => {
  expect(
    sidesIn([
      [250, 'flat'],
      [50, 'inTune'],
      [250, 'flat'],
    ]),
  ).toEqual([]);
});

test('it stays lit from one flat note to the next, and goes dark before it changes side', () => {
  expect(
    sidesIn([[500, 'flat'], [80], [200, 'flat', 71], [500, 'flat', 73], [500, 'sharp', 74]]),
  ).toEqual(['flat', null, 'sharp']);
});

test('whatever is played, it never lights more than three times a second', () => {
  const stretch = fc.tuple(
    fc.integer({min: 10, max: 450}),
    fc.constantFrom('flat', 'sharp', 'inTune', null),
    fc.constantFrom(69, 71),
  );
  fc.assert(
    fc.property(fc.array(stretch, {minLength: 30, maxLength: 60}), stretches => {
      const lightings = changesIn(stretches).filter(({side}) => side);
      lightings
        .slice(1)
        .forEach(({atMs}, index) => expect(atMs - lightings[index].atMs).toBeGreaterThan(1000 / 3));
    }),
    {seed: 1},
  );
});

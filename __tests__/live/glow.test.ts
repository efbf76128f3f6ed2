import fc from 'fast-check';
import {HOP_MS} from '../../pitch';
import {createFollower} from '../../practice/analysis';
import {displayOf} from '../../screens/live/display';
import {createGlowTimer} from '../../screens/live/glowTimer';
import {heardNote, PLAIN_TERMS} from '../../synth/player';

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

test.each([
  ['an A that is 35 sharp', [], [69, 35], 'sharp'],
  ['a D that is 21 flat', [[55, -39]], [62, -21], 'flat'],
  ['a beginner’s first A, which may be a sharp G♯', [[55, -20]], [57, -54], null],
  ['an open G that is 70 flat', [], [55, -70], 'flat'],
])('%s, after %j, glows only to a side that is sure', (_, before, [meant, offCents], side) => {
  const follower = createFollower(PLAIN_TERMS);
  before.forEach(([midi, cents]) => follower.add(heardNote(midi, cents, 0, 700)));
  const midi = meant + Math.round(offCents / 100);
  const reading = {kind: 'pitch', midi, cents: offCents + 100 * (meant - midi), second: null};
  const {pitch} = displayOf(reading, {follower, toleranceCents: 10, key: null});
  const glowAt = createGlowTimer();
  expect([0, 400].map(atMs => glowAt(atMs, pitch))).toEqual([null, side]);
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

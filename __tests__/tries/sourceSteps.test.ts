import {range} from 'd3-array';
import fc from 'fast-check';
import {finish} from '../../practice/steps';
import {sourceStepsOf} from '../../practice/tries/sourceSteps';
import {lineOfPhrases} from '../../practice/tries/melodicLine';
import {createRandom} from '../../synth/random';
import {composeStudy} from '../../synth/repertoire';

const COPY_STEPS = 20;

/** A study in which a few bars come three times. */
function pieceOf(seed: number) {
  const study = composeStudy(createRandom(seed), 62, false, 120);
  const bars = study.slice(40, 40 + COPY_STEPS);
  return [...study.slice(0, 40), ...bars, ...bars, ...study.slice(40, 100)];
}

const PIECE = pieceOf(1);

/** Each playing is phrases of positions in the piece. Gives the paired positions. */
function pairsIn(piece: number[], ...playings: number[][][]) {
  const [today, earlier] = playings.map(phrases =>
    lineOfPhrases(phrases.map(phrase => phrase.map(at => piece[at]))),
  );
  const [todays, earliers] = playings.map(phrases => phrases.flat());
  return Array.from(finish(sourceStepsOf(today, earlier)), ([own, source]) => [
    todays[own],
    earliers[source],
  ]);
}

const pairsOf = (...playings: number[][][]) => pairsIn(PIECE, ...playings);

const WHOLE = [range(PIECE.length)];

test.each([
  ['a halt that goes back', [range(75), range(63, PIECE.length)]],
  ['a drill before it', [range(40, 60), range(40, 60), ...WHOLE]],
  ['lost notes', [WHOLE[0].filter(at => ![61, 62, 66, 83].includes(at))]],
])('each copy of a repeat meets its own copy, in spite of %s', (_, playing) => {
  for (const pairs of [pairsOf(WHOLE, playing), pairsOf(playing.slice(-1), WHOLE)]) {
    expect(pairs.filter(([own, source]) => own !== source)).toEqual([]);
    expect(pairs.length).toBeGreaterThanOrEqual(playing[playing.length - 1].length);
  }
});

test('music that the other playing lacks stays unpaired', () => {
  expect(pairsOf([range(40)], [range(100, PIECE.length)]).length).toBeLessThan(8);
  expect(pairsOf(WHOLE, [])).toEqual([]);
});

const ALL_PAIRED = new Set(WHOLE[0].map(at => [at, at]));

test.each([
  ['its halves in the other order', [range(100, PIECE.length), range(100)]],
  ['a long drill after it', [...WHOLE, ...Array(60).fill(range(10, 30))]],
])('all of a piece is paired with a playing that has %s', (_, playing) => {
  expect(new Set(pairsOf(WHOLE, playing))).toEqual(ALL_PAIRED);
});

test('a few notes in a row that are far off are paired all the same', () => {
  const missed = PIECE.map((pitch, at) => (at >= 20 && at < 23 ? pitch - 0.8 : pitch));
  const sourceSteps = finish(sourceStepsOf(lineOfPhrases([missed]), lineOfPhrases([PIECE])));
  expect(new Set(sourceSteps)).toEqual(ALL_PAIRED);
});

test('in any study with a repeat, halts and lost notes pair no step with another copy', () => {
  const {length} = PIECE;
  const playing = fc
    .record({
      halt: fc.integer({min: 20, max: length - 20}),
      back: fc.nat(8),
      lost: fc.array(fc.nat(length), {maxLength: 4}),
    })
    .map(({halt, back, lost}) =>
      [range(halt), range(halt - back, length)].map(part => part.filter(at => !lost.includes(at))),
    );
  fc.assert(
    fc.property(fc.nat(), playing, playing, (seed, today, earlier) => {
      const offsets = pairsIn(pieceOf(seed), today, earlier).map(([own, source]) => source - own);
      expect(offsets.filter(steps => steps !== 0 && steps % COPY_STEPS === 0)).toEqual([]);
      expect(offsets.filter(steps => steps === 0).length).toBeGreaterThan(0.8 * length);
    }),
    {seed: 1, numRuns: 300},
  );
});

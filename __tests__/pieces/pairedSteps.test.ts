import {range} from 'd3-array';
import {pairedSteps} from '../../practice/places/pairedSteps';
import {finish} from '../../practice/steps';
import {lineOfPhrases} from '../../practice/tries/melodicLine';
import {createRandom} from '../../synth/random';
import {composeStudy} from '../../synth/repertoire';

const STUDY = composeStudy(createRandom(1), 62, false, 120);
const [OPENING, BARS, CLOSE] = [STUDY.slice(0, 40), STUDY.slice(40, 60), STUDY.slice(60, 100)];
const PIECE = [...OPENING, ...BARS, ...BARS, ...BARS, ...CLOSE];

/** Each playing is phrases of positions in the piece. Gives the paired positions. */
function pairsOf(...playings: number[][][]) {
  const [today, earlier] = playings.map(phrases =>
    lineOfPhrases(phrases.map(phrase => phrase.map(at => PIECE[at]))),
  );
  const [todays, earliers] = playings.map(phrases => phrases.flat());
  return finish(pairedSteps(today, earlier)).map(({own, source}) => [
    todays[own],
    earliers[source],
  ]);
}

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

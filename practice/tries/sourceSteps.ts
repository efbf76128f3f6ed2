// Pairs two playings of one piece by seed, chain and extend, so that each copy of a repeat meets its
// own copy. The seeds and the extension are those of `Matcher` and `likenessesOf`.
import {eachInSteps, type Steps} from '../steps';
import {alignBackward, extendForward} from './alignment';
import {bestChainOf, firstStepAfter} from './chain';
import {pairOf, type Line} from './melodicLine';

/** More wrong steps in a row are other music. */
const MOST_WRONG_STEPS = 4;

/** Where both lines leave as many steps between two pairs, those are the same notes, played far off. */
function* pairWrongSteps(line: Line, sourceSteps: Map<number, number>): Steps<void> {
  let last = 0;
  yield* eachInSteps(line.midis, (_, step) => {
    const source = sourceSteps.get(step);
    if (source !== undefined) {
      const offset = source - step;
      const isBridged =
        sourceSteps.get(last) === last + offset && step - last - 1 <= MOST_WRONG_STEPS;
      for (let wrong = last + 1; isBridged && wrong < step; wrong++) {
        sourceSteps.set(wrong, wrong + offset);
      }
      last = step;
    }
  });
}

/** For the steps of one playing of a piece, the step of another that plays the same note of the music. */
export function* sourceStepsOf(line: Line, sourceLine: Line): Steps<Map<number, number>> {
  const lines = pairOf(line, sourceLine);
  const anchors = yield* bestChainOf(lines);
  const sourceSteps = new Map<number, number>();
  yield* eachInSteps(anchors, ({from, offset}, index) => {
    const floor = index > 0 ? firstStepAfter(anchors[index - 1], offset) : 0;
    const alignment = alignBackward(lines, from, from + offset, floor);
    // An extension passes a fault only for what follows it, so it runs on through the next anchor.
    extendForward(lines, alignment, from, from + offset, {ownEnd: anchors[index + 1]?.to});
    alignment.own.forEach((own, pair) => sourceSteps.set(own, alignment.source[pair]));
  });
  yield* pairWrongSteps(line, sourceSteps);
  return sourceSteps;
}

// Follows one playing of a piece through another, by the path with the fewest faults (Viterbi's
// method, with a beam). The path is judged whole, so each copy of a repeat meets its own copy.
import {eachInSteps, type Steps} from '../steps';
import {EarlierMusic} from '../tries/EarlierMusic';
import {pairOf, type Line, type LinePair} from '../tries/melodicLine';

/**
 * In faults: a wrong, an extra or a lost step is one. Music that the source lacks costs less when it
 * is passed over than when it is paired by chance.
 */
const COSTS = {passedStep: 0.5, jump: 2, doubledDistance: 0.5};
/** After more extra or lost steps in a row, a path goes on only by a jump to a seed. */
const LONGEST_SLIP = 2;
/** A path that is so many faults behind the best is given up. */
const BEAM_FAULTS = 8;
const PLACES_A_SEED = 24;
const STEPS_A_PAUSE = 64;

/** Known by its last pair. */
interface Path {
  own: number;
  source: number;
  faults: number;
  before?: Path;
}

const better = (a: Path, b: Path) => (b.faults < a.faults ? b : a);

/** The paths that take in one more step: the best one to each step of the source. */
function advance(paths: Path[], own: number, lines: LinePair, seeds: EarlierMusic): Path[] {
  const leader = paths.reduce(better);
  const bySource = new Map<number, Path>();
  function offer(step: number, source: number, faults: number, before?: Path) {
    if (faults < (bySource.get(source)?.faults ?? leader.faults + BEAM_FAULTS)) {
      bySource.set(source, {own: step, source, faults, before});
    }
  }
  let passing: Path | undefined;
  for (const path of paths) {
    const {source, faults} = path;
    if (own - path.own > LONGEST_SLIP + 1) {
      passing = better(passing ?? path, path);
    } else if (lines.agree(own, source + 1)) {
      offer(own, source + 1, faults, path);
    } else {
      // The step is an extra one, or a wrong one, or comes after some that were lost.
      offer(path.own, source, faults + 1, path.before);
      if (source + 1 < lines.source.length) {
        offer(own, source + 1, faults + 1, path);
      }
      for (let lost = 1; lost <= LONGEST_SLIP; lost++) {
        if (lines.agree(own, source + 1 + lost)) {
          offer(own, source + 1 + lost, faults + lost, path);
        }
      }
    }
  }
  // Paths that pass over music all fare alike, so only the best of them is kept.
  if (passing) {
    offer(passing.own, passing.source, passing.faults + COSTS.passedStep, passing.before);
  }
  const jumpFaults = leader.faults + (lines.own.restsMs[own] > 0 ? 0 : COSTS.jump);
  for (const place of seeds.placesOf(lines.own.seedAt(own))) {
    const distance = Math.abs(place - leader.source - 1);
    offer(own, place, jumpFaults + COSTS.doubledDistance * Math.log2(1 + distance), leader);
  }
  return Array.from(bySource.values());
}

/** The pairs of steps that play the same note of the music, from the last to the first. */
export function* pairedSteps(line: Line, sourceLine: Line): Steps<{own: number; source: number}[]> {
  const lines = pairOf(line, sourceLine);
  const seeds = new EarlierMusic(sourceLine, PLACES_A_SEED);
  yield* eachInSteps(sourceLine.midis, (_, step) => seeds.remember(step));
  let paths: Path[] = [{own: -1, source: -1, faults: 0}];
  for (let own = 0; own < line.length; own++) {
    paths = advance(paths, own, lines, seeds);
    if (own % STEPS_A_PAUSE === 0) {
      yield;
    }
  }
  const pairs: Path[] = [];
  for (let path = paths.reduce(better); path.before; path = path.before) {
    pairs.push(path);
  }
  return pairs;
}

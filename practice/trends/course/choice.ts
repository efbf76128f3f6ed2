// Decides what to tell of the candidates: whether the value moved, turned, and has held since. Each
// is decided by the summed probability of all the candidates that would tell it.
import {greatest, sum} from 'd3-array';
import {normal} from 'jstat';
import type {Candidate, Ramp} from './candidates';

/** Neighbouring ramps that are told as one move. */
type Leg = Ramp & {size: number};

/** The last two. Ramps that go the same way are one leg, and small ones are none. */
function legsOf({ramps, sizes}: Candidate, leastMove: number): Leg[] {
  const legs: Leg[] = [];
  ramps.forEach(({from, to}, place) => {
    const size = sizes[place];
    const last = legs[legs.length - 1];
    const isSmall = Math.abs(size) < leastMove;
    if (last && (last.size * size > 0 || isSmall)) {
      last.size += size;
      last.to = isSmall ? last.to : to;
    } else {
      legs.push({from, to, size});
    }
  });
  return legs.filter(({size}) => Math.abs(size) >= leastMove).slice(-2);
}

interface Telling {
  candidate: Candidate;
  legs: Leg[];
}

const probabilityOf = (some: readonly Telling[]) => sum(some, each => each.candidate.probability);
const lastLegOf = ({legs}: Telling) => legs[legs.length - 1];

/** A turn, or a level that is held, is told from this share of the move's probability. */
const DETAIL_SHARE = 0.75;

/** Whether a detail is told, and the tellings that agree with that. */
function decideDetail(among: Telling[], hasIt: (each: Telling) => boolean): [boolean, Telling[]] {
  const isTold = probabilityOf(among.filter(hasIt)) >= DETAIL_SHARE * probabilityOf(among);
  return [isTold, among.filter(each => hasIt(each) === isTold)];
}

interface Criteria {
  leastMove: number;
  /** Of a last move to one side. It is over a half. */
  leastProbability: number;
  /** A move that ends at this knot or before has been held. */
  heldFromKnot: number;
}

/** The likeliest candidate that agrees with what is told, and its told legs: none, one or two. */
export function choose(
  candidates: readonly Candidate[],
  criteria: Criteria,
): Telling & {isHeld: boolean} {
  const all = candidates.map(candidate => ({
    candidate,
    legs: legsOf(candidate, criteria.leastMove),
  }));
  const likeliestOf = (some: Telling[]) =>
    greatest(some, each => each.candidate.probability) ?? all[0];
  const moved = [-1, 1]
    .map(side => all.filter(each => side * lastLegOf(each)?.size > 0))
    .find(some => probabilityOf(some) >= criteria.leastProbability);
  if (!moved) {
    return {candidate: {...likeliestOf(all).candidate, ramps: []}, legs: [], isHeld: false};
  }
  const [hasTurned, ofTurn] = decideDetail(moved, ({legs}) => legs.length > 1);
  const [isHeld, agreeing] = decideDetail(
    ofTurn,
    each => lastLegOf(each).to <= criteria.heldFromKnot,
  );
  const {candidate, legs} = likeliestOf(agreeing);
  return {candidate, legs: legs.slice(hasTurned ? -2 : -1), isHeld};
}

/** Given that the value moved at all. The level course's prior alone would rule out much. */
export function probabilityOfMoveOver(leastSize: number, candidates: readonly Candidate[]): number {
  const moving = candidates.filter(({ramps}) => ramps.length > 0);
  const ofLarge = sum(moving, ({probability, sizes, standardError}) => {
    const size = sizes[sizes.length - 1];
    return probability * sum([size, -size], either => normal.cdf(either, leastSize, standardError));
  });
  return ofLarge / sum(moving, ({probability}) => probability);
}

// Decides what to tell of the candidates: whether the value moved, turned, and has held since. Each
// is decided by the summed probability of all the candidates that would tell it.
import {greatest, sum} from 'd3-array';
import {normal} from 'jstat';
import type {Candidate, Ramp} from './candidates';

/** Neighbouring ramps that are told as one move. */
type Leg = Ramp & {size: number};

/** A candidate's last two legs. Ramps that go the same way merge, and small legs are dropped. */
function legsOf({ramps, sizes}: Candidate, leastMove: number): Leg[] {
  const legs: Leg[] = [];
  ramps.forEach(({from, to}, index) => {
    const size = sizes[index];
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

interface WithLegs {
  candidate: Candidate;
  legs: Leg[];
}

const probabilityOf = (some: readonly WithLegs[]) => sum(some, each => each.candidate.probability);
const lastLegOf = ({legs}: WithLegs) => legs[legs.length - 1];

/** A turn, or a level that is held, is told from this share of the move's probability. */
const DETAIL_SHARE = 0.75;

/** Whether a detail is told, and the candidates that agree with that. */
function decideDetail(
  among: WithLegs[],
  hasIt: (each: WithLegs) => boolean,
): [boolean, WithLegs[]] {
  const isTold = probabilityOf(among.filter(hasIt)) >= DETAIL_SHARE * probabilityOf(among);
  return [isTold, among.filter(each => hasIt(each) === isTold)];
}

interface Criteria {
  leastMove: number;
  /** The probability needed to report a last move up, or down. Over a half, so only one can be. */
  leastProbability: number;
  /** A move that ends at this knot or before has been held. */
  heldFromKnot: number;
}

/** The likeliest candidate that agrees with what is told, and its told legs: none, one or two. */
export function choose(
  candidates: readonly Candidate[],
  criteria: Criteria,
): WithLegs & {isHeld: boolean} {
  const all = candidates.map(candidate => ({
    candidate,
    legs: legsOf(candidate, criteria.leastMove),
  }));
  const likeliestOf = (some: WithLegs[]) =>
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

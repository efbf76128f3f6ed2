import {isOpenString} from '../fingerboard';
import type {Alignment} from './alignment';
import type {Line} from './line';

/** Steps from `from` up to, but not including, `to`. */
export interface Span {
  from: number;
  to: number;
}

export interface Match {
  alignment: Alignment;
  own: Span;
  source: Span;
  /** The alignment's bits, and what its ends add. */
  evidenceBits: number;
}

/** Other music shares this much by chance less than once in the longest session. */
export const NEEDED_BITS = 40;
/** Tries begin and end at rests, and a likeness by chance begins and ends anywhere. */
const OWN_REST_BITS = 13;
const OWN_JOIN_BITS = 9;
const SOURCE_EDGE_BITS = 5;
/** A few unpaired steps beside a rest are slips, and belong to the try. */
const MOST_LOOSE_STEPS = 3;
const LOOSE_STEP_BITS = 2;
const LEAST_STEPS = 3;
/** A shorter figure that goes round with no rest is a trill or a pattern of the music. */
const LEAST_LOOP_STEPS = 6;

export interface Surroundings {
  line: Line;
  /** Where the last try ended. */
  floor: number;
  /** Whether the player rests after the line's last step. */
  isResting: boolean;
  /** Whether a try begins or ends before this step. */
  isTryEdge: (step: number) => boolean;
}

/** The nearest edge from `step` on in that direction, if it is near. */
function edgeNear(step: number, direction: 1 | -1, isEdge: (step: number) => boolean) {
  for (let loose = 0; loose <= MOST_LOOSE_STEPS; loose++) {
    if (isEdge(step + direction * loose)) {
      return {step: step + direction * loose, loose};
    }
  }
  return undefined;
}

/** Widens an alignment to the rests around it, and weighs it. */
export function matchOf(alignment: Alignment, surroundings: Surroundings): Match {
  const {line, floor, isResting, isTryEdge} = surroundings;
  const last = alignment.own.length - 1;
  const own = {from: alignment.own[0], to: alignment.own[last] + 1};
  const source = {from: alignment.source[0], to: alignment.source[last] + 1};
  const isRest = (step: number) => (step === line.length ? isResting : line.restsMs[step] > 0);

  const isLong = own.to - own.from >= LEAST_LOOP_STEPS;
  const startsAgain = (step: number) =>
    [0, 1, 2].every(ahead => line.agree(step + ahead, source.from + ahead));
  const isJoin = (step: number) => isLong && (step === floor || step === source.to);
  const start = edgeNear(own.from, -1, step => step >= floor && (isRest(step) || isJoin(step)));
  const end = edgeNear(own.to, 1, step => isRest(step) || (isLong && startsAgain(step)));
  own.from = Math.max(source.to, start?.step ?? own.from);
  own.to = end?.step ?? own.to;

  const isSourceEdge = (step: number) =>
    step <= own.from && (isRest(step) || isTryEdge(step) || step === own.from);
  const sourceStart = edgeNear(source.from, -1, isSourceEdge);
  const sourceEnd = edgeNear(source.to, 1, isSourceEdge);
  source.from = sourceStart?.step ?? source.from;
  source.to = sourceEnd?.step ?? source.to;

  const bitsOf = (edge: typeof start, sourceEdge: typeof start) => {
    const ownBits = edge ? (isRest(edge.step) ? OWN_REST_BITS : OWN_JOIN_BITS) : 0;
    const loose = Math.max(edge?.loose ?? 0, sourceEdge?.loose ?? 0);
    return ownBits + (sourceEdge ? SOURCE_EDGE_BITS : 0) - LOOSE_STEP_BITS * loose;
  };
  const isTuning = alignment.own.every(step => isOpenString(line.midis[step]));
  const evidenceBits =
    isTuning || alignment.own.length < LEAST_STEPS
      ? 0
      : alignment.bits + bitsOf(start, sourceStart) + bitsOf(end, sourceEnd);
  return {alignment, own, source, evidenceBits};
}

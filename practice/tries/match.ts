// Decides whether an alignment within a session is a further try, or a likeness by chance. Its own
// bits are added to those for beginning and ending where the player rests.
import {isOpenString} from '../music/fingerboard';
import type {Alignment} from './alignment';
import {BREAK_MS, type Line} from './melodicLine';
import type {Span} from './spans';

export interface Match {
  alignment: Alignment;
  own: Span;
  source: Span;
  /** It and its source are both phrases of their own. */
  isWhole: boolean;
  /** The alignment's bits, and what its ends add. */
  evidenceBits: number;
}

/** Other music shares this much by chance less than once in the longest session. */
export const NEEDED_BITS = 40;
/** Tries begin and end at rests, and a likeness by chance begins and ends anywhere. */
const OWN_REST_BITS = 13;
/** A breath, a halt, or the seam of a passage that is looped. */
const OWN_JOIN_BITS = 11;
const SOURCE_EDGE_BITS = 2;
/** A whole phrase is the likeliest thing to be repeated, and next a part of what was just played. */
const WHOLE_BITS = 8;
const DRILL_BITS = 6;
/** A few unpaired steps beside a rest are slips, and belong to the try. */
const MOST_LOOSE_STEPS = 3;
const LOOSE_STEP_BITS = 2;
const LEAST_STEPS = {whole: 3, part: 4};
const MOST_FAULT_SHARE = 0.4;
/** A shorter figure that comes again with no rest is a pattern of the music. */
const LEAST_JOINED_STEPS = 6;

export interface Surroundings {
  line: Line;
  /** Where the last try ended. */
  floor: number;
  /** Whether the player rests after the line's last step. */
  isResting: boolean;
  /** Whether a try begins or ends before this step. */
  isTryEdge: (step: number) => boolean;
  /** Whether this step, or another try at it, was played a moment ago. */
  isFresh: (step: number) => boolean;
}

type IsEdge = (step: number) => boolean;

/** The nearest edge of the first kind from `step` on in that direction, or else of the second. */
function edgeNear(step: number, direction: 1 | -1, mostLoose: number, ...kinds: IsEdge[]) {
  for (const isEdge of kinds) {
    for (let loose = 0; loose <= mostLoose; loose++) {
      if (isEdge(step + direction * loose)) {
        return {step: step + direction * loose, loose};
      }
    }
  }
  return undefined;
}

/** Widens an alignment to the rests around it, and weighs it. */
export function matchOf(alignment: Alignment, surroundings: Surroundings): Match {
  const {line, floor, isResting, isTryEdge, isFresh} = surroundings;
  const last = alignment.own.length - 1;
  const own = {from: alignment.own[0], to: alignment.own[last] + 1};
  const source = {from: alignment.source[0], to: alignment.source[last] + 1};
  const isRest = (step: number) => (step === line.length ? isResting : line.restsMs[step] > 0);

  const mostLoose = Math.min(MOST_LOOSE_STEPS, Math.floor(alignment.own.length / 2));
  const isLong = own.to - own.from >= LEAST_JOINED_STEPS;
  const startsAgain = (step: number) =>
    [0, 1, 2].every(ahead => line.agree(step + ahead, source.from + ahead));
  const start = edgeNear(
    own.from,
    -1,
    Math.min(mostLoose, own.from - Math.max(floor, source.to)),
    isRest,
    step => isLong && (line.opensPhrase[step] || step === floor || step === source.to),
  );
  const end = edgeNear(
    own.to,
    1,
    mostLoose,
    isRest,
    step => isLong && (line.opensPhrase[step] || startsAgain(step)),
  );
  own.from = start?.step ?? own.from;
  own.to = end?.step ?? own.to;

  const isSourceEdge = (step: number) =>
    line.opensPhrase[step] || isTryEdge(step) || step === own.from;
  const sourceStart = edgeNear(source.from, -1, mostLoose, isSourceEdge);
  const sourceEnd = edgeNear(source.to, 1, Math.min(mostLoose, own.from - source.to), isSourceEdge);
  source.from = sourceStart?.step ?? source.from;
  source.to = sourceEnd?.step ?? source.to;

  const isWhole = Boolean(start && end && sourceStart && sourceEnd);
  const pairs = alignment.own.length;
  const isAlone = isRest(own.from) && isRest(own.to);
  const {midis} = line;
  const trilled = [midis[alignment.own[0]], midis[alignment.own[1]]];
  const isTrill = !isAlone && alignment.own.every(step => trilled.includes(midis[step]));
  if (
    alignment.own.every(step => isOpenString(midis[step])) ||
    isTrill ||
    pairs < LEAST_STEPS[isWhole ? 'whole' : 'part'] ||
    alignment.faults > MOST_FAULT_SHARE * pairs
  ) {
    return {alignment, own, source, isWhole, evidenceBits: 0};
  }

  const bitsOf = (edge: typeof start, sourceEdge: typeof start) => {
    // A short rest may be only a halt, in music that has a few notes in common with the source.
    const isSure = edge && isRest(edge.step) && (isWhole || !(line.restsMs[edge.step] < BREAK_MS));
    const ownBits = isSure ? OWN_REST_BITS : edge ? OWN_JOIN_BITS : 0;
    const loose = Math.max(edge?.loose ?? 0, sourceEdge?.loose ?? 0);
    return ownBits + (sourceEdge ? SOURCE_EDGE_BITS : 0) - LOOSE_STEP_BITS * loose;
  };
  const shapeBits = isWhole ? WHOLE_BITS : isAlone && isFresh(source.from) ? DRILL_BITS : 0;
  const edgeBits = bitsOf(start, sourceStart) + bitsOf(end, sourceEnd);
  return {alignment, own, source, isWhole, evidenceBits: alignment.bits + edgeBits + shapeBits};
}

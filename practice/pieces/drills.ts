// A drill of a few bars is too short for a sure alignment. It is given to the longer piece near it
// in the session that has most of its seeds, the runs of four pitches that the matcher starts from.
import {greatest, max} from 'd3-array';
import type {Steps} from '../steps';
import {SEED_STEPS} from '../tries/melodicLine';
import type {SessionLine} from '../tries/SessionLine';
import type {Span} from '../tries/spans';
import type {Group, Groups} from './Groups';
import {endsOnFinal, LEAST_PIECE_STEPS} from './neighbours';
import {packMidis} from './repertoire';
import type {Segment} from './segments';

const SHORT_DRILL = {mostSteps: 20, leastCover: 0.6};
/** This may be a whole song instead, and songs share many seeds. So it must not end as a piece does. */
const LONG_DRILL = {mostSteps: 40, leastCover: 0.7};
/** A phrase of the piece must be this many times as long. */
const LEAST_LENGTH_RATIO = 2;
/** Both bound the work. */
const SEGMENTS_AROUND = 20;
const MOST_SEGMENT_STEPS = 1000;

const textOf = ({midis}: SessionLine, spans: Span[]) =>
  spans
    .map(({from, to}) => packMidis(midis.slice(from, Math.min(to, from + MOST_SEGMENT_STEPS))))
    .join('');

/** The share of the steps of `part` that lie in a seed that `whole` has too. */
function coverOf(part: string, whole: string): number {
  let covered = 0;
  for (let at = 0, coveredTo = 0; at < part.length; at++) {
    const seed = part.slice(at, at + SEED_STEPS);
    coveredTo = seed.length === SEED_STEPS && whole.includes(seed) ? at + SEED_STEPS : coveredTo;
    covered += Number(at < coveredTo);
  }
  return covered / part.length;
}

/** `sizes` has the steps of a group without its repeats. */
export function* linkDrills(
  line: SessionLine,
  groups: Groups,
  segments: readonly Segment[],
  sizes: ReadonlyMap<Group, number>,
): Steps<void> {
  const phraseSizes = line.phraseSizesIn([{from: 0, to: line.length}]);
  const seen = new Set<Group>();
  for (const [index, segment] of segments.entries()) {
    const drill = groups.of(segment);
    if (drill.pieces.length > 0 || seen.has(drill)) {
      continue;
    }
    seen.add(drill);
    const around = segments.slice(
      Math.max(0, index - SEGMENTS_AROUND),
      index + drill.segments.length + SEGMENTS_AROUND,
    );
    const partsOf = (group: Group) => around.filter(other => groups.of(other) === group);
    const own = partsOf(drill);
    const longest = max(drill.segments, ({from}) => phraseSizes[from]) ?? 0;
    const size = Math.min(longest, sizes.get(drill) ?? longest);
    const isShort = size <= SHORT_DRILL.mostSteps;
    if (
      !isShort &&
      (size > LONG_DRILL.mostSteps || endsOnFinal(line, own[own.length - 1], drill))
    ) {
      continue;
    }
    const text = textOf(line, own).slice(0, 2 * LONG_DRILL.mostSteps);
    const longer = around.filter(
      ({from}) => phraseSizes[from] > LEAST_LENGTH_RATIO * Math.max(size, LEAST_PIECE_STEPS),
    );
    const covers = Array.from(new Set(longer.map(other => groups.of(other))), group => {
      const melodies = group.pieces.map(({melody}) => melody);
      return {group, cover: coverOf(text, [...melodies, textOf(line, partsOf(group))].join(' '))};
    });
    const best = greatest(covers, (a, b) => a.cover - b.cover);
    if (best && best.cover >= (isShort ? SHORT_DRILL : LONG_DRILL).leastCover) {
      groups.link(drill, best.group);
    }
    yield;
  }
}

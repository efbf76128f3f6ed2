import {bisectRight, greatest, pairs, sort} from 'd3-array';
import type {Steps} from '../steps';
import {REST_MS} from '../tries/melodicLine';
import type {SessionLine} from '../tries/SessionLine';
import {overlapOf, sizeOf} from '../tries/spans';
import {linkDrills} from './drills';
import {Groups, type Group} from './Groups';
import {goesOn, LEAST_PIECE_STEPS} from './neighbours';
import type {Quote} from './quotes';
import type {KnownPiece} from './repertoire';
import type {Segment} from './segments';

/** So many steps of a segment were heard before, in a known piece or in an earlier segment. */
interface Link {
  segment: Segment;
  source: Segment | KnownPiece;
  stepCount: number;
  quote: Quote;
}

function linksOf(segments: readonly Segment[], starts: number[], quote: Quote): Link[] {
  const indexAt = (step: number) => Math.max(0, bisectRight(starts, step) - 1);
  const {own, alignment} = quote;
  return segments.slice(indexAt(own.from), indexAt(own.to - 1) + 1).flatMap(segment => {
    const stepCount = overlapOf(segment, own);
    const middle = Math.max(segment.from, own.from) + stepCount / 2;
    const sourceStep = alignment.source[bisectRight(alignment.own, middle) - 1];
    const source = quote.piece ?? segments[indexAt(sourceStep)];
    const isOfExercise = 'piece' in source && source.piece && source.piece.kind !== 'music';
    return segment.piece || isOfExercise || stepCount <= 0
      ? []
      : [{segment, source, stepCount, quote}];
  });
}

/** Unsure quotes count when together they cover this much of new music, with so many bits. */
const LEAST_COVER = {share: 0.55, bits: 30, shareOfShort: 0.85};
/** Each quote had this much choice of where to begin and what to quote. */
const CHOICE_BITS = 10;

/** Links each group of new music to the group that most of it was heard in, if there is one. */
function* linkByCover(groups: Groups, links: readonly Link[]): Steps<void> {
  const covers = new Map<Group, Map<Group, {link: Link; stepCount: number; bits: number}>>();
  for (const link of links) {
    const [own, source] = [groups.of(link.segment), groups.of(link.source)];
    const bySource = covers.get(own) ?? new Map();
    const cover = bySource.get(source) ?? {link, stepCount: 0, bits: CHOICE_BITS};
    cover.stepCount += link.stepCount;
    cover.bits += ((link.quote.bits - CHOICE_BITS) * link.stepCount) / sizeOf(link.quote.own);
    covers.set(own, bySource.set(source, cover));
    yield;
  }
  const chosen = Array.from(covers).flatMap(([own, bySource]) => {
    const freshSteps = own.stepCount - (bySource.get(own)?.stepCount ?? 0);
    bySource.delete(own);
    const best = greatest(bySource.values(), (a, b) => a.bits - b.bits);
    const leastShare =
      LEAST_COVER[(best?.bits ?? 0) >= LEAST_COVER.bits ? 'share' : 'shareOfShort'];
    return best && best.stepCount >= leastShare * freshSteps ? [best.link] : [];
  });
  for (const {segment, source} of chosen) {
    groups.link(groups.of(segment), groups.of(source));
    yield;
  }
}

/** Sorts a session's segments into pieces: by what is sure first, and by guesses last. */
export function* groupsOf(
  line: SessionLine,
  segments: readonly Segment[],
  quotes: readonly Quote[],
): Steps<Group[]> {
  const groups = new Groups();
  const starts = segments.map(segment => segment.from);
  for (const segment of segments) {
    groups.link(groups.of(segment), groups.of(segment.piece ?? segment));
    yield;
  }
  const links: Link[] = [];
  for (const quote of quotes) {
    links.push(...linksOf(segments, starts, quote));
    yield;
  }
  for (const {segment, source, stepCount, quote} of sort(links, link => -link.stepCount)) {
    if (quote.isSure && stepCount >= Math.min(LEAST_PIECE_STEPS, sizeOf(segment) / 2)) {
      groups.link(groups.of(segment), groups.of(source));
    }
    yield;
  }
  const neighbours = sort(
    pairs(segments).filter(([a, b]) => a.to === b.from && !a.piece && !b.piece),
    ([, after]) => line.gapMsBefore(after.from),
  );
  function* linkNeighbours(leastGapMs: number, mostGapMs: number): Steps<void> {
    for (const [before, after] of neighbours) {
      const gapMs = line.gapMsBefore(after.from);
      if (gapMs >= leastGapMs && gapMs < mostGapMs && goesOn(line, groups, before, after)) {
        groups.join(groups.of(before), groups.of(after));
      }
      yield;
    }
  }
  yield* linkNeighbours(-Infinity, REST_MS);
  yield* linkByCover(groups, links);
  yield* linkNeighbours(REST_MS, Infinity);
  yield* linkByCover(groups, links);
  yield* linkDrills(line, groups, segments);
  return Array.from(new Set(segments.map(segment => groups.of(segment)))).filter(
    ({pieces, stepCount}) => pieces.length > 0 || stepCount >= LEAST_PIECE_STEPS,
  );
}

// Sorts a session's segments into pieces, by linking each to the music that it quotes or goes on from.
import {bisectRight, greatest, groups as groupBy, max, pairs, sort, sum} from 'd3-array';
import {clamp} from '../statistics/clamp';
import type {Steps} from '../steps';
import {REST_MS} from '../tries/melodicLine';
import type {SessionLine} from '../tries/SessionLine';
import {cutSpan, overlapOf, sizeOf} from '../tries/spans';
import {linkDrills} from './drills';
import {Groups, type Group} from './Groups';
import {goesOn, LEAST_PIECE_STEPS} from './neighbours';
import {SURE_BITS, type Quote} from './quotes';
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
const LEAST_COVER = {share: 0.55, bits: 30, shareWithFewerBits: 0.85};
/** Each further quote costs this much, since it was free to choose its start and its source. */
const CHOICE_BITS = 10;
/** Without a sure quote, a group is a known piece only if this share of it quotes that piece. */
const LEAST_SUPPORT_SHARE = 0.4;
/** A short phrase may be several tries with hardly a rest between them. */
const QUICK_TRIES = {mostSteps: 120, leastGapMs: 700};

const stepsOf = (links: Link[]) => sum(links, link => link.stepCount);

const bitsOf = (links: Link[]) =>
  CHOICE_BITS +
  sum(links, ({quote, stepCount}) => ((quote.bits - CHOICE_BITS) * stepCount) / sizeOf(quote.own));

/** For each step, the length of its phrase or quick try: a floor on the size of its piece. */
function leastSizesOf(line: SessionLine): Uint32Array {
  const whole = {from: 0, to: line.length};
  const sizes = line.phraseSizesIn([whole]);
  const mayBeginTry = (step: number) =>
    line.opensPhrase[step] && line.gapMsBefore(step) >= QUICK_TRIES.leastGapMs;
  for (const {from, to} of cutSpan(whole, mayBeginTry)) {
    sizes.fill(sizes[from] > QUICK_TRIES.mostSteps ? sizes[from] : to - from, from, to);
  }
  return sizes;
}

/** Each group with its links, and with its size in steps if every try but the first is left out. */
function linksByGroup(groups: Groups, links: readonly Link[], leastSizes: Uint32Array) {
  return groupBy(links, link => groups.of(link.segment)).map(([group, own]) => {
    const repeats = own.filter(({source, quote}) => !quote.piece && groups.of(source) === group);
    const least = max(group.segments, ({from}) => leastSizes[from]) ?? 0;
    return {group, own, size: clamp(least, group.stepCount - stepsOf(repeats), group.stepCount)};
  });
}

/** Links each group of new music to the group that most of it was heard in, if there is one. */
function* linkByCover(
  groups: Groups,
  links: readonly Link[],
  leastSizes: Uint32Array,
): Steps<void> {
  const chosen: Link[] = [];
  for (const {group, own, size} of linksByGroup(groups, links, leastSizes)) {
    yield;
    const covers = groupBy(own, link => groups.of(link.source)).flatMap(([source, some]) =>
      source === group ? [] : [some],
    );
    const best = greatest(covers, bitsOf) ?? [];
    const leastShare =
      LEAST_COVER[bitsOf(best) >= LEAST_COVER.bits ? 'share' : 'shareWithFewerBits'];
    if (stepsOf(best) >= leastShare * size) {
      chosen.push(best[0]);
    }
  }
  for (const {segment, source} of chosen) {
    groups.link(groups.of(segment), groups.of(source));
    yield;
  }
}

/**
 * A few bars that are like a known piece must not draw a whole new one into it. Such a group is
 * new music after all.
 */
function dropUnsupported(groups: Groups, links: readonly Link[], leastSizes: Uint32Array): void {
  for (const {group, own, size} of linksByGroup(groups, links, leastSizes)) {
    const known = own.filter(({source, quote}) => quote.piece && groups.of(source) === group);
    const isSupported =
      known.some(
        ({quote, stepCount}) => quote.bits >= SURE_BITS && stepCount >= LEAST_PIECE_STEPS,
      ) ||
      stepsOf(known) >= LEAST_SUPPORT_SHARE * size ||
      group.segments.some(segment => segment.piece);
    group.pieces = isSupported ? group.pieces : [];
  }
}

/** Links by what is sure first, and by guesses last. */
export function* groupsOf(
  line: SessionLine,
  segments: readonly Segment[],
  quotes: readonly Quote[],
): Steps<Group[]> {
  const groups = new Groups();
  const leastSizes = leastSizesOf(line);
  yield;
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
  yield* linkByCover(groups, links, leastSizes);
  yield* linkNeighbours(REST_MS, Infinity);
  yield* linkByCover(groups, links, leastSizes);
  yield;
  const sizes = new Map(
    linksByGroup(groups, links, leastSizes).map(({group, size}) => [group, size]),
  );
  yield;
  yield* linkDrills(line, groups, segments, sizes);
  yield;
  dropUnsupported(groups, links, leastSizes);
  yield;
  return Array.from(new Set(segments.map(segment => groups.of(segment)))).filter(
    ({pieces, stepCount}) => pieces.length > 0 || stepCount >= LEAST_PIECE_STEPS,
  );
}

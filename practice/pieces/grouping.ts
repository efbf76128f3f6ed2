import {bisectRight, greatest, median, pairs, sort} from 'd3-array';
import {degreeOf} from '../music/key';
import type {Steps} from '../steps';
import {REST_MS} from '../tries/melodicLine';
import type {SessionLine} from '../tries/SessionLine';
import {overlapOf, sizeOf} from '../tries/spans';
import {Groups, type Group} from './Groups';
import type {Quote} from './quotes';
import {packMidis, type KnownPiece} from './repertoire';
import type {Segment} from './segments';
import {keyOf, styleDistance, styleOf} from './style';

/** Fewer steps are no piece of their own, and too few to show a style. */
const LEAST_PIECE_STEPS = 16;
/**
 * How unlike two neighbours may be and still be one piece, by the silence between them. Of two
 * parts of one étude nine in ten lie within the first distance and half within the second. Of two
 * études, one in five and one in fifty do. A wrong cut mends itself when the player next plays
 * through it, and a wrong link doesn't, so these lean towards cutting.
 */
const NEIGHBOURS = [
  {mostGapMs: 2500, mostDistance: 0.15},
  {mostGapMs: 8000, mostDistance: 0.04},
];
/** After a halt, a player goes back by a few notes, or by a few bars. */
const RESTART_STEPS = {least: 5, most: 24};
/** A style is judged by so many steps. */
const STYLE_STEPS = 400;
const FINAL_LENGTHENING = 1.4;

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
const LEAST_COVER = {share: 0.6, bits: 30, shareOfShort: 0.85};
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
    const isPractised = best && groups.of(best.link.source).stepCount > 2 * freshSteps;
    const leastShare =
      isPractised || (best && best.bits >= LEAST_COVER.bits)
        ? LEAST_COVER.share
        : LEAST_COVER.shareOfShort;
    return best && best.stepCount >= leastShare * freshSteps ? [best.link] : [];
  });
  for (const {segment, source} of chosen) {
    groups.link(groups.of(segment), groups.of(source));
    yield;
  }
}

function styleOfGroup({midis}: SessionLine, {segments}: Group) {
  const stretches: number[][] = [];
  for (let index = 0, left = STYLE_STEPS; index < segments.length && left > 0; index++) {
    const {from, to} = segments[index];
    stretches.push(midis.slice(Math.max(0, from - 1), Math.min(to, from + left)));
    left -= to - from;
  }
  return styleOf(stretches);
}

/** Whether a segment ends as a piece does: on a long tonic. */
function endsOnFinal(line: SessionLine, {to}: Segment, group: Group): boolean {
  const notes = line.notesIn({from: Math.max(0, to - LEAST_PIECE_STEPS), to});
  const {midi, heard} = notes[notes.length - 1];
  if (heard.durationMs < FINAL_LENGTHENING * (median(notes, note => note.heard.durationMs) ?? 0)) {
    return false;
  }
  const key = keyOf(styleOfGroup(line, group), midi);
  return key !== null && degreeOf(midi, key) === 0;
}

function isRestart({midis}: SessionLine, step: number): boolean {
  const before = packMidis(midis.slice(Math.max(0, step - RESTART_STEPS.most), step));
  const after = packMidis(midis.slice(step, step + RESTART_STEPS.most));
  return (
    before.includes(after.slice(0, RESTART_STEPS.least)) &&
    after.includes(before.slice(-RESTART_STEPS.least))
  );
}

/** Whether the music after a silence goes on from the music before it. */
function goesOn(line: SessionLine, groups: Groups, before: Segment, after: Segment): boolean {
  const [a, b] = [groups.of(before), groups.of(after)];
  if (a === b || (a.pieces.length > 0 && b.pieces.length > 0)) {
    return false;
  }
  const gapMs = line.gapMsBefore(after.from);
  const terms = NEIGHBOURS.find(({mostGapMs}) => gapMs <= mostGapMs);
  if (Math.min(a.stepCount, b.stepCount) < LEAST_PIECE_STEPS) {
    return terms !== undefined;
  }
  return (
    isRestart(line, after.from) ||
    (terms !== undefined &&
      (terms === NEIGHBOURS[0] || a.pieces.length + b.pieces.length === 0) &&
      !(gapMs >= REST_MS && endsOnFinal(line, before, a)) &&
      styleDistance(styleOfGroup(line, a), styleOfGroup(line, b)) <= terms.mostDistance)
  );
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
      if (!line.opensPhrase[after.from]) {
        groups.join(groups.of(before), groups.of(after));
      } else if (gapMs >= leastGapMs && gapMs < mostGapMs && goesOn(line, groups, before, after)) {
        groups.link(groups.of(before), groups.of(after));
      }
      yield;
    }
  }
  yield* linkNeighbours(0, REST_MS);
  yield* linkByCover(groups, links);
  yield* linkNeighbours(REST_MS, Infinity);
  yield* linkByCover(groups, links);
  return Array.from(new Set(segments.map(segment => groups.of(segment)))).filter(
    ({pieces, stepCount}) => pieces.length > 0 || stepCount >= LEAST_PIECE_STEPS,
  );
}

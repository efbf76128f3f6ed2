import {min, sort, sum} from 'd3-array';
import {figuresOf} from '../analysis/figures';
import type {Analysis} from '../analysis/types';
import type {Steps} from '../steps';
import {SessionLine} from '../tries/SessionLine';
import {sizeOf, type Span} from '../tries/spans';
import {groupsOf} from './grouping';
import type {Group} from './Groups';
import {learnt, triesIn} from './learning';
import type {PlayedPiece} from './piece';
import {quotesOf, type Quote} from './quotes';
import {rejoined} from './rejoined';
import {
  findPiece,
  freshId,
  joined,
  joinPieces,
  mayJoin,
  newPiece,
  type KnownPiece,
  type Repertoire,
} from './repertoire';
import {sameMusicAs} from './sameMusic';
import {segmentsOf} from './segments';
import {packTrace} from './trace';

export interface Recognition {
  /** In the order in which they began. */
  played: PlayedPiece[];
  /** The same array if nothing was learnt. */
  repertoire: Repertoire;
  /** Other sessions that hold these pieces should be recognised again. */
  staleIds: string[];
}

/** These bound what a session stores. The largest are kept. */
const MOST_PIECES = 24;
const MOST_SPANS = 200;
const MOST_TRACE_CHARACTERS = 6000;

/** A group's segments in order, with those that touch as one. */
function spansOf({segments}: Group): Span[] {
  const spans: Span[] = [];
  for (const {from, to} of sort(segments, segment => segment.from)) {
    if (spans[spans.length - 1]?.to === from) {
      spans[spans.length - 1].to = to;
    } else {
      spans.push({from, to});
    }
  }
  return spans;
}

/** The quotes that lie in a group and quote that group. */
function quotesWithin({pieces}: Group, spans: Span[], quotes: Quote[], stepCount: number) {
  const isWithin = new Uint8Array(stepCount);
  spans.forEach(({from, to}) => isWithin.fill(1, from, to));
  const holds = ({from, to}: Span) => isWithin[Math.floor((from + to) / 2)] === 1;
  return quotes.filter(
    ({own, source, piece}) => holds(own) && (piece ? pieces.includes(piece) : holds(source)),
  );
}

const longestFirst = (pieces: KnownPiece[]) => sort(pieces, piece => -piece.melody.length);

const largest = <Item>(items: Item[], most: number, size: (item: Item) => number) =>
  new Set(sort(items, item => -size(item)).slice(0, most));

/** Divides a session into its pieces, and learns what is new. docs/pieces.md has the method. */
export function* recognise(
  repertoire: Repertoire,
  sessionId: string,
  analysis: Analysis,
): Steps<Recognition> {
  const line = yield* SessionLine.of(analysis.notes);
  const quotes = yield* quotesOf(line, repertoire);
  const {segments, exercises} = yield* segmentsOf(line, quotes, repertoire, sessionId);
  const all = yield* groupsOf(line, segments, quotes);
  const groups = sort(
    largest(all, MOST_PIECES, group => group.stepCount),
    group => min(group.segments, segment => segment.from),
  );
  const spansOfGroups = groups.map(spansOf);
  const kept = largest(spansOfGroups.flat(), MOST_SPANS, sizeOf);
  const stepCount = sum(kept, sizeOf);

  const played: PlayedPiece[] = [];
  let known = repertoire;
  for (const [index, group] of groups.entries()) {
    const spans = spansOfGroups[index].filter(span => kept.has(span));
    if (spans.length === 0) {
      continue;
    }
    const times = spans.map(span => line.timesOf(span));
    const within = quotesWithin(group, spans, quotes, line.length);
    const [first = newPiece({id: freshId(repertoire, sessionId, times[0].fromMs)}), ...others] =
      longestFirst(group.pieces);
    yield;
    const piece = learnt(others.reduce(joined, first), line, spans, within);
    known = withPiece(known, piece, others);
    yield;
    const tries =
      exercises.filter(({id}) => id === piece.id).length || triesIn(line, spans, within);
    yield;
    const trace = packTrace(line, spans, (MOST_TRACE_CHARACTERS * sum(spans, sizeOf)) / stepCount);
    yield;
    const notes = spans.flatMap(span => line.notesIn(span));
    yield;
    played.push({
      pieceId: piece.id,
      spans: times,
      figures: figuresOf(analysis, notes),
      tries,
      trace,
    });
  }
  for (const {id} of known.filter(piece => piece !== findPiece(repertoire, piece.id))) {
    known = yield* withSameMusicJoined(id, known);
  }
  return {played: rejoined(played, known), repertoire: known, staleIds: []};
}

/** A part that was heard before its whole, and taken for a piece, is among the last so many. */
const RECENT_PIECES = 24;

/** Joins a piece that has grown to those that now turn out to be the same music. */
function* withSameMusicJoined(id: string, repertoire: Repertoire): Steps<Repertoire> {
  const piece = findPiece(repertoire, id);
  if (piece?.kind !== 'music') {
    return repertoire;
  }
  const recent = repertoire
    .slice(-RECENT_PIECES)
    .filter(other => other !== piece && mayJoin(piece, other));
  return (yield* sameMusicAs(piece, recent)).reduce((all, other) => {
    const [longer, shorter] = longestFirst([findPiece(all, id) ?? piece, other]);
    return mayJoin(longer, shorter) ? joinPieces(all, longer.id, shorter.id) : all;
  }, repertoire);
}

/** The repertoire with a piece added or brought up to date, and without those that it took in. */
function withPiece(repertoire: Repertoire, piece: KnownPiece, takenIn: KnownPiece[]): Repertoire {
  if (repertoire.includes(piece)) {
    return repertoire;
  }
  const rest = repertoire.filter(other => !takenIn.includes(other));
  return rest.some(({id}) => id === piece.id)
    ? rest.map(other => (other.id === piece.id ? piece : other))
    : [...rest, piece];
}

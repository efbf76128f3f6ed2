import type {Steps} from '../steps';
import {likenessesOf, type Likeness} from '../tries/likenesses';
import type {Line} from '../tries/melodicLine';
import {knownMusicFor} from './knownMusic';
import type {KnownPiece, Repertoire} from './repertoire';
import {styleOf} from './style';

/** A stretch of a session that was heard before. */
export interface Quote extends Likeness {
  /** Null if it was heard earlier in the same session. */
  piece: KnownPiece | null;
  /** It is too much alike to be other music. */
  isSure: boolean;
}

/** Different études share up to about 60 bits, in runs and broken chords. */
export const SURE_BITS = 95;
/**
 * A likeness by chance ends where the two go different ways. A true one ends where one of them
 * stops.
 */
const EDGE_BITS = 25;

/** Fewer changes of one note are slips. */
const LEAST_ALTERED_STEPS = 3;

/**
 * Whether a note of the source is always played a semitone away, as in the same exercise in the
 * minor.
 */
export function isInOtherKey(line: Line, {own, source, sourceLine, alignment}: Likeness): boolean {
  if (alignment.faults < LEAST_ALTERED_STEPS) {
    return false;
  }
  const ownCounts = styleOf([line.midis.slice(own.from, own.to)]).pitchClasses;
  const sourceCounts = styleOf([sourceLine.midis.slice(source.from, source.to)]).pitchClasses;
  const isOnlyIn = (counts: number[], others: number[], pitchClass: number) =>
    counts[pitchClass % 12] >= LEAST_ALTERED_STEPS * (1 + 2 * others[pitchClass % 12]);
  return sourceCounts.some(
    (_, pitchClass) =>
      isOnlyIn(sourceCounts, ownCounts, pitchClass) &&
      [1, 11].some(semitones => isOnlyIn(ownCounts, sourceCounts, pitchClass + semitones)),
  );
}

export function quoteOf(line: Line, likeness: Likeness, piece: KnownPiece | null): Quote {
  const {own, source, sourceLine, bits} = likeness;
  const edgeCount =
    Number(line.isNearRest(own.from) || sourceLine.isNearRest(source.from)) +
    Number(line.isNearRest(own.to) || sourceLine.isNearRest(source.to));
  return Object.assign(likeness, {piece, isSure: bits + EDGE_BITS * edgeCount >= SURE_BITS});
}

/** In order. */
export function* quotesOf(line: Line, repertoire: Repertoire): Steps<Quote[]> {
  const known = yield* knownMusicFor(line, repertoire);
  return (yield* likenessesOf(line, [known.line, line]))
    .filter(likeness => !isInOtherKey(line, likeness))
    .map(likeness =>
      quoteOf(
        line,
        likeness,
        likeness.sourceLine === line ? null : known.pieceAt(likeness.source.from),
      ),
    );
}

import type {Steps} from '../steps';
import {likenessesOf, type Likeness} from '../tries/likenesses';
import type {Line} from '../tries/melodicLine';
import {knownMusicFor} from './knownMusic';
import type {KnownPiece, Repertoire} from './repertoire';

/** A stretch of a session that was heard before. */
export interface Quote extends Likeness {
  /** Null if it was heard earlier in the same session. */
  piece: KnownPiece | null;
  /** It is too much alike to be other music. */
  isSure: boolean;
}

/** Different études share up to about 60 bits, in runs and broken chords. */
const SURE_BITS = 95;
/** A likeness by chance ends where the two go different ways. A true one ends where one of them stops. */
const EDGE_BITS = 25;

/** In order. */
export function* quotesOf(line: Line, repertoire: Repertoire): Steps<Quote[]> {
  const known = yield* knownMusicFor(line, repertoire);
  return (yield* likenessesOf(line, [known.line, line])).map(likeness => {
    const {own, source, sourceLine, bits} = likeness;
    const edgeCount =
      Number(line.isNearRest(own.from) || sourceLine.isNearRest(source.from)) +
      Number(line.isNearRest(own.to) || sourceLine.isNearRest(source.to));
    return Object.assign(likeness, {
      piece: sourceLine === line ? null : known.pieceAt(source.from),
      isSure: bits + EDGE_BITS * edgeCount >= SURE_BITS,
    });
  });
}

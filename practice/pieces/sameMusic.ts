import {range, rollups} from 'd3-array';
import type {Steps} from '../steps';
import {lineOfPhrases} from '../tries/melodicLine';
import {sizeOf} from '../tries/spans';
import {quotesOf, type Quote} from './quotes';
import {stretchesOf, unpackMidis, type KnownPiece, type Repertoire} from './repertoire';

/** Two melodies are the same music if they share this much of the shorter. */
const SAME_SHARE = 0.6;

/** Those of `others` that are a part of this piece, or that it is a part of. */
export function* sameMusicAs(piece: KnownPiece, others: Repertoire): Steps<KnownPiece[]> {
  if (others.length === 0) {
    return [];
  }
  const line = lineOfPhrases(stretchesOf(piece.melody).map(unpackMidis));
  const leastStepsOf = (other: KnownPiece) =>
    SAME_SHARE * Math.min(line.length, other.melody.length);
  const quotes = (yield* quotesOf(line, others)).filter(
    quote => quote.piece && (quote.isSure || sizeOf(quote.source) >= leastStepsOf(quote.piece)),
  );
  const stepsIn = (some: Quote[]) =>
    new Set(some.flatMap(({source}) => range(source.from, source.to))).size;
  return rollups(quotes, stepsIn, quote => quote.piece).flatMap(([other, stepCount]) =>
    other && stepCount >= leastStepsOf(other) ? [other] : [],
  );
}

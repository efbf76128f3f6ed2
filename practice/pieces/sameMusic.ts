import {sum} from 'd3-array';
import type {Steps} from '../steps';
import {likenessesOf} from '../tries/likenesses';
import {sizeOf} from '../tries/spans';
import {candidatesFor} from './knownMusic';
import {isInOtherKey, quoteOf} from './quotes';
import {lineOfMelody, type KnownPiece, type Repertoire} from './repertoire';

/**
 * Two melodies are the same music if so much of either lies in sure quotes, or in quotes of nearly
 * a whole phrase.
 */
const SAME_SHARE = 0.5;
const NEARLY_WHOLE = 0.8;
const MOST_COMPARED = 6;
/** A melody that shares fewer of its runs of six steps is not worth aligning. */
const LEAST_WORD_SHARE = 0.2;
const WORD = /[^ ]{6}/g;

function* isMostlyIn(melody: string, other: string): Steps<boolean> {
  const words: string[] = melody.match(WORD) ?? [];
  if (words.filter(word => other.includes(word)).length < LEAST_WORD_SHARE * words.length) {
    return false;
  }
  yield;
  const [part, whole] = [lineOfMelody(melody), lineOfMelody(other)];
  const sizes = part.phraseSizesIn([{from: 0, to: part.length}]);
  const shared = (yield* likenessesOf(part, [whole]))
    .filter(likeness => !isInOtherKey(part, likeness))
    .map(likeness => quoteOf(part, likeness, null))
    .filter(({own, isSure}) => isSure || sizeOf(own) >= NEARLY_WHOLE * sizes[own.from]);
  return sum(shared, ({own}) => sizeOf(own)) >= SAME_SHARE * part.length;
}

/** Those of `others` that are a part of this piece, or else the one that it is a part of. */
export function* sameMusicAs(piece: KnownPiece, others: Repertoire): Steps<KnownPiece[]> {
  const line = lineOfMelody(piece.melody);
  const same: KnownPiece[] = [];
  for (const other of (yield* candidatesFor(line, others)).slice(0, MOST_COMPARED)) {
    yield;
    if (
      (yield* isMostlyIn(piece.melody, other.melody)) ||
      (yield* isMostlyIn(other.melody, piece.melody))
    ) {
      same.push(other);
    }
  }
  // Two pieces that both hold a fragment are not therefore one.
  const holder = same.find(other => other.melody.length > piece.melody.length);
  return holder ? [holder] : same;
}

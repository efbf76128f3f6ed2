import {sum} from 'd3-array';
import type {Steps} from '../steps';
import {likenessesOf} from '../tries/likenesses';
import {sizeOf} from '../tries/spans';
import {candidatesFor} from './knownMusic';
import {isInOtherKey, quoteOf} from './quotes';
import {lineOfMelody, type KnownPiece, type Repertoire} from './repertoire';

/** Two melodies are the same music if they share this much of the shorter: surely, or nearly all in one stretch. */
const SAME_SHARE = {sure: 0.5, inOneStretch: 0.8};
const MOST_COMPARED = 6;

/** Those of `others` that are a part of this piece, or else the one that it is a part of. */
export function* sameMusicAs(piece: KnownPiece, others: Repertoire): Steps<KnownPiece[]> {
  const line = lineOfMelody(piece.melody);
  const same: KnownPiece[] = [];
  for (const other of (yield* candidatesFor(line, others)).slice(0, MOST_COMPARED)) {
    const [shorter, longer] = [line, lineOfMelody(other.melody)].sort(
      (a, b) => a.length - b.length,
    );
    const quotes = (yield* likenessesOf(shorter, [longer]))
      .filter(likeness => !isInOtherKey(shorter, likeness))
      .map(likeness => quoteOf(shorter, likeness, null));
    const sureSteps = sum(quotes, ({own, isSure}) => (isSure ? sizeOf(own) : 0));
    if (
      sureSteps >= SAME_SHARE.sure * shorter.length ||
      quotes.some(({own}) => sizeOf(own) >= SAME_SHARE.inOneStretch * shorter.length)
    ) {
      same.push(other);
    }
  }
  // Two pieces that both hold a fragment are not therefore one.
  const holder = same.find(other => other.melody.length > piece.melody.length);
  return holder ? [holder] : same;
}

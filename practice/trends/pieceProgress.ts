import {sort} from 'd3-array';
import type {Session} from '../sessions/session';
import {accuracyPercent, sumTotals} from '../statistics/noteTotals';
import {eachInSteps, type Steps} from '../steps';
import {LEAST_MOVE_CENTS} from './outcome';
import {daysOf, endsOf, practiceDaysOf, RECENT_DAYS, type Days, type Playing} from './period';

export interface PieceProgress extends Days {
  pieceId: string;
  noteCount: number;
  /** The stretches of days in which it was being practised, in order. */
  stints: Days[];
  /** The percentage in tune on its first and its last days that were scored alike, or on its one day. */
  accuracies: number[];
}

/** A piece that is not played for longer than this has been put aside. */
export const ON_THE_STAND_DAYS = 7;

/**
 * Whether two sessions' accuracies can be compared. Without open strings, an offset of the whole
 * hand passes for the tuning, so such a session can't be compared with one that measured an offset.
 */
export function areScoredAlike(one: Session, other: Session): boolean {
  const [hand, otherHand] = [one.digest?.hand, other.digest?.hand];
  const hiddenCents = hand && otherHand ? 0 : ((hand ?? otherHand)?.cents ?? 0);
  return (
    one.toleranceCents === other.toleranceCents &&
    one.temperament === other.temperament &&
    Math.abs(hiddenCents) < LEAST_MOVE_CENTS
  );
}

function stintsOf(playings: readonly Playing[]): Days[] {
  const stints: Days[] = [];
  for (const day of practiceDaysOf(playings)) {
    const last = stints[stints.length - 1];
    if (last && day - last.lastDay <= ON_THE_STAND_DAYS) {
      last.lastDay = day;
    } else {
      stints.push({firstDay: day, lastDay: day});
    }
  }
  return stints;
}

function* progressOf(playings: readonly Playing[]): Steps<PieceProgress> {
  const newestFirst = playings.slice(-RECENT_DAYS).reverse();
  const {piece, session: latest} =
    newestFirst.find(({session}) => session.digest?.hand) ?? newestFirst[0];
  const alike: Playing[] = [];
  let noteCount = 0;
  yield* eachInSteps(playings, playing => {
    noteCount += playing.piece.figures.all.count;
    if (areScoredAlike(playing.session, latest)) {
      alike.push(playing);
    }
  });
  return {
    pieceId: piece.pieceId,
    ...daysOf(playings),
    noteCount,
    stints: stintsOf(playings),
    accuracies: endsOf(alike).map(end => {
      const {inTuneCount, count} = sumTotals(end.map(each => each.piece.figures.all));
      return accuracyPercent(inTuneCount, count);
    }),
  };
}

/** How each piece went, the last played first. Those of one day have no then and now, and come after. */
export function* progressOfPieces(playings: readonly Playing[]): Steps<PieceProgress[]> {
  const byPiece = new Map<string, Playing[]>();
  yield* eachInSteps(playings, playing => {
    const own = byPiece.get(playing.piece.pieceId) ?? [];
    own.push(playing);
    byPiece.set(playing.piece.pieceId, own);
  });
  const pieces: PieceProgress[] = [];
  for (const own of byPiece.values()) {
    pieces.push(yield* progressOf(own));
  }
  return sort(
    pieces,
    piece => piece.firstDay === piece.lastDay,
    piece => -piece.lastDay,
    piece => -piece.noteCount,
  );
}

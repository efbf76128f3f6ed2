import {sum} from 'd3-array';
import {accuracyPercent, sumTotals} from '../statistics/noteTotals';
import {eachInSteps, type Steps} from '../steps';
import {daysOf, endsOf, type Days, type Playing} from './period';

export interface PieceProgress extends Days {
  pieceId: string;
  noteCount: number;
  /** The percentage in tune on its first and its last days at the latest settings, or on its one day. */
  accuracies: number[];
}

function progressOf(playings: readonly Playing[]): PieceProgress {
  const {piece, session: latest} = playings[playings.length - 1];
  const alike = playings.filter(
    ({session}) =>
      session.toleranceCents === latest.toleranceCents &&
      session.temperament === latest.temperament,
  );
  return {
    pieceId: piece.pieceId,
    ...daysOf(playings),
    noteCount: sum(playings, each => each.piece.figures.all.count),
    accuracies: endsOf(alike).map(end => {
      const {inTuneCount, count} = sumTotals(end.map(each => each.piece.figures.all));
      return accuracyPercent(inTuneCount, count);
    }),
  };
}

/** How each piece went: the last played first, and among those of one day the most played. */
export function* progressOfPieces(playings: readonly Playing[]): Steps<PieceProgress[]> {
  const byPiece = new Map<string, Playing[]>();
  yield* eachInSteps(playings, playing => {
    const {pieceId} = playing.piece;
    return byPiece.get(pieceId)?.push(playing) ?? byPiece.set(pieceId, [playing]);
  });
  const pieces: PieceProgress[] = [];
  for (const own of byPiece.values()) {
    pieces.push(progressOf(own));
    yield;
  }
  return pieces.sort((a, b) => b.lastDay - a.lastDay || b.noteCount - a.noteCount);
}

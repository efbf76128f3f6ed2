import {sum} from 'd3-array';
import type {LocalDay} from '../calendar/localDay';
import type {PlayedPiece} from '../pieces/piece';
import type {Session} from '../sessions/session';
import {besideLastTime} from '../trends/lastTime';
import {areScoredAlike} from '../trends/pieceProgress';

interface LastTime {
  localDay: LocalDay;
  /** Null if it can't be compared with this session's. */
  accuracy: number | null;
  change: 'closer' | 'further' | 'unclear';
}

/** How one of a session's pieces went. Accuracies are in whole percent. */
export interface PieceResult {
  played: PlayedPiece;
  playedMs: number;
  accuracy: number;
  /** Null if no earlier session that counts is known to hold it. */
  last: LastTime | null;
}

const accuracyOf = ({figures: {all}}: PlayedPiece) =>
  Math.round((100 * all.inTuneCount) / all.count);

function lastTimeOf(
  session: Session,
  played: PlayedPiece,
  history: readonly Session[],
): LastTime | null {
  const beside = besideLastTime(session, played, history);
  const then = beside?.last.pieces?.find(({pieceId}) => pieceId === played.pieceId);
  if (!beside || !then) {
    return null;
  }
  const {localDay} = beside.last;
  if (!areScoredAlike(beside.last, session)) {
    return {localDay, accuracy: null, change: beside.change};
  }
  const accuracy = accuracyOf(then);
  // The change is judged by the stopped notes' cents, so it is withheld if the accuracies disagree.
  const gain = accuracyOf(played) - accuracy;
  const agrees = beside.change === 'closer' ? gain > 0 : gain < 0;
  return {localDay, accuracy, change: agrees ? beside.change : 'unclear'};
}

/** In the order in which they were first played. Takes the history oldest first. */
export const pieceResultsOf = (session: Session, history: readonly Session[]): PieceResult[] =>
  (session.pieces ?? []).map(played => ({
    played,
    // A break between two tries lies within a span, but is no practice.
    playedMs: Math.min(
      session.activeMs,
      sum(played.spans, ({fromMs, toMs}) => toMs - fromMs),
    ),
    accuracy: accuracyOf(played),
    last: lastTimeOf(session, played, history),
  }));

import {sort} from 'd3-array';
import {isSameKey} from '../music/key';
import type {Piece} from '../pieces/piece';
import {labelKey} from '../sessions/label';
import type {Session} from '../sessions/session';

/** Pieces that were last played before so many sessions count as equally old. */
const RECENT_SESSIONS = 200;

/**
 * The other pieces, the likeliest to be the same music first: those of the same name, then of the
 * same kind and key, then the last played. Takes the sessions oldest first.
 */
export function joinCandidates(
  piece: Piece,
  pieces: readonly Piece[],
  sessions: readonly Pick<Session, 'pieces'>[],
): Piece[] {
  const lastPlayed = new Map<string, number>();
  sessions
    .slice(-RECENT_SESSIONS)
    .forEach((session, index) =>
      session.pieces?.forEach(({pieceId}) => lastPlayed.set(pieceId, index + 1)),
    );
  const nameKey = labelKey(piece.name);
  const likenessOf = ({id, name, kind, key}: Piece) =>
    4 * Number(nameKey !== '' && labelKey(name) === nameKey) +
    2 * Number(kind === piece.kind) +
    Number(isSameKey(key, piece.key)) +
    (lastPlayed.get(id) ?? 0) / (RECENT_SESSIONS + 1);
  return sort(
    pieces.filter(({id}) => id !== piece.id),
    other => -likenessOf(other),
  );
}

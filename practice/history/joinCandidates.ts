import {sort} from 'd3-array';
import {isSameKey} from '../music/key';
import type {Piece} from '../pieces/piece';
import {labelKey} from '../sessions/label';
import type {Session} from '../sessions/session';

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
  sessions.forEach((session, index) =>
    session.pieces?.forEach(({pieceId}) => lastPlayed.set(pieceId, index)),
  );
  const nameKey = labelKey(piece.name);
  return sort(
    pieces.filter(({id}) => id !== piece.id),
    ({name}) => !name || labelKey(name) !== nameKey,
    ({kind}) => kind !== piece.kind,
    ({key}) => !isSameKey(key, piece.key),
    ({id}) => -(lastPlayed.get(id) ?? -1),
  );
}

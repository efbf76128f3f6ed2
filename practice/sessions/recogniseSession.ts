import type {HeardNote} from '../../pitch';
import {findPiece, recognise, rejoined, type Repertoire} from '../pieces';
import type {Steps} from '../steps';
import {conclusionOf, type Conclusion} from './conclude';
import type {Session} from './session';

export const awaitsAnalysis = ({digest, pieces}: Session): boolean => !digest || !pieces;

/** Gives a session its digest and its pieces, and updates the repertoire with what was played. */
export function* recogniseSession(
  repertoire: Repertoire,
  session: Session,
  notes: readonly HeardNote[],
): Steps<Conclusion & {repertoire: Repertoire}> {
  const conclusion = yield* conclusionOf(session, notes);
  yield;
  const known = yield* recognise(repertoire, session.id, conclusion.analysis);
  return {
    ...conclusion,
    session: {...conclusion.session, pieces: known.played},
    repertoire: known.repertoire,
  };
}

/**
 * The session with its pieces under today's ids. If one of them is stale it has none, and so is
 * recognised again. It is the same object if nothing changes.
 */
export function withCurrentPieces(
  session: Session,
  repertoire: Repertoire,
  isStale: (pieceId: string) => boolean = () => false,
): Session {
  const current = session.pieces && rejoined(session.pieces, repertoire);
  const pieces = current?.some(({pieceId}) => isStale(pieceId)) ? null : current;
  return pieces === session.pieces ? session : {...session, pieces};
}

/**
 * After two repertoires are merged, whether a piece that a session of `side` names is stale: it is
 * gone, or the other repertoire had split it.
 */
export function isStaleOn(side: Repertoire, merged: Repertoire): (pieceId: string) => boolean {
  const splitIds = new Set(
    merged
      .filter(piece => ![piece.id, ...piece.formerIds].some(id => findPiece(side, id)))
      .flatMap(piece => piece.apartFrom.map(id => findPiece(merged, id)?.id)),
  );
  return pieceId => splitIds.has(pieceId) || !findPiece(merged, pieceId);
}

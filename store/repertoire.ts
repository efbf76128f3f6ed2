import type {Repertoire} from '../practice/pieces';
import {withCurrentPieces} from '../practice/sessions/recogniseSession';
import type {Session} from '../practice/sessions/session';
import type {Steps} from '../practice/steps';
import {reopenGoalsMetBy, settleGoals} from './goalActions';
import type {Slicer} from './inSlices';
import {repertoireChanged} from './slices/shared';
import type {Thunk} from './state';

export interface RepertoireChange {
  repertoire: Repertoire;
  /** New versions of sessions, by the version that each was made from. */
  remade?: ReadonlyMap<Session, Session>;
  /** Other sessions that hold such a piece are recognised again. */
  isStale?: (pieceId: string) => boolean;
}

const SESSIONS_A_STEP = 32;

function* sessionsAfter(
  sessions: Session[],
  {repertoire, remade, isStale}: RepertoireChange,
): Steps<Session[]> {
  let after = sessions;
  for (let at = 0; at < sessions.length; at++) {
    const fresh = remade?.get(sessions[at]);
    const session = withCurrentPieces(
      fresh ?? sessions[at],
      repertoire,
      fresh ? undefined : isStale,
    );
    if (session !== sessions[at]) {
      after = after === sessions ? sessions.slice() : after;
      after[at] = session;
    }
    if (at % SESSIONS_A_STEP === 0) {
      yield;
    }
  }
  return after;
}

const isSameScore = (a: Session, b: Session) =>
  a.inTuneCount === b.inTuneCount && a.meanAbsCents === b.meanAbsCents;

/**
 * Stores a repertoire that was worked out from `base`, in one transaction with the sessions that it
 * changes. Gives false, having changed nothing, if the repertoire has moved on since.
 */
export const commitRepertoire =
  (base: Repertoire, change: RepertoireChange, slicer: Slicer): Thunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    const before = getState().history.sessions;
    const sessions = await slicer.run(sessionsAfter(before, change));
    await slicer.pause();
    if (getState().pieces !== base) {
      return false;
    }
    if (getState().history.sessions !== before) {
      return dispatch(commitRepertoire(base, change, slicer));
    }
    dispatch(repertoireChanged({repertoire: change.repertoire, sessions}));
    change.remade?.forEach((session, old) => {
      if (!isSameScore(session, old) && before.includes(old)) {
        dispatch(reopenGoalsMetBy(old));
        dispatch(settleGoals([session]));
      }
    });
    return true;
  };

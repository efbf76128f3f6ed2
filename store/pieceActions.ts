import {analyseSession} from '../practice/analysis';
import * as pieces from '../practice/pieces';
import type {Steps} from '../practice/steps';
import {loadNotes, selectSession} from './historyActions';
import {Slicer} from './inSlices';
import {commitRepertoire, type RepertoireChange} from './repertoire';
import {saveSession} from './saving';
import {editsCounted} from './slices/analysis';
import type {RootState, Thunk} from './state';

type ChangeOf = (state: RootState, slicer: Slicer) => RepertoireChange | Promise<RepertoireChange>;

/** The change is worked out again if another got in first, so that no choice is lost. */
const editRepertoire =
  (changeOf: ChangeOf): Thunk<Promise<void>> =>
  async (dispatch, getState, {opening}) => {
    await opening;
    dispatch(editsCounted(1));
    try {
      const slicer = new Slicer();
      for (let isDone = false; !isDone;) {
        const state = getState();
        const change = await changeOf(state, slicer);
        isDone = await dispatch(commitRepertoire(state.pieces, change, slicer));
      }
    } finally {
      dispatch(editsCounted(-1));
    }
    await dispatch(saveSession());
  };

export const renamePiece = (id: string, typed: string) =>
  editRepertoire(state => ({repertoire: pieces.renamePiece(state.pieces, id, typed)}));

export const joinPieces = (keptId: string, otherId: string) =>
  editRepertoire(state => ({repertoire: pieces.joinPieces(state.pieces, keptId, otherId)}));

/** The piece's other sessions are then recognised again in the background. */
export const splitPiece =
  (sessionId: string, pieceId: string, span: pieces.TimeSpan): Thunk<Promise<void>> =>
  async (dispatch, _, {database}) => {
    const {notes, damaged} = await dispatch(loadNotes(sessionId));

    function* split(state: RootState): Steps<RepertoireChange> {
      const session = selectSession(state, sessionId);
      if (!session || damaged || database.hasUnreadPieces) {
        return {repertoire: state.pieces};
      }
      const analysis = yield* analyseSession(session, notes);
      const after = yield* pieces.splitOff(state.pieces, sessionId, analysis, pieceId, span);
      return {
        repertoire: after.repertoire,
        remade: new Map([[session, {...session, pieces: after.played}]]),
        isStale: id => after.staleIds.includes(id),
      };
    }
    await dispatch(editRepertoire((state, slicer) => slicer.run(split(state))));
  };

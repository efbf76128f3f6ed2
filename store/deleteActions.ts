import {removeWorkingFiles} from '../device/backupFile';
import {notify} from './events';
import {reopenGoalsMetBy} from './goalActions';
import {addSessions, selectSession} from './historyActions';
import {saveSession} from './saving';
import {discardSession} from './session/sessionActions';
import {selectUndoable, sessionsDeleted} from './slices/history';
import {allDeleted} from './slices/shared';
import type {RootState, Thunk} from './state';
import {finalDeletion} from './storage/DeletedNotes';

/** Well past the time for which Undo is shown. */
const LONGEST_UNDO_MS = 60_000;

export const selectUndoCount = (state: RootState): number => selectUndoable(state).length;

/** Makes every delete so far final, and frees its notes. */
export const endUndo = (): Thunk => (dispatch, getState) => {
  const sessions = selectUndoable(getState());
  if (sessions.length > 0) {
    dispatch(sessionsDeleted(sessions.map(finalDeletion)));
  }
};

/** Each delete keeps the earlier ones on offer too. */
export const deleteSession =
  (id: string): Thunk<Promise<void>> =>
  async (dispatch, getState, services) => {
    const session = selectSession(getState(), id);
    if (session) {
      dispatch(sessionsDeleted([{id, noteCount: session.noteCount, session}]));
      dispatch(reopenGoalsMetBy(session));
      clearTimeout(services.undoTimer);
      services.undoTimer = setTimeout(() => dispatch(endUndo()), LONGEST_UNDO_MS);
      notify({kind: 'deleted', sessionId: id, count: selectUndoCount(getState())});
      await dispatch(saveSession());
    }
  };

/** Brings back every session that is on offer. */
export const undoDelete = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  const sessions = selectUndoable(getState());
  if (sessions.length > 0) {
    // Their pieces may have been joined or split meanwhile.
    dispatch(addSessions(sessions.map(session => ({...session, pieces: null}))));
    await dispatch(saveSession());
  }
};

/** Gives false if the disk refused, and nothing has then changed. */
export const deleteAllData =
  (): Thunk<Promise<boolean>> =>
  (dispatch, _, {database}) =>
    database.clear(() => {
      dispatch(allDeleted());
      dispatch(discardSession());
      removeWorkingFiles().catch(() => {});
      notify({kind: 'allDeleted'});
    });

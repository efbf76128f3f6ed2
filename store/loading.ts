import {reopenGoalsMetBy, settleGoalsOnHistory} from './goalActions';
import {save} from './saving';
import {completeUnfinishedSessions, resumeUnfinishedSession} from './session/unfinishedSessions';
import {failuresForgotten} from './slices/analysis';
import {appChanged} from './slices/app';
import {batchLoaded, historyLoaded, sessionsDeleted} from './slices/history';
import {recordsLoaded} from './slices/shared';
import type {Thunk} from './state';

const takeLoaded =
  (): Thunk =>
  (dispatch, getState, {database}) => {
    dispatch(recordsLoaded(database.takeLoaded()));
    // On a full disk a deletion is written ahead of the pages and goals that it changes.
    const {sessions, checkpoints, deletions} = getState().history;
    const deletedIds = new Set(deletions.map(({id}) => id));
    const stale = [...sessions, ...checkpoints].filter(({id}) => deletedIds.has(id));
    if (stale.length > 0) {
      dispatch(sessionsDeleted(deletions));
      stale.forEach(session => dispatch(reopenGoalsMetBy(session)));
    }
    dispatch(appChanged({storageProblem: database.problem(), hasUnread: database.hasUnread}));
  };

/** Reads whatever has not been read. `app.ready` is set as soon as Live can be used. */
export const load =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, {database}) => {
    await database.loadFirstPart();
    dispatch(takeLoaded());
    if (!getState().app.ready) {
      await dispatch(resumeUnfinishedSession());
      dispatch(appChanged({ready: true}));
    }

    await database.loadHistory(() => {
      dispatch(recordsLoaded(database.takeLoaded()));
      dispatch(batchLoaded(database.lastUnreadDay));
    });
    dispatch(takeLoaded());
    dispatch(historyLoaded());
    await dispatch(settleGoalsOnHistory());
    await dispatch(completeUnfinishedSessions());
  };

/** Tries once more whatever could not be read or written. */
export const retryStorage =
  (): Thunk<Promise<boolean>> =>
  async (dispatch, getState, {opening}) => {
    await opening;
    if (getState().app.hasUnread) {
      await dispatch(load());
      dispatch(failuresForgotten());
    }
    return dispatch(save());
  };

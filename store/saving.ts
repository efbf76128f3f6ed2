import {notify} from './events';
import {appChanged} from './slices/app';
import {deletionsFinished} from './slices/history';
import type {Thunk} from './state';
import {isFinal} from './storage/DeletedNotes';

/**
 * Writes every change made so far, and gives whether they are all on disk. The write begins once
 * the code that is running has ended, so all that it changes goes out in one transaction.
 */
export const save =
  (): Thunk<Promise<boolean>> =>
  async (dispatch, getState, {database}) => {
    const {app, history} = getState();
    // A page that is still unread may list a deleted session.
    const final = app.hasUnread ? [] : history.deletions.filter(isFinal);
    const saved = await database.flush();
    const {ready, unsaved, storageProblem} = getState().app;
    // A write may repair damaged settings.
    const problem = storageProblem && database.problem();
    if (ready && (unsaved === saved || problem !== storageProblem)) {
      dispatch(appChanged({unsaved: !saved, storageProblem: problem}));
    }
    if (saved && final.length > 0) {
      dispatch(deletionsFinished(final));
    }
    return saved;
  };

/** Waits for a change to a session to be saved, and tells the player if that failed. */
export const saveSession = (): Thunk<Promise<void>> => async dispatch => {
  if (!(await dispatch(save()))) {
    notify({kind: 'saveFailed'});
  }
};

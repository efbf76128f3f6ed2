import {announce} from './notices';
import {appChanged} from './slices/app';
import type {Thunk} from './state';

/** Writes every change made so far, and gives whether they are all on disk. */
export const save =
  (): Thunk<Promise<boolean>> =>
  async (dispatch, getState, {database}) => {
    const saved = await database.flush();
    if (getState().app.unsaved === saved) {
      dispatch(appChanged({unsaved: !saved}));
    }
    return saved;
  };

/** Saves a change to a session, and tells the player if that failed. */
export const saveSession = (): Thunk<Promise<void>> => async dispatch => {
  if (!(await dispatch(save()))) {
    announce({kind: 'saveFailed'});
  }
};

import {AppState} from 'react-native';
import {loadHistory, removeDeletedNotes} from './historyActions';
import {enterBackground, enterForeground} from './session/background';
import {restoreSession} from './session/restoreSession';
import {appChanged} from './slices/app';
import {goalsReplaced} from './slices/goals';
import {settingsReplaced} from './slices/settings';
import type {Thunk} from './state';

const load =
  (): Thunk<Promise<void>> =>
  async (dispatch, _, {database}) => {
    await database.open();
    const leftOverNotes = database.deleted.all();
    dispatch(settingsReplaced(database.settings.value));
    dispatch(goalsReplaced(database.goals.all()));
    await dispatch(restoreSession());

    // `inactive` is only a prompt or the control centre over the app, and listening goes on.
    AppState.addEventListener('change', status => {
      if (status === 'background') {
        dispatch(enterBackground());
      } else if (status === 'active') {
        dispatch(enterForeground());
      }
    });
    dispatch(appChanged({ready: true, storageProblem: database.problem()}));

    await dispatch(loadHistory());
    await Promise.all(leftOverNotes.map(owner => dispatch(removeDeletedNotes(owner))));
  };

/** Sets `app.ready` as soon as Live can be used, and resolves once the history has loaded too. */
export const openApp = (): Thunk<Promise<void>> => (dispatch, _, backstage) =>
  (backstage.opening ??= dispatch(load()));

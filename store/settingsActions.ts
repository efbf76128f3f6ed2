import * as v from 'valibot';
import {DEFAULT_SETTINGS, settingsSchema, type Settings} from '../practice/settings';
import {save} from './saving';
import {discardSession} from './session/sessionActions';
import {appChanged} from './slices/app';
import {goalsReplaced} from './slices/goals';
import {historyChanged} from './slices/history';
import {settingsReplaced} from './slices/settings';
import type {Thunk} from './state';

/** Throws on a value that the settings can't hold, and then changes nothing. */
export const changeSettings =
  (change: Partial<Settings>): Thunk<Promise<boolean>> =>
  (dispatch, getState, {database}) => {
    const settings = v.parse(settingsSchema, {...getState().settings, ...change});
    database.settings.write(settings);
    dispatch(settingsReplaced(settings));
    return dispatch(save());
  };

/** Gives false if the disk refused. It is then cleared before anything else is written. */
export const deleteAllData =
  (): Thunk<Promise<boolean>> =>
  (dispatch, _, {database, undoable}) => {
    dispatch(discardSession());
    undoable.forEach(({timer}) => clearTimeout(timer));
    undoable.clear();
    database.clear();
    dispatch(settingsReplaced(DEFAULT_SETTINGS));
    dispatch(goalsReplaced([]));
    dispatch(historyChanged({loaded: true, sessions: []}));
    dispatch(appChanged({storageProblem: null}));
    return dispatch(save());
  };

import * as v from 'valibot';
import {settingsSchema, type Settings} from '../practice/sessions/settings';
import {save} from './saving';
import {settingsChanged} from './slices/settings';
import type {Thunk} from './state';

/** Throws on a value that the settings can't hold, and then changes nothing. */
export const changeSettings =
  (change: Partial<Settings>): Thunk<Promise<boolean>> =>
  (dispatch, getState) => {
    dispatch(settingsChanged(v.parse(settingsSchema, {...getState().settings, ...change})));
    return dispatch(save());
  };

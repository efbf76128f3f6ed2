import {AppState} from 'react-native';
import {removeWorkingFiles} from '../device/backupFile';
import {localDayOf} from '../practice/calendar/localDay';
import {settleGoals} from './goalActions';
import {load} from './loading';
import {enterBackground, enterForeground} from './session/background';
import {appChanged} from './slices/app';
import type {Thunk} from './state';

/** A timer set for midnight would miss a change of clock or time zone. */
const CHECK_DAY_EVERY_MS = 10_000;

const checkDay = (): Thunk => (dispatch, getState) => {
  const today = localDayOf(new Date());
  if (today !== getState().app.today) {
    dispatch(appChanged({today}));
    dispatch(settleGoals());
  }
};

const open = (): Thunk<Promise<void>> => dispatch => {
  // `inactive` is only a prompt or the control centre over the app, and listening goes on.
  AppState.addEventListener('change', status => {
    if (status === 'background') {
      dispatch(enterBackground());
    } else if (status === 'active') {
      dispatch(checkDay());
      dispatch(enterForeground());
    }
  });
  setInterval(() => dispatch(checkDay()), CHECK_DAY_EVERY_MS);
  removeWorkingFiles().catch(() => {});
  return dispatch(load());
};

/** Sets `app.ready` as soon as Live can be used, and resolves once the history has loaded too. */
export const openApp = (): Thunk<Promise<void>> => (dispatch, _, services) =>
  (services.opening ??= dispatch(open()));

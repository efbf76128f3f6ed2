import type {HeardNote} from '../../pitch';
import type {Key} from '../../practice/music/key';
import {tidyLabel} from '../../practice/sessions/label';
import type {Follower} from '../../practice/analysis';
import {changeSettings} from '../settingsActions';
import {liveChanged} from '../slices/live';
import type {Thunk} from '../state';
import {checkpoint} from './sessionActions';

const NO_NOTES: readonly HeardNote[] = [];

/** One growing array, until the session ends or is measured at another A. */
export const runningNotes =
  (): Thunk<readonly HeardNote[]> =>
  (_, __, {running}) =>
    running?.meter.notes ?? NO_NOTES;

/** It has been given every note so far. Another key or A makes another follower. */
export const runningFollower =
  (): Thunk<Follower | null> =>
  (_, __, {running}) =>
    running?.meter.follower ?? null;

/** For the running session, or else the next. A label given here becomes that session's. */
export const chooseKey =
  (key: Key | null, typedLabel?: string): Thunk<Promise<void>> =>
  (dispatch, getState, {running}) => {
    const label = tidyLabel(typedLabel ?? getState().live.label);
    running?.meter.nameAs(key, label);
    dispatch(liveChanged({key, label, ...running?.measured}));
    return dispatch(checkpoint());
  };

/** Sets the A, and measures the running session again from its first note. */
export const retuneRunning =
  (a4Hz: number): Thunk<Promise<void>> =>
  (dispatch, _, {running}) => {
    dispatch(changeSettings({a4Hz}));
    if (running?.meter.retune(a4Hz)) {
      dispatch(liveChanged(running.measured));
    }
    return dispatch(checkpoint());
  };

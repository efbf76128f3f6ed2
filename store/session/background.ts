import {retryStorage} from '../loading';
import {save} from '../saving';
import {appChanged} from '../slices/app';
import {isMicrophoneOn} from '../slices/live';
import type {Thunk} from '../state';
import {listenOnceAllowed} from './microphoneAccess';
import {checkpoint, completeSession, pauseFor, wasLeftTooLong} from './sessionActions';

/** The app may be killed from here on, so whatever still waits is written now. */
export const enterBackground = (): Thunk => (dispatch, getState) => {
  const {app, live} = getState();
  dispatch(appChanged({leftAtMs: app.leftAtMs ?? Date.now()}));
  // A session that was already paused is checkpointed too: its half hour starts here.
  dispatch(isMicrophoneOn(live.phase) ? pauseFor('background') : checkpoint());
  dispatch(save());
};

/** Android stops timers in the background, so the time away is read from the clock on return. */
export const enterForeground = (): Thunk => (dispatch, getState) => {
  const {app, live} = getState();
  dispatch(appChanged({leftAtMs: null}));
  if (live.session && app.leftAtMs !== null && wasLeftTooLong(app.leftAtMs)) {
    dispatch(completeSession('leftPaused', app.leftAtMs));
  }
  dispatch(retryStorage());
  if (getState().live.phase === 'asking') {
    dispatch(listenOnceAllowed({}));
  }
};

import {settleGoals} from '../goalActions';
import {save} from '../saving';
import type {Thunk} from '../state';
import {listenOnceAllowed} from './microphoneAccess';
import {checkpoint, completeSession, pauseFor, wasLeftTooLong} from './sessionActions';

/** The app may be killed from here on, so whatever still waits is written now. */
export const enterBackground = (): Thunk => (dispatch, _, backstage) => {
  backstage.leftAtMs ??= Date.now();
  // A session that was already paused is checkpointed too: its half hour starts here.
  dispatch(backstage.running?.isListening ? pauseFor('background') : checkpoint());
  dispatch(save());
};

/** Android stops timers in the background, so the time away is read from the clock on return. */
export const enterForeground = (): Thunk => (dispatch, getState, backstage) => {
  const {leftAtMs, running} = backstage;
  backstage.leftAtMs = null;
  if (running && leftAtMs !== null && wasLeftTooLong(leftAtMs)) {
    dispatch(completeSession('leftPaused', leftAtMs));
  }
  dispatch(settleGoals());
  if (getState().live.asking) {
    dispatch(listenOnceAllowed({}));
  }
};

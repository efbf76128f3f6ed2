import {
  checkMicrophoneAccess,
  HAS_SYSTEM_SETTINGS,
  openSystemSettings,
  requestMicrophoneAccess,
} from '../../device/permission';
import {liveChanged} from '../slices/live';
import type {Thunk} from '../state';
import {beginListening} from './sessionActions';

interface Remedies {
  /** Shows the system's prompt if the player has not answered it yet. */
  prompt?: boolean;
  /** Opens the system settings if the player has already refused. */
  openSettings?: boolean;
}

/** Listens if the microphone may be used, and otherwise shows the permission screen. */
export const listenOnceAllowed =
  ({prompt, openSettings}: Remedies): Thunk<Promise<void>> =>
  async (dispatch, getState, backstage) => {
    if (!getState().app.ready || backstage.pendingStart || backstage.running?.isListening) {
      return;
    }
    const thisStart = (backstage.pendingStart = {});
    const isWanted = () => backstage.pendingStart === thisStart;
    try {
      let access = await checkMicrophoneAccess();
      if (isWanted() && access !== 'granted') {
        dispatch(liveChanged({access, asking: true}));
      }
      const wasRefused = access === 'denied';
      if (isWanted() && access === 'undetermined' && prompt) {
        access = await requestMicrophoneAccess();
      }
      if (!isWanted()) {
        return;
      }
      dispatch(liveChanged({access}));
      // Android answers a prompt while the app is still in the background. `asking` then stays
      // set, and the return to the foreground comes here again.
      if (access === 'granted' && backstage.leftAtMs === null) {
        dispatch(liveChanged({asking: false}));
        dispatch(beginListening());
      } else if (wasRefused && openSettings && HAS_SYSTEM_SETTINGS) {
        backstage.pendingStart = null;
        await openSystemSettings();
      }
    } finally {
      if (isWanted()) {
        backstage.pendingStart = null;
      }
    }
  };

/** Start and Resume. */
export const startSession = () => listenOnceAllowed({prompt: true});

/** The permission screen's button. */
export const allowMicrophone = () => listenOnceAllowed({prompt: true, openSettings: true});

/** Leaving the permission screen gives up the Start that led there. */
export const dismissPermission = (): Thunk => (dispatch, getState, backstage) => {
  if (getState().live.asking) {
    backstage.pendingStart = null;
    dispatch(liveChanged({asking: false}));
  }
};

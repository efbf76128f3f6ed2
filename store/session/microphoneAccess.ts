import {
  checkMicrophoneAccess,
  HAS_SYSTEM_SETTINGS,
  openSystemSettings,
  requestMicrophoneAccess,
} from '../../device/permission';
import {retryStorage} from '../loading';
import {liveChanged, selectIsAsking, type Phase} from '../slices/live';
import type {Thunk} from '../state';
import {beginListening} from './sessionActions';

interface Remedies {
  /** Shows the system's prompt if the player has not answered it yet. */
  prompt?: boolean;
  /** Opens the system settings if the player has already refused. */
  openSettings?: boolean;
}

const STARTS_FROM: readonly Phase[] = ['idle', 'paused', 'asking'];

const giveUpStart = (): Thunk => (dispatch, getState) => {
  dispatch(liveChanged({phase: getState().live.session ? 'paused' : 'idle'}));
};

/**
 * Listens if the microphone may be used, and otherwise shows the permission screen. Each wait is
 * spent in one phase, and whatever ends that phase, such as Stop, cancels the rest.
 */
export const listenOnceAllowed =
  ({prompt, openSettings}: Remedies): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const {app, live} = getState();
    if (!app.ready || !STARTS_FROM.includes(live.phase)) {
      return;
    }
    let phase: Phase = live.phase === 'asking' ? 'asking' : 'checking';
    const isWanted = () => getState().live.phase === phase;
    dispatch(liveChanged({phase}));
    try {
      // The settings may be among what could not be read, and a session keeps its A for good.
      if (app.storageProblem && !live.session) {
        await dispatch(retryStorage());
      }
      let access = await checkMicrophoneAccess();
      const wasRefused = access === 'denied';
      if (isWanted() && access === 'undetermined' && prompt) {
        dispatch(liveChanged({phase: (phase = 'prompting'), access}));
        access = await requestMicrophoneAccess();
      }
      if (!isWanted()) {
        return;
      }
      // Android answers a prompt while the app is still in the background. The return to the
      // foreground then finds it asking, and comes here again.
      if (access === 'granted' && getState().app.leftAtMs === null) {
        dispatch(liveChanged({access}));
        dispatch(beginListening());
        return;
      }
      dispatch(liveChanged({phase: (phase = 'asking'), access}));
      if (wasRefused && openSettings && HAS_SYSTEM_SETTINGS) {
        await openSystemSettings();
      }
    } finally {
      if (isWanted() && phase !== 'asking') {
        dispatch(giveUpStart());
      }
    }
  };

/** Start and Resume. */
export const startSession = () => listenOnceAllowed({prompt: true});

/** The permission screen's button. */
export const allowMicrophone = () => listenOnceAllowed({prompt: true, openSettings: true});

/** Leaving the permission screen gives up the Start that led there. */
export const dismissPermission = (): Thunk => (dispatch, getState) => {
  if (selectIsAsking(getState())) {
    dispatch(giveUpStart());
  }
};

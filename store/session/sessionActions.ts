import uuid from 'react-native-uuid';
import {checkMicrophoneAccess} from '../../device/permission';
import {newSession, type Session} from '../../practice/sessions/session';
import {keyStillPlayed} from '../../practice/sessions/sessionKey';
import {notify, type CompletionCause} from '../events';
import {addSessions} from '../historyActions';
import {saveSession} from '../saving';
import {checkpointDropped, checkpointTaken} from '../slices/history';
import {isMicrophoneOn, liveChanged, liveEnded, type PauseReason} from '../slices/live';
import {nextStamp} from '../stamps';
import type {Thunk} from '../state';
import {RunningSession} from './RunningSession';

const MAX_AWAY_MS = 30 * 60 * 1000;

/** A session that is left paused for over half an hour is over. */
export const wasLeftTooLong = (leftAtMs: number): boolean => Date.now() - leftAtMs > MAX_AWAY_MS;

const endedAt = (session: Session, atMs: number): Session => ({
  ...session,
  state: 'completed',
  endedAt: new Date(atMs).toISOString(),
});

/** A session with no notes would be discarded after a kill, so it is not kept. */
export const checkpoint =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, {database, running}) => {
    const session = running?.writeNotes(database.notes);
    if (session?.noteCount === 0) {
      dispatch(checkpointDropped(session.id));
    } else if (session) {
      dispatch(checkpointTaken(endedAt(session, Date.now())));
      // A full disk is announced once, not every few seconds while the player plays.
      if (!getState().app.unsaved) {
        await dispatch(saveSession());
      }
    }
  };

/** Moves a session from its checkpoint into the history. The background then analyses it. */
export const moveToHistory =
  (session: Session, cause: CompletionCause): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    dispatch(addSessions([{...session, stamp: nextStamp(getState())}]));
    notify({kind: 'completed', sessionId: session.id, cause});
    await dispatch(saveSession());
  };

/** Turns the microphone off and clears Live, and saves nothing. */
export const discardSession = (): Thunk => (dispatch, _, services) => {
  services.running?.pause();
  services.running = null;
  dispatch(liveEnded());
};

export const completeSession =
  (cause: CompletionCause, atMs = Date.now()): Thunk<Promise<void>> =>
  async (dispatch, _, {database, running}) => {
    dispatch(discardSession());
    if (!running) {
      return;
    }
    const session = endedAt(running.writeNotes(database.notes), atMs);
    if (session.noteCount === 0) {
      dispatch(checkpointDropped(session.id));
      dispatch(liveChanged({key: session.key, label: session.label}));
      notify({kind: 'nothingHeard'});
    } else {
      await dispatch(moveToHistory(session, cause));
    }
  };

export const pauseFor =
  (pauseReason: PauseReason): Thunk<Promise<void>> =>
  async (dispatch, getState, {running}) => {
    if (running && isMicrophoneOn(getState().live.phase)) {
      running.pause();
      dispatch(liveChanged({...running.measured, phase: 'paused', pauseReason}));
      await dispatch(checkpoint());
    }
  };

const askAgain = (): Thunk<Promise<void>> => async dispatch => {
  dispatch(liveChanged({phase: 'asking', access: 'denied'}));
  if ((await checkMicrophoneAccess()) === 'undetermined') {
    dispatch(liveChanged({access: 'undetermined'}));
  }
};

/** Starts a session, or resumes the paused one. Microphone access must have been granted. */
export const beginListening = (): Thunk => (dispatch, getState, services) => {
  const {settings, live} = getState();
  const running = (services.running ??= new RunningSession({
    ...newSession(uuid.v4(), new Date(), settings),
    key: live.key,
    label: live.label,
  }));
  dispatch(liveChanged({...running.measured, phase: 'opening', pauseReason: null}));
  running.listen({
    onProgress: () => {
      const acceptedKey = keyStillPlayed(getState().live.acceptedKey, running.meter);
      dispatch(liveChanged({...running.measured, acceptedKey, phase: 'listening'}));
    },
    onCheckpointDue: () => dispatch(checkpoint()),
    onTimeLimit: () => dispatch(completeSession('timeLimit')),
    onInterrupted: reason => {
      dispatch(pauseFor(reason));
      if (reason === 'revoked') {
        dispatch(askAgain());
      }
    },
  });
};

export const pauseSession = () => pauseFor('user');
export const stopSession = () => completeSession('stop');

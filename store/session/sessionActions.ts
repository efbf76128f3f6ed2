import uuid from 'react-native-uuid';
import {checkMicrophoneAccess} from '../../device/permission';
import {newSession, type Session} from '../../practice/session';
import {addSession} from '../historyActions';
import {announce, type CompletionCause} from '../notices';
import {save, saveSession} from '../saving';
import {liveChanged, liveEnded, type PauseReason} from '../slices/live';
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

export const showRunning = (
  {session, recentNotes}: RunningSession,
  pauseReason: PauseReason | null = null,
) => liveChanged({session, recentNotes, pauseReason});

/** A session with no notes would be discarded after a kill, so it is never written. */
export const checkpoint =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, {database, running}) => {
    if (!running || running.session.noteCount === 0) {
      return;
    }
    running.writeNewNotes(database.notes);
    database.checkpoints.put(endedAt(running.session, Date.now()));
    // A full disk is announced once, not every few seconds while the player plays.
    await (getState().app.unsaved ? dispatch(save()) : dispatch(saveSession()));
  };

/** Moves a session from its checkpoint into the history. */
export const fileSession =
  (session: Session, cause: CompletionCause): Thunk<Promise<void>> =>
  async (dispatch, _, {database}) => {
    database.checkpoints.remove(session.id);
    const saving = dispatch(addSession(session));
    announce({kind: 'completed', sessionId: session.id, cause});
    await saving;
  };

/** Turns the microphone off and clears Live, and saves nothing. */
export const discardSession = (): Thunk => (dispatch, _, backstage) => {
  backstage.running?.pause();
  backstage.running = null;
  backstage.pendingStart = null;
  dispatch(liveEnded());
};

export const completeSession =
  (cause: CompletionCause, atMs = Date.now()): Thunk<Promise<void>> =>
  async (dispatch, _, {database, running}) => {
    dispatch(discardSession());
    if (running?.session.noteCount === 0) {
      announce({kind: 'nothingHeard'});
    } else if (running) {
      running.writeNewNotes(database.notes);
      await dispatch(fileSession(endedAt(running.session, atMs), cause));
    }
  };

export const pauseFor =
  (reason: PauseReason): Thunk<Promise<void>> =>
  async (dispatch, _, {running}) => {
    if (running?.isListening) {
      running.pause();
      dispatch(showRunning(running, reason));
      await dispatch(checkpoint());
    }
  };

const askAgain = (): Thunk<Promise<void>> => async dispatch => {
  dispatch(liveChanged({asking: true, access: 'denied'}));
  if ((await checkMicrophoneAccess()) === 'undetermined') {
    dispatch(liveChanged({access: 'undetermined'}));
  }
};

/** Starts a session, or resumes the paused one. Microphone access must have been granted. */
export const beginListening = (): Thunk => (dispatch, getState, backstage) => {
  const running = (backstage.running ??= new RunningSession(
    newSession(uuid.v4(), new Date(), getState().settings),
  ));
  running.listen({
    onProgress: () => dispatch(showRunning(running)),
    onCheckpointDue: () => dispatch(checkpoint()),
    onTimeLimit: () => dispatch(completeSession('timeLimit')),
    onInterrupted: reason => {
      dispatch(pauseFor(reason));
      if (reason === 'revoked') {
        dispatch(askAgain());
      }
    },
  });
  dispatch(showRunning(running));
};

export const pauseSession = () => pauseFor('user');
export const stopSession = () => completeSession('stop');

import type {Session} from '../../practice/sessions/session';
import type {CompletionCause} from '../events';
import {liveChanged} from '../slices/live';
import type {Thunk} from '../state';
import {RunningSession} from './RunningSession';
import {moveToHistory, wasLeftTooLong} from './sessionActions';

const hasExpired = ({endedAt, startedAt}: Session) =>
  wasLeftTooLong(Date.parse(endedAt ?? startedAt));

/**
 * After a kill, the session comes back paused. There are several only if an earlier launch could
 * not read one, and then it is the latest.
 */
export const resumeUnfinishedSession =
  (): Thunk<Promise<void>> => async (dispatch, getState, services) => {
    const {checkpoints} = getState().history;
    const session = checkpoints[checkpoints.length - 1];
    if (!session || hasExpired(session)) {
      return;
    }
    const {notes, damaged} = await services.database.notes.read(session);
    // Playing on would overwrite the notes that could not be read.
    if (!damaged) {
      const {key, label} = session;
      services.running = new RunningSession({...session, endedAt: null}, notes);
      const {measured} = services.running;
      dispatch(liveChanged({...measured, phase: 'paused', pauseReason: 'restored', key, label}));
    }
  };

/** Completes every session that was left and not resumed, as of its last checkpoint. */
export const completeUnfinishedSessions = (): Thunk<Promise<unknown>> => (dispatch, getState) => {
  const {history, live} = getState();
  const causeOf = (session: Session): CompletionCause =>
    hasExpired(session) ? 'leftPaused' : 'unreadable';
  return Promise.all(
    history.checkpoints
      .filter(({id}) => id !== live.session?.id)
      .map(session => dispatch(moveToHistory(session, causeOf(session)))),
  );
};

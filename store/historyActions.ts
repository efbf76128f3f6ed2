import {isSameKey, type Key} from '../practice/music/key';
import {tidyLabel} from '../practice/sessions/label';
import type {Session} from '../practice/sessions/session';
import {reopenGoalsMetBy, settleGoals} from './goalActions';
import {saveSession} from './saving';
import {analyseFirst} from './slices/analysis';
import {sessionsAdded, sessionsChanged} from './slices/history';
import type {RootState, Thunk} from './state';
import type {LoadedNotes} from './storage/NoteStore';

export const selectSession = (state: RootState, id: string): Session | undefined =>
  state.history.sessions.find(session => session.id === id);

/** Puts sessions into the history, in one transaction with the goals that they meet. */
export const addSessions =
  (sessions: Session[]): Thunk =>
  dispatch => {
    dispatch(sessionsAdded(sessions));
    dispatch(settleGoals(sessions));
  };

export const loadNotes =
  (id: string): Thunk<Promise<LoadedNotes>> =>
  async (_, getState, {database}) => {
    const session = selectSession(getState(), id);
    return session ? database.notes.read(session) : {notes: [], damaged: false};
  };

/** The background then analyses the session in that key. */
export const setSessionKey =
  (id: string, key: Key | null): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const session = selectSession(getState(), id);
    if (session && !isSameKey(session.key, key)) {
      dispatch(
        sessionsChanged([{...session, key, isScoreFinal: false, digest: null, pieces: null}]),
      );
      dispatch(analyseFirst(id));
      await dispatch(saveSession());
    }
  };

/** A label brings no key: "Scales" are in many, and a key can change the score. */
export const labelSession =
  (id: string, typed: string): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const session = selectSession(getState(), id);
    const label = tidyLabel(typed);
    if (session && session.label !== label) {
      dispatch(sessionsChanged([{...session, label}]));
      await dispatch(saveSession());
    }
  };

export const leaveOut =
  (id: string, leftOut: boolean): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const session = selectSession(getState(), id);
    if (session && session.leftOut !== leftOut) {
      dispatch(sessionsChanged([{...session, leftOut}]));
      dispatch(leftOut ? reopenGoalsMetBy(session) : settleGoals([session]));
      await dispatch(saveSession());
    }
  };

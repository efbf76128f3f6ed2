import {createSelector} from '@reduxjs/toolkit';
import type {HeardNote} from '../pitch';
import {concludeSession} from '../practice/sessions/conclude';
import type {Session} from '../practice/sessions/session';
import {digestFailed, sessionsChanged} from './slices/history';
import {isMicrophoneOn} from './slices/live';
import type {RootState, Thunk} from './state';

/** Lets the launch, or the Summary after a Stop, be drawn first. */
const START_AFTER_MS = 500;

/** Each round ends in one write and one redrawing of Trends. */
const ROUND_MS = 1000;
const MOST_PER_ROUND = 100;

/** The session with its digest. A fault in the reading must never cost the session itself. */
export function concluded(session: Session, notes: readonly HeardNote[]): Session {
  try {
    return concludeSession(session, notes);
  } catch (error) {
    console.error(error);
    return session;
  }
}

const selectUndigested = createSelector(
  [({history}: RootState) => history.sessions, ({history}: RootState) => history.undigestibleIds],
  (sessions, undigestibleIds) => {
    const given = new Set(undigestibleIds);
    return sessions.filter(({id, digest}) => !digest && !given.has(id));
  },
);

export const selectPendingDigests = (state: RootState): number => selectUndigested(state).length;

const mayDigest = ({app, history, live, backup}: RootState) =>
  history.loaded && backup.step === 'idle' && app.leftAtMs === null && !isMicrophoneOn(live.phase);

/** Newest first. The screen has its turn while each session's notes are being read. */
const digestRound =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, {database}) => {
    const endMs = Date.now() + ROUND_MS;
    const made = new Map<Session, Session>();
    for (const session of selectUndigested(getState()).slice(-MOST_PER_ROUND).reverse()) {
      const {notes, damaged} = await database.notes.read(session);
      if (!mayDigest(getState())) {
        break;
      }
      made.set(session, damaged ? session : concluded(session, notes));
      if (Date.now() > endMs) {
        break;
      }
    }
    // One that was changed or deleted meanwhile is left for another round.
    const results = getState().history.sessions.flatMap(session => made.get(session) ?? []);
    const digested = results.filter(({digest}) => digest);
    results.filter(({digest}) => !digest).forEach(({id}) => dispatch(digestFailed(id)));
    if (digested.length > 0) {
      dispatch(sessionsChanged(digested));
    }
  };

/** Gives a store subscriber that makes the missing digests whenever the app is at rest. */
export const digestInBackground = (): Thunk<() => void> => (dispatch, getState) => {
  let isBusy = false;
  const hasWork = () => mayDigest(getState()) && selectPendingDigests(getState()) > 0;

  async function work() {
    if (hasWork()) {
      await dispatch(digestRound());
    }
    isBusy = hasWork();
    if (isBusy) {
      setTimeout(work);
    }
  }

  return () => {
    if (!isBusy && hasWork()) {
      isBusy = true;
      setTimeout(work, START_AFTER_MS);
    }
  };
};

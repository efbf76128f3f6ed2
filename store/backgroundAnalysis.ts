import {createSelector} from '@reduxjs/toolkit';
import type {HeardNote} from '../pitch';
import {findPiece, tidyRepertoire} from '../practice/pieces';
import {conclusionOf} from '../practice/sessions/conclude';
import {awaitsAnalysis, recogniseSession} from '../practice/sessions/recogniseSession';
import type {Session} from '../practice/sessions/session';
import {Slicer, whenIdle} from './inSlices';
import {commitRepertoire} from './repertoire';
import {analysisFailed} from './slices/analysis';
import {selectUndoable} from './slices/history';
import {isMicrophoneOn} from './slices/live';
import type {RootState, Thunk} from './state';
import {notesOfBlocks} from './storage/NoteStore';

/** Each round ends in one write and one redrawing of Trends. */
const ROUND_MS = 1000;
const MOST_PER_ROUND = 100;

const selectPending = createSelector(
  [({history}: RootState) => history.sessions, ({analysis}: RootState) => analysis.failedIds],
  (sessions, failedIds) => {
    const pending = sessions.filter(awaitsAnalysis);
    const failed = new Set(failedIds);
    return failed.size > 0 ? pending.filter(({id}) => !failed.has(id)) : pending;
  },
);

/** How many sessions still lack their digest or their pieces. */
export const selectPendingDigests = (state: RootState): number => selectPending(state).length;

const isIdle = ({app, history, live, backup, analysis}: RootState) =>
  history.loaded &&
  backup.step === 'idle' &&
  analysis.editCount === 0 &&
  app.leftAtMs === null &&
  !isMicrophoneOn(live.phase);

/** Its digest and its pieces are on their way. */
export const selectIsBeingAnalysed = (state: RootState, sessionId: string): boolean =>
  isIdle(state) && selectPending(state).some(({id}) => id === sessionId);

/** The session that is being looked at, alone; or else the newest ones, newest first. */
function nextRound(state: RootState): Session[] {
  const pending = selectPending(state);
  const first = pending.find(({id}) => id === state.analysis.firstId);
  return first ? [first] : pending.slice(-MOST_PER_ROUND).reverse();
}

/** A session that is changed or deleted meanwhile is left for another round. */
const analyseRound =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, {database}) => {
    const slicer = new Slicer(whenIdle);
    const endMs = Date.now() + ROUND_MS;
    const {
      pieces: base,
      analysis: {firstId},
    } = getState();
    const isWanted = () => isIdle(getState()) && getState().pieces === base;
    const remade = new Map<Session, Session>();
    let repertoire = base;

    function* analysisOf(session: Session, notes: readonly HeardNote[]) {
      return database.hasUnreadPieces
        ? {...(yield* conclusionOf(session, notes)), repertoire}
        : yield* recogniseSession(repertoire, session, notes);
    }

    /** Gives false if the session can't be finished, because something can't be read. */
    async function analyse(session: Session) {
      const blocks = await database.notes.readBlocks(session);
      const loaded = await slicer.run(notesOfBlocks(blocks, session), isWanted);
      if (loaded?.damaged) {
        return false;
      }
      const done = loaded && (await slicer.run(analysisOf(session, loaded.notes), isWanted));
      if (done) {
        remade.set(session, done.session);
        repertoire = done.repertoire;
      }
      return !done || !awaitsAnalysis(done.session);
    }

    for (const session of nextRound(getState())) {
      // A fault in one session's analysis must not hold up the others.
      if (!(await analyse(session).catch(console.error))) {
        dispatch(analysisFailed(session.id));
      }
      if (!isWanted() || Date.now() > endMs || getState().analysis.firstId !== firstId) {
        break;
      }
    }
    if (remade.size > 0) {
      await dispatch(commitRepertoire(base, {repertoire, remade}, slicer));
    }
  };

/** Names pieces from labels, drops those that nothing holds, and gives whether it got that far. */
const tidy = (): Thunk<Promise<boolean>> => async (dispatch, getState) => {
  const slicer = new Slicer(whenIdle);
  const {pieces, history} = getState();
  const repertoire = await slicer.run(
    tidyRepertoire(pieces, selectUndoable(getState()).concat(history.sessions)),
    () => isIdle(getState()) && getState().history.sessions === history.sessions,
  );
  const isLost = (pieceId: string) => !findPiece(pieces, pieceId);
  return (
    repertoire !== null && dispatch(commitRepertoire(pieces, {repertoire, isStale: isLost}, slicer))
  );
};

/** Gives a store subscriber that makes the missing digests and pieces whenever the app is idle. */
export const analyseInBackground = (): Thunk<() => void> => (dispatch, getState) => {
  let isBusy = false;
  let tidied = getState().history;

  function nextJob() {
    const state = getState();
    const {history, app} = state;
    if (!isIdle(state)) {
      return null;
    }
    if (selectPendingDigests(state) > 0) {
      return () => dispatch(analyseRound());
    }
    const isTidy = history.sessions === tidied.sessions && history.deletions === tidied.deletions;
    // A page that is unread may hold a piece, or the only sessions of one.
    return isTidy || app.hasUnread
      ? null
      : async () => (tidied = (await dispatch(tidy())) ? history : tidied);
  }

  async function work() {
    try {
      await nextJob()?.();
    } finally {
      isBusy = false;
    }
    wake();
  }

  function wake() {
    if (!isBusy && nextJob()) {
      isBusy = true;
      setTimeout(work);
    }
  }
  return wake;
};

import {ascending} from 'd3-array';
import {tidyLabel} from '../practice/label';
import type {Session} from '../practice/session';
import {settleGoals} from './goalActions';
import {announce} from './notices';
import {save, saveSession} from './saving';
import {appChanged} from './slices/app';
import {historyChanged} from './slices/history';
import type {RootState, Thunk} from './state';
import type {Database} from './storage/Database';
import type {LoadedNotes, NoteOwner} from './storage/NoteStore';

/** Well past the time for which Undo is offered. */
const KEEP_DELETED_NOTES_MS = 60_000;

export const selectSession = (state: RootState, id: string): Session | undefined =>
  state.history.sessions.find(session => session.id === id);

const oldestFirst = (database: Database) =>
  database.sessions.all().sort((a, b) => ascending(a.startedAt, b.startedAt));

export const loadHistory =
  (): Thunk<Promise<void>> =>
  async (dispatch, _, {database}) => {
    await database.sessions.load();
    dispatch(historyChanged({loaded: true, sessions: oldestFirst(database)}));
    dispatch(appChanged({storageProblem: database.problem()}));
    await dispatch(settleGoals());
  };

/** Adds or replaces a completed session. The caller saves. */
const putSession =
  (session: Session): Thunk =>
  (dispatch, _, {database}) => {
    database.sessions.put(session);
    dispatch(historyChanged({sessions: oldestFirst(database)}));
  };

/** Saves a session into the history, in one transaction with the goals that it meets. */
export const addSession =
  (session: Session): Thunk<Promise<void>> =>
  async dispatch => {
    dispatch(putSession(session));
    await Promise.all([dispatch(settleGoals()), dispatch(saveSession())]);
  };

export const labelSession =
  (id: string, typed: string): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const session = selectSession(getState(), id);
    const label = tidyLabel(typed);
    if (session && session.label !== label) {
      dispatch(putSession({...session, label}));
      await dispatch(saveSession());
    }
  };

export const loadNotes =
  (id: string): Thunk<Promise<LoadedNotes>> =>
  async (_, getState, {database}) => {
    const session = selectSession(getState(), id);
    return session ? database.notes.read(session) : {notes: [], damaged: false};
  };

/** The entry in `deleted` goes last, so that the next launch finishes what a kill cuts short. */
export const removeDeletedNotes =
  (owner: NoteOwner): Thunk<Promise<void>> =>
  async (dispatch, _, {database, undoable}) => {
    undoable.delete(owner.id);
    database.notes.remove(owner);
    if (await dispatch(save())) {
      database.deleted.remove(owner.id);
      await dispatch(save());
    }
  };

export const deleteSession =
  (id: string): Thunk<Promise<void>> =>
  async (dispatch, getState, {database, undoable}) => {
    const session = selectSession(getState(), id);
    if (!session) {
      return;
    }
    database.sessions.remove(id);
    database.deleted.put({id, noteCount: session.noteCount});
    const timer = setTimeout(() => dispatch(removeDeletedNotes(session)), KEEP_DELETED_NOTES_MS);
    undoable.set(id, {session, timer});
    dispatch(historyChanged({sessions: oldestFirst(database)}));
    announce({kind: 'deleted', sessionId: id});
    await dispatch(saveSession());
  };

export const undoDelete =
  (id: string): Thunk<Promise<void>> =>
  async (dispatch, _, {database, undoable}) => {
    const deletion = undoable.get(id);
    if (!deletion) {
      return;
    }
    clearTimeout(deletion.timer);
    undoable.delete(id);
    database.deleted.remove(id);
    await dispatch(addSession(deletion.session));
  };

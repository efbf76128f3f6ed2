import {createAction, type Action} from '@reduxjs/toolkit';
import {bisector} from 'd3-array';
import type {LocalDay} from '../../practice/calendar/localDay';
import {oldestFirst, type Session} from '../../practice/sessions/session';
import type {Deletion} from '../storage/DeletedNotes';
import {allDeleted, recordsLoaded, repertoireChanged, withNewIds} from './shared';

interface HistoryState {
  /** Until then, `sessions` may be only a part of the history. */
  loaded: boolean;
  /** No session of a later day is still to be loaded. */
  lastUnreadDay: LocalDay;
  /** Completed sessions, oldest first. */
  sessions: Session[];
  /** Sessions that are not completed, as they stood at their last checkpoint. */
  checkpoints: Session[];
  deletions: Deletion[];
}

const initialState: HistoryState = {
  loaded: false,
  lastUnreadDay: Infinity,
  sessions: [],
  checkpoints: [],
  deletions: [],
};

export const batchLoaded = createAction<LocalDay>('history/batchLoaded');
export const historyLoaded = createAction('history/historyLoaded');
export const sessionsAdded = createAction<Session[]>('history/sessionsAdded');
export const sessionsChanged = createAction<Session[]>('history/sessionsChanged');
export const sessionsDeleted = createAction<Deletion[]>('history/sessionsDeleted');
export const deletionsFinished = createAction<Deletion[]>('history/deletionsFinished');
export const checkpointTaken = createAction<Session>('history/checkpointTaken');
export const checkpointDropped = createAction<string>('history/checkpointDropped');

/** Whether `sessions` has all from that day on. */
export const isLoadedFrom = (
  day: LocalDay,
  {loaded, lastUnreadDay}: Pick<HistoryState, 'loaded' | 'lastUnreadDay'>,
) => loaded || lastUnreadDay < day;

/** The deleted sessions that Undo would bring back. */
export const selectUndoable = (state: {history: HistoryState}): Session[] =>
  state.history.deletions.flatMap(({session}) => session ?? []);

/** The same list if none of its ids is among `gone`. */
function without<T extends {id: string}>(list: T[], gone: readonly {id: string}[]): T[] {
  const ids = new Set(gone.map(({id}) => id));
  return list.some(({id}) => ids.has(id)) ? list.filter(({id}) => !ids.has(id)) : list;
}

const placeAmong = bisector(oldestFirst).right;

/** Sorts only the stretch of the history into which the new sessions fall. */
function merged(own: Session[], more: readonly Session[]): Session[] {
  const added = withNewIds(own, more).slice(own.length).sort(oldestFirst);
  if (added.length === 0) {
    return own;
  }
  const [from, to] = [placeAmong(own, added[0]), placeAmong(own, added[added.length - 1])];
  const stretch = from === to ? added : own.slice(from, to).concat(added).sort(oldestFirst);
  return own.slice(0, from).concat(stretch, own.slice(to));
}

/** Not a `createSlice`: Immer would walk and freeze every total of thousands of sessions. */
export function history(state = initialState, action: Action): HistoryState {
  const {sessions, checkpoints, deletions} = state;
  if (recordsLoaded.match(action)) {
    return {
      ...state,
      sessions: merged(sessions, action.payload.sessions),
      checkpoints: withNewIds(checkpoints, action.payload.checkpoints),
      deletions: withNewIds(deletions, action.payload.deletions),
    };
  }
  if (batchLoaded.match(action)) {
    return {...state, lastUnreadDay: action.payload};
  }
  if (historyLoaded.match(action)) {
    return {...state, loaded: true};
  }
  if (sessionsAdded.match(action)) {
    return {
      ...state,
      sessions: merged(sessions, action.payload),
      checkpoints: without(checkpoints, action.payload),
      deletions: without(deletions, action.payload),
    };
  }
  if (sessionsChanged.match(action)) {
    const changed = new Map(action.payload.map(session => [session.id, session]));
    return {...state, sessions: sessions.map(session => changed.get(session.id) ?? session)};
  }
  if (sessionsDeleted.match(action) && action.payload.length > 0) {
    return {
      ...state,
      sessions: without(sessions, action.payload),
      checkpoints: without(checkpoints, action.payload),
      deletions: [...without(deletions, action.payload), ...action.payload],
    };
  }
  if (deletionsFinished.match(action)) {
    const finished = new Set(action.payload);
    return {...state, deletions: deletions.filter(deletion => !finished.has(deletion))};
  }
  if (checkpointTaken.match(action)) {
    return {...state, checkpoints: [...without(checkpoints, [action.payload]), action.payload]};
  }
  if (checkpointDropped.match(action)) {
    return {...state, checkpoints: without(checkpoints, [{id: action.payload}])};
  }
  if (repertoireChanged.match(action)) {
    return {...state, sessions: action.payload.sessions};
  }
  return allDeleted.match(action) ? {...initialState, loaded: true} : state;
}

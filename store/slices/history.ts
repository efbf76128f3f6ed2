import {createAction, type Action} from '@reduxjs/toolkit';
import type {Session} from '../../practice/session';

interface HistoryState {
  /** Until then, `sessions` may be only a part of the history. */
  loaded: boolean;
  /** Completed sessions, oldest first. */
  sessions: Session[];
}

const initialState: HistoryState = {loaded: false, sessions: []};

export const historyChanged = createAction<Partial<HistoryState>>('history/historyChanged');

/** Not a `createSlice`: Immer would walk and freeze every total of thousands of sessions. */
export const history = (state = initialState, action: Action): HistoryState =>
  historyChanged.match(action) ? {...state, ...action.payload} : state;

import {
  combineReducers,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {Session} from '../practice/session';
import type {RunningSession} from './session/RunningSession';
import {app} from './slices/app';
import {goals} from './slices/goals';
import {history} from './slices/history';
import {live} from './slices/live';
import {settings} from './slices/settings';
import type {Database} from './storage/Database';

export const reducer = combineReducers({app, settings, history, goals, live});

/** What the thunks share that no screen draws, and so is kept out of Redux. */
export interface Backstage {
  readonly database: Database;
  opening: Promise<void> | null;
  running: RunningSession | null;
  /** Stands for the one Start that waits for microphone access. Clearing it cancels that Start. */
  pendingStart: object | null;
  /** When the app went to the background, by the clock; null while it is in front. */
  leftAtMs: number | null;
  /** Deleted sessions that Undo can still bring back. */
  readonly undoable: Map<string, {session: Session; timer: ReturnType<typeof setTimeout>}>;
}

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, Backstage, UnknownAction>;
export type Thunk<Result = void> = ThunkAction<Result, RootState, Backstage, UnknownAction>;

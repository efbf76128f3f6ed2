import {
  combineReducers,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {IncomingFile} from '../device/backupFileTypes';
import type {RunningSession} from './session/RunningSession';
import {analysis} from './slices/analysis';
import {app} from './slices/app';
import {backup} from './slices/backup';
import {goals} from './slices/goals';
import {history} from './slices/history';
import {live} from './slices/live';
import {pieces} from './slices/pieces';
import {settings} from './slices/settings';
import type {Database, Records} from './storage/Database';

export const reducer = combineReducers({
  app,
  settings,
  history,
  pieces,
  analysis,
  goals,
  live,
  backup,
});

/** What the thunks work with that is not data, and so is kept out of Redux. */
export interface Services {
  readonly database: Database;
  /** Resolves once the history has loaded. */
  opening: Promise<void> | null;
  running: RunningSession | null;
  pickedBackup?: IncomingFile;
  undoTimer?: ReturnType<typeof setTimeout>;
}

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type Thunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;

/** The part of the state that is stored. */
export const recordsOf = (state: RootState): Records => ({
  settings: state.settings,
  goals: state.goals,
  sessions: state.history.sessions,
  pieces: state.pieces,
  checkpoints: state.history.checkpoints,
  deletions: state.history.deletions,
});

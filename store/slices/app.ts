import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {StorageProblem} from '../storage/Database';

interface AppState {
  /** Settings, goals and an interrupted session are loaded. The history may not be. */
  ready: boolean;
  storageProblem: StorageProblem | null;
  /** A write failed, and some changes exist only in memory. */
  unsaved: boolean;
}

const initialState: AppState = {ready: false, storageProblem: null, unsaved: false};

export const {
  reducer: app,
  actions: {appChanged},
} = createSlice({
  name: 'app',
  initialState,
  reducers: {
    appChanged: (state, {payload}: PayloadAction<Partial<AppState>>) => {
      Object.assign(state, payload);
    },
  },
});

import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {DEFAULT_SETTINGS, type Settings} from '../../practice/sessions/settings';
import {allDeleted, recordsLoaded} from './shared';

export const {
  reducer: settings,
  actions: {settingsChanged},
} = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (state, {payload}: PayloadAction<Partial<Settings>>) => {
      Object.assign(state, payload);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(recordsLoaded, (state, {payload}) => {
        Object.assign(state, payload.settings);
      })
      .addCase(allDeleted, () => DEFAULT_SETTINGS),
});

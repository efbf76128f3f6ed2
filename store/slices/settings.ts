import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {DEFAULT_SETTINGS, type Settings} from '../../practice/settings';

export const {
  reducer: settings,
  actions: {settingsReplaced},
} = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {settingsReplaced: (_, {payload}: PayloadAction<Settings>) => payload},
});

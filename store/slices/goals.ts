import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Goal} from '../../practice/goal';

/** Oldest first. */
const initialState: Goal[] = [];

export const {
  reducer: goals,
  actions: {goalsReplaced},
} = createSlice({
  name: 'goals',
  initialState,
  reducers: {goalsReplaced: (_, {payload}: PayloadAction<Goal[]>) => payload},
});

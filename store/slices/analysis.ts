import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {allDeleted} from './shared';

interface AnalysisState {
  /** Sessions that could not be analysed in this launch. */
  failedIds: string[];
  /** The session that goes ahead of the newest ones. */
  firstId: string | null;
  /** How many of the player's changes to pieces are under way. The background waits for them. */
  editCount: number;
}

const initialState: AnalysisState = {failedIds: [], firstId: null, editCount: 0};

export const {
  reducer: analysis,
  actions: {analyseFirst, analysisFailed, failuresForgotten, editsCounted},
} = createSlice({
  name: 'analysis',
  initialState,
  reducers: {
    analyseFirst: (state, {payload}: PayloadAction<string>) => {
      state.firstId = payload;
    },
    analysisFailed: (state, {payload}: PayloadAction<string>) => {
      state.failedIds.push(payload);
    },
    failuresForgotten: state => {
      state.failedIds = [];
    },
    editsCounted: (state, {payload}: PayloadAction<1 | -1>) => {
      state.editCount += payload;
    },
  },
  extraReducers: builder => builder.addCase(allDeleted, state => ({...state, failedIds: []})),
});

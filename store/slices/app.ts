import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {localDayOf, type LocalDay} from '../../practice/calendar/localDay';
import type {StorageProblem} from '../storage/Database';
import {allDeleted} from './shared';

export type StorageNotice = StorageProblem | 'unsaved';

interface AppState {
  /** Settings, goals and an interrupted session are loaded. The history may not be. */
  ready: boolean;
  today: LocalDay;
  /** When the app went to the background, by the clock; null while it is in front. */
  leftAtMs: number | null;
  storageProblem: StorageProblem | null;
  /** Something stored has not been read, though it may be intact. */
  hasUnread: boolean;
  /** A write failed, and some changes exist only in memory. */
  unsaved: boolean;
  /** Each is forgotten once it no longer holds, so that the next time is told again. */
  dismissed: StorageNotice[];
}

const initialState = (): AppState => ({
  ready: false,
  today: localDayOf(new Date()),
  leftAtMs: null,
  storageProblem: null,
  hasUnread: true,
  unsaved: false,
  dismissed: [],
});

/** Most pressing first. A store that takes no writes at all already explains what is unsaved. */
function noticesOf({storageProblem, unsaved}: AppState): StorageNotice[] {
  const takesWrites = storageProblem === null || storageProblem === 'damaged';
  return [
    ...(unsaved && takesWrites ? (['unsaved'] as const) : []),
    ...(storageProblem ? [storageProblem] : []),
  ];
}

export const selectStorageNotice = ({app: state}: {app: AppState}): StorageNotice | null =>
  noticesOf(state).find(notice => !state.dismissed.includes(notice)) ?? null;

export const {
  reducer: app,
  actions: {appChanged, dismissStorageNotice},
} = createSlice({
  name: 'app',
  initialState,
  reducers: {
    appChanged: (state, {payload}: PayloadAction<Partial<AppState>>) => {
      Object.assign(state, payload);
      state.dismissed = state.dismissed.filter(notice => noticesOf(state).includes(notice));
    },
    dismissStorageNotice: (state, {payload}: PayloadAction<StorageNotice>) => {
      state.dismissed.push(payload);
    },
  },
  extraReducers: builder =>
    builder.addCase(allDeleted, state => ({
      ...state,
      storageProblem: null,
      hasUnread: false,
      unsaved: false,
      dismissed: [],
    })),
});

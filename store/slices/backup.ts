import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {BackupFault} from '../backup/BackupError';
import type {BackupContents} from '../backup/checkBackup';
import {allDeleted} from './shared';

export type BackupStep =
  'idle' | 'saving' | 'handingOver' | 'checking' | 'confirming' | 'restoring';

export interface BackupOutcome {
  kind: 'saved' | 'savedInPart' | 'restored' | 'stopped' | Exclude<BackupFault, 'cancelled'>;
  /** Present once a restore has begun. */
  added?: {sessionCount: number; goalCount: number};
}

export interface PickedBackup extends BackupContents {
  /** The sessions that this device lacks. */
  newSessionCount: number;
}

interface BackupState {
  step: BackupStep;
  percent: number;
  isCancelled: boolean;
  /** What the picked file holds. */
  contents: PickedBackup | null;
  /** How the last save or restore ended, unless the player backed out. */
  outcome: BackupOutcome | null;
}

const initialState: BackupState = {
  step: 'idle',
  percent: 0,
  isCancelled: false,
  contents: null,
  outcome: null,
};

export const {
  reducer: backup,
  actions: {backupMoved, backupEnded, dismissBackupOutcome},
} = createSlice({
  name: 'backup',
  initialState,
  reducers: {
    backupMoved: (state, {payload}: PayloadAction<Partial<BackupState>>) => {
      Object.assign(state, payload);
    },
    backupEnded: (_, {payload}: PayloadAction<BackupOutcome | null>) => ({
      ...initialState,
      outcome: payload,
    }),
    dismissBackupOutcome: state => {
      state.outcome = null;
    },
  },
  extraReducers: builder => builder.addCase(allDeleted, () => initialState),
});

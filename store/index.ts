export {cancelBackup, openBackup, restoreBackup, saveBackup} from './backup/backupActions';
export {selectIsBackupDue} from './backup/isBackupDue';
export {createAppStore} from './createAppStore';
export {deleteAllData, deleteSession, endUndo, selectUndoCount, undoDelete} from './deleteActions';
export {selectIsBeingAnalysed, selectPendingDigests} from './backgroundAnalysis';
export {subscribeToNotices, subscribeToReadings} from './events';
export {
  addGoal,
  archiveGoal,
  deleteGoal,
  editGoal,
  reopenGoal,
  selectGoalsMetBy,
  unarchiveGoal,
} from './goalActions';
export {labelSession, leaveOut, loadNotes, selectSession, setSessionKey} from './historyActions';
export {useAppDispatch, useAppSelector} from './hooks';
export {retryStorage} from './loading';
export {openApp} from './openApp';
export {joinPieces, renamePiece, splitPiece} from './pieceActions';
export {allowMicrophone, dismissPermission, startSession} from './session/microphoneAccess';
export {acceptKey, chooseKey, retuneRunning, runningMeter} from './session/runningTerms';
export {pauseSession, stopSession} from './session/sessionActions';
export {changeSettings} from './settingsActions';
export {analyseFirst} from './slices/analysis';
export {dismissStorageNotice, selectStorageNotice} from './slices/app';
export {dismissBackupOutcome} from './slices/backup';
export {isLoadedFrom} from './slices/history';
export {RECENT_NOTE_COUNT, selectIsAsking, selectLiveKey} from './slices/live';
export {selectPieces} from './slices/pieces';

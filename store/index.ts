export {createAppStore} from './createAppStore';
export {
  addGoal,
  archiveGoal,
  deleteGoal,
  editGoal,
  selectGoalsMetBy,
  settleGoals,
  unarchiveGoal,
} from './goalActions';
export {deleteSession, labelSession, loadNotes, selectSession, undoDelete} from './historyActions';
export {useAppDispatch, useAppSelector} from './hooks';
export {subscribeToNotices} from './notices';
export {openApp} from './openApp';
export {subscribeToReadings} from './readings';
export {save} from './saving';
export {allowMicrophone, dismissPermission, startSession} from './session/microphoneAccess';
export {pauseSession, stopSession} from './session/sessionActions';
export {changeSettings, deleteAllData} from './settingsActions';

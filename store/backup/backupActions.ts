import {formatISO} from 'date-fns/formatISO';
import {createOutgoingFile, pickIncomingFile} from '../../device/backupFile';
import {endUndo} from '../deleteActions';
import {retryStorage} from '../loading';
import {changeSettings} from '../settingsActions';
import {
  backupEnded,
  backupMoved,
  dismissBackupOutcome,
  type BackupOutcome,
  type BackupStep,
} from '../slices/backup';
import type {RootState, Thunk} from '../state';
import {BackupError, type BackupFault} from './BackupError';
import type {OnProgress} from './progress';
import {mergeBackup} from './mergeBackup';
import {checkBackup} from './checkBackup';
import {writeBackup} from './writeBackup';

/** Enters a step, and gives the callback that shows its progress and heeds Cancel. */
const begin =
  (step: BackupStep): Thunk<OnProgress> =>
  (dispatch, getState) => {
    dispatch(backupMoved({step, percent: 0, outcome: null}));
    return fraction => {
      const percent = Math.floor(100 * fraction);
      if (getState().backup.isCancelled) {
        throw new BackupError('cancelled');
      }
      if (percent !== getState().backup.percent) {
        dispatch(backupMoved({percent}));
      }
    };
  };

/** Waits for the whole history, and gives whether everything in memory is on disk. */
const openStorage = (): Thunk<Promise<boolean>> => async (dispatch, getState) => {
  const isSaved = await dispatch(retryStorage());
  const {storageProblem} = getState().app;
  if (storageProblem === 'newerVersion' || storageProblem === 'unavailable') {
    throw new BackupError('storageClosed');
  }
  return isSaved;
};

const faultOf = (error: unknown, otherwise: BackupFault): BackupOutcome | null => {
  const fault = error instanceof BackupError ? error.fault : otherwise;
  return fault === 'cancelled' ? null : {kind: fault};
};

const isFree = ({backup, live}: RootState) => backup.step === 'idle' && !live.session;

export const saveBackup =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, {database}) => {
    if (!isFree(getState())) {
      return;
    }
    const onProgress = dispatch(begin('saving'));
    let file;
    try {
      await dispatch(openStorage());
      const day = formatISO(new Date(), {representation: 'date'});
      file = await createOutgoingFile(`violin-intonation-${day}.backup`);
      const {settings, goals, pieces, history, app} = getState();
      const records = {settings, goals, pieces, sessions: history.sessions};
      const {isWhole} = await writeBackup(records, database.notes, file, onProgress);
      dispatch(backupMoved({step: 'handingOver'}));
      if (!(await file.handOver())) {
        throw new BackupError('cancelled');
      }
      dispatch(changeSettings({lastBackupAt: new Date().toISOString()}));
      dispatch(backupEnded({kind: isWhole && !app.storageProblem ? 'saved' : 'savedInPart'}));
    } catch (error) {
      await file?.discard().catch(() => {});
      dispatch(backupEnded(faultOf(error, 'notSaved')));
    }
  };

const endRestore =
  (outcome: BackupOutcome | null): Thunk<Promise<void>> =>
  async (dispatch, _, services) => {
    const {pickedBackup} = services;
    services.pickedBackup = undefined;
    await pickedBackup?.close().catch(() => {});
    dispatch(backupEnded(outcome));
  };

/** Lets the player pick a file, checks all of it, and shows what it holds. Nothing is changed. */
export const openBackup = (): Thunk<Promise<void>> => async (dispatch, getState, services) => {
  if (!isFree(getState())) {
    return;
  }
  dispatch(dismissBackupOutcome());
  try {
    const file = await pickIncomingFile();
    if (!file || !isFree(getState())) {
      return;
    }
    services.pickedBackup = file;
    const onProgress = dispatch(begin('checking'));
    await dispatch(openStorage());
    const ownIds = new Set(getState().history.sessions.map(({id}) => id));
    let newSessionCount = 0;
    const checked = await checkBackup(
      file,
      ({id}) => (newSessionCount += ownIds.has(id) ? 0 : 1),
      onProgress,
    );
    onProgress(1);
    dispatch(backupMoved({step: 'confirming', contents: {...checked.contents, newSessionCount}}));
  } catch (error) {
    await dispatch(endRestore(faultOf(error, 'unreadable')));
  }
};

export const restoreBackup =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, {pickedBackup}) => {
    if (!pickedBackup || getState().backup.step !== 'confirming') {
      return;
    }
    const onProgress = dispatch(begin('restoring'));
    const before = getState();
    const added = () => ({
      sessionCount: getState().history.sessions.length - before.history.sessions.length,
      goalCount: getState().goals.length - before.goals.length,
    });
    try {
      dispatch(endUndo());
      if (!(await dispatch(openStorage()))) {
        throw new BackupError('storageFull');
      }
      await dispatch(mergeBackup(pickedBackup, onProgress));
      await dispatch(endRestore({kind: 'restored', added: added()}));
    } catch (error) {
      const {kind} = faultOf(error, 'unreadable') ?? {kind: 'stopped' as const};
      await dispatch(endRestore({kind, added: added()}));
    }
  };

/** Work in hand ends at its next session. What a restore has added by then stays. */
export const cancelBackup = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  const {step} = getState().backup;
  if (step === 'confirming') {
    await dispatch(endRestore(null));
  } else if (step !== 'idle') {
    dispatch(backupMoved({isCancelled: true}));
  }
};

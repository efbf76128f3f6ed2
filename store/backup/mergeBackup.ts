import type {IncomingFile} from '../../device/backupFileTypes';
import type {Session} from '../../practice/session';
import {DEFAULT_SETTINGS} from '../../practice/settings';
import {settleGoals} from '../goalActions';
import {save} from '../saving';
import {goalsReplaced} from '../slices/goals';
import {sessionsAdded, sessionsDeleted} from '../slices/history';
import {settingsChanged} from '../slices/settings';
import {withNewIds} from '../slices/shared';
import type {Thunk} from '../state';
import {blockCountOf, type NoteBlocks} from '../storage/NoteStore';
import {changedSettings} from '../storage/settingsFormat';
import {BackupError, type OnProgress} from './BackupError';
import {readBackup} from './readBackup';

/** About 3 MB of notes. */
const BLOCKS_PER_TRANSACTION = 100;

type Arrival = {session: Session; blocks: NoteBlocks};

/** Each session comes with its notes or not at all, and a batch that fails holds up no later save. */
const addBatch =
  (batch: Arrival[]): Thunk<Promise<void>> =>
  async (dispatch, _, {database}) => {
    batch.forEach(({session, blocks}) => database.notes.writeBlocks(session, blocks));
    dispatch(sessionsAdded(batch.map(({session}) => session)));
    if (!(await dispatch(save()))) {
      dispatch(sessionsDeleted(batch.map(({session: {id, noteCount}}) => ({id, noteCount}))));
      await dispatch(save());
      throw new BackupError('storageFull');
    }
  };

/**
 * Adds what the device lacks, from a file that has been checked: sessions and goals by their ids,
 * notes that are damaged here, and the settings that the player has not changed here.
 */
export const mergeBackup =
  (file: IncomingFile, onProgress: OnProgress): Thunk<Promise<void>> =>
  async (dispatch, getState, {database}) => {
    const own = new Map(getState().history.sessions.map(session => [session.id, session]));
    const batch: Arrival[] = [];
    let blockCount = 0;

    async function take(session: Session, blocks: NoteBlocks) {
      const here = own.get(session.id);
      if (!here) {
        batch.push({session, blocks});
        blockCount += blockCountOf(session.noteCount);
      } else if (here.noteCount === session.noteCount) {
        blockCount += await database.notes.repair(here, blocks);
      }
      if (blockCount >= BLOCKS_PER_TRANSACTION) {
        blockCount = 0;
        await dispatch(addBatch(batch.splice(0)));
      }
    }

    try {
      const {settings, goals} = await readBackup(file, take, onProgress);
      await dispatch(addBatch(batch));
      const chosenHere = changedSettings(getState().settings, DEFAULT_SETTINGS);
      const {lastBackupAt} = getState().settings;
      dispatch(settingsChanged({...settings, ...chosenHere, lastBackupAt}));
      dispatch(goalsReplaced(withNewIds(getState().goals, goals)));
    } finally {
      dispatch(settleGoals(getState().history.sessions));
    }
    if (!(await dispatch(save()))) {
      throw new BackupError('storageFull');
    }
  };

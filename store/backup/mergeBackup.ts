import type {IncomingFile} from '../../device/backupFileTypes';
import type {Session} from '../../practice/sessions/session';
import {DEFAULT_SETTINGS} from '../../practice/sessions/settings';
import {passOverSessionsAhead, settleGoals} from '../goalActions';
import {save} from '../saving';
import {goalsReplaced} from '../slices/goals';
import {sessionsAdded, sessionsDeleted} from '../slices/history';
import {settingsChanged} from '../slices/settings';
import {withNewIds} from '../slices/shared';
import type {Thunk} from '../state';
import {finalDeletion} from '../storage/DeletedNotes';
import type {NoteBlocks} from '../storage/NoteStore';
import {changedSettings} from '../storage/settingsFormat';
import {BackupError} from './BackupError';
import type {OnProgress} from './progress';
import {readBackup} from './readBackup';

/** A page's worth, so that each is written once or twice. */
const SESSIONS_PER_BATCH = 100;

/**
 * Adds what the device lacks, from a file that has been checked: sessions and goals by their ids,
 * notes that are damaged here, and the settings that the player has not changed here.
 */
export const mergeBackup =
  (file: IncomingFile, onProgress: OnProgress): Thunk<Promise<void>> =>
  async (dispatch, getState, {database}) => {
    const own = new Map(getState().history.sessions.map(session => [session.id, session]));
    /** Sessions whose notes are written, and which are not yet saved in the history. */
    let arriving: Session[] = [];

    async function saveOrFail() {
      if (!(await dispatch(save()))) {
        throw new BackupError('storageFull');
      }
    }

    async function addArrived() {
      dispatch(passOverSessionsAhead(arriving));
      dispatch(sessionsAdded(arriving));
      await saveOrFail();
      arriving = [];
    }

    async function take(session: Session, blocks: NoteBlocks) {
      const here = own.get(session.id);
      if (!here) {
        arriving.push(session);
        database.notes.writeBlocks(session, blocks);
        dispatch(sessionsDeleted([{...finalDeletion(session), isArriving: true}]));
      } else if (here.noteCount === session.noteCount) {
        await database.notes.repair(here, blocks);
      }
      await (arriving.length < SESSIONS_PER_BATCH ? saveOrFail() : addArrived());
    }

    try {
      const {settings, goals} = await readBackup(file, take, onProgress);
      await addArrived();
      const chosenHere = changedSettings(getState().settings, DEFAULT_SETTINGS);
      const {lastBackupAt} = getState().settings;
      dispatch(settingsChanged({...settings, ...chosenHere, lastBackupAt}));
      dispatch(goalsReplaced(withNewIds(getState().goals, goals)));
    } finally {
      // What did not fit is taken back, so that it holds up no later save.
      dispatch(sessionsDeleted(arriving.map(finalDeletion)));
      dispatch(settleGoals(getState().history.sessions));
      await dispatch(save());
    }
    await saveOrFail();
  };

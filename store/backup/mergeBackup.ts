import type {IncomingFile} from '../../device/backupFileTypes';
import {mergeRepertoires, type Repertoire} from '../../practice/pieces';
import {isStaleOn, withCurrentPieces} from '../../practice/sessions/recogniseSession';
import type {Session} from '../../practice/sessions/session';
import {DEFAULT_SETTINGS, type Settings} from '../../practice/sessions/settings';
import {passOverSessionsAhead, settleGoalsOnHistory} from '../goalActions';
import {Slicer} from '../inSlices';
import {commitRepertoire} from '../repertoire';
import {save} from '../saving';
import {failuresForgotten} from '../slices/analysis';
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
import {readBackup, type OpenBackup} from './readBackup';

/** Each batch redraws the screens that show the history. */
const SESSIONS_PER_BATCH = 100;

/**
 * A device without sessions takes every setting, and the file is its last backup. Any other keeps
 * those that score, even at their defaults, and those that its player changed.
 */
function settingsAfter({settings, savedAt}: OpenBackup, own: Settings, isFresh: boolean) {
  const {toleranceCents, a4Hz, temperament, lastBackupAt} = own;
  const kept = {toleranceCents, a4Hz, temperament, lastBackupAt};
  return isFresh
    ? {...settings, lastBackupAt: savedAt}
    : {...settings, ...changedSettings(own, DEFAULT_SETTINGS), ...kept};
}

const mergePieces =
  (restored: Repertoire, slicer: Slicer): Thunk<Promise<Repertoire>> =>
  async (dispatch, getState) => {
    const own = getState().pieces;
    const repertoire = await slicer.run(mergeRepertoires(own, restored));
    const change = {repertoire, isStale: isStaleOn(own, repertoire)};
    const isStored = await dispatch(commitRepertoire(own, change, slicer));
    return isStored ? repertoire : dispatch(mergePieces(restored, slicer));
  };

/**
 * Adds what the device lacks, from a file that has been checked: sessions and goals by their ids,
 * pieces with their names, notes that are damaged here, and settings.
 */
export const mergeBackup =
  (file: IncomingFile, onProgress: OnProgress): Thunk<Promise<void>> =>
  async (dispatch, getState, {database}) => {
    const slicer = new Slicer();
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
      const backup = await readBackup(file, slicer);
      // First, so that a fresh device has them even if the restore takes two attempts.
      dispatch(settingsChanged(settingsAfter(backup, getState().settings, own.size === 0)));
      const merged = await dispatch(mergePieces(backup.pieces, slicer));
      const isStale = isStaleOn(backup.pieces, merged);
      await backup.readSessions(
        (session, blocks) => take(withCurrentPieces(session, merged, isStale), blocks),
        onProgress,
      );
      await addArrived();
      dispatch(goalsReplaced(withNewIds(getState().goals, backup.goals)));
    } finally {
      // What did not fit is taken back, so that it holds up no later save.
      dispatch(sessionsDeleted(arriving.map(finalDeletion)));
      // Notes that could not be read may have been repaired.
      dispatch(failuresForgotten());
      await dispatch(settleGoalsOnHistory());
      await dispatch(save());
    }
    await saveOrFail();
  };

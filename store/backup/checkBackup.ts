import type {IncomingFile} from '../../device/backupFileTypes';
import type {LocalDay} from '../../practice/calendar/localDay';
import type {Repertoire} from '../../practice/pieces';
import {Slicer} from '../inSlices';
import {rowsOfBlock} from '../storage/NoteStore';
import type {OnProgress} from './progress';
import {readBackup, requireIntact, type OnSession} from './readBackup';

export interface BackupContents {
  savedAt: string;
  sessionCount: number;
  goalCount: number;
  /** Null if there are no sessions. */
  days: {first: LocalDay; last: LocalDay} | null;
}

/** Checks all of a backup, down to each note, and keeps none of its sessions. */
export async function checkBackup(
  file: IncomingFile,
  onSession: OnSession,
  onProgress: OnProgress,
): Promise<{contents: BackupContents; pieces: Repertoire}> {
  const slicer = new Slicer();
  const ids = new Set<string>();
  const days = {first: Infinity, last: -Infinity};
  const {savedAt, goals, pieces, readSessions} = await readBackup(file, slicer);
  await readSessions(async (session, blocks) => {
    requireIntact(!ids.has(session.id));
    for (const [block, text] of blocks.entries()) {
      requireIntact(text === null || rowsOfBlock(text, block, session));
      await slicer.pause();
    }
    ids.add(session.id);
    days.first = Math.min(days.first, session.localDay);
    days.last = Math.max(days.last, session.localDay);
    onSession(session, blocks);
  }, onProgress);
  const counts = {sessionCount: ids.size, goalCount: goals.length};
  return {contents: {savedAt, ...counts, days: ids.size > 0 ? days : null}, pieces};
}

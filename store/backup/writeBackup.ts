import type {OutgoingFile} from '../../device/backupFileTypes';
import type {Records} from '../storage/Database';
import {blockCountOf, rowsOfBlock, type NoteStore} from '../storage/NoteStore';
import {goalFormat} from '../storage/recordFormat';
import {sessionFormat} from '../storage/sessionFormat';
import {SCHEMA_VERSION, versioned} from '../storage/upgrades';
import {BackupError} from './BackupError';
import type {OnProgress} from './progress';
import {APP_MARK, MOST_FILE_BYTES, MOST_RECORDS, type Header} from './backupFormat';
import {createLineWriter} from './gzipLines';

/** One session's notes are in memory at a time. Gives whether all of them could be read. */
export async function writeBackup(
  {settings, goals, sessions}: Pick<Records, 'settings' | 'goals' | 'sessions'>,
  notes: NoteStore,
  file: Pick<OutgoingFile, 'append'>,
  onProgress: OnProgress,
): Promise<{isWhole: boolean}> {
  const write = createLineWriter(file);
  const header: Header = {
    app: APP_MARK,
    schemaVersion: SCHEMA_VERSION,
    savedAt: new Date().toISOString(),
    goalCount: goals.length,
    sessionCount: sessions.length,
  };
  const records = [header, versioned(settings), ...goals.map(goalFormat.pack)];
  await write(records.map(record => JSON.stringify(record)));

  const blockCount = sessions.reduce((sum, {noteCount}) => sum + blockCountOf(noteCount), 0);
  let blocksDone = 0;
  let isWhole = true;
  for (const session of sessions) {
    const blocks = (await notes.readBlocks(session)).map((text, block) =>
      text && rowsOfBlock(text, block, session) ? text.replace(/\n/g, '') : 'null',
    );
    isWhole &&= !blocks.includes('null');
    const sizeBytes = await write([JSON.stringify(sessionFormat.pack(session)), ...blocks]);
    // A file that could not be restored is no backup.
    if (sizeBytes > MOST_FILE_BYTES || goals.length + sessions.length > MOST_RECORDS) {
      throw new BackupError('oversized');
    }
    onProgress((blocksDone += blocks.length) / blockCount);
  }
  await write([], true);
  return {isWhole};
}

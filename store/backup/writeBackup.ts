import type {OutgoingFile} from '../../device/backupFileTypes';
import {Slicer} from '../inSlices';
import type {Records} from '../storage/Database';
import {blockCountOf, rowsOfBlock, type NoteStore} from '../storage/NoteStore';
import {goalFormat, pieceFormat} from '../storage/recordFormat';
import {sessionFormat} from '../storage/sessionFormat';
import {SCHEMA_VERSION, versioned} from '../storage/upgrades';
import {BackupError} from './BackupError';
import type {OnProgress} from './progress';
import {APP_MARK, MOST_RECORDS, type Header} from './backupFormat';
import {LineWriter} from './LineWriter';

/** Stored JSON may hold line breaks. It seldom does, and a regular expression is slow on Hermes. */
const onOneLine = (json: string) =>
  json.includes('\n') || json.includes('\r') ? json.replace(/[\r\n]/g, '') : json;

/** One session's notes are in memory at a time. Gives whether all of them could be read. */
export async function writeBackup(
  {settings, goals, pieces, sessions}: Pick<Records, 'settings' | 'goals' | 'pieces' | 'sessions'>,
  notes: NoteStore,
  file: Pick<OutgoingFile, 'append'>,
  onProgress: OnProgress,
): Promise<{isWhole: boolean}> {
  if (Math.max(goals.length + sessions.length, pieces.length) > MOST_RECORDS) {
    throw new BackupError('oversized');
  }
  const slicer = new Slicer();
  const lines = new LineWriter(file);
  const write = (line: string) => lines.write(line).then(() => slicer.pause());
  const header: Header = {
    app: APP_MARK,
    schemaVersion: SCHEMA_VERSION,
    savedAt: new Date().toISOString(),
    goalCount: goals.length,
    pieceCount: pieces.length,
    sessionCount: sessions.length,
  };
  const records = [
    header,
    versioned(settings),
    ...goals.map(goalFormat.pack),
    ...pieces.map(pieceFormat.pack),
  ];
  for (const record of records) {
    await write(JSON.stringify(record));
  }

  const blockCount = sessions.reduce((sum, {noteCount}) => sum + blockCountOf(noteCount), 0);
  let blocksDone = 0;
  let isWhole = true;
  for (const session of sessions) {
    await write(JSON.stringify(sessionFormat.pack(session)));
    const blocks = await notes.readBlocks(session);
    for (const [block, text] of blocks.entries()) {
      const isIntact = text !== null && rowsOfBlock(text, block, session) !== null;
      isWhole &&= isIntact;
      await write(isIntact ? onOneLine(text) : 'null');
    }
    onProgress((blocksDone += blocks.length) / blockCount);
  }
  await lines.finish();
  return {isWhole};
}

import * as v from 'valibot';
import type {IncomingFile} from '../../device/backupFileTypes';
import type {Goal} from '../../practice/goals/goal';
import type {LocalDay} from '../../practice/calendar/localDay';
import type {Session} from '../../practice/sessions/session';
import type {Settings} from '../../practice/sessions/settings';
import {parseJson} from '../storage/JsonStore';
import {blockCountOf, rowsOfBlock, type NoteBlocks} from '../storage/NoteStore';
import {goalFormat} from '../storage/recordFormat';
import {sessionFormat} from '../storage/sessionFormat';
import {unpackSettings} from '../storage/settingsFormat';
import {isFromNewerVersion, isStored} from '../storage/upgrades';
import {BackupError} from './BackupError';
import type {OnProgress} from './progress';
import {APP_MARK, headerSchema, MOST_FILE_BYTES, MOST_RECORDS, type Header} from './backupFormat';
import {fromUtf8, LineReader} from './gzipLines';

function recordIn(line: string): unknown {
  try {
    return parseJson(fromUtf8(line));
  } catch {
    return undefined;
  }
}

function sound<Value>(value: Value | null | false): Value {
  if (!value) {
    throw new BackupError('damaged');
  }
  return value;
}

async function readHeader(lines: LineReader) {
  // A gzip file of any other kind may have no lines at all.
  const line = await lines.next().catch((error: BackupError) => {
    if (error.fault === 'cutOff' || error.fault === 'unreadable') {
      throw error;
    }
  });
  const stored = recordIn(line ?? '');
  if (!isStored(stored) || stored.app !== APP_MARK) {
    throw new BackupError('foreign');
  }
  if (isFromNewerVersion(stored)) {
    throw new BackupError('newer');
  }
  const header = sound<Header>(v.is(headerSchema, stored) && stored);
  if (header.goalCount + header.sessionCount > MOST_RECORDS) {
    throw new BackupError('oversized');
  }
  return header;
}

/**
 * Goes through a backup, and gives each session to `onSession`. Every record passes the same
 * upgrades and checks as in the database. Throws a `BackupError` at the first fault.
 */
export async function readBackup(
  file: IncomingFile,
  onSession: (session: Session, blocks: NoteBlocks) => void | Promise<void>,
  onProgress: OnProgress,
): Promise<{savedAt: string; settings: Partial<Settings>; goals: Goal[]}> {
  if (file.sizeBytes > MOST_FILE_BYTES) {
    throw new BackupError('oversized');
  }
  const lines = new LineReader(file);
  async function nextLine() {
    const line = await lines.next();
    if (line === null) {
      throw new BackupError('cutOff');
    }
    return line;
  }

  const {savedAt, goalCount, sessionCount} = await readHeader(lines);
  const settings = unpackSettings(recordIn(await nextLine()));
  sound(!settings.damaged);
  const goals: Goal[] = [];
  while (goals.length < goalCount) {
    goals.push(sound(goalFormat.unpack(recordIn(await nextLine()))));
  }
  for (let count = 0; count < sessionCount; count++) {
    const session = sound(sessionFormat.unpack(recordIn(await nextLine())));
    // With a colon, its notes could take the keys of another session's.
    sound(!session.id.includes(':'));
    const blocks: NoteBlocks = [];
    while (blocks.length < blockCountOf(session.noteCount)) {
      const line = await nextLine();
      blocks.push(line === 'null' ? null : line);
    }
    await onSession(session, blocks);
    onProgress(lines.fraction);
  }
  sound((await lines.next()) === null);
  return {savedAt, settings: settings.fields, goals};
}

export interface BackupContents {
  savedAt: string;
  sessionCount: number;
  /** The sessions that this device lacks. */
  newSessionCount: number;
  goalCount: number;
  /** Null if there are no sessions. */
  days: {first: LocalDay; last: LocalDay} | null;
}

/** Checks all of a backup, down to each note, and keeps none of it. */
export async function checkBackup(
  file: IncomingFile,
  onSession: (session: Session, blocks: NoteBlocks) => void,
  onProgress: OnProgress,
): Promise<Omit<BackupContents, 'newSessionCount'>> {
  const ids = new Set<string>();
  const days = {first: Infinity, last: -Infinity};
  const {savedAt, goals} = await readBackup(
    file,
    (session, blocks) => {
      sound(!ids.has(session.id));
      sound(blocks.every((text, block) => text === null || rowsOfBlock(text, block, session)));
      ids.add(session.id);
      onSession(session, blocks);
      days.first = Math.min(days.first, session.localDay);
      days.last = Math.max(days.last, session.localDay);
    },
    onProgress,
  );
  return {
    savedAt,
    sessionCount: ids.size,
    goalCount: goals.length,
    days: ids.size > 0 ? days : null,
  };
}

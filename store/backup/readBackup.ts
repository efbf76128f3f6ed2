import * as v from 'valibot';
import type {IncomingFile} from '../../device/backupFileTypes';
import type {Goal} from '../../practice/goals/goal';
import type {Repertoire} from '../../practice/pieces';
import type {Session} from '../../practice/sessions/session';
import type {Settings} from '../../practice/sessions/settings';
import {Slicer} from '../inSlices';
import {parseJson} from '../storage/JsonStore';
import {blockCountOf, type NoteBlocks} from '../storage/NoteStore';
import {goalFormat, pieceFormat, type RecordFormat} from '../storage/recordFormat';
import {sessionFormat} from '../storage/sessionFormat';
import {unpackSettings} from '../storage/settingsFormat';
import {isFromNewerVersion, isStored} from '../storage/upgrades';
import {BackupError, type BackupFault} from './BackupError';
import type {OnProgress} from './progress';
import {APP_MARK, headerSchema, MOST_FILE_BYTES, MOST_RECORDS, type Header} from './backupFormat';
import {fromUtf8, LineReader} from './LineReader';

function recordIn(line: string): unknown {
  try {
    return parseJson(fromUtf8(line));
  } catch {
    return undefined;
  }
}

/** Refuses the file as damaged if a check failed or a value is missing. */
export function requireIntact<Value>(value: Value | null | false): Value {
  if (!value) {
    throw new BackupError('damaged');
  }
  return value;
}

const isOverlong = (error: unknown) => error instanceof BackupError && error.fault === 'oversized';

/** No backup has an overlong line, so its size is not the cause. */
const overlongAs = (fault: BackupFault) => (error: unknown) => {
  throw isOverlong(error) ? new BackupError(fault) : error;
};

/** A gzip that is spoilt at its start gives itself away within so many lines. */
const LINES_TO_TELL_DAMAGE = 2000;

/** Whether a file without the app's header was never a backup, or has lost it. */
async function faultOfHeaderless(firstLine: string, lines: LineReader): Promise<BackupFault> {
  if (firstLine.includes(`"app":"${APP_MARK}"`) || firstLine.includes('"goalCount":')) {
    return 'damaged';
  }
  const slicer = new Slicer();
  try {
    for (let count = 0; count < LINES_TO_TELL_DAMAGE && (await lines.next()); count++) {
      await slicer.pause();
    }
    return 'foreign';
  } catch (error) {
    return isOverlong(error) ? 'foreign' : 'damaged';
  }
}

async function readHeader(lines: LineReader) {
  const line = await lines.next().catch(overlongAs('foreign'));
  const stored = recordIn(line ?? '');
  if (!isStored(stored) || stored.app !== APP_MARK) {
    throw new BackupError(await faultOfHeaderless(line ?? '', lines));
  }
  if (isFromNewerVersion(stored)) {
    throw new BackupError('newer');
  }
  const header = requireIntact<Header>(v.is(headerSchema, stored) && stored);
  if (Math.max(header.goalCount + header.sessionCount, header.pieceCount ?? 0) > MOST_RECORDS) {
    throw new BackupError('oversized');
  }
  return header;
}

export type OnSession = (session: Session, blocks: NoteBlocks) => unknown;

export interface OpenBackup {
  savedAt: string;
  settings: Partial<Settings>;
  goals: Goal[];
  pieces: Repertoire;
  /** Goes through the rest of the file, a session at a time. */
  readSessions(onSession: OnSession, onProgress: OnProgress): Promise<void>;
}

/**
 * Reads all that comes before the sessions. Every record passes the same upgrades and checks as in
 * the database. Throws a `BackupError` at the first fault.
 */
export async function readBackup(file: IncomingFile, slicer: Slicer): Promise<OpenBackup> {
  if (file.sizeBytes > MOST_FILE_BYTES) {
    throw new BackupError('oversized');
  }
  const lines = new LineReader(file);
  const {savedAt, goalCount, pieceCount = 0, sessionCount} = await readHeader(lines);
  const readAhead = () => lines.next().catch(overlongAs('damaged'));
  let ahead = await readAhead();

  async function nextLine() {
    await slicer.pause();
    const line = ahead;
    ahead = line && (await readAhead());
    // An unpacked file has no mark at its end, so only its last line shows that it was cut.
    if (line === null || (ahead === null && parseJson(line) === undefined)) {
      throw new BackupError('cutOff');
    }
    return line;
  }

  const nextRecord = async <T>(format: RecordFormat<T>) =>
    requireIntact(format.unpack(recordIn(await nextLine())));

  async function nextRecords<T extends {id: string}>(format: RecordFormat<T>, count: number) {
    const records: T[] = [];
    while (records.length < count) {
      records.push(await nextRecord(format));
    }
    requireIntact(new Set(records.map(({id}) => id)).size === count);
    return records;
  }

  async function readSessions(onSession: OnSession, onProgress: OnProgress) {
    for (let count = 0; count < sessionCount; count++) {
      const session = await nextRecord(sessionFormat);
      // With a colon, its notes could take the keys of another session's.
      requireIntact(!session.id.includes(':'));
      const blocks: NoteBlocks = [];
      while (blocks.length < blockCountOf(session.noteCount)) {
        const line = await nextLine();
        blocks.push(line === 'null' ? null : line);
      }
      await onSession(session, blocks);
      onProgress(lines.fraction);
    }
    requireIntact(ahead === null);
  }

  const settings = unpackSettings(recordIn(await nextLine()));
  requireIntact(!settings.damaged);
  const goals = await nextRecords(goalFormat, goalCount);
  const pieces = await nextRecords(pieceFormat, pieceCount);
  return {savedAt, settings: settings.fields, goals, pieces, readSessions};
}

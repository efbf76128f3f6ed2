import {open} from 'node:fs/promises';
import type {IncomingFile} from '../device/backupFileTypes';
import {oldestFirst, type Session} from '../practice/sessions/session';
import {finish} from '../practice/steps';
import {BackupError, type BackupFault} from '../store/backup/BackupError';
import {checkBackup} from '../store/backup/checkBackup';
import {notesOfBlocks, type NoteBlocks} from '../store/storage/NoteStore';
import {Refusal} from './refusal';
import {sizeOfUsableFile} from './usableFile';

const CAUSES: Partial<Record<BackupFault, string>> = {
  foreign: 'is not a backup from this app; use the file that "Save a backup" made',
  archive: 'is a zip or another archive; unpack it, and use the backup inside',
  cutOff: 'is cut off: its end is missing; copy or download it again',
  damaged: 'is a damaged backup; copy it again',
  newer: 'is from a newer version of the app; update this command',
  oversized: 'is too large: a backup holds at most 2 GB, and 50,000 sessions and goals',
};

async function withFile<Result>(path: string, work: (file: IncomingFile) => Promise<Result>) {
  const sizeBytes = await sizeOfUsableFile(path, 'backup');
  const handle = await open(path);
  async function read(position: number, length: number) {
    const {buffer, bytesRead} = await handle.read(Buffer.alloc(length), {position});
    return buffer.subarray(0, bytesRead);
  }
  const close = () => handle.close();
  try {
    return await work({sizeBytes, read, close});
  } catch (error) {
    throw error instanceof BackupError
      ? new Refusal(CAUSES[error.fault] ?? "can't be read")
      : error;
  } finally {
    await close();
  }
}

export type LoadedBackup = Awaited<ReturnType<typeof loadBackup>>;

/** Checks a backup as a restore does. Its notes stay packed until they are asked for. */
export async function loadBackup(path: string) {
  const sessions: Session[] = [];
  const blocksById = new Map<string, NoteBlocks>();
  const {pieces} = await withFile(path, file =>
    checkBackup(
      file,
      (session, blocks) => {
        sessions.push(session);
        blocksById.set(session.id, blocks);
      },
      () => {},
    ),
  );
  return {
    pieces,
    sessions: sessions.sort(oldestFirst),
    notesOf: (session: Session) => finish(notesOfBlocks(blocksById.get(session.id) ?? [], session)),
  };
}

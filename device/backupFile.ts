import {
  appendFile,
  CachesDirectoryPath,
  exists,
  mkdir,
  moveFile,
  read,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import {toByteArray} from 'base64-js';
import {AppState} from 'react-native';
import type {IncomingFile, OutgoingFile} from './backupFileTypes';
import {latin1Of} from './latin1';

// Hermes has it, but React Native's types do not. Base64 in JavaScript took a quarter of a backup's time.
declare const btoa: (latin1: string) => string;

const FOLDER = `${CachesDirectoryPath}/backup`;

export async function removeWorkingFiles(): Promise<void> {
  if (await exists(FOLDER)) {
    await unlink(FOLDER);
  }
}

async function freshPath(name: string) {
  await removeWorkingFiles();
  await mkdir(FOLDER);
  return `${FOLDER}/${name}`;
}

function nullIfCancelled(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}

/** Android lets no app open a screen from the background, and the picker would never answer. */
const inForeground = () =>
  new Promise<void>(resolve => {
    const check = () => {
      if (AppState.currentState !== 'background') {
        subscription.remove();
        resolve();
      }
    };
    const subscription = AppState.addEventListener('change', check);
    check();
  });

export async function createOutgoingFile(name: string): Promise<OutgoingFile> {
  const path = await freshPath(name);
  return {
    append: bytes => appendFile(path, btoa(latin1Of(bytes)), 'base64'),
    // Not the share sheet: on Android that can't tell a save from a cancel.
    async handOver() {
      await inForeground();
      const saved = await saveDocuments({
        sourceUris: [encodeURI(`file://${path}`)],
        fileName: name,
        mimeType: 'application/octet-stream',
        copy: true,
      }).catch(nullIfCancelled);
      // Android reports a copy that failed here, without rejecting.
      if (saved?.[0].error) {
        throw new Error(saved[0].error);
      }
      return saved !== null;
    },
    discard: removeWorkingFiles,
  };
}

/** A mail program's or a cloud's file may not allow seeking, so it is read from a copy. */
async function copyOf(uri: string) {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'picked'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  const copyPath = decodeURIComponent(copy.localUri).replace('file://', '');
  const path = await freshPath('picked');
  await moveFile(copyPath, path);
  return path;
}

/** Any file may be picked, whatever its name. Gives null if the player picked none. */
export async function pickIncomingFile(): Promise<IncomingFile | null> {
  const picked = await pick().catch(nullIfCancelled);
  if (!picked) {
    return null;
  }
  const [{uri, size}] = picked;
  // Copied only when it is first needed, so that an oversized file is refused at once.
  let copying: Promise<string> | undefined;
  const path = () => (copying ??= copyOf(uri));
  return {
    sizeBytes: size || (await stat(await path())).size,
    read: async (position, length) =>
      toByteArray(await read(await path(), length, position, 'base64')),
    close: removeWorkingFiles,
  };
}

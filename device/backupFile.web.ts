import type {IncomingFile, OutgoingFile} from './backupFileTypes';

/** In the origin's private file system, so that a backup of any size never lies in memory. */
const WORKING_FILE = 'backup';

/** The browser reads a download later, so its file is removed only by the next need. */
export async function removeWorkingFiles(): Promise<void> {
  const folder = await navigator.storage.getDirectory();
  await folder.getFileHandle(WORKING_FILE, {create: true});
  await folder.removeEntry(WORKING_FILE);
}

export async function createOutgoingFile(name: string): Promise<OutgoingFile> {
  await removeWorkingFiles();
  const folder = await navigator.storage.getDirectory();
  const handle = await folder.getFileHandle(WORKING_FILE, {create: true});
  const stream = await handle.createWritable();
  return {
    append: bytes => stream.write(bytes),
    async handOver() {
      await stream.close();
      const file = new Blob([await handle.getFile()], {type: 'application/octet-stream'});
      const href = URL.createObjectURL(file);
      Object.assign(document.createElement('a'), {href, download: name}).click();
      return true;
    },
    discard: () => stream.abort().finally(removeWorkingFiles),
  };
}

/** Any file may be picked, whatever its name. Gives null if the player picked none. */
export async function pickIncomingFile(): Promise<IncomingFile | null> {
  // Safari drops the events of an input that is not in the page.
  const input = Object.assign(document.createElement('input'), {type: 'file', hidden: true});
  document.body.append(input);
  await new Promise(resolve => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  input.remove();
  const file = input.files?.[0];
  return file
    ? {
        sizeBytes: file.size,
        read: async (position, length) =>
          new Uint8Array(await file.slice(position, position + length).arrayBuffer()),
        close: async () => {},
      }
    : null;
}

import {CustomSource} from 'mediabunny';
import {access, constants, open, stat} from 'node:fs/promises';
import {getSystemErrorMap} from 'node:util';
import {Refusal} from './refusal';

const RIFF_SIZE_FIELD = {start: 4, end: 8};

async function sizeOfUsableFile(path: string): Promise<number> {
  const file = await access(path, constants.R_OK)
    .then(() => stat(path))
    .catch(({errno = 0, message}: NodeJS.ErrnoException) => {
      throw new Refusal(getSystemErrorMap().get(errno)?.[1] ?? message);
    });
  if (!file.isFile()) {
    throw new Refusal(
      file.isDirectory()
        ? 'is a folder, not a WAV file'
        : 'is a pipe or a device; save the sound as a WAV file first',
    );
  }
  if (file.size === 0) {
    throw new Refusal('is empty');
  }
  return file.size;
}

/** Opens a file for the decoder. It stays open until the decoder's input is disposed of. */
export async function openWavSource(path: string): Promise<CustomSource> {
  const size = await sizeOfUsableFile(path);
  const file = await open(path);

  async function read(start: number, end: number): Promise<Uint8Array> {
    const bytes = Buffer.alloc(end - start);
    await file.read(bytes, {position: start});
    if (start === 0) {
      // The decoder takes such a file, but reads its samples the wrong way round.
      if (bytes.toString('latin1', 0, RIFF_SIZE_FIELD.start) === 'RIFX') {
        throw new Refusal('is big-endian (RIFX); convert it to an ordinary WAV file first');
      }
      // A recorder that was cut off leaves any size here. Given 0, the decoder trusts the file's.
      bytes.subarray(RIFF_SIZE_FIELD.start, RIFF_SIZE_FIELD.end).fill(0);
    }
    return bytes;
  }

  return new CustomSource({
    getSize: () => size,
    read,
    dispose: () => file.close(),
    prefetchProfile: 'fileSystem',
  });
}

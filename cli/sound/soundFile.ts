import audioType from 'audio-type';
import {CustomSource} from 'mediabunny';
import {open} from 'node:fs/promises';
import {Refusal} from '../refusal';
import {sizeOfUsableFile} from '../usableFile';

/** Enough to tell every format by its first bytes. */
const START_BYTES = 4096;
const RIFF_SIZE_FIELD = {start: 4, end: 8};

/** Where an AIFF's COMM chunk gives the bits of a sample. */
const AIFF_SAMPLE_BITS_AT = 14;

/** The decoders take these, but read their samples the wrong way round, or with the wrong sign. */
function misreadKindOf(
  firstBytes: Buffer,
  magic: string,
  format: string | undefined,
): string | null {
  if (magic === 'RIFX') {
    return 'big-endian (RIFX)';
  }
  const common = format === 'aiff' ? firstBytes.indexOf('COMM') : -1;
  return common >= 0 && firstBytes[common + AIFF_SAMPLE_BITS_AT + 1] === 8 ? 'an 8-bit AIFF' : null;
}

export type SoundFile = Awaited<ReturnType<typeof openSoundFile>>;

/** Its `format` goes by its content, whatever its name says. */
export async function openSoundFile(path: string) {
  const size = await sizeOfUsableFile(path, 'sound');
  const file = await open(path);

  async function readBytes(start: number, end: number): Promise<Buffer> {
    const bytes = Buffer.alloc(end - start);
    await file.read(bytes, {position: start});
    return bytes;
  }

  const firstBytes = await readBytes(0, START_BYTES);
  const magic = firstBytes.toString('latin1', 0, RIFF_SIZE_FIELD.start);
  const format = magic === 'RF64' ? 'wav' : audioType(firstBytes);
  const misread = misreadKindOf(firstBytes, magic, format);
  if (misread) {
    await file.close();
    throw new Refusal(`is ${misread}; convert it to an ordinary WAV file first`);
  }

  async function read(start: number, end: number): Promise<Uint8Array> {
    const bytes = await readBytes(start, end);
    if (start === 0 && format === 'wav') {
      // A recorder that was cut off leaves any size here. Given 0, Mediabunny trusts the file's.
      bytes.subarray(RIFF_SIZE_FIELD.start, RIFF_SIZE_FIELD.end).fill(0);
    }
    return bytes;
  }

  return {
    format,
    size,
    source: new CustomSource({getSize: () => size, read, prefetchProfile: 'fileSystem'}),
    stream: (chunkBytes: number) =>
      file.createReadStream({start: 0, highWaterMark: chunkBytes, autoClose: false}),
    close: () => file.close(),
  };
}

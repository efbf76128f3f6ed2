import audioType from 'audio-type';
import {CustomSource, Input, type InputFormat} from 'mediabunny';
import {open} from 'node:fs/promises';
import {Refusal} from '../refusal';
import {sizeOfUsableFile} from '../usableFile';

/** Enough to tell every format by its first bytes. */
const START_BYTES = 4096;
const CHUNK_BYTES = 65_536;
const RIFF_SIZE_FIELD = {start: 4, end: 8};

/** Where an AIFF's COMM chunk gives the bits of a sample. */
const AIFF_SAMPLE_BITS_AT = 14;

/** Where a CAF's first chunk describes its sound. */
const CAF_AT = {codec: 28, packetBytes: 36, channels: 44, sampleBits: 48};
const CAF_CODECS = ['lpcm', 'alaw', 'ulaw', 'ima4'];

export const CONVERT_FIRST = 'convert it to an ordinary WAV file first';

function unreadKindOfCaf(header: Buffer): string | null {
  const codec = header.toString('latin1', CAF_AT.codec, CAF_AT.codec + 4);
  if (!CAF_CODECS.includes(codec)) {
    const name = codec.replace(/\W/g, '').toUpperCase();
    return name ? `a CAF with ${name} sound` : null;
  }
  const frameBits = header.readUInt32BE(CAF_AT.channels) * header.readUInt32BE(CAF_AT.sampleBits);
  const isPadded = codec === 'lpcm' && frameBits !== 8 * header.readUInt32BE(CAF_AT.packetBytes);
  return isPadded ? 'a CAF with padded samples' : null;
}

/** The decoders take most of these without a word, and make noise of them. */
function unreadKindOf(header: Buffer, magic: string, format: string | undefined): string | null {
  if (magic === 'RIFX') {
    return 'big-endian (RIFX)';
  }
  if (format === 'caf') {
    return unreadKindOfCaf(header);
  }
  const common = format === 'aiff' ? header.indexOf('COMM') : -1;
  return common >= 0 && header[common + AIFF_SAMPLE_BITS_AT + 1] === 8 ? 'an 8-bit AIFF' : null;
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
  const unreadKind = unreadKindOf(firstBytes, magic, format);
  if (unreadKind) {
    await file.close();
    throw new Refusal(`is ${unreadKind}; ${CONVERT_FIRST}`);
  }

  async function read(start: number, end: number): Promise<Uint8Array> {
    const bytes = await readBytes(start, end);
    if (start === 0 && format === 'wav') {
      // A recorder that was cut off leaves any size here. Given 0, Mediabunny trusts the file's.
      bytes.subarray(RIFF_SIZE_FIELD.start, RIFF_SIZE_FIELD.end).fill(0);
    }
    return bytes;
  }

  async function bytesAfter(marker: Buffer, length: number): Promise<Buffer | null> {
    for (let start = 0; start < size; start += CHUNK_BYTES) {
      const at = (await readBytes(start, start + CHUNK_BYTES + marker.length)).indexOf(marker);
      if (at >= 0) {
        const from = start + at + marker.length;
        return readBytes(from, from + length);
      }
    }
    return null;
  }

  let input: Input | undefined;

  function trackIn(formats: InputFormat[]) {
    const source = new CustomSource({getSize: () => size, read, prefetchProfile: 'fileSystem'});
    input = new Input({source, formats});
    return input.getPrimaryAudioTrack();
  }

  function close() {
    // Mediabunny reads ahead until it is told to stop.
    input?.dispose();
    return file.close();
  }

  return {
    format,
    bytesAfter,
    trackIn,
    stream: () => file.createReadStream({start: 0, highWaterMark: CHUNK_BYTES, autoClose: false}),
    close,
  };
}

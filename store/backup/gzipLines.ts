import {Deflate, Inflate, Z_BUF_ERROR, Z_HUFFMAN_ONLY, Z_SYNC_FLUSH} from 'pako';
import type {IncomingFile, OutgoingFile} from '../../device/backupFileTypes';
import {BackupError} from './BackupError';

const FILE_CHUNK_BYTES = 256 * 1024;

/** Unpacks to 16 MB at the very most. */
const INFLATE_STEP_BYTES = 16 * 1024;

/** Twice the longest block of notes. */
const MOST_LINE_LENGTH = 128 * 1024;

const GZIP_MAGIC = [0x1f, 0x8b];

export function createLineWriter(file: Pick<OutgoingFile, 'append'>) {
  // Measured numbers hardly repeat, so searching for repeats takes much time and saves little.
  const gzip = new Deflate({gzip: true, strategy: Z_HUFFMAN_ONLY, chunkSize: FILE_CHUNK_BYTES});
  const chunks: Uint8Array<ArrayBuffer>[] = [];
  gzip.onData = chunk => chunks.push(chunk);
  let sizeBytes = 0;

  /** Gives the file's size so far. */
  return async (lines: readonly string[], isLast = false): Promise<number> => {
    gzip.push(lines.map(line => `${line}\n`).join(''), isLast);
    for (const chunk of chunks.splice(0)) {
      await file.append(chunk);
      sizeBytes += chunk.length;
    }
    return sizeBytes;
  };
}

/** Hermes has no `TextDecoder`. Lines are read a byte to a character, which is right for numbers. */
export const fromUtf8 = (line: string): string => decodeURIComponent(escape(line));

/** Hands out a gzipped file's lines, holding only a few at a time. Gzip's checksum is verified. */
export class LineReader {
  private readonly gunzip = new Inflate({chunkSize: 32 * 1024});
  private unpacked: string[] = [];
  private nextIndex = 0;
  private unfinished = '';
  private bytes: Uint8Array = new Uint8Array(0);
  private position = 0;

  constructor(private readonly file: IncomingFile) {
    this.gunzip.onData = chunk => {
      const lines = (this.unfinished + Reflect.apply(String.fromCharCode, null, chunk)).split('\n');
      this.unfinished = lines.pop() ?? '';
      this.unpacked = this.unpacked.concat(lines);
    };
  }

  get fraction(): number {
    return this.position / this.file.sizeBytes;
  }

  /** Gives null after the last line of a file that is whole. */
  async next(): Promise<string | null> {
    while (this.nextIndex === this.unpacked.length) {
      const {ended, err} = this.gunzip;
      if (this.unfinished.length > MOST_LINE_LENGTH) {
        throw new BackupError('oversized');
      }
      if (ended && (err || this.unfinished)) {
        throw new BackupError(err === Z_BUF_ERROR ? 'cutOff' : 'damaged');
      }
      if (ended) {
        return null;
      }
      await this.unpackMore();
    }
    const line = this.unpacked[this.nextIndex++];
    if (line.length > MOST_LINE_LENGTH) {
      throw new BackupError('oversized');
    }
    return line;
  }

  private async unpackMore() {
    const length = Math.min(FILE_CHUNK_BYTES, this.file.sizeBytes - this.position);
    if (this.bytes.length === 0 && length > 0) {
      this.bytes = await this.file.read(this.position, length).catch(() => {
        throw new BackupError('unreadable');
      });
    }
    if (
      this.position === 0 &&
      this.bytes.subarray(0, 2).some((byte, i) => byte !== GZIP_MAGIC[i])
    ) {
      throw new BackupError('foreign');
    }
    const step = this.bytes.subarray(0, INFLATE_STEP_BYTES);
    this.bytes = this.bytes.subarray(step.length);
    this.position += step.length;
    this.unpacked = [];
    this.nextIndex = 0;
    this.gunzip.push(step, step.length === 0 || Z_SYNC_FLUSH);
  }
}

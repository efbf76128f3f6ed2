import {
  Deflate,
  Z_BUF_ERROR,
  Z_HUFFMAN_ONLY,
  Z_NO_FLUSH,
  Z_OK,
  Z_STREAM_END,
  zlibInflate,
  zlibInflateInit2,
  ZStream,
} from 'pako';
import type {IncomingFile, OutgoingFile} from '../../device/backupFileTypes';
import {BackupError} from './BackupError';

// Hermes has it, but React Native's types do not.
declare const TextEncoder: new () => {
  encodeInto(text: string, into: Uint8Array): {written: number};
};

const FILE_CHUNK_BYTES = 256 * 1024;

const UNPACKED_BYTES = 16 * 1024;

/** zlib's largest window, plus 16 for gzip's header and checksum. */
const GZIP_WINDOW_BITS = 15 + 16;

/** Twice the longest block of notes. */
const MOST_LINE_LENGTH = 128 * 1024;

const NEW_LINE = 0x0a;
const GZIP_FIRST_BYTE = 0x1f;

export function createLineWriter(file: Pick<OutgoingFile, 'append'>) {
  // Measured numbers hardly repeat, so searching for repeats takes much time and saves little.
  const gzip = new Deflate({gzip: true, strategy: Z_HUFFMAN_ONLY, chunkSize: FILE_CHUNK_BYTES});
  const chunks: Uint8Array<ArrayBuffer>[] = [];
  gzip.onData = chunk => chunks.push(chunk);
  const encoder = new TextEncoder();
  const bytes = new Uint8Array(2 * MOST_LINE_LENGTH);
  let sizeBytes = 0;

  /** Gives the file's size so far. */
  return async (lines: readonly string[], isLast = false): Promise<number> => {
    for (const line of lines) {
      const {written} = encoder.encodeInto(line, bytes);
      if (written > MOST_LINE_LENGTH) {
        throw new BackupError('oversized');
      }
      bytes[written] = NEW_LINE;
      gzip.push(bytes.subarray(0, written + 1));
    }
    if (isLast) {
      gzip.push(bytes.subarray(0, 0), true);
    }
    for (const chunk of chunks.splice(0)) {
      await file.append(chunk);
      sizeBytes += chunk.length;
    }
    return sizeBytes;
  };
}

/** Hermes has no `TextDecoder`. Lines are read a byte to a character, which is right for numbers. */
export const fromUtf8 = (line: string): string => decodeURIComponent(escape(line));

/**
 * Hands out a gzipped file's lines. It unpacks only as much as is asked for, into one buffer, so
 * memory stays small however far the file unpacks. Gzip's checksum is verified at the end.
 */
export class LineReader {
  private readonly gunzip = new ZStream();
  private lines: string[] = [];
  private unfinished = '';
  private position = 0;
  private status: number = Z_OK;

  constructor(private readonly file: IncomingFile) {
    zlibInflateInit2(this.gunzip, GZIP_WINDOW_BITS);
    this.gunzip.input = new Uint8Array(0);
    this.gunzip.output = new Uint8Array(UNPACKED_BYTES);
  }

  get fraction(): number {
    return this.gunzip.total_in / this.file.sizeBytes;
  }

  /** Gives null after the last line of a file that is whole. */
  async next(): Promise<string | null> {
    while (this.lines.length === 0 && this.status === Z_OK) {
      if (this.gunzip.avail_in === 0 && this.position < this.file.sizeBytes) {
        await this.readMore();
      }
      this.unpackMore();
    }
    if (this.lines.length === 0 && (this.status !== Z_STREAM_END || this.unfinished)) {
      throw new BackupError(this.status === Z_BUF_ERROR ? 'cutOff' : 'damaged');
    }
    return this.lines.shift() ?? null;
  }

  private async readMore() {
    const length = Math.min(FILE_CHUNK_BYTES, this.file.sizeBytes - this.position);
    const input = await this.file.read(this.position, length).catch(() => {
      throw new BackupError('unreadable');
    });
    if (this.position === 0 && input[0] !== GZIP_FIRST_BYTE) {
      throw new BackupError('foreign');
    }
    this.position += input.length;
    Object.assign(this.gunzip, {input, next_in: 0, avail_in: input.length});
  }

  private unpackMore() {
    const {gunzip} = this;
    gunzip.next_out = 0;
    gunzip.avail_out = UNPACKED_BYTES;
    this.status = zlibInflate(gunzip, Z_NO_FLUSH);
    const bytes = gunzip.output.subarray(0, gunzip.next_out);
    this.lines = Reflect.apply(String.fromCharCode, null, bytes).split('\n');
    this.lines[0] = this.unfinished + this.lines[0];
    if (this.lines[0].length > MOST_LINE_LENGTH) {
      throw new BackupError('oversized');
    }
    this.unfinished = this.lines.pop() ?? '';
  }
}

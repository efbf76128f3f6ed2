import {
  Z_BUF_ERROR,
  Z_NO_FLUSH,
  Z_OK,
  Z_STREAM_END,
  zlibInflate,
  zlibInflateInit2,
  ZStream,
} from 'pako';
import type {IncomingFile} from '../../device/backupFileTypes';
import {latin1Of} from '../../device/latin1';
import {BackupError} from './BackupError';
import {FILE_CHUNK_BYTES, MOST_LINE_BYTES} from './backupFormat';

const TEXT_CHUNK_BYTES = 16 * 1024;

/** zlib's largest window, plus 16 for gzip's header and checksum. */
const GZIP_WINDOW_BITS = 15 + 16;

const GZIP_FIRST_BYTE = 0x1f;

/** How zip, 7z, rar, a second gzip and tar begin, and at which byte. */
const ARCHIVE_SIGNATURES = [
  ['PK\x03\x04', 0],
  ['7z\xbc\xaf', 0],
  ['Rar!', 0],
  ['\x1f\x8b', 0],
  ['ustar\x00', 257],
  ['ustar  \x00', 257],
] as const;

const BYTE_ORDER_MARK = /^\xef\xbb\xbf/;

/** Lines are read a byte to a character. That is right for notes; any other line needs this. */
export const fromUtf8 = (line: string): string =>
  /[\x80-\xff]/.test(line) ? decodeURIComponent(escape(line)) : line;

/**
 * Hands out the lines of a file that is gzipped, or that some program has unpacked on its way. It
 * unpacks only as much as is asked for, so memory stays small however far the file unpacks.
 */
export class LineReader {
  private gunzip: ZStream | null = null;
  /** Bytes that have been read from the file, and not yet used. */
  private input: Uint8Array = new Uint8Array(0);
  private position = 0;
  private lines: string[] = [];
  private unfinished = '';
  private hasBegun = false;
  private end: 'whole' | 'cutOff' | 'damaged' | null = null;

  constructor(private readonly file: IncomingFile) {}

  get fraction(): number {
    return (this.position - this.input.length) / this.file.sizeBytes;
  }

  /** Passes over empty lines. Gives null after the last line, once gzip's checksum has held. */
  async next(): Promise<string | null> {
    while (this.lines.length === 0 && !this.end) {
      if (this.input.length === 0 && this.position < this.file.sizeBytes) {
        await this.readMore();
      }
      this.split(this.gunzip ? this.inflate(this.gunzip) : this.takePlain());
    }
    if (this.lines.length === 0 && this.end && this.end !== 'whole') {
      throw new BackupError(this.end);
    }
    return this.lines.shift() ?? null;
  }

  private async readMore() {
    const length = Math.min(FILE_CHUNK_BYTES, this.file.sizeBytes - this.position);
    this.input = await this.file.read(this.position, length).catch(() => {
      throw new BackupError('unreadable');
    });
    if (this.position === 0 && this.input[0] === GZIP_FIRST_BYTE) {
      this.gunzip = new ZStream();
      zlibInflateInit2(this.gunzip, GZIP_WINDOW_BITS);
      this.gunzip.output = new Uint8Array(TEXT_CHUNK_BYTES);
    }
    this.position += this.input.length;
  }

  private takePlain(): Uint8Array {
    const bytes = this.input.subarray(0, TEXT_CHUNK_BYTES);
    this.input = this.input.subarray(bytes.length);
    this.end = bytes.length > 0 ? null : this.position > 0 ? 'whole' : 'cutOff';
    return bytes;
  }

  private inflate(gunzip: ZStream): Uint8Array {
    const {input} = this;
    Object.assign(gunzip, {input, next_in: 0, avail_in: input.length});
    Object.assign(gunzip, {next_out: 0, avail_out: TEXT_CHUNK_BYTES});
    const status = zlibInflate(gunzip, Z_NO_FLUSH);
    this.input = input.subarray(gunzip.next_in);
    if (status !== Z_OK) {
      this.end = status === Z_STREAM_END ? 'whole' : status === Z_BUF_ERROR ? 'cutOff' : 'damaged';
    }
    return gunzip.output.subarray(0, gunzip.next_out);
  }

  private split(bytes: Uint8Array) {
    let text = latin1Of(bytes);
    if (!this.hasBegun) {
      if (ARCHIVE_SIGNATURES.some(([signature, at]) => text.startsWith(signature, at))) {
        throw new BackupError('archive');
      }
      text = text.replace(BYTE_ORDER_MARK, '');
      this.hasBegun = true;
    }
    const lines = text.split(text.includes('\r') ? /[\r\n]/ : '\n');
    lines[0] = this.unfinished + lines[0];
    if (lines[0].length > MOST_LINE_BYTES) {
      throw new BackupError('oversized');
    }
    this.unfinished = this.end === 'whole' ? '' : (lines.pop() ?? '');
    this.lines = lines.map(line => line.trim()).filter(Boolean);
  }
}

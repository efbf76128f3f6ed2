import type {OutgoingFile} from '../../device/backupFileTypes';
import {BackupError} from './BackupError';
import {FILE_CHUNK_BYTES, MOST_FILE_BYTES, MOST_LINE_BYTES} from './backupFormat';
import {GzipEncoder} from './GzipEncoder';

// Hermes has it, but React Native's types do not.
declare const TextEncoder: new () => {
  encodeInto(text: string, into: Uint8Array): {written: number};
};

const NEW_LINE = 0x0a;

/** Writes gzipped lines. It refuses to make a file that a restore would refuse. */
export class LineWriter {
  private readonly gzip = new GzipEncoder(FILE_CHUNK_BYTES + MOST_LINE_BYTES);
  private readonly encoder = new TextEncoder();
  private readonly bytes = new Uint8Array(2 * MOST_LINE_BYTES);
  private sizeBytes = 0;

  constructor(private readonly file: Pick<OutgoingFile, 'append'>) {}

  async write(line: string): Promise<void> {
    const {written} = this.encoder.encodeInto(line, this.bytes);
    if (written > MOST_LINE_BYTES) {
      throw new BackupError('oversized');
    }
    this.bytes[written] = NEW_LINE;
    this.gzip.push(this.bytes.subarray(0, written + 1));
    if (this.gzip.length >= FILE_CHUNK_BYTES) {
      await this.flush();
    }
  }

  finish(): Promise<void> {
    this.gzip.finish();
    return this.flush();
  }

  private async flush() {
    this.sizeBytes += this.gzip.length;
    if (this.sizeBytes > MOST_FILE_BYTES) {
      throw new BackupError('oversized');
    }
    await this.file.append(this.gzip.take());
  }
}

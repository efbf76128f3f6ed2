import {Deflate} from 'pako';
import type {OutgoingFile} from '../../device/backupFileTypes';
import {BackupError} from './BackupError';
import {FILE_CHUNK_BYTES, MOST_FILE_BYTES, MOST_LINE_BYTES} from './backupFormat';

// Hermes has it, but React Native's types do not.
declare const TextEncoder: new () => {
  encodeInto(text: string, into: Uint8Array): {written: number};
};

const NEW_LINE = 0x0a;

/** Writes gzipped lines. It refuses to make a file that a restore would refuse. */
export class LineWriter {
  // Gzip is there for its checksum. Packing would halve the file, but takes six times as long on Hermes.
  private readonly gzip = new Deflate({gzip: true, level: 0, chunkSize: FILE_CHUNK_BYTES});
  private readonly chunks: Uint8Array<ArrayBuffer>[] = [];
  private readonly encoder = new TextEncoder();
  private readonly bytes = new Uint8Array(2 * MOST_LINE_BYTES);
  private sizeBytes = 0;

  constructor(private readonly file: Pick<OutgoingFile, 'append'>) {
    this.gzip.onData = chunk => this.chunks.push(chunk);
  }

  async write(line: string): Promise<void> {
    const {written} = this.encoder.encodeInto(line, this.bytes);
    if (written > MOST_LINE_BYTES) {
      throw new BackupError('oversized');
    }
    this.bytes[written] = NEW_LINE;
    this.gzip.push(this.bytes.subarray(0, written + 1));
    await this.flush();
  }

  finish(): Promise<void> {
    this.gzip.push(new Uint8Array(0), true);
    return this.flush();
  }

  private async flush() {
    for (const chunk of this.chunks.splice(0)) {
      this.sizeBytes += chunk.length;
      if (this.sizeBytes > MOST_FILE_BYTES) {
        throw new BackupError('oversized');
      }
      await this.file.append(chunk);
    }
  }
}

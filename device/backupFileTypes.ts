/** A file that is written in order, and then handed to the player. */
export interface OutgoingFile {
  append(bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Gives false if the player backed out of the share sheet. */
  handOver(): Promise<boolean>;
  discard(): Promise<void>;
}

/** A file that the player picked. It does not change while it is open. */
export interface IncomingFile {
  sizeBytes: number;
  read(position: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

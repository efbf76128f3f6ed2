/** A file that is written in order, and then handed to the player. */
export interface OutgoingFile {
  append(bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Lets the player choose where it is saved. Gives false if they backed out. */
  handOver(): Promise<boolean>;
  /** Only for a file that was not handed over. */
  discard(): Promise<void>;
}

/** A file that the player picked. It does not change while it is open. */
export interface IncomingFile {
  sizeBytes: number;
  read(position: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

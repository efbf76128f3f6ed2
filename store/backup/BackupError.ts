export type BackupFault =
  /** The file. */
  | 'foreign'
  | 'cutOff'
  | 'damaged'
  | 'newer'
  | 'oversized'
  | 'unreadable'
  /** This device. */
  | 'notSaved'
  | 'storageClosed'
  | 'storageFull'
  /** The player. */
  | 'cancelled';

export class BackupError extends Error {
  constructor(readonly fault: BackupFault) {
    super(`Backup: ${fault}`);
  }
}

/** Told how far the work is, from 0 to 1. It may throw, to end the work. */
export type OnProgress = (fraction: number) => void;

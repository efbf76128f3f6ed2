export type BackupFault =
  /** The file. */
  | 'foreign'
  | 'archive'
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

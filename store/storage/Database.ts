import {max} from 'd3-array';
import type {LocalDay} from '../../practice/calendar/localDay';
import type {Goal} from '../../practice/goals/goal';
import type {KnownPiece, Repertoire} from '../../practice/pieces';
import type {Session} from '../../practice/sessions/session';
import {DEFAULT_SETTINGS, type Settings} from '../../practice/sessions/settings';
import {DeletedNotes, type Deletion} from './DeletedNotes';
import {JsonStore} from './JsonStore';
import {isNotesKey, NoteStore} from './NoteStore';
import {PageDays} from './PageDays';
import {PagedList} from './PagedList';
import {deletionFormat, goalFormat, pieceFormat} from './recordFormat';
import {sessionFormat} from './sessionFormat';
import {SettingsRecord} from './SettingsRecord';
import {WriteQueue, type KeyValueStorage} from './WriteQueue';

export type StorageProblem = 'damaged' | 'newerVersion' | 'unavailable';

/** Everything that is stored, but for the notes. */
export interface Records {
  settings: Settings;
  goals: Goal[];
  sessions: Session[];
  pieces: Repertoire;
  /** Sessions as they would stand had they been stopped at their last checkpoint. */
  checkpoints: Session[];
  deletions: Deletion[];
}

/** Keeps a page of the largest sessions under 1 MB, and a usual one quick to read and to write. */
export const LARGE_RECORDS_PER_PAGE = 10;

const NO_RECORDS: Records = {
  settings: DEFAULT_SETTINGS,
  goals: [],
  sessions: [],
  pieces: [],
  checkpoints: [],
  deletions: [],
};

/**
 * The disk's side of the app's state (docs/storage.md). It hands over the records that it reads,
 * and from then on follows what their owner makes of them. It owns only the notes.
 */
export class Database {
  readonly notes: NoteStore;

  private readonly queue: WriteQueue;
  private readonly settings: SettingsRecord;
  private readonly goals: PagedList<Goal>;
  private readonly sessions: PagedList<Session>;
  private readonly pageDays: PageDays;
  private readonly pieces: PagedList<KnownPiece>;
  private readonly checkpoints: PagedList<Session>;
  private readonly deletions: PagedList<Deletion>;
  private readonly deletedNotes: DeletedNotes;
  private records = NO_RECORDS;
  /** Until the keys are known, any write might overwrite something. */
  private isListed = false;
  private hasTriedHistory = false;

  constructor(storage: KeyValueStorage) {
    this.queue = new WriteQueue(storage, () => this.deletedNotes.makeRoom());
    const store = new JsonStore(this.queue);
    this.notes = new NoteStore(this.queue);
    this.settings = new SettingsRecord(store);
    this.goals = new PagedList(store, 'goals', goalFormat);
    this.sessions = new PagedList(store, 'sessions', sessionFormat, LARGE_RECORDS_PER_PAGE);
    this.pageDays = new PageDays(store, this.sessions);
    this.pieces = new PagedList(store, 'pieces', pieceFormat, LARGE_RECORDS_PER_PAGE);
    this.checkpoints = new PagedList(store, 'running', sessionFormat);
    this.deletions = new PagedList<Deletion>(store, 'deleted', deletionFormat);
    this.deletedNotes = new DeletedNotes(this.queue, this.notes, this.deletions);
  }

  /** Something is stored that has not been read, and loading again may find it. */
  get hasUnread(): boolean {
    return !this.isListed || this.parts().some(part => part.hasUnread);
  }

  /** Music that is learnt meanwhile could take the id of an unread piece, and overwrite its name. */
  get hasUnreadPieces(): boolean {
    return this.pieces.hasUnread;
  }

  /** Every session of a later day has been read. */
  get lastUnreadDay(): LocalDay {
    return max(this.sessions.unread, this.pageDays.lastDayOf) ?? -Infinity;
  }

  /** Reads what Live needs: all but the history and the notes. It skips what it has read before. */
  async loadFirstPart(): Promise<void> {
    if (!this.isListed) {
      const keys = await this.queue.keys().catch(() => null);
      // Nearly all keys are notes, which the lists need not each search through.
      if (keys && !this.isListed) {
        this.reset(keys.filter(key => !isNotesKey(key)));
        this.follow(this.records);
      }
    }
    const parts = [this.settings, this.goals, this.checkpoints, this.deletions];
    await Promise.all(parts.map(part => part.load()));
    this.queue.readOnly = !this.isListed || this.settings.fromNewerVersion;
  }

  /** Reads the pieces, then the sessions from the latest. `onBatch` is told when to call `takeLoaded`. */
  async loadHistory(onBatch?: () => void): Promise<void> {
    await Promise.all([this.pieces.load(), this.pageDays.load()]);
    await this.sessions.load(onBatch, this.pageDays.lastDayOf);
    this.hasTriedHistory = true;
  }

  /** The settings, and the other records that have been read since this was last called. */
  takeLoaded(): Records {
    return {
      settings: this.isListed ? this.settings.takeLoaded() : this.records.settings,
      goals: this.goals.takeLoaded(),
      sessions: this.sessions.takeLoaded(),
      pieces: this.pieces.takeLoaded(),
      checkpoints: this.checkpoints.takeLoaded(),
      deletions: this.deletions.takeLoaded(),
    };
  }

  /** Queues whatever differs from the records that were followed last. `flush` writes it. */
  follow(records: Records): void {
    this.records = records;
    this.deletedNotes.follow(records.deletions);
    if (this.isListed) {
      this.settings.follow(records.settings);
      this.goals.follow(records.goals);
      this.sessions.follow(records.sessions);
      this.pieces.follow(records.pieces);
      this.checkpoints.follow(records.checkpoints);
      this.deletions.follow(records.deletions);
      if (!this.queue.isEmpty) {
        this.settings.ensureVersionStored();
        this.pageDays.follow();
      }
    }
  }

  problem(): StorageProblem | null {
    if (!this.isListed) {
      return 'unavailable';
    }
    if (this.settings.fromNewerVersion) {
      return 'newerVersion';
    }
    const isLoading = (part: unknown) =>
      (part === this.sessions || part === this.pieces) && !this.hasTriedHistory;
    return this.parts().some(part => part.damaged || (part.hasUnread && !isLoading(part)))
      ? 'damaged'
      : null;
  }

  /** Gives false if something is still not on disk. */
  async flush(): Promise<boolean> {
    return (await this.queue.flush()) && this.isListed;
  }

  /**
   * Removes every key, whatever wrote it and whether or not it can be read. Gives false, having
   * changed nothing, if the disk refused. In `onCleared` the owner drops its records.
   */
  clear(onCleared: () => void): Promise<boolean> {
    return this.queue.clear(() => {
      this.records = NO_RECORDS;
      this.deletedNotes.reset();
      this.reset([]);
      this.queue.readOnly = false;
      onCleared();
    });
  }

  private reset(keys: readonly string[]) {
    this.parts().forEach(part => part.reset(keys));
    this.pageDays.reset();
    this.isListed = true;
  }

  private parts() {
    return [
      this.settings,
      this.goals,
      this.sessions,
      this.pieces,
      this.checkpoints,
      this.deletions,
    ];
  }
}

import * as v from 'valibot';
import {goalSchema, type Goal} from '../../practice/goal';
import type {Session} from '../../practice/session';
import {isNotesKey, NoteStore, type NoteOwner} from './NoteStore';
import {PagedList} from './PagedList';
import {sessionFormat} from './sessionFormat';
import {SettingsRecord} from './SettingsRecord';
import type {Shelf} from './shelf';
import {WriteQueue, type KeyValueStorage} from './WriteQueue';

export type StorageProblem = 'damaged' | 'newerVersion' | 'unavailable';

const noteOwnerSchema = v.object({id: v.string(), noteCount: v.pipe(v.number(), v.integer())});

/**
 * Everything that is stored, in format 1 (docs/storage.md). A change takes effect in memory at
 * once; changes made in one go reach the disk together, at the next `flush`.
 */
export class Database {
  readonly settings: SettingsRecord;
  readonly goals: PagedList<Goal>;
  readonly sessions: PagedList<Session>;
  /** The running session, as it would stand had it been stopped at its last checkpoint. */
  readonly checkpoints: PagedList<Session>;
  /** Deleted sessions whose notes are kept a while for Undo. */
  readonly deleted: PagedList<NoteOwner>;
  readonly notes: NoteStore;

  private readonly queue: WriteQueue;
  private unavailable = false;

  constructor(private readonly storage: KeyValueStorage) {
    this.queue = new WriteQueue(storage);
    const shelf: Shelf = {
      read: key =>
        this.queue
          .get(key)
          .then(text => (text === null ? undefined : JSON.parse(text)))
          .catch(() => undefined),
      write: (key, valueOf) => {
        this.settings.ensureStored();
        this.queue.set(key, () => JSON.stringify(valueOf()));
      },
      remove: key => this.queue.remove(key),
    };
    this.settings = new SettingsRecord(shelf);
    this.goals = new PagedList(shelf, 'goals', {schema: goalSchema});
    this.sessions = new PagedList(shelf, 'sessions', sessionFormat);
    this.checkpoints = new PagedList(shelf, 'running', sessionFormat);
    this.deleted = new PagedList(shelf, 'deleted', {schema: noteOwnerSchema});
    this.notes = new NoteStore(shelf);
  }

  /** Reads all but the history and the notes. Nothing may be changed until it has. */
  async open(): Promise<void> {
    const keys = await this.storage.getAllKeys().catch(() => null);
    this.unavailable = keys === null;
    // Nearly all keys are notes, which the lists need not each search through.
    const listKeys = keys?.filter(key => !isNotesKey(key)) ?? [];
    this.lists().forEach(list => list.reset(listKeys));
    await Promise.all([
      this.settings.load(listKeys),
      this.goals.load(),
      this.checkpoints.load(),
      this.deleted.load(),
    ]);
    // Without knowing what is there, any write might overwrite something.
    this.queue.readOnly = this.unavailable || this.settings.fromNewerVersion;
  }

  problem(): StorageProblem | null {
    if (this.unavailable) {
      return 'unavailable';
    }
    if (this.settings.fromNewerVersion) {
      return 'newerVersion';
    }
    return this.settings.damaged || this.lists().some(list => list.damaged) ? 'damaged' : null;
  }

  /** Gives false if something is still not on disk. */
  flush(): Promise<boolean> {
    return this.queue.flush();
  }

  /** Removes every key, whatever wrote it and whether or not it can be read. */
  clear(): void {
    this.queue.clear();
    this.queue.readOnly = false;
    this.unavailable = false;
    this.settings.reset();
    this.lists().forEach(list => list.reset([]));
  }

  private lists() {
    return [this.goals, this.sessions, this.checkpoints, this.deleted];
  }
}

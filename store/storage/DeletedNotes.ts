import type {Session} from '../../practice/sessions/session';
import {noteKeysOf, type NoteBlocks, type NoteOwner, type NoteStore} from './NoteStore';
import type {PagedList} from './PagedList';
import type {WriteQueue} from './WriteQueue';

/** A session that is not in the history, whatever its page says, and whose notes may be stored. */
export interface Deletion extends NoteOwner {
  /** Present while Undo can bring it back. */
  session?: Session;
  /** A restore is writing its notes. If that is cut short, the next launch removes them. */
  isArriving?: boolean;
}

export const isFinal = ({session, isArriving}: Deletion): boolean => !session && !isArriving;

export const finalDeletion = ({id, noteCount}: NoteOwner): Deletion => ({id, noteCount});

/** Keeps a deleted session's notes for Undo: on disk while there is room, and else in memory. */
export class DeletedNotes {
  private deletions: readonly Deletion[] = [];
  private readonly inMemory = new Map<string, NoteBlocks>();
  private isUndoUnsaved = false;

  constructor(
    private readonly queue: WriteQueue,
    private readonly notes: NoteStore,
    private readonly list: PagedList<Deletion>,
  ) {}

  reset(): void {
    this.deletions = [];
    this.inMemory.clear();
  }

  follow(deletions: readonly Deletion[]): void {
    const before = new Set(this.deletions);
    const now = new Map(deletions.map(deletion => [deletion.id, deletion]));
    this.deletions = deletions;
    this.isUndoUnsaved &&= !this.queue.isEmpty;
    // `makeRoom` may write a new deletion's page ahead. If an Undo went out with that page, and
    // without its session, a kill would leave notes that nothing owns.
    if (this.isUndoUnsaved && deletions.length > before.size) {
      this.list.beginPage();
      this.isUndoUnsaved = false;
    }
    for (const undone of [...before].filter(({id}) => !now.has(id))) {
      this.notes.writeBlocks(undone, this.inMemory.get(undone.id) ?? []);
      this.inMemory.delete(undone.id);
      this.isUndoUnsaved ||= undone.session !== undefined;
    }
    for (const final of deletions.filter(deletion => isFinal(deletion) && !before.has(deletion))) {
      this.notes.remove(final);
      this.inMemory.delete(final.id);
    }
  }

  /** Takes their notes off a disk that refuses writes, and gives whether it did. */
  async makeRoom(): Promise<boolean> {
    for (const deletion of this.deletions) {
      if (deletion.session && !this.inMemory.has(deletion.id)) {
        const blocks = await this.notes.readBlocks(deletion);
        if (!blocks.includes(null) && this.deletions.includes(deletion)) {
          this.inMemory.set(deletion.id, blocks);
          this.notes.remove(deletion);
        }
      }
    }
    const keys = this.deletions.flatMap(noteKeysOf);
    if (keys.length === 0) {
      return false;
    }
    // With the short list of deletions on disk, a kill brings back no session without its notes.
    // A disk too full even for that has no other way to get room.
    await this.queue.writeAhead(this.list.keys());
    return this.queue.writeAhead(keys.filter(key => this.queue.isRemoving(key)));
  }
}

import {range} from 'd3-array';
import type {HeardNote} from '../../pitch';
import {MAX_STORED_NOTES, type Session} from '../../practice/sessions/session';
import type {Steps} from '../../practice/steps';
import {Slicer} from '../inSlices';
import {numberedKey, parseJson} from './JsonStore';
import {arePackedNotes, packNote, unpackNote} from './noteFormat';
import type {WriteQueue} from './WriteQueue';

/** A checkpoint rewrites one block, so this bounds its cost: about 30 kB. */
const NOTES_PER_BLOCK = 1000;

export type NoteOwner = Pick<Session, 'id' | 'noteCount'>;

/** A session's notes as they are stored: the JSON of each block, or null where none was read. */
export type NoteBlocks = (string | null)[];

export interface LoadedNotes {
  notes: HeardNote[];
  /** Some blocks could not be read, and their notes are left out. */
  damaged: boolean;
}

const KEY_PREFIX = 'notes:';

export const isNotesKey = (key: string): boolean => key.startsWith(KEY_PREFIX);

const storedCount = (noteCount: number) => Math.min(noteCount, MAX_STORED_NOTES);

export const blockCountOf = (noteCount: number): number =>
  Math.ceil(storedCount(noteCount) / NOTES_PER_BLOCK);

export const noteKeysOf = ({id, noteCount}: NoteOwner): string[] =>
  range(blockCountOf(noteCount)).map(block => numberedKey(KEY_PREFIX + id, block));

/** The rows of one of a session's blocks, or null unless they are all there and all possible. */
export function rowsOfBlock(text: string | null, block: number, {noteCount}: NoteOwner) {
  const rows = text === null ? null : parseJson(text);
  const expected = Math.min(NOTES_PER_BLOCK, storedCount(noteCount) - block * NOTES_PER_BLOCK);
  return arePackedNotes(rows) && rows.length === expected ? rows : null;
}

export function* notesOfBlocks(blocks: NoteBlocks, owner: NoteOwner): Steps<LoadedNotes> {
  const notes: HeardNote[] = [];
  for (const [block, text] of blocks.entries()) {
    rowsOfBlock(text, block, owner)?.forEach(row => notes.push(unpackNote(row)));
    yield;
  }
  return {notes, damaged: notes.length !== storedCount(owner.noteCount)};
}

/** Each session's notes, packed as integers in blocks. */
export class NoteStore {
  constructor(private readonly queue: WriteQueue) {}

  /** Stores `notes` and then `lastNotes`, writing only the blocks from note `firstNew` on. */
  write(
    id: string,
    notes: readonly HeardNote[],
    firstNew = 0,
    lastNotes: readonly HeardNote[] = [],
  ): void {
    const noteCount = notes.length + lastNotes.length;
    const firstBlock = Math.floor(firstNew / NOTES_PER_BLOCK);
    const rest = [...notes.slice(firstBlock * NOTES_PER_BLOCK), ...lastNotes];
    noteKeysOf({id, noteCount})
      .slice(firstBlock)
      .forEach((key, index) => {
        const inBlock = rest.slice(index * NOTES_PER_BLOCK, (index + 1) * NOTES_PER_BLOCK);
        this.queue.set(key, () => JSON.stringify(inBlock.map(packNote)));
      });
  }

  async read(owner: NoteOwner): Promise<LoadedNotes> {
    const blocks = await this.readBlocks(owner);
    return new Slicer().run(notesOfBlocks(blocks, owner));
  }

  readBlocks(owner: NoteOwner): Promise<NoteBlocks> {
    return Promise.all(noteKeysOf(owner).map(key => this.queue.get(key).catch(() => null)));
  }

  /** Takes from an intact copy the blocks that are missing or damaged. */
  async repair(owner: NoteOwner, copy: NoteBlocks): Promise<void> {
    const needed = (await this.readBlocks(owner)).map((text, block) =>
      text === copy[block] || rowsOfBlock(text, block, owner) ? null : copy[block],
    );
    this.writeBlocks(owner, needed);
  }

  writeBlocks(owner: NoteOwner, blocks: NoteBlocks): void {
    noteKeysOf(owner).forEach((key, block) => {
      const text = blocks[block];
      if (text) {
        this.queue.set(key, () => text);
      }
    });
  }

  /** Removes the blocks that are not needed for the first `keptCount` notes. */
  remove(owner: NoteOwner, keptCount = 0): void {
    noteKeysOf(owner)
      .slice(blockCountOf(keptCount))
      .forEach(key => this.queue.remove(key));
  }
}

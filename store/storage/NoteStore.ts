import {range} from 'd3-array';
import * as v from 'valibot';
import {HIGHEST_MIDI, LOWEST_MIDI, type HeardNote} from '../../pitch';
import {MAX_STORED_NOTES, type Session} from '../../practice/session';
import {isWholeWithin} from './isWholeWithin';
import {numberedKey, type Shelf} from './shelf';

/** A checkpoint rewrites one piece, so this bounds its cost: about 25 kB. */
const NOTES_PER_PIECE = 1000;

export type NoteOwner = Pick<Session, 'id' | 'noteCount'>;

export interface LoadedNotes {
  notes: HeardNote[];
  /** Some pieces could not be read, and their notes are left out. */
  damaged: boolean;
}

type PackedNote = [
  startMs: number,
  durationMs: number,
  midi: number,
  tenthsOfCents: number,
  confidencePercent: number,
];

const isPackedNote = (row: unknown): boolean =>
  Array.isArray(row) &&
  row.length === 5 &&
  isWholeWithin(row[0], 0, Infinity) &&
  isWholeWithin(row[1], 1, Infinity) &&
  isWholeWithin(row[2], LOWEST_MIDI, HIGHEST_MIDI) &&
  isWholeWithin(row[3], -500, 500) &&
  isWholeWithin(row[4], 0, 100);

// A long session holds 100,000 numbers: too many to run a schema on each.
const pieceSchema = v.custom<PackedNote[]>(rows => Array.isArray(rows) && rows.every(isPackedNote));

const unpackNote = (row: PackedNote): HeardNote => ({
  startMs: row[0],
  durationMs: row[1],
  midi: row[2],
  cents: row[3] / 10,
  confidence: row[4] / 100,
});

const packNote = ({startMs, durationMs, midi, cents, confidence}: HeardNote) =>
  [startMs, durationMs, midi, 10 * cents, 100 * confidence].map(Math.round);

const KEY_PREFIX = 'notes:';

export const isNotesKey = (key: string): boolean => key.startsWith(KEY_PREFIX);

const pieceKey = (id: string, piece: number) => numberedKey(KEY_PREFIX + id, piece);
const storedCount = (noteCount: number) => Math.min(noteCount, MAX_STORED_NOTES);
const piecesFor = (noteCount: number) => range(Math.ceil(storedCount(noteCount) / NOTES_PER_PIECE));

/** Each session's notes, packed as integers in pieces. */
export class NoteStore {
  constructor(private readonly shelf: Shelf) {}

  /** Writes only the pieces that hold notes from `firstNew` on. */
  write(id: string, notes: readonly HeardNote[], firstNew = 0): void {
    if (firstNew >= storedCount(notes.length)) {
      return;
    }
    for (const piece of piecesFor(notes.length).slice(Math.floor(firstNew / NOTES_PER_PIECE))) {
      const start = piece * NOTES_PER_PIECE;
      const inPiece = notes.slice(start, start + NOTES_PER_PIECE);
      this.shelf.write(pieceKey(id, piece), () => inPiece.map(packNote));
    }
  }

  async read({id, noteCount}: NoteOwner): Promise<LoadedNotes> {
    const pieces = await Promise.all(
      piecesFor(noteCount).map(async piece => {
        const result = v.safeParse(pieceSchema, await this.shelf.read(pieceKey(id, piece)));
        return result.success ? result.output.map(unpackNote) : [];
      }),
    );
    const notes = pieces.flat();
    return {notes, damaged: notes.length !== storedCount(noteCount)};
  }

  remove({id, noteCount}: NoteOwner): void {
    piecesFor(noteCount).forEach(piece => this.shelf.remove(pieceKey(id, piece)));
  }
}

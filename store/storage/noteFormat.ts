import {HIGHEST_MIDI, LOWEST_MIDI, type HeardNote} from '../../pitch';
import {isWholeWithin} from './isWholeWithin';

/** What was not measured is null, or left off the end. So a row of format 1 needs no upgrade. */
export type PackedNote = [
  startMs: number,
  durationMs: number,
  midi: number,
  tenthsOfCents: number,
  confidencePercent: number,
  landedTenthsOfCents?: number | null,
  settleMs?: number | null,
  partnerTenthsOfCents?: number | null,
  endedTenthsOfCents?: number | null,
];

const REQUIRED_LENGTH = 5;
const FULL_LENGTH = 9;

const isMeasure = (value: unknown) => value == null || Number.isInteger(value);

const isPackedNote = (row: unknown): boolean =>
  Array.isArray(row) &&
  row.length <= FULL_LENGTH &&
  isWholeWithin(row[0], 0, Infinity) &&
  isWholeWithin(row[1], 1, Infinity) &&
  isWholeWithin(row[2], LOWEST_MIDI, HIGHEST_MIDI) &&
  isWholeWithin(row[3], -500, 500) &&
  isWholeWithin(row[4], 0, 100) &&
  isMeasure(row[5]) &&
  isMeasure(row[6]) &&
  isMeasure(row[7]) &&
  isMeasure(row[8]);

// A long session holds 100,000 numbers: too many to run a schema on each.
export const arePackedNotes = (rows: unknown): rows is PackedNote[] =>
  Array.isArray(rows) && rows.every(isPackedNote);

export function unpackNote(row: PackedNote): HeardNote {
  const note: HeardNote = {
    startMs: row[0],
    durationMs: row[1],
    midi: row[2],
    cents: row[3] / 10,
    confidence: row[4] / 100,
  };
  if (row[5] != null) {
    note.landedCents = row[5] / 10;
  }
  if (row[6] != null) {
    note.settleMs = row[6];
  }
  if (row[7] != null) {
    note.partnerCents = row[7] / 10;
  }
  if (row[8] != null) {
    note.endedCents = row[8] / 10;
  }
  return note;
}

const whole = (value: number | undefined, scale: number) =>
  value === undefined ? null : Math.round(scale * value);

export function packNote(note: HeardNote): PackedNote {
  const row: PackedNote = [
    Math.round(note.startMs),
    Math.round(note.durationMs),
    note.midi,
    Math.round(10 * note.cents),
    Math.round(100 * note.confidence),
    whole(note.landedCents, 10),
    whole(note.settleMs, 1),
    whole(note.partnerCents, 10),
    whole(note.endedCents, 10),
  ];
  while (row.length > REQUIRED_LENGTH && row[row.length - 1] === null) {
    row.pop();
  }
  return row;
}

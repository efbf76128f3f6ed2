import {sum} from 'd3-array';
import {stringOf} from '../music/fingerboard';
import {meanCents, spreadCents} from '../statistics/noteTotals';
import {pythagoreanCents} from '../music/temperament';
import type {Estimate} from './level';
import type {MeantTotals} from './types';

/** A note's mean, with the error that its count and the player's scatter give it. */
export interface NoteLevel extends Estimate {
  midi: number;
  /** Where pure fifths put it. */
  pureCents: number;
  /** It was played in a key. */
  hasKey: boolean;
}

/** Nobody follows a system exactly, however many notes show it. */
export const SLACK_CENTS = 1.5;
/** Stands in for the scatter while few notes were played twice. */
const ASSUMED = {scatterCents: 8, notes: 3};

export function levelsOf(rows: readonly MeantTotals[]): NoteLevel[] {
  const squares = sum(rows, row => (row.count - 1) * spreadCents(row) ** 2);
  const variance =
    (squares + ASSUMED.notes * ASSUMED.scatterCents ** 2) /
    (sum(rows, row => row.count - 1) + ASSUMED.notes);
  return rows.map(row => ({
    midi: row.midi,
    cents: meanCents(row),
    errorCents: Math.sqrt(variance / row.count + SLACK_CENTS ** 2),
    pureCents: pythagoreanCents(row.midi, row.spelled),
    hasKey: row.spelled !== null,
  }));
}

export const stoppedOn = (open: number, levels: readonly NoteLevel[]): NoteLevel[] =>
  levels.filter(({midi}) => midi !== open && stringOf(midi) === open);

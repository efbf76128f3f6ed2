import {greatest, sort} from 'd3-array';
import type {Finger} from '../music/fingerboard';
import {meanCents, sumTotals} from '../statistics/noteTotals';
import {nearerZero} from '../analysis/level';
import {pValueOf} from '../statistics/significance';
import type {Finding} from './finding';
import {
  placingCountOf,
  squaredErrorOf,
  weightedMeanOf,
  type Aim,
  type NoteEstimate,
} from './noteEstimates';
import type {Table} from './shownTable';
import {LEAST_CENTS} from './thresholds';

/** A finger's other notes must lie to the same side this clearly. */
const OTHER_NOTES_CHANCE = 0.1;

const totalsOf = (notes: readonly NoteEstimate[], table: Table) =>
  sumTotals(notes.map(note => table.rowOf(note.midi)));

/** How far these notes lie from the aim, though never further than the table has them. */
function offsetOf(notes: readonly NoteEstimate[], aim: Aim, table: Table) {
  const {cents: meanOfNotes, squaredError, freedom} = weightedMeanOf(notes);
  const cents = nearerZero(meanOfNotes - aim.cents, meanCents(totalsOf(notes, table)));
  return {
    cents,
    chance: pValueOf(cents, Math.sqrt(squaredError + aim.squaredError), freedom),
  };
}

/** Names the finger if most of its `own` notes, and at least two, are off to one side. */
export function fingerFinding(
  finger: Finger,
  own: readonly NoteEstimate[],
  aim: Aim,
  chanceLevel: number,
  table: Table,
): Finding[] {
  const {cents, chance} = offsetOf(own, aim, table);
  const side = Math.sign(cents);
  const offBy = (note: NoteEstimate) => side * (note.cents - aim.cents);
  const off = own.filter(
    note => note.placings > 1 && offBy(note) >= LEAST_CENTS.note && table.agrees(note.midi, side),
  );
  const isOff = side * cents >= LEAST_CENTS.finger && chance < chanceLevel;
  if (!isOff || off.length < 2 || 2 * placingCountOf(off) < placingCountOf(own)) {
    return [];
  }
  // One note that is off is no fault of its finger.
  const worst = greatest(
    own,
    (note: NoteEstimate) => offBy(note) / Math.sqrt(squaredErrorOf(note)),
  );
  const others = offsetOf(
    own.filter(note => note !== worst),
    aim,
    table,
  );
  if (side * others.cents <= 0 || others.chance >= OTHER_NOTES_CHANCE) {
    return [];
  }
  const totals = totalsOf(off, table);
  const {count} = totals;
  const notes = sort(off, note => note.midi).map(({midi}) => ({
    midi,
    spelled: table.rowOf(midi).spelled,
  }));
  return [
    {
      kind: 'finger',
      finger,
      notes,
      count,
      cents: meanCents(totals),
      cost: count * meanCents(totals) ** 2,
    },
  ];
}

import {greatest, rollups, sum} from 'd3-array';
import {addTotals, countNote, NO_TOTALS, roundSums, sumTotals} from '../statistics/noteTotals';
import type {MeantTotals, MeantNote} from './types';

/** A pitch has two usual names, twelve fifths apart. This keeps their rows apart too. */
const slotOf = ({midi, spelled}: Pick<MeantNote, 'midi' | 'spelled'>) =>
  3 * midi + (spelled === null ? 0 : spelled <= 0 ? 1 : 2);

function gather<Part extends Pick<MeantNote, 'midi' | 'spelled'>>(
  lists: readonly (readonly Part[])[],
  add: (row: MeantTotals, part: Part) => void,
): MeantTotals[] {
  const byName: MeantTotals[] = [];
  for (const parts of lists) {
    for (let i = 0; i < parts.length; i++) {
      const {midi, spelled} = parts[i];
      add((byName[slotOf(parts[i])] ??= {midi, spelled, unsureCount: 0, ...NO_TOTALS}), parts[i]);
    }
  }
  // A pitch has one row, under the name by which it was played most.
  const merge = (names: MeantTotals[]): MeantTotals =>
    roundSums({
      ...(greatest(names, (row: MeantTotals) => (row.spelled === null ? 0 : row.count)) ??
        names[0]),
      ...sumTotals(names),
      unsureCount: sum(names, row => row.unsureCount),
    });
  return rollups(byName.filter(Boolean), merge, row => row.midi).map(([, row]) => row);
}

/** One row for each meant note, lowest first. */
export const rowsOf = (notes: readonly MeantNote[], toleranceCents: number): MeantTotals[] =>
  gather([notes], (row, {cents, isSure}) => {
    countNote(row, cents, toleranceCents);
    row.unsureCount += isSure ? 0 : 1;
  });

/** The rows of several sessions, as one table. */
export const mergeRows = (tables: readonly (readonly MeantTotals[])[]): MeantTotals[] =>
  gather(tables, (row, more) => {
    addTotals(row, more);
    row.unsureCount += more.unsureCount;
  });

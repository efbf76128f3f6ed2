import {beta} from 'jstat';
import {meanAbsCents, type NoteTotals} from '../statistics/noteTotals';

/** A note played less often says little, and is dimmed. */
export const MIN_RANKED_COUNT = 5;

export const isRare = ({count}: Pick<NoteTotals, 'count'>): boolean => count < MIN_RANKED_COUNT;

const TAIL_PROBABILITY = 0.025;

/** The share of misses that the note has at the least: the lower end of Clopper and Pearson's 95 % interval. */
const sureShareOfMisses = ({count, inTuneCount}: NoteTotals) =>
  inTuneCount === count ? 0 : beta.inv(TAIL_PROBABILITY, count - inTuneCount, inTuneCount + 1);

/** By how sure it is that the note is weak, so 0 of 4 comes before 9 of 10; then the furthest off. */
export const worstFirst = <Row extends NoteTotals>(rows: readonly Row[]): Row[] =>
  rows
    .map(row => ({row, misses: sureShareOfMisses(row)}))
    .sort(
      (a, b) =>
        b.misses - a.misses || meanAbsCents(b.row) - meanAbsCents(a.row) || a.row.midi - b.row.midi,
    )
    .map(({row}) => row);

/** A note that was always in tune is not weak, so there may be fewer than `count`. */
export const weakestNotes = <Row extends NoteTotals>(rows: readonly Row[], count: number): Row[] =>
  worstFirst(rows.filter(row => row.inTuneCount < row.count)).slice(0, count);

import {meanAbsCents, type NoteTotals} from './noteTotals';

/** A note played less often says little: it is listed last, and dimmed. */
export const MIN_RANKED_COUNT = 5;

export const isRare = ({count}: Pick<NoteTotals, 'count'>): boolean => count < MIN_RANKED_COUNT;

/** Notes played often enough come first; then the least often in tune; then the furthest off. */
export const worstFirst = <Row extends NoteTotals>(rows: readonly Row[]): Row[] =>
  [...rows].sort(
    (a, b) =>
      Number(isRare(a)) - Number(isRare(b)) ||
      a.inTuneCount / a.count - b.inTuneCount / b.count ||
      meanAbsCents(b) - meanAbsCents(a) ||
      a.midi - b.midi,
  );

export const weakestNotes = <Row extends NoteTotals>(rows: readonly Row[], count: number): Row[] =>
  worstFirst(rows).slice(0, count);

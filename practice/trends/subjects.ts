import {fingerOf} from '../fingerboard';
import {addTotals, NO_TOTALS, type Totals} from '../noteTotals';
import type {Digest, Subject} from '../reading/digest';
import type {MeantTotals} from '../reading/types';

/** If more of a note's tries may have been meant as a neighbour, its mean has no direction. */
const MOST_UNSURE_SHARE = 1 / 3;

const hasDirection = (row: MeantTotals) => row.unsureCount <= MOST_UNSURE_SHARE * row.count;

/** Rows are in order, and a long history asks this a hundred thousand times. */
function rowOf(rows: readonly MeantTotals[], midi: number): MeantTotals | undefined {
  for (let at = 0; at < rows.length && rows[at].midi <= midi; at++) {
    if (rows[at].midi === midi) {
      return rows[at];
    }
  }
  return undefined;
}

/** How a note, a finger, a leap or the whole hand went in one session, if that is known. */
export function totalsOfSubject(digest: Digest | null, subject: Subject): Totals | undefined {
  if (!digest) {
    return undefined;
  }
  switch (subject.kind) {
    case 'hand':
      return digest.fingered;
    case 'note': {
      const row = rowOf(digest.rows, subject.midi);
      return row && hasDirection(row) ? row : undefined;
    }
    case 'leap':
      return digest.leaps.find(
        ({fromMidi, midi}) => midi === subject.midi && fromMidi === subject.fromMidi,
      );
    case 'finger': {
      const totals = {...NO_TOTALS};
      for (const row of digest.inFirstPosition ? digest.rows : []) {
        if (fingerOf(row.midi, row.spelled) === subject.finger && hasDirection(row)) {
          addTotals(totals, row);
        }
      }
      return totals;
    }
  }
}

export const subjectKey = (subject: Subject): string =>
  [
    subject.kind,
    'finger' in subject && subject.finger,
    'fromMidi' in subject && subject.fromMidi,
    'midi' in subject && subject.midi,
  ].join();

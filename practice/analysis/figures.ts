import {countNote, NO_TOTALS, roundSums, type Totals} from '../statistics/noteTotals';
import {leapsOf, type LeapTotals} from './leaps';
import {rowsOf} from './rows';
import type {Analysis, MeantNote, MeantTotals} from './types';

/**
 * How some of a session's notes went. All but `all` sum the `fingerCents` of stopped notes, so no
 * A4, temperament or peg moves their cents.
 */
export interface Figures {
  /** Every note, as the Summary's table counts it. */
  all: Totals;
  /** From the open strings. Null if the pegs and the hand could not be told apart. */
  fromStrings: Totals | null;
  /** From the hand's own centre that day, which any notes can tell. */
  fromHand: Totals;
  /** From the hand's centre too. The digest's `hand` is how far that lay from the strings. */
  notes: MeantTotals[];
  /** The most played ones, from the hand's centre. */
  leaps: LeapTotals[];
}

export function figuresOf({conditions, hand}: Analysis, notes: readonly MeantNote[]): Figures {
  const {toleranceCents} = conditions;
  function totalsOf(some: readonly MeantNote[], centsOf: (note: MeantNote) => number) {
    const totals = {...NO_TOTALS};
    some.forEach(note => countNote(totals, centsOf(note), toleranceCents));
    return roundSums(totals);
  }
  const centred = notes.map(note => ({...note, cents: note.fingerCents - (hand?.cents ?? 0)}));
  const stopped = centred.filter(note => !note.isOpen);
  return {
    all: totalsOf(notes, note => note.cents),
    fromStrings: hand && totalsOf(stopped, note => note.fingerCents),
    fromHand: totalsOf(stopped, note => note.cents),
    notes: rowsOf(stopped, toleranceCents),
    leaps: leapsOf(centred, toleranceCents),
  };
}

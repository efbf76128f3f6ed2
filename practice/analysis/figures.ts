import {isOpenString} from '../music/fingerboard';
import {countNote, NO_TOTALS, roundSums, type Totals} from '../statistics/noteTotals';
import {pureFifthsCentsOf} from './fit';
import {leapsOf, type LeapTotals} from './leaps';
import {rowsOf} from './rows';
import type {Analysis, MeantNote, MeantTotals} from './types';

/** How some of a session's notes went. All but `all` are of stopped notes, and no A4 or peg moves their cents. */
export interface Figures {
  /** Every note, as the Summary's table counts it. */
  all: Totals;
  /**
   * From the open strings, in the session's temperament. Null if the pegs and the hand could not be
   * told apart. D4, A4 and E5 are left out, since one day they are open and the next stopped.
   */
  fromStrings: Totals | null;
  /** The same from the hand's own centre that day, which any notes can tell. */
  fromHand: Totals;
  /** `fingerCents` from the hand's centre. The digest's `hand` is how far that lay from the strings. */
  notes: MeantTotals[];
  /** The most played ones, from the hand's centre. */
  leaps: LeapTotals[];
}

export function figuresOf({conditions, hand, fit}: Analysis, notes: readonly MeantNote[]): Figures {
  const {toleranceCents} = conditions;
  function totalsOf(some: readonly MeantNote[], centsOf: (note: MeantNote) => number) {
    const totals = {...NO_TOTALS};
    some.forEach(note => countNote(totals, centsOf(note), toleranceCents));
    return roundSums(totals);
  }
  const centred = notes.map(note => ({...note, cents: note.fingerCents - (hand?.cents ?? 0)}));
  const stopped = centred.filter(note => !note.isOpen);
  // The fitted style depends on what else was played that day, which must not move a piece's distance.
  const ownStyle = fit.style.strength - Number(conditions.temperament === 'pythagorean');
  const fromStrings = (note: MeantNote) => note.fingerCents + ownStyle * pureFifthsCentsOf(note);
  const neverOpen = stopped.filter(note => !isOpenString(note.midi));
  return {
    all: totalsOf(notes, note => note.cents),
    fromStrings: hand && totalsOf(neverOpen, fromStrings),
    fromHand: totalsOf(neverOpen, note => fromStrings(note) - (hand?.cents ?? 0)),
    notes: rowsOf(stopped, toleranceCents),
    leaps: leapsOf(centred, toleranceCents),
  };
}

import {toTenths} from '../../pitch';
import {isOpenString} from '../music/fingerboard';
import {countNote, NO_TOTALS} from '../statistics/noteTotals';
import {pureIntervalPart} from './allowances';
import type {MeantNote} from './types';

/** What is not the fingers' doing, in cents. The lists are by MIDI number. */
interface Allowances {
  /** The violin's tuning, from the session's A. */
  tuningCents: number;
  /** What the notes are shown against: that tuning, or 0. */
  referenceCents: number;
  styleCents: readonly number[];
  /** What a string that is off does to the notes stopped on it. */
  carried: readonly number[];
  /** What a note shares with its own string, off or not. */
  ofString: readonly number[];
}

/**
 * Takes the allowances out of each note, in place. Returns the totals against the violin's own
 * tuning, of all the notes and of the fingered ones.
 */
export function settleNotes(
  notes: readonly MeantNote[],
  toleranceCents: number,
  {tuningCents, referenceCents, styleCents, carried, ofString}: Allowances,
) {
  const [all, fingered] = [{...NO_TOTALS}, {...NO_TOTALS}];
  for (let i = 0; i < notes.length; i++) {
    const note = notes[i];
    const {
      midi,
      heard: {partnerCents, landedCents, cents: heardCents},
    } = note;
    const isOpen = isOpenString(midi);
    const pure =
      partnerCents === undefined || isOpen
        ? 0
        : pureIntervalPart(note.cents - tuningCents, partnerCents, toleranceCents);
    const ownCents = toTenths(note.cents - pure - tuningCents);
    countNote(all, ownCents, toleranceCents);
    if (!isOpen) {
      countNote(fingered, ownCents - (carried[midi] ?? 0), toleranceCents);
    }
    note.cents = toTenths(note.cents - pure - referenceCents);
    note.fingerCents =
      note.cents -
      (ofString[midi] ?? 0) -
      (partnerCents === undefined ? (styleCents[midi] ?? 0) : 0);
    note.landedCents = landedCents === undefined ? null : note.cents + landedCents - heardCents;
  }
  return {all, fingered};
}

import {fingerOf} from '../music/fingerboard';
import {nearerZero} from '../analysis/level';
import {pValueOf} from '../statistics/significance';
import type {Finding} from './finding';
import type {Circumstances} from './handFaults';
import {squaredErrorOf, type Aim, type NoteEstimate} from './noteEstimates';
import {FALSE_ALARM_SHARE, LEAST_CENTS, LEAST_PLACINGS} from './thresholds';

/** Fingered notes that are steadily sharp or flat, beyond where the whole hand aims. */
export function biasedNotesOf(
  notes: readonly NoteEstimate[],
  aim: Aim,
  {table, inFirstPosition, allowsForTuning}: Circumstances,
): Finding[] {
  const judged = notes.filter(note => note.placings >= LEAST_PLACINGS);
  return judged.flatMap(note => {
    const {midi} = note;
    // Other faults drag the aim with them, and must not make a true note look off.
    const off = nearerZero(note.cents - aim.cents, note.cents);
    const error = Math.sqrt(squaredErrorOf(note) + aim.squaredError);
    const isBiased =
      Math.abs(off) >= LEAST_CENTS.note &&
      table.agrees(midi, off) &&
      pValueOf(off, error, note.freedom) < FALSE_ALARM_SHARE.biasedNote / judged.length;
    const {spelled, count} = table.rowOf(midi);
    const finger = inFirstPosition ? fingerOf(midi, spelled) : null;
    const cost = note.placings * off ** 2;
    return isBiased
      ? [
          {
            kind: 'biasedNote',
            midi,
            spelled,
            count,
            finger,
            cents: table.centsOf(midi),
            allowsForTuning,
            cost,
          },
        ]
      : [];
  });
}

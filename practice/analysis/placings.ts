import {eachInSteps, type Steps} from '../steps';
import {intervalTo} from './leaps';
import type {MeantNote} from './meantNote';

/** One placing of a finger. Further strokes on it repeat its error, and are no new evidence. */
export interface Placing {
  /** Its first stroke. */
  note: MeantNote;
  midi: number;
  /** From equal temperament at the session's A. */
  cents: number;
  /** Semitones from the note before, or 0 at the start of a phrase. */
  interval: number;
}

/** A repeated note that moves by more than this was placed again. */
const SAME_PLACING_CENTS = 8;

/** The placings of the music, without the tuning strokes. `offsets` has the cents of each note. */
export function* placingsOf(notes: readonly MeantNote[], offsets: Float64Array): Steps<Placing[]> {
  const placings: Placing[] = [];
  yield* eachInSteps(notes, (note, i) => {
    const interval = intervalTo(note, notes[i - 1]);
    const isRepeat = interval === 0 && Math.abs(offsets[i] - offsets[i - 1]) < SAME_PLACING_CENTS;
    if (!isRepeat && !note.isTuning) {
      placings.push({note, midi: note.midi, cents: offsets[i], interval: interval ?? 0});
    }
  });
  return placings;
}

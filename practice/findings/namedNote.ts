import {intervalTo} from '../reading/leaps';
import type {ReadNote} from '../reading/types';
import type {SpelledNote} from './finding';

/** A note, or the move to it from another. */
export interface NamedNote extends SpelledNote {
  from: SpelledNote | null;
}

/** From a third on, a note is found by a reach or a shift, so the move is worth naming. */
const LEAST_MOVE_SEMITONES = 3;

export const isMove = (note: ReadNote, before: ReadNote | undefined): before is ReadNote =>
  Math.abs(intervalTo(note, before) ?? 0) >= LEAST_MOVE_SEMITONES;

export const nameOf = ({midi, spelled}: ReadNote, from?: ReadNote): NamedNote => ({
  midi,
  spelled,
  from: from ? {midi: from.midi, spelled: from.spelled} : null,
});

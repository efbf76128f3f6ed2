import {intervalTo} from '../analysis/leaps';
import type {MeantNote} from '../analysis/types';
import type {Spelled} from '../music/key';

export interface SpelledNote {
  midi: number;
  spelled: Spelled | null;
}

/** A note, or the move to it from another. */
export interface NamedNote extends SpelledNote {
  from: SpelledNote | null;
}

/** From a third on, a note is found by a reach or a shift, so the move is worth naming. */
const LEAST_MOVE_SEMITONES = 3;

export const isMove = (note: MeantNote, before: MeantNote | undefined): before is MeantNote =>
  Math.abs(intervalTo(note, before) ?? 0) >= LEAST_MOVE_SEMITONES;

export const nameOf = ({midi, spelled}: MeantNote, from?: MeantNote): NamedNote => ({
  midi,
  spelled,
  from: from ? {midi: from.midi, spelled: from.spelled} : null,
});

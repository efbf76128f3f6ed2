import type {Finger} from '../music/fingerboard';
import type {Estimate} from '../statistics/RobustFit';

/** Where one note name lay on average, from equal temperament at the session's A. */
export interface NoteMean extends Estimate {
  midi: number;
  count: number;
}

export interface OpenMean extends NoteMean {
  /** These notes are only supposed to be open, and must not be the evidence for that. */
  isSupposed: boolean;
}

export interface StoppedMean extends NoteMean {
  /** Null where the notes don't tell it. */
  finger: Finger | null;
  /** How far pure fifths would move it. */
  pureFifthsCents: number;
}

/** A term that several stopped notes share. */
export interface SharedTerm extends Estimate {
  midis: number[];
}

/**
 * Why each note lay where it did:
 *
 *     an open string  = tuning + string
 *     a stopped note  = tuning + string + hand + notes on the string + finger + style + note
 *
 * Each estimate is of that term alone, with the others as the fit has them.
 */
export interface Terms {
  /** Null where the notes can't tell the pegs from the hand. */
  hand: Estimate | null;
  /** From the session's A. With no `hand`, it holds that too. */
  tuning: Estimate;
  /** How far each string that was heard open lies from the others. */
  strings: NoteMean[];
  notesOnStrings: (SharedTerm & {string: number})[];
  fingers: (SharedTerm & {finger: Finger})[];
  notes: StoppedMean[];
  /** The standard deviation of this player's `note` terms, outliers aside. */
  usualNoteCents: number;
  /** 0 for equal temperament, and 1 for pure fifths. */
  style: {strength: number; standardError: number};
  /** How much of a string's own offset the notes stopped on it share. */
  carriedCents(string: number): number;
  /** Where a note is expected, judging by the others alone. */
  expectOpen(midi: number): Estimate;
  expectStopped(note: Pick<StoppedMean, 'midi' | 'pureFifthsCents'>): Estimate;
}

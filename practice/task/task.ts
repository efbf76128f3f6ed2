import type {Finding} from '../findings';
import type {WeakPlace} from '../places';
import type {Session} from '../sessions/session';

/** A lean of the whole hand, of a finger or of a note. */
export type Habit = Extract<Finding, {kind: 'handPosition' | 'finger' | 'biasedNote'}>;

/** The one thing that is most worth working on. */
export interface Task {
  fault: Habit | WeakPlace;
  /** Of the last so many days on which its notes were played, it showed on `missCount`. */
  dayCount: number;
  missCount: number;
  /** The sessions that it rests on, oldest first. */
  evidence: readonly Session[];
}

export type TaskResult =
  | 'fixed'
  | 'better'
  | 'persists'
  /** It is now off to the other side. */
  | 'overshot'
  /** Its notes miss to both sides, or by too much to tell to which. */
  | 'unsteady'
  /** It was played, but chance could explain what was heard. */
  | 'unclear'
  /** Too few of its notes were played. */
  | 'unheard'
  /** Without open strings, an offset of the hand can't be told from the violin's tuning. */
  | 'noStrings';

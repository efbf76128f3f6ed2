import type {Estimate} from '../analysis/types';
import type {NamedNote} from '../findings/namedNote';
import type {TimeSpan} from '../pieces/piece';
import type {Outcome} from '../trends/outcome';

/** A place in the music that goes wrong in the same way, try after try or day after day. */
export interface WeakPlace extends NamedNote {
  kind: 'place';
  /** The notes that go wrong together, from the named one on. */
  midis: number[];
  /** The named note lies above first position, and those before it don't. */
  isShift: boolean;
  /** Their mean in the playings that missed. Above zero is sharp. */
  cents: number;
  /** What was compared: one session's tries, or one playing from each day. */
  over: 'tries' | 'days';
  /** Of so many tries or days, `missCount` missed. */
  count: number;
  missCount: number;
  /** On how many of the last days in a row it missed. Days on which it wasn't played are passed over. */
  daysRunning: number;
  lastWasInTune: boolean;
  pieceId: string | null;
  /** The session in which it was last played. */
  sessionId: string | null;
  /** Where it missed in that session. Empty unless that session's analysis was given. */
  spans: TimeSpan[];
  /** The squared cents that it put into all its misses. */
  cost: number;
}

/** A place that was weak up to the day before, and how it went when it was played again. */
export interface FollowedPlace {
  /** As it was up to the day before. */
  place: WeakPlace;
  before: Estimate;
  now: Estimate;
  outcome: Outcome | null;
}

export interface Places {
  /** The worst first. */
  weak: WeakPlace[];
  followed: FollowedPlace[];
  /** Those of `followed` that are fixed. */
  fixed: WeakPlace[];
}

/** Nobody works on more places at once. */
export const MOST_PLACES = 3;

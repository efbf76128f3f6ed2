import type {HeardNote} from '../../pitch';
import type {Spelled} from '../music/key';

/** A note as the player meant it. */
export interface MeantNote {
  heard: HeardNote;
  midi: number;
  /** Null where no key is clear. */
  spelled: Spelled | null;
  /** From the meant note's target, counted from the analysis's reference. It may pass ±50. */
  cents: number;
  /** Where the finger came down, counted in the same way. Null if that was not measured. */
  landedCents: number | null;
  /** What the left hand answers for: the offset without the tuning, the string and the style. No setting moves it. */
  fingerCents: number;
  /** False if a neighbour may have been meant. It then keeps the nearest name, and has no direction. */
  isSure: boolean;
  /** It was likelier an open string than a stopped note. */
  isOpen: boolean;
  /** It lies in a run of open strings alone, as when tuning. */
  isTuning: boolean;
}

import type {HeardNote} from '../../pitch';
import type {Key, Spelled} from '../music/key';
import type {NoteTotals} from '../statistics/noteTotals';
import type {Estimate} from '../statistics/RobustFit';
import type {Fit} from './fit';
import type {MeantNote} from './meantNote';
import type {Temperament} from '../music/temperament';

/** What a session was played under. */
export interface Conditions {
  a4Hz: number;
  toleranceCents: number;
  temperament: Temperament;
  /** The key that the player chose. */
  key: Key | null;
}

export type {Estimate, MeantNote};

/** The totals of one meant note. */
export interface MeantTotals extends NoteTotals {
  spelled: Spelled | null;
  unsureCount: number;
}

export interface OpenString {
  midi: number;
  count: number;
  /** From its target at the violin's own A, or at the session's if the two don't differ. */
  cents: number;
  /** Clearly, and audibly, away from the other strings, whether fifths are tuned equal or pure. */
  isOff: boolean;
}

/** How the violin itself was tuned. */
export interface Tuning {
  /** What shows it. `notes`: stopped ones, so it may be the hand. `setting`: too little was played. */
  source: 'strings' | 'notes' | 'setting';
  /** From the session's A. */
  cents: number;
  a4Hz: number;
  /** The percentage of notes in tune at that A. */
  accuracy: number;
  /** It is clearly, and audibly, not the session's A. */
  differs: boolean;
  /** When a string was last retuned. All else here is of the tuning since then. */
  retunedAtMs: number | null;
  /** Those that were heard, lowest first. */
  strings: OpenString[];
}

/** One analysis of a session, from which all advice is derived. The session's own figures never change with it. */
export interface Analysis {
  conditions: Conditions;
  /** The chosen key, or else the one that most of the playing was clearly in. */
  key: Key | null;
  tuning: Tuning;
  /** The hand's centre, from the open strings. Null if the two could not be told apart. */
  hand: Estimate | null;
  /** What `notes` and `rows` are counted from: the violin's tuning if the player followed that, or 0 for the session's A. */
  referenceCents: number;
  /** Fingers can be named only in first position. */
  inFirstPosition: boolean;
  fit: Fit;
  /** One for each heard note, in order. */
  notes: MeantNote[];
  /** The notes as the session's own figures count them: by nearest name, from the temperament's targets. */
  scored: readonly HeardNote[];
  /** Lowest first. */
  rows: MeantTotals[];
}

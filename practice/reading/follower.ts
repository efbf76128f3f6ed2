import type {HeardNote} from '../../pitch';
import {fingerOf, type Finger} from '../fingerboard';
import {isInKey, spell, type Key, type Spelled} from '../key';
import {targetCents} from '../temperament';
import {readSession} from './readSession';
import type {SessionReading, Terms} from './types';

/** What a sounding pitch was meant as. */
export interface Meaning {
  /** The nearest note, unless the evidence for a neighbour is strong. */
  midi: number;
  spelled: Spelled | null;
  /** From that note's target at the session's A. It may pass ±50. */
  cents: number;
  /** False if it could as well be a neighbour: give no direction beyond the measure. */
  isSure: boolean;
  /** False only with a chosen key. */
  isInKey: boolean;
  /** While the playing stays in first position. */
  finger: Finger | null;
}

export type TuningOffer =
  /** The strings agree on an A that people tune to. */
  | {kind: 'a4'; a4Hz: number}
  /** One string is off from the others. */
  | {kind: 'string'; midi: number; cents: number}
  /** The strings are off together, at an A that nobody tunes to. */
  | {kind: 'violin'; cents: number};

export type Follower = ReturnType<typeof createFollower>;

const RECENT_COUNT = 192;

/** The reading of a session while it runs. It reads the latest notes only, so its cost never grows. */
export function createFollower(terms: Terms) {
  let recent: HeardNote[] = [];
  let reading: SessionReading | null = null;
  const read = () => (reading ??= readSession(terms, recent));
  const target = (midi: number) => targetCents(midi, terms.temperament, terms.key);

  return {
    add(note: HeardNote): void {
      recent = [...recent.slice(1 - RECENT_COUNT), note];
      reading = null;
    },

    /** The chosen key, or else the one that the evidence is strong for. */
    key: (): Key | null => read().key,

    /** Where this note is in tune, in cents from equal temperament. */
    targetCents: target,

    meaningOf(midi: number, cents: number): Meaning {
      const {key, inFirstPosition} = read();
      const spelled = key && spell(midi, key);
      return {
        midi,
        spelled,
        cents: cents - target(midi),
        isSure: Math.abs(cents) < 40,
        isInKey: !terms.key || isInKey(midi, terms.key),
        finger: inFirstPosition ? fingerOf(midi, spelled) : null,
      };
    },

    /** What could be said about the pegs now. The caller says each once. */
    tuningOffer(): TuningOffer | null {
      const {differs, strings, a4Hz} = read().tuning;
      const hz = Math.round(a4Hz);
      return differs && strings.length > 1 && hz >= 438 && hz <= 446
        ? {kind: 'a4', a4Hz: hz}
        : null;
    },
  };
}

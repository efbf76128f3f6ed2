import type {HeardNote} from '../../pitch';
import {fingerOf, staysInFirstPosition, type Finger} from '../music/fingerboard';
import {isInKey, spell, type Key, type Spelled} from '../music/key';
import {targetCents} from '../music/temperament';
import {finish} from '../steps';
import {assumptionsFor, isCandidate, noteBelow} from './explanation';
import {chanceOfPitch} from './hand';
import {chanceInKey} from './keyPath';
import {clearKeyOf, LEAST_TELLING_NOTES, meaningsOf, SURE_CHANCE} from './meaning';
import {melodyOf} from './melody';
import {analyseSession} from './analyseSession';
import {tuningOfferOf, type TuningOffer} from './tuningOffer';
import type {Conditions} from './types';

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

export type Follower = ReturnType<typeof createFollower>;

/** It reads this many of the latest notes, and the key from the last few of those. */
const RECENT_NOTES = 96;
const KEY_NOTES = 32;

/** It reads them again when this share of them is new. */
const STALE_SHARE = 1 / 8;

/** With no key chosen, a note is given another name only on this much evidence. */
const STRONG_CHANCE = 0.9;

function understand(recent: readonly HeardNote[], chosenKey: Key | null) {
  const melody = melodyOf(recent);
  const meanings = meaningsOf(melody, chosenKey);
  const {states} = meanings.explanation.keys;
  return {
    ...meanings,
    keyState: states[states.length - 1] ?? assumptionsFor(chosenKey).states[0],
    clearKey: chosenKey ?? clearKeyOf(meanings, melody, Math.max(0, recent.length - KEY_NOTES)),
    inFirstPosition: staysInFirstPosition(meanings.midis),
  };
}

/** The analysis of a session while it runs. It reads the latest notes only, so its cost never grows. */
export function createFollower(conditions: Conditions) {
  const recent: HeardNote[] = [];
  let understood = understand(recent, conditions.key);
  let newCount = 0;
  let offer: TuningOffer | null | undefined;

  function current() {
    if (newCount > STALE_SHARE * recent.length) {
      understood = understand(recent, conditions.key);
      newCount = 0;
    }
    return understood;
  }

  /** The likelier of the two notes that the pitch lies between, and its chance. */
  function likeliestNote(pitch: number) {
    const {explanation, keyState} = current();
    const below = noteBelow(pitch, explanation.hand);
    const [low, high] = [below, below + 1].map(midi =>
      isCandidate(pitch, midi, explanation.hand, keyState)
        ? chanceOfPitch(explanation.hand, pitch, midi, false) *
          chanceInKey(midi, keyState, explanation.accidentalShare)
        : 0,
    );
    return {midi: low > high ? below : below + 1, chance: Math.max(low, high) / (low + high) || 0};
  }

  const target = (midi: number) =>
    conditions.temperament === 'equal'
      ? 0
      : targetCents(midi, conditions.temperament, current().keyState.key);

  return {
    add(note: HeardNote): void {
      if (recent.push(note) > RECENT_NOTES) {
        recent.shift();
      }
      newCount += 1;
      offer = undefined;
    },

    /** The chosen key, or else the one that the evidence is strong for. */
    key: (): Key | null => current().clearKey,

    /** Where this note is in tune, in cents from equal temperament. */
    targetCents: target,

    meaningOf(nearestMidi: number, cents: number): Meaning {
      const pitch = 100 * nearestMidi + cents;
      const likeliest = likeliestNote(pitch);
      const {disputed, clearKey, inFirstPosition} = current();
      const isSure = conditions.key
        ? likeliest.chance > 0
        : likeliest.chance >= SURE_CHANCE && !disputed.has(likeliest.midi);
      const isStrong =
        conditions.key ||
        (recent.length >= LEAST_TELLING_NOTES && likeliest.chance >= STRONG_CHANCE);
      const midi = isSure && isStrong ? likeliest.midi : nearestMidi;
      const spelled = clearKey && spell(midi, clearKey);
      return {
        midi,
        spelled,
        cents: pitch - 100 * midi - target(midi),
        isSure: isSure && midi === likeliest.midi,
        isInKey: !conditions.key || isInKey(midi, conditions.key),
        finger: inFirstPosition ? fingerOf(midi, spelled) : null,
      };
    },

    /** What could be said about the pegs now. Ask in a rest, and say each once. */
    tuningOffer(): TuningOffer | null {
      offer =
        offer === undefined ? tuningOfferOf(finish(analyseSession(conditions, recent))) : offer;
      return offer;
    },
  };
}

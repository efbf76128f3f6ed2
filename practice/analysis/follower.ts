import {LOWEST_MIDI, type HeardNote} from '../../pitch';
import {fingerOf, staysInFirstPosition, type Finger} from '../music/fingerboard';
import {spell, type Key, type Spelled} from '../music/key';
import {targetCents} from '../music/temperament';
import {finish, type Steps} from '../steps';
import {analyseSession} from './analyseSession';
import {assumptionsFor, likelihoodOfNote, noteBelow} from './explanation';
import {keysOnPath} from './keyPath';
import {LEAST_NOTES_TO_RENAME, meaningsOf, SURE_PROBABILITY} from './meaning';
import {melodyOf} from './melody';
import type {Analysis, Conditions} from './types';

/** What a sounding pitch was meant as. */
export interface Meaning {
  /** The nearest note, unless the evidence for a neighbour is strong. */
  midi: number;
  spelled: Spelled | null;
  /** From that note's target at the session's A. It may pass ±50. */
  cents: number;
  /** False if it could as well be a neighbour: give no direction beyond the measure. */
  isSure: boolean;
  /** While the playing stays in first position. */
  finger: Finger | null;
}

export type Follower = ReturnType<typeof createFollower>;

/** Names are inferred from this many of the latest notes, and the key from the last few of those. */
const RECENT_NOTES = 96;
const KEY_NOTES = 32;

/** They are inferred again when this share of those notes is new. */
const STALE_SHARE = 1 / 8;

/** With no key chosen, a note is given another name only on this much evidence. */
const STRONG_PROBABILITY = 0.9;

/** `analyse` fits this many of the latest notes, and the last strokes of tuning before them. */
const FITTED = {notes: 600, strokes: 16};

function understand(recent: readonly HeardNote[], chosenKey: Key | null) {
  const melody = finish(melodyOf(recent));
  const meanings = finish(meaningsOf(melody, chosenKey));
  const {midis, states, accidentalShare} = meanings;
  const keyState = states[states.length - 1] ?? assumptionsFor(chosenKey).states[0];
  const latest = states.slice(-KEY_NOTES);
  const heardKey = () =>
    keysOnPath(states, {midis, breaks: melody.breaks}, accidentalShare).find(
      ({state, isClear}) =>
        isClear && 2 * latest.filter(one => one === state).length >= latest.length,
    )?.state.key;
  return {
    ...meanings,
    keyState,
    clearKey: chosenKey ?? heardKey() ?? null,
    inFirstPosition: staysInFirstPosition(Array.from(midis, midi => ({midi, count: 1}))),
  };
}

/** Names notes, and analyses a session, while it runs. It uses the latest notes only, so its cost never grows. */
export function createFollower(conditions: Conditions) {
  const notes: HeardNote[] = [];
  let strokes: HeardNote[] = [];
  let understood = understand([], conditions.key);
  let newCount = 0;

  function current() {
    if (newCount > STALE_SHARE * Math.min(notes.length, RECENT_NOTES)) {
      understood = understand(notes.slice(-RECENT_NOTES), conditions.key);
      newCount = 0;
    }
    return understood;
  }

  /** The likelier of the two notes that the pitch lies between, and its probability. */
  function likeliestNote(pitch: number) {
    const manner = current();
    const below = noteBelow(pitch, manner.model);
    const [low, high] = [below, below + 1].map(midi =>
      likelihoodOfNote(pitch, midi, manner.keyState, manner, false),
    );
    return {
      midi: low > high ? below : below + 1,
      probability: Math.max(low, high) / (low + high) || 0,
    };
  }

  function* analyse(): Steps<Analysis> {
    const latest = notes.slice(-FITTED.notes);
    const earlier = strokes.filter(({startMs}) => startMs < latest[0].startMs);
    const analysis = yield* analyseSession(conditions, [...earlier, ...latest]);
    strokes = analysis.notes
      .filter(note => note.isTuning)
      .slice(-FITTED.strokes)
      .map(note => note.heard);
    return analysis;
  }

  const target = (midi: number) =>
    conditions.temperament === 'equal'
      ? 0
      : targetCents(midi, conditions.temperament, current().keyState.key);

  return {
    add(note: HeardNote): void {
      notes.push(note);
      newCount += 1;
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
        ? likeliest.probability > 0
        : likeliest.probability >= SURE_PROBABILITY && !disputed.has(likeliest.midi);
      const isStrong =
        conditions.key ||
        (notes.length >= LEAST_NOTES_TO_RENAME && likeliest.probability >= STRONG_PROBABILITY);
      // Below the open G there is no other note to mean.
      const midi = Math.max(LOWEST_MIDI, isSure && isStrong ? likeliest.midi : nearestMidi);
      const spelled = clearKey && spell(midi, clearKey);
      return {
        midi,
        spelled,
        cents: pitch - 100 * midi - target(midi),
        isSure: isSure && midi === likeliest.midi,
        finger: inFirstPosition ? fingerOf(midi, spelled) : null,
      };
    },

    /** What the Summary would make of the notes so far. */
    analyse,
  };
}

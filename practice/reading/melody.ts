import type {HeardNote} from '../../pitch';
import {follows} from './phrases';

/** Notes as bare pitches, in typed arrays, since the search goes over them many times. */
export interface Melody {
  /** In cents: 100 × the MIDI number, plus the note's cents. */
  pitches: Float64Array;
  /** 1 where a phrase begins, and once more after the last note. */
  breaks: Uint8Array;
}

export function melodyOf(heard: readonly HeardNote[]): Melody {
  const pitches = new Float64Array(heard.length);
  const breaks = new Uint8Array(heard.length + 1).fill(1);
  for (let i = 0; i < heard.length; i++) {
    pitches[i] = 100 * heard[i].midi + heard[i].cents;
    breaks[i] = i > 0 && follows(heard[i], heard[i - 1]) ? 0 : 1;
  }
  return {pitches, breaks};
}

const EXCERPT_NOTES = 24;
const EXCERPTS = 8;

/** A long melody as a few excerpts spread over it, which show the hand's habits as well. */
export function excerptsOf(melody: Melody): Melody {
  const {length} = melody.pitches;
  if (length <= EXCERPTS * EXCERPT_NOTES) {
    return melody;
  }
  const pitches = new Float64Array(EXCERPTS * EXCERPT_NOTES);
  const breaks = new Uint8Array(pitches.length + 1).fill(1);
  for (let excerpt = 0; excerpt < EXCERPTS; excerpt++) {
    const from = Math.floor((excerpt * (length - EXCERPT_NOTES)) / (EXCERPTS - 1));
    pitches.set(melody.pitches.subarray(from, from + EXCERPT_NOTES), excerpt * EXCERPT_NOTES);
    breaks.set(melody.breaks.subarray(from + 1, from + EXCERPT_NOTES), excerpt * EXCERPT_NOTES + 1);
  }
  return {pitches, breaks};
}

/** How readily a melody moves by so many semitones: steps most, a tritone least. */
const MOVE_WEIGHTS = [0.5, 1, 1, 0.5, 0.5, 0.35, 0.12, 0.35];
const WIDE_MOVE_WEIGHT = 0.2;

/** A repeated note moves by more than this only when the finger tries again. */
const SAME_PITCH_CENTS = 25;
const MOVED_REPEAT_WEIGHT = 0.2;

/** How likely it is that a move of `movedCents` was meant as `semitones`. */
export function moveWeight(semitones: number, movedCents: number): number {
  const size = semitones < 0 ? -semitones : semitones;
  if (size === 0 && movedCents * movedCents > SAME_PITCH_CENTS * SAME_PITCH_CENTS) {
    return MOVED_REPEAT_WEIGHT;
  }
  return size < MOVE_WEIGHTS.length ? MOVE_WEIGHTS[size] : WIDE_MOVE_WEIGHT;
}

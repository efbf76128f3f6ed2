import {range} from 'd3-array';
import type {HeardNote} from '../../pitch';
import {eachInSteps, type Steps} from '../steps';
import {follows, tuningStrokesOf} from './phrases';

/** Notes as bare pitches, in typed arrays, since the search goes over them many times. */
export interface Melody {
  /** In cents: 100 × the MIDI number, plus the note's cents. */
  pitches: Float64Array;
  /** 1 where a phrase begins, and once more after the last note. */
  breaks: Uint8Array;
  /** 1 for a note that is plainly an open string being tuned. Its name is not in question. */
  isPinned: Uint8Array;
}

/** A note further from an open string may be its neighbour under a wrong finger. */
const PLAINLY_OPEN_CENTS = 30;

export function* melodyOf(heard: readonly HeardNote[]): Steps<Melody> {
  const pitches = new Float64Array(heard.length);
  const breaks = new Uint8Array(heard.length + 1).fill(1);
  const plainMidis = new Uint8Array(heard.length);
  yield* eachInSteps(heard, (note, i) => {
    pitches[i] = 100 * note.midi + note.cents;
    breaks[i] = i > 0 && follows(note, heard[i - 1]) ? 0 : 1;
    plainMidis[i] = Math.abs(note.cents) < PLAINLY_OPEN_CENTS ? note.midi : 0;
  });
  return {pitches, breaks, isPinned: tuningStrokesOf(heard, plainMidis)};
}

export const partOf = ({pitches, breaks, isPinned}: Melody, from: number, to: number): Melody => ({
  pitches: pitches.subarray(from, to),
  breaks: breaks.slice(from, to + 1).fill(1, -1),
  isPinned: isPinned.subarray(from, to),
});

const EXCERPT_NOTES = 24;
const EXCERPTS = 8;

/** A long melody as a few excerpts spread over it, which show the hand's habits as well. */
export function excerptsOf(melody: Melody): Melody {
  const {length} = melody.pitches;
  if (length <= EXCERPTS * EXCERPT_NOTES) {
    return melody;
  }
  const indices = range(EXCERPTS).flatMap(excerpt => {
    const from = Math.floor((excerpt * (length - EXCERPT_NOTES)) / (EXCERPTS - 1));
    return range(from, from + EXCERPT_NOTES);
  });
  return {
    pitches: Float64Array.from(indices, i => melody.pitches[i]),
    breaks: Uint8Array.from([...indices, length], (i, at) =>
      at % EXCERPT_NOTES === 0 ? 1 : melody.breaks[i],
    ),
    isPinned: Uint8Array.from(indices, i => melody.isPinned[i]),
  };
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

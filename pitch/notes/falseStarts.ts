import type {HeardNote} from '../types';

/** A string that does not speak at once stutters, or whistles an overtone, for up to this long. */
const LONGEST_FALSE_START_MS = 150;

/** The note itself, its octave and its twelfth, in semitones. */
const FALSE_START_INTERVALS = [0, 12, 19];

/** The note proper follows at once, and is much longer. A rhythm of 1 to 2 is two notes. */
const LONGEST_GAP_MS = 70;
const LEAST_LENGTH_RATIO = 2.5;

/** A following note has been found, if there is one, this long after it began. */
const FINDING_MS = 100;

const endMsOf = (note: HeardNote) => note.startMs + note.durationMs;

const leadsInto = (first: HeardNote, midi: number) =>
  FALSE_START_INTERVALS.includes(first.midi - midi);

/** Holds a short note back until it is clear that it was not just the next note's attack. */
export function createFalseStartFilter(onNote: (note: HeardNote) => void) {
  let waiting: HeardNote | null = null;

  function release() {
    const note = waiting;
    waiting = null;
    if (note) {
      onNote(note);
    }
  }

  return {
    add(note: HeardNote) {
      const follows =
        waiting !== null &&
        note.startMs - endMsOf(waiting) < LONGEST_GAP_MS &&
        leadsInto(waiting, note.midi);
      if (waiting && follows && note.durationMs > LEAST_LENGTH_RATIO * waiting.durationMs) {
        waiting = null;
      }
      // One of a row of quick strokes is no false start.
      const isInRow = waiting !== null && follows;
      release();
      waiting = note;
      if (isInRow || note.durationMs >= LONGEST_FALSE_START_MS) {
        release();
      }
    },

    /** Call it every hop, with the name of the note that is sounding, or 0. */
    advance(nowMs: number, soundingMidi: number) {
      if (
        waiting &&
        !leadsInto(waiting, soundingMidi) &&
        nowMs - endMsOf(waiting) > LONGEST_GAP_MS + FINDING_MS
      ) {
        release();
      }
    },

    finish: release,
  };
}

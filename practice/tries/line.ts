import type {HeardNote} from '../../pitch';

export type PlayedNote = Pick<HeardNote, 'startMs' | 'durationMs' | 'midi' | 'cents'>;

/** A silence this long is a rest. A breath between phrases is shorter. */
export const REST_MS = 1000;
const BREATH_MS = 350;
/** For someone who stops after every note, a silence counts only if it is this many times the usual. */
const OVER_USUAL_GAP = 1.5;
/** A beginner's tries at one note lie up to this far apart, and a wrong note further. */
const SAME_NOTE_SEMITONES = 0.7;

/** How unlikely an interval is in any music, in bits. Every piece has scales in it. */
function surpriseOf(semitones: number, semitonesBefore: number): number {
  const size = Math.abs(semitones);
  if (size < 2.5) {
    return semitones * semitonesBefore > 0 ? 1 : 2;
  }
  return size < 4.5 ? 3 : 4;
}

/**
 * The melody of a session, as steps. Strokes on one pitch are one step, so that neither the
 * bowing nor a note heard in two parts changes it. Rhythm is left out: practice varies it.
 */
export class Line {
  readonly pitches: number[] = [];
  readonly midis: number[] = [];
  readonly bits: number[] = [];
  /** The length of the rest before each step, or 0 where there is none. */
  readonly restsMs: number[] = [];
  /** Whether there is a rest or a breath before each step. */
  readonly opensPhrase: boolean[] = [];
  /** The index of each step's first note. */
  readonly firstNotes: number[] = [];
  private noteCount = 0;
  private endMs = -Infinity;
  private lastGapMs = 0;
  private gapBeforeMs = 0;

  get length(): number {
    return this.pitches.length;
  }

  private silenceMsBefore({startMs}: PlayedNote, leastMs: number): number {
    const gapMs = startMs - this.endMs;
    const usualMs = Math.min(this.lastGapMs, this.gapBeforeMs);
    return gapMs >= leastMs && gapMs >= OVER_USUAL_GAP * usualMs ? gapMs : 0;
  }

  /** The rest that comes before this note if it is the next, or 0. */
  restMsBefore(note: PlayedNote): number {
    return this.silenceMsBefore(note, REST_MS);
  }

  add(note: PlayedNote): void {
    const {pitches, midis, length} = this;
    const restMs = this.restMsBefore(note);
    const pitch = note.midi + note.cents / 100;
    const semitones = pitch - pitches[length - 1];
    const opensPhrase = this.silenceMsBefore(note, BREATH_MS) > 0;
    if (opensPhrase || (note.midi !== midis[length - 1] && Math.abs(semitones) >= 0.5)) {
      const before = pitches[length - 1] - pitches[length - 2];
      this.bits.push(surpriseOf(restMs > 0 ? Infinity : semitones, before));
      pitches.push(pitch);
      midis.push(note.midi);
      this.restsMs.push(restMs);
      this.opensPhrase.push(opensPhrase);
      this.firstNotes.push(this.noteCount);
    }
    this.gapBeforeMs = this.lastGapMs;
    this.lastGapMs = length > 0 ? note.startMs - this.endMs : 0;
    this.endMs = note.startMs + note.durationMs;
    this.noteCount += 1;
  }

  agree(step: number, other: number): boolean {
    return Math.abs(this.pitches[step] - this.pitches[other]) <= SAME_NOTE_SEMITONES;
  }

  /** The first note of a step, or the number of notes for the step after the last. */
  noteAt(step: number): number {
    return this.firstNotes[step] ?? this.noteCount;
  }
}

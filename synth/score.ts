/** One note, and how the player plays it. */
export interface PlayedNote {
  midi: number;
  ms: number;
  /** How far from true the finger lands. */
  cents?: number;
  /** Silence before the note. */
  restMs?: number;
  /** `cents` is the reach to each side of the centre. */
  vibrato?: {cents: number; hz: number};
  /** Taken in the same bow as the note before. */
  slurred?: boolean;
  /** A slurred note that the finger slides to takes this long to arrive. */
  slideMs?: number;
  /** The finger moves to `cents`, beginning `atMs` into the note. */
  correction?: {atMs: number; cents: number; overMs?: number};
  /** Bowed, unless given. */
  touch?: 'plucked' | 'harmonic';
  /** Time in which the string dies away by 60 dB, once the bow has left it. */
  ringMs?: number;
}

export interface TimedNote extends PlayedNote {
  startMs: number;
}

export function withStartTimes(notes: PlayedNote[]): TimedNote[] {
  let endMs = 0;
  return notes.map(note => {
    const startMs = endMs + (note.restMs ?? 0);
    endMs = startMs + note.ms;
    return {...note, startMs};
  });
}

/** The notes of one bow stroke, or a single plucked note. */
export type Stroke = TimedNote[];

export function strokesOf(notes: TimedNote[]): Stroke[] {
  const strokes: Stroke[] = [];
  for (const note of notes) {
    if (note.slurred && !note.restMs && strokes.length > 0) {
      strokes[strokes.length - 1].push(note);
    } else {
      strokes.push([note]);
    }
  }
  return strokes;
}

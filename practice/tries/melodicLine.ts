import type {HeardNote} from '../../pitch';
import {cutSpan, type Span} from './spans';

export type TrackedNote = Pick<HeardNote, 'startMs' | 'durationMs' | 'midi' | 'cents'>;

/** A silence this long is a rest. A breath between phrases is shorter. */
export const REST_MS = 1000;
/** A rest this long is a break: what follows it is a new phrase, not the old one after a halt. */
export const BREAK_MS = 2000;
const BREATH_MS = 350;
/** For someone who stops after every note, a silence counts only if it is this many times the usual. */
const OVER_USUAL_GAP = 1.5;
/** A beginner's tries at one note lie up to this far apart, and a wrong note further. */
const SAME_NOTE_SEMITONES = 0.7;
/** A seed is so many pitches in a row. Earlier playings are looked up by their seeds. */
export const SEED_STEPS = 4;

const {abs} = Math;

/** How unlikely an interval is in any music, in bits. Every piece has scales in it. */
function surpriseOf(semitones: number, semitonesBefore: number): number {
  const size = abs(semitones);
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
  /** The surprise of the interval into each step. */
  readonly bits: number[] = [];
  /** The length of the rest before each step, or 0 where there is none. */
  readonly restsMs: number[] = [];
  /** Whether there is a rest or a breath before each step. */
  readonly opensPhrase: boolean[] = [];
  /** The index of each step's first note. */
  readonly firstNotes: number[] = [];
  length = 0;
  private lastSemitones = 0;
  private noteCount = 0;
  private endMs = -Infinity;
  private lastGapMs = 0;
  private gapBeforeMs = 0;

  /** The silence before this note if it is the next, or 0 if that is no breath and no rest. */
  silenceMsBefore({startMs}: TrackedNote): number {
    const gapMs = startMs - this.endMs;
    return gapMs >= BREATH_MS &&
      gapMs >= OVER_USUAL_GAP * Math.min(this.lastGapMs, this.gapBeforeMs)
      ? gapMs
      : 0;
  }

  add(note: TrackedNote): void {
    const {pitches, length} = this;
    const {midi, startMs} = note;
    const silenceMs = this.silenceMsBefore(note);
    const pitch = midi + note.cents / 100;
    const semitones = length > 0 ? pitch - pitches[length - 1] : 0;
    if (silenceMs > 0 || (midi !== this.midis[length - 1] && abs(semitones) >= 0.5)) {
      const isRest = silenceMs >= REST_MS;
      this.bits[length] = surpriseOf(isRest ? Infinity : semitones, this.lastSemitones);
      this.midis[length] = midi;
      this.restsMs[length] = isRest ? silenceMs : 0;
      this.opensPhrase[length] = silenceMs > 0;
      this.firstNotes[length] = this.noteCount;
      pitches[length] = pitch;
      this.lastSemitones = semitones;
      this.length += 1;
    }
    this.gapBeforeMs = this.lastGapMs;
    this.lastGapMs = length > 0 ? startMs - this.endMs : 0;
    this.endMs = startMs + note.durationMs;
    this.noteCount += 1;
  }

  /** The names of `SEED_STEPS` steps from this one on, as one number. NaN at the end of the line. */
  seedAt(step: number): number {
    const {midis} = this;
    return ((midis[step] * 128 + midis[step + 1]) * 128 + midis[step + 2]) * 128 + midis[step + 3];
  }

  agree(step: number, other: number): boolean {
    const semitones = this.pitches[step] - this.pitches[other];
    return semitones <= SAME_NOTE_SEMITONES && semitones >= -SAME_NOTE_SEMITONES;
  }

  /** Whether a rest, or the line's end, lies within two steps. */
  isNearRest(step: number): boolean {
    let at = step - 2;
    while (at <= step + 2 && this.restsMs[at] === 0) {
      at += 1;
    }
    return at <= step + 2;
  }

  /** These spans, cut at their breaks. */
  phrasesIn(spans: readonly Span[]): Span[] {
    return spans.flatMap(span => cutSpan(span, step => this.restsMs[step] >= BREAK_MS));
  }

  /** For each step of these spans, how many steps its phrase has. */
  phraseSizesIn(spans: readonly Span[]): Uint32Array {
    const sizes = new Uint32Array(this.length);
    this.phrasesIn(spans).forEach(({from, to}) => sizes.fill(to - from, from, to));
    return sizes;
  }

  /** The first note of a step, or the number of notes for the step after the last. */
  noteAt(step: number): number {
    return this.firstNotes[step] ?? this.noteCount;
  }
}

/** Stored music, added to a line. It has no times: only a long rest before each phrase. */
export function lineOfPhrases(phrases: readonly (readonly number[])[], line = new Line()): Line {
  const {pitches, midis, bits, restsMs, opensPhrase} = line;
  for (const phrase of phrases) {
    for (let at = 0, before = 0; at < phrase.length; at++) {
      const semitones = at === 0 ? Infinity : phrase[at] - phrase[at - 1];
      const step = line.length++;
      pitches[step] = phrase[at];
      midis[step] = Math.round(phrase[at]);
      bits[step] = surpriseOf(semitones, before);
      restsMs[step] = at === 0 ? Infinity : 0;
      opensPhrase[step] = at === 0;
      before = semitones;
    }
  }
  return line;
}

/** A line, and the one in which its source is sought. They are the same for tries within a session. */
export interface LinePair {
  own: Line;
  source: Line;
  agree: (ownStep: number, sourceStep: number) => boolean;
}

export function pairOf(own: Line, source: Line): LinePair {
  const [ownPitches, sourcePitches] = [own.pitches, source.pitches];
  function agree(ownStep: number, sourceStep: number): boolean {
    const semitones = ownPitches[ownStep] - sourcePitches[sourceStep];
    return semitones <= SAME_NOTE_SEMITONES && semitones >= -SAME_NOTE_SEMITONES;
  }
  return {own, source, agree};
}

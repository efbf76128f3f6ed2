import {bisectLeft} from 'd3-array';
import type {MeantNote} from '../analysis/types';
import type {Steps} from '../steps';
import type {Span} from './spans';
import {Line} from './melodicLine';

const NOTES_A_PAUSE = 2048;

/** The line of a session's meant notes, which knows the notes and times of its steps. */
export class SessionLine extends Line {
  private readonly startsMs: number[] = [];

  private constructor(readonly notes: readonly MeantNote[]) {
    super();
  }

  static *of(notes: readonly MeantNote[]): Steps<SessionLine> {
    const line = new SessionLine(notes);
    for (let index = 0; index < notes.length; index++) {
      const {heard, midi, cents} = notes[index];
      line.add({startMs: heard.startMs, durationMs: heard.durationMs, midi, cents});
      line.startsMs[line.length - 1] ??= heard.startMs;
      if (index % NOTES_A_PAUSE === 0) {
        yield;
      }
    }
    return line;
  }

  /** The first note of a step. */
  noteOf(step: number): MeantNote {
    return this.notes[this.firstNotes[step]];
  }

  notesIn({from, to}: Span): MeantNote[] {
    return this.notes.slice(this.noteAt(from), this.noteAt(to));
  }

  /** The silence before a step. */
  gapMsBefore(step: number): number {
    const before = this.notes[this.noteAt(step) - 1]?.heard;
    return before && step < this.length
      ? this.startsMs[step] - before.startMs - before.durationMs
      : Infinity;
  }

  /** From the start of the first note to the start of the last. */
  timesOf({from, to}: Span): {fromMs: number; toMs: number} {
    return {fromMs: this.startsMs[from], toMs: this.notes[this.noteAt(to) - 1].heard.startMs};
  }

  /** The steps that begin within these times. */
  stepsBetween(fromMs: number, toMs: number): Span {
    return {from: bisectLeft(this.startsMs, fromMs), to: bisectLeft(this.startsMs, toMs + 1)};
  }
}

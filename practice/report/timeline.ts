import {landingOf} from '../analysis/landings';
import type {Analysis, MeantNote} from '../analysis/types';
import type {Steps} from '../steps';
import type {TrackedNote, Try} from '../tries';
import {triesOfAnalysis} from '../tries/ofAnalysis';

/** A try, from the start of its first note to the start of its last. */
export interface TryMark extends Pick<Try, 'number' | 'centsOff' | 'isInTune'> {
  fromMs: number;
  toMs: number;
}

/** What the timeline draws, at any zoom. */
export interface TimelineData {
  notes: readonly MeantNote[];
  /** The same notes, with their times. */
  played: readonly TrackedNote[];
  /** For each place in the music that was repeated, the indexes of the notes that played it. */
  places: readonly (readonly number[])[];
  tries: TryMark[];
  toleranceCents: number;
  endMs: number;
  /** The ends of the scale for the whole session. */
  lowCents: number;
  highCents: number;
}

/** The ends that the cents axis may have. Each side takes the first that holds its notes. */
const REACHES_CENTS = [25, 50, 75];
const FURTHEST_CENTS = 100;
/** So many wild notes may sit at the edge, so that they don't flatten all the others. */
const OUTSIDE_SHARE = 0.01;

/** Where the finger came down, if the note was then corrected. The timeline draws that as a tail. */
export const tailCentsOf = (note: MeantNote, toleranceCents: number): number | null =>
  note.landedCents !== null && landingOf(note, toleranceCents) === 'corrected'
    ? note.landedCents
    : null;

function* reachOn(side: 1 | -1, {notes, conditions: {toleranceCents}}: Analysis): Steps<number> {
  let outside = notes;
  for (const reach of REACHES_CENTS) {
    outside = outside.filter(
      note => side * (tailCentsOf(note, toleranceCents) ?? note.cents) > reach,
    );
    yield;
    if (toleranceCents < reach && outside.length <= OUTSIDE_SHARE * notes.length) {
      return side * reach;
    }
  }
  return side * FURTHEST_CENTS;
}

/** In order. A try at a few notes within a longer try gives way to it. */
export function outerTries(passages: readonly Try[][]): Try[] {
  const kept: Try[] = [];
  const lengthOf = ({fromNote, toNote}: Try) => toNote - fromNote;
  for (const attempt of passages.flat().sort((a, b) => a.fromNote - b.fromNote)) {
    const last = kept[kept.length - 1];
    if (!last || attempt.fromNote >= last.toNote) {
      kept.push(attempt);
    } else if (lengthOf(attempt) > lengthOf(last)) {
      kept[kept.length - 1] = attempt;
    }
  }
  return kept;
}

/** `listenedMs` may reach past the last note. */
export function* timelineOf(analysis: Analysis, listenedMs: number): Steps<TimelineData> {
  const {played, passages, places} = triesOfAnalysis(analysis);
  yield;
  const tries = outerTries(passages).map(({number, centsOff, isInTune, fromNote, toNote}) => ({
    number,
    centsOff,
    isInTune,
    fromMs: played[fromNote].startMs,
    toMs: played[toNote - 1].startMs,
  }));
  yield;
  const last = played[played.length - 1];
  return {
    notes: analysis.notes,
    played,
    places,
    tries,
    toleranceCents: analysis.conditions.toleranceCents,
    endMs: Math.max(1, listenedMs, last ? last.startMs + last.durationMs : 0),
    lowCents: yield* reachOn(-1, analysis),
    highCents: yield* reachOn(1, analysis),
  };
}

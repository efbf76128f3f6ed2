import {intonationOf} from '../music/intonation';
import type {Steps} from '../steps';
import type {TrackedNote} from './melodicLine';
import type {Span} from './spans';
import {Matcher} from './Matcher';
import {TRIES_COMPARED} from './passages';

export {REST_MS} from './melodicLine';
export type {TrackedNote};

export interface TryScore {
  /** The mean distance from the centre, in whole cents. */
  centsOff: number;
  isInTune: boolean;
}

/** How the try that just ended went. */
export interface TryResult extends TryScore {
  /** From 2. */
  number: number;
  /** Of the last few tries at the same notes, oldest first. */
  earlierCentsOff: number[];
  /** Against the try before. */
  change: 'closer' | 'further' | 'same';
}

/** One playing of a passage that was played more than once. */
export interface Try extends TryScore {
  passage: number;
  /** From 1. */
  number: number;
  /** Its notes are those from `fromNote` up to, but not including, `toNote`. */
  fromNote: number;
  toNote: number;
}

export interface SessionTries {
  /** Each passage's tries, oldest first. A passage may be a part of another. */
  passages: Try[][];
  /** For each note of the music that was played more than once, the notes that played it. */
  places: number[][];
}

/** A try is in tune when all but one note in ten are. */
const IN_TUNE_SHARE = 0.9;
/** Rounding alone makes a difference of one cent. */
const LEAST_CHANGE_CENTS = 2;
const NOTES_A_PAUSE = 128;

/** A matcher with running sums, from which any span is scored at once. */
function createScoredMatcher(toleranceCents: number) {
  const matcher = new Matcher();
  const sumsCents = [0];
  const inTuneCounts = [0];
  return {
    matcher,
    add(note: TrackedNote): void {
      const count = sumsCents.length - 1;
      const isInTune = intonationOf(note.cents, toleranceCents) === 'inTune';
      sumsCents.push(sumsCents[count] + Math.abs(note.cents));
      inTuneCounts.push(inTuneCounts[count] + Number(isInTune));
      matcher.add(note);
    },
    scoreOf(span: Span): TryScore {
      const [from, to] = [matcher.line.noteAt(span.from), matcher.line.noteAt(span.to)];
      return {
        centsOff: Math.round((sumsCents[to] - sumsCents[from]) / (to - from)),
        isInTune: inTuneCounts[to] - inTuneCounts[from] >= IN_TUNE_SHARE * (to - from),
      };
    },
  };
}

export interface TryTracker {
  /** Takes each finished note, at a cost that does not grow with the session. */
  add(note: TrackedNote): void;
  /** Call it after `REST_MS` of silence. Null unless the last notes repeated a passage. */
  atRest(): TryResult | null;
}

export function createTryTracker(toleranceCents: number): TryTracker {
  const {matcher, add, scoreOf} = createScoredMatcher(toleranceCents);
  function atRest(): TryResult | null {
    matcher.read(true);
    const match = matcher.open;
    if (!match) {
      return null;
    }
    const {tries, unlisted} = matcher.passages.passageOf(match);
    const earlierCentsOff = tries.slice(-TRIES_COMPARED).map(span => scoreOf(span).centsOff);
    const score = scoreOf(match.own);
    const gainCents = earlierCentsOff[earlierCentsOff.length - 1] - score.centsOff;
    const change =
      Math.abs(gainCents) < LEAST_CHANGE_CENTS ? 'same' : gainCents > 0 ? 'closer' : 'further';
    return {...score, number: unlisted + tries.length + 1, earlierCentsOff, change};
  }
  return {add, atRest};
}

/** The tries of a whole session, as a tracker finds them while it is played. */
export function* triesOf(
  notes: readonly TrackedNote[],
  toleranceCents: number,
): Steps<SessionTries> {
  const {matcher, add, scoreOf} = createScoredMatcher(toleranceCents);
  for (let from = 0; from < notes.length; from += NOTES_A_PAUSE) {
    notes.slice(from, from + NOTES_A_PAUSE).forEach(add);
    yield;
  }
  matcher.read(true);
  matcher.close();
  const {line, passages} = matcher;

  const notesByPlace = new Map<number, number[]>();
  for (let step = 0; step < line.length; step++) {
    const place = passages.placeOf(step);
    if (place !== step) {
      const played = notesByPlace.get(place) ?? [line.noteAt(place)];
      played.push(line.noteAt(step));
      notesByPlace.set(place, played);
    }
    if (step % (16 * NOTES_A_PAUSE) === 0) {
      yield;
    }
  }
  return {
    places: Array.from(notesByPlace.values()),
    passages: Array.from(passages.all, ({tries, unlisted}, passage) =>
      tries.map((span, index) => ({
        ...scoreOf(span),
        passage,
        number: unlisted + index + 1,
        fromNote: line.noteAt(span.from),
        toNote: line.noteAt(span.to),
      })),
    ),
  };
}

// Chooses the few known pieces that a session may hold, by the short runs of pitches (words) that
// they share with it, so that the matcher never has to search the whole repertoire.
import {bisectRight, sort, sum} from 'd3-array';
import type {Steps} from '../steps';
import {Line} from '../tries/melodicLine';
import {lineOfMelody, packMidis, type KnownPiece, type Repertoire} from './repertoire';

/** The melodies of the pieces that a line may hold, as one line to match it with. */
export interface KnownMusic {
  line: Line;
  pieceAt: (step: number) => KnownPiece;
}

/** Melodies are sampled in words of so many steps. */
const WORD_STEPS = 6;
/** A larger repertoire is sampled more thinly, down to words that don't overlap. */
const WORDS_SAMPLED = 20_000;
/** A short melody has no words to spare. */
const LEAST_WORDS_A_PIECE = 24;
/** Each stretch of the line of this length chooses the piece with which it shares most. */
const WINDOW_STEPS = 32;
/** Bounds the work of matching. */
const MOST_KNOWN_STEPS = {fixed: 4000, aStep: 2};
const WORDS_A_PAUSE = 4096;

/** A few steps that the line has. */
interface Word {
  windows: number[];
  pieces: KnownPiece[];
}

function* wordsOf(line: Line): Steps<Map<string, Word>> {
  const text = packMidis(line.midis);
  const words = new Map<string, Word>();
  for (let step = 0; step + WORD_STEPS <= text.length; step++) {
    const letters = text.slice(step, step + WORD_STEPS);
    const window = Math.floor(step / WINDOW_STEPS);
    const windows = words.get(letters)?.windows;
    if (!windows) {
      words.set(letters, {windows: [window], pieces: []});
    } else if (windows[windows.length - 1] !== window) {
      windows.push(window);
    }
    if (step % WORDS_A_PAUSE === 0) {
      yield;
    }
  }
  return words;
}

/** Gives the number of words that it looked up. */
function markWords(words: Map<string, Word>, piece: KnownPiece, mostStride: number): number {
  const {melody} = piece;
  const stride = Math.min(mostStride, Math.ceil(melody.length / LEAST_WORDS_A_PIECE));
  let count = 0;
  for (let at = 0, last = melody.length - WORD_STEPS; at <= last; at += stride, count++) {
    const word = words.get(melody.slice(at, at + WORD_STEPS));
    if (word && word.pieces[word.pieces.length - 1] !== piece) {
      word.pieces.push(piece);
    }
  }
  return count;
}

/**
 * The likeliest first. It is the line that is indexed, and the repertoire that is scanned, so
 * there is no index to build at launch, to hold in memory or to keep up to date.
 */
export function* candidatesFor(line: Line, repertoire: Repertoire): Steps<KnownPiece[]> {
  const words = yield* wordsOf(line);
  const stepCount = sum(repertoire, piece => piece.melody.length);
  const stride = Math.min(WORD_STEPS, Math.ceil(stepCount / WORDS_SAMPLED));
  let work = 0;
  for (const piece of repertoire) {
    if ((work += markWords(words, piece, stride)) > WORDS_A_PAUSE) {
      work = 0;
      yield;
    }
  }
  const votesByWindow: Map<KnownPiece, number>[] = [];
  for (const {windows, pieces} of words.values()) {
    for (let index = 0; pieces.length > 0 && index < windows.length; index++) {
      const votes = (votesByWindow[windows[index]] ??= new Map());
      // A word that many pieces have says little.
      pieces.forEach(piece => votes.set(piece, (votes.get(piece) ?? 0) + 1 / pieces.length));
      if ((work += pieces.length) > WORDS_A_PAUSE) {
        work = 0;
        yield;
      }
    }
  }
  const wins = new Map<KnownPiece, number>();
  for (const votes of votesByWindow.filter(Boolean)) {
    const most = Math.max(...votes.values());
    votes.forEach((vote, piece) => vote === most && wins.set(piece, (wins.get(piece) ?? 0) + vote));
    yield;
  }
  return sort(wins.keys(), piece => -(wins.get(piece) ?? 0));
}

export function* knownMusicFor(line: Line, repertoire: Repertoire): Steps<KnownMusic> {
  const pieces: KnownPiece[] = [];
  const starts: number[] = [];
  const known = new Line();
  for (const piece of yield* candidatesFor(line, repertoire)) {
    if (known.length < MOST_KNOWN_STEPS.fixed + MOST_KNOWN_STEPS.aStep * line.length) {
      pieces.push(piece);
      starts.push(known.length);
      lineOfMelody(piece.melody, known);
      yield;
    }
  }
  return {line: known, pieceAt: step => pieces[bisectRight(starts, step) - 1]};
}

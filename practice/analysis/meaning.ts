import {AMBIGUOUS_CENTS} from '../../pitch';
import type {Key} from '../music/key';
import type {Steps} from '../steps';
import {
  explanationOf,
  assumptionsFor,
  clampMidi,
  logLikelihoodOf,
  type Explanation,
  type Assumptions,
  type Manner,
} from './explanation';
import {offsetGuesses, fingerGuesses, nearestNotes, noteGuesses, stringGuesses} from './guesses';
import {centreOf} from './pitchModel';
import {keysOnPath, type KeyState} from './keyPath';
import {excerptsOf, partOf, type Melody} from './melody';

/** What the player meant by each note. */
export interface Meanings extends Manner {
  midis: Uint8Array;
  isSure: Uint8Array;
  /** The likeliest key at each note. */
  states: KeyState[];
  /** Those of them that are sure enough to spell their notes. */
  spelling: ReadonlySet<KeyState>;
  /** The chosen key, or else the one that most notes are clearly in. */
  key: Key | null;
  /** Notes that a nearly as good explanation names otherwise. */
  disputed: ReadonlySet<number>;
}

/** A name is taken when it is four times as likely as its neighbour. */
export const SURE_PROBABILITY = 0.8;

/**
 * The lead that the best explanation needs over one that names a note otherwise. It is large, since
 * notes are not independent, and larger for a nearest name, which the note keeps even in doubt.
 */
const DISPUTE_LOG_ODDS = {renamed: 2, nearest: 4};

/** Fewer notes show neither a key nor a habit, and keep their nearest names. */
export const LEAST_NOTES_TO_RENAME = 8;

const SEARCH_ROUNDS = 3;
/** The whole melody starts from the best explanation, so one round settles it. */
const FINAL_ROUNDS = 1;
/** A long melody is named in parts of at most so many notes, with a pause after each. */
const PART_NOTES = 800;

type Scored = Explanation & {logLikelihood: number};

const byLikelihood = (a: Scored, b: Scored) => b.logLikelihood - a.logLikelihood;

/** Explanations of the melody, the likeliest first. */
function* search(melody: Melody, assumptions: Assumptions): Steps<Scored[]> {
  const {pitches} = melody;
  const tried = new Set<string>();
  const found: Scored[] = [];
  function* improve(guesses: Uint8Array[]): Steps<void> {
    for (const guess of guesses) {
      const id = guess.join();
      if (!tried.has(id)) {
        const explanation = explanationOf(melody, guess, assumptions, SEARCH_ROUNDS);
        tried.add(id).add(explanation.midis.join());
        found.push({...explanation, logLikelihood: logLikelihoodOf(melody, explanation)});
        yield;
      }
    }
  }
  yield* improve(offsetGuesses(pitches));
  // A wrong finger can pass for the open strings, so the plainest guess is followed up too.
  const leads = new Set([found[0], found.sort(byLikelihood)[0]]);
  yield* improve([...leads].flatMap(lead => fingerGuesses(pitches, lead)));
  yield* improve(noteGuesses(pitches, found.sort(byLikelihood)[0]));
  yield* improve(stringGuesses(pitches, found.sort(byLikelihood)[0]));
  return found.sort(byLikelihood);
}

function disputedNotes([best, ...rivals]: Scored[]): Set<number> {
  const {counts, sumsCents, tuningCents} = best.model;
  const disputed = new Set<number>();
  for (const rival of rivals) {
    const differing = new Float64Array(counts.length);
    best.midis.forEach((midi, i) => (differing[midi] += midi === rival.midis[i] ? 0 : 1));
    differing.forEach((count, midi) => {
      const isNearest = Math.abs(sumsCents[midi] / counts[midi] - tuningCents) < 50;
      const least = DISPUTE_LOG_ODDS[isNearest ? 'nearest' : 'renamed'];
      if (2 * count > counts[midi] && best.logLikelihood - rival.logLikelihood < least) {
        disputed.add(midi);
      }
    });
  }
  return disputed;
}

/** Names each note, inferring the keys and the player's habits with it. docs/advice.md has the method. */
export function* meaningsOf(melody: Melody, chosenKey: Key | null): Steps<Meanings> {
  const {length} = melody.pitches;
  const assumptions = assumptionsFor(chosenKey);
  const excerpts = excerptsOf(melody);
  const explanations = yield* search(excerpts, assumptions);
  const [best] = explanations;
  const {model, accidentalShare, widthsCents} = best;
  const disputed = disputedNotes(explanations);
  const mayRename = chosenKey !== null || length >= LEAST_NOTES_TO_RENAME;
  const [midis, isSure] = [new Uint8Array(length), new Uint8Array(length)];
  const states: KeyState[] = [];

  function namePart(from: number, to: number) {
    const part = partOf(melody, from, to);
    const explanation =
      excerpts === melody
        ? best
        : explanationOf(
            part,
            nearestNotes(part.pitches, midi => centreOf(model, midi)),
            assumptions,
            FINAL_ROUNDS,
            accidentalShare,
          );
    part.pitches.forEach((pitch, i) => {
      const midi = explanation.midis[i];
      if (mayRename && explanation.certainties[i] >= SURE_PROBABILITY && !disputed.has(midi)) {
        midis[from + i] = midi;
        isSure[from + i] = 1;
      } else {
        const nearest = clampMidi(
          Math.round((pitch - (mayRename ? explanation.model.tuningCents : 0)) / 100),
        );
        midis[from + i] = nearest;
        isSure[from + i] = !mayRename && Math.abs(pitch - 100 * nearest) < AMBIGUOUS_CENTS ? 1 : 0;
      }
    });
    states.push(...explanation.keys.states);
  }
  const partNotes = Math.ceil(length / Math.ceil(length / PART_NOTES));
  for (let from = 0; from < length; from += partNotes) {
    namePart(from, from + partNotes);
    yield;
  }

  const keys = chosenKey ? [] : keysOnPath(states, {midis, breaks: melody.breaks}, accidentalShare);
  const spelling = new Set(
    chosenKey ? assumptions.states : keys.flatMap(one => (one.isSpelled ? one.state : [])),
  );
  const key =
    chosenKey ?? (keys[0]?.isClear && 2 * keys[0].count >= length ? keys[0].state.key : null);
  return {midis, isSure, states, spelling, key, model, accidentalShare, widthsCents, disputed};
}

import {greatest} from 'd3-array';
import {AMBIGUOUS_CENTS} from '../../pitch';
import type {Key} from '../music/key';
import {
  explanationOf,
  assumptionsFor,
  inRange,
  logChanceOf,
  type Explanation,
  type Assumptions,
} from './explanation';
import {evenGuesses, fingerGuesses, nearestNotes, noteGuesses} from './guesses';
import {centreOf} from './hand';
import {marginOf, type KeyState} from './keyPath';
import {excerptsOf, type Melody} from './melody';

/** What the player meant by each note. */
export interface Meanings {
  explanation: Explanation;
  /** Notes that a nearly as good explanation names otherwise. */
  disputed: ReadonlySet<number>;
  midis: Uint8Array;
  isSure: Uint8Array;
}

/** A name is taken when it is four times as likely as its neighbour. */
export const SURE_CHANCE = 0.8;

/**
 * Whole explanations are compared on many notes that are not independent, so they need longer odds.
 * Where the best keeps the nearest name, doubt costs only a direction, so it needs longer odds still.
 */
const DISPUTE_LOG_ODDS = {renamed: 2, nearest: 4};

/** Fewer notes show neither a key nor a habit, and keep their nearest names. */
export const LEAST_TELLING_NOTES = 8;

const SEARCH_ROUNDS = 3;
/** The whole melody starts from the best explanation, so one round settles it. */
const FINAL_ROUNDS = 1;

type Scored = Explanation & {logChance: number};

const byChance = (a: Scored, b: Scored) => b.logChance - a.logChance;

/** Explanations of the melody, the likeliest first. */
function search(melody: Melody, assumptions: Assumptions): Scored[] {
  const {pitches} = melody;
  const tried = new Set<string>();
  const improve = (guess: Uint8Array): Scored[] => {
    const id = guess.join();
    if (tried.has(id)) {
      return [];
    }
    const explanation = explanationOf(melody, guess, assumptions, SEARCH_ROUNDS);
    tried.add(id).add(explanation.midis.join());
    return [{...explanation, logChance: logChanceOf(melody, explanation)}];
  };
  const even = evenGuesses(pitches).flatMap(improve);
  // A wrong finger can pass for the open strings, so the plainest guess is followed up too.
  const leads = new Set([even[0], even.sort(byChance)[0]]);
  const withFingers = [...leads].flatMap(lead => fingerGuesses(pitches, lead)).flatMap(improve);
  const explanations = [...even, ...withFingers].sort(byChance);
  return [...explanations, ...noteGuesses(pitches, explanations[0]).flatMap(improve)].sort(
    byChance,
  );
}

function disputedNotes([best, ...rivals]: Scored[]): Set<number> {
  const {counts, sumsCents, tuningCents} = best.hand;
  const disputed = new Set<number>();
  for (const rival of rivals) {
    const differing = new Float64Array(counts.length);
    best.midis.forEach((midi, i) => (differing[midi] += midi === rival.midis[i] ? 0 : 1));
    differing.forEach((count, midi) => {
      const isNearest = Math.abs(sumsCents[midi] / counts[midi] - tuningCents) < 50;
      const least = DISPUTE_LOG_ODDS[isNearest ? 'nearest' : 'renamed'];
      if (2 * count > counts[midi] && best.logChance - rival.logChance < least) {
        disputed.add(midi);
      }
    });
  }
  return disputed;
}

/** Infers the keys, the violin's tuning and the hand's habits together. docs/advice.md has the model. */
export function meaningsOf(melody: Melody, chosenKey: Key | null): Meanings {
  const {pitches} = melody;
  const assumptions = assumptionsFor(chosenKey);
  const excerpts = excerptsOf(melody);
  const explanations = search(excerpts, assumptions);
  const [best] = explanations;
  const explanation =
    excerpts === melody
      ? best
      : explanationOf(
          melody,
          nearestNotes(pitches, midi => centreOf(best.hand, midi)),
          assumptions,
          FINAL_ROUNDS,
          best.accidentalShare,
        );

  const disputed = disputedNotes(explanations);
  if (!chosenKey && pitches.length < LEAST_TELLING_NOTES) {
    const midis = nearestNotes(pitches, () => 0);
    const isSure = midis.map((midi, i) =>
      Math.abs(pitches[i] - 100 * midi) < AMBIGUOUS_CENTS ? 1 : 0,
    );
    return {explanation, disputed, midis, isSure};
  }
  const isSure = explanation.midis.map((midi, i) =>
    explanation.certainties[i] >= SURE_CHANCE && !disputed.has(midi) ? 1 : 0,
  );
  const midis = explanation.midis.map((midi, i) =>
    isSure[i] ? midi : inRange(Math.round((pitches[i] - explanation.hand.tuningCents) / 100)),
  );
  return {explanation, disputed, midis, isSure};
}

const CLEAR_KEY = {logOdds: 2.5, notes: 12};

/** The key that most of these notes are in, if no other is nearly as likely. */
export function clearKeyOf({explanation}: Meanings, {breaks}: Melody, fromIndex = 0): Key | null {
  const {midis, keys, accidentalShare} = explanation;
  const states = keys.states.slice(fromIndex);
  const counted = new Map<KeyState, number>();
  states.forEach(one => counted.set(one, (counted.get(one) ?? 0) + 1));
  const [state, count] = greatest(counted, ([, length]: [KeyState, number]) => length) ?? [];
  const isClear =
    state?.key &&
    count !== undefined &&
    count >= Math.max(CLEAR_KEY.notes, states.length / 2) &&
    marginOf(state, keys, {midis, breaks}, accidentalShare) >= CLEAR_KEY.logOdds;
  return isClear ? state.key : null;
}

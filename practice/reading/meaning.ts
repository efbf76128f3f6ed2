import {greatest, rollups} from 'd3-array';
import type {Key} from '../key';
import {accountOf, assumptionsFor, inRange, type Account, type Assumptions} from './account';
import {evenGuesses, fingerGuesses, nearestNotes, noteGuesses} from './guesses';
import {marginOf, type KeyState} from './keyPath';
import {excerptsOf, type Melody} from './melody';

/** What the player meant by each note. */
export interface Meanings {
  account: Account;
  /** Notes that a nearly as good account names otherwise. */
  disputed: ReadonlySet<number>;
  midis: Uint8Array;
  isSure: Uint8Array;
}

/** A name is taken when it is four times as likely as its neighbour. */
export const SURE_CHANCE = 0.8;

/** Whole accounts are compared on many notes that are not independent, so they need longer odds. */
const DISPUTE_LOG_ODDS = 2;

const SEARCH_ROUNDS = 3;
const FINAL_ROUNDS = 2;

const byChance = (a: Account, b: Account) => b.logChance - a.logChance;

/** Accounts of the melody, the likeliest first. */
function search(melody: Melody, assumptions: Assumptions): Account[] {
  const {pitches} = melody;
  const improve = (midis: Uint8Array) => accountOf(melody, midis, assumptions, SEARCH_ROUNDS);
  const even = evenGuesses(pitches).map(improve);
  // A wrong finger can pass for the open strings, so the plainest guess is followed up too.
  const leads = new Set([even[0], even.sort(byChance)[0]]);
  const withFingers = [...leads].flatMap(lead => fingerGuesses(pitches, lead)).map(improve);
  const accounts = [...even, ...withFingers].sort(byChance);
  return [...accounts, ...noteGuesses(pitches, accounts[0]).map(improve)].sort(byChance);
}

function disputedNotes([best, ...others]: Account[]): Set<number> {
  const disputed = new Set<number>();
  for (const rival of others.filter(other => best.logChance - other.logChance < DISPUTE_LOG_ODDS)) {
    const differing = new Float64Array(best.hand.counts.length);
    best.midis.forEach((midi, i) => (differing[midi] += midi === rival.midis[i] ? 0 : 1));
    differing.forEach((count, midi) => 2 * count > best.hand.counts[midi] && disputed.add(midi));
  }
  return disputed;
}

/** Infers the keys, the violin's tuning and the hand's habits together. docs/advice.md has the model. */
export function meaningsOf(melody: Melody, chosenKey: Key | null): Meanings {
  const {pitches} = melody;
  const assumptions = assumptionsFor(chosenKey);
  const excerpts = excerptsOf(melody);
  const accounts = search(excerpts, assumptions);
  const [best] = accounts;
  const account =
    excerpts === melody
      ? best
      : accountOf(
          melody,
          nearestNotes(pitches, midi => best.hand.expectedCents[midi]),
          assumptions,
          FINAL_ROUNDS,
          best.accidentalShare,
        );

  const disputed = disputedNotes(accounts);
  const isSure = account.midis.map((midi, i) =>
    account.certainties[i] >= SURE_CHANCE && !disputed.has(midi) ? 1 : 0,
  );
  const midis = account.midis.map((midi, i) =>
    isSure[i] ? midi : inRange(Math.round((pitches[i] - account.hand.tuningCents) / 100)),
  );
  return {account, disputed, midis, isSure};
}

const CLEAR_KEY = {logOdds: 2.5, notes: 12};

/** The key that most of these notes are in, if no other is nearly as likely. */
export function clearKeyOf({account}: Meanings, {breaks}: Melody, fromIndex = 0): Key | null {
  const {midis, keys, accidentalShare} = account;
  const states = keys.states.slice(fromIndex);
  const counted = rollups(
    states,
    same => same.length,
    state => state,
  );
  const [state, count] = greatest(counted, ([, length]: [KeyState, number]) => length) ?? [];
  const isClear =
    state?.key &&
    count !== undefined &&
    count >= Math.max(CLEAR_KEY.notes, states.length / 2) &&
    marginOf(state, keys, {midis, breaks}, accidentalShare) >= CLEAR_KEY.logOdds;
  return isClear ? state.key : null;
}

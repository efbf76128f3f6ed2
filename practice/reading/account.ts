import {HIGHEST_MIDI, LOWEST_MIDI} from '../../pitch';
import type {Key} from '../key';
import {chanceOfPitch, handOf, LEAST_SCATTER_CENTS, type Hand} from './hand';
import {chanceInKey, keyPathOf, statesFor, type KeyPath, type KeyState} from './keyPath';
import {moveWeight, type Melody} from './melody';

/** One way to explain a melody: the meant notes, their keys and the hand that played them. */
export interface Account {
  midis: Uint8Array;
  /** For each note, the chance that it was meant so, if the rest of the account is right. */
  certainties: Float64Array;
  hand: Hand;
  keys: KeyPath;
  accidentalShare: number;
  logChance: number;
}

export interface Assumptions {
  states: readonly KeyState[];
  leastScatterCents: number;
}

/** A player who has named the key is taken at their word: even a precise one may then miss widely. */
const SCATTER_IN_CHOSEN_KEY_CENTS = 18;

export const assumptionsFor = (chosenKey: Key | null): Assumptions => ({
  states: statesFor(chosenKey),
  leastScatterCents: chosenKey ? SCATTER_IN_CHOSEN_KEY_CENTS : LEAST_SCATTER_CENTS,
});

/** Even a strict tune has a wrong note now and then. Past the upper end it is in no key. */
const ACCIDENTAL_SHARE = {least: 0.01, assumed: 0.03, most: 0.2};
const ASSUMED_NOTES = 10;

export const inRange = (midi: number): number =>
  midi < LOWEST_MIDI ? LOWEST_MIDI : midi > HIGHEST_MIDI ? HIGHEST_MIDI : midi;

/** The note just below the pitch, at the violin's tuning. It and the next one up are the candidates. */
export const noteBelow = (pitch: number, {tuningCents}: Hand): number =>
  Math.floor((pitch - tuningCents) / 100);

function accidentalShareOf(midis: Uint8Array, {states}: KeyPath): number {
  let accidentals = ASSUMED_NOTES * ACCIDENTAL_SHARE.assumed;
  for (let i = 0; i < midis.length; i++) {
    accidentals += states[i].shares[midis[i] % 12] === 0 ? 1 : 0;
  }
  const share = accidentals / (midis.length + ASSUMED_NOTES);
  return Math.min(ACCIDENTAL_SHARE.most, Math.max(ACCIDENTAL_SHARE.least, share));
}

/** Names each note again from the account, and gives how many names changed. */
function rename({pitches, breaks}: Melody, account: Account): number {
  const {midis, certainties, hand, keys, accidentalShare} = account;
  const chanceOf = (i: number, midi: number) =>
    midi === inRange(midi)
      ? chanceOfPitch(hand, pitches[i], midi, midi === midis[i]) *
        chanceInKey(midi, keys.states[i], accidentalShare) *
        (breaks[i] ? 1 : moveWeight(midi - midis[i - 1], pitches[i] - pitches[i - 1])) *
        (breaks[i + 1] ? 1 : moveWeight(midi - midis[i + 1], pitches[i] - pitches[i + 1]))
      : 0;
  let changes = 0;
  for (let i = 0; i < pitches.length; i++) {
    const below = noteBelow(pitches[i], hand);
    const [low, high] = [chanceOf(i, below), chanceOf(i, below + 1)];
    const midi = inRange(low > high ? below : below + 1);
    certainties[i] = (low > high ? low : high) / (low + high) || 0;
    changes += midi === midis[i] ? 0 : 1;
    midis[i] = midi;
  }
  return changes;
}

function logChanceOf({pitches, breaks}: Melody, {midis, hand, keys}: Account): number {
  let total = keys.logChance - hand.cost;
  for (let i = 0; i < pitches.length; i++) {
    const move = breaks[i] ? 1 : moveWeight(midis[i] - midis[i - 1], pitches[i] - pitches[i - 1]);
    total += Math.log(move * chanceOfPitch(hand, pitches[i], midis[i], true));
  }
  return total;
}

/**
 * From a first guess at the names, fits the keys and the hand to the names and the names to them,
 * in turn, until nothing changes or `rounds` are up (hard expectation-maximisation).
 */
export function accountOf(
  melody: Melody,
  midis: Uint8Array,
  {states, leastScatterCents}: Assumptions,
  rounds: number,
  assumedAccidentalShare = ACCIDENTAL_SHARE.assumed,
): Account {
  const certainties = new Float64Array(midis.length);
  let accidentalShare = assumedAccidentalShare;
  for (let round = 1; ; round++) {
    const keys = keyPathOf({midis, breaks: melody.breaks}, states, accidentalShare);
    const fittedShare = accidentalShare;
    accidentalShare = accidentalShareOf(midis, keys);
    const hand = handOf(melody.pitches, midis, leastScatterCents);
    const account = {midis, certainties, hand, keys, accidentalShare, logChance: 0};
    account.logChance = logChanceOf(melody, account);
    const isSettled =
      rename(melody, account) === 0 && Math.abs(accidentalShare - fittedShare) < 0.025;
    if (isSettled || round === rounds) {
      return account;
    }
  }
}

import {HIGHEST_MIDI, LOWEST_MIDI} from '../../pitch';
import type {Key} from '../music/key';
import {ACCIDENTAL_SHARE, accidentalShareOf, accidentalWidthsOf, ANY_WIDTHS} from './accidentals';
import {likelihoodOfPitch, pitchModelOf, LEAST_SCATTER_CENTS, type PitchModel} from './pitchModel';
import {probabilityInKey, keyPathOf, statesFor, type KeyPath, type KeyState} from './keyPath';
import {moveWeight, type Melody} from './melody';

/** One way to explain a melody: the meant notes, their keys, and where the player puts each. */
export interface Explanation {
  midis: Uint8Array;
  /** For each note, the probability that it was meant so, if the rest of the explanation is right. */
  certainties: Float64Array;
  model: PitchModel;
  keys: KeyPath;
  accidentalShare: number;
  /** By pitch class, how far from its expected pitch an accidental may well lie. */
  widthsCents: readonly number[];
}

export interface Assumptions {
  states: readonly KeyState[];
  leastScatterCents: number;
  isKeyChosen: boolean;
}

/** A player who has named the key is taken at their word: even a precise one may then miss widely. */
const SCATTER_IN_CHOSEN_KEY_CENTS = 18;

export const assumptionsFor = (chosenKey: Key | null): Assumptions => ({
  states: statesFor(chosenKey),
  leastScatterCents: chosenKey ? SCATTER_IN_CHOSEN_KEY_CENTS : LEAST_SCATTER_CENTS,
  isKeyChosen: chosenKey !== null,
});

/** Another round would change next to nothing. */
const SETTLED = {changedShare: 0.01, accidentalShare: 0.025};

/** Further than this from where the hand would put a note, a pitch is another note. */
const REACH_CENTS = {inKey: 84, accidental: 55};

/** A pitch this near to its note's expected pitch, and this far from the next one's, is certain. */
const PLAIN_CENTS = {own: 22, neighbour: 65};

// Local copies: on Hermes each use of an import is a call, and `clampMidi` is in the hot loop.
const [LOWEST, HIGHEST] = [LOWEST_MIDI, HIGHEST_MIDI];

export const clampMidi = (midi: number): number =>
  midi < LOWEST ? LOWEST : midi > HIGHEST ? HIGHEST : midi;

/** The note just below the pitch, at the violin's tuning. It and the next one up are the candidates. */
export const noteBelow = (pitch: number, {tuningCents}: PitchModel): number =>
  Math.floor((pitch - tuningCents) / 100);

/** What an explanation says of the player, whatever the notes. */
export type Manner = Pick<Explanation, 'model' | 'accidentalShare' | 'widthsCents'>;

/** In log odds: how much less likely an accidental is for lying off its expected pitch. */
const strayCostOf = (pitch: number, midi: number, {model, widthsCents}: Manner) =>
  ((pitch - 100 * midi - model.expectedCents[midi]) / widthsCents[midi % 12]) ** 2;

/**
 * How likely this player is to mean that note and give this pitch. Notes of the key are favoured.
 * `isCounted` says that the model was fitted with this pitch as that note.
 */
export function likelihoodOfNote(
  pitch: number,
  midi: number,
  state: KeyState,
  manner: Manner,
  isCounted: boolean,
): number {
  const {model, accidentalShare} = manner;
  const reachCents = state.shares[midi % 12] > 0 ? REACH_CENTS.inKey : REACH_CENTS.accidental;
  return midi === clampMidi(midi) &&
    Math.abs(pitch - 100 * midi - model.expectedCents[midi]) <= reachCents
    ? likelihoodOfPitch(model, pitch, midi, isCounted) *
        probabilityInKey(midi, state, accidentalShare) *
        Math.exp(-strayCostOf(pitch, midi, manner))
    : 0;
}

/** Names each note again from the explanation, and gives how many names changed. */
function reassignNotes({pitches, breaks, isPinned}: Melody, explanation: Explanation): number {
  const {midis, certainties, model, keys} = explanation;
  const likelihoodAt = (i: number, midi: number) =>
    likelihoodOfNote(pitches[i], midi, keys.states[i], explanation, midi === midis[i]) *
    (breaks[i] ? 1 : moveWeight(midi - midis[i - 1], pitches[i] - pitches[i - 1])) *
    (breaks[i + 1] ? 1 : moveWeight(midi - midis[i + 1], pitches[i] - pitches[i + 1]));
  const {expectedCents} = model;
  const {abs} = Math;
  // Most notes lie in their key, on their name, and far from where any neighbour is expected.
  const isPlain = (i: number) => {
    const midi = midis[i];
    const cents = pitches[i] - 100 * midi;
    const neighbour = cents > expectedCents[midi] ? 1 : -1;
    return (
      keys.states[i].shares[midi % 12] > 0 &&
      abs(cents - expectedCents[midi]) < PLAIN_CENTS.own &&
      abs(cents - 100 * neighbour - expectedCents[midi + neighbour]) > PLAIN_CENTS.neighbour
    );
  };
  let changes = 0;
  for (let i = 0, {length} = pitches; i < length; i++) {
    if (isPinned[i] || isPlain(i)) {
      certainties[i] = 1;
      continue;
    }
    const below = noteBelow(pitches[i], model);
    const low = likelihoodAt(i, below);
    const high = likelihoodAt(i, below + 1);
    const midi = clampMidi(low > high ? below : below + 1);
    certainties[i] = (low > high ? low : high) / (low + high) || 0;
    changes += midi === midis[i] ? 0 : 1;
    midis[i] = midi;
  }
  return changes;
}

/** How well the explanation explains the melody. */
export function logLikelihoodOf({pitches, breaks}: Melody, explanation: Explanation): number {
  const {midis, model, keys} = explanation;
  let total = keys.logLikelihood - model.cost;
  for (let i = 0, {length} = pitches; i < length; i++) {
    const move = breaks[i] ? 1 : moveWeight(midis[i] - midis[i - 1], pitches[i] - pitches[i - 1]);
    total += Math.log(move * likelihoodOfPitch(model, pitches[i], midis[i], true));
    total -= strayCostOf(pitches[i], midis[i], explanation);
  }
  return total;
}

/**
 * From a first guess at the names, fits the keys and the model to the names and the names to them,
 * in turn, until nothing changes or `rounds` are up (hard expectation-maximisation).
 */
export function explanationOf(
  melody: Melody,
  midis: Uint8Array,
  {states, leastScatterCents, isKeyChosen}: Assumptions,
  rounds: number,
  assumedAccidentalShare = ACCIDENTAL_SHARE.assumed,
): Explanation {
  melody.isPinned.forEach(
    (isPinned, i) => isPinned && (midis[i] = Math.round(melody.pitches[i] / 100)),
  );
  const certainties = new Float64Array(midis.length);
  let accidentalShare = assumedAccidentalShare;
  for (let round = 1; ; round++) {
    const keys = keyPathOf({midis, breaks: melody.breaks}, states, accidentalShare);
    const fittedShare = accidentalShare;
    accidentalShare = accidentalShareOf(midis, keys);
    const model = pitchModelOf(melody.pitches, midis, leastScatterCents);
    const widthsCents = isKeyChosen
      ? accidentalWidthsOf(melody.pitches, model, states[0])
      : ANY_WIDTHS;
    const explanation = {midis, certainties, model, keys, accidentalShare, widthsCents};
    const changes = reassignNotes(melody, explanation);
    const isSettled =
      changes <= SETTLED.changedShare * midis.length &&
      Math.abs(accidentalShare - fittedShare) < SETTLED.accidentalShare;
    if (isSettled || round === rounds) {
      // The model must count each note under the name that it ends with.
      return changes === 0
        ? explanation
        : {...explanation, model: pitchModelOf(melody.pitches, midis, leastScatterCents)};
    }
  }
}

import {median, range, sum} from 'd3-array';
import {HIGHEST_MIDI, LOWEST_MIDI, OPEN_STRING_MIDIS} from '../../pitch';
import {fingerOf, FINGERS, isOpenString, stringOf} from '../music/fingerboard';
import {nearerZero} from '../statistics/clamp';

/**
 * Roughly where a player puts each note, by medians. It serves only to name notes, for which it is
 * made hundreds of times. All that is said to the player comes from the fit in model.ts.
 */
export interface PitchModel {
  tuningCents: number;
  /** By MIDI number: the offset that the rest of the playing predicts, and the note's own count and sum. */
  expectedCents: Float64Array;
  counts: Float64Array;
  sumsCents: Float64Array;
  variances: number[];
  /** How unusual such a player is, in log odds. */
  cost: number;
}

/** A note's offset is a sum of these parts. This is how large each usually is, in cents. */
const USUAL = {tuning: 24, string: 8, hand: 14, finger: 22, note: 10};

/** Further off than this, the same playing is better heard a semitone away, in another key. */
const FURTHEST_CENTS = {violin: 50, hand: 56};
/** Next to nothing up to `furthestCents`, and then steep. */
const wallCost = (cents: number, furthestCents: number) => (cents / furthestCents) ** 12;

/** In log odds, by Student's t with three degrees of freedom: a large part is rare, but possible. */
const costOf = (cents: number, usualCents: number) => 2 * Math.log1p((cents / usualCents) ** 2 / 3);

/** The scatter that is assumed before any note, and how many notes that assumption is worth. */
const ASSUMED = {fingeredCents: 14, openCents: 6, notes: 5};
export const LEAST_SCATTER_CENTS = 5;
/** In one note's scatter, that of all fingered or all open notes weighs as much as so many notes. */
const KIND_NOTES = 12;
/** A slip counts as no more than 40 cents. */
const SLIP_SQUARE = 40 ** 2;

const FINGERED_MIDIS = range(LOWEST_MIDI, HIGHEST_MIDI + 1).filter(midi => !isOpenString(midi));
const byMidi = <Value>(valueOf: (midi: number) => Value) => range(HIGHEST_MIDI + 1).map(valueOf);
const STRING_BY_MIDI = byMidi(stringOf);
/** 0 for an open string, and above first position. */
export const FINGER_BY_MIDI = byMidi(midi => (midi < LOWEST_MIDI ? 0 : (fingerOf(midi) ?? 0)));

/** What some notes' offsets share: their median, shrunk by one added zero. One note shows nothing. */
const sharedCents = (offsets: number[]) =>
  offsets.length < 2 ? 0 : (median([0, ...offsets]) ?? 0);

/** By MIDI number. A note's own scatter is shrunk towards that of its kind: fingered, or open. */
function variancesOf(
  pitches: Float64Array,
  midis: Uint8Array,
  {counts, sumsCents}: Pick<PitchModel, 'counts' | 'sumsCents'>,
  leastFingeredCents: number,
): number[] {
  const squares = byMidi(() => 0);
  for (let i = 0, {length} = pitches; i < length; i++) {
    const midi = midis[i];
    const off = pitches[i] - 100 * midi - sumsCents[midi] / counts[midi];
    squares[midi] += off * off < SLIP_SQUARE ? off * off : SLIP_SQUARE;
  }
  const freedomOf = (midi: number) => Math.max(0, counts[midi] - 1);
  const shrunk = (own: readonly number[], towards: number, weight: number) =>
    (sum(own, midi => squares[midi]) + weight * towards) / (sum(own, freedomOf) + weight);
  const fingered = Math.max(
    leastFingeredCents ** 2,
    shrunk(FINGERED_MIDIS, ASSUMED.fingeredCents ** 2, ASSUMED.notes),
  );
  const open = Math.max(
    LEAST_SCATTER_CENTS ** 2,
    shrunk(OPEN_STRING_MIDIS, ASSUMED.openCents ** 2, ASSUMED.notes),
  );
  return byMidi(midi => {
    const usual = isOpenString(midi) ? open : fingered;
    return counts[midi] < 2 ? usual : Math.max(usual, shrunk([midi], usual, KIND_NOTES));
  });
}

/** The model of these pitches, if they were meant as these notes. */
export function pitchModelOf(
  pitches: Float64Array,
  midis: Uint8Array,
  leastScatterCents: number,
): PitchModel {
  const counts = new Float64Array(HIGHEST_MIDI + 1);
  const sumsCents = new Float64Array(counts.length);
  for (let i = 0, {length} = pitches; i < length; i++) {
    counts[midis[i]] += 1;
    sumsCents[midis[i]] += pitches[i] - 100 * midis[i];
  }
  const meanOf = (midi: number) => sumsCents[midi] / counts[midi];
  const open = OPEN_STRING_MIDIS.filter(midi => counts[midi] > 0);
  const fingered = FINGERED_MIDIS.filter(midi => counts[midi] > 0);

  // The median of the open strings, the fingered notes taken as one, and the session's A (zero).
  const ofFingers = fingered.length < 2 ? [] : [sharedCents(fingered.map(meanOf))];
  const tuningCents = median([0, ...open.map(meanOf), ...ofFingers]) ?? 0;
  const expectedCents = new Float64Array(counts.length).fill(tuningCents);
  const residualOf = (midi: number) => meanOf(midi) - expectedCents[midi];
  const shift = (cents: number, applies: (midi: number) => boolean) =>
    FINGERED_MIDIS.forEach(midi => (expectedCents[midi] += applies(midi) ? cents : 0));

  // A violin is never left a semitone off, so this cost has no heavy tail.
  let cost = (tuningCents / USUAL.tuning) ** 2 / 2 + wallCost(tuningCents, FURTHEST_CENTS.violin);
  for (const string of open) {
    cost += costOf(residualOf(string), USUAL.string);
    // The ear may make up for a string that is off, so its notes carry only what they share with it.
    const ofNotes = fingered.filter(midi => STRING_BY_MIDI[midi] === string).map(residualOf);
    shift(
      nearerZero(median([residualOf(string) / 2, ...ofNotes]) ?? 0, residualOf(string)),
      midi => STRING_BY_MIDI[midi] === string,
    );
  }
  const handCents = sharedCents(fingered.map(residualOf));
  shift(handCents, () => true);
  cost += costOf(handCents, USUAL.hand) + wallCost(tuningCents + handCents, FURTHEST_CENTS.hand);
  for (const finger of FINGERS) {
    const fingerCents = sharedCents(
      fingered.filter(midi => FINGER_BY_MIDI[midi] === finger).map(residualOf),
    );
    shift(fingerCents, midi => FINGER_BY_MIDI[midi] === finger);
    cost += costOf(fingerCents, USUAL.finger);
  }
  // A note played once has paid for its offset in `likelihoodOfPitch` already.
  cost += sum(fingered, midi => (1 - 1 / counts[midi]) * costOf(residualOf(midi), USUAL.note));

  const own = {counts, sumsCents};
  return {
    tuningCents,
    expectedCents,
    cost,
    ...own,
    variances: variancesOf(pitches, midis, own, leastScatterCents),
  };
}

/** Where the hand puts the note: its mean, or where it is expected if it was hardly played. */
export const centreOf = ({counts, sumsCents, expectedCents}: PitchModel, midi: number): number =>
  (sumsCents[midi] + expectedCents[midi]) / (counts[midi] + 1);

/**
 * How likely the player is to give this pitch for that note: Student's t with seven degrees of
 * freedom, since slips are common. A pitch that the model already counts as that note is left out
 * of its own evidence.
 */
export function likelihoodOfPitch(
  model: PitchModel,
  pitch: number,
  midi: number,
  isCounted: boolean,
): number {
  const offCents = pitch - 100 * midi;
  const variance = model.variances[midi];
  const expectedWeight = variance / (USUAL.note * USUAL.note);
  const weight = model.counts[midi] - (isCounted ? 1 : 0) + expectedWeight;
  const centre =
    (model.sumsCents[midi] -
      (isCounted ? offCents : 0) +
      expectedWeight * model.expectedCents[midi]) /
    weight;
  const spread = variance + variance / weight;
  const height = 1 / (1 + ((offCents - centre) * (offCents - centre)) / (7 * spread));
  return (height * height * height * height) / Math.sqrt(spread);
}

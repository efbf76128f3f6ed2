import {mean, sum} from 'd3-array';
import {isOpenString, stringOf} from '../fingerboard';
import {chanceOfEstimate} from '../significance';
import type {Finding} from './finding';
import {squaredErrorOf, type NoteEstimate} from './noteEstimates';
import {suggestedA4Hz, type Reference} from './reference';
import {PURE_STRINGS, sharedLevel} from './temperament';
import {FALSE_ALARM_SHARE, LEAST_CENTS, LEAST_TRIES} from './thresholds';

/** A string whose fingered notes are off with it needs less proof from the open note alone. */
const FOLLOWED_STRING_CHANCE = 0.01;
const LEAST_FOLLOWERS = 2;

type Bias = Extract<Finding, {kind: 'openString' | 'biasedNote'}>;

interface Standard {
  reference: Reference;
  /** True when a named finding moves the reference away from zero. */
  allowsForTuning: boolean;
  chanceLevel: number;
}

function biasOf(note: NoteEstimate, standard: Standard, stringCents = 0): Bias[] {
  const {midi} = note;
  const {placeOf, squaredError} = standard.reference;
  const off = note.cents - placeOf(midi) - stringCents;
  const error = Math.sqrt(squaredErrorOf(note) + squaredError);
  const allowsForTuning = standard.allowsForTuning || stringCents !== 0;
  // Unless the reference is named, the player will check the figure against the table.
  const cents = allowsForTuning ? off : note.heardCents;
  const side = Math.sign(off);
  const isBiased =
    Math.min(side * off, side * cents) >= LEAST_CENTS.note &&
    (!isOpenString(midi) || side * (cents - PURE_STRINGS(midi)) >= LEAST_CENTS.pastPure) &&
    chanceOfEstimate(off, error, note.freedom) < standard.chanceLevel;
  const kind = isOpenString(midi) ? 'openString' : 'biasedNote';
  return isBiased
    ? [{kind, midi, count: note.strokes, cents, allowsForTuning, cost: note.tries * off ** 2}]
    : [];
}

/** A string that is off, and how much of that its fingered notes carry. */
function stringOffsetOf(open: NoteEstimate, notes: readonly NoteEstimate[], standard: Standard) {
  const {placeOf} = standard.reference;
  const followers = notes.filter(note => note !== open && stringOf(note.midi) === open.midi);
  const openCents = open.cents - placeOf(open.midi);
  const part = Math.min(1, sharedLevel(followers, placeOf) / openCents);
  const isFollowed = followers.length >= LEAST_FOLLOWERS && part >= 1 / 2;
  const chanceLevel = isFollowed ? FOLLOWED_STRING_CHANCE : standard.chanceLevel;
  const carriedCents = isFollowed ? part * openCents : 0;
  const carriedCost = carriedCents ** 2 * sum(followers, note => note.tries);
  return biasOf(open, {...standard, chanceLevel}).map(bias => ({
    bias: {...bias, cost: bias.cost + carriedCost},
    carriedCents,
  }));
}

/** Strings that are nearly all off the same way are one fault of tuning. */
function mergeStrings(biases: Bias[], stringsPlayed: number, a4Hz: number | null): Finding[] {
  const areAlike =
    biases.length >= Math.max(2, stringsPlayed - 1) &&
    biases.every(bias => !bias.allowsForTuning && bias.cents * biases[0].cents > 0);
  if (!areAlike) {
    return biases;
  }
  const cents = mean(biases, bias => bias.cents) ?? 0;
  const cost = sum(biases, bias => bias.cost);
  return [{kind: 'openStrings', cents, suggestedA4Hz: suggestedA4Hz(a4Hz, cents), cost}];
}

/** Open strings that are off, and then notes that are steadily sharp or flat on top of that. */
export function biasedNotesOf(
  notes: readonly NoteEstimate[],
  reference: Reference,
  {allowsForTuning, a4Hz}: {allowsForTuning: boolean; a4Hz: number | null},
): Finding[] {
  const judged = notes.filter(note => note.tries >= LEAST_TRIES);
  const chanceLevel = FALSE_ALARM_SHARE.biasedNote / judged.length;
  const standard = {reference, allowsForTuning, chanceLevel};
  const strings = judged.filter(({midi}) => isOpenString(midi));
  const offsets = strings.flatMap(open => stringOffsetOf(open, notes, standard));
  const carriedBy = (midi: number) =>
    offsets.find(({bias}) => bias.midi === stringOf(midi))?.carriedCents;
  return [
    ...mergeStrings(
      offsets.map(({bias}) => bias),
      strings.length,
      a4Hz,
    ),
    ...judged
      .filter(({midi}) => !isOpenString(midi))
      .flatMap(note => biasOf(note, standard, carriedBy(note.midi))),
  ];
}

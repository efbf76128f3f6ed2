import {sum, variance} from 'd3-array';
import {isOpenString} from '../fingerboard';
import {A4_HZ} from '../settings';
import {CHANCE_LEVEL, chanceOfEstimate} from '../significance';
import type {Finding} from './finding';
import type {NoteEstimate} from './noteEstimates';
import {PURE_STRINGS, sharedLevel, temperamentOf, weightOf, type Temperament} from './temperament';
import {FALSE_ALARM_SHARE, LEAST_CENTS, LEAST_TRIES} from './thresholds';

/** What the player was aiming at. Faults are counted from here. */
export interface Reference {
  placeOf: Temperament;
  squaredError: number;
  findings: Finding[];
}

const LEAST_NAMES = 3;
/** An offset is shared when this part of the notes shows at least a quarter of it. */
const SHARED_PART = 0.75;

/** The whole-number A that takes the offset away, if Settings has it. */
export function suggestedA4Hz(a4Hz: number | null, cents: number): number | null {
  const hz = Math.round((a4Hz ?? 0) * 2 ** (cents / 1200));
  return hz >= A4_HZ.min && hz <= A4_HZ.max ? hz : null;
}

/** Where the open strings lie, if they are all clearly to one side of the fingers. */
function levelOfStringsApart(strings: readonly NoteEstimate[], fingerCents: number): number | null {
  // Players tune anywhere between equal and pure fifths.
  const placeOf = (midi: number) => PURE_STRINGS(midi) / 2;
  const level = sharedLevel(strings, placeOf);
  const error = sum(strings, weightOf) ** -0.5;
  const freedom = sum(strings, note => note.tries - 1);
  const isApart =
    chanceOfEstimate(level - fingerCents, error, freedom) < CHANCE_LEVEL &&
    strings.every(
      ({midi, cents, tries}) =>
        tries < LEAST_TRIES || (cents - placeOf(midi) - fingerCents) / (level - fingerCents) > 0,
    );
  return isApart ? level : null;
}

/** Shares an offset of the fingered notes between the pegs and the hand. Null if it is all tuning. */
function splitOffset(strings: readonly NoteEstimate[], fingerCents: number) {
  const level = levelOfStringsApart(strings, fingerCents);
  if (level === null) {
    return null;
  }
  if (Math.abs(level) < Math.min(LEAST_CENTS.tuning, Math.abs(fingerCents) / 2)) {
    return {stringCents: 0, handCents: fingerCents};
  }
  // One string alone may be off by itself, and fingers that make up for the strings are no fault.
  const handCents = fingerCents - level;
  const isBoth =
    strings.length > 1 &&
    Math.abs(level) >= LEAST_CENTS.tuning &&
    Math.sign(fingerCents) * handCents >= LEAST_CENTS.note;
  return isBoth ? {stringCents: level, handCents} : null;
}

/** From the tries of each note, or, when most were played once, from how the notes differ. */
function errorOfLevel(notes: readonly NoteEstimate[], placeOf: Temperament, dependence: number) {
  const freedom = sum(notes, note => note.tries - 1);
  if (freedom >= notes.length) {
    return {squaredError: dependence / sum(notes, note => note.tries / note.variance), freedom};
  }
  const between = variance(notes, note => note.cents - placeOf(note.midi)) ?? 0;
  return {squaredError: between / notes.length, freedom: notes.length - 1};
}

/** `dependence` is that of the mean of all tries. `a4Hz` is null if the notes had no one A. */
export function referenceOf(
  notes: readonly NoteEstimate[],
  dependence: number,
  a4Hz: number | null,
): Reference {
  const {isPythagorean, placeOf} = temperamentOf(notes);
  const findings: Finding[] = isPythagorean ? [{kind: 'pythagorean', cost: 0}] : [];
  const withoutOffset = {placeOf, squaredError: 0, findings};
  const fingered = notes.filter(({midi}) => !isOpenString(midi));
  if (fingered.length < LEAST_NAMES) {
    return withoutOffset;
  }

  const cents = sharedLevel(fingered, placeOf);
  const {squaredError, freedom} = errorOfLevel(fingered, placeOf, dependence);
  const chance = chanceOfEstimate(cents, Math.sqrt(squaredError), freedom);
  const withOffset = {placeOf: (midi: number) => placeOf(midi) + cents, squaredError, findings};
  if (Math.abs(cents) < LEAST_CENTS.tuning) {
    return chance < CHANCE_LEVEL ? withOffset : withoutOffset;
  }
  const sharing = fingered.filter(note => (note.cents - placeOf(note.midi)) / cents >= 1 / 4);
  if (sum(sharing, weightOf) < SHARED_PART * sum(fingered, weightOf)) {
    return withoutOffset;
  }
  if (chance >= FALSE_ALARM_SHARE.tuningOffset) {
    return withOffset;
  }

  const strings = notes.filter(({midi}) => isOpenString(midi));
  const costOf = (offCents: number, some: readonly NoteEstimate[]) =>
    offCents ** 2 * sum(some, note => note.tries);
  const tuningOf = (offCents: number) => ({
    cents: offCents,
    suggestedA4Hz: suggestedA4Hz(a4Hz, offCents),
    cost: costOf(offCents, notes),
  });

  const split = splitOffset(strings, cents);
  if (!split) {
    const heardStrings = strings.length > 0;
    return {
      ...withOffset,
      findings: [...findings, {kind: 'tuningOffset', heardStrings, ...tuningOf(cents)}],
    };
  }
  const {stringCents, handCents} = split;
  const allowsForTuning = stringCents !== 0;
  return {
    placeOf: midi => placeOf(midi) + (isOpenString(midi) ? stringCents : cents),
    squaredError,
    findings: [
      ...findings,
      ...(allowsForTuning ? [{kind: 'openStrings', ...tuningOf(stringCents)} as const] : []),
      {kind: 'handPosition', cents: handCents, allowsForTuning, cost: costOf(handCents, fingered)},
    ],
  };
}

import {group, max, min, sum, variance} from 'd3-array';
import {fingerOf} from '../music/fingerboard';
import {sharedLevel} from '../analysis/level';
import {SLACK_CENTS} from '../analysis/noteLevels';
import {leanOf} from '../report/sessionFigures';
import {SIGNIFICANCE_LEVEL, pValueOf} from '../statistics/significance';
import type {Finding} from './finding';
import {fingerFinding} from './fingerFaults';
import {
  placingCountOf,
  squaredErrorOf,
  weightedMeanOf,
  type Aim,
  type NoteEstimate,
} from './noteEstimates';
import type {Table} from './shownTable';
import {FALSE_ALARM_SHARE, LEAST_CENTS} from './thresholds';

/** What is known beside the notes' means. */
export interface Circumstances {
  table: Table;
  inFirstPosition: boolean;
  /** The notes are counted from the violin's own tuning. */
  allowsForTuning: boolean;
  /** Where the strings lie, counted as the notes are. */
  stringCents: number;
  /** The strings are clearly not all at the session's A. */
  stringsAreOff: boolean;
  /** How many times less certain the mean of all notes is than if they were independent. */
  dependence: number;
}

const LEAST_NAMES = 3;
/** An offset is shared when this part of the notes shows at least a quarter of it. */
const SHARED_PART = 0.75;
/** It is the hand, and not single fingers, when the truest finger is at least this part as far off as the worst. */
const ALIKE_PART = 0.45;
/** Once the fingered notes are known to be off as a whole, less proof will do to say which finger. */
const KNOWN_OFF_CHANCE = 0.015;

const weightOf = (note: NoteEstimate) => 1 / (squaredErrorOf(note) + SLACK_CENTS ** 2);

const levelOf = (notes: readonly NoteEstimate[]) =>
  sharedLevel(notes.map(note => ({cents: note.cents, errorCents: 2 * weightOf(note) ** -0.5})));

/** From the placings of each note, or, when most were played once, from how the notes differ. */
function errorOfLevel(notes: readonly NoteEstimate[], dependence: number) {
  const freedom = placingCountOf(notes) - notes.length;
  if (freedom >= notes.length) {
    return {squaredError: dependence / sum(notes, note => note.placings / note.variance), freedom};
  }
  return {
    squaredError: (variance(notes, note => note.cents) ?? 0) / notes.length,
    freedom: notes.length - 1,
  };
}

const NO_AIM: Aim = {cents: 0, squaredError: 0};

const notesByFinger = (notes: readonly NoteEstimate[], {table, inFirstPosition}: Circumstances) =>
  group(inFirstPosition ? notes : [], ({midi}) => fingerOf(midi, table.rowOf(midi).spelled));

/** The level that the fingered notes share, and whether it is a fault to name. */
export function wholeHand(notes: readonly NoteEstimate[], circumstances: Circumstances) {
  if (notes.length < LEAST_NAMES) {
    return {aim: NO_AIM, isOff: false};
  }
  const cents = levelOf(notes);
  const {squaredError, freedom} = errorOfLevel(notes, circumstances.dependence);
  const chance = pValueOf(cents, Math.sqrt(squaredError), freedom);
  const parts = [...notesByFinger(notes, circumstances).values()]
    .filter(own => placingCountOf(own) > 2)
    .map(own => weightedMeanOf(own).cents / cents);
  const isShared =
    sum(notes, note => (note.cents / cents >= 1 / 4 ? weightOf(note) : 0)) >=
      SHARED_PART * sum(notes, weightOf) && (min(parts) ?? 1) >= ALIKE_PART * (max(parts) ?? 1);
  const isSmall = Math.abs(cents) < LEAST_CENTS.note;
  const seen = notes.filter(note => circumstances.table.agrees(note.midi, cents));
  return {
    aim: chance < SIGNIFICANCE_LEVEL && (isSmall || isShared) ? {cents, squaredError} : NO_AIM,
    isOff:
      isShared &&
      !isSmall &&
      chance < FALSE_ALARM_SHARE.hand &&
      Math.sign(cents) * (cents - circumstances.stringCents) >= LEAST_CENTS.note &&
      2 * placingCountOf(seen) >= placingCountOf(notes),
  };
}

/** Whether the whole hand is off, and whether single fingers are. Takes the fingered notes. */
export function handFindingsOf(
  notes: readonly NoteEstimate[],
  circumstances: Circumstances,
): {aim: Aim; findings: Finding[]} {
  const {table, stringsAreOff} = circumstances;
  const byFinger = notesByFinger(notes, circumstances);
  const {aim, isOff} = wholeHand(notes, circumstances);

  const leans = leanOf(notes.map(note => table.rowOf(note.midi))) !== 'none';
  const chanceLevel = leans ? KNOWN_OFF_CHANCE : FALSE_ALARM_SHARE.finger / byFinger.size;
  const fingers = [...byFinger].flatMap(([finger, own]) => {
    const rest = notes.filter(note => !own.includes(note));
    if (finger === null) {
      return [];
    }
    const hand = {...aim, cents: levelOf(rest)};
    if (isOff) {
      return fingerFinding(finger, own, hand, KNOWN_OFF_CHANCE, table);
    }
    // A drift hides how far off a finger is, but not how far from the others.
    const apart =
      rest.length < LEAST_NAMES ? [] : [{...hand, squaredError: 1 / sum(rest, weightOf)}];
    return [NO_AIM, ...apart]
      .flatMap(from => fingerFinding(finger, own, from, chanceLevel, table))
      .slice(0, 1);
  });
  const cents = aim.cents - circumstances.stringCents;
  const hand = {
    kind: 'handPosition',
    cents,
    allowsForTuning: stringsAreOff,
    cost: placingCountOf(notes) * cents ** 2,
  } as const;
  return {aim, findings: isOff ? [hand, ...fingers] : fingers};
}

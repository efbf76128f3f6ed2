import {deviation, sum} from 'd3-array';
import {OPEN_STRING_MIDIS} from '../../pitch';
import {pythagoreanCents, type Temperament} from '../music/temperament';
import {sharedError, sharedLevel, type Estimate} from './level';
import type {Offsets} from './retuning';
import {
  agreeingStrings,
  chanceOfLevel,
  stringLevelsOf,
  type Surroundings,
  type StringLevel,
} from './strings';
import {stoppedOn, type NoteLevel} from './noteLevels';
import type {Tuning} from './types';

/** The tuning that the pegs gave the violin. */
export interface Pegs extends Pick<Tuning, 'source' | 'cents' | 'differs' | 'strings'> {
  /** Where most fingered notes lay. Null if too few were played. */
  handCents: number | null;
}

/** How far a hand, and the hand on one string, usually sits from the strings. */
const HAND_ERROR_CENTS = 5;
const HAND_ON_STRING_ERROR_CENTS = 8;
const LEAST_NAMES = 4;
/** A string that is off by less still counts, so that the tuning doesn't jump as it becomes clearly off. */
const FAR_STRING_CENTS = 14;
/** A stray note or two on one open string, with nothing else, say nothing of the violin. */
const LEAST_NOTES_ON_ONE_STRING = 3;

/** Over the 4 cents by which pure fifths lower the G string, and under the 8 of A = 442. */
const LEAST_DIFFERENCE_CENTS = 5;

/** A difference is clear at so many standard errors. */
const CLEAR_ERRORS = 3.3;

/** What the fingers tell of the tuning: a little as a whole, and a little of each string that was never open. */
function handEstimates(fingered: readonly NoteLevel[], heard: readonly StringLevel[]): Estimate[] {
  const estimate = (levels: readonly NoteLevel[], usualCents: number) =>
    levels.length === 0
      ? []
      : {cents: sharedLevel(levels), errorCents: Math.hypot(usualCents, sharedError(levels))};
  const unheard = OPEN_STRING_MIDIS.filter(open => heard.every(({midi}) => midi !== open));
  return [
    estimate(fingered, HAND_ERROR_CENTS),
    ...unheard.map(open => estimate(stoppedOn(open, fingered), HAND_ON_STRING_ERROR_CENTS)),
  ].flat();
}

/** Notes that differ from each other show no one level, however exact each of them is. */
const errorOfHand = (fingered: readonly NoteLevel[]) =>
  Math.max(
    sharedError(fingered),
    (deviation(fingered, ({cents}) => cents) ?? 0) / Math.sqrt(fingered.length) || 0,
  );

/** The violin's A, for strings tuned in equal or in pure fifths, each counting by how well they fit it. */
function levelOfViolin(
  strings: readonly StringLevel[],
  hand: readonly Estimate[],
  otherFifths: Surroundings['otherFifths'],
) {
  const fits = [0, 1].map(part => {
    const placed = strings.map(string => ({
      ...string,
      cents: string.cents - part * otherFifths(string.midi),
    }));
    const cents = sharedLevel([...placed, ...hand]);
    const misfit = sum(placed, string => Math.abs(string.cents - cents) / string.errorCents);
    return {cents, weight: Math.exp(-misfit)};
  });
  return sum(fits, ({cents, weight}) => cents * weight) / sum(fits, ({weight}) => weight);
}

/** Takes the tuning from the open strings, and from the `fingered` notes only as far as they can tell. */
export function pegsOf(
  offsets: Offsets,
  fingered: readonly NoteLevel[],
  temperament: Temperament,
): Pegs {
  const otherFifths = (midi: number) => (temperament === 'equal' ? 1 : -1) * pythagoreanCents(midi);
  const handCents = fingered.length < LEAST_NAMES ? null : sharedLevel(fingered);
  const heard = stringLevelsOf(offsets, handCents);
  const stoppedCents = (open: number) => {
    const stopped = stoppedOn(open, fingered);
    const others = fingered.filter(level => !stopped.includes(level));
    return stopped.length < 2 || others.length < 2 ? 0 : sharedLevel(stopped) - sharedLevel(others);
  };
  const agreeing = agreeingStrings(heard, {otherFifths, stoppedCents});
  const hand = handCents === null ? [] : handEstimates(fingered, heard);
  const source = heard.length > 0 ? 'strings' : hand.length > 0 ? 'notes' : 'setting';
  const telling = heard.filter(
    string =>
      Math.abs(string.cents - sharedLevel(agreeing)) < FAR_STRING_CENTS ||
      agreeing.includes(string),
  );
  const cents = source === 'setting' ? 0 : levelOfViolin(telling, hand, otherFifths);
  const error = source === 'strings' ? chanceOfLevel(agreeing) : errorOfHand(fingered);
  const isTold =
    handCents !== null ||
    heard.length > 1 ||
    sum(heard, ({count}) => count) >= LEAST_NOTES_ON_ONE_STRING;
  const differs =
    isTold && Math.abs(cents) >= Math.max(LEAST_DIFFERENCE_CENTS, CLEAR_ERRORS * error);
  return {
    source,
    cents,
    differs,
    handCents,
    strings: heard.map(string => ({
      midi: string.midi,
      count: string.count,
      cents: string.cents - (differs ? cents : 0),
      isOff: !agreeing.includes(string),
    })),
  };
}

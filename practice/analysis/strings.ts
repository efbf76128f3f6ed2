import {greatest, mean, sum} from 'd3-array';
import {LOWEST_MIDI, OPEN_STRING_MIDIS} from '../../pitch';
import {clamp} from '../statistics/clamp';
import {pValueOf} from '../statistics/significance';
import {middleOf, nearerZero, sharedError, sharedLevel, type Estimate} from './level';
import {SETTLED_STROKES, type Offsets} from './retuning';

/** Where one open string lay. */
export interface StringLevel extends Estimate {
  midi: number;
  count: number;
  /** The part of the error that more notes would take away, and its degrees of freedom. */
  chanceCents: number;
  freedom: number;
  /** It is the G, or was heard in tuning, or came back at a pitch steadier than the fingers' or apart from theirs. */
  isSurelyOpen: boolean;
}

const ENOUGH_IN_MUSIC = 3;
const UNLIKE_FINGERS = {notes: 3, spreadCents: 3, cents: 8};
/** A note or two this far from the other strings were a slip, or stopped. */
const STRAY_CENTS = 20;
/** The spread that is assumed before any note, and how many notes each assumption is worth. */
const ASSUMED = {spreadCents: 4, notes: 3};
/** A note counts as lying no further from the middle than so many spreads. */
const REACH_SPREADS = 2.5;
/** An ear tunes a fifth to within this. */
const FIFTH_ERROR_CENTS = 2;

/** The string as the music had it, or else as tuning left it. */
function sampleOf(midi: number, inMusic: number[], inTuning: number[]) {
  const settled = inMusic.length < ENOUGH_IN_MUSIC ? inTuning.slice(-SETTLED_STROKES) : [];
  const notes = [...inMusic, ...settled];
  const middle = middleOf(notes);
  const reach = REACH_SPREADS * Math.max(ASSUMED.spreadCents, middle.spreadCents);
  const held = notes.map(one => clamp(one, middle.cents - reach, middle.cents + reach));
  const cents = mean(held) ?? 0;
  const squares = sum(held, one => (one - cents) ** 2);
  return {midi, count: notes.length, cents, squares, middle, wasTuned: settled.length > 0};
}

function samplesOf({midis, cents, isSure, isTuning}: Offsets) {
  const heard: [inMusic: number[], inTuning: number[]][] = [];
  OPEN_STRING_MIDIS.forEach(midi => (heard[midi] = [[], []]));
  for (let i = 0, {length} = midis; i < length; i++) {
    if (isSure[i]) {
      heard[midis[i]]?.[isTuning[i]].push(cents[i]);
    }
  }
  return OPEN_STRING_MIDIS.map(midi => sampleOf(midi, ...heard[midi])).filter(
    ({count}) => count > 0,
  );
}

/** Each open string that was heard. `handCents` is where most fingered notes lay. */
export function stringLevelsOf(offsets: Offsets, handCents: number | null): StringLevel[] {
  const samples = samplesOf(offsets);
  const freedom = sum(samples, ({count}) => count - 1) + ASSUMED.notes;
  const pooled =
    (sum(samples, ({squares}) => squares) + ASSUMED.notes * ASSUMED.spreadCents ** 2) / freedom;

  const levels = samples.map(({midi, count, cents, squares, middle, wasTuned}) => {
    const variance = (squares + ASSUMED.notes * pooled) / (count - 1 + ASSUMED.notes);
    const chanceCents = Math.sqrt(variance / count);
    const isUnlikeFingers =
      count >= UNLIKE_FINGERS.notes &&
      (middle.spreadCents <= UNLIKE_FINGERS.spreadCents ||
        Math.abs(cents - (handCents ?? Infinity)) >= UNLIKE_FINGERS.cents);
    return {
      midi,
      count,
      cents,
      chanceCents,
      freedom,
      // Notes that scatter were stopped on the string below, and say less about this one.
      errorCents: Math.hypot(chanceCents, FIFTH_ERROR_CENTS, Math.sqrt(variance) / 2),
      isSurelyOpen: isUnlikeFingers || wasTuned || midi === LOWEST_MIDI,
    };
  });
  return levels.filter(string => {
    const others = levels.filter(other => other !== string);
    // Beside fingers alone, a doubtful note is one more finger.
    return (
      string.isSurelyOpen ||
      (others.length === 0
        ? handCents === null
        : Math.abs(string.cents - sharedLevel(others)) < STRAY_CENTS)
    );
  });
}

/** The error that chance gives the level of these strings together. */
export const chanceOfLevel = (strings: readonly StringLevel[]): number =>
  sharedError(strings.map(({cents, chanceCents}) => ({cents, errorCents: chanceCents})));

/** How often chance alone may put one string apart. Less proof will do if the notes stopped on it are off with it. */
const APART_CHANCE = {alone: 0.001, followed: 0.02};

const APART_CENTS = {
  least: 6,
  /** Two strings that disagree by less are both taken to be roughly right. */
  leastOfTwo: 22,
  /** From here on, three errors are proof enough, even from a single note. */
  plain: 25,
};

export interface Surroundings {
  /** How far a string lies from its target if fifths are tuned the other way, pure or equal. */
  otherFifths(midi: number): number;
  /** How far the notes stopped on a string lie from the other fingered notes. */
  stoppedCents(midi: number): number;
}

/** How far the string lies from the others, however fifths are tuned. 0 unless that is clear and audible. */
function apartCents(
  string: StringLevel,
  others: readonly StringLevel[],
  {otherFifths, stoppedCents}: Surroundings,
) {
  const fromTarget = string.cents - sharedLevel(others);
  const otherCents = otherFifths(string.midi) - (mean(others, ({midi}) => otherFifths(midi)) ?? 0);
  const cents = Math.abs(nearerZero(fromTarget, fromTarget - otherCents));
  const error = Math.hypot(string.chanceCents, chanceOfLevel(others));
  const isFollowed =
    Math.sign(fromTarget) * stoppedCents(string.midi) >=
    Math.max(APART_CENTS.least, cents / 2, 2 * error);
  const isClear =
    cents >= Math.max(APART_CENTS.plain, 3 * error) ||
    pValueOf(cents, error, string.freedom) < APART_CHANCE[isFollowed ? 'followed' : 'alone'];
  const least = others.length === 1 ? APART_CENTS.leastOfTwo : APART_CENTS.least;
  return string.isSurelyOpen && isClear && cents >= least ? cents : 0;
}

/** The strings that are left when those that are off have been taken out, the furthest first. */
export function agreeingStrings(
  strings: readonly StringLevel[],
  surroundings: Surroundings,
): readonly StringLevel[] {
  if (strings.length < 2) {
    return strings;
  }
  const without = (string: StringLevel) => strings.filter(other => other !== string);
  const apart = (string: StringLevel) => apartCents(string, without(string), surroundings);
  // Only the setting can tell which of two is wrong.
  const odd = greatest(
    strings,
    strings.length === 2 ? (one: StringLevel) => Math.abs(one.cents) : apart,
  );
  return odd && apart(odd) > 0 ? agreeingStrings(without(odd), surroundings) : strings;
}

import {greatest, mean} from 'd3-array';
import {LOWEST_MIDI, OPEN_STRING_MIDIS} from '../../pitch';
import {middleOf, sharedError, sharedLevel, type Estimate} from './level';
import {SETTLED_STROKES, type Offsets} from './retuning';

/** Where one open string lay. */
export interface StringLevel extends Estimate {
  midi: number;
  count: number;
  /** The part of the error that more notes would take away. */
  chanceCents: number;
  /** It is the G, or was heard in tuning, or came back at a pitch steadier than the fingers' or apart from theirs. */
  isSurelyOpen: boolean;
}

const ENOUGH_IN_MUSIC = 3;
const UNLIKE_FINGERS = {notes: 3, spreadCents: 3, cents: 8};
/** A note or two this far from the other strings were a slip, or stopped. */
const STRAY_CENTS = 20;
const ASSUMED = {spreadCents: 4, notes: 2};
/** The variance of a median is π/2 times that of a mean. */
const MEDIAN_VARIANCE = Math.PI / 2;
/** An ear tunes a fifth to within this. */
const FIFTH_ERROR_CENTS = 2;

function levelOf(
  midi: number,
  inMusic: number[],
  inTuning: number[],
  handCents: number | null,
): StringLevel {
  const settled = inMusic.length < ENOUGH_IN_MUSIC ? inTuning.slice(-SETTLED_STROKES) : [];
  const count = inMusic.length + settled.length;
  const {cents, spreadCents} = middleOf([...inMusic, ...settled]);
  const variance =
    ((count - 1) * spreadCents ** 2 + ASSUMED.notes * ASSUMED.spreadCents ** 2) /
    (count - 1 + ASSUMED.notes);
  const chanceCents = Math.sqrt((MEDIAN_VARIANCE * variance) / count);
  const isUnlikeFingers =
    count >= UNLIKE_FINGERS.notes &&
    (spreadCents <= UNLIKE_FINGERS.spreadCents ||
      Math.abs(cents - (handCents ?? Infinity)) >= UNLIKE_FINGERS.cents);
  return {
    midi,
    count,
    cents,
    chanceCents,
    // Notes that scatter were stopped on the string below, and say less about this one.
    errorCents: Math.hypot(chanceCents, FIFTH_ERROR_CENTS, Math.sqrt(variance) / 2),
    isSurelyOpen: isUnlikeFingers || settled.length > 0 || midi === LOWEST_MIDI,
  };
}

/** Each open string that was heard: as the music had it, or else as tuning left it. */
export function stringLevelsOf(
  {midis, cents, isSure, isTuning}: Offsets,
  handCents: number | null,
): StringLevel[] {
  const heard = OPEN_STRING_MIDIS.map((): number[][] => [[], []]);
  for (let i = 0; i < midis.length; i++) {
    const string = OPEN_STRING_MIDIS.indexOf(midis[i]);
    if (string >= 0 && isSure[i]) {
      heard[string][isTuning[i]].push(cents[i]);
    }
  }
  const levels = heard.flatMap(([inMusic, inTuning], string) =>
    inMusic.length + inTuning.length === 0
      ? []
      : levelOf(OPEN_STRING_MIDIS[string], inMusic, inTuning, handCents),
  );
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

/** A difference is clear at so many standard errors. */
export const CLEAR_ERRORS = 3;

const LEAST_CENTS = {
  fromOthers: 8,
  /** From where the other way of tuning fifths would put it. */
  pastOtherFifths: 4,
  /** Two strings that disagree by less are both taken to be roughly right. */
  betweenTwo: 22,
};

/** How far a string lies from its target if fifths are tuned the other way, pure or equal. */
export type OtherFifths = (midi: number) => number;

/** How far the string lies from the others. 0 unless that is clear and audible. */
function apartCents(string: StringLevel, others: readonly StringLevel[], otherFifths: OtherFifths) {
  const cents = string.cents - sharedLevel(others);
  const otherCents = otherFifths(string.midi) - (mean(others, ({midi}) => otherFifths(midi)) ?? 0);
  const error = Math.hypot(string.chanceCents, chanceOfLevel(others));
  const least = others.length === 1 ? LEAST_CENTS.betweenTwo : LEAST_CENTS.fromOthers;
  const isApart =
    string.isSurelyOpen &&
    Math.abs(cents) >= Math.max(least, CLEAR_ERRORS * error) &&
    Math.sign(cents) * (cents - otherCents) >= LEAST_CENTS.pastOtherFifths;
  return isApart ? Math.abs(cents) : 0;
}

/** The strings that are left when those that are off have been taken out, the furthest first. */
export function agreeingStrings(
  strings: readonly StringLevel[],
  otherFifths: OtherFifths,
): readonly StringLevel[] {
  if (strings.length < 2) {
    return strings;
  }
  const without = (string: StringLevel) => strings.filter(other => other !== string);
  const apart = (string: StringLevel) => apartCents(string, without(string), otherFifths);
  // Only the setting can tell which of two is wrong.
  const odd = greatest(
    strings,
    strings.length === 2 ? (one: StringLevel) => Math.abs(one.cents) : apart,
  );
  return odd && apart(odd) > 0 ? agreeingStrings(without(odd), otherFifths) : strings;
}

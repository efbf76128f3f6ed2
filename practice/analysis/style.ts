import {mean, sum} from 'd3-array';
import {clamp} from '../statistics/clamp';
import {isOpenString} from '../music/fingerboard';
import {sharedLevel} from './level';
import type {NoteLevel} from './noteLevels';

/** Soloists take pure fifths up to twice as far as Pythagoras. Less than `least` is no style. */
const STRENGTH = {least: 0.7, plain: 1, most: 2};

/** In standard errors: of the slope, and of the slope without any one note, in all its octaves. */
const CLEAR_ERRORS = {all: 3.3, withoutOne: 2};

const LEAST_NAMES = 6;

const withoutStyle = (levels: readonly NoteLevel[], strength: number): NoteLevel[] =>
  levels.map(level => ({...level, cents: level.cents - strength * level.pureCents}));

/** The weighted slope of the notes' offsets on those of pure fifths. Notes that stray from the line widen its error. */
function slopeOf(levels: readonly NoteLevel[]) {
  const weighted = (valueOf: (level: NoteLevel) => number) =>
    sum(levels, level => valueOf(level) / level.errorCents ** 2);
  const weight = weighted(() => 1);
  const middle = weighted(level => level.pureCents) / weight;
  const meanCents = weighted(level => level.cents) / weight;
  const spread = weighted(level => (level.pureCents - middle) ** 2);
  const slope = weighted(level => (level.pureCents - middle) * level.cents) / spread;
  const misfit = weighted(
    level => (level.cents - meanCents - slope * (level.pureCents - middle)) ** 2,
  );
  return {slope, errors: slope * Math.sqrt(spread / Math.max(1, misfit / (levels.length - 2)))};
}

/** 1 for Pythagorean intonation and more for an exaggerated one. 0 unless that is clear, and more than one high leading note. */
function strengthOf(levels: readonly NoteLevel[]): number {
  const {slope, errors} = slopeOf(levels);
  const holdsWithout = ({midi}: NoteLevel) =>
    slopeOf(levels.filter(level => (level.midi - midi) % 12 !== 0)).errors >=
    CLEAR_ERRORS.withoutOne;
  const isClear =
    levels.length >= LEAST_NAMES &&
    slope >= STRENGTH.least &&
    errors >= CLEAR_ERRORS.all &&
    levels.every(holdsWithout);
  return isClear ? clamp(slope, STRENGTH.plain, STRENGTH.most) : 0;
}

/** The notes that the style raises or lowers lie two fifths or more from the middle of the scale. */
const COLOURED_CENTS = 3;
/** A leading note may go this much further still, and teachers call it expressive. */
const EXPRESSIVE_CENTS = 13;

/**
 * By MIDI number, how much of each fingered note's offset belongs to pure fifths, with their wide
 * major thirds and high leading notes. Empty unless the fingers follow them. Only a key says
 * whether a note is a sharp or a flat, so music in none has no such style.
 */
export function styleCentsOf(all: readonly NoteLevel[]): number[] {
  const levels = all.filter(level => level.hasKey);
  const strength = strengthOf(levels);
  const allowedCents: number[] = [];
  if (strength > 0) {
    const left = withoutStyle(levels, strength);
    const shared = sharedLevel(left);
    const middle = mean(levels, level => level.pureCents) ?? 0;
    for (const {midi, cents, pureCents} of left.filter(level => !isOpenString(level.midi))) {
      const reach = pureCents - middle >= COLOURED_CENTS ? EXPRESSIVE_CENTS : 0;
      allowedCents[midi] = strength * pureCents + clamp(cents - shared, 0, reach);
    }
  }
  return allowedCents;
}

import {least, mean, sum} from 'd3-array';
import {clamp} from '../clamp';
import {isOpenString} from '../fingerboard';
import {sharedLevel} from './level';
import type {NoteLevel} from './noteLevels';

/** Soloists take pure fifths up to twice as far as Pythagoras. */
const STRENGTHS = [1, 1.5, 2];
/** A note this many squared errors away is a fault of its own, and counts no further. */
const OUTLIER = 9;
/** More than one outlier can give, so a single sharp leading note makes no style. */
const LEAST_GAIN = 14;

const withoutStyle = (levels: readonly NoteLevel[], strength: number): NoteLevel[] =>
  levels.map(level => ({...level, cents: level.cents - strength * level.pureCents}));

function misfitOf(levels: readonly NoteLevel[]): number {
  const shared = sharedLevel(levels);
  return sum(levels, ({cents, errorCents}) =>
    Math.min(OUTLIER, ((cents - shared) / errorCents) ** 2),
  );
}

/** 1 for Pythagorean intonation and more for an exaggerated one; 0 unless that fits clearly better than equal temperament. */
function strengthOf(levels: readonly NoteLevel[]): number {
  const fits = STRENGTHS.map(strength => ({
    strength,
    misfit: misfitOf(withoutStyle(levels, strength)),
  }));
  const best = least(fits, ({misfit}: (typeof fits)[number]) => misfit) ?? fits[0];
  // Where the notes stray from every system, one will fit better by luck.
  const straying = Math.max(1, best.misfit / levels.length);
  return misfitOf(levels) - best.misfit > LEAST_GAIN * straying ? best.strength : 0;
}

/** The notes that the style raises or lowers lie two fifths or more from the middle of the scale. */
const COLOURED_CENTS = 3;
/** A leading note may go this much further still, and teachers call it expressive. */
const EXPRESSIVE_CENTS = 13;

/**
 * By MIDI number, how much of each fingered note's offset belongs to pure fifths, with their wide
 * major thirds and high leading notes. Empty unless the fingers follow them.
 */
export function styleCentsOf(levels: readonly NoteLevel[]): number[] {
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

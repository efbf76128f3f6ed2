import {sum} from 'd3-array';
import {isOpenString} from '../music/fingerboard';
import {contrastOf} from './contrast';
import type {Finding} from './finding';
import {FALSE_ALARM_SHARE, LEAST_CENTS} from './thresholds';
import type {Context, Placing} from './placings';

const CONTEXTS = [
  {kind: 'leaps', context: 'leap'},
  {kind: 'quickNotes', context: 'quick'},
  {kind: 'tiring', context: 'lateness'},
] as const;

interface HardContext {
  context: Context;
  finding: Finding;
}

/** Where the fingers land further off: after leaps, on quick notes, or late in the session. */
export function hardContextsOf(
  placings: readonly Placing[],
  distanceCents: (placing: Placing) => number,
): HardContext[] {
  const fingered = placings.filter(({midi}) => !isOpenString(midi));
  const distances = fingered.map(distanceCents);
  // The root of a distance is nearly normal even when a few notes are wild.
  const roots = distances.map(Math.sqrt);
  return CONTEXTS.flatMap(({kind, context}) => {
    const test = contrastOf(fingered, context, roots);
    // Only a rise is ever named, and chance gives that half as often.
    if (test.rise < 0 || test.chance / 2 >= FALSE_ALARM_SHARE.hardContext) {
      return [];
    }
    const furtherCents = contrastOf(fingered, context, distances).rise;
    if (furtherCents < LEAST_CENTS.further) {
      return [];
    }
    const squares = distances.map(cents => cents * cents);
    const cost =
      contrastOf(fingered, context, squares).rise * sum(fingered, placing => placing[context]);
    return [{context, finding: {kind, furtherCents, cost}}];
  });
}

/** The variance to expect of a placing from its hard contexts alone, up to a common factor. */
export function widthAmong(
  placings: readonly Placing[],
  contexts: readonly HardContext[],
  residualCents: (placing: Placing) => number,
): (placing: Placing) => number {
  const sideOf = (placing: Placing, context: Context) => {
    const value = placing[context];
    return value === null ? 2 : Math.round(value);
  };
  const widths = contexts.map(({context}) => {
    const sides = [0, 1, 2].map(() => ({count: 0, squares: 0}));
    for (const placing of placings) {
      const side = sides[sideOf(placing, context)];
      side.count += 1;
      side.squares += residualCents(placing) ** 2;
    }
    return sides.map(({count, squares}) => squares / count || 1);
  });
  return placing =>
    contexts.reduce(
      (width, {context}, index) => width * widths[index][sideOf(placing, context)],
      1,
    );
}

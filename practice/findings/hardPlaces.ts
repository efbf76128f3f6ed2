import {sum} from 'd3-array';
import {isOpenString} from '../fingerboard';
import {contrastOf} from './contrast';
import type {Finding} from './finding';
import {FALSE_ALARM_SHARE, LEAST_CENTS} from './thresholds';
import type {Context, Try} from './tries';

const PLACES = [
  {kind: 'leaps', context: 'leap'},
  {kind: 'quickNotes', context: 'quick'},
  {kind: 'tiring', context: 'lateness'},
] as const;

interface HardPlace {
  context: Context;
  finding: Finding;
}

/** Where the fingers land further off: after leaps, on quick notes, or late in the session. */
export function hardPlacesOf(
  tries: readonly Try[],
  distanceCents: (attempt: Try) => number,
): HardPlace[] {
  const fingered = tries.filter(({midi}) => !isOpenString(midi));
  const distances = fingered.map(distanceCents);
  // The root of a distance is nearly normal even when a few notes are wild.
  const roots = distances.map(Math.sqrt);
  return PLACES.flatMap(({kind, context}) => {
    const test = contrastOf(fingered, context, roots);
    // Only a rise is ever named, and chance gives that half as often.
    if (test.rise < 0 || test.chance / 2 >= FALSE_ALARM_SHARE.hardPlace) {
      return [];
    }
    const furtherCents = contrastOf(fingered, context, distances).rise;
    if (furtherCents < LEAST_CENTS.further) {
      return [];
    }
    const squares = distances.map(cents => cents * cents);
    const cost =
      contrastOf(fingered, context, squares).rise * sum(fingered, attempt => attempt[context]);
    return [{context, finding: {kind, furtherCents, cost}}];
  });
}

/** The variance to expect of a try from its hard places alone, up to a common factor. */
export function widthAmong(
  tries: readonly Try[],
  places: readonly HardPlace[],
  residualCents: (attempt: Try) => number,
): (attempt: Try) => number {
  const sideOf = (attempt: Try, context: Context) => {
    const value = attempt[context];
    return value === null ? 2 : Math.round(value);
  };
  const widths = places.map(({context}) => {
    const sides = [0, 1, 2].map(() => ({count: 0, squares: 0}));
    for (const attempt of tries) {
      const side = sides[sideOf(attempt, context)];
      side.count += 1;
      side.squares += residualCents(attempt) ** 2;
    }
    return sides.map(({count, squares}) => squares / count || 1);
  });
  return attempt =>
    places.reduce((width, {context}, place) => width * widths[place][sideOf(attempt, context)], 1);
}

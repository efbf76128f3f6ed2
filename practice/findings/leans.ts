import {mean} from 'd3-array';
import {contrastOf} from './contrast';
import type {Finding} from './finding';
import {FALSE_ALARM_SHARE, LEAST_CENTS} from './thresholds';
import type {Context, Try} from './tries';

/**
 * Takes out of the tries any lean, sharp or flat, that goes with the context. It is counted from
 * where the playing is nearest to true, so that only an offset that is always there remains.
 */
function takeOutLean(tries: readonly Try[], context: Context) {
  const cents = tries.map(attempt => attempt.cents);
  const {rise, chance} = contrastOf(tries, context, cents);
  if (chance >= FALSE_ALARM_SHARE.lean) {
    return {cents: 0, cost: 0, truest: 0};
  }
  const middle = mean(tries, attempt => attempt[context]) ?? 0;
  const level = mean(cents) ?? 0;
  const truest = Math.min(1, Math.max(0, middle - level / rise));
  let cost = 0;
  for (const attempt of tries) {
    const lean = rise * ((attempt[context] ?? middle) - truest);
    attempt.cents -= lean;
    cost += lean ** 2;
  }
  return {cents: rise, cost, truest};
}

/** Finds the leans that run through all notes, and takes them out of the tries. */
export function takeOutLeans(tries: readonly Try[]): {
  findings: Finding[];
  driftAt: (lateness: number) => number;
} {
  const drift = takeOutLean(tries, 'lateness');
  const descending = takeOutLean(tries, 'fromAbove');
  // These two are named by how far off they leave a note, not by their direction.
  takeOutLean(tries, 'leap');
  takeOutLean(tries, 'quick');
  const leans = [
    {kind: 'drift', cents: drift.cents, cost: drift.cost},
    {kind: 'descending', cents: descending.cents, cost: descending.cost},
  ] as const;
  return {
    findings: leans.filter(({cents}) => Math.abs(cents) >= LEAST_CENTS.note),
    driftAt: lateness => drift.cents * (lateness - drift.truest),
  };
}

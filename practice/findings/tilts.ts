import {mean} from 'd3-array';
import {contrastOf} from './contrast';
import type {Finding} from './finding';
import {FALSE_ALARM_SHARE, LEAST_CENTS} from './thresholds';
import type {Context, Placing} from './placings';

/**
 * Takes out of the placings any tilt, sharp or flat, that goes with the context. It is counted from
 * where the playing is nearest to true, so that only an offset that is always there remains.
 */
function takeOutTilt(placings: readonly Placing[], context: Context) {
  const cents = placings.map(placing => placing.cents);
  const {rise, chance} = contrastOf(placings, context, cents);
  if (chance >= FALSE_ALARM_SHARE.tilt) {
    return {cents: 0, cost: 0, truest: 0};
  }
  const middle = mean(placings, placing => placing[context]) ?? 0;
  const level = mean(cents) ?? 0;
  const truest = Math.min(1, Math.max(0, middle - level / rise));
  let cost = 0;
  for (const placing of placings) {
    const tilt = rise * ((placing[context] ?? middle) - truest);
    placing.cents -= tilt;
    cost += tilt ** 2;
  }
  return {cents: rise, cost, truest};
}

/** Finds the tilts that run through all notes, and takes them out of the placings. */
export function takeOutTilts(placings: readonly Placing[]): {
  findings: Finding[];
  driftAt: (lateness: number) => number;
} {
  const drift = takeOutTilt(placings, 'lateness');
  const descending = takeOutTilt(placings, 'fromAbove');
  // These two are named by how far off they leave a note, not by their direction.
  takeOutTilt(placings, 'leap');
  takeOutTilt(placings, 'quick');
  const tilts = [
    {kind: 'drift', cents: drift.cents, cost: drift.cost},
    {kind: 'descending', cents: descending.cents, cost: descending.cost},
  ] as const;
  return {
    findings: tilts.filter(({cents}) => Math.abs(cents) >= LEAST_CENTS.note),
    driftAt: lateness => drift.cents * (lateness - drift.truest),
  };
}

import {mean} from 'd3-array';
import {OPEN_STRING_MIDIS} from '../../pitch';
import {stringOf} from '../music/fingerboard';
import {middleOf, nearerZero} from './level';

/** The meant notes, and how far each lay from its target at the session's A. */
export interface Offsets {
  midis: Uint8Array;
  cents: Float64Array;
  isSure: Uint8Array;
  isTuning: Uint8Array;
}

/** While a peg is turned, only the last strokes tell where it was left. */
export const SETTLED_STROKES = 2;

/** A string is compared over so many notes on each side of a run of tuning. */
const NEARBY_NOTES = 120;
const LEAST_CHANGE = {cents: 10, spreads: 2.5, notes: 2};

/** The cents of the notes from `from` up to `to` that `counts`. */
function centsWhere(
  {cents, midis, isSure}: Offsets,
  from: number,
  to: number,
  counts: (midi: number, i: number) => boolean,
) {
  const found: number[] = [];
  for (let i = Math.max(0, from); i < Math.min(cents.length, to); i++) {
    if (isSure[i] && counts(midis[i], i)) {
      found.push(cents[i]);
    }
  }
  return found;
}

/** How far the run from `from` up to `to` moved the string, and with it the notes stopped on it. */
function changeOf(offsets: Offsets, open: number, from: number, to: number) {
  const around = (counts: (midi: number, i: number) => boolean) => [
    centsWhere(offsets, from - NEARBY_NOTES, from, counts),
    centsWhere(offsets, to, to + NEARBY_NOTES, counts),
  ];
  const [before, inMusic] = around((midi, i) => midi === open && !offsets.isTuning[i]);
  const inRun = centsWhere(offsets, from, to, midi => midi === open);
  const after = [...inRun.slice(-SETTLED_STROKES), ...inMusic];
  if (inRun.length === 0 || Math.min(before.length, after.length) < LEAST_CHANGE.notes) {
    return null;
  }
  const [old, now] = [before, after].map(middleOf);
  const openCents = now.cents - old.cents;
  const least = LEAST_CHANGE.spreads * Math.max(old.spreadCents, now.spreadCents);
  if (Math.abs(openCents) < Math.max(LEAST_CHANGE.cents, least)) {
    return null;
  }
  // Fingers that made up for the old tuning did not move with the peg.
  const [stoppedBefore, stoppedAfter] = around(midi => midi !== open && stringOf(midi) === open);
  const moved = (mean(stoppedAfter) ?? NaN) - (mean(stoppedBefore) ?? NaN);
  return {
    open,
    openCents,
    stoppedCents: Number.isNaN(moved) ? openCents : nearerZero(moved, openCents),
  };
}

/**
 * Moves the notes from before each retuning to where they would lie on the violin as it was left,
 * so that one tuning describes the session. Gives the first note after the last retuning, or 0.
 */
export function undoRetunings(offsets: Offsets): number {
  const {midis, cents, isTuning} = offsets;
  let latest = 0;
  for (let from = isTuning.indexOf(1); from >= 0;) {
    const end = isTuning.indexOf(0, from);
    const to = end < 0 ? isTuning.length : end;
    const changes = OPEN_STRING_MIDIS.flatMap(open => changeOf(offsets, open, from, to) ?? []);
    for (const {open, openCents, stoppedCents} of changes) {
      for (let i = 0; i < from; i++) {
        cents[i] += midis[i] === open ? openCents : stringOf(midis[i]) === open ? stoppedCents : 0;
      }
      latest = from;
    }
    from = isTuning.indexOf(1, to);
  }
  return latest;
}

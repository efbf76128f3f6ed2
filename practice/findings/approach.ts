import {pValueOf} from '../statistics/significance';
import type {Finding} from './finding';
import type {NoteEstimate} from './noteEstimates';
import type {Table} from './shownTable';
import {FALSE_ALARM_SHARE, LEAST_CENTS, LEAST_PLACINGS} from './thresholds';
import type {Placing} from './placings';

type Approach = Extract<Finding, {kind: 'approach'}>;

/** Notes whose pitch depends on whether they are reached from above or from below. */
export function approachesOf(
  placings: readonly Placing[],
  notes: readonly NoteEstimate[],
  aimCents: number,
  table: Table,
): Approach[] {
  const emptySide = (from: Approach['from']) => ({from, placings: 0, strokes: 0, sum: 0});
  const sidesByMidi = new Map(
    notes.map(note => [note.midi, {note, sides: [emptySide('below'), emptySide('above')]}]),
  );
  for (const {midi, fromAbove, strokes, cents} of placings) {
    const side = fromAbove === null ? undefined : sidesByMidi.get(midi)?.sides[fromAbove];
    if (side) {
      side.placings += 1;
      side.strokes += strokes;
      side.sum += cents;
    }
  }
  const judged = Array.from(sidesByMidi.values()).filter(({sides}) =>
    sides.every(side => side.placings >= LEAST_PLACINGS),
  );
  return judged.flatMap(({note, sides}) => {
    const [better, worse] = sides
      .map(side => ({...side, cents: side.sum / side.placings}))
      .sort((a, b) => Math.abs(a.cents - aimCents) - Math.abs(b.cents - aimCents));
    const gap = worse.cents - better.cents;
    const weight = 1 / (1 / worse.placings + 1 / better.placings);
    // The gap itself is no part of the scatter that it is judged against.
    const variance = Math.max(
      note.usualVariance,
      (note.squares - weight * gap ** 2) / (note.placings - 2),
    );
    const chance = pValueOf(
      gap,
      Math.sqrt(variance / weight),
      note.usualFreedom + note.placings - 2,
    );
    if (
      Math.abs(gap) < LEAST_CENTS.approach ||
      Math.abs(worse.cents) < LEAST_CENTS.note ||
      table.isFine(note.midi) ||
      table.agrees(note.midi, -worse.cents) ||
      chance >= FALSE_ALARM_SHARE.approach / judged.length
    ) {
      return [];
    }
    return {
      kind: 'approach',
      midi: note.midi,
      spelled: table.rowOf(note.midi).spelled,
      count: worse.strokes,
      from: worse.from,
      cents: worse.cents,
      otherCents: better.cents,
      cost:
        worse.placings * (worse.cents - aimCents) ** 2 +
        better.placings * (better.cents - aimCents) ** 2,
    };
  });
}

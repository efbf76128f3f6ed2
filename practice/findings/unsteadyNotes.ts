import {rollups, sum} from 'd3-array';
import {AMBIGUOUS_CENTS} from '../../pitch';
import {chanceOfHits} from '../statistics/significance';
import type {Finding} from './finding';
import type {NoteEstimate} from './noteEstimates';
import type {Table} from './shownTable';
import {FALSE_ALARM_SHARE, LEAST_CENTS, LEAST_SPREAD_RATIO, LEAST_PLACINGS} from './thresholds';
import type {Placing} from './placings';

/** Notes that land all around their centre, more widely than the player's others. */
export function scatteredNotesOf(notes: readonly NoteEstimate[], table: Table): Finding[] {
  const judged = notes.filter(note => note.placings >= LEAST_PLACINGS);
  return judged.flatMap(note => {
    const spreadCents = Math.sqrt(note.ownVariance);
    const usualSpreadCents = Math.sqrt(note.usualVariance);
    const isScattered =
      table.verdictOf(note.midi) === 'unsteady' &&
      spreadCents >= Math.max(LEAST_CENTS.spread, LEAST_SPREAD_RATIO * usualSpreadCents) &&
      note.chanceOfScatter < FALSE_ALARM_SHARE.scatteredNote / judged.length;
    const cost = note.placings * (note.ownVariance - note.usualVariance);
    const {midi, spelled, count} = table.rowOf(note.midi);
    return isScattered
      ? [{kind: 'scatteredNote', midi, spelled, count, spreadCents, usualSpreadCents, cost}]
      : [];
  });
}

/** With fewer such placings, the note is better described by the rest of them. */
const LEAST_BETWEEN_PART = 1 / 3;

/** Notes that often land too far off to tell whether they were sharp or flat. */
export function betweenNotesOf(
  placings: readonly Placing[],
  notes: readonly NoteEstimate[],
  table: Table,
): Finding[] {
  const between = placings.filter(placing => !placing.hasDirection);
  const tally = (own: Placing[]) => ({hits: own.length, count: sum(own, one => one.strokes)});
  return rollups(between, tally, placing => placing.midi).flatMap(([midi, {hits, count}]) => {
    const played = hits + (notes.find(note => note.midi === midi)?.placings ?? 0);
    // Laplace's rule, so that a session with no other such note does not make them impossible.
    const usualPart = (between.length - hits + 1) / (placings.length - played + 2);
    const isHabit =
      hits >= Math.max(LEAST_PLACINGS, LEAST_BETWEEN_PART * played) &&
      chanceOfHits(hits, played, usualPart) < FALSE_ALARM_SHARE.betweenNotes / (notes.length + 1);
    return isHabit
      ? [
          {
            kind: 'betweenNotes',
            midi,
            spelled: table.rowOf(midi).spelled,
            count,
            cost: hits * AMBIGUOUS_CENTS ** 2,
          },
        ]
      : [];
  });
}

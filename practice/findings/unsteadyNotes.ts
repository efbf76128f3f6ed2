import {rollups, sum} from 'd3-array';
import {AMBIGUOUS_CENTS} from '../intonation';
import {chanceOfHits} from '../significance';
import type {Finding} from './finding';
import type {NoteEstimate} from './noteEstimates';
import {FALSE_ALARM_SHARE, LEAST_CENTS, LEAST_SPREAD_RATIO, LEAST_TRIES} from './thresholds';
import type {Try} from './tries';

/** Notes that land all around their centre, more widely than the player's others. */
export function scatteredNotesOf(notes: readonly NoteEstimate[]): Finding[] {
  const judged = notes.filter(note => note.tries >= LEAST_TRIES);
  return judged.flatMap(note => {
    const spreadCents = Math.sqrt(note.ownVariance);
    const usualSpreadCents = Math.sqrt(note.usualVariance);
    const isScattered =
      spreadCents >= Math.max(LEAST_CENTS.spread, LEAST_SPREAD_RATIO * usualSpreadCents) &&
      note.chanceOfScatter < FALSE_ALARM_SHARE.scatteredNote / judged.length;
    const cost = note.tries * (note.ownVariance - note.usualVariance);
    const {midi, strokes: count} = note;
    return isScattered
      ? [{kind: 'scatteredNote', midi, count, spreadCents, usualSpreadCents, cost}]
      : [];
  });
}

/** With fewer such tries, the note is better described by the rest of them. */
const LEAST_BETWEEN_PART = 1 / 3;

/** Notes that often land too far off to tell whether they were sharp or flat. */
export function betweenNotesOf(tries: readonly Try[], notes: readonly NoteEstimate[]): Finding[] {
  const between = tries.filter(attempt => !attempt.hasDirection);
  const tally = (own: Try[]) => ({hits: own.length, count: sum(own, one => one.strokes)});
  return rollups(between, tally, attempt => attempt.midi).flatMap(([midi, {hits, count}]) => {
    const played = hits + (notes.find(note => note.midi === midi)?.tries ?? 0);
    // Laplace's rule, so that a session with no other such note does not make them impossible.
    const usualPart = (between.length - hits + 1) / (tries.length - played + 2);
    const isHabit =
      hits >= Math.max(LEAST_TRIES, LEAST_BETWEEN_PART * played) &&
      chanceOfHits(hits, played, usualPart) < FALSE_ALARM_SHARE.betweenNotes / (notes.length + 1);
    return isHabit ? [{kind: 'betweenNotes', midi, count, cost: hits * AMBIGUOUS_CENTS ** 2}] : [];
  });
}

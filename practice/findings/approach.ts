import {chanceOfEstimate} from '../significance';
import type {Finding} from './finding';
import type {NoteEstimate} from './noteEstimates';
import type {Temperament} from './temperament';
import {FALSE_ALARM_SHARE, LEAST_CENTS, LEAST_TRIES} from './thresholds';
import type {Try} from './tries';

type Approach = Extract<Finding, {kind: 'approach'}>;

/** Notes whose pitch depends on whether they are reached from above or from below. */
export function approachesOf(
  tries: readonly Try[],
  notes: readonly NoteEstimate[],
  placeOf: Temperament,
): Approach[] {
  const emptySide = (from: Approach['from']) => ({from, tries: 0, strokes: 0, sum: 0});
  const sidesByMidi = new Map(
    notes.map(note => [note.midi, {note, sides: [emptySide('below'), emptySide('above')]}]),
  );
  for (const {midi, fromAbove, strokes, cents} of tries) {
    const side = fromAbove === null ? undefined : sidesByMidi.get(midi)?.sides[fromAbove];
    if (side) {
      side.tries += 1;
      side.strokes += strokes;
      side.sum += cents;
    }
  }
  const judged = Array.from(sidesByMidi.values()).filter(({sides}) =>
    sides.every(side => side.tries >= LEAST_TRIES),
  );
  return judged.flatMap(({note, sides}) => {
    const [better, worse] = sides
      .map(side => ({...side, cents: side.sum / side.tries - placeOf(note.midi)}))
      .sort((a, b) => Math.abs(a.cents) - Math.abs(b.cents));
    const gap = worse.cents - better.cents;
    const weight = 1 / (1 / worse.tries + 1 / better.tries);
    // The gap itself is no part of the scatter that it is judged against.
    const variance = Math.max(
      note.usualVariance,
      (note.squares - weight * gap ** 2) / (note.tries - 2),
    );
    const chance = chanceOfEstimate(
      gap,
      Math.sqrt(variance / weight),
      note.usualFreedom + note.tries - 2,
    );
    if (
      Math.abs(gap) < LEAST_CENTS.approach ||
      Math.abs(worse.cents) < LEAST_CENTS.note ||
      chance >= FALSE_ALARM_SHARE.approach / judged.length
    ) {
      return [];
    }
    return {
      kind: 'approach',
      midi: note.midi,
      count: worse.strokes,
      from: worse.from,
      cents: worse.cents,
      otherCents: better.cents,
      cost: worse.tries * worse.cents ** 2 + better.tries * better.cents ** 2,
    };
  });
}

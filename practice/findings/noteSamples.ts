import {group, mean} from 'd3-array';
import {AMBIGUOUS_CENTS} from '../intonation';
import {meanAbsCents, meanCents, spreadCents, type NoteTotals} from '../noteTotals';
import {TOTALS_DEPENDENCE} from '../significance';
import {dependenceAt, memoryOf, runDependence} from './memory';
import type {Try} from './tries';

/** What is known of one note name. */
export interface NoteSample {
  midi: number;
  /** Independent placings, and the bow strokes played on them. */
  tries: number;
  strokes: number;
  /** With the leans that run through all notes taken out, and as heard. */
  cents: number;
  heardCents: number;
  /** Sums of the deviations from `cents`, to the second and the fourth power. */
  squares: number;
  fourths: number;
  /** The variance that its hard places alone would give it, up to a common factor. */
  width: number;
  /** How many times less certain its mean is than if its tries were independent. */
  dependence: number;
}

export interface Samples {
  notes: NoteSample[];
  /** The same as a note's dependence, for the mean of all the tries. */
  dependence: number;
}

export function samplesOfTries(tries: readonly Try[], widthOf: (attempt: Try) => number): Samples {
  const placesByMidi = group(tries.keys(), place => tries[place].midi);
  const residuals = new Float64Array(tries.length);
  const notes = Array.from(placesByMidi, ([midi, places]) => {
    const own = places.map(place => tries[place]);
    const cents = mean(own, attempt => attempt.cents) ?? 0;
    const note = {
      midi,
      tries: own.length,
      strokes: 0,
      cents,
      heardCents: 0,
      squares: 0,
      fourths: 0,
      width: 0,
    };
    own.forEach((attempt, index) => {
      const residual = (residuals[places[index]] = attempt.cents - cents);
      const square = residual * residual;
      note.strokes += attempt.strokes;
      note.heardCents += attempt.heardCents / own.length;
      note.squares += square;
      note.fourths += square * square;
      note.width += widthOf(attempt) / own.length;
    });
    return {note, places};
  });

  const memory = memoryOf(residuals);
  return {
    notes: notes.map(({note, places}) => ({...note, dependence: dependenceAt(memory, places)})),
    dependence: runDependence(memory),
  };
}

/** Totals keep no tails, so they are assumed to be heavy. A normal distribution has 3. */
const ASSUMED_KURTOSIS = 7;

export function samplesOfTotals(rows: readonly NoteTotals[]): Samples {
  const notes = rows
    .filter(row => row.count > 0 && meanAbsCents(row) < AMBIGUOUS_CENTS)
    .map(row => {
      const variance = spreadCents(row) ** 2;
      return {
        midi: row.midi,
        tries: row.count,
        strokes: row.count,
        cents: meanCents(row),
        heardCents: meanCents(row),
        squares: variance * (row.count - 1),
        fourths: ASSUMED_KURTOSIS * variance ** 2 * (row.count - 1),
        width: 1,
        dependence: TOTALS_DEPENDENCE,
      };
    });
  return {notes, dependence: TOTALS_DEPENDENCE};
}

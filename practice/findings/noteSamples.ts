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

/** d3's `group` takes several times as long on Hermes. */
function placesOfEachNote(tries: readonly Try[]): Map<number, number[]> {
  const placesByMidi = new Map<number, number[]>();
  tries.forEach(({midi}, place) => {
    const places = placesByMidi.get(midi);
    if (places) {
      places.push(place);
    } else {
      placesByMidi.set(midi, [place]);
    }
  });
  return placesByMidi;
}

export function samplesOfTries(tries: readonly Try[], widthOf: (attempt: Try) => number): Samples {
  const placesByMidi = placesOfEachNote(tries);
  const residuals = new Float64Array(tries.length);
  const notes = Array.from(placesByMidi, ([midi, places]) => {
    const count = places.length;
    const cents = places.reduce((total, place) => total + tries[place].cents, 0) / count;
    const note = {
      midi,
      tries: count,
      strokes: 0,
      cents,
      heardCents: 0,
      squares: 0,
      fourths: 0,
      width: 0,
    };
    places.forEach(place => {
      const attempt = tries[place];
      const residual = (residuals[place] = attempt.cents - cents);
      const square = residual * residual;
      note.strokes += attempt.strokes;
      note.heardCents += attempt.heardCents / count;
      note.squares += square;
      note.fourths += square * square;
      note.width += widthOf(attempt) / count;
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

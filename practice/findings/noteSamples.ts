import {spreadCents} from '../statistics/noteTotals';
import type {MeantTotals} from '../analysis/types';
import {TOTALS_DEPENDENCE} from '../statistics/significance';
import {dependenceAt, correlationOf, runDependence} from './correlation';
import type {Placing} from './placings';

/** What is known of one note name. */
export interface NoteSample {
  midi: number;
  placings: number;
  /** With the tilts that run through all notes taken out. */
  cents: number;
  /** Sums of the deviations from `cents`, to the second and the fourth power. */
  squares: number;
  fourths: number;
  /** The variance that its hard contexts alone would give it, up to a common factor. */
  width: number;
  /** How many times less certain its mean is than if its placings were independent. */
  dependence: number;
}

export interface Samples {
  notes: NoteSample[];
  /** The same as a note's dependence, for the mean of all the placings. */
  dependence: number;
}

/** d3's `group` takes several times as long on Hermes. */
function placesOfEachNote(placings: readonly Placing[]): Map<number, number[]> {
  const placesByMidi = new Map<number, number[]>();
  placings.forEach(({midi}, place) => {
    const places = placesByMidi.get(midi);
    if (places) {
      places.push(place);
    } else {
      placesByMidi.set(midi, [place]);
    }
  });
  return placesByMidi;
}

export function samplesOfPlacings(
  placings: readonly Placing[],
  widthOf: (placing: Placing) => number,
): Samples {
  const placesByMidi = placesOfEachNote(placings);
  const residuals = new Float64Array(placings.length);
  const notes = Array.from(placesByMidi, ([midi, places]) => {
    const count = places.length;
    const cents = places.reduce((total, place) => total + placings[place].cents, 0) / count;
    const note = {
      midi,
      placings: count,
      cents,
      squares: 0,
      fourths: 0,
      width: 0,
    };
    places.forEach(place => {
      const placing = placings[place];
      const residual = (residuals[place] = placing.cents - cents);
      const square = residual * residual;
      note.squares += square;
      note.fourths += square * square;
      note.width += widthOf(placing) / count;
    });
    return {note, places};
  });

  const correlation = correlationOf(residuals);
  return {
    notes: notes.map(({note, places}) => ({
      ...note,
      dependence: dependenceAt(correlation, places),
    })),
    dependence: runDependence(correlation),
  };
}

/** Totals keep no tails, so they are assumed to be heavy. A normal distribution has 3. */
const ASSUMED_KURTOSIS = 7;

export function samplesOfTotals(
  rows: readonly MeantTotals[],
  centsOf: (row: MeantTotals) => number,
): Samples {
  const notes = rows
    .filter(row => 2 * row.unsureCount < row.count)
    .map(row => {
      const variance = spreadCents(row) ** 2;
      return {
        midi: row.midi,
        placings: row.count,
        cents: centsOf(row),
        squares: variance * (row.count - 1),
        fourths: ASSUMED_KURTOSIS * variance ** 2 * (row.count - 1),
        width: 1,
        dependence: TOTALS_DEPENDENCE,
      };
    });
  return {notes, dependence: TOTALS_DEPENDENCE};
}

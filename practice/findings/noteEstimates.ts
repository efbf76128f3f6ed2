import {min, sum} from 'd3-array';
import {isOpenString} from '../music/fingerboard';
import {chanceOfVarianceRatio} from '../statistics/significance';
import type {NoteSample} from './noteSamples';

/** A note's sample, set against the scatter of the player's other fingered notes. */
export interface NoteEstimate extends NoteSample {
  ownVariance: number;
  /** The variance that the other notes would have in its places. */
  usualVariance: number;
  usualFreedom: number;
  /** How often chance alone makes a note this much more scattered than the others. */
  chanceOfScatter: number;
  /** The variance of one placing to judge its mean by, and the degrees of freedom behind it. */
  variance: number;
  freedom: number;
}

/** A note that differs from the rest this clearly is judged by its own scatter alone. */
const UNLIKE_THE_REST = 0.015;
/** One that is this clearly scattered would hide the habits of the rest, and is no measure for them. */
const NO_MEASURE = 0.0001;
/** No pitch is measured more exactly than half a cent. */
const LEAST_VARIANCE = 0.25;

export const squaredErrorOf = (note: NoteEstimate): number =>
  (note.variance * note.dependence) / note.placings;

export const placingCountOf = (notes: readonly NoteEstimate[]): number =>
  sum(notes, note => note.placings);

/** Where the hand as a whole aims. A finger's or a note's own fault is counted from here. */
export interface Aim {
  cents: number;
  squaredError: number;
}

/** The mean of several notes, each weighted by how exactly it is known. */
export function weightedMeanOf(notes: readonly NoteEstimate[]) {
  const weight = sum(notes, note => 1 / squaredErrorOf(note));
  return {
    cents: sum(notes, note => note.cents / squaredErrorOf(note)) / weight,
    squaredError: 1 / weight,
    freedom: min(notes, note => note.freedom) ?? 0,
  };
}

function estimatesAgainst(
  samples: readonly NoteSample[],
  usual: readonly NoteSample[],
): NoteEstimate[] {
  return samples.map(note => {
    const others = usual.filter(other => other !== note);
    const ownFreedom = note.placings - 1;
    const otherFreedom = sum(others, other => other.placings - 1);
    const otherSquares = sum(others, other => other.squares / other.width) * note.width;
    const varianceOf = (squares: number, freedom: number) =>
      Math.max(LEAST_VARIANCE, squares / Math.max(1, freedom));
    const ownVariance = varianceOf(note.squares, ownFreedom);
    const usualVariance = varianceOf(otherSquares, otherFreedom);
    const ratio = ownVariance / usualVariance;

    // Box and Andersen: heavy tails make a variance less certain, as if from fewer placings.
    const otherFourths = sum(others, other => other.fourths / other.width ** 2) * note.width ** 2;
    const kurtosis =
      (otherFourths * sum(others, other => other.placings)) / Math.max(1, otherSquares ** 2);
    const discount = Math.max(1, (kurtosis - 1) / 2) * note.dependence;

    const standsAlone =
      chanceOfVarianceRatio(ratio, ownFreedom, otherFreedom) < UNLIKE_THE_REST ||
      (isOpenString(note.midi) &&
        chanceOfVarianceRatio(1 / ratio, otherFreedom, ownFreedom) < UNLIKE_THE_REST);
    const freedom = standsAlone ? ownFreedom : ownFreedom + otherFreedom;
    return {
      ...note,
      ownVariance,
      usualVariance,
      usualFreedom: otherFreedom,
      chanceOfScatter: chanceOfVarianceRatio(ratio, ownFreedom / discount, otherFreedom / discount),
      variance: standsAlone ? ownVariance : varianceOf(note.squares + otherSquares, freedom),
      freedom,
    };
  });
}

export function estimatesOf(samples: readonly NoteSample[]): NoteEstimate[] {
  // An open string hardly varies, and would make every finger look scattered.
  const fingered = samples.filter(({midi}) => !isOpenString(midi));
  const first = estimatesAgainst(fingered, fingered);
  const usual = fingered.filter((_, index) => first[index].chanceOfScatter >= NO_MEASURE);
  return estimatesAgainst(samples, usual);
}

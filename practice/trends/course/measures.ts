import {meanAbsCents, meanCents, type Totals} from '../../statistics/noteTotals';
import {LEAST_MOVE_CENTS} from '../outcome';

/** Some players know a new piece in days, and others take weeks. */
export type Pace = 'quick' | 'slow';

/** A way to turn some notes into one value, and how far that value moves with no change in the player. */
export interface CentsMeasure {
  valueOf: (totals: Totals, samplingVariance: number) => number;
  /** The squared deviations of the notes from their mean, on the value's scale. */
  squaresOf: (totals: Totals) => number;
  typicalNoteVariance: number;
  /** No player is taken to vary less from day to day, however alike a few days look. */
  leastDayVariance: number;
  /** Of the level that all pieces share. It is so wide that the days alone decide it. */
  interceptVariance: number;
  /** Between one piece and another. */
  pieceVariance: number;
  /** Of what a new piece adds on its first day. */
  newnessVariance: number;
  /** The paces at which that may fade, each with its prior probability. */
  paces: {pace: Pace; prior: number}[];
  /** Of a change in the player, if there is one. */
  moveVariance: number;
  /** The course may bend on so many days, so ten years cost no more to search than two weeks. */
  mostKnots: number;
  /** A smaller change is no news, however many sessions prove it. */
  leastMove: number;
  /** A change is named from this posterior probability. */
  leastProbability: number;
}

/** No one hears a smaller distance, and zero has no logarithm. */
const LEAST_CENTS = 0.5;
const audibleCents = (totals: Totals) => Math.max(LEAST_CENTS, meanAbsCents(totals));

/** The logarithm of mean absolute cents. Ten points of accuracy are about 0.22 at any level. */
export const DISTANCE: CentsMeasure = {
  // The logarithm of a mean of few notes runs low by half its variance.
  valueOf: (totals, samplingVariance) => Math.log(audibleCents(totals)) + samplingVariance / 2,
  squaresOf: totals =>
    (totals.sumSquaredCents - totals.sumAbsCents ** 2 / totals.count) / audibleCents(totals) ** 2,
  // The squared coefficient of variation of a half-normal variable.
  typicalNoteVariance: Math.PI / 2 - 1,
  leastDayVariance: 0.03 ** 2,
  interceptVariance: 10 ** 2,
  // So wide that two pieces are compared only through the days that link them.
  pieceVariance: 3 ** 2,
  newnessVariance: 0.15 ** 2,
  paces: [
    {pace: 'quick', prior: 0.6},
    {pace: 'slow', prior: 0.4},
  ],
  moveVariance: 0.35 ** 2,
  mostKnots: 14,
  // Four or five points of accuracy.
  leastMove: 0.1,
  // On simulated pupils who stay the same, this names a change about one time in thirty.
  leastProbability: 0.66,
};

/** Mean signed cents. */
export const LEAN: CentsMeasure = {
  valueOf: meanCents,
  squaresOf: totals => totals.sumSquaredCents - totals.sumCents ** 2 / totals.count,
  typicalNoteVariance: 8 ** 2,
  leastDayVariance: 1.5 ** 2,
  interceptVariance: 100 ** 2,
  // A lean goes with the player from piece to piece, but each key and fingering adds its own.
  pieceVariance: 4.5 ** 2,
  newnessVariance: 2 ** 2,
  paces: [{pace: 'quick', prior: 1}],
  moveVariance: 12 ** 2,
  // One note shows less detail, and there are many to fit.
  mostKnots: 10,
  leastMove: LEAST_MOVE_CENTS,
  // Some thirty notes, fingers and leaps are tested at once.
  leastProbability: 0.8,
};

/** A few notes can't show how they vary, so this many typical ones are pooled with them. */
const TYPICAL_NOTES = 10;

/** The variance that one note adds to a value. */
export function noteVarianceOf(samples: readonly Totals[], measure: CentsMeasure): number {
  let [squares, freedom] = [measure.typicalNoteVariance * TYPICAL_NOTES, TYPICAL_NOTES];
  for (const totals of samples) {
    squares += Math.max(0, measure.squaresOf(totals));
    freedom += totals.count - 1;
  }
  return squares / freedom;
}

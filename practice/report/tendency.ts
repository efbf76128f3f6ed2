import {mean} from 'd3-array';
import {AMBIGUOUS_CENTS} from '../../pitch';
import {isReference, type Finding} from '../findings';
import type {Session} from '../sessions/session';
import {
  meanAbsCents,
  meanCents,
  spreadCents,
  sumTotals,
  type Totals,
} from '../statistics/noteTotals';
import {pValueOf, SIGNIFICANCE_LEVEL, TOTALS_DEPENDENCE} from '../statistics/significance';
import {adviceOf, type Advised} from './advice';

type Lean = 'sharp' | 'flat' | 'none';

/** Nobody tunes more exactly than this, so no number of notes makes a smaller lean real. */
const TUNING_ERROR_CENTS = 1;

/** The sharp or flat tendency of some notes, if it is bigger than chance. */
export function leanOf(rows: readonly Totals[]): Lean {
  const directed = sumTotals(rows.filter(row => meanAbsCents(row) < AMBIGUOUS_CENTS));
  const cents = meanCents(directed);
  const squaredError = (TOTALS_DEPENDENCE * spreadCents(directed) ** 2) / directed.count;
  const error = Math.sqrt(squaredError + TUNING_ERROR_CENTS ** 2);
  const isClear = pValueOf(cents, error, directed.count - 1) < SIGNIFICANCE_LEVEL;
  // The word stands under the mean of all the notes, and must not contradict it.
  if (!isClear || cents * meanCents(sumTotals(rows)) <= 0) {
    return 'none';
  }
  return cents > 0 ? 'sharp' : 'flat';
}

/**
 * Whether the advice points the other way: for the tuning or the whole hand, or in every finding.
 */
function isContradicted(cents: number, advice: readonly Finding[]): boolean {
  const directed = advice.filter(finding => 'cents' in finding);
  const against = directed.filter(finding => finding.cents * cents < 0);
  return against.some(isReference) || (against.length > 0 && against.length === directed.length);
}

/** A smaller gap between the two means, or a smaller mean, needs no explaining. */
const NOTICED_CENTS = 5;

export interface Tendency {
  /** The word for the session's signed mean. */
  lean: Lean;
  /** The mean from the notes that were meant, where the session's own mean would mislead. */
  meantCents: number | null;
}

/**
 * The session's mean measures a note 60 cents flat as its neighbour 40 cents sharp, so a beginner
 * who is flat throughout can have a mean near zero, or above it.
 */
export function tendencyOf({noteTotals, meanSignedCents}: Session, advised: Advised): Tendency {
  const advice = adviceOf(advised);
  const renamedCents =
    mean(advised.analysis.notes, note => 100 * (note.heard.midi - note.midi)) ?? 0;
  const meantCents = meanSignedCents + renamedCents;
  const isLeanTrue = meantCents * meanSignedCents > 0 && !isContradicted(meanSignedCents, advice);
  const misleads = Math.min(Math.abs(renamedCents), Math.abs(meantCents)) >= NOTICED_CENTS;
  return {
    lean: isLeanTrue ? leanOf(noteTotals) : 'none',
    meantCents: misleads && !isContradicted(meantCents, advice) ? meantCents : null,
  };
}

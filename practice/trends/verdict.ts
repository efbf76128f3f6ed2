import type {Average} from './attempts';
import {changeOf, type Change} from './change';
import type {TrendPoint} from './points';
import {DISTANCE} from './centsMeasures';

/**
 * `improved` and `slipped` have held their new average. `relapsed` improved and then slipped, and
 * `recovered` did the reverse. `unclear` has days enough, but they differ too much.
 */
export type VerdictKind =
  | 'improving'
  | 'improved'
  | 'recovered'
  | 'slipping'
  | 'slipped'
  | 'relapsed'
  | 'steady'
  | 'unclear'
  | 'tooEarly';

export interface Verdict<Kind = VerdictKind> {
  kind: Kind;
  /** The averages to quote, in order. */
  averages: Average[];
  /** The sessions that they are taken from. */
  points: readonly TrendPoint[];
  /** Set if those are only one piece's. */
  pieceLabel: string | null;
}

/** "Steady" rules out a change of this size, which is about ten points of accuracy. */
const STEADY_LOG_RATIO = 0.22;

function kindOf({moves, isHeld, rulesOut}: Change): VerdictKind {
  if (moves.length === 0) {
    return rulesOut(STEADY_LOG_RATIO) ? 'steady' : 'unclear';
  }
  const isCloser = moves[moves.length - 1].size < 0;
  if (moves.length > 1) {
    return isCloser ? 'recovered' : 'relapsed';
  }
  if (isCloser) {
    return isHeld ? 'improved' : 'improving';
  }
  return isHeld ? 'slipped' : 'slipping';
}

/** Whether some notes are getting closer. It rests on mean absolute cents, which no tolerance changes. */
export function verdictOf(comparable: readonly TrendPoint[]): Verdict {
  const change = changeOf(comparable, DISTANCE);
  if (!change) {
    return {kind: 'tooEarly', averages: [], points: comparable, pieceLabel: null};
  }
  const {averages, whole, points, pieceLabel} = change;
  const kind = kindOf(change);
  return {kind, averages: kind === 'steady' ? [whole] : averages, points, pieceLabel};
}

import {CHANCE_LEVEL, chanceOfEstimate} from '../significance';
import {attemptRunsOf, type AttemptRun} from './attempts';
import type {TrendPoint} from './points';
import {changeWithinPieces, practiceDaysOf, type Change} from './slope';

/** With fewer days of practice, one good day would pass for progress. */
export const MIN_PRACTICE_DAYS = 5;
/** Half the usual level, since real players are less regular than any model of them. */
const CHANGE_CHANCE_LEVEL = CHANCE_LEVEL / 2;
/** A change of under 5 % is steady playing, however many sessions prove it. */
const LEAST_LOG_RATIO = 0.05;
/** "Steady" rules out a change of this size, which is about ten points of accuracy. */
const STEADY_LOG_RATIO = 0.22;

type Outcome =
  | {kind: 'tooEarly'; reason: 'fewDays' | 'unclear'}
  | {
      kind: 'improving' | 'steady' | 'slipping';
      fromCents: number;
      toCents: number;
      sessionCount: number;
    };

export type Verdict = Outcome & {
  /**
   * none: every session has a label. leftOut: the verdict rests on the labelled ones.
   * mixedIn: it rests on unlabelled ones too, so it cannot tell pieces apart.
   */
  unlabelled: 'none' | 'leftOut' | 'mixedIn';
};

const sessionCountOf = (runs: readonly AttemptRun[]) =>
  runs.reduce((sum, run) => run.attempts.reduce((n, each) => n + each.sessionCount, sum), 0);

function kindOf({logRatio, standardError, degreesOfFreedom}: Change) {
  const size = Math.abs(logRatio);
  const chanceOf = (estimate: number) =>
    chanceOfEstimate(estimate, standardError, degreesOfFreedom);
  if (size >= LEAST_LOG_RATIO && chanceOf(size) < CHANGE_CHANCE_LEVEL) {
    return logRatio < 0 ? 'improving' : 'slipping';
  }
  // One-sided: could a real change of that size have come out as small as this one?
  const isSteady = size < STEADY_LOG_RATIO && chanceOf(STEADY_LOG_RATIO - size) / 2 < CHANCE_LEVEL;
  return isSteady ? 'steady' : null;
}

function outcomeOf(runs: readonly AttemptRun[]): Outcome {
  const days = practiceDaysOf(runs);
  if (days.length < MIN_PRACTICE_DAYS) {
    return {kind: 'tooEarly', reason: 'fewDays'};
  }
  const change = changeWithinPieces(runs, days);
  const kind = kindOf(change);
  const {fromCents, toCents} = change;
  return kind === null
    ? {kind: 'tooEarly', reason: 'unclear'}
    : {kind, fromCents, toCents, sessionCount: sessionCountOf(runs)};
}

/**
 * Whether practice is working. It rests on mean absolute cents, which no tolerance changes, and
 * compares only sessions with the same label and the same A4.
 */
export function verdictOf(points: readonly TrendPoint[]): Verdict {
  const runs = attemptRunsOf(points);
  if (points.every(point => point.session.label !== '')) {
    return {...outcomeOf(runs), unlabelled: 'none'};
  }
  const labelled = runs.filter(run => run.labelled);
  const labelledSuffice =
    2 * sessionCountOf(labelled) >= sessionCountOf(runs) &&
    practiceDaysOf(labelled).length >= MIN_PRACTICE_DAYS;
  return labelledSuffice
    ? {...outcomeOf(labelled), unlabelled: 'leftOut'}
    : {...outcomeOf(runs), unlabelled: 'mixedIn'};
}

import {sum} from 'd3-array';
import type {Goal} from './goal';
import {scoreGoals, shareOfTarget} from './goalScores';
import {weekStartOf, type LocalDay} from '../calendar/localDay';
import {wholeMinutes, type Session} from '../sessions/session';

export type GoalProgress =
  /** The best session so far, or this week's minutes. `fraction` runs from 0 to 1. */
  | {kind: 'measured'; value: number; fraction: number}
  | {kind: 'noSession'}
  /** `noteCount` is the most that any one session had within the scope. */
  | {kind: 'tooFewNotes'; noteCount: number};

/** Each goal's progress, from one pass over the history. */
export function progressOfEach(
  goals: readonly Goal[],
  sessions: readonly Session[],
  today: LocalDay,
): GoalProgress[] {
  const best = goals.map((): number | null => null);
  const mostNotes = goals.map(() => -1);
  scoreGoals(goals, sessions, (index, _, value, noteCount) => {
    const goal = goals[index];
    const before = best[index];
    mostNotes[index] = Math.max(mostNotes[index], noteCount);
    if (
      value !== null &&
      (before === null || shareOfTarget(goal, value) > shareOfTarget(goal, before))
    ) {
      best[index] = value;
    }
  });
  const weekMs = sum(sessions, ({localDay, leftOut, activeMs}) =>
    !leftOut && weekStartOf(localDay) === weekStartOf(today) ? activeMs : 0,
  );

  return goals.map((goal, index) => {
    const value = goal.metric === 'weeklyMinutes' ? wholeMinutes(weekMs) : best[index];
    if (value !== null) {
      return {kind: 'measured', value, fraction: Math.min(1, shareOfTarget(goal, value))};
    }
    const noteCount = mostNotes[index];
    return noteCount < 0 ? {kind: 'noSession'} : {kind: 'tooFewNotes', noteCount};
  });
}

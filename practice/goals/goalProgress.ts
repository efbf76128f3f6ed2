import {greatest, max, min} from 'd3-array';
import {weekStartOf, type LocalDay} from '../calendar/localDay';
import type {Session} from '../sessions/session';
import type {Steps} from '../steps';
import type {Goal} from './goal';
import {
  exclusionOf,
  minutesIn,
  scoresOf,
  shareOfTarget,
  weeksOf,
  type GoalScore,
} from './goalScores';

export type GoalProgress =
  /** The best session so far, or this week's minutes. `fraction` runs from 0 to 1. */
  | {kind: 'measured'; value: number; fraction: number}
  /** `noteCount` is the most that any one session had within the scope. */
  | {kind: 'tooFewNotes'; noteCount: number}
  /** No session since the goal was made counts. `reason` is the last one's. */
  | {kind: 'notCounted'; reason: NonNullable<ReturnType<typeof exclusionOf>>}
  | {kind: 'noSession'};

const measured = (goal: Goal, value: number): GoalProgress => ({
  kind: 'measured',
  value,
  fraction: Math.min(1, shareOfTarget(goal, value)),
});

function bestOf(goal: Goal, scores: GoalScore[], last: Session | undefined): GoalProgress {
  const best = (goal.metric === 'meanAbsCents' ? min : max)(scores, ({value}) => value);
  if (best !== undefined) {
    return measured(goal, best);
  }
  const noteCount = max(scores, score => score.noteCount);
  if (noteCount !== undefined) {
    return {kind: 'tooFewNotes', noteCount};
  }
  const reason = last && exclusionOf(goal, last);
  const isOlderThanGoal = reason === 'earlier' && (last?.endedAt ?? '') <= goal.createdAt;
  return reason && !isOlderThanGoal ? {kind: 'notCounted', reason} : {kind: 'noSession'};
}

export function* progressOfEach(
  goals: readonly Goal[],
  sessions: readonly Session[],
  today: LocalDay,
): Steps<Map<Goal, GoalProgress>> {
  const weeks = yield* weeksOf(sessions);
  const last = greatest(sessions, ({stamp}) => stamp);
  const progress = new Map<Goal, GoalProgress>();
  for (const goal of goals) {
    progress.set(
      goal,
      goal.metric === 'weeklyMinutes'
        ? measured(goal, minutesIn(weeks.get(weekStartOf(today)) ?? []))
        : bestOf(goal, yield* scoresOf(goal, weeks), last),
    );
  }
  return progress;
}

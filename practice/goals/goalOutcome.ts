// Decides when a goal is met or missed, and reopens it if the session that met it goes.
import {least} from 'd3-array';
import {weekStartOf, type LocalDay} from '../calendar/localDay';
import type {Stamp} from '../calendar/timestamp';
import type {Session} from '../sessions/session';
import {finish, type Steps} from '../steps';
import {isOpen, resumed, spansUntil, type Goal} from './goal';
import {hasPassed} from './goalDeadline';
import {scoresOf, shareOfTarget, weeksOf} from './goalScores';

/** The first session to be completed that meets each goal. */
export function* firstToMeet(
  goals: readonly Goal[],
  sessions: readonly Session[],
): Steps<Map<Goal, Session>> {
  const weeks = yield* weeksOf(goals.length > 0 ? sessions : []);
  const metBy = new Map<Goal, Session>();
  for (const goal of goals) {
    const scores = yield* scoresOf(goal, weeks);
    const reached = scores.filter(({value}) => value !== null && shareOfTarget(goal, value) >= 1);
    const first = least(reached, ({session}) => session.stamp);
    if (first) {
      metBy.set(goal, first.session);
    }
  }
  return metBy;
}

export const unmetOf = (goals: readonly Goal[]): Goal[] =>
  goals.filter(({metAt}) => metAt === null);

/** All that bears on a goal when these sessions come or go: their own weeks. */
export function inWeeksOf(changed: readonly Session[], history: readonly Session[]): Session[] {
  const weeks = new Set(changed.map(({localDay}) => weekStartOf(localDay)));
  return history.filter(({localDay}) => weeks.has(weekStartOf(localDay)));
}

/**
 * The goals once these sessions, in whole weeks, and today's date have been considered. A goal that
 * is unchanged stays the same object.
 */
export function settleEach(
  goals: readonly Goal[],
  sessions: readonly Session[],
  today: LocalDay,
): Goal[] {
  const metBy = finish(firstToMeet(unmetOf(goals), sessions));
  return goals.map(goal => {
    const session = metBy.get(goal);
    if (session) {
      return {
        ...goal,
        status: goal.status === 'archived' ? 'archived' : 'met',
        metAt: session.endedAt,
        metBySessionId: session.id,
        activeSpans: spansUntil(goal, session.stamp),
      };
    }
    if (!isOpen(goal)) {
      return goal;
    }
    const status = hasPassed(goal.deadline, today) ? 'missed' : 'active';
    return status === goal.status ? goal : {...goal, status};
  });
}

/** Reopens the goals that rested on a session which is now deleted or left out. */
export function withoutSession(
  goals: readonly Goal[],
  gone: Session,
  history: readonly Session[],
  stamp: Stamp,
): Goal[] {
  const week = inWeeksOf([gone], history).filter(({id}) => id !== gone.id);
  const ids = new Set([gone, ...week].map(({id}) => id));
  const inDoubt = goals.filter(({metric, metBySessionId: id}) =>
    metric === 'weeklyMinutes' ? id !== null && ids.has(id) : id === gone.id,
  );
  const stillMet = finish(firstToMeet(inDoubt, week));
  return goals.map(goal => {
    if (!inDoubt.includes(goal) || stillMet.get(goal)?.id === goal.metBySessionId) {
      return goal;
    }
    const unmet = {...goal, metAt: null, metBySessionId: null};
    return goal.status === 'archived' ? unmet : resumed(unmet, stamp);
  });
}

import {isOpen, resumed, spansUntil, type Goal} from './goal';
import {lastDayOf} from './goalDeadline';
import {scoreGoals, shareOfTarget} from './goalScores';
import {weekStartOf, type LocalDay} from '../calendar/localDay';
import type {Session} from '../sessions/session';
import type {Stamp} from '../calendar/timestamp';

function firstToMeet(goals: readonly Goal[], sessions: readonly Session[]): Map<Goal, Session> {
  const metBy = new Map<Goal, Session>();
  scoreGoals(goals, sessions, (index, session, value) => {
    const goal = goals[index];
    if (value !== null && shareOfTarget(goal, value) >= 1 && !metBy.has(goal)) {
      metBy.set(goal, session);
    }
  });
  return metBy;
}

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
  const unmet = goals.filter(({metAt}) => metAt === null);
  const metBy = firstToMeet(unmet, sessions);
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
    const status = today > lastDayOf(goal.deadline) ? 'missed' : 'active';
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
  const stillMet = firstToMeet(inDoubt, week);
  return goals.map(goal => {
    if (!inDoubt.includes(goal) || stillMet.get(goal)?.id === goal.metBySessionId) {
      return goal;
    }
    const unmet = {...goal, metAt: null, metBySessionId: null};
    return goal.status === 'archived' ? unmet : resumed(unmet, stamp);
  });
}

import {greatest, max, sum} from 'd3-array';
import {isOpen, MIN_SCOPED_NOTES, type Goal} from './goal';
import {lastDayOf} from './goalDeadline';
import {weekStartOf, type LocalDay} from './localDay';
import {accuracyPercent, meanAbsCents, sumTotals, type Totals} from './noteTotals';
import type {Session} from './session';

const MINUTE_MS = 60_000;

export type GoalProgress =
  /** The best session so far, or this week's minutes. `fraction` runs from 0 to 1. */
  | {kind: 'measured'; value: number; fraction: number}
  | {kind: 'noSession'}
  /** `noteCount` is the most that any one session had within the scope. */
  | {kind: 'tooFewNotes'; noteCount: number};

/** The sessions completed after the goal was made, and begun by the end of its last day. */
function sessionsFor(goal: Goal, sessions: readonly Session[]): Session[] {
  const lastDay = lastDayOf(goal.deadline);
  return sessions.filter(
    ({endedAt, localDay}) => endedAt !== null && endedAt > goal.createdAt && localDay <= lastDay,
  );
}

function totalsInScope({noteScope}: Goal, {noteTotals}: Session): Totals {
  return sumTotals(
    noteScope
      ? noteTotals.filter(({midi}) => midi >= noteScope.minMidi && midi <= noteScope.maxMidi)
      : noteTotals,
  );
}

const hasEnoughNotes = (goal: Goal, {count}: Totals) =>
  !goal.noteScope || count >= MIN_SCOPED_NOTES;

/** To the one decimal that the Summary shows, so that the two never disagree. */
const scoreOf = ({metric}: Goal, totals: Totals) =>
  metric === 'accuracy'
    ? accuracyPercent(totals.inTuneCount, totals.count)
    : Math.round(10 * meanAbsCents(totals)) / 10;

/** 1 or more when the value reaches the target. */
const shareOfTarget = ({metric, target}: Goal, value: number) =>
  metric === 'meanAbsCents' ? target / value : value / target;

function firstToScore(goal: Goal, sessions: readonly Session[]): Session | undefined {
  return sessionsFor(goal, sessions).find(session => {
    const totals = totalsInScope(goal, session);
    return hasEnoughNotes(goal, totals) && shareOfTarget(goal, scoreOf(goal, totals)) >= 1;
  });
}

/** Minutes played earlier in the week count, even from before the goal was made. */
function firstToFillWeek(goal: Goal, sessions: readonly Session[]): Session | undefined {
  const candidates = new Set(sessionsFor(goal, sessions));
  const msByWeek = new Map<LocalDay, number>();
  return sessions.find(session => {
    const week = weekStartOf(session.localDay);
    const weekMs = (msByWeek.get(week) ?? 0) + session.activeMs;
    msByWeek.set(week, weekMs);
    return candidates.has(session) && weekMs / MINUTE_MS >= goal.target;
  });
}

/**
 * The goal as the history (oldest first) leaves it: the same object if nothing changed. It reads
 * the whole history, so it also catches up on a session that was completed just before a kill.
 */
export function settleGoal(goal: Goal, sessions: readonly Session[], today: LocalDay): Goal {
  if (!isOpen(goal)) {
    return goal;
  }
  const metBy = (goal.metric === 'weeklyMinutes' ? firstToFillWeek : firstToScore)(goal, sessions);
  if (metBy) {
    return {...goal, status: 'met', metAt: metBy.endedAt, metBySessionId: metBy.id};
  }
  const status = today > lastDayOf(goal.deadline) ? 'missed' : 'active';
  return status === goal.status ? goal : {...goal, status};
}

export function progressOf(
  goal: Goal,
  sessions: readonly Session[],
  today: LocalDay,
): GoalProgress {
  const measured = (value: number): GoalProgress => ({
    kind: 'measured',
    value,
    fraction: Math.min(1, shareOfTarget(goal, value)),
  });
  if (goal.metric === 'weeklyMinutes') {
    const thisWeek = sessions.filter(({localDay}) => weekStartOf(localDay) === weekStartOf(today));
    return measured(sum(thisWeek, ({activeMs}) => activeMs) / MINUTE_MS);
  }
  const played = sessionsFor(goal, sessions).map(session => totalsInScope(goal, session));
  const scores = played
    .filter(totals => hasEnoughNotes(goal, totals))
    .map(totals => scoreOf(goal, totals));
  const best = greatest(scores, (score: number) => shareOfTarget(goal, score));
  if (best !== undefined) {
    return measured(best);
  }
  const noteCount = max(played, ({count}) => count);
  return noteCount === undefined ? {kind: 'noSession'} : {kind: 'tooFewNotes', noteCount};
}

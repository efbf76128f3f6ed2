import {weekStartOf, type LocalDay} from '../calendar/localDay';
import {wasMostlyMasked} from '../sessions/masking';
import {measuresOf, sessionAccuracy, wholeMinutes, type Session} from '../sessions/session';
import {eachInSteps, type Steps} from '../steps';
import {MIN_SCOPED_NOTES, wasActiveAt, type Goal, type NoteScope} from './goal';
import {lastDayOf} from './goalDeadline';

/** Sessions by their Monday. */
export type Weeks = Map<LocalDay, Session[]>;

export interface GoalScore {
  session: Session;
  /** Null if the session has too few notes within the goal's scope. */
  value: number | null;
  noteCount: number;
}

/** 1 or more when the value reaches the target. */
export const shareOfTarget = ({metric, target}: Goal, value: number): number =>
  metric === 'meanAbsCents' ? target / value : value / target;

export function* weeksOf(sessions: readonly Session[]): Steps<Weeks> {
  const weeks: Weeks = new Map();
  yield* eachInSteps(sessions, session => {
    const monday = weekStartOf(session.localDay);
    const week = weeks.get(monday) ?? [];
    weeks.set(monday, week);
    week.push(session);
  });
  return weeks;
}

/** Why a session can't meet a goal, or null if it can. */
export function exclusionOf(goal: Goal, session: Session, lastDay = lastDayOf(goal.deadline)) {
  if (!wasActiveAt(goal, session.stamp)) {
    return session.stamp > goal.activeSpans[0]?.after ? 'inactive' : 'earlier';
  }
  if (session.leftOut) {
    return 'leftOut';
  }
  // Its minutes were practised, but its score rests on the few notes that got through.
  if (goal.metric !== 'weeklyMinutes' && wasMostlyMasked(session)) {
    return 'masked';
  }
  return session.localDay > lastDay ? 'late' : null;
}

export const minutesIn = (sessions: readonly Session[]): number =>
  wholeMinutes(sessions.reduce((ms, {leftOut, activeMs}) => (leftOut ? ms : ms + activeMs), 0));

const measuresWithin = ({minMidi, maxMidi}: NoteScope, {noteTotals}: Session) =>
  measuresOf(noteTotals.filter(({midi}) => midi >= minMidi && midi <= maxMidi));

/** To the decimal that the Summary shows. Minutes are the week's so far, also from before the goal. */
function scoreOf({metric, noteScope}: Goal, session: Session, week: Session[]): GoalScore {
  if (metric === 'weeklyMinutes') {
    const value = minutesIn(week.filter(({stamp}) => stamp <= session.stamp));
    return {session, value, noteCount: session.noteCount};
  }
  const measures = noteScope ? measuresWithin(noteScope, session) : session;
  const {noteCount} = measures;
  const value =
    metric === 'accuracy' ? sessionAccuracy(measures) : Math.round(10 * measures.meanAbsCents) / 10;
  return {session, value: noteScope && noteCount < MIN_SCOPED_NOTES ? null : value, noteCount};
}

/** The score of each session that can meet the goal. */
export function* scoresOf(goal: Goal, weeks: Weeks): Steps<GoalScore[]> {
  const lastDay = lastDayOf(goal.deadline);
  const scores: GoalScore[] = [];
  for (const week of weeks.values()) {
    const counted = week.filter(session => !exclusionOf(goal, session, lastDay));
    counted.forEach(session => scores.push(scoreOf(goal, session, week)));
    yield;
  }
  return scores;
}

import {weekStartOf, type LocalDay} from '../calendar/localDay';
import type {Session} from '../sessions/session';

/** What was played in one ISO week. Its totals pass over the sessions that are left out. */
export interface Week {
  monday: LocalDay;
  sessions: Session[];
  activeMs: number;
  noteCount: number;
  inTuneCount: number;
}

const emptyWeek = (monday: LocalDay): Week => ({
  monday,
  sessions: [],
  activeMs: 0,
  noteCount: 0,
  inTuneCount: 0,
});

/** Weeks by their Monday. Weeks, and the sessions within each, keep the order they came in. */
export function groupByWeek(sessions: readonly Session[]): Map<LocalDay, Week> {
  const weeks = new Map<LocalDay, Week>();
  for (const session of sessions) {
    const monday = weekStartOf(session.localDay);
    const week = weeks.get(monday) ?? emptyWeek(monday);
    weeks.set(monday, week);
    week.sessions.push(session);
    if (!session.leftOut) {
      week.activeMs += session.activeMs;
      week.noteCount += session.noteCount;
      week.inTuneCount += session.inTuneCount;
    }
  }
  return weeks;
}

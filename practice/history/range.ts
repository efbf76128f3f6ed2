import type {LocalDay} from '../calendar/localDay';
import type {Session} from '../sessions/session';

/** So many days on the player's calendar, today among them, or the whole history. */
export const RANGES = [7, 30, 90, 'all'] as const;
export type Range = (typeof RANGES)[number];

export const firstDayOf = (range: Range, today: LocalDay): LocalDay =>
  range === 'all' ? -Infinity : today - range + 1;

/** A session dated after today, as after a flight west, is in every range. */
export function sessionsInRange(
  sessions: readonly Session[],
  range: Range,
  today: LocalDay,
): Session[] {
  const firstDay = firstDayOf(range, today);
  return sessions.filter(session => session.localDay >= firstDay);
}

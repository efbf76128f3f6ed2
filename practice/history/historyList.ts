import type {Session} from '../sessions/session';
import {groupByWeek, type Week} from './weeks';

export const SORT_ORDERS = ['newest', 'oldest', 'mostInTune', 'leastInTune', 'longest'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export type HistoryItem = {kind: 'week'; week: Week} | {kind: 'session'; session: Session};

const RANKINGS = {
  mostInTune: (session: Session) => -session.inTuneCount / session.noteCount,
  leastInTune: (session: Session) => session.inTuneCount / session.noteCount,
  longest: (session: Session) => -session.activeMs,
};

const toItem = (session: Session): HistoryItem => ({kind: 'session', session});

/**
 * The lines of History, from sessions given oldest first. In date order each week has a heading.
 * In any other order there are none, and the newer of two equals comes first.
 */
export function historyItems(sessions: readonly Session[], order: SortOrder): HistoryItem[] {
  const byDate = order === 'oldest' ? sessions : [...sessions].reverse();
  if (order === 'newest' || order === 'oldest') {
    return [...groupByWeek(byDate).values()].flatMap(week => [
      {kind: 'week', week},
      ...week.sessions.map(toItem),
    ]);
  }
  return byDate
    .map((session, index) => ({session, index, rank: RANKINGS[order](session)}))
    .sort((a, b) => a.rank - b.rank || a.index - b.index)
    .map(({session}) => toItem(session));
}

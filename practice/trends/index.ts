import {weekStartOf, type LocalDay} from '../calendar/localDay';
import {sessionsOfPiece} from '../history/labels';
import {firstDayOf, RANGES, sessionsInRange, type Range} from '../history/range';
import type {Session} from '../sessions/session';
import {emptyWeek, groupByWeek, type Week} from '../history/weeks';
import {comparableOf, RECENT_DAYS, type Comparable} from './likeWithLike';
import {fingerPointsOf, onCalendar, type Dated} from './points';
import {meantSeriesOf, scoredSeriesOf, type Series} from './series';
import {verdictOf, type Verdict} from './verdict';

export const MIN_TREND_SESSIONS = 2;

/** The sessions that count in Trends: of the piece with this key, or with null of all. */
export const countedSessions = (history: readonly Session[], pieceKey: string | null): Session[] =>
  (pieceKey === null ? history : sessionsOfPiece(history, pieceKey)).filter(
    session => !session.leftOut,
  );

/** The shortest range, from this one up, that holds a trend. Undefined if none does. */
export const rangeWithATrend = (sessions: readonly Session[], from: Range, today: LocalDay) =>
  RANGES.slice(RANGES.indexOf(from)).find(
    range => sessionsInRange(sessions, range, today).length >= MIN_TREND_SESSIONS,
  );

/** The last day that a verdict rests on, if that is too long ago for it to speak of the present. */
export function staleSince(
  {averages}: Pick<Verdict, 'averages'>,
  today: LocalDay,
): LocalDay | null {
  const lastDay = averages[averages.length - 1]?.lastDay ?? today;
  return today - lastDay > RECENT_DAYS ? lastDay : null;
}

export interface Trends {
  today: LocalDay;
  dated: Dated[];
  verdict: Verdict;
  unlabelled: Comparable<Dated>['unlabelled'];
  fingers: Series;
  accuracy: Series;
  meanAbsCents: Series;
  weeks: Week[];
}

/** Whole weeks, idle ones too, from the start of the range or of the history up to this week. */
function weeksOf(sessions: readonly Session[], range: Range, today: LocalDay): Week[] {
  const firstMonday = weekStartOf(firstDayOf(range, today));
  const played = groupByWeek(sessions.filter(session => session.localDay >= firstMonday));
  const playedEarlier = sessions.some(session => session.localDay < firstMonday);
  const first = playedEarlier ? firstMonday : Math.min(...played.keys());
  const last = Math.max(weekStartOf(today), ...played.keys());
  const weeks: Week[] = [];
  for (let monday = first; monday <= last; monday += 7) {
    weeks.push(played.get(monday) ?? emptyWeek(monday));
  }
  return weeks;
}

/** The verdict and the charts, without loading a note. Takes counted sessions, oldest first. */
export function trendsOf(sessions: readonly Session[], range: Range, today: LocalDay): Trends {
  const dated = onCalendar(sessionsInRange(sessions, range, today));
  const {points, unlabelled} = comparableOf(fingerPointsOf(dated));
  const verdict = verdictOf(points);
  return {
    today,
    dated,
    verdict,
    unlabelled,
    fingers: meantSeriesOf(verdict, 'distance'),
    accuracy: scoredSeriesOf(dated, 'accuracy'),
    meanAbsCents: scoredSeriesOf(dated, 'meanAbsCents'),
    weeks: weeksOf(sessions, range, today),
  };
}

import {weekStartOf, type LocalDay} from '../calendar/localDay';
import {firstDayOf, RANGES, type Range} from '../history/range';
import type {Piece} from '../pieces/piece';
import type {Session} from '../sessions/session';
import {eachInSteps, type Steps} from '../steps';
import {isCounted, isMisdated, narrowedTo, periodOf, type Filter, type Period} from './period';
import {progressOfPieces, type PieceProgress} from './pieceProgress';
import {scoredSeriesOf, type Series} from './series';
import {stoppedPointsOf, verdictOf, type Verdict} from './verdict';

export const MIN_TREND_SESSIONS = 2;

/** The days of the latest sessions that count, newest first, and no more than a trend needs. */
export function latestDaysOf(history: readonly Session[], {pieceId, today}: Omit<Filter, 'range'>) {
  const days: LocalDay[] = [];
  for (let at = history.length - 1; at >= 0 && days.length < MIN_TREND_SESSIONS; at--) {
    const session = history[at];
    if (narrowedTo(pieceId, session) && isCounted(session) && !isMisdated(session, today)) {
      days.push(session.localDay);
    }
  }
  return days;
}

/** The shortest range, from this one up, that holds a trend of those days. Undefined if none does. */
export const rangeWithATrend = (latestDays: readonly LocalDay[], from: Range, today: LocalDay) =>
  RANGES.slice(RANGES.indexOf(from)).find(
    range => latestDays.filter(day => day >= firstDayOf(range, today)).length >= MIN_TREND_SESSIONS,
  );

export interface PracticeWeek {
  monday: LocalDay;
  activeMs: number;
}

/** Whole weeks, idle ones too, from the start of the range or of the history up to this week. */
function* weeksOf(
  history: readonly Session[],
  {range, pieceId, today}: Filter,
): Steps<PracticeWeek[]> {
  const firstMonday = range === 'all' ? -Infinity : weekStartOf(firstDayOf(range, today));
  const activeMs = new Map<LocalDay, number>();
  let [first, last] = [Infinity, weekStartOf(today)];
  yield* eachInSteps(history, whole => {
    const isEarlier = whole.localDay < firstMonday;
    const session = !(isEarlier && first === firstMonday) && narrowedTo(pieceId, whole);
    if (session && isCounted(session) && !isMisdated(session, today)) {
      const monday = isEarlier ? firstMonday : weekStartOf(session.localDay);
      activeMs.set(monday, (activeMs.get(monday) ?? 0) + (isEarlier ? 0 : session.activeMs));
      first = Math.min(first, monday);
      last = Math.max(last, monday);
    }
  });
  const weeks: PracticeWeek[] = [];
  for (let monday = first; monday <= last; monday += 7) {
    weeks.push({monday, activeMs: activeMs.get(monday) ?? 0});
  }
  return weeks;
}

export interface Trends extends Period {
  verdict: Verdict;
  pieces: PieceProgress[];
  accuracy: Series;
  meanAbsCents: Series;
  weeks: PracticeWeek[];
}

/** The verdict and the charts, without loading a note. Takes the history oldest first. */
export function* trendsOf(
  history: readonly Session[],
  pieces: readonly Piece[],
  filter: Filter,
): Steps<Trends> {
  const period = yield* periodOf(history, pieces, filter);
  return {
    ...period,
    verdict: yield* verdictOf(yield* stoppedPointsOf(period.playings)),
    pieces: yield* progressOfPieces(period.playings),
    accuracy: yield* scoredSeriesOf(period.dated, 'accuracy'),
    meanAbsCents: yield* scoredSeriesOf(period.dated, 'meanAbsCents'),
    weeks: yield* weeksOf(history, filter),
  };
}

import {weekStartOf, type LocalDay} from '../localDay';
import {addTotals, NO_TOTALS, type NoteTotals} from '../noteTotals';
import {sessionsOfPiece} from '../pieces';
import {firstDayOf, sessionsInRange, type Range} from '../range';
import type {Session} from '../session';
import {emptyWeek, groupByWeek, type Week} from '../weeks';
import {pointsOf, pointsOfNote, type TrendPoint} from './points';
import {seriesOf, type Series} from './series';
import {verdictOf, type Verdict} from './verdict';

export const MIN_TREND_SESSIONS = 2;

interface TrendsFilter {
  range: Range;
  today: LocalDay;
  /** The key of one piece, or null for all. */
  pieceKey: string | null;
}

export interface Trends {
  points: TrendPoint[];
  verdict: Verdict;
  accuracy: Series;
  meanAbsCents: Series;
  /** Summed over the sessions, lowest note first. */
  noteTotals: NoteTotals[];
  weeks: Week[];
}

function sumNoteTotals(sessions: readonly Session[]): NoteTotals[] {
  const byMidi: NoteTotals[] = [];
  for (const session of sessions) {
    for (const row of session.noteTotals) {
      addTotals((byMidi[row.midi] ??= {midi: row.midi, ...NO_TOTALS}), row);
    }
  }
  return byMidi.filter(Boolean);
}

/** Whole weeks, idle ones too, from the start of the range or of the history up to this week. */
function weeksOf(sessions: readonly Session[], {range, today}: TrendsFilter): Week[] {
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

/** All that Trends shows, from the sessions' totals alone. Takes sessions oldest first. */
export function trendsOf(history: readonly Session[], filter: TrendsFilter): Trends {
  const ofPiece = filter.pieceKey === null ? history : sessionsOfPiece(history, filter.pieceKey);
  const sessions = sessionsInRange(ofPiece, filter.range, filter.today);
  const points = pointsOf(sessions);
  return {
    points,
    verdict: verdictOf(points),
    accuracy: seriesOf(points, 'accuracy'),
    meanAbsCents: seriesOf(points, 'meanAbsCents'),
    noteTotals: sumNoteTotals(sessions),
    weeks: weeksOf(ofPiece, filter),
  };
}

/** Where one note sat from session to session, and whether it is getting closer. */
export function trendOfNote(points: readonly TrendPoint[], midi: number) {
  const notePoints = pointsOfNote(points, midi);
  return {verdict: verdictOf(notePoints), series: seriesOf(notePoints, 'meanSignedCents')};
}

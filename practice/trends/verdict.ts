import {sum} from 'd3-array';
import type {LocalDay} from '../calendar/localDay';
import {meanAbsCents} from '../statistics/noteTotals';
import {eachInSteps, type Steps} from '../steps';
import {courseOf, type Course} from './course';
import {DISTANCE} from './course/measures';
import {during, RECENT_DAYS, type Playing} from './period';
import {runsOf, type TrendPoint} from './runs';
import {meantSeriesOf, type Series, type SeriesPoint} from './series';

/**
 * `improved` and `slipped` have held their new level. `relapsed` improved and then slipped, and
 * `recovered` did the reverse. `unclear` has days enough, but they differ too much.
 */
export type VerdictKind =
  | 'improving'
  | 'improved'
  | 'recovered'
  | 'slipping'
  | 'slipped'
  | 'relapsed'
  | 'steady'
  | 'unclear'
  | 'tooEarly';

export interface Verdict<Kind = VerdictKind> {
  kind: Kind;
  /** What it rests on. The last two marks are what it compares. */
  series: Series;
}

/** "Steady" rules out a change of this size, which is about ten points of accuracy. */
const STEADY_LOG_RATIO = 0.22;

function kindOf({moves, isHeld, rulesOut}: Course): VerdictKind {
  if (moves.length === 0) {
    return rulesOut(STEADY_LOG_RATIO) ? 'steady' : 'unclear';
  }
  const isCloser = moves[moves.length - 1].size < 0;
  if (moves.length > 1) {
    return isCloser ? 'recovered' : 'relapsed';
  }
  if (isCloser) {
    return isHeld ? 'improved' : 'improving';
  }
  return isHeld ? 'slipped' : 'slipping';
}

/** The stopped notes. A piece has a level of its own for each origin and temperament that it was counted in. */
export function* stoppedPointsOf(playings: readonly Playing[]): Steps<TrendPoint[]> {
  const points: TrendPoint[] = [];
  yield* eachInSteps(playings, ({session, time, daysKnown, piece: {pieceId, figures}}) => {
    const totals = figures.fromStrings ?? figures.fromHand;
    const runId = `${pieceId} ${session.temperament} ${figures.fromStrings ? 'strings' : 'hand'}`;
    return totals.count > 0 && points.push({session, time, daysKnown, runId, totals});
  });
  return points;
}

/**
 * Whether some notes are getting closer, by their mean absolute cents. The chart shows each session
 * as if it had held the music of the latest days, already familiar.
 */
export function* verdictOf(points: readonly TrendPoint[]): Steps<Verdict> {
  const runs = yield* runsOf(points);
  // What was played on one day only can be compared with nothing.
  const ids = [...runs].flatMap(([id, run]) => (run.length > 1 ? id : []));
  const course = yield* courseOf(
    ids.map(id => runs.get(id) ?? []),
    DISTANCE,
  );
  if (!course) {
    return {kind: 'tooEarly', series: yield* meantSeriesOf('distance', [], [], [])};
  }

  const levels = new Map(ids.map((id, index) => [id, course.levels[index]]));
  const lastDay = course.line[course.line.length - 1].day;
  const latest = during(points, lastDay - RECENT_DAYS).filter(({runId}) => levels.has(runId));
  const latestLevel =
    sum(latest, ({runId, totals}) => totals.count * (levels.get(runId) ?? 0)) /
    sum(latest, ({totals}) => totals.count);

  const adjusted: SeriesPoint[] = [];
  yield* eachInSteps(points, ({session, time, runId, daysKnown, totals}) => {
    const level = levels.get(runId);
    if (level !== undefined) {
      const factor = Math.exp(latestLevel - level - course.newnessAfter(daysKnown));
      adjusted.push({session, time, count: totals.count, value: factor * meanAbsCents(totals)});
    }
  });
  const line = course.line.map(({day, value}) => ({
    time: day + 0.5,
    value: Math.exp(latestLevel + value),
  }));
  const quoted = [...course.moves.map(move => move.fromDay), lastDay];
  const marks = line.filter(({time}) => quoted.includes(Math.floor(time)));
  return {kind: kindOf(course), series: yield* meantSeriesOf('distance', adjusted, line, marks)};
}

/** The last day that a verdict rests on, if that is too long ago for it to speak of the present. */
export function staleSince({points}: Series, today: LocalDay): LocalDay | null {
  const lastDay = points[points.length - 1]?.session.localDay ?? today;
  return today - lastDay > RECENT_DAYS ? lastDay : null;
}

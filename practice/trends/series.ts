import {groups} from 'd3-array';
import {accuracyPercent, meanAbsCents, meanCents} from '../statistics/noteTotals';
import type {Session} from '../sessions/session';
import type {Temperament} from '../music/temperament';
import type {Average} from './attempts';
import type {Dated, TrendPoint} from './points';
import {smooth, type CountedSample, type Sample} from './smoothing';

/** A session's own figures, as they were scored. */
type ScoredMeasure = 'accuracy' | 'meanAbsCents';
/** Mean absolute and mean signed cents of meant notes, which no setting moves. */
export type MeantMeasure = 'distance' | 'lean';
export type Measure = ScoredMeasure | MeantMeasure;

export const CENTS_OF = {distance: meanAbsCents, lean: meanCents};

export interface SeriesPoint extends CountedSample {
  session: Session;
}

/** Settings were changed between two sessions. Each that is given is the new value. */
export interface SettingChange {
  time: number;
  toleranceCents?: number;
  a4Hz?: number;
  temperament?: Temperament;
}

/** Sessions whose values can be compared, and the smoothed line through them. */
interface ComparableRun {
  points: SeriesPoint[];
  line: Sample[];
}

/** An average that is quoted beside the chart, drawn over its days. */
export interface Mark extends Pick<Average, 'firstDay' | 'lastDay'> {
  value: number;
}

export interface Series {
  measure: Measure;
  points: SeriesPoint[];
  runs: ComparableRun[];
  changes: SettingChange[];
  marks: Mark[];
}

/** With more, the player is switching to and fro, as between an orchestra's A and their own. */
export const MOST_BREAKS = 4;

/** Sessions with the same one can be compared by that measure. */
const settingOf = ({a4Hz, temperament, toleranceCents}: Session, measure: ScoredMeasure) =>
  `${a4Hz} ${temperament} ${measure === 'accuracy' && toleranceCents}`;

/** One run for each setting, the one in force last. */
const runsBySetting = (runs: SeriesPoint[][], measure: ScoredMeasure): SeriesPoint[][] =>
  groups([...runs].reverse(), ([{session}]) => settingOf(session, measure))
    .map(([, same]) => same.reverse().flat())
    .reverse();

function changeBetween(before: SeriesPoint, after: SeriesPoint): SettingChange | null {
  const ifNew = <Name extends keyof Session>(name: Name) =>
    after.session[name] === before.session[name] ? undefined : after.session[name];
  const toleranceCents = ifNew('toleranceCents');
  const a4Hz = ifNew('a4Hz');
  const temperament = ifNew('temperament');
  return (toleranceCents ?? a4Hz ?? temperament) === undefined
    ? null
    : {time: (before.time + after.time) / 2, toleranceCents, a4Hz, temperament};
}

const withLine = (points: SeriesPoint[]): ComparableRun => ({points, line: smooth(points)});

/**
 * The chart of a scored figure. No smoothed line joins settings that move it by themselves: a new
 * A4 or temperament moves both figures, and a new tolerance moves accuracy.
 */
export function scoredSeriesOf(dated: readonly Dated[], measure: ScoredMeasure): Series {
  const points = dated.map(({session, time}) => ({
    session,
    time,
    count: session.noteCount,
    value:
      measure === 'accuracy'
        ? accuracyPercent(session.inTuneCount, session.noteCount)
        : session.meanAbsCents,
  }));

  const changes: SettingChange[] = [];
  const runs: SeriesPoint[][] = [];
  points.forEach((point, index) => {
    const before = points[index - 1];
    const change = before && changeBetween(before, point);
    if (change) {
      changes.push(change);
    }
    if (
      !before ||
      (change && settingOf(before.session, measure) !== settingOf(point.session, measure))
    ) {
      runs.push([]);
    }
    runs[runs.length - 1].push(point);
  });

  const comparable = changes.length > MOST_BREAKS ? runsBySetting(runs, measure) : runs;
  return {measure, points, runs: comparable.map(withLine), changes, marks: []};
}

/** The chart behind a verdict, with the averages that it quotes. */
export function meantSeriesOf(
  verdict: {points: readonly TrendPoint[]; averages: readonly Average[]},
  measure: MeantMeasure,
): Series {
  const centsOf = CENTS_OF[measure];
  const points = verdict.points.map(({session, time, totals}) => ({
    session,
    time,
    count: totals.count,
    value: centsOf(totals),
  }));
  const marks = verdict.averages.map(({totals, ...days}) => ({...days, value: centsOf(totals)}));
  return {measure, points, runs: [withLine(points)], changes: [], marks};
}

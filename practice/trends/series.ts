import {groups} from 'd3-array';
import {accuracyPercent} from '../statistics/noteTotals';
import type {Session} from '../sessions/session';
import type {Temperament} from '../music/temperament';
import {eachInSteps, type Steps} from '../steps';
import type {Dated} from './period';
import {smooth, type CountedSample, type Sample} from './smoothing';

/** A session's own figures, as they were scored. */
type ScoredMeasure = 'accuracy' | 'meanAbsCents';
/** Mean absolute and mean signed cents of meant notes, which no setting moves. */
export type MeantMeasure = 'distance' | 'lean';
export type Measure = ScoredMeasure | MeantMeasure;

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

export interface Series {
  measure: Measure;
  points: SeriesPoint[];
  runs: ComparableRun[];
  changes: SettingChange[];
  /** The figures that a verdict quotes, in order. */
  marks: Sample[];
}

/** With more changes of setting, the player is switching to and fro, as between two usual As. */
export const MOST_BREAKS = 4;

/** The settings that affect a measure, as a key. */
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

/**
 * The chart of a scored figure. No smoothed line joins settings that move it by themselves: a new
 * A4 or temperament moves both figures, and a new tolerance moves accuracy.
 */
export function* scoredSeriesOf(dated: readonly Dated[], measure: ScoredMeasure): Steps<Series> {
  const points: SeriesPoint[] = [];
  const changes: SettingChange[] = [];
  const unbroken: SeriesPoint[][] = [];
  yield* eachInSteps(dated, ({session, time}, index) => {
    const {noteCount: count, inTuneCount, meanAbsCents} = session;
    const value = measure === 'accuracy' ? accuracyPercent(inTuneCount, count) : meanAbsCents;
    const point = {session, time, count, value};
    const before = points[index - 1];
    const change = before && changeBetween(before, point);
    if (change) {
      changes.push(change);
    }
    if (!before || (change && settingOf(before.session, measure) !== settingOf(session, measure))) {
      unbroken.push([]);
    }
    unbroken[unbroken.length - 1].push(point);
    points.push(point);
  });

  const runs: ComparableRun[] = [];
  for (const run of changes.length > MOST_BREAKS ? runsBySetting(unbroken, measure) : unbroken) {
    runs.push({points: run, line: smooth(run)});
    yield;
  }
  return {measure, points, runs, changes, marks: []};
}

/** The chart behind a verdict. What one session holds of several pieces becomes one point. */
export function* meantSeriesOf(
  measure: MeantMeasure,
  ofPieces: readonly SeriesPoint[],
  line: Sample[],
  marks: Sample[],
): Steps<Series> {
  const points: SeriesPoint[] = [];
  yield* eachInSteps(ofPieces, ({session, time, count, value}) => {
    const last = points[points.length - 1];
    if (last?.session === session) {
      last.count += count;
      last.value += ((value - last.value) * count) / last.count;
    } else {
      points.push({session, time, count, value});
    }
  });
  return {measure, points, runs: [{points, line}], changes: [], marks};
}

import {groups} from 'd3-array';
import {accuracyPercent} from '../noteTotals';
import type {Session} from '../session';
import type {TrendPoint} from './points';
import {smooth, type CountedSample, type Sample} from './smoothing';

export type Measure = 'accuracy' | 'meanAbsCents' | 'meanSignedCents';

export interface SeriesPoint extends CountedSample {
  session: Session;
}

/** The tolerance, the A4 or both were changed between two sessions. Each is the new value. */
export interface SettingChange {
  time: number;
  toleranceCents?: number;
  a4Hz?: number;
}

/** Sessions whose values can be compared, and the smoothed line through them. */
interface Stretch {
  points: SeriesPoint[];
  line: Sample[];
}

export interface Series {
  measure: Measure;
  points: SeriesPoint[];
  stretches: Stretch[];
  changes: SettingChange[];
}

/** Steps of the smoothed line across the whole chart. */
const LINE_STEPS = 32;

/** With more, the player is switching to and fro, as between an orchestra's A and their own. */
export const MOST_BREAKS = 4;

/** One run for each setting, the one in force last. */
function runsBySetting(runs: SeriesPoint[][], measure: Measure): SeriesPoint[][] {
  const settingOf = ([{session}]: SeriesPoint[]) =>
    `${session.a4Hz} ${measure === 'accuracy' && session.toleranceCents}`;
  return groups([...runs].reverse(), settingOf)
    .map(([, same]) => same.reverse().flat())
    .reverse();
}

function changeBetween(before: SeriesPoint, after: SeriesPoint): SettingChange | null {
  const {toleranceCents, a4Hz} = after.session;
  const sameTolerance = toleranceCents === before.session.toleranceCents;
  const sameA4 = a4Hz === before.session.a4Hz;
  if (sameTolerance && sameA4) {
    return null;
  }
  return {
    time: (before.time + after.time) / 2,
    toleranceCents: sameTolerance ? undefined : toleranceCents,
    a4Hz: sameA4 ? undefined : a4Hz,
  };
}

/**
 * What a chart over time draws. No line joins settings that move the measure by themselves: a new
 * A4 moves every measure, and a new tolerance moves accuracy.
 */
export function seriesOf(trendPoints: readonly TrendPoint[], measure: Measure): Series {
  const points = trendPoints.map(point => ({
    session: point.session,
    time: point.time,
    count: point.count,
    value:
      measure === 'accuracy' ? accuracyPercent(point.inTuneCount, point.count) : point[measure],
  }));

  const changes: SettingChange[] = [];
  const runs: SeriesPoint[][] = [];
  points.forEach((point, index) => {
    const change = index > 0 ? changeBetween(points[index - 1], point) : null;
    if (change) {
      changes.push(change);
    }
    if (index === 0 || (change && (measure === 'accuracy' || change.a4Hz !== undefined))) {
      runs.push([]);
    }
    runs[runs.length - 1].push(point);
  });

  const comparable = changes.length > MOST_BREAKS ? runsBySetting(runs, measure) : runs;
  const stretches = comparable.map(run => {
    const steps = Math.ceil((LINE_STEPS * spanOf(run)) / spanOf(points));
    return {points: run, line: smooth(run, steps)};
  });
  return {measure, points, stretches, changes};
}

const spanOf = (samples: readonly Sample[]) => samples[samples.length - 1].time - samples[0].time;

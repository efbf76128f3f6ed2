import {extent} from 'd3-array';
import {scaleLinear} from 'd3-scale';
import {clamp} from '../../practice/statistics/clamp';
import type {Measure, Series} from '../../practice/trends/series';
import {MARGIN_DP} from './axes';

export const SERIES_HEIGHT_DP = 170;
const VALUE_TICKS = 4;

/** An axis spans at least `leastSpan`, so that equal or nearly equal values lie flat. */
const AXES: Record<Measure, {lowest: number; highest: number; leastSpan: number}> = {
  accuracy: {lowest: 0, highest: 100, leastSpan: 20},
  meanAbsCents: {lowest: 0, highest: 50, leastSpan: 4},
  // A meant note may be further off than the nearest one.
  distance: {lowest: 0, highest: Infinity, leastSpan: 4},
  lean: {lowest: -Infinity, highest: Infinity, leastSpan: 20},
};

function valueDomain({measure, points}: Series, mustShow: number[]): number[] {
  const {lowest, highest, leastSpan} = AXES[measure];
  const [low = 0, high = 0] = extent(points.map(point => point.value).concat(mustShow));
  const span = Math.max(leastSpan, high - low);
  const bottom = Math.max(lowest, Math.min(highest - span, (low + high - span) / 2));
  return [bottom, Math.min(highest, bottom + span)];
}

/** Whole days across, from the first session's to the last one's. The series has a point. */
export function scalesOf(series: Series, widthDp: number, bandCents?: number) {
  const {points} = series;
  const days = [Math.floor(points[0].time), Math.floor(points[points.length - 1].time) + 1];
  const y = scaleLinear(valueDomain(series, bandCents ? [-bandCents, bandCents] : []), [
    SERIES_HEIGHT_DP - MARGIN_DP.bottom,
    MARGIN_DP.top,
  ]).nice(2 * VALUE_TICKS);
  const {lowest, highest} = AXES[series.measure];
  y.domain(y.domain().map(value => clamp(value, lowest, highest)));
  return {
    x: scaleLinear(days, [MARGIN_DP.left, widthDp - MARGIN_DP.right]),
    y,
    ticks: y.ticks(VALUE_TICKS),
  };
}

export type Scales = ReturnType<typeof scalesOf>;

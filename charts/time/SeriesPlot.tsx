import {mean, range} from 'd3-array';
import {curveMonotoneX, line} from 'd3-shape';
import React, {memo} from 'react';
import {Path, Rect} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import {useWords} from '../../format/useWords';
import type {Series} from '../../practice/trends/series';
import {FAINT_SHARE, type CountedSample, type Sample} from '../../practice/trends/smoothing';
import {DateAxis, ValueAxis} from './axes';
import {ChangeMarks} from './ChangeMarks';
import {QuotedFigures} from './QuotedFigures';
import {SERIES_HEIGHT_DP, type Scales} from './scales';

/** With more points than this, the lines between them would hide the smoothed one. */
const MOST_JOINED_POINTS = 60;

/** More would only fill the same cloud, so of a longer history every second or third is drawn. */
const MOST_DOTS = 2000;

/** All the dots as one path. Those that fall within a dot's width of another are drawn once. */
function dotsPath(points: readonly Sample[], {x, y}: Scales, sizeDp: number): string {
  const taken = new Set<number>();
  let path = '';
  for (const {time, value} of points) {
    const [across, down] = [x(time), y(value)];
    const cell = Math.round(across / sizeDp) * SERIES_HEIGHT_DP + Math.round(down / sizeDp);
    if (points.length <= MOST_JOINED_POINTS || !taken.has(cell)) {
      taken.add(cell);
      path += `M${across.toFixed(1)},${down.toFixed(1)}h0.01`;
    }
  }
  return path;
}

interface SeriesPlotProps {
  series: Series;
  scales: Scales;
  widthDp: number;
  bandCents?: number;
}

/** Axes, sessions and the smoothed line, in a handful of nodes however long the history. */
export const SeriesPlot = memo(function Plot({
  series,
  scales,
  widthDp,
  bandCents,
}: SeriesPlotProps) {
  const {number, signed} = useWords();
  const theme = useTheme();
  const {points, runs, changes, measure} = series;
  const {x, y, ticks} = scales;
  const [left, right] = x.range();

  const straight = line<Sample>(
    sample => x(sample.time),
    sample => y(sample.value),
  );
  const curved = line(straight.x(), straight.y()).curve(curveMonotoneX);
  const smoothedPath = runs.map(run => curved(run.line)).join('');
  const joined = points.length <= MOST_JOINED_POINTS;
  const dotDp = joined ? 6 : points.length <= 10 * MOST_JOINED_POINTS ? 4 : 2;
  const drawn = range(points.length - 1, -1, -Math.ceil(points.length / MOST_DOTS))
    .map(at => points[at])
    .reverse();
  const meanCount = mean(drawn, point => point.count) ?? 0;
  const isFaint = (point: CountedSample) => point.count < FAINT_SHARE * meanCount;
  const dots = (faint: boolean) => (
    <Path
      d={dotsPath(
        drawn.filter(point => isFaint(point) === faint),
        scales,
        dotDp,
      )}
      stroke={theme.accent}
      strokeOpacity={faint ? 0.45 : 1}
      strokeWidth={dotDp}
      strokeLinecap="round"
    />
  );

  return (
    <>
      {bandCents !== undefined && (
        <Rect
          x={left}
          y={y(bandCents)}
          width={right - left}
          height={y(-bandCents) - y(bandCents)}
          fill={theme.band}
        />
      )}
      <ValueAxis x={x} y={y} ticks={ticks} format={measure === 'lean' ? signed : number} />
      <DateAxis x={x} y={y.range()[0]} stepDays={1} widthDp={widthDp} />
      <QuotedFigures series={series} scales={scales} widthDp={widthDp} />
      <ChangeMarks changes={changes} scales={scales} widthDp={widthDp} />
      {joined && series.marks.length === 0 && (
        <Path
          testID="session-line"
          d={straight(points) ?? ''}
          fill="none"
          stroke={theme.accent}
          strokeOpacity={smoothedPath ? 0.45 : 1}
          strokeWidth={smoothedPath ? 1 : 2}
        />
      )}
      {dots(true)}
      {dots(false)}
      <Path
        d={smoothedPath}
        fill="none"
        stroke={theme.text}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
    </>
  );
});

import {range} from 'd3-array';
import type {ScaleLinear} from 'd3-scale';
import React from 'react';
import {Path} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import {needsYear} from '../../format/trends';
import {useWords} from '../../format/useWords';
import {ChartLabel} from '../ChartFrame';
import {keptInside, labelWidthDp} from './labels';

type Scale = ScaleLinear<number, number>;

/** Room round the plot: for values on the left, marks above and dates below. */
export const MARGIN_DP = {left: 34, top: 28, right: 6, bottom: 24};

interface ValueAxisProps {
  x: Scale;
  y: Scale;
  ticks: number[];
  format: (value: number) => string;
}

export function ValueAxis({x, y, ticks, format}: ValueAxisProps) {
  const [left, right] = x.range();
  return (
    <>
      <Path
        d={ticks.map(tick => `M${left},${y(tick)}H${right}`).join('')}
        stroke={useTheme().line}
      />
      {ticks.map(tick => (
        <ChartLabel key={tick} x={left - 6} y={y(tick) + 4} textAnchor="end">
          {format(tick)}
        </ChartLabel>
      ))}
    </>
  );
}

interface DateAxisProps {
  /** From days to the page. */
  x: Scale;
  /** The foot of the plot. */
  y: number;
  /** The length of what a date stands for: a day, or a week. */
  stepDays: number;
  widthDp: number;
}

const DATE_GAP_DP = 14;

/** Dates at even steps back from the latest, as many as fit. */
export function DateAxis({x, y, stepDays, widthDp}: DateAxisProps) {
  const {day} = useWords();
  const [start, end] = x.domain();
  const withYear = needsYear(start);
  // Later dates may have a digit more than the first.
  const roomDp = labelWidthDp(`0${day(start, withYear)}`) + DATE_GAP_DP;
  const stepDp = x(start + stepDays) - x(start);
  // The last date may be pushed in from the edge, so it needs more room.
  const every = Math.ceil((roomDp + Math.max(0, roomDp - stepDp) / 3) / stepDp);
  const marks = range(end - stepDays, start - 1, -every * stepDays).map(date => ({
    across: x(date + stepDays / 2),
    text: day(date, withYear),
  }));
  return (
    <>
      <Path d={marks.map(({across}) => `M${across},${y}v5`).join('')} stroke={useTheme().detail} />
      {marks.map(({across, text}) => (
        <ChartLabel key={across} x={keptInside(across, labelWidthDp(text), widthDp)} y={y + 19}>
          {text}
        </ChartLabel>
      ))}
    </>
  );
}

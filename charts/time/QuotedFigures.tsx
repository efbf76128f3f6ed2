import React, {Fragment} from 'react';
import {Path} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import {centsFigure} from '../../format/trends';
import {useWords} from '../../format/useWords';
import type {Series} from '../../practice/trends/series';
import {ChartLabel} from '../ChartFrame';
import {labelWidthDp, sideBySide} from './labels';
import type {Scales} from './scales';

/** For the larger type, and a gap to the next figure. */
const ROOM_DP = 12;

interface QuotedFiguresProps {
  series: Series;
  scales: Scales;
  widthDp: number;
}

/** The figures that a verdict compares, above the plot, each tied to its place on the line. */
export function QuotedFigures({
  series: {marks, measure},
  scales: {x, y},
  widthDp,
}: QuotedFiguresProps) {
  const words = useWords();
  const theme = useTheme();
  const [, top] = y.range();
  const figures = marks.map(({value}) => centsFigure(value, measure, words));
  const centres = sideBySide(
    marks.map(({time}, place) => ({x: x(time), sizeDp: labelWidthDp(figures[place]) + ROOM_DP})),
    widthDp,
  );
  return marks.map(({time, value}, place) => (
    <Fragment key={time}>
      <Path
        d={`M${centres[place]},${top - 7}L${x(time)},${top}V${y(value)}`}
        fill="none"
        stroke={theme.detail}
        strokeDasharray="2 3"
      />
      <ChartLabel testID="quoted" x={centres[place]} y={top - 11} fontSize={14} fill={theme.text}>
        {figures[place]}
      </ChartLabel>
    </Fragment>
  ));
}

import React, {Fragment} from 'react';
import {Rect} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import {centsFigure} from '../../format/trends';
import {useWords} from '../../format/useWords';
import type {Series} from '../../practice/trends/series';
import {ChartLabel} from '../ChartFrame';
import {keptInside, labelWidthDp} from './axes';
import type {Scales} from './scales';

const LEAST_WIDTH_DP = 4;

interface AverageMarksProps {
  series: Series;
  scales: Scales;
  widthDp: number;
}

/** Shades the days that a verdict quotes, with their average above them. */
export function AverageMarks({
  series: {marks, measure},
  scales: {x, y},
  widthDp,
}: AverageMarksProps) {
  const words = useWords();
  const theme = useTheme();
  const [bottom, top] = y.range();
  return marks.map(({firstDay, lastDay, value}) => {
    const across = Math.max(LEAST_WIDTH_DP, x(lastDay + 1) - x(firstDay));
    const centre = x((firstDay + lastDay + 1) / 2);
    const left = centre - across / 2;
    const figure = centsFigure(value, measure, words);
    return (
      <Fragment key={firstDay}>
        <Rect
          x={left}
          y={top}
          width={across}
          height={bottom - top}
          fill={theme.accent}
          opacity={0.18}
        />
        <ChartLabel
          testID="average"
          x={keptInside(centre, labelWidthDp(figure) + 8, widthDp)}
          y={top - 7}
          fontSize={14}
          fill={theme.text}
        >
          {figure}
        </ChartLabel>
      </Fragment>
    );
  });
}

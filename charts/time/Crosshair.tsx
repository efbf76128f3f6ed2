import React from 'react';
import {Circle, Line, Rect} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import type {Sample} from '../../practice/trends/smoothing';
import {ChartLabel} from '../ChartFrame';
import {keptInside, labelWidthDp} from './labels';
import type {Scales} from './scales';

const FLAG_HEIGHT_DP = 22;

interface CrosshairProps {
  point: Sample;
  /** Shown above the plot, where the finger doesn't cover it. */
  text: string;
  scales: Scales;
  widthDp: number;
}

export function Crosshair({point, text, scales: {x, y}, widthDp}: CrosshairProps) {
  const theme = useTheme();
  const across = x(point.time);
  const flagDp = labelWidthDp(text) + 18;
  const centre = keptInside(across, flagDp, widthDp);
  return (
    <>
      <Line x1={across} x2={across} y1={FLAG_HEIGHT_DP} y2={y.range()[0]} stroke={theme.text} />
      <Circle
        cx={across}
        cy={y(point.value)}
        r={6}
        fill={theme.text}
        stroke={theme.page}
        strokeWidth={2}
      />
      <Rect
        x={centre - flagDp / 2}
        width={flagDp}
        height={FLAG_HEIGHT_DP}
        rx={4}
        fill={theme.text}
      />
      <ChartLabel testID="crosshair" x={centre} y={15} fontSize={13} fill={theme.page}>
        {text}
      </ChartLabel>
    </>
  );
}

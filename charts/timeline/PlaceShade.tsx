import React from 'react';
import {Rect} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import type {TimeSpan} from '../../practice/pieces/piece';
import type {Scales} from './layout';
import {RING_DP} from './placeNames';

/** Lies behind the notes of the place that Show me led to. */
export function PlaceShade({span, x, plotDp}: Scales & {span: TimeSpan}) {
  const {accent} = useTheme();
  const [leftDp, rightDp] = x.range();
  const fromDp = Math.max(leftDp, x(span.fromMs));
  const toDp = Math.min(rightDp, x(span.toMs));
  return (
    fromDp <= toDp && (
      <Rect
        testID="timeline-place"
        x={fromDp - RING_DP}
        width={toDp - fromDp + 2 * RING_DP}
        height={plotDp}
        rx={4}
        fill={accent}
        fillOpacity={0.22}
      />
    )
  );
}

import {scaleLinear} from 'd3-scale';
import {line} from 'd3-shape';
import React, {memo} from 'react';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from 'styled-components/native';

const WIDTH_DP = 52;
const HEIGHT_DP = 28;
const STROKE_DP = 1.75;
/** A tune within a third is not stretched to look like one of leaps. */
const LEAST_SEMITONES = 12;

/** The rise and fall of a piece's first notes, by which a player knows it without a name. */
export const Opening = memo(function OpeningLine({midis}: {midis: readonly number[]}) {
  const [lowest, highest] = [Math.min(...midis), Math.max(...midis)];
  const spare = Math.max(0, LEAST_SEMITONES - (highest - lowest)) / 2;
  const x = scaleLinear([0, midis.length - 1], [STROKE_DP, WIDTH_DP - STROKE_DP]);
  const y = scaleLinear([lowest - spare, highest + spare], [HEIGHT_DP - STROKE_DP, STROKE_DP]);
  return (
    <Svg aria-hidden width={WIDTH_DP} height={HEIGHT_DP}>
      <Path
        d={line()(midis.map((midi, index) => [x(index), y(midi)])) ?? ''}
        fill="none"
        stroke={useTheme().accent}
        strokeWidth={STROKE_DP}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});

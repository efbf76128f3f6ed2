import React, {type ReactNode} from 'react';
import {Dimensions, StyleSheet, View} from 'react-native';
import Svg, {Text, type TextProps} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import {useWidth} from '../controls';
import {COLUMN_DP, FONTS, GUTTER_DP} from '../theme';

interface ChartFrameProps {
  heightDp: number;
  /** What the picture says, for screen readers. */
  description: string;
  testID?: string;
  children: (widthDp: number) => ReactNode;
}

/** Wider than any chart's margins, so that no shape gets a negative size in a window that is squeezed. */
const LEAST_WIDTH_DP = 160;

/** Most charts fill the column, and need not wait a layout to be drawn. */
export const columnWidthDp = (): number =>
  Math.min(COLUMN_DP, Dimensions.get('window').width) - 2 * GUTTER_DP;

/** The width to draw at, in the view that is given `onLayout`. */
export function useChartWidth() {
  const {widthDp, onLayout} = useWidth(columnWidthDp());
  return {widthDp: Math.max(LEAST_WIDTH_DP, widthDp), onLayout};
}

/** A drawing as wide as its column. */
export function ChartFrame({heightDp, description, testID, children}: ChartFrameProps) {
  const {widthDp, onLayout} = useChartWidth();
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      testID={testID}
      onLayout={onLayout}
      style={{height: heightDp}}
    >
      <View style={StyleSheet.absoluteFill}>
        <Svg width={widthDp} height={heightDp}>
          {children(widthDp)}
        </Svg>
      </View>
    </View>
  );
}

export function ChartLabel(props: TextProps) {
  return (
    <Text
      fontFamily={FONTS.regular}
      fontSize={12}
      fill={useTheme().detail}
      textAnchor="middle"
      {...props}
    />
  );
}

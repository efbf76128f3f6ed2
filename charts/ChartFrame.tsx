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

/** Most charts fill the column, and need not wait a layout to be drawn. */
export const columnWidthDp = (): number =>
  Math.min(COLUMN_DP, Dimensions.get('window').width) - 2 * GUTTER_DP;

/** A drawing as wide as its column. */
export function ChartFrame({heightDp, description, testID, children}: ChartFrameProps) {
  const {widthDp, onLayout} = useWidth(columnWidthDp());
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

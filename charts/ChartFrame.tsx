import React, {type ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Text, type TextProps} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import {useSize} from '../controls';
import {FONTS} from '../theme';

interface ChartFrameProps {
  heightDp: number;
  /** What the picture says, for screen readers. */
  description: string;
  testID?: string;
  children: (widthDp: number) => ReactNode;
}

/** A drawing as wide as its column. */
export function ChartFrame({heightDp, description, testID, children}: ChartFrameProps) {
  const {widthDp, onLayout} = useSize();
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      testID={testID}
      onLayout={onLayout}
      style={{height: heightDp}}
    >
      {widthDp > 0 && (
        <Svg width={widthDp} height={heightDp}>
          {children(widthDp)}
        </Svg>
      )}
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

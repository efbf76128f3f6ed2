import React, {memo} from 'react';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import type {Box} from './box';
import type {Feed} from './direct/feed';
import {DirectFade} from './direct/views';
import type {Side} from './glowTimer';

const EDGE_DP = 6;

/**
 * For the corner of the eye, which sees place and brightness better than colour: sharp shines down
 * from the top edge, and flat up from the bottom one. Each is drawn once, and only fades.
 */
export const Glow = memo(function SideGlows({feed, box}: {feed: Feed<Side | null>; box: Box}) {
  const theme = useTheme();
  const {width, height} = box;
  const glow = (side: Side, edge: 0 | 1) => (
    <DirectFade testID={`live-glow-${side}`} feed={feed} look={lit => lit === side} box={box}>
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient id={`glow-${side}`} x1={0} x2={0} y1={edge} y2={1 - edge}>
            <Stop offset={0.25} stopColor={theme[`${side}Glow`]} />
            <Stop offset={0.9} stopColor={theme[`${side}Glow`]} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width={width} height={height} fill={`url(#glow-${side})`} />
        <Rect y={edge * (height - EDGE_DP)} width={width} height={EDGE_DP} fill={theme[side]} />
      </Svg>
    </DirectFade>
  );
  return (
    <>
      {glow('sharp', 0)}
      {glow('flat', 1)}
    </>
  );
});

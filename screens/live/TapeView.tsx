import React from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedProps} from 'react-native-reanimated';
import Svg, {G, Path} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import {INTONATIONS} from '../../practice/music/intonation';
import type {Feed, Following} from './direct/feed';
import {DirectView, useSharedLook} from './direct/views';
import {STROKE_DP, type Tape} from './tape';
import {pathsOf} from './tilePaths';

const AnimatedPath = Animated.createAnimatedComponent(Path);

function TapePath({colour, ...following}: Following<Tape, string> & {colour: string}) {
  const look = useSharedLook(following);
  return (
    <AnimatedPath
      animatedProps={useAnimatedProps(() => ({d: look.get()}))}
      fill="none"
      stroke={colour}
      strokeWidth={STROKE_DP}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

function TileView({feed, slot}: {feed: Feed<Tape>; slot: number}) {
  const theme = useTheme();
  const {tileDp, overlapDp, heightDp} = feed.current();
  return (
    <DirectView
      feed={feed}
      look={({tiles, leftOf}) => ({shiftDp: leftOf(tiles[slot])})}
      box={{left: 0, top: 0, width: tileDp, height: heightDp}}
    >
      <Svg
        width={tileDp + 2 * overlapDp}
        height={heightDp}
        style={[styles.placed, {left: -overlapDp}]}
      >
        <G transform={`translate(${overlapDp})`}>
          {INTONATIONS.map(intonation => (
            <TapePath
              key={intonation}
              feed={feed}
              look={({tiles}) => pathsOf(tiles[slot])[intonation]}
              colour={theme[intonation]}
            />
          ))}
        </G>
      </Svg>
    </DirectView>
  );
}

/** Each tile is a drawing of its own, since a phone draws a whole `Svg` again when a part changes. */
export function TapeView({feed}: {feed: Feed<Tape>}) {
  return feed.current().tiles.map((_, slot) => <TileView key={slot} feed={feed} slot={slot} />);
}

const styles = StyleSheet.create({placed: {position: 'absolute'}});

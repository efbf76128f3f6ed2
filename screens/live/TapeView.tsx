import {range} from 'd3-array';
import React from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedProps} from 'react-native-reanimated';
import Svg, {G, Path} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import {INTONATIONS} from '../../practice/music/intonation';
import {FONTS} from '../../theme';
import type {Feed, Following} from './direct/feed';
import {DirectText, DirectView, useSharedLook} from './direct/views';
import {LINE_EM} from './fit';
import {NAME_BOX_EM, NAMES_PER_TILE, STROKE_DP, type Tape} from './tape';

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
  const {tileDp, overlapDp, heightDp, nameDp} = feed.current();
  const nameBox = {left: 0, top: 0, width: NAME_BOX_EM * nameDp, height: LINE_EM * nameDp};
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
              look={({tiles}) => tiles[slot].paths[intonation]}
              colour={theme[intonation]}
            />
          ))}
        </G>
      </Svg>
      {range(NAMES_PER_TILE).map(index => (
        <DirectText
          key={index}
          feed={feed}
          look={({tiles}) => {
            const name = tiles[slot].names[index];
            return {
              text: name?.text ?? '',
              shiftDp: name?.leftDp,
              colour: theme.detail,
              sizeDp: nameDp,
            };
          }}
          box={nameBox}
          font={FONTS.regular}
          align="left"
        />
      ))}
    </DirectView>
  );
}

/** Each tile is a drawing of its own, since a phone draws a whole `Svg` again when a part changes. */
export function TapeView({feed}: {feed: Feed<Tape>}) {
  return feed.current().tiles.map((_, slot) => <TileView key={slot} feed={feed} slot={slot} />);
}

const styles = StyleSheet.create({placed: {position: 'absolute'}});

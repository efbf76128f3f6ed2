import {range} from 'd3-array';
import {scaleLinear} from 'd3-scale';
import React, {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Line, Rect} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import {useWords} from '../../format/useWords';
import {useTextScale} from '../../theme';
import type {Box} from './box';
import type {Feed} from './direct/feed';
import {DirectLabel, DirectView} from './direct/views';
import type {Display} from './display';
import {LINE_EM} from './fit';
import {FittedText} from './FittedText';
import {toneOf} from './wording';

const NEEDLE_DP = 8;
const INSET_DP = 14;

/** The needle stands out this far above and below its track. */
const OVERHANG_DP = 4;
const LABEL_DP = 12;
const LABEL_MOST_SHARE = 0.34;
const TICK_CENTS = range(-45, 50, 5);

interface NeedleProps {
  feed: Feed<Display>;
  box: Box;
  toleranceCents: number;
}

export const Needle = memo(function CentNeedle({feed, box, toleranceCents}: NeedleProps) {
  const {t, signed} = useWords();
  const theme = useTheme();
  const labelDp = Math.min(LABEL_DP * useTextScale(), (LABEL_MOST_SHARE * box.height) / LINE_EM);
  const dialDp = box.height - Math.ceil(LINE_EM * labelDp);
  const x = scaleLinear([-50, 50], [INSET_DP, box.width - INSET_DP]).clamp(true);
  const [top, bottom] = [OVERHANG_DP, dialDp - OVERHANG_DP];
  const bandDp = x(toleranceCents) - x(-toleranceCents);

  const description = t('live.needle', {tolerance: toleranceCents});
  const label = (cents: number, align: 'left' | 'center' | 'right') => (
    <FittedText
      text={signed(cents)}
      box={{left: 0, top: dialDp, width: box.width, height: box.height - dialDp}}
      wantedDp={labelDp}
      tone="detail"
      align={align}
    />
  );
  return (
    <DirectLabel feed={feed} look={() => description} box={box}>
      <Svg width={box.width} height={dialDp}>
        <Rect
          x={x(-50)}
          y={top}
          width={x(50) - x(-50)}
          height={bottom - top}
          rx={4}
          fill={theme.panel}
        />
        {TICK_CENTS.map(cents => (
          <Line
            key={cents}
            x1={x(cents)}
            x2={x(cents)}
            y1={bottom - (cents % 25 === 0 ? 10 : 4)}
            y2={bottom}
            stroke={theme.detail}
          />
        ))}
      </Svg>
      <DirectView
        testID="live-band"
        feed={feed}
        look={({pitch}) => ({
          shiftDp: x(pitch?.targetCents ?? 0) - bandDp / 2,
          colour: theme.band,
        })}
        box={{left: 0, top, width: bandDp, height: bottom - top}}
      >
        <View style={[styles.middle, {backgroundColor: theme.text}]} />
      </DirectView>
      <DirectView
        testID="live-needle"
        feed={feed}
        look={({pitch}) => ({
          shiftDp: x(pitch?.cents ?? 0) - NEEDLE_DP / 2,
          hidden: pitch === null,
          colour: theme[toneOf(pitch)],
        })}
        box={{left: 0, top: 0, width: NEEDLE_DP, height: dialDp}}
        radiusDp={NEEDLE_DP / 2}
      />
      {label(-50, 'left')}
      {label(0, 'center')}
      {label(50, 'right')}
    </DirectLabel>
  );
});

const styles = StyleSheet.create({
  middle: {position: 'absolute', left: '50%', marginLeft: -1, width: 2, height: '100%'},
});

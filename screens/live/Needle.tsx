import {scaleLinear} from 'd3-scale';
import React, {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'styled-components/native';
import {useWords} from '../../format/useWords';
import {useTextScale} from '../../theme';
import type {Box} from './box';
import type {Feed} from './direct/feed';
import {DirectLabel, DirectView} from './direct/views';
import type {Display} from './display';
import {FittedText} from './FittedText';
import {toneOf} from './wording';

const NEEDLE_DP = 8;

/** The needle stands out this far above and below its track. */
const OVERHANG_DP = 5;
const LABEL_DP = 13;

interface NeedleProps {
  feed: Feed<Display>;
  box: Box;
  toleranceCents: number;
}

export const Needle = memo(function CentNeedle({feed, box, toleranceCents}: NeedleProps) {
  const {t, signed} = useWords();
  const theme = useTheme();
  const x = scaleLinear([-50, 50], [NEEDLE_DP / 2, box.width - NEEDLE_DP / 2]).clamp(true);
  const track = {left: 0, top: OVERHANG_DP, width: box.width, height: box.height - 2 * OVERHANG_DP};
  const bandDp = x(toleranceCents) - x(-toleranceCents);
  const description = t('live.needle', {tolerance: toleranceCents});
  const label = {
    box: {...track, left: NEEDLE_DP + 2, width: box.width - 2 * (NEEDLE_DP + 2)},
    wantedDp: Math.min(LABEL_DP * useTextScale(), track.height / 2),
    tone: 'detail',
  } as const;

  return (
    <DirectLabel feed={feed} look={() => description} box={box}>
      <View style={[styles.track, track, {backgroundColor: theme.panel}]} />
      <FittedText {...label} text={signed(-50)} align="left" />
      <FittedText {...label} text={signed(50)} align="right" />
      <DirectView
        testID="live-band"
        feed={feed}
        look={({pitch}) => ({shiftDp: x(pitch?.targetCents ?? 0) - bandDp / 2, colour: theme.band})}
        box={{...track, width: bandDp}}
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
        box={{left: 0, top: 0, width: NEEDLE_DP, height: box.height}}
        radiusDp={NEEDLE_DP / 2}
      />
    </DirectLabel>
  );
});

const styles = StyleSheet.create({
  track: {position: 'absolute', borderRadius: 4},
  middle: {position: 'absolute', left: '50%', marginLeft: -1, width: 2, height: '100%'},
});

import {range} from 'd3-array';
import {scaleLinear} from 'd3-scale';
import React, {memo, useEffect, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {G} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import {useWords} from '../../format/useWords';
import {INTONATIONS} from '../../practice/intonation';
import {subscribeToReadings} from '../../store';
import {FONTS, useTextScale} from '../../theme';
import type {Box} from './box';
import {createFeed, type Feed} from './direct/feed';
import {DirectPath, DirectText, DirectView} from './direct/views';
import {meantNoteOf, type Judge} from './display';
import {LINE_EM} from './fit';
import {
  createTape,
  NAMES_PER_TILE,
  OVERLAP_SHARE,
  TILE_COUNT,
  TRACE_RANGE_CENTS,
  type Tape,
} from './tape';
import {nameOf} from './wording';

const NAME_DP = 12;
const NAME_MOST_SCALE = 1.4;
const NAME_BOX_EM = 5;
const STROKE_DP = 2.5;

interface TileProps {
  feed: Feed<Tape>;
  slot: number;
  heightDp: number;
  nameDp: number;
}

function TileView({feed, slot, heightDp, nameDp}: TileProps) {
  const theme = useTheme();
  const {tileDp} = feed.current();
  const overlapDp = OVERLAP_SHARE * tileDp;
  const nameBox = {left: 0, top: 0, width: NAME_BOX_EM * nameDp, height: LINE_EM * nameDp};
  return (
    <DirectView
      feed={feed}
      look={({tiles, leftOf}) => ({shiftDp: leftOf(tiles[slot]), shown: true})}
      box={{left: 0, top: 0, width: tileDp, height: heightDp}}
    >
      <Svg
        width={tileDp + 2 * overlapDp}
        height={heightDp}
        style={[styles.placed, {left: -overlapDp}]}
      >
        <G transform={`translate(${overlapDp})`}>
          {INTONATIONS.map(intonation => (
            <DirectPath
              key={intonation}
              feed={feed}
              look={({tiles}) => tiles[slot].paths[intonation]}
              colour={theme[intonation]}
              widthDp={STROKE_DP}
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

interface TraceProps {
  box: Box;
  toleranceCents: number;
  /** Null while nothing is to be drawn. */
  judge: Judge | null;
}

/** The unsmoothed pitch of the last seconds of playing, against the band of the note that was meant. */
export const Trace = memo(function PitchTrace({box, toleranceCents, judge}: TraceProps) {
  const words = useWords();
  const theme = useTheme();
  const nameDp = Math.round(NAME_DP * Math.min(useTextScale(), NAME_MOST_SCALE));
  const {feed, yOf} = useMemo(() => {
    const y = scaleLinear(
      [TRACE_RANGE_CENTS, -TRACE_RANGE_CENTS],
      [LINE_EM * nameDp, box.height - STROKE_DP],
    ).clamp(true);
    return {yOf: y, feed: createFeed(createTape({widthDp: box.width - STROKE_DP, yOf: y, nameDp}))};
  }, [box.width, box.height, nameDp]);

  useEffect(() => {
    if (!judge) {
      return;
    }
    const tape = feed.current();
    return subscribeToReadings(reading => {
      let point = null;
      if (reading.kind === 'pitch') {
        const meant = meantNoteOf(reading, judge);
        const cents = meant.cents + reading.rawCents - reading.cents;
        point = {name: nameOf(meant, words), cents, intonation: meant.intonation};
      }
      if (tape.add(reading.atMs, point)) {
        feed.show(tape);
      }
    });
  }, [feed, judge, words]);

  const band = {top: yOf(toleranceCents), height: yOf(-toleranceCents) - yOf(toleranceCents)};
  return (
    <View
      testID="live-trace"
      accessible
      role="img"
      aria-label={words.t('live.trace')}
      style={[styles.window, box]}
    >
      <View style={[styles.band, band, {backgroundColor: theme.band}]} />
      {range(TILE_COUNT).map(slot => (
        <TileView key={slot} feed={feed} slot={slot} heightDp={box.height} nameDp={nameDp} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  placed: {position: 'absolute'},
  window: {position: 'absolute', overflow: 'hidden'},
  band: {position: 'absolute', width: '100%'},
});

import {lruMemoize} from '@reduxjs/toolkit';
import {scaleLinear} from 'd3-scale';
import React, {memo, useEffect, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'styled-components/native';
import {useWords} from '../../format/useWords';
import type {PitchReading} from '../../pitch';
import {subscribeToReadings} from '../../store';
import type {Box} from './box';
import {createFeed} from './direct/feed';
import {meantNoteOf, showsTheSame, type Judge} from './display';
import {createTape, STROKE_DP, TRACE_RANGE_CENTS} from './tape';
import {TapeView} from './TapeView';

interface TraceProps {
  box: Box;
  toleranceCents: number;
  /** Null while nothing is to be drawn. */
  judge: Judge | null;
}

/** The unsmoothed pitch of the last seconds of playing, against the band of the note that was meant. */
export const Trace = memo(function PitchTrace({box, toleranceCents, judge}: TraceProps) {
  const {t} = useWords();
  const theme = useTheme();
  const {feed, yOf} = useMemo(() => {
    const y = scaleLinear(
      [TRACE_RANGE_CENTS, -TRACE_RANGE_CENTS],
      [STROKE_DP, box.height - STROKE_DP],
    ).clamp(true);
    return {
      yOf: y,
      feed: createFeed(createTape({viewDp: box.width, heightDp: box.height, yOf: y})),
    };
  }, [box.width, box.height]);

  useEffect(() => {
    if (!judge) {
      return;
    }
    const tape = feed.current();
    const meantAs = lruMemoize(
      (reading: PitchReading) => meantNoteOf(reading, judge),
      showsTheSame,
    );
    return subscribeToReadings(reading => {
      let point = null;
      if (reading.kind === 'pitch') {
        const meant = meantAs(reading);
        const cents = meant.cents + reading.rawCents - reading.cents;
        point = {midi: meant.midi, cents, intonation: meant.intonation};
      }
      if (tape.add(reading.atMs, point)) {
        feed.show(tape);
      }
    });
  }, [feed, judge]);

  const band = {top: yOf(toleranceCents), height: yOf(-toleranceCents) - yOf(toleranceCents)};
  return (
    <View
      testID="live-trace"
      accessible
      role="img"
      aria-label={t('live.trace')}
      style={[styles.window, box]}
    >
      <View style={[styles.band, band, {backgroundColor: theme.band}]} />
      <TapeView feed={feed} />
    </View>
  );
});

const styles = StyleSheet.create({
  window: {position: 'absolute', overflow: 'hidden'},
  band: {position: 'absolute', width: '100%'},
});

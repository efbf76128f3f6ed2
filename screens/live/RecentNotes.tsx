import {max, range} from 'd3-array';
import {scaleLinear} from 'd3-scale';
import React, {memo, useMemo} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {useTheme} from 'styled-components/native';
import {useWords} from '../../format/useWords';
import type {Words} from '../../format/words';
import {wholeCents} from '../../practice/intonation';
import {RECENT_NOTE_COUNT, useAppSelector} from '../../store';
import {FONTS, useTextScale} from '../../theme';
import type {Box} from './box';
import {meantNoteOf, type Judge} from './display';
import {LINE_EM, widthEm} from './fit';
import {layOutStrip, type StripLayout} from './stripLayout';
import {EVERY_NAME, nameOf} from './wording';

const EMPTY_DP = 6;

const widestNameEm = (words: Words) => max(EVERY_NAME, note => widthEm(nameOf(note, words))) ?? 1;

interface DotProps {
  midi: number;
  cents: number;
  ordinal: number;
  judge: Judge;
  strip: StripLayout;
  yOf: (cents: number) => number;
}

/** A ring is a note outside the chosen key. */
const Dot = memo(function NoteDot({midi, cents, ordinal, judge, strip, yOf}: DotProps) {
  const theme = useTheme();
  const words = useWords();
  const {stepDp, dotDp, dotsHeightDp, nameDp, nameWidthDp, nameRows, turns} = strip;
  const meant = meantNoteOf({midi, cents}, judge);
  const colour = theme[meant.intonation];
  const row = ordinal % turns;
  const lineDp = LINE_EM * nameDp;
  const dot = {
    top: yOf(meant.cents) - dotDp / 2,
    width: dotDp,
    height: dotDp,
    borderColor: colour,
    backgroundColor: meant.isInKey ? colour : theme.page,
  };
  const name = {
    top: dotsHeightDp + row * lineDp,
    width: nameWidthDp,
    fontSize: nameDp,
    lineHeight: lineDp,
    color: theme.detail,
  };
  return (
    <View style={[styles.slot, {width: stepDp}]}>
      <View style={[styles.dot, dot]} />
      {row < nameRows && (
        <Text allowFontScaling={false} style={[styles.name, name]}>
          {nameOf(meant, words)}
        </Text>
      )}
    </View>
  );
});

interface RecentNotesProps {
  box: Box;
  toleranceCents: number;
  judge: Judge | null;
}

/** The last notes, raised or lowered by their cents, so that a fast run can be read afterwards. */
export const RecentNotes = memo(function Strip({box, toleranceCents, judge}: RecentNotesProps) {
  const theme = useTheme();
  const words = useWords();
  const textScale = useTextScale();
  const notes = useAppSelector(({live}) => live.recentNotes);
  const listening = useAppSelector(({live}) => live.session?.state === 'recording');

  const {strip, yOf} = useMemo(() => {
    const layout = layOutStrip(box, RECENT_NOTE_COUNT, widestNameEm(words), textScale);
    const {dotDp, dotsHeightDp} = layout;
    return {
      strip: layout,
      yOf: scaleLinear([50, -50], [dotDp / 2, dotsHeightDp - dotDp / 2]).clamp(true),
    };
  }, [box, words, textScale]);

  // A screen reader would talk into the microphone, so the list is worded only for a pause.
  const {t, spokenNote, signed} = words;
  const spoken =
    judge && !listening
      ? notes
          .map(note => meantNoteOf(note, judge))
          .map(
            ({midi, spelled, cents}) =>
              `${spokenNote(midi, spelled)}: ${signed(wholeCents(cents, toleranceCents))}`,
          )
      : [];

  const band = {top: yOf(toleranceCents), height: yOf(-toleranceCents) - yOf(toleranceCents)};
  const empty = {top: yOf(0) - EMPTY_DP / 2, backgroundColor: theme.line};
  return (
    <View
      accessible
      role="img"
      aria-label={
        spoken.length > 0
          ? t('live.recentNotesList', {notes: spoken.join(', ')})
          : t('live.recentNotes')
      }
      testID="live-recent"
      style={[styles.placed, box]}
    >
      <View style={[styles.band, band, {backgroundColor: theme.band}]} />
      <View style={[styles.row, {left: strip.firstDp - strip.stepDp / 2}]}>
        {judge &&
          notes.map(({ordinal, midi, cents}) => (
            <Dot key={ordinal} {...{ordinal, midi, cents, judge, strip, yOf}} />
          ))}
        {range(notes.length, RECENT_NOTE_COUNT).map(slot => (
          <View key={`empty ${slot}`} style={[styles.slot, {width: strip.stepDp}]}>
            <View style={[styles.empty, empty]} />
          </View>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  placed: {position: 'absolute'},
  row: {position: 'absolute', flexDirection: 'row', height: '100%'},
  band: {position: 'absolute', width: '100%'},
  slot: {alignItems: 'center'},
  dot: {position: 'absolute', borderRadius: 99, borderWidth: 3},
  empty: {position: 'absolute', width: EMPTY_DP, height: EMPTY_DP, borderRadius: EMPTY_DP},
  name: {
    position: 'absolute',
    fontFamily: FONTS.regular,
    textAlign: 'center',
    includeFontPadding: false,
  },
});

import React, {memo} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {useTheme} from 'styled-components/native';
import {useSize} from '../../controls';
import {useWords} from '../../format/useWords';
import {intonationOf, wholeCents} from '../../practice/intonation';
import {useAppSelector} from '../../store';
import {FONTS} from '../../theme';

const SLOTS = 12;
const DOT_DP = 16;
const DP_PER_CENT = 0.5;
const MIDDLE_DP = 50 * DP_PER_CENT + DOT_DP / 2;
const NAME_DP = 11;
const NAME_LINE_DP = 14;

interface DotProps {
  midi: number;
  cents: number;
  toleranceCents: number;
  slotDp: number;
  nameRow: number;
}

const Dot = memo(function NoteDot({midi, cents, toleranceCents, slotDp, nameRow}: DotProps) {
  const theme = useTheme();
  const {noteName} = useWords();
  const backgroundColor = theme[intonationOf(cents, toleranceCents)];
  return (
    <View style={[styles.slot, {width: slotDp}]}>
      <View style={[styles.dot, {backgroundColor, top: (50 - cents) * DP_PER_CENT}]} />
      <Text
        allowFontScaling={false}
        style={[
          styles.name,
          {color: theme.detail, width: 2 * slotDp, top: 2 * MIDDLE_DP + nameRow * NAME_LINE_DP},
        ]}
      >
        {noteName(midi)}
      </Text>
    </View>
  );
});

/** The last notes, raised or lowered by their cents, so that a fast run can be read afterwards. */
export function RecentNotes({toleranceCents}: {toleranceCents: number}) {
  const theme = useTheme();
  const {t, noteName, spokenNote, signed} = useWords();
  const {widthDp, onLayout} = useSize();
  const notes = useAppSelector(({live}) => live.recentNotes);
  const listening = useAppSelector(({live}) => live.session?.state === 'recording');

  const slotDp = widthDp / SLOTS;
  // Long names, such as Sol♯5, take turns on two rows.
  const nameRows = 0.62 * NAME_DP * noteName(68).length > slotDp ? 2 : 1;
  const bandDp = 2 * toleranceCents * DP_PER_CENT;
  const spoken = () =>
    notes
      .map(({midi, cents}) => `${spokenNote(midi)}: ${signed(wholeCents(cents, toleranceCents))}`)
      .join(', ');

  return (
    <View
      accessible
      role="img"
      // A screen reader would talk into the microphone, so the list is worded only for a pause.
      aria-label={
        listening || notes.length === 0
          ? t('live.recentNotes')
          : t('live.recentNotesList', {notes: spoken()})
      }
      testID="live-recent"
      style={[styles.strip, {height: 2 * MIDDLE_DP + nameRows * NAME_LINE_DP}]}
      onLayout={onLayout}
    >
      <View
        style={[
          styles.band,
          {backgroundColor: theme.band, height: bandDp, top: MIDDLE_DP - bandDp / 2},
        ]}
      />
      {notes.map(({ordinal, midi, cents}) => (
        <Dot
          key={ordinal}
          midi={midi}
          cents={cents}
          toleranceCents={toleranceCents}
          slotDp={slotDp}
          nameRow={ordinal % nameRows}
        />
      ))}
      {Array.from({length: SLOTS - notes.length}, (_, slot) => (
        <View key={`empty ${slot}`} style={[styles.slot, {width: slotDp}]}>
          <View style={[styles.dot, styles.empty, {backgroundColor: theme.line}]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {flexDirection: 'row'},
  band: {position: 'absolute', width: '100%', opacity: 0.7},
  slot: {alignItems: 'center'},
  dot: {position: 'absolute', width: DOT_DP, height: DOT_DP, borderRadius: DOT_DP / 2},
  empty: {top: MIDDLE_DP - DOT_DP / 2, transform: [{scale: 0.4}]},
  name: {
    position: 'absolute',
    fontFamily: FONTS.regular,
    fontSize: NAME_DP,
    lineHeight: NAME_LINE_DP,
    textAlign: 'center',
  },
});

import check from '@iconify-icons/mdi/check-bold';
import clef from '@iconify-icons/mdi/music-clef-treble';
import triangleUp from '@iconify-icons/mdi/triangle';
import triangleDown from '@iconify-icons/mdi/triangle-down';
import React, {memo, useMemo} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {useTheme} from 'styled-components/native';
import {Icon, useSize} from '../../controls';
import {useWords} from '../../format/useWords';
import type {Words} from '../../format/words';
import {useAppSelector} from '../../store';
import {FONTS} from '../../theme';
import {useShown, type DisplayFeed} from './displayFeed';

// These views change many times a second, so they use plain styles: a styled component would
// parse its CSS on each render.

interface PartProps {
  feed: DisplayFeed;
  sizeDp: number;
}

const SIGNS = {sharp: triangleUp, flat: triangleDown, inTune: check};
const STATE_WITHOUT_PITCH = {
  recording: 'live.noPitch',
  paused: 'live.paused',
  completed: 'live.ready',
} as const;

/** The accidental and the octave, as a share of the step's size. */
const SMALL_SHARE = 0.55;
const DIGIT_EM = 0.65;
const LEAST_STATE_DP = 22;

/** The width of the longest name, in ems, so that one size fits every note. */
function widestNameEm({noteParts}: Words): number {
  const widths = Array.from({length: 12}, (_, midi) => {
    const {step, accidental} = noteParts(midi);
    const narrowLetters = step.replace(/[^ils]/g, '').length;
    return (
      0.16 +
      0.6 * step.length -
      0.22 * narrowLetters +
      SMALL_SHARE * (DIGIT_EM + (accidental ? 0.5 : 0))
    );
  });
  return Math.max(...widths);
}

function useStateColour(feed: DisplayFeed): string {
  return useTheme()[useShown(feed, ({pitch}) => pitch?.intonation ?? 'detail')];
}

const NoteName = memo(function ShownName({feed, sizeDp}: PartProps) {
  const {noteParts, spokenNote} = useWords();
  const midi = useShown(feed, ({pitch}) => pitch?.midi);
  const color = useStateColour(feed);
  const parts = midi === undefined ? null : noteParts(midi);
  // Without a height of its own, a phone cuts the line down to its row's and clips the letters.
  const lineDp = 1.2 * sizeDp;
  const large = [styles.figure, {color, fontSize: sizeDp, lineHeight: lineDp, height: lineDp}];
  const small = {color, fontSize: SMALL_SHARE * sizeDp, lineHeight: 1.2 * SMALL_SHARE * sizeDp};
  return (
    <View
      testID="live-note"
      role="img"
      accessible
      aria-label={midi === undefined ? '–' : spokenNote(midi)}
      style={[styles.name, {height: sizeDp}]}
    >
      <Text allowFontScaling={false} style={[large, !parts && styles.light]}>
        {parts?.step ?? '–'}
      </Text>
      <Text allowFontScaling={false} style={[styles.figure, small, {marginBottom: 0.32 * sizeDp}]}>
        {parts?.accidental}
      </Text>
      <Text allowFontScaling={false} style={[styles.figure, small, {marginTop: 0.32 * sizeDp}]}>
        {parts?.octave}
      </Text>
    </View>
  );
});

/** Right-aligned in a box three digits wide, so that no digit moves as the number changes. */
const Cents = memo(function ShownCents({feed, sizeDp}: PartProps) {
  const {signed} = useWords();
  const cents = useShown(feed, ({pitch}) => pitch?.cents);
  const color = useStateColour(feed);
  const heightDp = 1.2 * sizeDp;
  return (
    <View style={[styles.line, {height: heightDp}]}>
      <Text
        testID="live-cents"
        allowFontScaling={false}
        numberOfLines={1}
        style={[
          styles.figure,
          styles.right,
          {color, fontSize: sizeDp, lineHeight: heightDp, width: 3.2 * DIGIT_EM * sizeDp},
        ]}
      >
        {cents === undefined ? '' : signed(cents)}
      </Text>
      <Text
        aria-hidden
        allowFontScaling={false}
        style={[
          styles.figure,
          styles.light,
          {color, fontSize: sizeDp / 2, marginTop: sizeDp / 3, width: 1.5 * DIGIT_EM * sizeDp},
        ]}
      >
        {cents === undefined ? '' : ' ¢'}
      </Text>
    </View>
  );
});

const State = memo(function ShownState({feed, sizeDp}: PartProps) {
  const {t} = useWords();
  const intonation = useShown(feed, ({pitch}) => pitch?.intonation);
  const sessionState = useAppSelector(({live}) => live.session?.state ?? 'completed');
  const color = useStateColour(feed);
  return (
    <View style={[styles.line, {height: 1.3 * sizeDp, gap: sizeDp / 3}]}>
      {intonation && <Icon glyph={SIGNS[intonation]} sizeDp={0.8 * sizeDp} tone={intonation} />}
      <Text
        testID="live-state"
        allowFontScaling={false}
        style={[styles.figure, styles.light, {color, fontSize: sizeDp}]}
      >
        {t(intonation ? `intonation.${intonation}` : STATE_WITHOUT_PITCH[sessionState])}
      </Text>
    </View>
  );
});

/** The note, its cents and its state, as large as the space allows. They outgrow any text-size setting, so they ignore it. */
export function Readout({feed}: {feed: DisplayFeed}) {
  const words = useWords();
  const {widthDp, heightDp, onLayout} = useSize();
  const started = useAppSelector(({live}) => live.session !== null);
  const nameEm = useMemo(() => widestNameEm(words), [words]);

  const centsDp = Math.floor(Math.min(0.2 * heightDp, widthDp / 4));
  const stateDp = Math.floor(Math.min(Math.max(LEAST_STATE_DP, 0.11 * heightDp), widthDp / 9));
  const nameDp = Math.floor(Math.min(heightDp - 1.2 * centsDp - 1.3 * stateDp, widthDp / nameEm));
  return (
    <View style={styles.space} onLayout={onLayout}>
      {heightDp > 0 && (
        <View style={styles.centred}>
          {started ? (
            <>
              <NoteName feed={feed} sizeDp={nameDp} />
              <Cents feed={feed} sizeDp={centsDp} />
            </>
          ) : (
            <Icon glyph={clef} sizeDp={Math.min(0.65 * heightDp, 0.6 * widthDp)} tone="accent" />
          )}
          <State feed={feed} sizeDp={stateDp} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  space: {flexGrow: 1, minHeight: 170},
  // Out of the flow, or text sized to the space would in turn hold the space open.
  centred: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
  name: {flexDirection: 'row', alignItems: 'center'},
  line: {flexDirection: 'row', alignItems: 'center'},
  figure: {fontFamily: FONTS.regular, includeFontPadding: false},
  light: {fontFamily: FONTS.light},
  right: {textAlign: 'right'},
});

import React, {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'styled-components/native';
import {useWords} from '../../format/useWords';
import {FONTS} from '../../theme';
import {inside, type Box} from './box';
import type {Feed} from './direct/feed';
import {DirectText, DirectView} from './direct/views';
import type {Display} from './display';
import {widthEm} from './fit';
import {SUFFIX_EM, SUFFIX_SHARE, widestStepEm} from './stageLayout';
import {toneOf} from './wording';

interface PartProps {
  feed: Feed<Display>;
  box: Box;
  sizeDp: number;
}

const NO_PITCH = '–';
const WIDEST_LETTER = 'G';

/** How far below the middle of its line the font's baseline lies. */
const BASELINE_EM = 0.364;

/** The step, then its accidental and octave. A frame marks a note outside the key. */
export const NoteName = memo(function ShownName({feed, box, sizeDp}: PartProps) {
  const words = useWords();
  const theme = useTheme();
  const suffixDp = SUFFIX_SHARE * sizeDp;
  const stepWidth = sizeDp * widestStepEm(words);
  const left = (box.width - stepWidth - SUFFIX_EM * suffixDp) / 2;

  // A name is centred, but single letters all take one place, so that they stand still.
  const shiftOf = (step: string) =>
    (sizeDp * widthEm(step.length === 1 ? WIDEST_LETTER : step) - stepWidth) / 2;
  const blank = {
    step: NO_PITCH,
    suffix: '',
    shiftDp: (sizeDp * widthEm(NO_PITCH) - stepWidth + SUFFIX_EM * suffixDp) / 2,
  };
  function partsOf({pitch}: Display) {
    if (!pitch) {
      return blank;
    }
    const {step, accidental, octave} = words.noteParts(pitch.midi, pitch.spelled);
    return {step, suffix: accidental + octave, shiftDp: shiftOf(step)};
  }
  const lookOf = (part: 'step' | 'suffix', partDp: number) => (display: Display) => {
    const {[part]: text, shiftDp} = partsOf(display);
    return {text, shiftDp, colour: theme[toneOf(display.pitch)], sizeDp: partDp};
  };

  return (
    <DirectView testID="live-note" feed={feed} look={() => ({})} box={box}>
      <DirectView
        testID="live-outside-key"
        feed={feed}
        look={({pitch}) => ({hidden: pitch?.isInKey !== false})}
        box={{...inside(box), left, width: box.width - 2 * left}}
      >
        <View style={[StyleSheet.absoluteFill, styles.frame, {borderColor: theme.text}]} />
      </DirectView>
      <DirectText
        feed={feed}
        look={lookOf('step', sizeDp)}
        box={{...inside(box), left, width: stepWidth}}
        font={FONTS.light}
        align="right"
      />
      <DirectText
        feed={feed}
        look={lookOf('suffix', suffixDp)}
        box={{
          left: left + stepWidth,
          top: (box.height - suffixDp) / 2 + BASELINE_EM * (sizeDp - suffixDp),
          width: SUFFIX_EM * suffixDp,
          height: suffixDp,
        }}
        font={FONTS.light}
        align="left"
      />
    </DirectView>
  );
});

export const Cents = memo(function ShownCents({feed, box, sizeDp}: PartProps) {
  const {signed} = useWords();
  const theme = useTheme();
  // Zero has no sign, and would otherwise jump aside as the pitch passes through it.
  const zeroShiftDp = (sizeDp * widthEm('+')) / 2;
  return (
    <DirectText
      testID="live-cents"
      feed={feed}
      look={({pitch}) => {
        const text = pitch ? signed(pitch.cents) : '';
        return {
          text,
          shiftDp: pitch?.cents === 0 ? zeroShiftDp : 0,
          colour: theme[toneOf(pitch)],
          sizeDp: Math.min(sizeDp, Math.floor(box.width / widthEm(text))),
        };
      }}
      box={box}
      font={FONTS.light}
      align="center"
    />
  );
});

const styles = StyleSheet.create({frame: {borderWidth: 2, borderRadius: 4, borderStyle: 'dashed'}});

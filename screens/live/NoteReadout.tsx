import React, {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'styled-components/native';
import {useWords} from '../../format/useWords';
import {FONTS} from '../../theme';
import {inside, type Box} from './box';
import type {Feed} from './direct/feed';
import {DirectLabel, DirectText, DirectView} from './direct/views';
import type {Display, ShownPitch} from './display';
import {widthEm} from './fit';
import {SMALL_BOX_EM, SMALL_SHARE, widestStepEm} from './stageLayout';
import {toneOf} from './wording';

interface PartProps {
  feed: Feed<Display>;
  box: Box;
  sizeDp: number;
}

/** ♯ is taller than a digit. */
const ACCIDENTAL_SHARE = 0.85;
const NO_PITCH = '–';
const WIDEST_LETTER = 'G';

/** The step, with its accidental and octave to the right. A frame marks a note outside the chosen key. */
export const NoteName = memo(function ShownName({feed, box, sizeDp}: PartProps) {
  const words = useWords();
  const theme = useTheme();
  const smallDp = SMALL_SHARE * sizeDp;
  const smallWidth = SMALL_BOX_EM * smallDp;
  const stepWidth = sizeDp * widestStepEm(words);
  const left = (box.width - stepWidth - smallWidth) / 2;

  // A name is centred, but single letters all take one place, so that they stand still.
  const shiftOf = (step: string) =>
    (sizeDp * widthEm(step.length === 1 ? WIDEST_LETTER : step) - stepWidth) / 2;

  const partOf = (part: 'step' | 'accidental' | 'octave') => (pitch: ShownPitch) => {
    const parts = words.noteParts(pitch.midi, pitch.spelled);
    return {text: String(parts[part]), shiftDp: shiftOf(parts.step)};
  };
  const small = (part: 'accidental' | 'octave', top: number) => (
    <DirectText
      feed={feed}
      look={({pitch}) => ({
        ...(pitch ? partOf(part)(pitch) : {text: ''}),
        colour: theme[toneOf(pitch)],
        sizeDp: part === 'octave' ? smallDp : ACCIDENTAL_SHARE * smallDp,
      })}
      box={{left: left + stepWidth, top, width: smallWidth, height: smallDp}}
      font={FONTS.regular}
      align="center"
    />
  );
  const noPitchShiftDp = (sizeDp * widthEm(NO_PITCH) - stepWidth + smallWidth) / 2;
  const frameLeft = Math.max(0, left - 0.1 * sizeDp);
  return (
    <DirectLabel
      testID="live-note"
      feed={feed}
      look={({pitch}) => (pitch ? words.spokenNote(pitch.midi, pitch.spelled) : NO_PITCH)}
      box={box}
    >
      <DirectView
        testID="live-outside-key"
        feed={feed}
        look={({pitch}) => ({hidden: pitch?.isInKey !== false})}
        box={{...inside(box), left: frameLeft, width: box.width - 2 * frameLeft}}
      >
        <View style={[StyleSheet.absoluteFill, styles.frame, {borderColor: theme.text}]} />
      </DirectView>
      <DirectText
        feed={feed}
        look={({pitch}) => ({
          ...(pitch ? partOf('step')(pitch) : {text: NO_PITCH, shiftDp: noPitchShiftDp}),
          colour: theme[toneOf(pitch)],
          sizeDp,
        })}
        box={{...inside(box), left, width: stepWidth}}
        font={FONTS.regular}
        align="right"
      />
      {small('accidental', box.height / 2 - 0.43 * sizeDp)}
      {small('octave', box.height / 2 - 0.02 * sizeDp)}
    </DirectLabel>
  );
});

/** Right-aligned, so that no digit moves as the number changes. */
export const Cents = memo(function ShownCents({feed, box, sizeDp}: PartProps) {
  const {signed} = useWords();
  const theme = useTheme();
  const digitsWidth = box.width / 2 + 0.85 * sizeDp;
  return (
    <>
      <DirectText
        testID="live-cents"
        feed={feed}
        look={({pitch}) => ({
          text: pitch ? signed(pitch.cents) : '',
          colour: theme[toneOf(pitch)],
          sizeDp,
        })}
        box={{...box, width: digitsWidth}}
        font={FONTS.regular}
        align="right"
      />
      <DirectText
        feed={feed}
        look={({pitch}) => ({
          text: pitch ? '¢' : '',
          colour: theme[toneOf(pitch)],
          sizeDp: sizeDp / 2,
        })}
        box={{
          left: box.left + digitsWidth,
          top: box.top + 0.4 * box.height,
          width: sizeDp / 2,
          height: 0.55 * box.height,
        }}
        font={FONTS.light}
        align="center"
      />
    </>
  );
});

const styles = StyleSheet.create({frame: {borderWidth: 3, borderRadius: 4, borderStyle: 'dashed'}});

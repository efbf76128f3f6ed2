import React, {memo} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {useTheme} from 'styled-components/native';
import type {Tone} from '../../controls/Text';
import {FONTS} from '../../theme';
import type {Box} from './box';
import {fitLine, fitParagraph, LINE_EM} from './fit';

interface FittedTextProps {
  text: string;
  box: Box;
  /** With the user's text size applied. The text is set smaller only where it would not fit. */
  wantedDp: number;
  wraps?: boolean;
  weight?: keyof typeof FONTS;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
  testID?: string;
}

/** Text in the middle of a fixed box. */
export const FittedText = memo(function TextInBox({
  text,
  box,
  wantedDp,
  wraps,
  weight = 'regular',
  tone = 'text',
  align = 'center',
  testID,
}: FittedTextProps) {
  const fontSize = (wraps ? fitParagraph : fitLine)(text, box, wantedDp);
  const type = {
    fontSize,
    lineHeight: LINE_EM * fontSize,
    fontFamily: FONTS[weight],
    color: useTheme()[tone],
    textAlign: align,
  };
  return (
    <View style={[styles.box, box]}>
      <Text
        testID={testID}
        allowFontScaling={false}
        lineBreakStrategyIOS="hangul-word"
        style={[styles.text, type]}
      >
        {text}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  box: {position: 'absolute', justifyContent: 'center'},
  text: {includeFontPadding: false},
});

import React, {memo} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {useTheme} from 'styled-components/native';
import type {Tone} from '../../controls/Text';
import {FONTS} from '../../theme';
import type {Box} from './box';
import {fitLine, fitParagraph, LINE_EM} from './fit';

interface TextProps {
  text: string;
  weight?: keyof typeof FONTS;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
  testID?: string;
}

/** Text at exactly this size, and with lines of the height that `fit.ts` counts on, in any font. */
export function SizedText(props: TextProps & {sizeDp: number}) {
  const {text, sizeDp, weight = 'regular', tone = 'text', align = 'center', testID} = props;
  const type = {
    fontSize: sizeDp,
    lineHeight: LINE_EM * sizeDp,
    fontFamily: FONTS[weight],
    color: useTheme()[tone],
    textAlign: align,
  };
  return (
    <Text
      testID={testID}
      allowFontScaling={false}
      lineBreakStrategyIOS="hangul-word"
      textBreakStrategy="simple"
      style={[styles.text, type]}
    >
      {text}
    </Text>
  );
}

interface FittedTextProps extends TextProps {
  box: Box;
  /** With the user's text size applied. The text is set smaller only where it would not fit. */
  wantedDp: number;
  wraps?: boolean;
}

/** Text in the middle of a fixed box. */
export const FittedText = memo(function TextInBox({
  box,
  wantedDp,
  wraps,
  ...props
}: FittedTextProps) {
  return (
    <View style={[styles.box, box]}>
      <SizedText {...props} sizeDp={(wraps ? fitParagraph : fitLine)(props.text, box, wantedDp)} />
    </View>
  );
});

const styles = StyleSheet.create({
  box: {position: 'absolute', justifyContent: 'center'},
  text: {includeFontPadding: false},
});

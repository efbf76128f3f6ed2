import React, {memo} from 'react';
import {StyleSheet, Text} from 'react-native';
import {FONTS} from '../../theme';

export const LINE_EM = 1.2;

interface GlyphsProps {
  text: string;
  colour: string;
  sizeDp: number;
  light?: boolean;
  /** Moves the text down from the middle of its row. */
  lowerDp?: number;
  /** Sets the text at the right of a box this wide. */
  widthDp?: number;
  testID?: string;
}

/**
 * A piece of the reading. It changes many times a second, so it renders only when it has changed
 * itself, and uses plain styles: a styled component would work out its CSS each time. It outgrows
 * any text-size setting, so it ignores that.
 */
export const Glyphs = memo(function ShownGlyphs({
  text,
  colour,
  sizeDp,
  light,
  lowerDp,
  widthDp,
  testID,
}: GlyphsProps) {
  // Without a height of its own, a phone cuts the line down to its row's and clips the letters.
  const lineDp = LINE_EM * sizeDp;
  return (
    <Text
      testID={testID}
      allowFontScaling={false}
      style={[
        light ? styles.light : styles.regular,
        {
          color: colour,
          fontSize: sizeDp,
          lineHeight: lineDp,
          height: lineDp,
          top: lowerDp,
          width: widthDp,
        },
      ]}
    >
      {text}
    </Text>
  );
});

const plain = {position: 'relative', includeFontPadding: false, textAlign: 'right'} as const;

const styles = StyleSheet.create({
  regular: {...plain, fontFamily: FONTS.regular},
  light: {...plain, fontFamily: FONTS.light},
});

import React, {memo} from 'react';
import {View} from 'react-native';
import {SvgXml} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import type {Tone} from './Text';

/** One module of @iconify-icons/mdi. Importing icons one by one keeps the rest out of the bundle. */
export interface Glyph {
  body: string;
}

interface IconProps {
  glyph: Glyph;
  sizeDp?: number;
  tone?: Tone;
}

export const Icon = memo(function SvgIcon({glyph, sizeDp = 24, tone = 'text'}: IconProps) {
  const xml = `<svg viewBox="0 0 24 24">${glyph.body}</svg>`;
  return (
    <View aria-hidden>
      <SvgXml xml={xml} width={sizeDp} height={sizeDp} color={useTheme()[tone]} />
    </View>
  );
});

import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import React, {memo} from 'react';
import {useTheme} from 'styled-components/native';
import type {Tone} from './Text';

export type Glyph = MaterialDesignIconsIconName;

interface IconProps {
  glyph: Glyph;
  sizeDp?: number;
  tone?: Tone;
}

export const Icon = memo(function GlyphIcon({glyph, sizeDp = 24, tone = 'text'}: IconProps) {
  return <MaterialDesignIcons aria-hidden name={glyph} size={sizeDp} color={useTheme()[tone]} />;
});

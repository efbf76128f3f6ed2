import Slider from '@react-native-community/slider';
import React from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from 'styled-components/native';
import {TOUCH_DP} from '../theme';
import {IconButton} from './Button';
import {Row, Stack} from './layout';
import {Detail, Heading, Prose} from './Text';

interface NumberSliderProps {
  label: string;
  value: number;
  /** The value with its unit. */
  shown: string;
  limits: {min: number; max: number};
  lowerLabel: string;
  raiseLabel: string;
  note: string;
  onChange: (value: number) => void;
}

/** A slider of whole numbers, with a button at each end for exact steps and for the keyboard. */
export function NumberSlider({
  label,
  value,
  shown,
  limits: {min, max},
  lowerLabel,
  raiseLabel,
  note,
  onChange,
}: NumberSliderProps) {
  const theme = useTheme();
  const change = (to: number) => onChange(Math.min(max, Math.max(min, Math.round(to))));
  return (
    <Stack $gap={0}>
      <Row $spread $wrap>
        <Prose>{label}</Prose>
        <Heading aria-live="polite">{shown}</Heading>
      </Row>
      <Row $gap={0}>
        <IconButton
          label={lowerLabel}
          icon="minus"
          repeats
          disabled={value <= min}
          onPress={() => change(value - 1)}
        />
        <Slider
          // A phone reads these two, and a browser the aria values.
          accessibilityLabel={label}
          accessibilityValue={{text: shown}}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={Math.round(value)}
          aria-valuetext={shown}
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={1}
          tapToSeek
          onValueChange={change}
          minimumTrackTintColor={theme.accent}
          maximumTrackTintColor={theme.line}
          thumbTintColor={theme.accent}
          style={styles.slider}
        />
        <IconButton
          label={raiseLabel}
          icon="plus"
          repeats
          disabled={value >= max}
          onPress={() => change(value + 1)}
        />
      </Row>
      <Detail>{note}</Detail>
    </Stack>
  );
}

const styles = StyleSheet.create({slider: {flex: 1, height: TOUCH_DP}});

import Slider from '@react-native-community/slider';
import React, {useRef, useState} from 'react';
import {StyleSheet, View, type GestureResponderEvent, type NativeTouchEvent} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {useTheme} from 'styled-components/native';
import {TOUCH_DP} from '../theme';
import {IconButton} from './Button';
import {onKeys} from './keys';
import {Fill, Row, Stack} from './layout';
import {Detail, Heading, Prose} from './Text';
import {Touchable} from './Touchable';
import {useWidth} from './useSize';

/** A drag that goes this far up or down before it goes sideways scrolls the page. */
const SCROLL_DP = 8;
/** Further, so that a slanting swipe scrolls too. */
const SLIDE_DP = 14;
/** The middle of the thumb stops about this far from each end. */
const END_DP = 12;

/** A finger that slipped sideways and then went up or down meant to scroll. */
const isSideways = (drag: {translationX: number; translationY: number}) =>
  Math.abs(drag.translationY) <= Math.max(SLIDE_DP, Math.abs(drag.translationX));

interface NumberSliderProps {
  label: string;
  value: number;
  /** A value with its unit. */
  format: (value: number) => string;
  limits: {min: number; max: number};
  lowerLabel: string;
  raiseLabel: string;
  note: string;
  onChange: (value: number) => void;
}

/**
 * A slider of whole numbers, with a button at each end for exact steps. The library's slider only
 * draws: on iOS and in a browser it follows any finger that lands on it, also one that scrolls.
 */
export function NumberSlider({
  label,
  value,
  format,
  limits: {min, max},
  lowerLabel,
  raiseLabel,
  note,
  onChange,
}: NumberSliderProps) {
  const theme = useTheme();
  const {widthDp, onLayout} = useWidth();
  const [dragged, setDragged] = useState<number | null>(null);
  const landed = useRef<NativeTouchEvent | null>(null);
  const shown = dragged ?? value;

  const allowed = (wanted: number) => Math.min(max, Math.max(min, Math.round(wanted)));
  const valueAt = (acrossDp: number) =>
    allowed(min + ((max - min) * (acrossDp - END_DP)) / (widthDp - 2 * END_DP));
  // From 442.5, the steps lead to 442 and 443.
  const lower = () => onChange(allowed(Math.ceil(value) - 1));
  const raise = () => onChange(allowed(Math.floor(value) + 1));

  /** A browser puts its click where the finger landed, so where it lifted is checked too. */
  function forgetIfMoved(event: GestureResponderEvent) {
    const from = landed.current;
    const {pageX = NaN, pageY = NaN} = event.nativeEvent ?? {};
    const hasStayed = from && Math.hypot(pageX - from.pageX, pageY - from.pageY) < SCROLL_DP;
    landed.current = hasStayed ? from : null;
  }

  function tap(event: GestureResponderEvent) {
    forgetIfMoved(event);
    if (landed.current) {
      onChange(valueAt(landed.current.locationX));
    }
  }

  const slide = usePanGesture({
    testID: label,
    runOnJS: true,
    activeOffsetX: [-SLIDE_DP, SLIDE_DP],
    failOffsetY: [-SCROLL_DP, SCROLL_DP],
    onUpdate: drag => setDragged(isSideways(drag) ? valueAt(drag.x) : null),
    onDeactivate: drag => {
      setDragged(null);
      if (!drag.canceled && isSideways(drag)) {
        onChange(valueAt(drag.x));
      }
    },
  });

  return (
    <Stack $gap={0}>
      <Row $spread $wrap>
        <Prose>{label}</Prose>
        <Heading aria-live="polite">{format(shown)}</Heading>
      </Row>
      <Row $gap={0}>
        <IconButton
          label={lowerLabel}
          icon="minus"
          repeats
          disabled={value <= min}
          onPress={lower}
        />
        <GestureDetector gesture={slide} touchAction="pan-y">
          <Fill onLayout={onLayout}>
            <Touchable
              // iOS adjusts only under the older name of the role.
              role={undefined}
              accessibilityRole="adjustable"
              aria-label={label}
              aria-valuemin={min}
              aria-valuemax={max}
              aria-valuenow={Math.round(shown)}
              aria-valuetext={format(shown)}
              accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
              onAccessibilityAction={({nativeEvent}) =>
                nativeEvent.actionName === 'increment' ? raise() : lower()
              }
              onKeyDown={onKeys({
                ArrowLeft: lower,
                ArrowDown: lower,
                ArrowRight: raise,
                ArrowUp: raise,
                Home: () => onChange(min),
                End: () => onChange(max),
              })}
              // Else VoiceOver's double tap would be a tap on the middle.
              onAccessibilityTap={() => {}}
              onPressIn={({nativeEvent}) => {
                landed.current = {...nativeEvent};
              }}
              onPressOut={forgetIfMoved}
              onPress={tap}
            >
              <View aria-hidden style={styles.untouchable}>
                <Slider
                  value={shown}
                  minimumValue={min}
                  maximumValue={max}
                  minimumTrackTintColor={theme.accent}
                  maximumTrackTintColor={theme.line}
                  thumbTintColor={theme.accent}
                  style={styles.slider}
                />
              </View>
            </Touchable>
          </Fill>
        </GestureDetector>
        <IconButton
          label={raiseLabel}
          icon="plus"
          repeats
          disabled={value >= max}
          onPress={raise}
        />
      </Row>
      <Detail>{note}</Detail>
    </Stack>
  );
}

const styles = StyleSheet.create({
  untouchable: {pointerEvents: 'none'},
  slider: {height: TOUCH_DP},
});

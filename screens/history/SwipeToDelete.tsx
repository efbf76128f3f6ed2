import React, {useLayoutEffect, useState, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import styled, {useTheme} from 'styled-components/native';
import {Icon} from '../../controls';
import {GUTTER_DP} from '../../theme';

/** A drag is a swipe once it is this far sideways, unless it was this far up or down first. */
const SLOP_DP = 14;
/** Far enough that no slip of the thumb deletes, and near enough for one hand. */
const DELETE_DP = 110;
const SLIDE = {duration: 160};

// Inset, so that no red edge shows round a row that has slid back.
const Underside = styled.View`
  position: absolute;
  top: 1px;
  right: 1px;
  bottom: 1px;
  left: 1px;
  align-items: flex-end;
  justify-content: center;
  padding-right: ${2 * GUTTER_DP}px;
  background-color: ${({theme}) => theme.danger};
`;

interface SwipeToDeleteProps {
  /** The list reuses its rows, so a new id puts the row back in place. */
  itemId: string;
  onDelete: () => void;
  /** A browser ends a swipe by mouse with a click, which the row ignores unless it is at rest. */
  children: (isAtRest: () => boolean) => ReactNode;
}

/** A row that slides within its parent. Swipes go to the left only: one to the right opens the menu. */
export function SwipeToDelete({itemId, onDelete, children}: SwipeToDeleteProps) {
  const {width} = useWindowDimensions();
  const offsetDp = useSharedValue(0);
  useLayoutEffect(() => offsetDp.set(0), [itemId, offsetDp]);
  // Few rows are ever swiped, so a row has no underside until then.
  const [hasUnderside, setHasUnderside] = useState(false);

  const swipe = usePanGesture({
    activeOffsetX: -SLOP_DP,
    failOffsetX: SLOP_DP,
    failOffsetY: [-SLOP_DP, SLOP_DP],
    onActivate: () => {
      'worklet';
      scheduleOnRN(setHasUnderside, true);
    },
    onUpdate: ({translationX}) => {
      'worklet';
      offsetDp.set(Math.min(0, translationX));
    },
    onDeactivate: ({translationX, canceled}) => {
      'worklet';
      const deletes = !canceled && translationX <= -DELETE_DP;
      offsetDp.set(
        withTiming(deletes ? -width : 0, SLIDE, finished => {
          if (deletes && finished) {
            scheduleOnRN(onDelete);
          }
        }),
      );
    },
  });
  const slid = useAnimatedStyle(() => ({transform: [{translateX: offsetDp.get()}]}));

  return (
    <>
      {hasUnderside && (
        <Underside>
          <Icon glyph="trash-can-outline" sizeDp={28} tone="onColour" />
        </Underside>
      )}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[styles.row, {backgroundColor: useTheme().page}, slid]}>
          {children(() => offsetDp.get() === 0)}
        </Animated.View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({row: {flexDirection: 'row', alignItems: 'center'}});

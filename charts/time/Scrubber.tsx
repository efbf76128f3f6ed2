import React, {type PropsWithChildren} from 'react';
import {Pressable, View, type LayoutChangeEvent} from 'react-native';
import {
  GestureDetector,
  PointerType,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

/** A drag that goes this far up or down before it goes as far sideways scrolls the page. */
const SLOP_DP = 10;
/** A finger that rests this long takes the crosshair with it, whichever way it then moves. */
const HOLD_MS = 250;

interface ScrubberProps {
  label: string;
  /** A finger tapped, is resting or is dragging sideways, this far from the left edge. */
  onPoint: (acrossDp: number) => void;
  /** A keyboard or a screen reader pressed the chart, at no place in particular. */
  onPress: () => void;
  /** Two fingers spread by this factor, about a point this far from the left edge. */
  onPinch?: (factor: number, acrossDp: number) => void;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function Scrubber({
  label,
  onPoint,
  onPress,
  onPinch,
  onLayout,
  children,
}: PropsWithChildren<ScrubberProps>) {
  function point({x, pointerType}: {x: number; pointerType: PointerType}) {
    // In a browser, Enter also arrives as a tap on the middle.
    if (pointerType !== PointerType.KEY) {
      onPoint(x);
    }
  }
  const drag = usePanGesture({
    runOnJS: true,
    maxPointers: 1,
    activeOffsetX: [-SLOP_DP, SLOP_DP],
    failOffsetY: [-SLOP_DP, SLOP_DP],
    onActivate: point,
    onUpdate: point,
  });
  const hold = usePanGesture({
    runOnJS: true,
    maxPointers: 1,
    activateAfterLongPress: HOLD_MS,
    onActivate: point,
    onUpdate: point,
  });
  const pinch = usePinchGesture({
    runOnJS: true,
    enabled: onPinch !== undefined,
    onUpdate: ({scaleChange, focalX}) => onPinch?.(scaleChange, focalX),
  });
  const tap = useTapGesture({runOnJS: true, maxDistance: SLOP_DP, onActivate: point});
  return (
    <GestureDetector gesture={useCompetingGestures(pinch, drag, hold, tap)} touchAction="pan-y">
      <View onLayout={onLayout}>
        <Pressable
          role="button"
          aria-label={label}
          // A press that has a place belongs to the gestures.
          onPress={event => event?.nativeEvent.pageX || onPress()}
        >
          {children}
        </Pressable>
      </View>
    </GestureDetector>
  );
}

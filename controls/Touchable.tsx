import React from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {TOUCH_DP} from '../theme';
import {isSecondTap} from './doubleTap';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Pressing it puts another control under the finger, which a double tap must not press too. */
  givesWay?: boolean;
}

/** The base of all that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Touchable({style, givesWay = false, onPress, ...props}: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...props}
      onPress={(event: GestureResponderEvent) => isSecondTap(event, givesWay) || onPress?.(event)}
      style={({pressed}) => [styles.target, style, (pressed || props.disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: TOUCH_DP, minWidth: TOUCH_DP, justifyContent: 'center'},
  dimmed: {opacity: 0.5},
});

import React, {type Ref} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import {TOUCH_DP} from '../theme';
import {countsAsTap} from './doubleTap';
import type {KeyPress} from './keys';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  onKeyDown?: (event: KeyPress) => void;
  /** It stays in place and is meant to be tapped again and again, as a stepper is. */
  repeats?: boolean;
}

/** The base of all that can be tapped: large enough for a thumb, dimmed while pressed, and pressed once by a double tap. */
export function Touchable({style, repeats, onPress, ...props}: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...props}
      onPress={event => countsAsTap(event, repeats) && onPress?.(event)}
      style={({pressed}) => [styles.target, style, (pressed || props.disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: TOUCH_DP, minWidth: TOUCH_DP, justifyContent: 'center'},
  dimmed: {opacity: 0.5},
});

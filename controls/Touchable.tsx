import React from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {TOUCH_DP} from '../theme';

export type TouchableProps = Omit<PressableProps, 'style'> & {style?: StyleProp<ViewStyle>};

/** The base of all that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Touchable({style, ...props}: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...props}
      style={({pressed}) => [styles.target, style, (pressed || props.disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: TOUCH_DP, minWidth: TOUCH_DP, justifyContent: 'center'},
  dimmed: {opacity: 0.5},
});

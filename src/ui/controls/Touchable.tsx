import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Replaces the default reduced opacity while pressed. */
  pressedStyle?: StyleProp<ViewStyle>;
}

/** A Pressable with the button role and a pressed state; the base of every control. */
export function Touchable({
  style,
  pressedStyle = styles.pressed,
  ...pressableProps
}: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [style, pressed && pressedStyle]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });

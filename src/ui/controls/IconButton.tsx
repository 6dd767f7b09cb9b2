import { StyleSheet } from 'react-native';

import { Touchable } from '@/ui/controls/Touchable';
import { Icon, type IconName } from '@/ui/display/Icon';
import { type ColorName, sizes } from '@/ui/theme/tokens';

interface IconButtonProps {
  icon: IconName;
  /** Accessible name; not drawn. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Size of the glyph. The touch target is always 44 pt. */
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  size = 24,
  isDisabled,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.45 },
});

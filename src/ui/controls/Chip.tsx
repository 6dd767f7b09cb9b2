import type { StyleProp, ViewStyle } from 'react-native';

import { Touchable } from '@/ui/controls/Touchable';
import { Icon, type IconName } from '@/ui/display/Icon';
import { Text } from '@/ui/display/Text';
import { playSelectionHaptic } from '@/ui/haptics';
import { createThemedStyles } from '@/ui/theme/ThemeProvider';
import { radii, sizes, spacing } from '@/ui/theme/tokens';

interface ChipProps {
  label: string;
  isChecked: boolean;
  onPress: () => void;
  icon?: IconName;
  role?: 'checkbox' | 'radio';
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** A checked chip shows a tick, so its state does not depend on colour alone. */
export function Chip({
  label,
  isChecked,
  onPress,
  icon,
  role = 'checkbox',
  accessibilityLabel = label,
  style,
}: ChipProps) {
  const styles = useStyles();
  const foreground = isChecked ? 'onAccent' : 'textPrimary';
  const visibleIcon = isChecked ? 'check' : icon;

  function handlePress() {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isChecked}
      onPress={handlePress}
      style={[styles.chip, isChecked && styles.checked, style]}
    >
      {visibleIcon && <Icon name={visibleIcon} size={18} color={foreground} />}
      <Text variant="detail" weight="medium" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.fill,
  },
  checked: { backgroundColor: colors.accent },
  label: { flexShrink: 1 },
}));

import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Touchable } from '@/ui/controls/Touchable';
import { Icon, type IconName } from '@/ui/display/Icon';
import { Text } from '@/ui/display/Text';
import { useTheme } from '@/ui/theme/ThemeProvider';
import { type ColorName, radii, sizes, spacing } from '@/ui/theme/tokens';
import { toneColors } from '@/ui/theme/tones';

type ButtonVariant = 'primary' | 'tint' | 'neutral' | 'plain' | 'danger';

const variantColors: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onAccent', background: 'accent' },
  tint: toneColors.accent,
  neutral: toneColors.neutral,
  plain: { foreground: 'accent' },
  danger: toneColors.danger,
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  'aria-label': accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { foreground, background } = variantColors[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        background ? { backgroundColor: colors[background] } : styles.plain,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && (
        <Icon name={icon} size={size === 'small' ? 18 : 20} color={foreground} />
      )}
      <Text
        variant={size === 'small' ? 'label' : 'rowTitle'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
  regular: {
    minHeight: sizes.control,
    gap: spacing.sm,
    paddingHorizontal: 20,
    borderRadius: radii.button,
  },
  small: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.round,
  },
  plain: { paddingHorizontal: spacing.sm },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});

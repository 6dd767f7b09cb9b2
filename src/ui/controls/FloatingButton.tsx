import { ActivityIndicator, View } from 'react-native';

import { Touchable } from '@/ui/controls/Touchable';
import { Icon, type IconName } from '@/ui/display/Icon';
import { Text } from '@/ui/display/Text';
import { createThemedStyles, useTheme } from '@/ui/theme/ThemeProvider';
import { type ColorName, radii, sizes, spacing } from '@/ui/theme/tokens';

interface FloatingButtonProps {
  icon: IconName;
  /** Accessible name; not drawn. Include `badgeCount` in it, since the badge is decorative. */
  label: string;
  onPress: () => void;
  variant?: 'surface' | 'accent';
  color?: ColorName;
  badgeCount?: number;
  isLoading?: boolean;
}

/** A round, opaque control for use over the map or a photo. */
export function FloatingButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  color = 'textPrimary',
  badgeCount = 0,
  isLoading = false,
}: FloatingButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const foreground = variant === 'accent' ? 'onAccent' : color;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors[variant] }]}
      pressedStyle={styles.pressed}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        <Icon name={icon} size={24} color={foreground} />
      )}
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="caption" weight="bold" color="onAccent" allowFontScaling={false} isTabular>
            {badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: {
    width: sizes.mapControl,
    height: sizes.mapControl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    boxShadow: shadows.floating,
  },
  pressed: { transform: [{ scale: 0.92 }] },
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: 22,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
}));

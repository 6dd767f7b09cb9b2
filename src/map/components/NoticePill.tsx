import { ActivityIndicator, View } from 'react-native';

import {
  type Action,
  Button,
  createThemedStyles,
  Icon,
  type IconName,
  radii,
  spacing,
  Text,
  useTheme,
} from '@/ui';

interface NoticePillProps {
  message: string;
  /** Without an icon the pill shows a spinner. */
  icon?: IconName;
  action?: Action;
}

export function NoticePill({ message, icon, action }: NoticePillProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View role="status" style={styles.pill}>
      {icon ? (
        <Icon name={icon} size={16} />
      ) : (
        <ActivityIndicator aria-hidden color={colors.accent} />
      )}
      <Text variant="caption" weight="semibold" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} variant="plain" size="small" style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    maxWidth: '100%',
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1, paddingVertical: spacing.sm },
  action: { marginRight: -spacing.xs },
}));

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/ui/controls/Touchable';
import { Icon, IconDisc, type IconName } from '@/ui/display/Icon';
import { Text } from '@/ui/display/Text';
import { createThemedStyles } from '@/ui/theme/ThemeProvider';
import { spacing } from '@/ui/theme/tokens';
import { toneColors } from '@/ui/theme/tones';

interface ListRowProps {
  title: string;
  /** A string, or text elements such as RatingSummary. */
  subtitle?: ReactNode;
  icon?: IconName;
  /** Replaces `icon`, for example with an Avatar. */
  leading?: ReactNode;
  value?: string;
  /** Drawn outside the pressable area, so it can be a control of its own. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a row that has `onPress`, no `trailing` and is not destructive. */
  hasChevron?: boolean;
  isDestructive?: boolean;
  role?: 'button' | 'link' | 'radio';
  'aria-label'?: string;
  'aria-checked'?: boolean;
  /** Drawn below `subtitle`. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  onPress,
  isDestructive = false,
  hasChevron = Boolean(onPress) && !trailing && !isDestructive,
  children,
  ...accessibilityProps
}: ListRowProps) {
  const styles = useStyles();
  const iconColors = toneColors[isDestructive ? 'danger' : 'accent'];
  const content = (
    <>
      {leading ??
        (icon && (
          <IconDisc
            icon={icon}
            size={36}
            color={iconColors.foreground}
            backgroundColor={iconColors.background}
          />
        ))}
      <View style={styles.body}>
        <Text variant="rowTitle" color={isDestructive ? 'danger' : 'textPrimary'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {value ? (
        <Text variant="detail" color="textSecondary" align="right" isTabular style={styles.value}>
          {value}
        </Text>
      ) : null}
      {hasChevron && (
        <Icon name="chevron-right" size={22} color="textSecondary" style={styles.chevron} />
      )}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          {...accessibilityProps}
          onPress={() => onPress()}
          style={styles.main}
          pressedStyle={styles.pressed}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  pressed: { backgroundColor: colors.fill },
  body: { flex: 1, gap: 1 },
  value: { maxWidth: '40%' },
  chevron: { marginHorizontal: -spacing.xs },
  trailing: { maxWidth: '50%', marginLeft: -spacing.sm, paddingRight: spacing.md },
}));

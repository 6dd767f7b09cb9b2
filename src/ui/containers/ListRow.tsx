import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/ui/controls/Touchable';
import { Icon, IconDisc, type IconName } from '@/ui/display/Icon';
import { Text } from '@/ui/display/Text';
import { useIsCompactWidth } from '@/ui/theme/compactLayout';
import { createThemedStyles } from '@/ui/theme/ThemeProvider';
import { spacing } from '@/ui/theme/tokens';
import { toneColors } from '@/ui/theme/tones';

interface ListRowProps {
  title: string;
  /** A string, or text elements such as RatingSummary. */
  subtitle?: ReactNode;
  /** Omitted at a compact width, where the text needs the space. */
  icon?: IconName;
  /** Replaces `icon`, for example with an Avatar. */
  leading?: ReactNode;
  value?: string;
  /** Drawn outside the pressable area, so it can be a control of its own. */
  trailing?: ReactNode;
  /** A labelled button, drawn like `trailing` but below the text at a compact width. */
  action?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a row that has `onPress`, no `trailing` or `action`, and is not destructive. */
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
  action,
  onPress,
  isDestructive = false,
  hasChevron = Boolean(onPress) && !trailing && !action && !isDestructive,
  children,
  ...accessibilityProps
}: ListRowProps) {
  const styles = useStyles();
  const isCompactWidth = useIsCompactWidth();
  const isStacked = isCompactWidth && Boolean(action);
  const control = action ?? trailing;
  const iconColors = toneColors[isDestructive ? 'danger' : 'accent'];
  const content = (
    <>
      {leading ??
        (icon && !isCompactWidth && (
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
    <View style={!isStacked && styles.row}>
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
      {control ? (
        <View style={isStacked ? styles.stackedAction : styles.trailing}>{control}</View>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flexGrow: 1,
    flexShrink: 1,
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
  trailing: { flexShrink: 0, maxWidth: '50%', marginLeft: -spacing.sm, paddingRight: spacing.md },
  stackedAction: {
    alignItems: 'flex-start',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
}));

import { StyleSheet, View } from 'react-native';

import { Button } from '@/ui/controls/Button';
import { IconDisc, type IconName } from '@/ui/display/Icon';
import { Text } from '@/ui/display/Text';
import { StateIllustration } from '@/ui/states/StateIllustration';
import { useIsCompactHeight } from '@/ui/theme/compactLayout';
import { spacing } from '@/ui/theme/tokens';
import { type Tone, toneColors } from '@/ui/theme/tones';
import type { Action } from '@/ui/types';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
  secondaryAction?: Action;
  tone?: Tone;
  /** A smaller form, for use inside a card or a sheet. */
  isCompact?: boolean;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  secondaryAction,
  tone = 'accent',
  isCompact,
}: EmptyStateProps) {
  const { foreground, background } = toneColors[tone];
  const iconColor = tone === 'neutral' ? 'textSecondary' : foreground;
  const buttonSize = isCompact ? 'small' : 'regular';
  const hasIllustration = !useIsCompactHeight() && !isCompact;
  return (
    <View
      style={[
        styles.container,
        isCompact ? styles.compact : styles.full,
        hasIllustration && styles.illustrated,
      ]}
    >
      {hasIllustration ? (
        <StateIllustration icon={icon} color={iconColor} />
      ) : (
        <IconDisc icon={icon} size={48} color={iconColor} backgroundColor={background} />
      )}
      <View style={styles.text}>
        <Text role="heading" variant={isCompact ? 'rowTitle' : 'heading'} align="center">
          {title}
        </Text>
        {message ? (
          <Text variant={isCompact ? 'detail' : 'body'} color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {(action || secondaryAction) && (
        <View style={[styles.actions, !isCompact && styles.fullActions]}>
          {action && (
            <Button {...action} variant={isCompact ? 'tint' : 'primary'} size={buttonSize} />
          )}
          {secondaryAction && <Button {...secondaryAction} variant="plain" size={buttonSize} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  full: { flexGrow: 1, gap: spacing.lg, paddingVertical: spacing.xs },
  illustrated: { gap: 20, paddingHorizontal: spacing.lg, paddingVertical: 48 },
  compact: { gap: spacing.md, paddingVertical: spacing.md },
  text: { gap: 6, maxWidth: 320 },
  actions: { gap: spacing.xs, maxWidth: '100%' },
  fullActions: { minWidth: 200 },
});

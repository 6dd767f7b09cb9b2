import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { joinDetails } from '@/i18n/format';
import { useOwnEntries } from '@/sync/hooks/useQueue';
import { createThemedStyles, Icon, radii, sizes, spacing, Text, Touchable } from '@/ui';

/** Shows the offline state and the unsent changes. Renders nothing when there is neither. */
export function SyncIndicator({
  isFloating = false,
}: {
  isFloating?: boolean;
}): ReactElement | null {
  const { t } = useTranslation('sync');
  const styles = useStyles();
  const isOnline = useIsOnline();
  const entries = useOwnEntries();
  if (isOnline && entries.length === 0) return null;

  const failedCount = entries.filter((entry) => entry.failure).length;
  const waitingCount = entries.length - failedCount;
  const label = joinDetails([
    !isOnline && t('offline'),
    waitingCount > 0 && t('waitingCount', { count: waitingCount }),
    failedCount > 0 && t('failedCount', { count: failedCount }),
  ]);
  const linkIcon = isOnline ? 'cloud-upload-outline' : 'cloud-off-outline';

  return (
    <Touchable aria-label={label} onPress={() => router.push('/pending')} style={styles.target}>
      <View style={[styles.pill, isFloating && styles.floating]}>
        {failedCount > 0 ? (
          <Icon name="alert-circle-outline" size={16} color="danger" />
        ) : (
          <Icon name={linkIcon} size={16} />
        )}
        <Text variant="caption" weight="semibold" style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  target: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    flexShrink: 1,
    minHeight: sizes.touchTarget,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  floating: { boxShadow: shadows.floating },
  label: { flexShrink: 1 },
}));

import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import type { TileStatus } from '@/chart/tiles/TileFeed';
import { createThemedStyles, Icon, radii, spacing, Text } from '@/ui';

const LOADING_NOTICE_DELAY_MS = 1_500;

const ICONS = {
  notStored: 'cloud-off-outline',
  failed: 'alert-circle-outline',
  loading: 'progress-download',
  coarseImagery: 'image-off-outline',
} as const;

type Props = { tileStatus: TileStatus; isImageryCoarse: boolean };

function useIsLoadingSlowly(isLoading: boolean): boolean {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  useEffect(() => {
    if (!isLoading) return;
    const timer = setTimeout(() => setHasDelayElapsed(true), LOADING_NOTICE_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setHasDelayElapsed(false);
    };
  }, [isLoading]);
  return isLoading && hasDelayElapsed;
}

/** Says when the map shows less than its full detail, so that a coarse coast is not trusted. */
export function ChartNotice({ tileStatus, isImageryCoarse }: Props): ReactElement | null {
  const { t } = useTranslation('chart');
  const styles = useStyles();
  const isOnline = useIsOnline();
  const isLoadingSlowly = useIsLoadingSlowly(tileStatus === 'loading');

  let notice: keyof typeof ICONS;
  if (tileStatus === 'failed') notice = isOnline ? 'failed' : 'notStored';
  else if (isLoadingSlowly) notice = 'loading';
  else if (isImageryCoarse) notice = 'coarseImagery';
  else return null;

  return (
    <View style={styles.notice} aria-live="polite">
      <Icon name={ICONS[notice]} size={16} color="textSecondary" />
      <Text variant="caption" weight="medium" style={styles.text}>
        {t(`notices.${notice}`)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '82%',
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  text: { flexShrink: 1 },
}));

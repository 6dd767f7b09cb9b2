import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { detailStyles, useHeaderSize } from '@/place-detail/layout';
import {
  ContentState,
  createThemedStyles,
  EmptyState,
  FloatingButton,
  goBack,
  radii,
  Skeleton,
  SkeletonGroup,
  spacing,
  StackScreen,
} from '@/ui';

function PlaceSkeleton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <SkeletonGroup style={styles.group}>
        <Skeleton {...useHeaderSize()} radius={0} />
        <View style={detailStyles.column}>
          <Skeleton width="60%" height={28} />
          <Skeleton width="80%" />
          <Skeleton width="55%" />
          <Skeleton height={60} radius={radii.card} />
        </View>
        <View style={detailStyles.column}>
          <Skeleton height={76} radius={radii.card} />
          <Skeleton height={160} radius={radii.card} />
        </View>
      </SkeletonGroup>
      <View style={[styles.back, { top: insets.top + spacing.xs }]}>
        <FloatingButton icon="chevron-left" label={t('actions.back')} onPress={goBack} />
      </View>
    </View>
  );
}

interface PlaceFallbackProps {
  status: 'loading' | 'offline' | 'error' | 'notFound';
  onRetry: () => unknown;
}

/** The screen while nothing is known about the place. */
export function PlaceFallback({ status, onRetry }: PlaceFallbackProps) {
  const { t } = useTranslation('placeDetail');
  if (status === 'loading') return <PlaceSkeleton />;
  return (
    <StackScreen title={t('title')}>
      {status === 'notFound' ? (
        <EmptyState
          icon="map-marker-off-outline"
          title={t('notFound.title')}
          message={t('notFound.message')}
          action={{ label: t('notFound.action'), onPress: () => router.dismissTo('/') }}
        />
      ) : (
        <ContentState status={status} offlineMessage={t('notStored')} onRetry={onRetry} />
      )}
    </StackScreen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
  group: { gap: spacing.xl },
  back: { position: 'absolute', left: spacing.lg },
}));

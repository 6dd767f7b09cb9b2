import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ContentState, type ContentStatus, EmptyState, SkeletonCards, StackScreen } from '@/ui';

interface UnavailableScreenProps {
  title: string;
  /** "empty" means that the subject of the screen does not exist. */
  status: ContentStatus;
  notFoundTitle: string;
  onRetry?: () => unknown;
}

/** The fallback for a screen whose group, category, thread or entry is not available. */
export function UnavailableScreen({
  title,
  status,
  notFoundTitle,
  onRetry,
}: UnavailableScreenProps) {
  const { t } = useTranslation('community', { keyPrefix: 'notFound' });
  return (
    <StackScreen title={title} fallbackHref="/community">
      <ContentState
        status={status}
        skeleton={<SkeletonCards />}
        onRetry={onRetry}
        empty={
          <EmptyState
            icon="message-off-outline"
            title={notFoundTitle}
            message={t('message')}
            action={{ label: t('action'), onPress: () => router.dismissTo('/community') }}
          />
        }
      />
    </StackScreen>
  );
}

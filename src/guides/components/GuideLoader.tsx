import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getContentStatus } from '@/api/queryView';
import { findGuide, useGuides } from '@/guides/queries';
import type { Guide } from '@/guides/types';
import { ContentState, EmptyState, SkeletonCards, StackScreen } from '@/ui';

interface GuideLoaderProps {
  countryCode: string;
  children: (guide: Guide) => ReactNode;
}

/** Renders `children` once the guide is available, and a screen with the query's state until then. */
export function GuideLoader({ countryCode, children }: GuideLoaderProps): ReactNode {
  const { t } = useTranslation('guides');
  const query = useGuides();
  const guide = findGuide(query.data, countryCode);
  if (guide) return children(guide);

  return (
    <StackScreen title={t('guide.subtitle')} fallbackHref="/guides">
      <ContentState
        status={getContentStatus(query, true)}
        skeleton={<SkeletonCards />}
        offlineMessage={t('offlineMessage')}
        onRetry={query.refetch}
        empty={
          <EmptyState
            icon="book-open-variant"
            title={t('guide.notFoundTitle')}
            action={{ label: t('guide.notFoundAction'), onPress: () => router.replace('/guides') }}
          />
        }
      />
    </StackScreen>
  );
}

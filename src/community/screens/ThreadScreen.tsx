import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/errors';
import { SentThread } from '@/community/components/SentThread';
import { UnavailableScreen } from '@/community/components/UnavailableScreen';
import { UnsentThread } from '@/community/components/UnsentThread';
import { getContentStatus } from '@/api/queryView';
import { createThreadQuery } from '@/community/queries';
import { threadWrite } from '@/community/writes';
import { isServerId } from '@/places/queries';
import { useQueuedWrites, useResolvedId } from '@/sync/hooks/useQueue';

/** The route's `threadId` is the server's id, or the id of the queue entry that creates it. */
export function ThreadScreen() {
  const { t } = useTranslation('community', { keyPrefix: 'thread' });
  const params = useLocalSearchParams<{ threadId: string }>();
  const threadId = useResolvedId(params.threadId);
  const entry = useQueuedWrites(threadWrite).find(({ id }) => id === threadId);
  const query = useQuery({ ...createThreadQuery(threadId), enabled: isServerId(threadId) });

  if (entry) return <UnsentThread entry={entry} />;
  if (query.data) {
    return (
      <SentThread thread={query.data} draftId={params.threadId} refetchThread={query.refetch} />
    );
  }

  const isNotFound =
    !isServerId(threadId) || (query.error instanceof ApiError && query.error.status === 404);
  return (
    <UnavailableScreen
      title={t('title')}
      status={isNotFound ? 'empty' : getContentStatus(query, true)}
      notFoundTitle={t('notFoundTitle')}
      onRetry={query.refetch}
    />
  );
}

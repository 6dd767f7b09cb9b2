import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { formatRelativeTime } from '@/i18n/dates';
import type { LoadedPlaceView } from '@/place-detail/types';
import { createPlaceWrite } from '@/places/writes';
import { EntryStatus } from '@/sync/components/EntryStatus';
import { useQueuedWrites } from '@/sync/hooks/useQueue';
import { Banner, Card, StoredDataNotice, Tag, Text } from '@/ui';

/** Says how complete, recent and trustworthy the details are. */
export function StatusNotices({ view, onRetry }: { view: LoadedPlaceView; onRetry: () => void }) {
  const { t } = useTranslation(['placeDetail', 'common', 'moderation']);
  const isOnline = useIsOnline();
  const entry = useQueuedWrites(createPlaceWrite).find(({ id }) => id === view.place.id);
  const retryAction = { label: t('common:actions.retry'), onPress: onRetry };

  if (entry) {
    return (
      <Card>
        <Text variant="detail">{t('pendingPlace')}</Text>
        <EntryStatus entry={entry} />
      </Card>
    );
  }
  if (view.status === 'partial') {
    if (view.reason === 'loading') return null;
    return view.reason === 'offline' ? (
      <Banner icon="cloud-off-outline" message={t('partial.offline')} />
    ) : (
      <Banner tone="caution" message={t('partial.error')} action={retryAction} />
    );
  }
  return (
    <>
      {!isOnline && <StoredDataNotice updatedAt={view.fetchedAt} />}
      {view.place.status === 'hidden' && (
        <Banner tone="caution" icon="eye-off-outline" message={t('moderation:hiddenPlace')} />
      )}
      {isOnline && view.hasRefreshFailed && (
        <Banner
          tone="caution"
          message={t('refreshFailed', { age: formatRelativeTime(view.fetchedAt) })}
          action={retryAction}
        />
      )}
      {view.hasPendingEdit && <Tag tone="caution" icon="clock-outline" label={t('pendingEdit')} />}
      {!view.place.isConfirmed && <Tag icon="help-circle-outline" label={t('unconfirmed')} />}
    </>
  );
}

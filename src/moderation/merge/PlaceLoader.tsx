import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceNotFound } from '@/place-form/components/PlaceNotFound';
import { usePlace } from '@/places/hooks/usePlace';
import type { PlaceDetail } from '@/places/types';
import { ContentState, StackScreen } from '@/ui';

type Props = { placeId: string; children(place: PlaceDetail): ReactNode };

/** Renders `children` with the full place, and until then a screen that says why it is missing. */
export function PlaceLoader({ placeId, children }: Props) {
  const { t } = useTranslation('moderation');
  const view = usePlace(placeId);
  if (view.status === 'data') return children(view.place);
  const status = view.status === 'partial' ? view.reason : view.status;
  return (
    <StackScreen title={t('merge.title')} fallbackHref="/moderation">
      {status === 'notFound' ? (
        <PlaceNotFound />
      ) : (
        <ContentState status={status} offlineMessage={t('offline')} onRetry={view.refetch} />
      )}
    </StackScreen>
  );
}

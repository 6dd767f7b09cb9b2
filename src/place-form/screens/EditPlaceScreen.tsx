import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberGate } from '@/auth/components/MemberGate';
import { EditPlaceForm } from '@/place-form/components/EditPlaceForm';
import { PlaceNotFound } from '@/place-form/components/PlaceNotFound';
import { STEPS } from '@/place-form/steps';
import { usePlace } from '@/places/hooks/usePlace';
import { createPlaceWrite } from '@/places/writes';
import { getQueuedWrites } from '@/sync/hooks/useQueue';
import { ContentState, SkeletonCards, StackScreen } from '@/ui';

type Params = { placeId: string; entryId?: string; step?: string };

export function EditPlaceScreen() {
  const { t } = useTranslation('placeForm');
  return (
    <MemberGate title={t('edit.title')}>
      <EditPlaceLoader />
    </MemberGate>
  );
}

function EditPlaceLoader() {
  const { t } = useTranslation('placeForm');
  const { placeId, entryId, step } = useLocalSearchParams<Params>();
  const view = usePlace(placeId);
  const [isUnsent] = useState(() =>
    getQueuedWrites(createPlaceWrite).some(
      ({ id, mayBeCommitted }) => id === placeId && !mayBeCommitted,
    ),
  );

  if (isUnsent) return <Redirect href={`/places/new?entryId=${placeId}`} />;
  if (view.status === 'data') {
    const initialStep = STEPS.find((knownStep) => knownStep === step) ?? 'details';
    return <EditPlaceForm place={view.place} entryId={entryId} initialStep={initialStep} />;
  }
  const status = view.status === 'partial' ? view.reason : view.status;
  return (
    <StackScreen title={t('edit.title')} subtitle={view.place?.name}>
      <ContentState
        status={status === 'notFound' ? 'empty' : status}
        skeleton={<SkeletonCards />}
        empty={<PlaceNotFound />}
        offlineMessage={t('edit.offline')}
        onRetry={view.refetch}
      />
    </StackScreen>
  );
}

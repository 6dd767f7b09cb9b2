import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getCodeMessage } from '@/api/errorMessages';
import { EmptyState } from '@/ui';

export function PlaceNotFound() {
  const { t } = useTranslation(['placeForm', 'common']);
  return (
    <EmptyState
      icon="map-marker-off-outline"
      title={t('notFound')}
      message={getCodeMessage('place_not_found')}
      action={{ label: t('common:notFound.action'), onPress: () => router.dismissTo('/') }}
    />
  );
}

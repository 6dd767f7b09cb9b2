import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MemberGate } from '@/auth/components/MemberGate';
import { usePlace } from '@/places/hooks/usePlace';
import { ReviewForm } from '@/reviews/components/ReviewForm';

export function ReviewScreen() {
  const { t } = useTranslation('reviews');
  const { placeId, entryId } = useLocalSearchParams<{ placeId: string; entryId?: string }>();
  const { place } = usePlace(placeId);
  return (
    <MemberGate title={t('form.title')}>
      <ReviewForm placeId={place?.id ?? placeId} placeName={place?.name} entryId={entryId} />
    </MemberGate>
  );
}

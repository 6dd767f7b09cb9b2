import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ModeratorGate } from '@/moderation/components/ModeratorGate';
import { CandidatePicker } from '@/moderation/merge/CandidatePicker';
import { MergeReview } from '@/moderation/merge/MergeReview';
import { PlaceLoader } from '@/moderation/merge/PlaceLoader';

/** Two steps: choose the other place, then compare the two and merge them. */
export function MergeScreen() {
  const { t } = useTranslation('moderation');
  const { placeId } = useLocalSearchParams<{ placeId: string }>();
  const [otherPlaceId, setOtherPlaceId] = useState<string>();
  return (
    <ModeratorGate title={t('merge.title')}>
      <PlaceLoader placeId={placeId}>
        {(place) =>
          otherPlaceId ? (
            <PlaceLoader placeId={otherPlaceId}>
              {(otherPlace) => (
                <MergeReview
                  places={[otherPlace, place]}
                  onChooseAnother={() => setOtherPlaceId(undefined)}
                />
              )}
            </PlaceLoader>
          ) : (
            <CandidatePicker place={place} onSelect={setOtherPlaceId} />
          )
        }
      </PlaceLoader>
    </ModeratorGate>
  );
}

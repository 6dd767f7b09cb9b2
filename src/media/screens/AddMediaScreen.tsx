import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MemberGate } from '@/auth/components/MemberGate';
import { MediaForm } from '@/media/components/MediaForm';
import type { MediaKind } from '@/media/types';
import { usePlace } from '@/places/hooks/usePlace';

export function AddMediaScreen({ kind }: { kind: MediaKind }) {
  const { t } = useTranslation('media');
  const { placeId, entryId } = useLocalSearchParams<{ placeId: string; entryId?: string }>();
  const { place } = usePlace(placeId);
  return (
    <MemberGate title={t(`form.${kind}.title`)}>
      <MediaForm
        kind={kind}
        placeId={place?.id ?? placeId}
        placeName={place?.name}
        entryId={entryId}
      />
    </MemberGate>
  );
}

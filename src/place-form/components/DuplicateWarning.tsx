import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getDistanceMeters, type Position } from '@/geo';
import type { PlaceSummary } from '@/places/types';
import { Banner } from '@/ui';

const DISTANCE_STEP_M = 10;

interface DuplicateWarningProps {
  duplicate: PlaceSummary;
  position: Position;
}

export function DuplicateWarning({ duplicate, position }: DuplicateWarningProps) {
  const { t } = useTranslation('placeForm');
  const distanceSteps = Math.round(getDistanceMeters(position, duplicate) / DISTANCE_STEP_M);
  const distance = Math.max(distanceSteps, 1) * DISTANCE_STEP_M;
  return (
    <View role="alert">
      <Banner
        tone="caution"
        icon="map-marker-multiple-outline"
        title={t(`duplicate.title.${duplicate.type}`)}
        message={t('duplicate.message', { name: duplicate.name, distance })}
      />
    </View>
  );
}

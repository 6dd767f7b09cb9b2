import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDistanceMeters, type Position } from '@/geo';
import type { PlaceSummary } from '@/places/types';
import { Banner, Button, spacing } from '@/ui';

const DISTANCE_STEP_M = 10;

interface DuplicateWarningProps {
  duplicate: PlaceSummary;
  position: Position;
  acceptLabel: string;
  onOpenExisting: () => void;
  onAccept: () => void;
}

export function DuplicateWarning({
  duplicate,
  position,
  acceptLabel,
  onOpenExisting,
  onAccept,
}: DuplicateWarningProps) {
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
      >
        <View style={styles.actions}>
          <Button size="small" label={t('duplicate.openExisting')} onPress={onOpenExisting} />
          <Button size="small" variant="neutral" label={acceptLabel} onPress={onAccept} />
        </View>
      </Banner>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: spacing.xs },
});

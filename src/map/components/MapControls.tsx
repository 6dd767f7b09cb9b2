import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isWithinBounds } from '@/geo';
import { LayersSheet } from '@/map/components/LayersSheet';
import { openAddPlace } from '@/map/navigation';
import type { MapArea } from '@/nearby/origin';
import { boatState } from '@/places/boat/store';
import { FloatingButton, spacing } from '@/ui';

interface MapControlsProps {
  area: MapArea;
  /** The height of the panel below the controls. */
  bottom: number;
  isAwaitingFix: boolean;
  onLocate(): void;
}

export function MapControls({ area, bottom, isAwaitingFix, onLocate }: MapControlsProps) {
  const { t } = useTranslation('map');
  const [isLayersOpen, setIsLayersOpen] = useState(false);

  function addPlace(): void {
    const boat = boatState.position;
    const isBoatInView = boat && area.bounds && isWithinBounds(boat, area.bounds);
    openAddPlace(isBoatInView ? boat : area.center);
  }

  return (
    <>
      <View style={[styles.column, { bottom: bottom + spacing.xl }]}>
        <FloatingButton
          icon="layers-outline"
          label={t('controls.layers')}
          onPress={() => setIsLayersOpen(true)}
        />
        <FloatingButton
          icon="near-me"
          color="accent"
          label={t('controls.locate')}
          isLoading={isAwaitingFix}
          onPress={onLocate}
        />
        <FloatingButton
          icon="plus"
          variant="accent"
          label={t('controls.addPlace')}
          onPress={addPlace}
        />
      </View>
      <LayersSheet
        bounds={area.bounds}
        isOpen={isLayersOpen}
        onClose={() => setIsLayersOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  column: { position: 'absolute', right: spacing.lg, gap: spacing.md, pointerEvents: 'box-none' },
});

import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Bounds } from '@/geo';
import { MapStylePicker } from '@/map/components/MapStylePicker';
import { SaveAreaSheet } from '@/saved-areas/components/SaveAreaSheet';
import { Button, runAfterModalDismissal, Separator, Sheet, spacing, Text } from '@/ui';

type FollowUp = 'saveArea' | 'savedAreas';

interface LayersSheetProps {
  /** Undefined until the map has loaded. */
  bounds?: Bounds;
  isOpen: boolean;
  onClose(): void;
}

/** The map style, and the way to the saved areas. */
export function LayersSheet({ bounds, isOpen, onClose }: LayersSheetProps) {
  const { t } = useTranslation('map');
  // iOS presents one modal at a time, so a follow-up starts only after this sheet has closed.
  const [followUp, setFollowUp] = useState<FollowUp | null>(null);
  const [isSaveAreaOpen, setIsSaveAreaOpen] = useState(false);

  function handleClose(): void {
    onClose();
    setFollowUp(null);
    if (followUp === 'saveArea') runAfterModalDismissal(() => setIsSaveAreaOpen(true));
    if (followUp === 'savedAreas') router.push('/saved-areas');
  }

  return (
    <>
      <Sheet
        isOpen={isOpen && followUp === null}
        onClose={handleClose}
        isDimmed={false}
        title={t('layers.title')}
      >
        <MapStylePicker />
        <Separator />
        <View>
          <Text role="heading" variant="rowTitle">
            {t('layers.offlineTitle')}
          </Text>
          <Text variant="detail" color="textSecondary">
            {t('layers.offlineMessage')}
          </Text>
        </View>
        <View style={styles.actions}>
          <Button
            icon="download"
            label={t('layers.saveArea')}
            isDisabled={!bounds}
            onPress={() => setFollowUp('saveArea')}
          />
          <Button
            variant="plain"
            size="small"
            label={t('layers.savedAreas')}
            onPress={() => setFollowUp('savedAreas')}
          />
        </View>
      </Sheet>
      {bounds && (
        <SaveAreaSheet
          bounds={bounds}
          isOpen={isSaveAreaOpen}
          onClose={() => setIsSaveAreaOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.xs } });

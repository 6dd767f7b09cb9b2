import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getAdapters } from '@/platform/adapters';
import { deleteArea, refreshArea } from '@/saved-areas/actions';
import { AreaStatus } from '@/saved-areas/components/AreaStatus';
import { AreaSummary } from '@/saved-areas/components/AreaSummary';
import type { SavedArea } from '@/saved-areas/store';
import { Button, Card, IconButton, showToast } from '@/ui';

export function AreaCard({ area }: { area: SavedArea }) {
  const { t } = useTranslation(['savedAreas', 'common']);
  const [isDeleting, setIsDeleting] = useState(false);

  function showOnMap() {
    const { west, south, east, north } = area.bounds;
    router.dismissTo(`/?bounds=${[west, south, east, north].join(',')}`);
  }

  async function confirmDeletion() {
    const isConfirmed = await getAdapters().confirm({
      title: t('delete.title', { name: area.name }),
      message: t('delete.message'),
      confirmLabel: t('common:actions.delete'),
      cancelLabel: t('common:actions.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsDeleting(true);
    await deleteArea(area.id).catch(() => showToast(t('delete.failed'), { tone: 'error' }));
    setIsDeleting(false);
  }

  return (
    <Card aria-label={area.name}>
      <AreaSummary area={area} />
      <AreaStatus area={area} />
      <View style={styles.actions}>
        <Button
          size="small"
          variant="tint"
          icon="map-outline"
          label={t('showOnMap')}
          onPress={showOnMap}
        />
        <View style={styles.iconButtons}>
          <IconButton
            icon="refresh"
            color="accent"
            label={t('refresh')}
            isDisabled={area.requestedAt !== null || isDeleting}
            onPress={() => refreshArea(area)}
          />
          <IconButton
            icon="trash-can-outline"
            color="textSecondary"
            label={t('delete.label', { name: area.name })}
            isDisabled={isDeleting}
            onPress={confirmDeletion}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  iconButtons: { flexDirection: 'row', marginLeft: 'auto' },
});

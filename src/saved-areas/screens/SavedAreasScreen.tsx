import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AreaCard } from '@/saved-areas/components/AreaCard';
import { useSavedAreas } from '@/saved-areas/store';
import { EmptyState, StackScreen, Text } from '@/ui';

export function SavedAreasScreen() {
  const { t } = useTranslation('savedAreas');
  const areas = useSavedAreas();
  return (
    <StackScreen title={t('title')} fallbackHref="/profile">
      {areas.length === 0 ? (
        <EmptyState
          icon="cloud-download-outline"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('empty.action'), onPress: () => router.dismissTo('/') }}
        />
      ) : (
        <>
          {areas.map((area) => (
            <AreaCard key={area.id} area={area} />
          ))}
          <Text variant="caption" color="textSecondary" align="center">
            {t('footer')}
          </Text>
        </>
      )}
    </StackScreen>
  );
}

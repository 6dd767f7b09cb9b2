import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, TabScreen } from '@/ui';

export default function ProfileRoute() {
  const { t } = useTranslation(['common', 'settings', 'credits']);
  return (
    <TabScreen title={t('tabs.profile')}>
      <ListGroup>
        <ListRow
          icon="cog-outline"
          title={t('settings:title')}
          onPress={() => router.push('/settings')}
        />
        <ListRow
          icon="map-legend"
          title={t('credits:title')}
          onPress={() => router.push('/credits')}
        />
      </ListGroup>
    </TabScreen>
  );
}

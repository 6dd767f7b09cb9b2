import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/ui';

export default function MapRoute() {
  const { t } = useTranslation();
  return <TabScreen title={t('tabs.map')}>{null}</TabScreen>;
}

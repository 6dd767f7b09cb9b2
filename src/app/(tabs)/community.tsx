import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/ui';

export default function CommunityRoute() {
  const { t } = useTranslation();
  return <TabScreen title={t('tabs.community')}>{null}</TabScreen>;
}

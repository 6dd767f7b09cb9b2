import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/ui';

export default function FavouritesRoute() {
  const { t } = useTranslation();
  return <TabScreen title={t('tabs.favourites')}>{null}</TabScreen>;
}

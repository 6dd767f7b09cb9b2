import { useTranslation } from 'react-i18next';

import { Banner } from '@/ui';

export function NavigationNotice() {
  const { t } = useTranslation('notice');
  return <Banner tone="caution" title={t('navigation.title')} message={t('navigation.message')} />;
}

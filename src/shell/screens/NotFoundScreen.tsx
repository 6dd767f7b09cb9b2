import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FullScreenMessage } from '@/shell/components/FullScreenMessage';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <FullScreenMessage
      icon="compass-outline"
      title={t('notFound.title')}
      message={t('notFound.message')}
      action={{ label: t('notFound.action'), onPress: () => router.dismissTo('/') }}
    />
  );
}

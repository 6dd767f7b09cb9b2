import { useTranslation } from 'react-i18next';

import type { PickFailure } from '@/media/pickPhoto';
import { getAdapters } from '@/platform/adapters';
import { Banner } from '@/ui';

export function PickFailureBanner({ failure }: { failure: PickFailure }) {
  const { t } = useTranslation(['media', 'common']);
  const isDenied = failure === 'cameraDenied' || failure === 'galleryDenied';
  const settingsAction = {
    label: t('common:actions.openSettings'),
    onPress: () => void getAdapters().openSettings(),
  };
  return (
    <Banner
      tone={isDenied ? 'caution' : 'danger'}
      message={t(`pickFailures.${failure}`)}
      action={isDenied ? settingsAction : undefined}
    />
  );
}

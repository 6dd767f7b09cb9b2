import { useTranslation } from 'react-i18next';

import { type Fact, getFactIcon, getFactLabel } from '@/places/facts';
import { Tag } from '@/ui';

export function FactTag({ fact }: { fact: Fact }) {
  return <Tag icon={getFactIcon(fact)} label={getFactLabel(fact)} />;
}

/** Renders nothing for a count of 0. */
export function WarningCountTag({ count }: { count: number }) {
  const { t } = useTranslation('places');
  return count > 0 ? <Tag tone="danger" icon="alert" label={t('warningCount', { count })} /> : null;
}

export function PendingPlaceTag() {
  const { t } = useTranslation('places');
  return <Tag tone="caution" icon="clock-outline" label={t('pending')} />;
}

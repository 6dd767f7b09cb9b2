import { useTranslation } from 'react-i18next';

import type { WarningCategory } from '@/media/types';
import { Banner } from '@/ui';

export function UnderReviewNotices({ categories }: { categories: WarningCategory[] }) {
  const { t } = useTranslation('media');
  return categories.map((category) => (
    <Banner key={category} tone="caution" message={t(`warnings.underReview.${category}`)} />
  ));
}

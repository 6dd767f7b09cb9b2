import { useTranslation } from 'react-i18next';

import { MAX_TITLE_LENGTH } from '@/community/validation';
import { SearchField } from '@/ui';

export function ThreadSearchField(props: { value: string; onChangeText: (text: string) => void }) {
  const { t } = useTranslation('community');
  return <SearchField {...props} placeholder={t('forum.search')} maxLength={MAX_TITLE_LENGTH} />;
}

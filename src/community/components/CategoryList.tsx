import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Category } from '@/community/types';
import { formatCount } from '@/i18n/format';
import { type IconName, ListGroup, ListRow, Section } from '@/ui';

const CATEGORY_ICONS: Partial<Record<string, IconName>> = {
  anchoring: 'anchor',
  passages: 'compass-outline',
  formalities: 'passport',
  maintenance: 'wrench-outline',
  'life-aboard': 'sail-boat',
  crew: 'account-multiple-outline',
};

export function CategoryList({ categories }: { categories: Category[] }) {
  const { t } = useTranslation('community', { keyPrefix: 'forum' });
  return (
    <Section title={t('categories')}>
      <ListGroup>
        {categories.map(({ id, name, description, threadCount }) => (
          <ListRow
            key={id}
            icon={CATEGORY_ICONS[id] ?? 'forum-outline'}
            title={name}
            subtitle={description}
            value={threadCount > 0 ? formatCount(threadCount) : undefined}
            onPress={() => router.push(`/forum/${id}`)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

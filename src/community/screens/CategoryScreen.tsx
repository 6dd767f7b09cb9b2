import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ThreadList } from '@/community/components/ThreadList';
import { ThreadSearchField } from '@/community/components/ThreadSearchField';
import { UnavailableScreen } from '@/community/components/UnavailableScreen';
import { getContentStatus } from '@/api/queryView';
import { openThreadForm } from '@/community/openThreadForm';
import { categoriesQuery } from '@/community/queries';
import { IconButton, StackScreen } from '@/ui';

export function CategoryScreen() {
  const { t } = useTranslation('community', { keyPrefix: 'forum' });
  const params = useLocalSearchParams<{ category: string }>();
  const [searchText, setSearchText] = useState('');
  const query = useQuery(categoriesQuery);
  const category = query.data?.find(({ id }) => id === params.category);

  if (!category) {
    return (
      <UnavailableScreen
        title={t('title')}
        status={getContentStatus(query, true)}
        notFoundTitle={t('notFoundTitle')}
        onRetry={query.refetch}
      />
    );
  }
  return (
    <StackScreen
      title={category.name}
      fallbackHref="/community"
      isScrollable={false}
      trailing={
        <IconButton
          icon="square-edit-outline"
          color="accent"
          label={t('newThread')}
          onPress={() => openThreadForm(category.id)}
        />
      }
      header={<ThreadSearchField value={searchText} onChangeText={setSearchText} />}
    >
      <ThreadList category={category.id} searchText={searchText} />
    </StackScreen>
  );
}

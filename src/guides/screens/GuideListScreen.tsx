import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { getContentStatus } from '@/api/queryView';
import { CountryBadge } from '@/guides/components/CountryBadge';
import { useGuides } from '@/guides/queries';
import { searchGuides } from '@/guides/searchGuides';
import type { Guide } from '@/guides/types';
import { joinDetails } from '@/i18n/format';
import {
  ContentState,
  EmptyState,
  ListGroup,
  ListRow,
  SearchField,
  Section,
  StackScreen,
  StoredDataNotice,
} from '@/ui';

const SEAS = ['mediterranean', 'caribbean'] as const;

function GuideRow({ guide }: { guide: Guide }) {
  const { t } = useTranslation('guides');
  const verifiedTopics = guide.sections
    .filter(({ key, hasVerifiedFacts }) => hasVerifiedFacts && key !== 'emergency')
    .map(({ key }) => t(`coverage.${key}`));
  return (
    <ListRow
      title={guide.name}
      subtitle={joinDetails(verifiedTopics) || t('coverage.emergency')}
      leading={<CountryBadge countryCode={guide.countryCode} />}
      onPress={() => router.push(`/guides/${guide.countryCode}`)}
    />
  );
}

export function GuideListScreen() {
  const { t } = useTranslation('guides');
  const [searchText, setSearchText] = useState('');
  const isOnline = useIsOnline();
  const query = useGuides();
  const matches = searchGuides(query.data ?? [], searchText);

  return (
    <StackScreen
      title={t('title')}
      fallbackHref="/community"
      onRefresh={query.refetch}
      header={
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('searchPlaceholder')}
        />
      }
    >
      <ContentState
        status={getContentStatus(query, matches.length === 0)}
        offlineMessage={t('offlineMessage')}
        onRetry={query.refetch}
        empty={
          <EmptyState
            icon="book-search-outline"
            title={t(searchText ? 'noMatchTitle' : 'emptyTitle')}
            message={t(searchText ? 'noMatchMessage' : 'emptyMessage')}
          />
        }
      >
        {!isOnline && <StoredDataNotice updatedAt={query.dataUpdatedAt} />}
        {SEAS.filter((sea) => matches.some((guide) => guide.sea === sea)).map((sea) => (
          <Section key={sea} title={t(`seas.${sea}`)}>
            <ListGroup>
              {matches
                .filter((guide) => guide.sea === sea)
                .map((guide) => (
                  <GuideRow key={guide.countryCode} guide={guide} />
                ))}
            </ListGroup>
          </Section>
        ))}
      </ContentState>
    </StackScreen>
  );
}

import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { GroupRow } from '@/community/components/GroupRow';
import { getContentStatus } from '@/api/queryView';
import type { Group } from '@/community/types';
import {
  ContentState,
  EmptyState,
  IconDisc,
  ListGroup,
  ListRow,
  Section,
  StoredDataNotice,
} from '@/ui';

export function GroupDirectory({ query }: { query: UseQueryResult<Group[]> }) {
  const { t } = useTranslation('community');
  const isOnline = useIsOnline();
  const groups = query.data ?? [];
  const regions = [...new Set(groups.map(({ region }) => region))];

  return (
    <>
      <ListGroup>
        <ListRow
          leading={
            <IconDisc
              icon="book-open-variant"
              size={36}
              color="onAccent"
              backgroundColor="accent"
            />
          }
          title={t('guides.title')}
          subtitle={t('guides.subtitle')}
          onPress={() => router.push('/guides')}
        />
      </ListGroup>
      <ContentState
        status={getContentStatus(query, groups.length === 0)}
        onRetry={query.refetch}
        empty={
          <EmptyState
            icon="account-group-outline"
            title={t('groups.emptyTitle')}
            message={t('groups.emptyMessage')}
          />
        }
      >
        {!isOnline && <StoredDataNotice updatedAt={query.dataUpdatedAt} />}
        {regions.map((region) => (
          <Section key={region} title={region}>
            <ListGroup>
              {groups
                .filter((group) => group.region === region)
                .map((group) => (
                  <GroupRow key={group.id} group={group} />
                ))}
            </ListGroup>
          </Section>
        ))}
      </ContentState>
    </>
  );
}

import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getContentStatus } from '@/api/queryView';
import type { Schemas } from '@/api/types';
import { MemberAvatar } from '@/auth/components/MemberAvatar';
import { reinstateMember } from '@/moderation/actions';
import { ActionButton } from '@/moderation/components/ActionButton';
import { suspensionsQueryOptions } from '@/moderation/queries';
import { ContentState, EmptyState, ListGroupItem, ListRow, PagedList } from '@/ui';

export function SuspensionList() {
  const { t } = useTranslation('moderation');
  const query = useQuery(suspensionsQueryOptions);
  const members = query.data?.items ?? [];
  return (
    <PagedList
      data={members}
      keyExtractor={(member) => String(member.id)}
      renderItem={({ item, index }) => (
        <ListGroupItem isFirst={index === 0} isLast={index === members.length - 1}>
          <SuspensionRow key={item.id} member={item} />
        </ListGroupItem>
      )}
      onRefresh={query.refetch}
      ListEmptyComponent={
        <ContentState
          status={getContentStatus(query, true)}
          offlineMessage={t('offline')}
          onRetry={query.refetch}
          empty={
            <EmptyState
              icon="account-check-outline"
              title={t('suspensions.emptyTitle')}
              message={t('suspensions.emptyMessage')}
            />
          }
        />
      }
    />
  );
}

function SuspensionRow({ member }: { member: Schemas['Author'] }) {
  const { t } = useTranslation('moderation');
  const { id, displayName: name, boatName } = member;
  return (
    <ListRow
      title={name}
      subtitle={boatName}
      leading={<MemberAvatar member={member} />}
      action={
        id && (
          <ActionButton
            variant="tint"
            size="small"
            label={t('suspensions.reinstate')}
            aria-label={t('suspensions.reinstateLabel', { name })}
            action={() => reinstateMember(id, name)}
          />
        )
      }
    />
  );
}

import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { getErrorMessage } from '@/api/errorMessages';
import { getContentStatus } from '@/api/queryView';
import type { Schemas } from '@/api/types';
import { MemberGate } from '@/auth/components/MemberGate';
import { unblockMember } from '@/profile/actions';
import { MemberAvatar } from '@/auth/components/MemberAvatar';
import { blocksQueryOptions } from '@/profile/queries';
import {
  Button,
  ContentState,
  EmptyState,
  ListGroup,
  ListRow,
  showToast,
  StackScreen,
  StoredDataNotice,
  Text,
} from '@/ui';

export function BlockedMembersScreen() {
  const { t } = useTranslation('profile');
  return (
    <MemberGate title={t('links.blocks')}>
      <StackScreen title={t('links.blocks')} fallbackHref="/profile">
        <BlockList />
      </StackScreen>
    </MemberGate>
  );
}

function BlockList() {
  const { t } = useTranslation('profile');
  const isOnline = useIsOnline();
  const query = useQuery(blocksQueryOptions);
  const members = query.data?.items ?? [];
  return (
    <ContentState
      status={getContentStatus(query, members.length === 0)}
      onRetry={query.refetch}
      empty={
        <EmptyState
          icon="account-cancel-outline"
          title={t('blocks.emptyTitle')}
          message={t('blocks.emptyMessage')}
        />
      }
    >
      {!isOnline && <StoredDataNotice updatedAt={query.dataUpdatedAt} />}
      <ListGroup>
        {members.map(
          (member) => member.id && <BlockRow key={member.id} userId={member.id} member={member} />,
        )}
      </ListGroup>
      <Text variant="caption" color="textSecondary">
        {t('blocks.hint')}
      </Text>
    </ContentState>
  );
}

function BlockRow({ userId, member }: { userId: string; member: Schemas['Author'] }) {
  const { t } = useTranslation('profile');
  const name = member.displayName;
  const { mutate, isPending } = useMutation({
    mutationFn: () => unblockMember(userId),
    networkMode: 'always',
    onSuccess: () => showToast(t('blocks.done', { name }), { tone: 'success' }),
    onError: (error) => showToast(getErrorMessage(error), { tone: 'error' }),
  });
  return (
    <ListRow
      title={name}
      subtitle={member.boatName}
      leading={<MemberAvatar member={member} />}
      action={
        <Button
          variant="tint"
          size="small"
          label={t('blocks.unblock')}
          aria-label={t('blocks.unblockLabel', { name })}
          isLoading={isPending}
          onPress={mutate}
        />
      }
    />
  );
}

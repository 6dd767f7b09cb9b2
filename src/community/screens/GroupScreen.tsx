import type { FlashListRef } from '@shopify/flash-list';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionUser } from '@/api/session';
import { useEventStream } from '@/api/useEventStream';
import { refetchPosts } from '@/community/cache';
import { CursorList, type Row } from '@/community/components/CursorList';
import { GroupRow } from '@/community/components/GroupRow';
import { PostCard } from '@/community/components/PostCard';
import { PostComposer } from '@/community/components/PostComposer';
import { UnavailableScreen } from '@/community/components/UnavailableScreen';
import { getContentStatus } from '@/api/queryView';
import { useMembership } from '@/community/hooks/useMembership';
import { usePendingPostRows } from '@/community/hooks/usePendingPostRows';
import { createPostsQuery, groupsQuery } from '@/community/queries';
import type { Group, PostParent } from '@/community/types';
import { BottomBar, Button, EmptyState, ListGroup, LiveTag, StackScreen } from '@/ui';

function GroupFeed({ group }: { group: Group }) {
  const { t } = useTranslation('community', { keyPrefix: 'feed' });
  const listRef = useRef<FlashListRef<Row>>(null);
  const user = useSessionUser();
  const membership = useMembership(group);
  const parent: PostParent = { parentType: 'group', parentId: group.id };
  const query = useInfiniteQuery(createPostsQuery(parent, 'newest'));
  const pendingRows = usePendingPostRows(parent);
  const { isLive } = useEventStream(`/groups/${group.id}/stream`, () => refetchPosts(parent));

  return (
    <StackScreen
      title={group.name}
      subtitle={group.region}
      fallbackHref="/community"
      isScrollable={false}
      trailing={isLive && <LiveTag />}
      footer={
        user && !membership.isMember ? (
          <BottomBar>
            <Button label={t('join')} onPress={membership.joinGroup} />
          </BottomBar>
        ) : (
          <PostComposer
            parent={parent}
            parentName={group.name}
            membershipEntryId={membership.entryId}
            onQueued={() => listRef.current?.scrollToTop({ animated: true })}
          />
        )
      }
    >
      <CursorList
        ref={listRef}
        query={query}
        renderItem={(post) => <PostCard parent={parent} post={post} />}
        pendingRows={pendingRows}
        header={
          <ListGroup>
            <GroupRow group={group} variant="summary" />
          </ListGroup>
        }
        empty={
          <EmptyState icon="bullhorn-outline" title={t('emptyTitle')} message={t('emptyMessage')} />
        }
      />
    </StackScreen>
  );
}

export function GroupScreen() {
  const { t } = useTranslation('community', { keyPrefix: 'feed' });
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  const query = useQuery(groupsQuery);
  const group = query.data?.find(({ id }) => id === groupId);

  return group ? (
    <GroupFeed key={group.id} group={group} />
  ) : (
    <UnavailableScreen
      title={t('title')}
      status={getContentStatus(query, true)}
      notFoundTitle={t('notFoundTitle')}
      onRetry={query.refetch}
    />
  );
}

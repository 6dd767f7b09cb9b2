import type { FlashListRef } from '@shopify/flash-list';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { CursorList, type Row } from '@/community/components/CursorList';
import { MessageCard } from '@/community/components/MessageCard';
import { PostCard } from '@/community/components/PostCard';
import { PostComposer } from '@/community/components/PostComposer';
import { deleteThread } from '@/community/deletion';
import { usePendingPostRows } from '@/community/hooks/usePendingPostRows';
import { categoriesQuery, createPostsQuery } from '@/community/queries';
import type { PostOrder, PostParent, Thread } from '@/community/types';
import { ContentMenu } from '@/reports/components/ContentMenu';
import { Button, EmptyState, goBack, layoutStyles, spacing, StackScreen, Text } from '@/ui';

interface SentThreadProps {
  thread: Thread;
  draftId: string;
  refetchThread: () => Promise<unknown>;
}

export function SentThread({ thread, draftId, refetchThread }: SentThreadProps) {
  const { t } = useTranslation('community', { keyPrefix: 'thread' });
  const listRef = useRef<FlashListRef<Row>>(null);
  const [order, setOrder] = useState<PostOrder>('oldest');
  const isOnline = useIsOnline();
  const parent: PostParent = { parentType: 'thread', parentId: thread.id };
  const query = useInfiniteQuery(createPostsQuery(parent, order));
  const pendingRows = usePendingPostRows(parent);
  const category = useQuery(categoriesQuery).data?.find(({ id }) => id === thread.category);
  const categoryHref = `/forum/${thread.category}`;

  function scrollToNewReply() {
    if (order === 'newest')
      requestAnimationFrame(() => listRef.current?.scrollToTop({ animated: true }));
    // The reply would otherwise be behind pages that are not loaded.
    else if (query.hasNextPage && isOnline) setOrder('newest');
    else requestAnimationFrame(() => listRef.current?.scrollToEnd({ animated: true }));
  }

  async function deleteAndLeave() {
    await deleteThread(thread.id);
    goBack(categoryHref);
  }

  const header = (
    <>
      <MessageCard
        author={thread.author}
        createdAt={thread.createdAt}
        title={thread.title}
        text={thread.text}
        menu={
          <ContentMenu
            targetType="thread"
            targetId={thread.id}
            author={thread.author}
            onDelete={deleteAndLeave}
          />
        }
      />
      {thread.replyCount > 0 && (
        <View style={[layoutStyles.row, styles.repliesHeader]}>
          <Text role="heading" variant="label" color="textSecondary" style={layoutStyles.fill}>
            {t('replyCount', { count: thread.replyCount })}
          </Text>
          <Button
            label={t(`order.${order}`)}
            icon="swap-vertical"
            variant="plain"
            size="small"
            onPress={() => setOrder(order === 'oldest' ? 'newest' : 'oldest')}
          />
        </View>
      )}
    </>
  );

  return (
    <StackScreen
      title={category?.name ?? t('title')}
      fallbackHref={categoryHref}
      isScrollable={false}
      footer={
        <PostComposer
          parent={parent}
          parentName={thread.title}
          draftId={draftId}
          onQueued={scrollToNewReply}
        />
      }
    >
      <CursorList
        // Remounting returns to the top, where the new order starts.
        key={order}
        ref={listRef}
        query={query}
        renderItem={(post) => <PostCard parent={parent} post={post} />}
        pendingRows={pendingRows}
        isNewestFirst={order === 'newest'}
        header={header}
        onRefresh={() => Promise.all([query.refetch(), refetchThread()])}
        empty={
          <EmptyState
            icon="message-outline"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            isCompact
          />
        }
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ repliesHeader: { marginVertical: -spacing.sm } });

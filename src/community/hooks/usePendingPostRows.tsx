import type { Row } from '@/community/components/CursorList';
import { PendingMessageCard } from '@/community/components/PendingMessageCard';
import type { PostParent } from '@/community/types';
import { postWrite } from '@/community/writes';
import { useQueuedWrites } from '@/sync/hooks/useQueue';

export function usePendingPostRows({ parentType, parentId }: PostParent): Row[] {
  return useQueuedWrites(postWrite)
    .filter(({ payload }) => payload.parentType === parentType && payload.parentId === parentId)
    .map((entry) => ({ key: entry.id, element: <PendingMessageCard entry={entry} /> }));
}

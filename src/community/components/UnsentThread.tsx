import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { PendingMessageCard } from '@/community/components/PendingMessageCard';
import { PostComposer } from '@/community/components/PostComposer';
import { usePendingPostRows } from '@/community/hooks/usePendingPostRows';
import type { PostParent } from '@/community/types';
import type { QueueEntry } from '@/sync/entries';
import { StackScreen } from '@/ui';

export function UnsentThread({ entry }: { entry: QueueEntry<{ title: string; text: string }> }) {
  const { t } = useTranslation('community');
  const parent: PostParent = { parentType: 'thread', parentId: entry.id };
  const pendingRows = usePendingPostRows(parent);
  return (
    <StackScreen
      title={t('thread.title')}
      fallbackHref="/community"
      footer={<PostComposer parent={parent} parentName={entry.payload.title} />}
    >
      <PendingMessageCard entry={entry} />
      {pendingRows.map(({ key, element }) => (
        <Fragment key={key}>{element}</Fragment>
      ))}
    </StackScreen>
  );
}

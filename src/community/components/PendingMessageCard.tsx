import { useTranslation } from 'react-i18next';

import { useSessionUser } from '@/api/session';
import { MessageCard } from '@/community/components/MessageCard';
import { EntryStatus } from '@/sync/components/EntryStatus';
import type { QueueEntry } from '@/sync/entries';

export function PendingMessageCard({
  entry,
}: {
  entry: QueueEntry<{ title?: string; text: string }>;
}) {
  const { t } = useTranslation('community');
  // An entry outlives its owner's expired session, which leaves no name to show.
  const author = useSessionUser() ?? {
    id: null,
    displayName: t('pending.you'),
    boatName: null,
    avatarUrl: null,
  };
  return (
    <MessageCard
      author={author}
      createdAt={entry.createdAt}
      title={entry.payload.title}
      text={entry.payload.text}
      status={<EntryStatus entry={entry} />}
    />
  );
}

import { MessageCard } from '@/community/components/MessageCard';
import { EntryStatus } from '@/sync/components/EntryStatus';
import type { QueueEntry } from '@/sync/entries';

export function PendingMessageCard({
  entry,
}: {
  entry: QueueEntry<{ title?: string; text: string }>;
}) {
  return (
    <MessageCard
      createdAt={entry.createdAt}
      title={entry.payload.title}
      text={entry.payload.text}
      status={<EntryStatus entry={entry} />}
    />
  );
}

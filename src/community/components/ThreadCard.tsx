import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Thread } from '@/community/types';
import { formatRelativeTime } from '@/i18n/dates';
import { joinDetails } from '@/i18n/format';
import { EntryStatus } from '@/sync/components/EntryStatus';
import type { QueueEntry } from '@/sync/entries';
import { Card, Icon, spacing, Text, Touchable } from '@/ui';

function ThreadPreview({ title, text }: { title: string; text: string }) {
  return (
    <View style={styles.preview}>
      <Text variant="rowTitle">{title}</Text>
      <Text variant="detail" color="textSecondary" numberOfLines={2}>
        {text}
      </Text>
    </View>
  );
}

export function ThreadCard({ thread }: { thread: Thread }) {
  const { t } = useTranslation('community');
  const color = thread.replyCount > 0 ? 'accent' : 'textSecondary';
  return (
    <Card onPress={() => router.push(`/threads/${thread.id}`)}>
      <ThreadPreview title={thread.title} text={thread.text} />
      <View style={styles.footer}>
        <Text variant="caption" color="textSecondary" style={styles.activity}>
          {joinDetails([
            thread.author.displayName,
            t('forum.lastActivity', { age: formatRelativeTime(thread.lastActivityAt) }),
          ])}
        </Text>
        <View style={styles.replies}>
          <Icon isInline name="message-outline" size={15} color={color} />
          <Text variant="caption" weight="semibold" color={color} isTabular>
            {t('thread.replyCount', { count: thread.replyCount })}
          </Text>
        </View>
      </View>
    </Card>
  );
}

export function PendingThreadCard({
  entry,
}: {
  entry: QueueEntry<{ title: string; text: string }>;
}) {
  return (
    <Card>
      <Touchable onPress={() => router.push(`/threads/${entry.id}`)}>
        <ThreadPreview title={entry.payload.title} text={entry.payload.text} />
      </Touchable>
      <EntryStatus entry={entry} />
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.xs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  activity: { flexShrink: 1 },
  replies: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});

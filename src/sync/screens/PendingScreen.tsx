import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { useSessionUser } from '@/api/session';
import { formatRelativeTime } from '@/i18n/dates';
import { EntryStatus } from '@/sync/components/EntryStatus';
import { getDefinition } from '@/sync/definitions';
import type { QueueEntry } from '@/sync/entries';
import { useOwnEntries } from '@/sync/hooks/useQueue';
import {
  Banner,
  Card,
  EmptyState,
  IconDisc,
  layoutStyles,
  PagedList,
  spacing,
  StackScreen,
  Text,
} from '@/ui';

export function PendingScreen(): ReactElement {
  const { t } = useTranslation('sync');
  const entries = useOwnEntries();
  return (
    <StackScreen title={t('title')} fallbackHref="/profile" isScrollable={false}>
      <PagedList
        data={entries}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => <EntryCard entry={item} />}
        gap={spacing.md}
        ListHeaderComponent={entries.some(({ failure }) => !failure) ? <PauseReason /> : null}
        ListEmptyComponent={
          <EmptyState
            icon="cloud-check-outline"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
      />
    </StackScreen>
  );
}

function PauseReason(): ReactElement | null {
  const { t } = useTranslation('sync');
  const isOnline = useIsOnline();
  const user = useSessionUser();
  if (isOnline && user?.isEmailVerified) return null;

  const action = user
    ? { label: t('paused.verify'), onPress: () => router.push('/verify-email') }
    : { label: t('paused.signIn'), onPress: () => router.push('/sign-in') };
  return (
    <View style={{ marginBottom: spacing.md }}>
      {isOnline ? (
        <Banner
          tone="caution"
          message={t(user ? 'paused.unverified' : 'paused.signedOut')}
          action={action}
        />
      ) : (
        <Banner tone="accent" icon="cloud-off-outline" message={t('paused.offline')} />
      )}
    </View>
  );
}

function EntryCard({ entry }: { entry: QueueEntry }): ReactElement {
  const { icon, title, text } = getDefinition(entry.kind).describe(entry.payload);
  return (
    <Card>
      <View style={[layoutStyles.row, { gap: spacing.md }]}>
        <IconDisc icon={icon} />
        <View style={layoutStyles.fill}>
          <Text variant="rowTitle">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {formatRelativeTime(entry.createdAt)}
          </Text>
        </View>
      </View>
      {text ? (
        <Text selectable numberOfLines={entry.failure ? undefined : 3}>
          {text}
        </Text>
      ) : null}
      <EntryStatus entry={entry} hasActions />
    </Card>
  );
}

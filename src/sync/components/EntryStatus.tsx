import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCodeMessage } from '@/api/errorMessages';
import { getAdapters } from '@/platform/adapters';
import { discardEntry, getDependentEntries, retryEntry } from '@/sync/actions';
import { getDefinition } from '@/sync/definitions';
import type { QueueEntry } from '@/sync/entries';
import { showUnsavedToast } from '@/sync/feedback';
import { useSendProgress } from '@/sync/hooks/useQueue';
import { Button, layoutStyles, ProgressBar, spacing, Tag, Text } from '@/ui';

type Props = {
  entry: QueueEntry;
  /** Without it, the actions appear only once the entry has failed. */
  hasActions?: boolean;
};

/** The status of a queue entry: waiting, sending, or failed with its reason and actions. */
export function EntryStatus({ entry, hasActions = false }: Props): ReactElement {
  const { t } = useTranslation('sync');
  const progress = useSendProgress(entry.id);

  if (progress !== undefined) {
    return getDefinition(entry.kind).isUpload ? (
      <ProgressBar progress={progress} label={t('status.uploadProgress')} />
    ) : (
      <Tag icon="cloud-upload-outline" label={t('status.sending')} tone="accent" />
    );
  }
  return (
    <View style={styles.container}>
      <WaitingOrFailedTag entry={entry} />
      {(hasActions || entry.failure) && <EntryActions entry={entry} />}
    </View>
  );
}

function WaitingOrFailedTag({ entry: { failure } }: { entry: QueueEntry }): ReactElement {
  const { t } = useTranslation('sync');
  if (!failure) return <Tag icon="clock-outline" label={t('status.waiting')} tone="caution" />;
  const reason = getCodeMessage(failure.fieldErrors[0]?.code ?? '', getCodeMessage(failure.code));
  if (failure.code === 'retries_exhausted') {
    return <Tag icon="alert-circle-outline" label={reason} tone="danger" />;
  }
  return (
    <>
      <Tag icon="alert-circle-outline" label={t('status.rejected')} tone="danger" />
      <Text variant="detail" color="danger">
        {reason}
      </Text>
    </>
  );
}

function EntryActions({ entry }: { entry: QueueEntry }): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const editHref = !entry.mayBeCommitted && getDefinition(entry.kind).getEditHref?.(entry);

  async function confirmDiscard(): Promise<void> {
    const count = getDependentEntries(entry).length;
    const isConfirmed = await getAdapters().confirm({
      title: t('discardTitle'),
      message: count > 0 ? t('discardDependents', { count }) : t('discardMessage'),
      confirmLabel: t('common:actions.discard'),
      cancelLabel: t('common:actions.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) await discardEntry(entry).catch(showUnsavedToast);
  }

  return (
    <View style={layoutStyles.wrap}>
      {entry.failedAttemptCount > 0 || entry.failure ? (
        <Button
          size="small"
          variant="tint"
          icon="refresh"
          label={t('retry')}
          onPress={() => retryEntry(entry.id)}
        />
      ) : null}
      {editHref ? (
        <Button
          size="small"
          variant="tint"
          icon="pencil-outline"
          label={t('common:actions.edit')}
          onPress={() => router.push(editHref)}
        />
      ) : null}
      <Button
        size="small"
        variant="neutral"
        label={t('common:actions.discard')}
        onPress={confirmDiscard}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.sm } });

import { useTranslation } from 'react-i18next';

import { type Instant, formatRelativeTime } from '@/i18n/dates';
import { Tag } from '@/ui/display/Tag';
import { EmptyState } from '@/ui/states/EmptyState';
import type { Action } from '@/ui/types';

interface FailureStateProps {
  title?: string;
  message?: string;
  onRetry?: () => unknown;
  isCompact?: boolean;
}

function useRetryAction(onRetry: FailureStateProps['onRetry']): Action | undefined {
  const { t } = useTranslation();
  return onRetry && { label: t('actions.retry'), icon: 'refresh', onPress: onRetry };
}

export function ErrorState({ title, message, onRetry, isCompact }: FailureStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="lifebuoy"
      tone="caution"
      title={title ?? t('states.errorTitle')}
      message={message ?? t('states.errorMessage')}
      action={useRetryAction(onRetry)}
      isCompact={isCompact}
    />
  );
}

/** Offline with no stored data. */
export function OfflineState({ title, message, onRetry, isCompact }: FailureStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-off-outline"
      tone="neutral"
      title={title ?? t('states.offlineTitle')}
      message={message ?? t('states.offlineMessage')}
      action={useRetryAction(onRetry)}
      isCompact={isCompact}
    />
  );
}

/** Offline with stored data: states the age of that data. */
export function StoredDataNotice({ updatedAt }: { updatedAt: Instant }) {
  const { t } = useTranslation();
  return (
    <Tag
      icon="cloud-off-outline"
      label={t('states.storedData', { age: formatRelativeTime(updatedAt) })}
    />
  );
}

import type { ReactNode } from 'react';

import { ErrorState, OfflineState } from '@/ui/states/FailureStates';
import { SkeletonRows, SkeletonText } from '@/ui/states/Skeleton';

export type ContentStatus = 'loading' | 'error' | 'offline' | 'empty' | 'content';

interface ContentStateProps {
  status: ContentStatus;
  skeleton?: ReactNode;
  empty?: ReactNode;
  errorMessage?: string;
  offlineMessage?: string;
  onRetry?: () => unknown;
  /** Uses the smaller states, for use inside a card or a sheet. */
  isCompact?: boolean;
  children?: ReactNode;
}

/** Renders `children` when `status` is "content", and otherwise the state that `status` names. */
export function ContentState({
  status,
  skeleton,
  empty,
  errorMessage,
  offlineMessage,
  onRetry,
  isCompact,
  children,
}: ContentStateProps): ReactNode {
  switch (status) {
    case 'loading':
      return skeleton ?? (isCompact ? <SkeletonText /> : <SkeletonRows />);
    case 'error':
      return <ErrorState message={errorMessage} onRetry={onRetry} isCompact={isCompact} />;
    case 'offline':
      return <OfflineState message={offlineMessage} onRetry={onRetry} isCompact={isCompact} />;
    case 'empty':
      return empty;
    case 'content':
      return children;
  }
}

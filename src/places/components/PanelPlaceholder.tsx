import { StyleSheet } from 'react-native';

import type { QueryView } from '@/api/queryView';
import { ErrorState, OfflineState, radii, Skeleton, SkeletonGroup, spacing } from '@/ui';

interface PanelPlaceholderProps {
  status: Exclude<QueryView<unknown>['status'], 'data'>;
  /** The heights of the panel's blocks, top first. */
  skeletonHeights: number[];
  offline: { title: string; message: string };
  errorTitle: string;
  onRetry: () => void;
}

/** The body of a place's weather or tide panel while it has no data. */
export function PanelPlaceholder({
  status,
  skeletonHeights,
  offline,
  errorTitle,
  onRetry,
}: PanelPlaceholderProps) {
  if (status === 'offline') return <OfflineState {...offline} onRetry={onRetry} isCompact />;
  if (status === 'error') return <ErrorState title={errorTitle} onRetry={onRetry} isCompact />;
  return (
    <SkeletonGroup style={styles.skeleton}>
      {skeletonHeights.map((height, index) => (
        <Skeleton key={index} height={height} radius={radii.tag} />
      ))}
      <Skeleton width="60%" height={13} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.md } });

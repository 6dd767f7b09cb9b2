import { View } from 'react-native';

import type { QueryView } from '@/api/queryView';
import { ContentState, Icon, layoutStyles, Text } from '@/ui';

interface ListStatusProps {
  status: QueryView<unknown>['status'];
  isEmpty: boolean;
  emptyMessage: string;
  offlineMessage: string;
  onRetry: () => unknown;
}

/** Stands in for the rows of a list in a card. Offline it is one line: the screen says the rest. */
export function ListStatus({
  status,
  isEmpty,
  emptyMessage,
  offlineMessage,
  onRetry,
}: ListStatusProps) {
  if (status === 'loading' || status === 'error') {
    return <ContentState isCompact status={status} onRetry={onRetry} />;
  }
  if (status === 'data' && !isEmpty) return null;
  return (
    <View style={layoutStyles.row}>
      {status === 'offline' && <Icon name="cloud-off-outline" color="textSecondary" />}
      <Text variant="detail" color="textSecondary" style={layoutStyles.fill}>
        {status === 'offline' ? offlineMessage : emptyMessage}
      </Text>
    </View>
  );
}

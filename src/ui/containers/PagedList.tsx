import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type Ref, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { ListCell } from '@/ui/containers/ListCell';
import { Button } from '@/ui/controls/Button';
import { Text } from '@/ui/display/Text';
import {
  type RefreshHandler,
  useContentBottomPadding,
  useRefreshControl,
} from '@/ui/screens/scrolling';
import { useTheme } from '@/ui/theme/ThemeProvider';
import { sizes, spacing } from '@/ui/theme/tokens';

interface LoadMoreFooterProps {
  isLoading: boolean;
  hasError: boolean;
  onRetry: () => void;
}

export function LoadMoreFooter({ isLoading, hasError, onRetry }: LoadMoreFooterProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (isLoading) {
    return (
      <ActivityIndicator
        aria-label={t('states.loadingMore')}
        color={colors.accent}
        style={styles.footer}
      />
    );
  }
  if (!hasError) {
    return null;
  }
  return (
    <View style={styles.footer}>
      <Text variant="detail" color="textSecondary" align="center">
        {t('states.loadMoreFailed')}
      </Text>
      <Button
        label={t('actions.retry')}
        variant="tint"
        size="small"
        icon="refresh"
        onPress={onRetry}
      />
    </View>
  );
}

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh' | 'onEndReached'> {
  ref?: Ref<FlashListRef<Item>>;
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  onLoadMore?: () => unknown;
  onRefresh?: RefreshHandler;
  /** Vertical space between items. */
  gap?: number;
}

/** A FlashList with screen margins, pull to refresh, and a footer for the next page. */
export function PagedList<Item>({
  hasNextPage = false,
  isFetchingNextPage = false,
  isFetchNextPageError = false,
  onLoadMore,
  onRefresh,
  gap = 0,
  contentContainerStyle,
  ...listProps
}: PagedListProps<Item>) {
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useContentBottomPadding();
  const { width } = useWindowDimensions();
  const paddingHorizontal = spacing.lg + Math.max(0, width - sizes.maxContentWidth) / 2;
  const ItemGap = useMemo(
    () =>
      function ItemGap() {
        return <View style={{ height: gap }} />;
      },
    [gap],
  );

  function handleEndReached() {
    // After a failure only the retry button loads, so scrolling offline does not repeat requests.
    if (hasNextPage && !isFetchingNextPage && !isFetchNextPageError) {
      onLoadMore?.();
    }
  }

  return (
    <FlashList
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // By default FlashList keeps the scroll offset, which would hide an item added at the top.
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: sizes.touchTarget }}
      onEndReachedThreshold={0.5}
      onEndReached={handleEndReached}
      refreshControl={refreshControl}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={ItemGap}
      ListFooterComponent={
        <LoadMoreFooter
          isLoading={isFetchingNextPage}
          hasError={isFetchNextPageError}
          onRetry={() => onLoadMore?.()}
        />
      }
      {...listProps}
      contentContainerStyle={StyleSheet.flatten([
        { paddingHorizontal, paddingTop: spacing.lg, paddingBottom },
        !listProps.data?.length && styles.empty,
        contentContainerStyle,
      ])}
    />
  );
}

const styles = StyleSheet.create({
  // An EmptyState then centres itself, as it does in ScrollContent.
  empty: { flexGrow: 1 },
  footer: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.lg },
});

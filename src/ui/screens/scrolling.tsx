import { createContext, type ReactElement, type ReactNode, useContext, useState } from 'react';
import { RefreshControl, type RefreshControlProps, ScrollView, StyleSheet } from 'react-native';

import { useFocusedInputScroll } from '@/ui/screens/useFocusedInputScroll';
import { layoutStyles } from '@/ui/theme/layoutStyles';
import { useTheme } from '@/ui/theme/ThemeProvider';
import { spacing } from '@/ui/theme/tokens';

/** The refresh indicator stays until a returned promise settles. */
export type RefreshHandler = () => unknown;

/** Height of the system area that overlaps scrolling content; 0 above a tab bar or a footer. */
export const BottomInsetContext = createContext(0);

export function useContentBottomPadding(): number {
  return useContext(BottomInsetContext) + spacing.xl;
}

export function useRefreshControl(
  onRefresh?: RefreshHandler,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={colors.textSecondary}
        colors={[colors.accent]}
        progressBackgroundColor={colors.surface}
      />
    )
  );
}

interface ScrollContentProps {
  onRefresh?: RefreshHandler;
  gap?: number;
  children: ReactNode;
}

/** The scrolling body of a screen, with margins and a readable width. */
export function ScrollContent({ onRefresh, gap = spacing.lg, children }: ScrollContentProps) {
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useContentBottomPadding();
  const focusedInputProps = useFocusedInputScroll();
  return (
    <ScrollView
      {...focusedInputProps}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      style={layoutStyles.fill}
      contentContainerStyle={[layoutStyles.readableWidth, styles.content, { gap, paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});

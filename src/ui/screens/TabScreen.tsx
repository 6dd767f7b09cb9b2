import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MaxFontScaleContext, Text } from '@/ui/display/Text';
import { type RefreshHandler, ScrollContent } from '@/ui/screens/scrolling';
import { layoutStyles } from '@/ui/theme/layoutStyles';
import { createThemedStyles } from '@/ui/theme/ThemeProvider';
import { sizes, spacing } from '@/ui/theme/tokens';
import { MAX_HEADER_FONT_SCALE } from '@/ui/theme/typography';

interface TabScreenProps {
  title: string;
  trailing?: ReactNode;
  /** Pinned below the title, for example a SegmentedControl. */
  header?: ReactNode;
  /** Set to false when `children` scroll by themselves, as a PagedList does. */
  isScrollable?: boolean;
  onRefresh?: RefreshHandler;
  children: ReactNode;
}

export function TabScreen({
  title,
  trailing,
  header,
  isScrollable = true,
  onRefresh,
  children,
}: TabScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <MaxFontScaleContext value={MAX_HEADER_FONT_SCALE}>
        <View style={[layoutStyles.readableWidth, styles.header]}>
          <View style={styles.titleRow}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {trailing}
          </View>
          {header}
        </View>
      </MaxFontScaleContext>
      <View style={layoutStyles.fill}>
        {isScrollable ? <ScrollContent onRefresh={onRefresh}>{children}</ScrollContent> : children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  // The bottom padding overlaps the content's top padding, so scrolled content stays clear of it.
  header: {
    zIndex: 1,
    gap: spacing.sm,
    marginBottom: -spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    backgroundColor: colors.background,
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
}));

import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/ui/controls/IconButton';
import { MaxFontScaleContext, Text } from '@/ui/display/Text';
import { goBack } from '@/ui/screens/goBack';
import { useIsCompactWidth } from '@/ui/theme/compactLayout';
import { layoutStyles } from '@/ui/theme/layoutStyles';
import { createThemedStyles } from '@/ui/theme/ThemeProvider';
import { sizes, spacing } from '@/ui/theme/tokens';
import { MAX_HEADER_FONT_SCALE } from '@/ui/theme/typography';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Replaces the back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Where the back button leads when there is no history. */
  fallbackHref?: Href;
  /** Pinned below the title, for example a SegmentedControl. */
  header?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  leading,
  trailing,
  fallbackHref,
  header,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasWideSides = !useIsCompactWidth() && Boolean(leading || trailing);
  const sideStyle = [styles.side, hasWideSides && styles.wideSide];
  return (
    <View style={[styles.container, { paddingTop: insets.top }]}>
      <MaxFontScaleContext value={MAX_HEADER_FONT_SCALE}>
        <View style={[layoutStyles.readableWidth, styles.bar]}>
          <View style={sideStyle}>
            {leading ?? (
              <IconButton
                icon="chevron-left"
                size={30}
                label={t('actions.back')}
                onPress={() => goBack(fallbackHref)}
              />
            )}
          </View>
          <View style={styles.titles}>
            <Text
              role="heading"
              variant="rowTitle"
              align="center"
              numberOfLines={subtitle ? 1 : 2}
              style={styles.title}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" color="textSecondary" align="center" numberOfLines={1}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          <View style={[sideStyle, styles.trailing]}>{trailing}</View>
        </View>
        {header ? <View style={[layoutStyles.readableWidth, styles.pinned]}>{header}</View> : null}
      </MaxFontScaleContext>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.control,
    paddingHorizontal: spacing.xs,
  },
  // Equal minimum widths centre the title; a wider control takes its space from the title.
  side: { flexDirection: 'row', alignItems: 'center', minWidth: sizes.touchTarget + spacing.xs },
  wideSide: { minWidth: 80 },
  trailing: { justifyContent: 'flex-end', paddingRight: spacing.xs },
  titles: { flex: 1, paddingVertical: 6 },
  title: { fontSize: 17 },
  pinned: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));

import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionSheet, { type ActionSheetRef, ScrollView } from 'react-native-actions-sheet';

import { MaxFontScaleContext, Text } from '@/ui/display/Text';
import { layoutStyles } from '@/ui/theme/layoutStyles';
import { createThemedStyles, useTheme } from '@/ui/theme/ThemeProvider';
import { radii, sizes, spacing } from '@/ui/theme/tokens';
import { MAX_FONT_SCALE } from '@/ui/theme/typography';

interface SheetProps {
  isOpen: boolean;
  /** Called after the closing animation, whether a gesture or `isOpen` closed the sheet. */
  onClose: () => void;
  title: string;
  message?: string;
  trailing?: ReactNode;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  /** Set to false to leave the map behind the sheet undimmed. */
  isDimmed?: boolean;
  children: ReactNode;
}

/** A modal bottom sheet. It mounts on first opening, so one per list row costs nothing. */
export function Sheet(props: SheetProps) {
  const [hasOpened, setHasOpened] = useState(props.isOpen);
  if (props.isOpen && !hasOpened) {
    setHasOpened(true);
  }
  if (!hasOpened) return null;
  return (
    // A sheet that a header's button opens must not inherit the header's limit.
    <MaxFontScaleContext value={MAX_FONT_SCALE}>
      <MountedSheet {...props} />
    </MaxFontScaleContext>
  );
}

export function SheetGrabber() {
  const styles = useStyles();
  return <View style={styles.grabber} />;
}

function MountedSheet({
  isOpen,
  onClose,
  title,
  message,
  trailing,
  footer,
  isDimmed = true,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const sheetRef = useRef<ActionSheetRef>(null);

  // ActionSheet memoises its gesture handlers with the first `onClose` that it receives.
  const onCloseRef = useRef(onClose);
  useEffect(() => {
    onCloseRef.current = onClose;
  });

  useEffect(() => {
    if (isOpen) {
      sheetRef.current?.show();
    } else if (sheetRef.current?.isOpen()) {
      sheetRef.current.hide();
    }
  }, [isOpen]);

  return (
    <ActionSheet
      ref={sheetRef}
      testIDs={{ modal: 'sheet' }}
      gestureEnabled
      drawUnderStatusBar={false}
      overlayColor={isDimmed ? colors.scrim : 'transparent'}
      defaultOverlayOpacity={1}
      backdropProps={{ role: 'button', 'aria-label': t('actions.close') }}
      containerStyle={styles.sheet}
      CustomHeaderComponent={<SheetGrabber />}
      onClose={() => onCloseRef.current()}
    >
      <View style={styles.header}>
        <Text role="heading" variant="heading" numberOfLines={3} style={layoutStyles.fill}>
          {title}
        </Text>
        {trailing}
      </View>
      <ScrollView
        // The content may hold no control, so a keyboard needs the view itself to scroll it.
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={styles.content}
      >
        {message ? (
          <Text variant="detail" color="textSecondary" style={styles.message}>
            {message}
          </Text>
        ) : null}
        {children}
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </ActionSheet>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  sheet: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    borderRadius: radii.round,
    opacity: 0.45,
    backgroundColor: colors.outline,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
  },
  message: { marginTop: -spacing.sm },
  scroll: { flexGrow: 0, flexShrink: 1 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
}));

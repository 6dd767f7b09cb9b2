import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/ui/controls/IconButton';
import { Touchable } from '@/ui/controls/Touchable';
import { Icon, type IconName } from '@/ui/display/Icon';
import { Text } from '@/ui/display/Text';
import { useTheme } from '@/ui/theme/ThemeProvider';
import { radii, sizes, spacing } from '@/ui/theme/tokens';
import { type ColorPair, type Tone, toneColors } from '@/ui/theme/tones';
import type { Action } from '@/ui/types';

/** `warning` is the solid red banner, reserved for sailors' warnings. */
type BannerTone = Tone | 'warning';

const bannerColors: Record<BannerTone, ColorPair> = {
  ...toneColors,
  neutral: { foreground: 'textPrimary', background: 'border' },
  warning: { foreground: 'onWarning', background: 'warning' },
};

const defaultIcons: Record<BannerTone, IconName> = {
  neutral: 'information-outline',
  accent: 'information-outline',
  success: 'check-circle-outline',
  caution: 'alert-outline',
  danger: 'alert-circle-outline',
  warning: 'alert',
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: BannerTone;
  icon?: IconName;
  /** Makes the whole banner a button. Do not combine with `action` or `onDismiss`. */
  onPress?: () => void;
  action?: Action;
  onDismiss?: () => void;
  /** Draws the banner as an opaque surface with a shadow, for use over the map. */
  isFloating?: boolean;
  children?: ReactNode;
}

export function Banner({
  message,
  title,
  tone = 'neutral',
  icon,
  onPress,
  action,
  onDismiss,
  isFloating,
  children,
}: BannerProps) {
  const { t } = useTranslation();
  const { colors, shadows } = useTheme();
  const { foreground, background } = bannerColors[tone];
  const isNeutral = tone === 'neutral';
  const style = [
    styles.banner,
    { backgroundColor: colors[isFloating && isNeutral ? 'surface' : background] },
    isFloating && { boxShadow: shadows.floating },
  ];
  const content = (
    <>
      <Icon isInline name={icon ?? defaultIcons[tone]} color={foreground} />
      <View style={styles.body}>
        {title ? (
          <Text variant="label" color={foreground}>
            {title}
          </Text>
        ) : null}
        <Text variant="detail" color={foreground}>
          {message}
        </Text>
        {children}
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="label" color={foreground} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onPress && <Icon name="chevron-right" size={22} color={foreground} style={styles.chevron} />}
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton
            icon="close"
            size={20}
            label={t('actions.dismiss')}
            color={foreground}
            onPress={onDismiss}
          />
        </View>
      )}
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View role={tone === 'danger' ? 'alert' : undefined} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  body: { flex: 1, gap: 2 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
  },
  actionLabel: { textDecorationLine: 'underline' },
  chevron: { alignSelf: 'center', marginRight: -spacing.xs },
  dismiss: { margin: -spacing.md },
});

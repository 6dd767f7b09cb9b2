import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NavigationNotice } from '@/notice/components/NavigationNotice';
import { WelcomeIllustration } from '@/notice/components/WelcomeIllustration';
import { acceptNotice } from '@/notice/store';
import {
  Button,
  createThemedStyles,
  IconDisc,
  layoutStyles,
  Logo,
  radii,
  spacing,
  Text,
} from '@/ui';

const LOGO_SIZE = 64;
/** Below this window height the benefits are omitted, to keep the notice and its button in view. */
const MIN_HEIGHT_FOR_BENEFITS = 780;

const BENEFITS = [
  { key: 'shelter', icon: 'weather-night' },
  { key: 'community', icon: 'forum-outline' },
  { key: 'offline', icon: 'cloud-off-outline' },
] as const;

/** The button scrolls with the content, so it is never reached before the notice. */
export function WelcomeScreen() {
  const { t } = useTranslation('notice');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  return (
    <ScrollView bounces={false} style={styles.screen} contentContainerStyle={styles.scrollContent}>
      <View aria-hidden style={styles.illustration}>
        <WelcomeIllustration />
      </View>
      <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }]}>
        <View style={[layoutStyles.readableWidth, styles.content]}>
          <View style={styles.logo}>
            <Logo size={LOGO_SIZE} />
          </View>
          <View style={styles.titles}>
            <Text role="heading" variant="title">
              {t('title')}
            </Text>
            <Text color="textSecondary">{t('tagline')}</Text>
          </View>
          {height / fontScale >= MIN_HEIGHT_FOR_BENEFITS && (
            <View style={styles.benefits}>
              {BENEFITS.map(({ key, icon }) => (
                <View key={key} style={styles.benefit}>
                  <IconDisc icon={icon} size={32} />
                  <Text variant="detail" weight="medium" style={layoutStyles.fill}>
                    {t(`benefits.${key}`)}
                  </Text>
                </View>
              ))}
            </View>
          )}
          <NavigationNotice />
          <Button label={t('accept')} onPress={acceptNotice} />
        </View>
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  scrollContent: { flexGrow: 1 },
  illustration: { flexGrow: 1, minHeight: 160, overflow: 'hidden' },
  panel: {
    marginTop: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: shadows.floating,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.lg, paddingHorizontal: 20 },
  logo: {
    alignSelf: 'flex-start',
    marginTop: -LOGO_SIZE / 2,
    marginLeft: -spacing.xs,
    marginBottom: -spacing.sm,
    padding: spacing.xs,
    borderRadius: 18,
    backgroundColor: colors.surface,
  },
  titles: { gap: spacing.xs },
  benefits: { gap: spacing.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
}));

import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openSignIn } from '@/auth/guard';
import { WelcomeIllustration } from '@/notice/components/WelcomeIllustration';
import { IconLine } from '@/profile/components/IconLine';
import { Button, createThemedStyles, radii, spacing, Text } from '@/ui';

const BENEFITS = [
  { key: 'favourites', icon: 'heart-outline' },
  { key: 'contributions', icon: 'map-marker-plus-outline' },
  { key: 'community', icon: 'forum-outline' },
] as const;

export function GuestCard() {
  const { t } = useTranslation(['profile', 'auth']);
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View aria-hidden style={styles.illustration}>
        <WelcomeIllustration />
      </View>
      <View style={styles.content}>
        <Text role="heading" variant="heading">
          {t('guest.title')}
        </Text>
        {BENEFITS.map(({ key, icon }) => (
          <IconLine key={key} icon={icon} text={t(`guest.benefits.${key}`)} />
        ))}
        <View style={styles.actions}>
          <Button label={t('guest.signUp')} onPress={() => router.navigate('/sign-up')} />
          <Button label={t('auth:signIn.submit')} variant="tint" onPress={openSignIn} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.surface },
  illustration: { aspectRatio: 3, overflow: 'hidden' },
  content: { gap: spacing.md, padding: spacing.lg },
  actions: { gap: spacing.sm, marginTop: spacing.xs },
}));

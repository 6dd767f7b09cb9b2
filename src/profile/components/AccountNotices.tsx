import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from 'valtio';

import { sessionState } from '@/api/session';
import { openSignIn } from '@/auth/guard';
import { Banner } from '@/ui';

/** Explains why the member cannot publish. Renders nothing when they can. */
export function AccountNotices() {
  const { t } = useTranslation(['profile', 'auth']);
  const { user, expiredUserId } = useSnapshot(sessionState);
  if (expiredUserId) {
    return <Banner tone="caution" message={t('auth:signIn.expired')} onPress={openSignIn} />;
  }
  if (user?.isSuspended) {
    return (
      <Banner
        tone="danger"
        title={t('suspended.title')}
        message={t('suspended.message')}
        action={{ label: t('suspended.action'), onPress: () => router.push('/contact') }}
      />
    );
  }
  if (user && !user.isEmailVerified) {
    return (
      <Banner
        tone="caution"
        icon="email-outline"
        title={t('unverified.title')}
        message={t('unverified.message', { email: user.email })}
        action={{ label: t('unverified.action'), onPress: () => router.navigate('/verify-email') }}
      />
    );
  }
  return null;
}

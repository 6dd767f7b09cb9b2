import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionUser } from '@/api/session';
import { openSignIn } from '@/auth/guard';
import { EmptyState, StackScreen } from '@/ui';

/** Wraps a members' screen, which a guest can reach by a link or when their token expires. */
export function MemberGate({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const { t } = useTranslation('auth');
  if (useSessionUser()) return children;
  return (
    <StackScreen title={title}>
      <EmptyState
        icon="account-circle-outline"
        title={t('gate.title')}
        message={t('gate.message')}
        action={{ label: t('gate.action'), onPress: openSignIn }}
      />
    </StackScreen>
  );
}

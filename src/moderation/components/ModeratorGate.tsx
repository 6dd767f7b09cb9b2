import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberGate } from '@/auth/components/MemberGate';
import { useIsModerator } from '@/reports/hooks/useIsModerator';
import { EmptyState, StackScreen } from '@/ui';

/** Wraps a moderators' screen, which anyone can reach by a link. */
export function ModeratorGate({ title, children }: { title: string; children: ReactNode }) {
  const { t } = useTranslation('moderation');
  if (useIsModerator()) return children;
  return (
    <MemberGate title={title}>
      <StackScreen title={title} fallbackHref="/profile">
        <EmptyState
          icon="shield-lock-outline"
          title={t('gate.title')}
          message={t('gate.message')}
        />
      </StackScreen>
    </MemberGate>
  );
}

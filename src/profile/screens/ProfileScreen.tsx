import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useSessionUser } from '@/api/session';
import { signOut } from '@/auth/signOut';
import { formatCount } from '@/i18n/format';
import { AccountNotices } from '@/profile/components/AccountNotices';
import { GuestCard } from '@/profile/components/GuestCard';
import { MemberCard } from '@/profile/components/MemberCard';
import { SyncIndicator } from '@/sync/components/SyncIndicator';
import { showUnsavedToast } from '@/sync/feedback';
import { useOwnEntries } from '@/sync/hooks/useQueue';
import { Button, ListGroup, ListRow, Section, showToast, TabScreen } from '@/ui';

const LINKS = {
  myPlaces: { href: '/my-places', icon: 'chart-bar' },
  contributions: { href: '/contributions', icon: 'pencil-box-multiple-outline' },
  moderation: { href: '/moderation', icon: 'shield-check-outline' },
  savedAreas: { href: '/saved-areas', icon: 'map-check-outline' },
  pending: { href: '/pending', icon: 'cloud-upload-outline' },
  settings: { href: '/settings', icon: 'cog-outline' },
  credits: { href: '/credits', icon: 'map-legend' },
  terms: { href: '/terms', icon: 'file-document-outline' },
  privacy: { href: '/privacy', icon: 'shield-lock-outline' },
  contact: { href: '/contact', icon: 'email-outline' },
  blocks: { href: '/blocked', icon: 'account-cancel-outline' },
  deletion: { href: '/delete-account', icon: 'trash-can-outline' },
} as const;

interface NavigationRowProps {
  link: keyof typeof LINKS;
  subtitle?: string;
  value?: string;
  isDestructive?: boolean;
}

function NavigationRow({ link, ...rowProps }: NavigationRowProps) {
  const { t } = useTranslation('profile');
  const { href, icon } = LINKS[link];
  return (
    <ListRow
      {...rowProps}
      icon={icon}
      title={t(`links.${link}`)}
      onPress={() => router.push(href)}
    />
  );
}

export function ProfileScreen() {
  const { t } = useTranslation(['profile', 'common']);
  const user = useSessionUser();
  const unsentCount = useOwnEntries().length;

  async function handleSignOut() {
    if (await signOut()) showToast(t('signOut.done'));
  }

  return (
    <TabScreen
      // A new key resets the scroll offset after signing in or out.
      key={user?.id}
      title={t('common:tabs.profile')}
      header={<SyncIndicator />}
      trailing={
        user?.isSuspended === false && (
          <Button
            variant="plain"
            size="small"
            icon="pencil-outline"
            label={t('common:actions.edit')}
            aria-label={t('edit.title')}
            onPress={() => router.push('/edit-profile')}
          />
        )
      }
    >
      <AccountNotices />
      {user ? <MemberCard user={user} /> : <GuestCard />}
      {user && (
        <ListGroup>
          <NavigationRow link="myPlaces" subtitle={t('hints.myPlaces')} />
          <NavigationRow link="contributions" subtitle={t('hints.contributions')} />
          {user.isModerator && !user.isSuspended && (
            <NavigationRow link="moderation" subtitle={t('hints.moderation')} />
          )}
        </ListGroup>
      )}
      <Section title={t('sections.device')}>
        <ListGroup>
          <NavigationRow link="savedAreas" subtitle={t('hints.savedAreas')} />
          {(user !== null || unsentCount > 0) && (
            <NavigationRow
              link="pending"
              value={unsentCount > 0 ? formatCount(unsentCount) : undefined}
            />
          )}
          <NavigationRow link="settings" />
        </ListGroup>
      </Section>
      <Section title={t('sections.about')}>
        <ListGroup>
          <NavigationRow link="credits" />
          <NavigationRow link="terms" />
          <NavigationRow link="privacy" />
          <NavigationRow link="contact" />
        </ListGroup>
      </Section>
      {user && (
        <Section title={t('sections.account')} footer={t('member.email', { email: user.email })}>
          <ListGroup>
            <NavigationRow link="blocks" />
            <ListRow
              icon="logout"
              title={t('signOut.action')}
              hasChevron={false}
              onPress={() => handleSignOut().catch(showUnsavedToast)}
            />
            <NavigationRow link="deletion" isDestructive />
          </ListGroup>
        </Section>
      )}
    </TabScreen>
  );
}

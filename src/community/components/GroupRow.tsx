import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useMembership } from '@/community/hooks/useMembership';
import type { Group } from '@/community/types';
import { Button, type IconName, ListRow } from '@/ui';

const LANDSCAPE_ICONS: Record<Group['landscape'], IconName> = {
  coast: 'waves',
  islands: 'island',
  tropics: 'palm-tree',
};

interface GroupRowProps {
  group: Group;
  /** `summary` omits the name and the link, for the group's own screen. */
  variant?: 'link' | 'summary';
}

export function GroupRow({ group, variant = 'link' }: GroupRowProps) {
  const { t } = useTranslation('community', { keyPrefix: 'groups' });
  const { isMember, memberCount, joinGroup, leaveGroup } = useMembership(group);
  const { id, name, description } = group;
  const members = t('memberCount', { count: memberCount });
  const rowProps =
    variant === 'link'
      ? {
          icon: LANDSCAPE_ICONS[group.landscape],
          title: name,
          subtitle: members,
          onPress: () => router.push(`/groups/${id}`),
        }
      : { title: members, subtitle: description };
  return (
    <ListRow
      {...rowProps}
      action={
        <Button
          size="small"
          variant={isMember ? 'neutral' : 'tint'}
          icon={isMember ? 'check' : undefined}
          label={t(isMember ? 'joined' : 'join')}
          aria-label={t(isMember ? 'leaveGroup' : 'joinGroup', { name })}
          onPress={isMember ? leaveGroup : joinGroup}
        />
      }
    />
  );
}

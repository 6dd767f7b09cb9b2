import { useTranslation } from 'react-i18next';

import { useMembership } from '@/community/hooks/useMembership';
import type { Group } from '@/community/types';
import { Button, type IconName, ListRow } from '@/ui';

const LANDSCAPE_ICONS: Record<Group['landscape'], IconName> = {
  coast: 'waves',
  islands: 'island',
  tropics: 'palm-tree',
};

export function GroupRow({ group, onPress }: { group: Group; onPress?: () => void }) {
  const { t } = useTranslation('community', { keyPrefix: 'groups' });
  const { isMember, memberCount, joinGroup, leaveGroup } = useMembership(group);
  const { name } = group;
  return (
    <ListRow
      icon={LANDSCAPE_ICONS[group.landscape]}
      title={name}
      subtitle={t('memberCount', { count: memberCount })}
      onPress={onPress}
      trailing={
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

import { getServerUrl } from '@/api/serverUrl';
import type { Schemas } from '@/api/types';
import { Avatar } from '@/ui';

interface MemberAvatarProps {
  /** `id` is null for a deleted account. */
  member: Pick<Schemas['Author'], 'id' | 'displayName' | 'avatarUrl'> | null;
  size?: number;
}

export function MemberAvatar({ member, size }: MemberAvatarProps) {
  return (
    <Avatar
      name={member?.id ? member.displayName : null}
      uri={member?.avatarUrl && getServerUrl(member.avatarUrl)}
      size={size}
    />
  );
}

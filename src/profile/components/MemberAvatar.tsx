import { getServerUrl } from '@/api/serverUrl';
import { Avatar } from '@/ui';

interface MemberAvatarProps {
  member: { displayName: string; avatarUrl: string | null };
  size?: number;
}

export function MemberAvatar({ member: { displayName, avatarUrl }, size }: MemberAvatarProps) {
  return <Avatar name={displayName} uri={avatarUrl && getServerUrl(avatarUrl)} size={size} />;
}

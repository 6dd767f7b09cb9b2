import { useSessionUser } from '@/api/session';

/** A suspended moderator has no moderator's rights. */
export function useIsModerator(): boolean {
  const user = useSessionUser();
  return !!user && user.isModerator && !user.isSuspended;
}

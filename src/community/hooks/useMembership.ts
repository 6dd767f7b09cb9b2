import { useTranslation } from 'react-i18next';

import { requireMember } from '@/auth/guard';
import type { Group } from '@/community/types';
import { membershipWrite } from '@/community/writes';
import { enqueueWrite } from '@/sync/actions';
import { showUnsavedToast } from '@/sync/feedback';
import { useQueuedWrites } from '@/sync/hooks/useQueue';
import { playSelectionHaptic, showToast } from '@/ui';

/** The member's relation to `group`, including a join or leave that is not sent yet. */
export function useMembership(group: Group) {
  const { t } = useTranslation('community');
  const entry = useQueuedWrites(membershipWrite)
    .filter(({ payload, failure }) => payload.groupId === group.id && !failure)
    .pop();
  const isMember = entry?.payload.isMember ?? group.isMember;

  function enqueueMembership(isJoining: boolean) {
    playSelectionHaptic();
    const payload = { groupId: group.id, groupName: group.name, isMember: isJoining };
    enqueueWrite(membershipWrite, payload).catch(showUnsavedToast);
  }

  function joinGroup() {
    requireMember(() => enqueueMembership(true), { allowsUnverifiedEmail: true });
  }

  function leaveGroup() {
    enqueueMembership(false);
    showToast(t('groups.left', { name: group.name }), {
      action: { label: t('groups.undo'), onPress: joinGroup },
    });
  }

  return {
    isMember,
    memberCount: group.memberCount + Number(isMember) - Number(group.isMember),
    entryId: entry?.id,
    joinGroup,
    leaveGroup,
  };
}

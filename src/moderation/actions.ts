import { api, unwrapResponse } from '@/api/client';
import { queryClient } from '@/api/queryClient';
import type { Schemas } from '@/api/types';
import { i18n } from '@/i18n';
import type { ModeratedItem } from '@/moderation/items';
import { MODERATION_QUERY_KEY } from '@/moderation/queries';
import { syncPlaceIndex, updateIndexedPlace } from '@/places/index/actions';
import { getPlaceQueryKey, storePlace } from '@/places/queries';
import type { PlaceDetail } from '@/places/types';
import { confirmAndRun, runWithToast } from '@/reports/actions';
import { invalidateAllQueries } from '@/reports/invalidation';

// No action here is queued: a decision sent hours late could undo another moderator's.

export type Decision = Schemas['DecisionCreate']['decision'];

/** Also refetches after a failure, which can mean that another moderator acted first. */
async function refetchAfter(request: Promise<unknown>): Promise<void> {
  try {
    await request;
  } finally {
    invalidateAllQueries();
    void syncPlaceIndex();
    await queryClient.refetchQueries(
      { queryKey: MODERATION_QUERY_KEY, type: 'active' },
      { cancelRefetch: false },
    );
  }
}

export function decideOnItem(
  { targetType, targetId }: ModeratedItem,
  decision: Decision,
): Promise<boolean> {
  const body = { targetType, targetId, decision };
  return runWithToast({
    doneMessage: i18n.t(`moderation:decisions.done.${decision}`),
    run: () => refetchAfter(unwrapResponse(api.POST('/moderation/decisions', { body }))),
  });
}

export function confirmAndSuspend(userId: string, name: string): Promise<boolean> {
  const params = { path: { user_id: userId } };
  return confirmAndRun({
    title: i18n.t('moderation:suspend.title', { name }),
    message: i18n.t('moderation:suspend.message'),
    confirmLabel: i18n.t('moderation:suspend.confirm'),
    doneMessage: i18n.t('moderation:suspend.done', { name }),
    run: () =>
      refetchAfter(unwrapResponse(api.PUT('/moderation/suspensions/{user_id}', { params }))),
  });
}

export function reinstateMember(userId: string, name: string): Promise<boolean> {
  const params = { path: { user_id: userId } };
  return runWithToast({
    doneMessage: i18n.t('moderation:suspensions.done', { name }),
    run: () =>
      refetchAfter(unwrapResponse(api.DELETE('/moderation/suspensions/{user_id}', { params }))),
  });
}

export function confirmAndRevert(editId: string): Promise<boolean> {
  const params = { path: { edit_id: editId } };
  return confirmAndRun({
    title: i18n.t('moderation:revert.title'),
    message: i18n.t('moderation:revert.message'),
    confirmLabel: i18n.t('moderation:revert.confirm'),
    doneMessage: i18n.t('moderation:revert.done'),
    async run() {
      storePlace(await unwrapResponse(api.POST('/moderation/edits/{edit_id}/revert', { params })));
    },
  });
}

export function confirmAndMerge(duplicate: PlaceDetail, keptPlace: PlaceDetail): Promise<boolean> {
  const names = { duplicate: duplicate.name, kept: keptPlace.name };
  const body = { sourcePlaceId: duplicate.id, targetPlaceId: keptPlace.id };
  return confirmAndRun({
    title: i18n.t('moderation:merge.confirmTitle', names),
    message: i18n.t('moderation:merge.confirmMessage'),
    confirmLabel: i18n.t('moderation:merge.confirm'),
    doneMessage: i18n.t('moderation:merge.done', names),
    async run() {
      const mergedPlace = await unwrapResponse(api.POST('/moderation/merges', { body }));
      storePlace(mergedPlace);
      queryClient.setQueryData(getPlaceQueryKey(duplicate.id), mergedPlace);
      updateIndexedPlace(duplicate.id, null);
      invalidateAllQueries();
    },
  });
}

import { api, unwrapResponse } from '@/api/client';
import { getErrorMessage } from '@/api/errorMessages';
import { i18n } from '@/i18n';
import { getAdapters } from '@/platform/adapters';
import { invalidateAllQueries, invalidateMemberQueries } from '@/reports/invalidation';
import type { ReportTarget } from '@/reports/writes';
import { showToast } from '@/ui';

type Action = { run(): Promise<unknown>; doneMessage: string };
type DestructiveAction = Action & { title: string; message: string; confirmLabel: string };

/** Runs the action, shows its result as a toast, and returns whether it succeeded. */
export async function runWithToast({ run, doneMessage }: Action): Promise<boolean> {
  try {
    await run();
    showToast(doneMessage, { tone: 'success' });
    return true;
  } catch (error) {
    showToast(getErrorMessage(error), { tone: 'error' });
    return false;
  }
}

/** Like `runWithToast`, after a confirmation. Returns false if the user cancels. */
export async function confirmAndRun({
  run,
  doneMessage,
  ...dialog
}: DestructiveAction): Promise<boolean> {
  const cancelLabel = i18n.t('common:actions.cancel');
  const isConfirmed = await getAdapters().confirm({ ...dialog, cancelLabel, isDestructive: true });
  return isConfirmed && runWithToast({ run, doneMessage });
}

export function confirmAndDelete(
  targetType: ReportTarget['targetType'],
  deleteItem: () => Promise<unknown>,
): Promise<boolean> {
  return confirmAndRun({
    title: i18n.t('reports:delete.title'),
    message: i18n.t(
      targetType === 'thread' ? 'reports:delete.threadMessage' : 'reports:delete.message',
    ),
    confirmLabel: i18n.t('common:actions.delete'),
    doneMessage: i18n.t('reports:delete.done'),
    run: deleteItem,
  });
}

export function confirmAndHide(target: ReportTarget): Promise<boolean> {
  return confirmAndRun({
    title: i18n.t('reports:hide.title'),
    message: i18n.t('reports:hide.message'),
    confirmLabel: i18n.t('reports:hide.action'),
    doneMessage: i18n.t('reports:hide.done'),
    async run() {
      await unwrapResponse(
        api.POST('/moderation/decisions', { body: { ...target, decision: 'hide' } }),
      );
      invalidateAllQueries();
    },
  });
}

export function confirmAndBlock(userId: string, name: string): Promise<boolean> {
  return confirmAndRun({
    title: i18n.t('reports:block.title', { name }),
    message: i18n.t('reports:block.message'),
    confirmLabel: i18n.t('reports:block.confirm'),
    doneMessage: i18n.t('reports:block.done', { name }),
    async run() {
      await unwrapResponse(
        api.PUT('/me/blocks/{user_id}', { params: { path: { user_id: userId } } }),
      );
      invalidateMemberQueries();
    },
  });
}

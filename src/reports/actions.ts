import { api, unwrap } from '@/api/client';
import { getErrorMessage } from '@/api/errorMessages';
import { invalidateMemberQueries } from '@/reports/invalidation';
import { i18n } from '@/i18n';
import { getAdapters } from '@/platform/adapters';
import { showToast } from '@/ui';

type DestructiveAction = {
  title: string;
  message: string;
  confirmLabel: string;
  doneMessage: string;
  run(): Promise<unknown>;
};

/** Asks for confirmation, runs the action and shows its result as a toast. */
export async function confirmAndRun({
  run,
  doneMessage,
  ...dialog
}: DestructiveAction): Promise<void> {
  const cancelLabel = i18n.t('common:actions.cancel');
  if (!(await getAdapters().confirm({ ...dialog, cancelLabel, isDestructive: true }))) return;
  try {
    await run();
    showToast(doneMessage, { tone: 'success' });
  } catch (error) {
    showToast(getErrorMessage(error), { tone: 'error' });
  }
}

export function confirmAndDelete(deleteItem: () => Promise<unknown>): Promise<void> {
  return confirmAndRun({
    title: i18n.t('reports:delete.title'),
    message: i18n.t('reports:delete.message'),
    confirmLabel: i18n.t('common:actions.delete'),
    doneMessage: i18n.t('reports:delete.done'),
    run: deleteItem,
  });
}

export function confirmAndBlock(userId: string, name: string): Promise<void> {
  return confirmAndRun({
    title: i18n.t('reports:block.title', { name }),
    message: i18n.t('reports:block.message'),
    confirmLabel: i18n.t('reports:block.confirm'),
    doneMessage: i18n.t('reports:block.done', { name }),
    async run() {
      await unwrap(api.PUT('/me/blocks/{user_id}', { params: { path: { user_id: userId } } }));
      invalidateMemberQueries();
    },
  });
}

import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { showFormError } from '@/api/errorMessages';
import { sessionState } from '@/api/session';
import { i18n } from '@/i18n';
import type { WriteOutcome } from '@/sync/actions';
import { playErrorHaptic, playSuccessHaptic, showToast } from '@/ui';

/** Tells the user what became of a form's write. Returns whether the form can close. */
export function showWriteOutcome<Values extends FieldValues>(
  outcome: WriteOutcome<unknown>,
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  sentMessage?: string,
): boolean {
  if (outcome.status === 'rejected' || outcome.status === 'unsaved') {
    playErrorHaptic();
    if (outcome.status === 'rejected') showFormError(form, outcome.error);
    else form.setError('root', { message: i18n.t('errors:unsaved') });
    return false;
  }
  playSuccessHaptic();
  if (outcome.status === 'queued') {
    const isUnverified = sessionState.user?.isEmailVerified === false;
    showToast(i18n.t(isUnverified ? 'sync:savedUntilVerified' : 'sync:savedForLater'));
  } else if (sentMessage) {
    showToast(sentMessage, { tone: 'success' });
  }
  return true;
}

/** The rejection handler for `enqueueWrite`. */
export function showUnsavedToast(): void {
  showToast(i18n.t('errors:unsaved'), { tone: 'error' });
}

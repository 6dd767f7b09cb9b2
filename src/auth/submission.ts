import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { getErrorMessage, showFormError } from '@/api/errorMessages';
import { ApiError } from '@/api/errors';
import { i18n } from '@/i18n';
import { playErrorHaptic } from '@/ui';

function getRateLimitMessage(error: unknown): string | undefined {
  if (!(error instanceof ApiError) || error.status !== 429 || !error.retryAfterSeconds) {
    return undefined;
  }
  return i18n.t('auth:errors.rateLimited', { count: Math.ceil(error.retryAfterSeconds / 60) });
}

export function getRequestErrorMessage(error: unknown): string {
  return getRateLimitMessage(error) ?? getErrorMessage(error);
}

/** Returns a handler that validates `form`, calls `send`, and shows its error in the form. */
export function createSubmitHandler<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  send: (values: Output) => Promise<void>,
): () => Promise<void> {
  const { isSubmitting } = form.formState;
  const submit = form.handleSubmit(async (values) => {
    try {
      await send(values);
    } catch (error) {
      playErrorHaptic();
      const message = getRateLimitMessage(error);
      if (message) form.setError('root', { message });
      else showFormError(form, error);
    }
  });
  // The keyboard's return key stays active while the submit button is disabled.
  return async () => (isSubmitting ? undefined : submit());
}

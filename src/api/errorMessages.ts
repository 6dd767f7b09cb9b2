import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { ApiError, NetworkError } from '@/api/errors';
import { i18n } from '@/i18n';
import type errors from '@/i18n/en/errors.json';

type FormErrorTarget<Values extends FieldValues> = Pick<
  UseFormReturn<Values>,
  'getValues' | 'setError'
>;

/** Returns the user's text for one of the API's error codes. */
export function getCodeMessage(code: string, fallback: string = i18n.t('errors:unknown')): string {
  return i18n.t(`errors:codes.${code as keyof typeof errors.codes}`, { defaultValue: fallback });
}

export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) return getCodeMessage(error.code);
  return i18n.t(error instanceof NetworkError ? 'errors:offline' : 'errors:unknown');
}

/** Shows each field error beside its field, and any other error as `formState.errors.root`. */
export function showFormError<Values extends FieldValues>(
  form: FormErrorTarget<Values>,
  error: unknown,
): void {
  const fieldErrors = error instanceof ApiError ? error.fieldErrors : [];
  const ownFieldErrors = fieldErrors.filter(({ field }) => field in form.getValues());
  for (const { field, code } of ownFieldErrors) {
    form.setError(field as Path<Values>, { message: getCodeMessage(code, i18n.t('errors:field')) });
  }
  if (ownFieldErrors.length === 0) form.setError('root', { message: getErrorMessage(error) });
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { ApiError } from '@/api/errors';
import { showFormError } from '@/api/errorMessages';
import { getCheckedCountryCode, usePositionCheck } from '@/place-form/hooks/usePositionCheck';
import { readConflict, readDuplicate } from '@/place-form/rejections';
import { createPlaceFormSchema } from '@/place-form/schema';
import { findStep, type Step, STEP_FIELD_NAMES, STEPS } from '@/place-form/steps';
import type { PlaceFormValues } from '@/place-form/values';
import type { WriteOutcome } from '@/sync/actions';
import type { QueueEntry, WriteFailure } from '@/sync/entries';
import { showWriteOutcome } from '@/sync/feedback';
import { useDraft } from '@/sync/hooks/useDraft';
import { playErrorHaptic } from '@/ui';

type Options = {
  initialValues: PlaceFormValues;
  initialStep: Step;
  draftKey: string;
  /** The queue entry that the form corrects. */
  entry: Pick<QueueEntry, 'id' | 'failure'> | undefined;
};

export type PlaceFormState = ReturnType<typeof usePlaceForm>;

/** The state that adding and editing share: values, step, draft, position checks and rejection. */
export function usePlaceForm({ initialValues, initialStep, draftKey, entry }: Options) {
  const [defaultValues] = useState(initialValues);
  const form = useForm<PlaceFormValues>({
    defaultValues,
    mode: 'onTouched',
    resolver: (values, ...rest) =>
      zodResolver(createPlaceFormSchema(getCheckedCountryCode(values)))(values, ...rest),
  });
  const draft = useDraft(form, entry ? `${draftKey}:${entry.id}` : draftKey);
  const values = useWatch({ control: form.control }) as PlaceFormValues;
  const [failure, setFailure] = useState(entry?.failure ?? null);
  const [step, setStep] = useState(() => findFailureStep(failure) ?? initialStep);

  const check = usePositionCheck(values, values.base?.placeId ?? entry?.id);
  const duplicate = values.allowDuplicate ? undefined : (readDuplicate(failure) ?? check.duplicate);

  useEffect(() => {
    const entryFailure = entry?.failure;
    if (entryFailure && !isResolvedInForm(entryFailure)) {
      showFormError(form, new ApiError(422, { ...entryFailure, message: entryFailure.code }));
    }
  }, [entry, form]);

  /** A new position or type needs its own answer to the duplicate warning. */
  function resetPositionChecks(): void {
    form.setValue('allowDuplicate', false);
    form.clearErrors('lat');
    setFailure(null);
  }

  function discardDraft(): void {
    draft.clear();
    form.reset(defaultValues);
    setStep(initialStep);
  }

  async function goToNextStep(): Promise<void> {
    if (await form.trigger(STEP_FIELD_NAMES[step])) setStep(STEPS[STEPS.indexOf(step) + 1]);
    else playErrorHaptic();
  }

  /** Validates every step, and shows the first one with an error instead of calling `onValid`. */
  function submitForm(onValid: (validValues: PlaceFormValues) => Promise<void>): Promise<void> {
    return form.handleSubmit(
      async (validValues) => {
        if (duplicate && !validValues.allowDuplicate) setStep('position');
        else await onValid(validValues);
      },
      (errors) => {
        playErrorHaptic();
        setStep(findStep(Object.keys(errors)) ?? step);
      },
    )();
  }

  /** Returns whether the write was sent or queued. */
  function showOutcome(outcome: WriteOutcome<unknown>, sentMessage: string): boolean {
    if (outcome.status === 'rejected') {
      setFailure(outcome.error);
      setStep(findFailureStep(outcome.error) ?? step);
      if (isResolvedInForm(outcome.error)) return false;
    }
    return showWriteOutcome(outcome, form, sentMessage);
  }

  return {
    form,
    values,
    draft,
    step,
    initialStep,
    check,
    duplicate,
    failure,
    isDraftRestored: values.instanceId !== defaultValues.instanceId,
    setStep,
    clearFailure: () => setFailure(null),
    resetPositionChecks,
    discardDraft,
    goToNextStep,
    submitForm,
    showOutcome,
  };
}

/** These rejections get a prompt of their own instead of an error message. */
function isResolvedInForm(failure: WriteFailure): boolean {
  return Boolean(readDuplicate(failure) ?? readConflict(failure));
}

function findFailureStep(failure: WriteFailure | null): Step | undefined {
  if (readDuplicate(failure)) return 'position';
  return findStep(failure?.fieldErrors.map(({ field }) => field) ?? []);
}

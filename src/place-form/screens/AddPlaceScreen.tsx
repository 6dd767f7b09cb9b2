import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MemberGate } from '@/auth/components/MemberGate';
import type { Position } from '@/geo';
import { PlaceFormScreen } from '@/place-form/components/PlaceFormScreen';
import { usePlaceForm } from '@/place-form/hooks/usePlaceForm';
import { getCheckedCountryCode } from '@/place-form/hooks/usePositionCheck';
import { readDuplicate } from '@/place-form/rejections';
import { STEPS } from '@/place-form/steps';
import { createEmptyFields, createFormValues, toPlaceFields } from '@/place-form/values';
import { boatState } from '@/places/boat/store';
import { createPlaceWrite } from '@/places/writes';
import { useDepthUnit } from '@/settings/store';
import { redirectEntry, submitWrite } from '@/sync/actions';
import { showUnsavedToast } from '@/sync/feedback';
import { useEditedEntry } from '@/sync/hooks/useQueue';
import { Button, goBack, ProgressBar } from '@/ui';

/** The Bay of Palma, for a link with no position on a phone with no fix. */
const FALLBACK_POSITION = { lat: 39.5, lon: 2.65 };

type Params = { lat?: string; lon?: string; entryId?: string };

function readPosition(params: Params): Position {
  const [lat, lon] = [params.lat, params.lon].map((text) => Number.parseFloat(text ?? ''));
  const isValid = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  return isValid ? { lat, lon } : (boatState.position ?? FALLBACK_POSITION);
}

export function AddPlaceScreen() {
  const { t } = useTranslation('placeForm');
  return (
    <MemberGate title={t('add.title')}>
      <AddPlaceForm />
    </MemberGate>
  );
}

function AddPlaceForm() {
  const { t } = useTranslation(['placeForm', 'common']);
  const params = useLocalSearchParams<Params>();
  const entry = useEditedEntry(createPlaceWrite, params.entryId);
  const fields = entry?.payload.fields ?? createEmptyFields(readPosition(params));
  const state = usePlaceForm({
    initialValues: {
      ...createFormValues(fields, useDepthUnit()),
      allowDuplicate: entry?.payload.allowDuplicate ?? false,
    },
    initialStep: 'position',
    draftKey: 'addPlace',
    entry,
  });
  const { form, draft, step } = state;
  const stepIndex = STEPS.indexOf(step);
  const isLastStep = stepIndex === STEPS.length - 1;
  const progressLabel = t('add.progress', {
    number: stepIndex + 1,
    total: STEPS.length,
    step: t(`steps.${step}`),
  });

  function savePlace(): Promise<void> {
    return state.submitForm(async (values) => {
      const payload = {
        fields: toPlaceFields(values, getCheckedCountryCode(values)),
        allowDuplicate: values.allowDuplicate,
      };
      const options = { draft, replacedEntryId: entry?.id };
      const outcome = await submitWrite(createPlaceWrite, payload, options);
      if (!state.showOutcome(outcome, t('add.saved'))) return;
      if (entry) goBack();
      else if (outcome.status === 'sent') router.replace(`/places/${outcome.result.id}`);
      else if (outcome.status === 'queued') router.replace(`/places/${outcome.entryId}`);
    });
  }

  function acceptDuplicate(): Promise<void> {
    form.setValue('allowDuplicate', true);
    const isFormComplete = readDuplicate(state.failure) !== undefined;
    return isFormComplete ? savePlace() : state.goToNextStep();
  }

  function openExisting(placeId: string): void {
    // Photos and reviews that wait for this entry go to the existing place instead.
    if (entry) redirectEntry(entry.id, placeId).catch(showUnsavedToast);
    // A draft that has a name holds typed text, and is offered again next time.
    if (entry || form.getValues('name') === '') draft.clear();
    router.replace(`/places/${placeId}`);
  }

  return (
    <PlaceFormScreen
      state={state}
      title={t('add.title')}
      subtitle={progressLabel}
      header={<ProgressBar progress={(stepIndex + 1) / STEPS.length} label={progressLabel} />}
      trailing={
        step === 'details' && (
          <Button
            label={t('common:actions.save')}
            variant="plain"
            size="small"
            isDisabled={form.formState.isSubmitting}
            onPress={savePlace}
          />
        )
      }
      submitLabel={isLastStep ? t('add.submit') : t('common:actions.next')}
      onSubmit={isLastStep ? savePlace : state.goToNextStep}
      secondaryAction={
        stepIndex > 0
          ? { label: t('common:actions.back'), onPress: () => state.setStep(STEPS[stepIndex - 1]) }
          : undefined
      }
      acceptDuplicate={{ label: t('duplicate.addAnyway'), onPress: acceptDuplicate }}
      onOpenDuplicate={openExisting}
    />
  );
}

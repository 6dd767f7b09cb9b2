import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ConflictSheet } from '@/place-form/components/ConflictSheet';
import { PlaceFormScreen } from '@/place-form/components/PlaceFormScreen';
import { usePlaceForm } from '@/place-form/hooks/usePlaceForm';
import { getCheckedCountryCode } from '@/place-form/hooks/usePositionCheck';
import { type EditConflict, readConflict } from '@/place-form/rejections';
import { type Step, STEPS } from '@/place-form/steps';
import {
  createEditValues,
  getChanges,
  pickFields,
  type PlaceFormValues,
  toPlaceFields,
} from '@/place-form/values';
import { storePlace } from '@/places/queries';
import type { PlaceDetail } from '@/places/types';
import { editPlaceWrite } from '@/places/writes';
import { useDepthUnit } from '@/settings/store';
import { discardEntry, submitWrite } from '@/sync/actions';
import { showUnsavedToast } from '@/sync/feedback';
import { useEditedEntry } from '@/sync/hooks/useQueue';
import { goBack, SegmentedControl } from '@/ui';

interface EditPlaceFormProps {
  place: PlaceDetail;
  entryId: string | undefined;
  initialStep: Step;
}

export function EditPlaceForm({ place, entryId, initialStep }: EditPlaceFormProps) {
  const { t } = useTranslation('placeForm');
  const entry = useEditedEntry(editPlaceWrite, entryId);
  const version = entry?.payload.baseVersion ?? place.version;
  const state = usePlaceForm({
    initialValues: {
      ...createEditValues({ ...place, version }, entry?.payload.changes ?? {}, useDepthUnit()),
      allowDuplicate: entry?.payload.allowDuplicate ?? false,
    },
    initialStep,
    draftKey: `editPlace:${place.id}`,
    entry,
  });
  const { form, values, draft } = state;
  const conflict = readConflict(state.failure);
  const placeHref = `/places/${place.id}`;

  async function sendChanges(validValues: PlaceFormValues): Promise<void> {
    const { base, allowDuplicate } = validValues;
    const changes = getChanges(validValues, getCheckedCountryCode(validValues));
    if (!base || Object.keys(changes).length === 0) {
      draft.clear();
      if (entry) await discardEntry(entry).catch(showUnsavedToast);
      return goBack(placeHref);
    }
    const { placeId, version: baseVersion } = base;
    const payload = { placeId, placeName: place.name, baseVersion, changes, allowDuplicate };
    const options = { draft, replacedEntryId: entry?.id };
    const outcome = await submitWrite(editPlaceWrite, payload, options);
    if (state.showOutcome(outcome, t('edit.saved'))) goBack(placeHref);
  }

  /** Bases the edit on the server's current place, and saves it again. */
  function resolveConflict(
    { fields, place: currentPlace }: EditConflict,
    resolution: 'mine' | 'theirs',
  ) {
    const keptChanges = pickFields(
      getChanges(values, getCheckedCountryCode(values)),
      (name) => resolution === 'mine' || !fields.includes(name),
    );
    const { allowDuplicate, instanceId, depthUnit } = values;
    form.reset(
      { ...createEditValues(currentPlace, keptChanges, depthUnit), allowDuplicate, instanceId },
      { keepDefaultValues: true },
    );
    storePlace(currentPlace);
    state.clearFailure();
    void state.submitForm(sendChanges);
  }

  return (
    <>
      <PlaceFormScreen
        state={state}
        title={t('edit.title')}
        subtitle={place.name}
        fallbackHref={placeHref}
        header={
          <SegmentedControl
            label={t('edit.sections')}
            options={STEPS.map((step) => ({ value: step, label: t(`steps.${step}`) }))}
            value={state.step}
            onChange={state.setStep}
          />
        }
        submitLabel={t('edit.submit')}
        onSubmit={() => state.submitForm(sendChanges)}
        acceptDuplicate={{
          label: t('duplicate.keepBoth'),
          onPress: () => form.setValue('allowDuplicate', true),
        }}
        onOpenDuplicate={(placeId) => router.push(`/places/${placeId}`)}
      />
      {conflict && (
        <ConflictSheet
          conflict={conflict}
          fields={toPlaceFields(values)}
          onResolve={(resolution) => resolveConflict(conflict, resolution)}
          onClose={state.clearFailure}
        />
      )}
    </>
  );
}

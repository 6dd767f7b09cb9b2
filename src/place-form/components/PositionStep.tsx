import { useTranslation } from 'react-i18next';

import { getCodeMessage } from '@/api/errorMessages';
import { parseCoordinates } from '@/geo';
import type { PlaceFormState } from '@/place-form/hooks/usePlaceForm';
import { getTypeOptions } from '@/places/facts';
import type { PlaceType } from '@/places/types';
import { Banner, ChoiceChips, Field, Input } from '@/ui';

export function PositionStep({ state }: { state: PlaceFormState }) {
  const { t } = useTranslation(['placeForm', 'places']);
  const { form, values, check, resetPositionChecks } = state;
  const { errors } = form.formState;

  function changeCoordinates(text: string): void {
    form.setValue('coordinates', text, { shouldDirty: true });
    const position = parseCoordinates(text);
    if (!position) return;
    form.setValue('lat', position.lat);
    form.setValue('lon', position.lon);
    form.clearErrors('coordinates');
    resetPositionChecks();
  }

  function changeType(type: PlaceType): void {
    form.setValue('type', type, { shouldDirty: true });
    resetPositionChecks();
  }

  return (
    <>
      {(!check.isCovered || errors.lat) && (
        <Banner
          tone="danger"
          icon="map-marker-off-outline"
          title={getCodeMessage('outside_coverage')}
          message={t('position.coverage')}
        />
      )}
      <Field label={t('places:fields.type')}>
        <ChoiceChips
          label={t('places:fields.type')}
          options={getTypeOptions()}
          value={values.type}
          onChange={changeType}
        />
      </Field>
      <Field
        label={t('places:fields.position')}
        hint={t('position.hint')}
        error={errors.coordinates?.message}
      >
        <Input
          label={t('places:fields.position')}
          value={values.coordinates}
          onChangeText={changeCoordinates}
          onBlur={() => form.trigger('coordinates')}
          hasError={Boolean(errors.coordinates)}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Field>
    </>
  );
}

import { useTranslation } from 'react-i18next';

import { MAX_DESCRIPTION_LENGTH } from '@/place-form/schema';
import type { PlaceFormControl } from '@/place-form/values';
import { getAmenityOptions, getServiceOptions } from '@/places/facts';
import { ChipsField, MultilineField, TextField } from '@/ui';

export function ServicesStep({ control }: { control: PlaceFormControl }) {
  const { t } = useTranslation(['placeForm', 'places']);
  return (
    <>
      <ChipsField
        control={control}
        name="services"
        label={t('places:fields.services')}
        options={getServiceOptions()}
      />
      <ChipsField
        control={control}
        name="amenities"
        label={t('places:fields.amenities')}
        options={getAmenityOptions()}
      />
      <TextField
        control={control}
        name="phone"
        label={t('places:fields.phone')}
        placeholder={t('services.phonePlaceholder')}
        inputMode="tel"
        isOptional
      />
      <TextField
        control={control}
        name="vhfChannel"
        label={t('places:fields.vhfChannel')}
        placeholder={t('services.vhfPlaceholder')}
        autoCapitalize="characters"
        autoCorrect={false}
        isOptional
      />
      <MultilineField
        control={control}
        name="description"
        label={t('places:fields.description')}
        placeholder={t('services.notesPlaceholder')}
        characterLimit={MAX_DESCRIPTION_LENGTH}
        isOptional
      />
    </>
  );
}

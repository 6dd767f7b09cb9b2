import { type Control, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldGroup } from '@/guides/editor/FieldGroup';
import {
  EMPTY_SOURCE,
  MAX_NUMBER_SOURCES,
  MAX_RESCUE_NUMBERS,
  type SectionFormValues,
} from '@/guides/editor/sectionForm';
import { SourceFields } from '@/guides/editor/SourceFields';
import { Button, Text, TextField } from '@/ui';

export function RescueNumberFields({ control }: { control: Control<SectionFormValues> }) {
  const { t } = useTranslation('guides', { keyPrefix: 'editor' });
  const { fields, append, remove } = useFieldArray({ control, name: 'rescueNumbers' });
  return (
    <>
      <Text role="heading" variant="heading">
        {t('numbers')}
      </Text>
      {fields.map(({ id }, index) => (
        <FieldGroup
          key={id}
          title={t('number', { position: index + 1 })}
          removeLabel={t('removeNumber', { position: index + 1 })}
          onRemove={() => remove(index)}
        >
          <TextField
            control={control}
            name={`rescueNumbers.${index}.service`}
            label={t('service')}
          />
          <TextField
            control={control}
            name={`rescueNumbers.${index}.phone`}
            label={t('phone')}
            inputMode="tel"
          />
          <SourceFields
            control={control}
            name={`rescueNumbers.${index}.sources`}
            maxCount={MAX_NUMBER_SOURCES}
          />
        </FieldGroup>
      ))}
      {fields.length < MAX_RESCUE_NUMBERS && (
        <Button
          label={t('addNumber')}
          icon="phone-plus-outline"
          variant="tint"
          onPress={() => append({ service: '', phone: '', sources: [EMPTY_SOURCE] })}
        />
      )}
    </>
  );
}

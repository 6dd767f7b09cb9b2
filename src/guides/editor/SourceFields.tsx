import { type Control, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldGroup } from '@/guides/editor/FieldGroup';
import { EMPTY_SOURCE, type SectionFormValues } from '@/guides/editor/sectionForm';
import { Button, CheckboxField, TextField } from '@/ui';

interface SourceFieldsProps {
  control: Control<SectionFormValues>;
  name: 'sources' | `rescueNumbers.${number}.sources`;
  maxCount: number;
}

export function SourceFields({ control, name, maxCount }: SourceFieldsProps) {
  const { t } = useTranslation('guides', { keyPrefix: 'editor' });
  const { fields, append, remove } = useFieldArray({ control, name });
  return (
    <>
      {fields.map(({ id }, index) => (
        <FieldGroup
          key={id}
          title={t('source', { position: index + 1 })}
          removeLabel={t('removeSource', { position: index + 1 })}
          onRemove={() => remove(index)}
        >
          <TextField control={control} name={`${name}.${index}.title`} label={t('sourceTitle')} />
          <TextField
            control={control}
            name={`${name}.${index}.url`}
            label={t('sourceUrl')}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <TextField
            control={control}
            name={`${name}.${index}.year`}
            label={t('sourceYear')}
            inputMode="numeric"
            isOptional
          />
          <CheckboxField
            control={control}
            name={`${name}.${index}.isOfficial`}
            label={t('sourceOfficial')}
          />
        </FieldGroup>
      ))}
      {fields.length < maxCount && (
        <Button
          label={t('addSource')}
          icon="plus"
          variant="tint"
          onPress={() => append(EMPTY_SOURCE)}
        />
      )}
    </>
  );
}

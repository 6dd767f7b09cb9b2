import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatList } from '@/i18n/format';
import type { PlaceFormState } from '@/place-form/hooks/usePlaceForm';
import { getCompassOptions, getSeabedOptions } from '@/places/facts';
import { Banner, ChipsField, PickerField, spacing, TextField, useIsCompactWidth } from '@/ui';

export function DetailsStep({ state: { form, values, check } }: { state: PlaceFormState }) {
  const { t } = useTranslation(['placeForm', 'places']);
  const { control } = form;
  const isCompactWidth = useIsCompactWidth();
  const estimate = values.shelterFrom.length === 0 ? check.estimatedShelterFrom : [];
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('places:fields.name')}
        placeholder={t('details.namePlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <View style={isCompactWidth ? styles.stackedDepths : styles.depths}>
        {(['depthMinM', 'depthMaxM'] as const).map((name) => (
          <View key={name} style={!isCompactWidth && styles.depth}>
            <TextField
              control={control}
              name={name}
              label={t(`places:fields.${name}`)}
              unit={values.depthUnit}
              inputMode="decimal"
            />
          </View>
        ))}
      </View>
      <PickerField
        control={control}
        name="seabed"
        label={t('places:fields.seabed')}
        options={getSeabedOptions()}
        placeholder={t('notKnown')}
      />
      <ChipsField
        control={control}
        name="shelterFrom"
        label={t('places:fields.shelterFrom')}
        hint={t('details.shelterHint')}
        options={getCompassOptions()}
        columnCount={4}
      />
      {estimate.length > 0 && (
        <Banner
          tone="accent"
          icon="compass-outline"
          title={t('details.estimateTitle')}
          message={t('details.estimateMessage', { directions: formatList(estimate) })}
          action={{
            label: t('details.useEstimate'),
            onPress: () => form.setValue('shelterFrom', estimate, { shouldDirty: true }),
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  depths: { flexDirection: 'row', gap: spacing.md },
  stackedDepths: { gap: spacing.lg },
  depth: { flex: 1 },
});

import { format } from 'date-fns/format';
import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { formatDate } from '@/i18n/dates';
import { DatePicker } from '@/platform/components';
import type { ReviewValues } from '@/reviews/reviewForm';
import { Button, Field, FieldButton, IconButton, layoutStyles, useTheme } from '@/ui';

const formatToday = () => format(new Date(), 'yyyy-MM-dd');

export function VisitDateField({ control }: { control: Control<ReviewValues> }) {
  const { t } = useTranslation('reviews');
  const { colors, scheme } = useTheme();
  const { field, fieldState } = useController({ control, name: 'visitDate' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function togglePicker() {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  function selectDate(date: string | null) {
    field.onChange(date);
    setIsPickerOpen(false);
  }

  return (
    <Field
      label={t('form.visitDate')}
      hint={t('form.visitDateHint')}
      error={fieldState.error?.message}
      isOptional
    >
      <View style={layoutStyles.row}>
        <View style={layoutStyles.fill}>
          <FieldButton
            label={t('form.visitDate')}
            value={field.value && formatDate(field.value)}
            placeholder={t('form.visitDatePlaceholder')}
            icon="calendar-outline"
            hasError={fieldState.invalid}
            onPress={togglePicker}
          />
        </View>
        {field.value ? (
          <IconButton
            icon="close"
            color="textSecondary"
            label={t('form.clearVisitDate')}
            onPress={() => selectDate(null)}
          />
        ) : (
          // The iOS calendar opens with today selected, and reports no press on its selection.
          <Button
            variant="tint"
            size="small"
            label={t('form.today')}
            onPress={() => selectDate(formatToday())}
          />
        )}
      </View>
      {isPickerOpen && (
        <DatePicker
          value={field.value}
          maximumDate={formatToday()}
          onSelect={selectDate}
          onDismiss={() => setIsPickerOpen(false)}
          accessibilityLabel={t('form.visitDate')}
          colorScheme={scheme}
          accentColor={colors.accent}
        />
      )}
    </Field>
  );
}

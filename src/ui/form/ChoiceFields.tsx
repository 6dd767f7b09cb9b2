import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Checkbox } from '@/ui/controls/Checkbox';
import { ChipGroup, ChoiceChips } from '@/ui/controls/ChipGroup';
import { StarInput } from '@/ui/controls/StarInput';
import { type BoundFieldProps, Field, FieldMessage } from '@/ui/form/Field';
import { spacing } from '@/ui/theme/tokens';
import type { Option } from '@/ui/types';

interface OptionsFieldProps<Values extends FieldValues, Output> extends BoundFieldProps<
  Values,
  Output
> {
  options: readonly Option[];
}

/** Checkbox chips bound to an array of option values. */
export function ChipsField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  columnCount,
  ...labelProps
}: OptionsFieldProps<Values, Output> & { columnCount?: number }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...labelProps} error={fieldState.error?.message}>
      <ChipGroup
        label={labelProps.label}
        options={options}
        values={field.value ?? []}
        onChange={field.onChange}
        columnCount={columnCount}
      />
    </Field>
  );
}

/** Radio chips bound to one option value. */
export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...labelProps
}: OptionsFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...labelProps} error={fieldState.error?.message}>
      <ChoiceChips
        label={labelProps.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

export function StarsField<Values extends FieldValues, Output>({
  control,
  name,
  ...labelProps
}: BoundFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...labelProps} error={fieldState.error?.message}>
      <StarInput label={labelProps.label} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

export function CheckboxField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: BoundFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <View style={styles.checkbox}>
      <Checkbox label={label} isChecked={Boolean(field.value)} onChange={field.onChange} />
      <FieldMessage hint={hint} error={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({ checkbox: { gap: spacing.sm } });

import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Keyboard, Platform, View } from 'react-native';

import { type BoundFieldProps, Field } from '@/ui/form/Field';
import { FieldButton, useFrameStyles } from '@/ui/form/Input';
import { createThemedStyles, useTheme } from '@/ui/theme/ThemeProvider';
import { radii, sizes, spacing } from '@/ui/theme/tokens';
import { fontFamilies, textVariants } from '@/ui/theme/typography';
import type { Option } from '@/ui/types';

/** Picker value of the placeholder item, which the form stores as null. */
const NO_SELECTION = '';

interface PickerFieldProps<Values extends FieldValues, Output> extends BoundFieldProps<
  Values,
  Output
> {
  options: readonly Option[];
  /** Label of the item that clears the value. */
  placeholder: string;
}

/** On iOS the picker is a tall wheel, so it stays collapsed behind a FieldButton until pressed. */
export function PickerField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  placeholder,
  ...labelProps
}: PickerFieldProps<Values, Output>) {
  const styles = useStyles();
  const frameStyles = useFrameStyles();
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control, name });
  const [isExpanded, setIsExpanded] = useState(false);
  const isWheel = Platform.OS === 'ios';

  function toggleWheel() {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  }

  const picker = (
    <Picker<string>
      // Picker does not forward aria-label to its native view.
      accessibilityLabel={labelProps.label}
      prompt={labelProps.label}
      selectedValue={field.value ?? NO_SELECTION}
      onValueChange={(value) => field.onChange(value === NO_SELECTION ? null : value)}
      dropdownIconColor={colors.textSecondary}
      style={isWheel ? undefined : styles.dropdown}
      itemStyle={styles.wheelItem}
    >
      <Picker.Item label={placeholder} value={NO_SELECTION} />
      {options.map(({ label, value }) => (
        <Picker.Item key={value} label={label} value={value} />
      ))}
    </Picker>
  );

  return (
    <Field {...labelProps} error={fieldState.error?.message}>
      {isWheel ? (
        <>
          <FieldButton
            label={labelProps.label}
            value={options.find((option) => option.value === field.value)?.label}
            placeholder={placeholder}
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            hasError={fieldState.invalid}
            onPress={toggleWheel}
          />
          {isExpanded && picker}
        </>
      ) : (
        <View
          style={[
            frameStyles.frame,
            styles.dropdownFrame,
            fieldState.invalid && frameStyles.invalid,
          ]}
        >
          {picker}
        </View>
      )}
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dropdownFrame: { paddingHorizontal: spacing.sm },
  dropdown: {
    flex: 1,
    minHeight: sizes.control - 2,
    borderWidth: 0,
    borderRadius: radii.card,
    fontFamily: fontFamilies.regular,
    fontSize: textVariants.body.fontSize,
    color: colors.textPrimary,
    backgroundColor: colors.surface,
  },
  wheelItem: { fontFamily: fontFamilies.regular, fontSize: 18, color: colors.textPrimary },
}));

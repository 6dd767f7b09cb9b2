import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/ui/controls/IconButton';
import { Text } from '@/ui/display/Text';
import { CharacterCounter } from '@/ui/form/CharacterCounter';
import { type BoundFieldProps, Field } from '@/ui/form/Field';
import { Input, type InputProps } from '@/ui/form/Input';
import { spacing } from '@/ui/theme/tokens';

interface TextFieldProps<Values extends FieldValues, Output>
  extends
    BoundFieldProps<Values, Output>,
    Omit<InputProps, 'ref' | 'value' | 'onChangeText' | 'onBlur' | 'hasError'> {
  /** Drawn inside the field, after the text. */
  unit?: string;
  /** Shows a counter. Longer text is kept, so a paste is never cut; the form's schema rejects it. */
  characterLimit?: number;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isOptional,
  unit,
  characterLimit,
  trailing,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const text: string = value ?? '';
  const unitLabel = unit ? (
    <Text color="textSecondary" style={styles.unit}>
      {unit}
    </Text>
  ) : null;
  return (
    <Field
      label={label}
      hint={hint}
      isOptional={isOptional}
      error={error?.message}
      trailing={characterLimit ? <CharacterCounter text={text} limit={characterLimit} /> : null}
    >
      <Input
        {...inputProps}
        ref={ref}
        label={label}
        value={text}
        onChangeText={onChange}
        onBlur={onBlur}
        hasError={Boolean(error)}
        trailing={trailing ?? unitLabel}
      />
    </Field>
  );
}

export function MultilineField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output> & { characterLimit: number },
) {
  return <TextField multiline {...props} />;
}

export function PasswordField<Values extends FieldValues, Output>({
  isNewPassword,
  ...fieldProps
}: TextFieldProps<Values, Output> & { isNewPassword?: boolean }) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNewPassword ? 'new-password' : 'current-password'}
      {...fieldProps}
      secureTextEntry={!isVisible}
      trailing={
        <View style={styles.visibilityToggle}>
          <IconButton
            icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
            size={22}
            color="textSecondary"
            label={t(isVisible ? 'form.hidePassword' : 'form.showPassword')}
            onPress={() => setIsVisible(!isVisible)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  unit: { paddingRight: 14 },
  visibilityToggle: { paddingRight: spacing.xs },
});

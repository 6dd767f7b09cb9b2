import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInputProps } from 'react-native';

import { CODE_LENGTH, MIN_PASSWORD_LENGTH } from '@/auth/schemas';
import { Field, fontFamilies, Input, PasswordField, TextField } from '@/ui';

interface AuthFieldProps<Values extends FieldValues, Output> extends Pick<
  TextInputProps,
  'autoFocus' | 'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function EmailField<Values extends FieldValues, Output>(
  props: AuthFieldProps<Values, Output>,
) {
  const { t } = useTranslation('auth');
  return (
    <TextField
      {...props}
      label={t('fields.email')}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      // iOS pairs a saved password only with a field of type `username`.
      textContentType="username"
    />
  );
}

export function NewPasswordField<Values extends FieldValues, Output>(
  props: AuthFieldProps<Values, Output> & { label: string },
) {
  const { t } = useTranslation('auth');
  return (
    <PasswordField
      {...props}
      isNewPassword
      hint={t('fields.passwordHint', { min: MIN_PASSWORD_LENGTH })}
      passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
    />
  );
}

/** Keeps digits only and sets no `maxLength`, so that a pasted "123 456" is not truncated. */
export function CodeField<Values extends FieldValues, Output>({
  control,
  name,
  onComplete,
  ...inputProps
}: AuthFieldProps<Values, Output> & { onComplete: () => void }) {
  const { t } = useTranslation('auth');
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  function handleChangeText(text: string) {
    const code = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (code === value) return;
    onChange(code);
    if (code.length === CODE_LENGTH) onComplete();
  }

  return (
    <Field label={t('fields.code')} hint={t('fields.codeHint')} error={error?.message}>
      <Input
        {...inputProps}
        ref={ref}
        label={t('fields.code')}
        value={value}
        onChangeText={handleChangeText}
        onBlur={onBlur}
        hasError={Boolean(error)}
        placeholder={'–'.repeat(CODE_LENGTH)}
        inputMode="numeric"
        autoComplete="one-time-code"
        textContentType="oneTimeCode"
        style={styles.code}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: fontFamilies.semibold,
    fontSize: 28,
    fontVariant: ['tabular-nums'],
    letterSpacing: 12,
    textAlign: 'center',
  },
});

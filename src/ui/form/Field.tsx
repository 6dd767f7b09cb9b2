import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/ui/display/Icon';
import { Text } from '@/ui/display/Text';
import { layoutStyles } from '@/ui/theme/layoutStyles';
import { spacing } from '@/ui/theme/tokens';

interface FieldLabelProps {
  label: string;
  /** Shown below the control while there is no error. */
  hint?: string;
  isOptional?: boolean;
}

/** Props of every field bound to react-hook-form. `Output` is the form's type after its resolver. */
export interface BoundFieldProps<Values extends FieldValues, Output> extends FieldLabelProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

interface FieldMessageProps {
  hint?: string;
  error?: string | null;
}

export function FieldMessage({ hint, error }: FieldMessageProps) {
  if (error) {
    return (
      <View role="alert" style={styles.error}>
        <Icon isInline name="alert-circle" size={16} color="danger" style={styles.errorIcon} />
        <Text variant="caption" weight="medium" color="danger" style={layoutStyles.fill}>
          {error}
        </Text>
      </View>
    );
  }
  return hint ? (
    <Text variant="caption" color="textSecondary">
      {hint}
    </Text>
  ) : null;
}

interface FieldProps extends FieldLabelProps, FieldMessageProps {
  /** Drawn opposite the label, for example a CharacterCounter. */
  trailing?: ReactNode;
  children: ReactNode;
}

/** The label above a control, and its hint or error below. */
export function Field({ label, hint, error, isOptional, trailing, children }: FieldProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        {isOptional && (
          <Text variant="caption" color="textSecondary">
            {t('form.optional')}
          </Text>
        )}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {children}
      <FieldMessage hint={hint} error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  label: { flexShrink: 1 },
  trailing: { marginLeft: 'auto' },
  error: { flexDirection: 'row', gap: spacing.xs },
  errorIcon: { marginTop: 1 },
});

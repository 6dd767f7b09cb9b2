import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { BareInput, type BareInputProps } from '@/ui/controls/BareInput';
import { Touchable } from '@/ui/controls/Touchable';
import { Icon, type IconName } from '@/ui/display/Icon';
import { Text } from '@/ui/display/Text';
import { layoutStyles } from '@/ui/theme/layoutStyles';
import { createThemedStyles } from '@/ui/theme/ThemeProvider';
import { radii, sizes, spacing } from '@/ui/theme/tokens';

export interface InputProps extends BareInputProps {
  /** Accessible name; Field draws the visible label. */
  label: string;
  hasError?: boolean;
  trailing?: ReactNode;
}

export function Input({
  label,
  hasError = false,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: InputProps) {
  const styles = useFrameStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid]}>
      <BareInput
        aria-label={label}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.padding, inputProps.multiline && styles.multiline, style]}
      />
      {trailing}
    </View>
  );
}

interface FieldButtonProps {
  /** Accessible name; Field draws the visible label. */
  label: string;
  value: string | null | undefined;
  placeholder: string;
  icon?: IconName;
  hasError?: boolean;
  onPress: () => void;
}

/** Looks like an Input, and opens a picker. */
export function FieldButton({
  label,
  value,
  placeholder,
  icon = 'chevron-down',
  hasError,
  onPress,
}: FieldButtonProps) {
  const styles = useFrameStyles();
  return (
    <Touchable
      aria-label={`${label}, ${value ?? placeholder}`}
      onPress={() => onPress()}
      style={[styles.frame, styles.padding, hasError && styles.invalid]}
    >
      <Text color={value ? 'textPrimary' : 'textSecondary'} style={layoutStyles.fill}>
        {value ?? placeholder}
      </Text>
      <Icon name={icon} size={22} color="textSecondary" />
    </Touchable>
  );
}

export const useFrameStyles = createThemedStyles(({ colors }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  // A shadow thickens the border without moving the content.
  focused: { borderColor: colors.accent, boxShadow: `0px 0px 0px 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger, boxShadow: `0px 0px 0px 1px ${colors.danger}` },
  padding: { paddingHorizontal: 14, paddingVertical: spacing.md },
  multiline: { minHeight: 132, maxHeight: 220, lineHeight: 22, textAlignVertical: 'top' },
}));

import { type Ref, useContext } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { MaxFontScaleContext } from '@/ui/display/Text';
import { createThemedStyles, useTheme } from '@/ui/theme/ThemeProvider';
import { fontFamilies, textVariants } from '@/ui/theme/typography';

export interface BareInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed TextInput without a frame. Its parent draws the frame and the focus state. */
export function BareInput({ style, ...inputProps }: BareInputProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={maxFontScale}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // No lineHeight: iOS draws a single-line input off centre when it has one.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: fontFamilies.regular,
    fontSize: textVariants.body.fontSize,
    color: colors.textPrimary,
  },
}));

import { createContext, useContext } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '@/ui/theme/ThemeProvider';
import type { ColorName } from '@/ui/theme/tokens';
import {
  fontFamilies,
  type FontWeight,
  MAX_FONT_SCALE,
  MAX_HEADER_FONT_SCALE,
  type TextVariant,
  textVariants,
} from '@/ui/theme/typography';

/** Upper bound on the system font scale for the text below the provider. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Gives all digits one width, for numbers that change or line up in columns. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  weight,
  align,
  isTabular,
  style,
  ...textProps
}: TextProps) {
  const { colors } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'title' ? MAX_HEADER_FONT_SCALE : maxFontScale}
      {...textProps}
      style={[
        textVariants[variant],
        { color: colors[color] },
        weight && { fontFamily: fontFamilies[weight] },
        align && { textAlign: align },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}

import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '@/ui/theme/ThemeProvider';
import type { ColorName } from '@/ui/theme/tokens';
import {
  fontFamilies,
  type FontWeight,
  MAX_FONT_SCALE,
  type TextVariant,
  textVariants,
} from '@/ui/theme/typography';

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
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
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

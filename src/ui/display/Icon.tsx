// The package index would bundle the font of every icon set.
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useContext } from 'react';
import { type StyleProp, type TextStyle, View } from 'react-native';

import { MaxFontScaleContext } from '@/ui/display/Text';
import { useTheme } from '@/ui/theme/ThemeProvider';
import type { ColorName } from '@/ui/theme/tokens';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Follows the system text size, to stay aligned with the first line of adjacent text. */
  isInline?: boolean;
  style?: StyleProp<TextStyle>;
}

/** Decorative: the surrounding control or text carries the accessible name. */
export function Icon({
  name,
  size = 20,
  color = 'textPrimary',
  isInline = false,
  style,
}: IconProps) {
  const { colors } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      allowFontScaling={isInline}
      maxFontSizeMultiplier={maxFontScale}
      style={style}
    />
  );
}

interface IconDiscProps {
  icon: IconName;
  size?: number;
  color?: ColorName;
  backgroundColor?: ColorName;
}

export function IconDisc({
  icon,
  size = 40,
  color = 'accent',
  backgroundColor = 'accentTint',
}: IconDiscProps) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors[backgroundColor],
      }}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} color={color} />
    </View>
  );
}

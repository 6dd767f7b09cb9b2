import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { type ColorName, useTheme } from '@/ui';

interface WindArrowProps {
  /** Where the wind comes from. The arrow points the other way, with the wind. */
  fromDeg: number;
  size?: number;
  color?: ColorName;
}

export function WindArrow({ fromDeg, size = 20, color = 'textPrimary' }: WindArrowProps) {
  const { colors } = useTheme();
  const rotation = `${(fromDeg + 180) % 360}deg`;
  return (
    <View testID="wind-arrow" aria-hidden style={{ transform: [{ rotate: rotation }] }}>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d="M12 2 19 21 12 17 5 21Z" fill={colors[color]} />
      </Svg>
    </View>
  );
}

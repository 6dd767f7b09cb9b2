import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { IconDisc, type IconName } from '@/ui/display/Icon';
import { useTheme } from '@/ui/theme/ThemeProvider';
import type { ColorName } from '@/ui/theme/tokens';

const WIDTH = 208;
const HEIGHT = 148;

const OUTER_CONTOUR =
  'M14 84C6 56 30 34 58 28C80 23 88 6 118 6C150 6 160 26 180 40C202 55 206 86 188 106C172 124 150 122 130 134C108 147 78 144 60 130C44 118 21 110 14 84Z';
const INNER_CONTOUR =
  'M38 82C33 62 50 48 68 42C86 36 94 21 116 21C140 21 148 38 162 50C178 63 180 84 168 98C156 111 140 112 126 121C108 131 86 128 72 117C60 107 43 101 38 82Z';
const WAVES = 'M12 24q4-5 8 0t8 0t8 0M172 134q4-5 8 0t8 0t8 0';

interface StateIllustrationProps {
  icon: IconName;
  color: ColorName;
}

/** A chart vignette: `icon` as a pin inside a swinging circle and two depth contours. */
export function StateIllustration({ icon, color }: StateIllustrationProps) {
  const { colors, shadows } = useTheme();
  const tint = colors[color];
  return (
    <View aria-hidden style={styles.container}>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <G fill={tint} fillOpacity={0.07} stroke={tint} strokeOpacity={0.2}>
          <Path d={OUTER_CONTOUR} />
          <Path d={INNER_CONTOUR} />
        </G>
        <G fill="none" stroke={tint} strokeOpacity={0.5} strokeWidth={1.5} strokeLinecap="round">
          <Circle cx={WIDTH / 2} cy={HEIGHT / 2} r={42} strokeDasharray="1 5" />
          <Path d={WAVES} />
        </G>
      </Svg>
      <View style={[styles.pin, { boxShadow: shadows.raised }]}>
        <IconDisc icon={icon} size={64} color={color} backgroundColor="surface" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: WIDTH, height: HEIGHT, alignItems: 'center', justifyContent: 'center' },
  pin: { borderRadius: 32 },
});

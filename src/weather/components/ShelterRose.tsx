import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { COMPASS_POINTS, type CompassPoint, getCompassDegrees } from '@/geo';
import { type ColorName, fontFamilies, Icon, useTheme } from '@/ui';
import { WindArrow } from '@/weather/components/WindArrow';

const SIZE = 124;
const OUTER_RADIUS = 45;
const INNER_RADIUS = 26;
const LABEL_RADIUS = 55;
const HALF_SECTOR_DEG = 19.5;
const LABEL_FONT_SIZE = 12;
const CARDINAL_POINTS = ['N', 'E', 'S', 'W'] as const;

interface ShelterRoseProps {
  shelteredPoints: readonly CompassPoint[];
  isEstimated: boolean;
  windDeg: number | null;
  windColor: ColorName;
}

function getCoordinates(degrees: number, radius: number): [x: number, y: number] {
  const radians = (degrees * Math.PI) / 180;
  return [SIZE / 2 + radius * Math.sin(radians), SIZE / 2 - radius * Math.cos(radians)];
}

function buildSectorPath(point: CompassPoint): string {
  const start = getCompassDegrees(point) - HALF_SECTOR_DEG;
  const end = getCompassDegrees(point) + HALF_SECTOR_DEG;
  return [
    `M ${getCoordinates(start, OUTER_RADIUS)}`,
    `A ${OUTER_RADIUS} ${OUTER_RADIUS} 0 0 1 ${getCoordinates(end, OUTER_RADIUS)}`,
    `L ${getCoordinates(end, INNER_RADIUS)}`,
    `A ${INNER_RADIUS} ${INNER_RADIUS} 0 0 0 ${getCoordinates(start, INNER_RADIUS)} Z`,
  ].join(' ');
}

/** Sailors' sectors are solid and estimated ones dashed. Decorative: the card has the same in text. */
export function ShelterRose({
  shelteredPoints,
  isEstimated,
  windDeg,
  windColor,
}: ShelterRoseProps) {
  const { colors } = useTheme();
  const shelteredStyle = isEstimated
    ? { fill: colors.successTint, stroke: colors.success, strokeWidth: 1.4, strokeDasharray: '3 2' }
    : { fill: colors.success };
  return (
    <View aria-hidden style={styles.rose}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        {COMPASS_POINTS.map((point) => (
          <Path
            key={point}
            d={buildSectorPath(point)}
            {...(shelteredPoints.includes(point) ? shelteredStyle : { fill: colors.border })}
          />
        ))}
        {CARDINAL_POINTS.map((point) => {
          const [x, y] = getCoordinates(getCompassDegrees(point), LABEL_RADIUS);
          return (
            <SvgText
              key={point}
              x={x}
              y={y + LABEL_FONT_SIZE * 0.36}
              textAnchor="middle"
              fontSize={LABEL_FONT_SIZE}
              fontFamily={fontFamilies.semibold}
              fill={colors.textSecondary}
            >
              {point}
            </SvgText>
          );
        })}
      </Svg>
      {windDeg !== null && <WindArrow fromDeg={windDeg} size={30} color={windColor} />}
      {windDeg === null && shelteredPoints.length === 0 && (
        <Icon name="help" size={22} color="textSecondary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rose: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});

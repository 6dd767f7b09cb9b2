import { millisecondsInHour } from 'date-fns/constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line, Path, Text as SvgText } from 'react-native-svg';

import { interpolateHeight, type TideExtreme } from '@/tides/tideLevel';
import { fontFamilies, useTheme } from '@/ui';

const HEIGHT = 104;
const INSETS = { top: 24, bottom: 14, horizontal: 7 };
const SAMPLE_COUNT = 120;
const HISTORY_MS = 2 * millisecondsInHour;

interface TideCurveProps {
  /** The last extreme before `now`, then the upcoming ones. */
  extremes: readonly TideExtreme[];
  now: number;
}

export function TideCurve({ extremes, now }: TideCurveProps) {
  const { t } = useTranslation('tides');
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);

  const startTime = Math.max(Date.parse(extremes[0].time), now - HISTORY_MS);
  const duration = Date.parse(extremes[extremes.length - 1].time) - startTime;
  const heights = extremes.map(({ heightM }) => heightM);
  const [lowest, highest] = [Math.min(...heights), Math.max(...heights)];

  function getPoint(time: number) {
    const level = (interpolateHeight(extremes, time) - lowest) / (highest - lowest || 1);
    return {
      x: INSETS.horizontal + ((time - startTime) / duration) * (width - 2 * INSETS.horizontal),
      y: HEIGHT - INSETS.bottom - level * (HEIGHT - INSETS.top - INSETS.bottom),
    };
  }

  const samples = Array.from({ length: SAMPLE_COUNT + 1 }, (_, index) =>
    getPoint(startTime + (duration * index) / SAMPLE_COUNT),
  );
  const curve = `M ${samples.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' L ')}`;
  const current = getPoint(Math.max(now, startTime));

  return (
    <View
      aria-hidden
      style={{ height: HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Path d={`${curve} V ${HEIGHT} H ${INSETS.horizontal} Z`} fill={colors.accentTint} />
          <Path d={curve} fill="none" stroke={colors.accent} strokeWidth={2.5} />
          {extremes.slice(1).map(({ time }) => {
            const { x, y } = getPoint(Date.parse(time));
            return <Circle key={time} cx={x} cy={y} r={3.5} fill={colors.accent} />;
          })}
          <Line
            x1={current.x}
            x2={current.x}
            y1={2}
            y2={HEIGHT}
            stroke={colors.textSecondary}
            strokeDasharray="3 3"
          />
          <SvgText
            x={current.x + 5}
            y={12}
            fontSize={12}
            fontFamily={fontFamilies.semibold}
            fill={colors.textSecondary}
          >
            {t('now')}
          </SvgText>
          <Circle
            cx={current.x}
            cy={current.y}
            r={6}
            fill={colors.textPrimary}
            stroke={colors.surface}
            strokeWidth={2}
          />
        </Svg>
      )}
    </View>
  );
}

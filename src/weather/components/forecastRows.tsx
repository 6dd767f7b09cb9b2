import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatClockTime } from '@/i18n/dates';
import { radii, Text, toneColors, useTheme } from '@/ui';
import { WindArrow } from '@/weather/components/WindArrow';
import { formatDirection, formatValue } from '@/weather/format';
import type { ForecastStep } from '@/weather/types';
import { getWindTone } from '@/weather/windScale';

export interface ForecastRow {
  key: keyof ForecastStep;
  /** In points, before text scaling. */
  height: number;
  /** An optional row is omitted when no step has its variable. */
  isOptional?: boolean;
  renderCell: (step: ForecastStep) => ReactNode;
}

function WindSpeedCell({ windKn }: { windKn: number | null }) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[getWindTone(windKn)];
  return (
    <View style={[styles.speed, { backgroundColor: colors[background] }]}>
      <Text variant="rowTitle" weight="bold" color={foreground} isTabular>
        {formatValue(windKn)}
      </Text>
    </View>
  );
}

const renderValue = (value: string) => (
  <Text variant="detail" isTabular>
    {value}
  </Text>
);

const renderSecondaryValue = (value: string) => (
  <Text variant="caption" color="textSecondary" isTabular>
    {value}
  </Text>
);

export const FORECAST_ROWS: ForecastRow[] = [
  {
    key: 'time',
    height: 26,
    renderCell: ({ time }) => renderSecondaryValue(`${formatClockTime(time).slice(0, 2)}h`),
  },
  {
    key: 'windDeg',
    height: 46,
    renderCell: ({ windDeg }) => (
      <>
        {windDeg !== null && <WindArrow fromDeg={windDeg} />}
        <Text variant="caption">{formatDirection(windDeg)}</Text>
      </>
    ),
  },
  { key: 'windKn', height: 34, renderCell: ({ windKn }) => <WindSpeedCell windKn={windKn} /> },
  { key: 'gustKn', height: 28, renderCell: ({ gustKn }) => renderValue(formatValue(gustKn)) },
  { key: 'waveM', height: 28, renderCell: ({ waveM }) => renderValue(formatValue(waveM, 1)) },
  {
    key: 'waveDeg',
    height: 22,
    isOptional: true,
    renderCell: ({ waveDeg }) => renderSecondaryValue(formatDirection(waveDeg)),
  },
  {
    key: 'wavePeriodS',
    height: 22,
    isOptional: true,
    renderCell: ({ wavePeriodS }) => renderSecondaryValue(formatValue(wavePeriodS)),
  },
  {
    key: 'pressureHpa',
    height: 26,
    renderCell: ({ pressureHpa }) => renderSecondaryValue(formatValue(pressureHpa)),
  },
];

const styles = StyleSheet.create({
  speed: {
    alignSelf: 'stretch',
    alignItems: 'center',
    marginHorizontal: 2,
    paddingVertical: 3,
    borderRadius: radii.tag,
  },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { i18n } from '@/i18n';
import { formatClockTime } from '@/i18n/dates';
import { radii, Text, toneColors, useTheme } from '@/ui';
import { WindArrow } from '@/weather/components/WindArrow';
import { formatDirection, formatValue, MISSING_VALUE } from '@/weather/format';
import type { ForecastStep } from '@/weather/types';
import { getWindTone, isAtLeast, STRONG_WIND } from '@/weather/windScale';

/** In points, before text scaling. */
export const HEADING_HEIGHT = 28;

export interface ForecastRow {
  key: keyof ForecastStep;
  /** Set on the first row of a group. */
  heading?: 'wind' | 'waves' | 'pressure';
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

function GustCell({ gustKn }: { gustKn: number | null }) {
  const isStrong = isAtLeast(gustKn, STRONG_WIND.gustKn);
  return (
    <Text
      variant={isStrong ? 'label' : 'detail'}
      color={isStrong ? 'danger' : 'textPrimary'}
      isTabular
    >
      {formatValue(gustKn)}
    </Text>
  );
}

const renderSecondaryValue = (value: string) => (
  <Text variant="caption" color="textSecondary">
    {value}
  </Text>
);

export const FORECAST_ROWS: ForecastRow[] = [
  {
    key: 'time',
    height: 22,
    renderCell: ({ time }) => (
      <Text variant="caption" weight="semibold" isTabular>
        {`${formatClockTime(time).slice(0, 2)}h`}
      </Text>
    ),
  },
  {
    key: 'windDeg',
    heading: 'wind',
    height: 42,
    renderCell: ({ windDeg }) => (
      <>
        {windDeg !== null && <WindArrow fromDeg={windDeg} />}
        <Text variant="caption">{formatDirection(windDeg)}</Text>
      </>
    ),
  },
  { key: 'windKn', height: 34, renderCell: ({ windKn }) => <WindSpeedCell windKn={windKn} /> },
  { key: 'gustKn', height: 26, renderCell: ({ gustKn }) => <GustCell gustKn={gustKn} /> },
  {
    key: 'waveM',
    heading: 'waves',
    height: 26,
    renderCell: ({ waveM }) => (
      <Text variant="detail" isTabular>
        {formatValue(waveM, 1)}
      </Text>
    ),
  },
  {
    key: 'waveDeg',
    height: 24,
    isOptional: true,
    renderCell: ({ waveDeg }) => renderSecondaryValue(formatDirection(waveDeg)),
  },
  {
    key: 'wavePeriodS',
    height: 24,
    isOptional: true,
    renderCell: ({ wavePeriodS }) =>
      renderSecondaryValue(
        wavePeriodS === null
          ? MISSING_VALUE
          : i18n.t('weather:panel.seconds', { value: formatValue(wavePeriodS) }),
      ),
  },
  {
    key: 'pressureHpa',
    heading: 'pressure',
    height: 24,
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

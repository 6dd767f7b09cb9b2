import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { formatMonthName } from '@/i18n/dates';
import { Banner, spacing, Stat, Text } from '@/ui';
import { formatDirection, formatValue } from '@/weather/format';

export function ClimatologySummary({ climatology }: { climatology: Schemas['Climatology'] }) {
  const { t } = useTranslation('weather');
  const { month, windKn, windDeg, pressureHpa } = climatology;
  return (
    <>
      <Banner tone="caution" icon="information-outline" message={t('climatology.noForecast')} />
      <Text role="heading" variant="rowTitle">
        {t('climatology.title', { month: formatMonthName(month) })}
      </Text>
      <View style={styles.values}>
        <Stat label={t('climatology.wind')} value={formatValue(windKn)} unit={t('panel.knots')} />
        <Stat
          label={t('climatology.direction')}
          value={windDeg === null ? t('climatology.variable') : formatDirection(windDeg)}
        />
        <Stat
          label={t('climatology.pressure')}
          value={formatValue(pressureHpa)}
          unit={t('panel.hectopascals')}
        />
      </View>
      <Text variant="caption" color="textSecondary">
        {t('climatology.source')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  values: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
});

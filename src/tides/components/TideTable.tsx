import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatClockTime, formatWeekday } from '@/i18n/dates';
import { formatHeight, type TideExtreme } from '@/tides/tideLevel';
import { spacing, Text } from '@/ui';

export function TideTable({ extremes }: { extremes: readonly TideExtreme[] }) {
  const { t } = useTranslation('tides');
  return (
    <View role="list" style={styles.table}>
      {extremes.map(({ time, type, heightM }) => (
        <View key={time} role="listitem" accessible>
          <Text variant="caption" color="textSecondary">
            <Text variant="caption" weight="semibold">
              {t(type)}
            </Text>{' '}
            {formatWeekday(time)}
          </Text>
          <Text variant="heading" isTabular>
            {formatClockTime(time)}
          </Text>
          <Text variant="detail" color="textSecondary" isTabular>
            {t('height', { height: formatHeight(heightM) })}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
    rowGap: spacing.md,
  },
});

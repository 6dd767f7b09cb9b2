import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Position } from '@/geo';
import { useCurrentTime } from '@/platform/useCurrentTime';
import { Icon, spacing, Text } from '@/ui';
import { getForecastQueryOptions } from '@/weather/queries';
import { formatSunsetTime } from '@/weather/sunset';

/** Today's sunset at `place`, in the local time that its forecast gives. */
export function SunsetLabel({ place }: { place: Position & { id: string } }) {
  const { t } = useTranslation('weather');
  const now = useCurrentTime();
  const { data: forecast, isLoading } = useQuery(getForecastQueryOptions(place.id));
  const time = formatSunsetTime(place, now, forecast?.utcOffsets);
  if (isLoading || time === null) return null;
  return (
    <View style={styles.row}>
      <Icon name="weather-sunset-down" size={17} color="textSecondary" />
      <Text variant="detail" color="textSecondary" isTabular>
        {t('sunset', { time })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});

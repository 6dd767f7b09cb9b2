import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDistance, getDistanceMeters } from '@/geo';
import type { Nearby } from '@/nearby/hooks/useNearby';
import { Icon, SheetGrabber, spacing, Text, Touchable } from '@/ui';
import { SunsetLabel } from '@/weather/components/SunsetLabel';

interface NearbyHeaderProps {
  nearby: Nearby;
  isExpanded: boolean;
  onPress(): void;
}

export function NearbyHeader({ nearby, isExpanded, onPress }: NearbyHeaderProps) {
  const { t } = useTranslation('nearby');
  const { origin, places, isBeyondRadius, status } = nearby;
  const closestPlace = places.at(0);
  const collapsedText = closestPlace
    ? t('collapsed.closest', {
        distance: formatDistance(getDistanceMeters(origin.position, closestPlace)),
      })
    : t(`collapsed.${status}`);

  return (
    <Touchable aria-expanded={isExpanded} onPress={onPress}>
      <SheetGrabber />
      <View style={styles.row}>
        <View style={styles.titles}>
          <Text variant="heading">{t('title')}</Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {t(`origin.${origin.kind}`)}
          </Text>
        </View>
        {isExpanded ? (
          closestPlace && !isBeyondRadius && <SunsetLabel place={closestPlace} />
        ) : (
          <Text variant="detail" color="textSecondary" isTabular>
            {collapsedText}
          </Text>
        )}
        <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} size={22} color="textSecondary" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1 },
});

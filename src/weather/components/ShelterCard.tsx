import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COMPASS_POINTS, getCompassDegrees } from '@/geo';
import { Button, Card, layoutStyles, Separator, spacing, Text } from '@/ui';
import { ShelterRose } from '@/weather/components/ShelterRose';
import { TonightSummary } from '@/weather/components/TonightSummary';
import { TonightTag } from '@/weather/components/TonightTag';
import { formatCompassList, formatCompassPoints } from '@/weather/format';
import { useOvernightShelter } from '@/weather/hooks/useOvernightShelter';
import { getShelterDirections } from '@/weather/overnightShelter';
import type { ShelterPlace } from '@/weather/types';

const MAX_LISTED_OPEN_POINT_COUNT = 4;

interface ShelterCardProps {
  place: ShelterPlace;
  /** Opens the place form. Offered while no sailor has entered the shelter. */
  onEditShelter: () => void;
}

export function ShelterCard({ place, onEditShelter }: ShelterCardProps) {
  const { t } = useTranslation('weather');
  const { shelter } = useOvernightShelter(place);
  const { points, isEstimated } = getShelterDirections(place);
  const openPoints = COMPASS_POINTS.filter((point) => !points.includes(point));
  const isOpen = shelter.result === 'open';
  const isOpenToWind = isOpen && shelter.cause === 'wind';

  function describeDirections(): string {
    if (points.length === 0) return t('shelter.invitation');
    if (openPoints.length === 0) return t('shelter.allRound');
    const sheltered = formatCompassPoints(points);
    return openPoints.length > MAX_LISTED_OPEN_POINT_COUNT
      ? t('shelter.mostlyOpen', { sheltered })
      : t('shelter.directions', { sheltered, open: formatCompassList(openPoints) });
  }

  return (
    <Card aria-label={t('shelter.title')}>
      <View style={styles.row}>
        <ShelterRose
          shelteredPoints={points}
          isEstimated={isEstimated}
          windDeg={
            isOpenToWind ? getCompassDegrees(shelter.direction) : (shelter.wind?.windDeg ?? null)
          }
          windColor={isOpenToWind ? 'caution' : 'textPrimary'}
        />
        <View style={styles.description}>
          <TonightTag place={place} variant="heading" />
          <Text variant="detail">{describeDirections()}</Text>
          {isEstimated && (
            <Text variant="caption" weight="semibold" color="textSecondary">
              {t('shelter.estimated')}
            </Text>
          )}
        </View>
      </View>
      <Separator />
      <View style={styles.notes}>
        {isOpen && (
          <Text variant="detail">
            {t(`shelter.exposure.${shelter.cause}`, { direction: shelter.direction })}
          </Text>
        )}
        <TonightSummary place={place} />
        {isEstimated && (
          <Text variant="caption" color="textSecondary">
            {t('shelter.estimateLimit')}
          </Text>
        )}
      </View>
      {place.shelterFrom.length === 0 && (
        <View style={layoutStyles.row}>
          <Button
            label={t(isEstimated ? 'shelter.confirm' : 'shelter.add')}
            icon="compass-outline"
            variant="tint"
            size="small"
            onPress={onEditShelter}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  description: { flexGrow: 1, flexShrink: 1, flexBasis: 150, gap: spacing.sm },
  notes: { gap: spacing.xs },
});

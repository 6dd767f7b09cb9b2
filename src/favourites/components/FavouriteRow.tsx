import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { FavouriteButton } from '@/favourites/components/FavouriteButton';
import type { Favourite } from '@/favourites/hooks/useFavourites';
import {
  formatBearing,
  formatDistance,
  getBearingDegrees,
  getDistanceMeters,
  type Position,
} from '@/geo';
import { joinDetails } from '@/i18n/format';
import { WarningCountTag } from '@/places/components/tags';
import { TypeBadge } from '@/places/components/TypeBadge';
import { getFactLabel } from '@/places/facts';
import { EntryStatus } from '@/sync/components/EntryStatus';
import { ListRow, RatingSummary, spacing, Text, useIsCompactWidth } from '@/ui';

interface FavouriteRowProps {
  favourite: Favourite;
  origin: Position | null;
}

/** The heart takes the width that PlaceRow gives to the distance, so here it has its own line. */
export function FavouriteRow({ favourite: { place, unsentEntry }, origin }: FavouriteRowProps) {
  const isCompactWidth = useIsCompactWidth();
  return (
    <ListRow
      title={place.name}
      subtitle={joinDetails([getFactLabel(place.type), place.countryName])}
      leading={!isCompactWidth && <TypeBadge type={place.type} />}
      trailing={<FavouriteButton place={place} hasUndo />}
      onPress={() => router.push(`/places/${place.id}`)}
    >
      <View style={styles.details}>
        {origin && (
          <Text variant="label" isTabular>
            {formatDistance(getDistanceMeters(origin, place))}
            <Text variant="detail" color="textSecondary" isTabular>
              {` · ${formatBearing(getBearingDegrees(origin, place))}`}
            </Text>
          </Text>
        )}
        {place.reviewCount > 0 && (
          <RatingSummary average={place.averageRating} reviewCount={place.reviewCount} />
        )}
        <WarningCountTag count={place.warningCount} />
        {unsentEntry && <EntryStatus entry={unsentEntry} />}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    marginTop: 2,
  },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  type DepthUnit,
  formatBearing,
  formatDepthRange,
  formatDistance,
  getBearingDegrees,
  getDistanceMeters,
  type Position,
} from '@/geo';
import { i18n } from '@/i18n';
import { joinDetails } from '@/i18n/format';
import { PendingPlaceTag, WarningCountTag } from '@/places/components/tags';
import { TypeBadge } from '@/places/components/TypeBadge';
import { getFactLabel } from '@/places/facts';
import type { PlaceSummary } from '@/places/types';
import { useDepthUnit } from '@/settings/store';
import {
  createThemedStyles,
  layoutStyles,
  RatingSummary,
  spacing,
  Text,
  Touchable,
  useIsCompactWidth,
} from '@/ui';

interface PlaceRowProps {
  place: PlaceSummary;
  onPress: () => void;
  /** `facts` gives "5–12 m · Sand" where known. `location` gives "Anchorage · Greece". */
  details?: 'facts' | 'location';
  /** Shows the distance and bearing from here. */
  origin?: Position | null;
  /** Drawn before the row's own warning and pending tags. */
  tags?: ReactNode;
}

function describeLocation(place: PlaceSummary): string {
  return joinDetails([getFactLabel(place.type), place.countryName]);
}

function describeFacts(place: PlaceSummary, depthUnit: DepthUnit): string {
  const seabed = place.seabed && getFactLabel(place.seabed);
  const vhf = place.vhfChannel && i18n.t('places:vhf', { channel: place.vhfChannel });
  return joinDetails([
    formatDepthRange(place.depthMinM, place.depthMaxM, depthUnit),
    place.type === 'anchorage' ? (seabed ?? vhf) : (vhf ?? seabed),
  ]);
}

export function PlaceRow({ place, onPress, details = 'facts', origin, tags }: PlaceRowProps) {
  const styles = useStyles();
  const depthUnit = useDepthUnit();
  const isCompactWidth = useIsCompactWidth();
  const facts = details === 'facts' ? describeFacts(place, depthUnit) : '';
  return (
    <Touchable onPress={() => onPress()} style={styles.row} pressedStyle={styles.pressed}>
      {!isCompactWidth && <TypeBadge type={place.type} />}
      <View style={styles.body}>
        <View style={styles.summary}>
          <View style={layoutStyles.fill}>
            <Text variant="rowTitle" numberOfLines={2}>
              {place.name}
            </Text>
            <Text variant="detail" color="textSecondary">
              {facts || describeLocation(place)}
              {place.reviewCount > 0 && (
                <>
                  {' · '}
                  <RatingSummary average={place.averageRating} reviewCount={place.reviewCount} />
                </>
              )}
            </Text>
            {origin && isCompactWidth && (
              <DistanceAndBearing origin={origin} destination={place} isInline />
            )}
          </View>
          {origin && !isCompactWidth && <DistanceAndBearing origin={origin} destination={place} />}
        </View>
        {(tags || place.warningCount > 0 || place.isPending) && (
          <View style={styles.tags}>
            {tags}
            <WarningCountTag count={place.warningCount} />
            {place.isPending && <PendingPlaceTag />}
          </View>
        )}
      </View>
    </Touchable>
  );
}

interface DistanceAndBearingProps {
  origin: Position;
  destination: Position;
  isInline?: boolean;
}

function DistanceAndBearing({ origin, destination, isInline }: DistanceAndBearingProps) {
  return (
    <View style={isInline ? distanceStyles.line : distanceStyles.column}>
      <Text variant={isInline ? 'label' : 'rowTitle'} isTabular>
        {formatDistance(getDistanceMeters(origin, destination))}
      </Text>
      <Text variant="detail" color="textSecondary" isTabular>
        {formatBearing(getBearingDegrees(origin, destination))}
      </Text>
    </View>
  );
}

const distanceStyles = StyleSheet.create({
  column: { alignItems: 'flex-end' },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: 2 },
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  pressed: { backgroundColor: colors.fill },
  body: { flex: 1, gap: spacing.xs },
  summary: { flexDirection: 'row', gap: spacing.sm },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
}));

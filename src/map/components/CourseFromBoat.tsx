import {
  formatBearing,
  formatDistance,
  getBearingDegrees,
  getDistanceMeters,
  type Position,
} from '@/geo';
import { joinDetails } from '@/i18n/format';
import { useBoatPosition } from '@/places/boat/store';
import { Text } from '@/ui';

/** "2.7 NM · 157°" from the boat, or `fallback` when there is no GPS fix. */
export function CourseFromBoat({ to, fallback }: { to: Position; fallback: string }) {
  const boat = useBoatPosition();
  const text = boat
    ? joinDetails([
        formatDistance(getDistanceMeters(boat, to)),
        formatBearing(getBearingDegrees(boat, to)),
      ])
    : fallback;
  return (
    <Text variant="detail" color="textSecondary" isTabular>
      {text}
    </Text>
  );
}

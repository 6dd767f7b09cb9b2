import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChartThumbnail } from '@/chart';
import { type Bounds, getBoundsCenter } from '@/geo';
import { formatByteSize, joinDetails } from '@/i18n/format';
import type { SavedArea } from '@/saved-areas/store';
import { layoutStyles, radii, spacing, Text, useIsCompactWidth } from '@/ui';

const THUMBNAIL_SIZE = 72;
const TILE_SIZE = 256;
const MAX_THUMBNAIL_ZOOM = 12;

/** Returns the zoom at which the area's width about fills the thumbnail. */
function getThumbnailZoom({ west, east }: Bounds): number {
  const zoom = Math.round(Math.log2((360 * THUMBNAIL_SIZE) / (TILE_SIZE * (east - west))));
  return Math.max(0, Math.min(zoom, MAX_THUMBNAIL_ZOOM));
}

export function AreaSummary({ area }: { area: SavedArea }) {
  const { t } = useTranslation('savedAreas');
  const isCompactWidth = useIsCompactWidth();
  return (
    <View style={styles.row}>
      {!isCompactWidth && (
        <ChartThumbnail
          position={getBoundsCenter(area.bounds)}
          zoom={getThumbnailZoom(area.bounds)}
          width={THUMBNAIL_SIZE}
          height={THUMBNAIL_SIZE}
          style={styles.thumbnail}
        />
      )}
      <View style={layoutStyles.fill}>
        <Text variant="rowTitle">{area.name}</Text>
        <Text variant="detail" color="textSecondary" isTabular>
          {joinDetails([
            t('placeCount', { count: area.placeCount }),
            formatByteSize(area.byteCount),
            area.includesImagery && t('parts.imagery'),
          ])}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { borderRadius: radii.card },
});

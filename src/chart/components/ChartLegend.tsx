import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChartNotice } from '@/chart/components/ChartNotice';
import { getScaleBar } from '@/chart/scale';
import type { AttributedImagerySet } from '@/chart/tiles/manifest';
import type { TileStatus } from '@/chart/tiles/TileFeed';
import { joinDetails } from '@/i18n/format';
import type { ChartPalette } from '@/map-page/palette';
import type { Insets, MapStyle, Viewport } from '@/map-page/protocol';
import { findImageryAt } from '@/map-page/tileGrid';
import { spacing, Text } from '@/ui';

const SCALE_BAR_MAX_WIDTH = 70;
/** From this zoom, one pixel of the bundled satellite picture is over 50 px wide. */
const COARSE_IMAGERY_MIN_ZOOM = 10;

type Props = {
  viewport: Viewport | null;
  mapStyle: MapStyle;
  imagery: AttributedImagerySet[];
  tileStatus: TileStatus;
  palette: ChartPalette;
  insets: Insets;
};

function listVisibleImagery({ mapStyle, imagery, viewport }: Props): AttributedImagerySet[] {
  if (mapStyle !== 'satellite' || !viewport) return [];
  const { west, south, east, north } = viewport.bounds;
  return imagery.filter(
    ({ bounds, minZoom }) =>
      viewport.zoom >= minZoom &&
      bounds.west < east &&
      bounds.east > west &&
      bounds.south < north &&
      bounds.north > south,
  );
}

/** The notice, the scale bar and the attribution, in the lower left corner of the map. */
export function ChartLegend(props: Props): ReactElement {
  const { viewport, mapStyle, imagery, tileStatus, palette, insets } = props;
  const { t } = useTranslation('chart');
  const scaleBar = viewport && getScaleBar(viewport, SCALE_BAR_MAX_WIDTH);
  const isImageryCoarse =
    mapStyle === 'satellite' &&
    viewport !== null &&
    viewport.zoom >= COARSE_IMAGERY_MIN_ZOOM &&
    findImageryAt(imagery, viewport).length === 0;
  const imageryCredits = new Set(listVisibleImagery(props).map((set) => set.attribution));
  const textStyle = [styles.text, { color: palette.townLabel, textShadowColor: palette.labelHalo }];
  // Imagery can be as light as the text, so a shadow alone is not enough there.
  const backingStyle = mapStyle === 'satellite' && [
    styles.backing,
    { backgroundColor: palette.labelHalo },
  ];

  return (
    <View
      style={[styles.legend, { left: insets.left, right: insets.right, bottom: insets.bottom }]}
    >
      <ChartNotice tileStatus={tileStatus} isImageryCoarse={isImageryCoarse} />
      <View style={styles.row}>
        {scaleBar && (
          <View style={[styles.scale, backingStyle]}>
            <View style={[styles.bar, { width: scaleBar.width, borderColor: palette.townLabel }]} />
            <Text weight="semibold" isTabular allowFontScaling={false} style={textStyle}>
              {t('scale', { distance: scaleBar.nauticalMiles })}
            </Text>
          </View>
        )}
        <Text allowFontScaling={false} style={[textStyle, backingStyle]}>
          {joinDetails([t(`attribution.${mapStyle}`), ...imageryCredits, t('notForNavigation')])}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    position: 'absolute',
    alignItems: 'flex-start',
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xs,
    pointerEvents: 'none',
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, maxWidth: '100%' },
  backing: { paddingHorizontal: spacing.xs, borderRadius: spacing.xs },
  scale: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1, fontSize: 10, lineHeight: 13, textShadowRadius: 3 },
  bar: { height: 4, borderWidth: 1, borderTopWidth: 0 },
});

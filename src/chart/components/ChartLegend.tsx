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

const SCALE_BAR_MAX_WIDTH = 90;
/** From this zoom, one pixel of the bundled satellite picture is over 50 px wide. */
const COARSE_IMAGERY_MIN_ZOOM = 10;
const MAX_FONT_SCALE = 1.2;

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
  const chipStyle = [styles.chip, { backgroundColor: palette.labelHalo }];
  const textStyle = [styles.text, { color: palette.placeLabel }];

  return (
    <View
      style={[styles.legend, { left: insets.left, right: insets.right, bottom: insets.bottom }]}
    >
      <ChartNotice tileStatus={tileStatus} isImageryCoarse={isImageryCoarse} />
      {scaleBar && (
        <View style={chipStyle}>
          <View style={[styles.bar, { width: scaleBar.width, borderColor: palette.placeLabel }]} />
          <Text weight="medium" isTabular maxFontSizeMultiplier={MAX_FONT_SCALE} style={textStyle}>
            {t('scale', { distance: scaleBar.nauticalMiles })}
          </Text>
        </View>
      )}
      <View style={chipStyle}>
        <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={textStyle}>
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
    gap: 3,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
    pointerEvents: 'none',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: 5,
  },
  text: { flexShrink: 1, fontSize: 10.5, lineHeight: 14 },
  bar: { height: 5, borderWidth: 1.25, borderTopWidth: 0 },
});

import { type ReactElement, useId, useMemo } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { ClipPath, Defs, G, Path, Rect } from 'react-native-svg';

import { ThumbnailPin } from '@/chart/components/ThumbnailPin';
import { useLandPath } from '@/chart/hooks/useLandPath';
import { createFrame, type Frame, getTileBox, listFrameTiles } from '@/chart/thumbnailGeometry';
import type { Position } from '@/geo/position';
import { getChartPalette, getCoastStrokes } from '@/map-page/palette';
import type { PinType } from '@/map-page/protocol';
import { formatTileKey, type TileId } from '@/map-page/tileGrid';
import { useTheme } from '@/ui';

/** From this height the thumbnail is a header: it has a full pin, and shows more detail. */
const HEADER_MIN_HEIGHT = 120;
const HEADER_ZOOM = 14;
const CARD_ZOOM = 12;
/** A header's position lies below its centre, since the pin rises above the position. */
const HEADER_ANCHOR_FRACTION = 0.68;

type Props = {
  position: Position;
  width: number;
  height: number;
  /** An integer. The default depends on `height`. */
  zoom?: number;
  /** Marks the position. */
  pinType?: PinType;
  style?: StyleProp<ViewStyle>;
};

function ThumbnailTile({ id, frame }: { id: TileId; frame: Frame }): ReactElement | null {
  const palette = getChartPalette('chart', useTheme().scheme);
  const clipId = useId();
  const landPath = useLandPath(formatTileKey(id), frame);
  if (landPath === null) return null;

  const { left, top, right, bottom } = getTileBox(id, frame);
  const rectangle = { x: left, y: top, width: right - left, height: bottom - top };
  const strokes = getCoastStrokes(frame.height < HEADER_MIN_HEIGHT ? 8 : frame.zoom);
  return (
    <G>
      <Defs>
        <ClipPath id={`${clipId}-tile`}>
          <Rect {...rectangle} />
        </ClipPath>
        <ClipPath id={`${clipId}-land`}>
          <Path d={landPath} clipRule="evenodd" />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId}-tile)`} fill="none" strokeLinejoin="round">
        <Rect {...rectangle} fill={palette.water} />
        <Path d={landPath} fill={palette.land} fillRule="evenodd" />
        <G clipPath={`url(#${clipId}-land)`} stroke={palette.coastShade}>
          {strokes.shades.map((width) => (
            <Path key={width} d={landPath} strokeWidth={width} />
          ))}
        </G>
        <Path d={landPath} stroke={palette.shoreline} strokeWidth={strokes.shoreline} />
      </G>
    </G>
  );
}

/** A still picture of the chart around `position`, without a WebView. It is decorative. */
export function ChartThumbnail({
  position: { lat, lon },
  width,
  height,
  zoom,
  pinType,
  style,
}: Props): ReactElement {
  const palette = getChartPalette('chart', useTheme().scheme);
  const isHeader = height >= HEADER_MIN_HEIGHT;
  const anchorY = height * (isHeader && pinType ? HEADER_ANCHOR_FRACTION : 0.5);
  const frameZoom = zoom ?? (isHeader ? HEADER_ZOOM : CARD_ZOOM);
  const frame = useMemo(
    () => createFrame({ lat, lon }, frameZoom, { width, height }, { x: width / 2, y: anchorY }),
    [lat, lon, frameZoom, width, height, anchorY],
  );

  return (
    <View
      aria-hidden
      style={[styles.container, { width, height, backgroundColor: palette.blank }, style]}
    >
      <Svg width={width} height={height}>
        {listFrameTiles(frame).map((id) => (
          <ThumbnailTile key={formatTileKey(id)} id={id} frame={frame} />
        ))}
      </Svg>
      {pinType && (
        <View style={[styles.anchor, { left: width / 2, top: anchorY }]}>
          <ThumbnailPin type={pinType} isRaised={isHeader} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  anchor: { position: 'absolute' },
});

import {
  type ReactElement,
  type Ref,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { ChartLegend } from '@/chart/components/ChartLegend';
import { useImagerySets } from '@/chart/hooks/useImagerySets';
import { serializeMessage, usePageConnection, usePageState } from '@/chart/hooks/usePageConnection';
import { useTileFeed } from '@/chart/hooks/useTileFeed';
import type { Bounds, Position } from '@/geo/position';
import { MAP_PAGE_HTML } from '@/map-page/html.generated';
import { parsePageMessage } from '@/map-page/pageMessages';
import { getChartPalette } from '@/map-page/palette';
import { encodePins } from '@/map-page/pinColumns';
import type {
  Boat,
  Camera,
  CameraTarget,
  ChartPin,
  DraggablePin,
  Insets,
  MapStyle,
  Viewport,
} from '@/map-page/protocol';
import { WebViewHost } from '@/platform/components';
import { playImpactHaptic, useTheme } from '@/ui';

/** The zoom at which a place opens. */
export const PLACE_ZOOM = 14;

const NO_PINS: ChartPin[] = [];

/** Both methods centre their target in the part of the map that `insets` leaves uncovered. */
export type MapPageHostHandle = {
  /** Keeps the current zoom when `zoom` is omitted. */
  moveTo(position: Position, zoom?: number): void;
  fitBounds(bounds: Bounds, maxZoom?: number): void;
};

export type MapPageHostProps = {
  ref?: Ref<MapPageHostHandle>;
  initialCamera: Camera;
  /** Keep the array's identity between renders: each new array is encoded again. */
  pins?: readonly ChartPin[];
  /** Drawn even when `pins` does not contain it. */
  selectedPin?: ChartPin | null;
  boat?: Boat | null;
  draggablePin?: DraggablePin | null;
  mapStyle?: MapStyle;
  /** The edges covered by floating views. The legend and the selected pin stay clear of them. */
  insets?: Partial<Insets>;
  isInteractive?: boolean;
  style?: StyleProp<ViewStyle>;
  onViewportChange?(viewport: Viewport): void;
  onPinPress?(id: string): void;
  onMapPress?(position: Position): void;
  onLongPress?(position: Position): void;
  onDraggablePinMove?(position: Position): void;
};

/** Hosts the map page. The props are the whole state, so a reloaded page is restored from them. */
export function MapPageHost({
  ref,
  initialCamera,
  pins = NO_PINS,
  selectedPin = null,
  boat = null,
  draggablePin = null,
  mapStyle = 'chart',
  insets: partialInsets,
  isInteractive = true,
  style,
  ...handlers
}: MapPageHostProps): ReactElement {
  const { t } = useTranslation('chart');
  const { scheme: colorScheme } = useTheme();
  const { webViewRef, sendToPage, initializePage, connection } = usePageConnection();
  const { tileFeed, tileStatus } = useTileFeed(sendToPage);
  const imagery = useImagerySets();
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [cameraTarget, setCameraTarget] = useState<CameraTarget | null>(null);
  const sentCameraTargetRef = useRef<CameraTarget | null>(null);

  const appearance = { mapStyle, colorScheme, imagery };
  const insets = { top: 0, right: 0, bottom: 0, left: 0, ...partialInsets };
  const pinsText = useMemo(
    () => serializeMessage({ type: 'pins', columns: encodePins(pins) }),
    [pins],
  );

  usePageState(connection, serializeMessage({ type: 'appearance', appearance }));
  usePageState(connection, serializeMessage({ type: 'insets', insets }));
  // Sent by an effect, so that the page has the insets of the same render.
  useEffect(() => {
    if (connection.loadCount === 0 || cameraTarget === sentCameraTargetRef.current) return;
    sentCameraTargetRef.current = cameraTarget;
    if (cameraTarget) sendToPage({ type: 'camera', target: cameraTarget });
  }, [connection.loadCount, cameraTarget, sendToPage]);
  usePageState(connection, serializeMessage({ type: 'selection', pin: selectedPin }));
  usePageState(connection, serializeMessage({ type: 'boat', boat }));
  usePageState(connection, serializeMessage({ type: 'draggablePin', pin: draggablePin }));
  usePageState(connection, pinsText);

  useImperativeHandle(
    ref,
    () => ({
      moveTo: ({ lat, lon }, zoom) =>
        setCameraTarget({ kind: 'position', position: { lat, lon }, zoom }),
      fitBounds: (bounds, maxZoom = PLACE_ZOOM) =>
        setCameraTarget({ kind: 'bounds', bounds, maxZoom }),
    }),
    [],
  );

  function handleMessage(text: string): void {
    const message = parsePageMessage(text);
    switch (message?.type) {
      case 'ready': {
        const { lat, lon, zoom } = viewport ?? initialCamera;
        const strings = t('page', { returnObjects: true });
        const camera = { lat, lon, zoom };
        tileFeed.setRequests([]);
        return initializePage({ type: 'init', camera, appearance, isInteractive, strings });
      }
      case 'viewport':
        setViewport(message.viewport);
        return handlers.onViewportChange?.(message.viewport);
      case 'tileRequests':
        return tileFeed.setRequests(message.requests);
      case 'pinPress':
        return handlers.onPinPress?.(message.id);
      case 'mapPress':
        return handlers.onMapPress?.(message.position);
      case 'longPress':
        if (handlers.onLongPress) playImpactHaptic();
        return handlers.onLongPress?.(message.position);
      case 'draggablePinMove':
        return handlers.onDraggablePinMove?.(message.position);
    }
  }

  const palette = getChartPalette(mapStyle, colorScheme);
  return (
    <View
      style={[
        styles.container,
        { backgroundColor: palette.blank, pointerEvents: isInteractive ? 'auto' : 'none' },
        style,
      ]}
    >
      <WebViewHost
        ref={webViewRef}
        html={MAP_PAGE_HTML}
        onMessage={handleMessage}
        accessibilityLabel={t('map')}
        style={StyleSheet.absoluteFill}
        testID="chart-view"
      />
      <ChartLegend
        viewport={viewport}
        mapStyle={mapStyle}
        imagery={imagery}
        tileStatus={tileStatus}
        palette={palette}
        insets={insets}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, overflow: 'hidden' } });

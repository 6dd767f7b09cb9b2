import type { Map as LeafletMap } from 'leaflet';

import { sendToApp } from '@/map-page/page/bridge';
import { toPosition } from '@/map-page/page/conversions';

/**
 * Android fires its own `contextmenu` as well as Leaflet's, and a `click` can follow the release,
 * so each pointer press reports at most one gesture.
 */
export function reportGestures(map: LeafletMap): void {
  let isLongPressReported = false;
  document.addEventListener('pointerdown', () => (isLongPressReported = false), { capture: true });

  map.on('contextmenu', ({ latlng }) => {
    if (isLongPressReported) return;
    isLongPressReported = true;
    sendToApp({ type: 'longPress', position: toPosition(latlng) });
  });
  map.on('click', ({ latlng }) => {
    if (!isLongPressReported) sendToApp({ type: 'mapPress', position: toPosition(latlng) });
  });
}

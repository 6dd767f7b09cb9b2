import { type Map as LeafletMap, type Marker, marker } from 'leaflet';

import { sendToApp } from '@/map-page/page/bridge';
import { toLatLng, toPosition } from '@/map-page/page/conversions';
import {
  createRaisedPinIcon,
  RAISED_PIN_OFFSET,
  RAISED_PIN_RADIUS,
} from '@/map-page/page/markerIcons';
import type { MarkerFootprint } from '@/map-page/page/PinLayer';
import type { DraggablePin } from '@/map-page/protocol';

const PANE_NAME = 'draggable';

export class DraggablePinLayer {
  footprints: MarkerFootprint[] = [];
  private pinMarker: Marker | null = null;

  constructor(
    private readonly map: LeafletMap,
    private readonly accessibleName: string,
  ) {
    map.createPane(PANE_NAME);
  }

  setPin(pin: DraggablePin | null): void {
    this.pinMarker?.remove();
    this.pinMarker = pin && this.addMarker(pin);
    const offset = { x: 0, y: -RAISED_PIN_OFFSET };
    this.footprints = pin ? [{ position: pin, offset, radius: RAISED_PIN_RADIUS }] : [];
  }

  private addMarker(pin: DraggablePin): Marker {
    const pinMarker = marker(toLatLng(pin), {
      icon: createRaisedPinIcon(pin),
      pane: PANE_NAME,
      draggable: true,
      autoPan: true,
      autoPanPadding: [24, 24],
    }).addTo(this.map);
    pinMarker.getElement()!.setAttribute('aria-label', this.accessibleName);
    pinMarker.on('dragend', () =>
      sendToApp({ type: 'draggablePinMove', position: toPosition(pinMarker.getLatLng()) }),
    );
    // Without a listener, a press on the pin would be reported as a press on the map under it.
    pinMarker.on('click contextmenu', () => {});
    return pinMarker;
  }
}

import { layerGroup, type LayerGroup, circle, type Map as LeafletMap, marker } from 'leaflet';

import { toLatLng } from '@/map-page/page/conversions';
import { createBoatIcon } from '@/map-page/page/markerIcons';
import type { MarkerFootprint } from '@/map-page/page/PinLayer';
import type { Boat, PageStrings } from '@/map-page/protocol';

const PANE_NAME = 'boat';
const BOAT_RADIUS = 14;

export class BoatLayer {
  footprints: MarkerFootprint[] = [];
  private readonly layers: LayerGroup;

  constructor(
    map: LeafletMap,
    private readonly strings: PageStrings,
  ) {
    map.createPane(PANE_NAME);
    this.layers = layerGroup().addTo(map);
  }

  setBoat(boat: Boat | null): void {
    this.layers.clearLayers();
    this.footprints = boat ? [{ position: boat, radius: BOAT_RADIUS }] : [];
    if (!boat) return;

    if (boat.accuracyM !== null && boat.accuracyM > 0) {
      const options = { radius: boat.accuracyM, className: 'accuracy', interactive: false };
      circle(toLatLng(boat), options).addTo(this.layers);
    }
    // iOS reports -1 for an unknown heading.
    const heading = boat.headingDeg !== null && boat.headingDeg >= 0 ? boat.headingDeg : null;
    const icon = createBoatIcon(heading);
    const options = { icon, pane: PANE_NAME, interactive: false, keyboard: false };
    const element = marker(toLatLng(boat), options).addTo(this.layers).getElement()!;
    element.setAttribute('role', 'img');
    element.setAttribute(
      'aria-label',
      heading === null
        ? this.strings.boat
        : this.strings.boatWithHeading.replace('{heading}', String(Math.round(heading) % 360)),
    );
  }
}

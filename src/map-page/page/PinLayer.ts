import { type DivIcon, type Map as LeafletMap, type Marker, marker } from 'leaflet';

import type { Position } from '@/geo/position';
import { sendToApp } from '@/map-page/page/bridge';
import { toLatLng } from '@/map-page/page/conversions';
import {
  createClusterIcon,
  createPinIcon,
  createRaisedPinIcon,
  getClusterDiameter,
  RAISED_PIN_OFFSET,
  RAISED_PIN_RADIUS,
} from '@/map-page/page/markerIcons';
import { padPixelBounds, type PinCluster, PinClusterer } from '@/map-page/page/PinClusterer';
import { encodePins } from '@/map-page/pinColumns';
import {
  CHART_MAX_ZOOM,
  type ChartPin,
  type PageStrings,
  type PinColumns,
} from '@/map-page/protocol';
import type { Point } from '@/map-page/tileGrid';

const RENDER_MARGIN_PX = 120;
const PIN_RADIUS = 15;
/** Leaflet adds a marker's y coordinate to its z-index, so steps must exceed a marker's height. */
const Z_INDEX_STEP = 100;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** Where a marker is drawn, for the labels to avoid it. */
export type MarkerFootprint = {
  position: Position;
  offset?: Point;
  radius: number;
  pin?: ChartPin;
  hasTail?: boolean;
};

type MarkerDefinition = MarkerFootprint & {
  /** Equal keys give identical markers, which are kept between renders. */
  key: string;
  attributes: Record<string, string>;
  createIcon(): DivIcon;
  onPress(): void;
};

/** Returns non-overlapping offsets: a circle for a few pins, and a spiral for more. */
function getSpreadOffset(index: number, count: number): Point {
  const angle = count <= 6 ? (2 * Math.PI * index) / count : GOLDEN_ANGLE * index;
  const radius = count <= 6 ? 14 + 5 * count : 28 * Math.sqrt(index + 1);
  return { x: Math.round(radius * Math.cos(angle)), y: Math.round(radius * Math.sin(angle)) };
}

/** The pins and clusters in view. The selected pin is never part of a cluster. */
export class PinLayer {
  footprints: MarkerFootprint[] = [];
  private columns = encodePins([]);
  private selectedPin: ChartPin | null = null;
  private clusterer = new PinClusterer(this.columns, undefined);
  private markers = new Map<string, { marker: Marker; definition: MarkerDefinition }>();

  constructor(
    private readonly map: LeafletMap,
    private readonly strings: PageStrings,
    private readonly isInteractive: boolean,
    private readonly onClusterPress: (pins: ChartPin[]) => void,
  ) {}

  setPins(columns: PinColumns): void {
    this.columns = columns;
    this.clusterer = new PinClusterer(columns, this.selectedPin?.id);
  }

  setSelectedPin(pin: ChartPin | null): void {
    if (pin?.id !== this.selectedPin?.id) this.clusterer = new PinClusterer(this.columns, pin?.id);
    this.selectedPin = pin;
  }

  render(): void {
    const definitions = this.defineMarkers();
    const previousMarkers = this.markers;
    this.markers = new Map();
    definitions.forEach((definition, index) => {
      const pinMarker = previousMarkers.get(definition.key)?.marker ?? this.addMarker(definition);
      pinMarker.setZIndexOffset((definitions.length - index) * Z_INDEX_STEP);
      previousMarkers.delete(definition.key);
      this.markers.set(definition.key, { marker: pinMarker, definition });
    });
    previousMarkers.forEach((entry) => entry.marker.remove());
    this.footprints = definitions;
  }

  /** Returns the topmost marker first. */
  private defineMarkers(): MarkerDefinition[] {
    const zoom = Math.round(this.map.getZoom());
    const view = padPixelBounds(this.map.getPixelBounds(), RENDER_MARGIN_PX);
    const { pins, clusters } = this.clusterer.getView(view, zoom);
    pins.sort((first, second) => (second.popularity ?? 0) - (first.popularity ?? 0));
    return [
      ...(this.selectedPin ? [this.defineSelectedPin(this.selectedPin)] : []),
      ...pins.map((pin) => this.definePin(pin)),
      ...clusters.flatMap((cluster) =>
        zoom >= CHART_MAX_ZOOM ? this.defineSpreadPins(cluster) : this.defineCluster(cluster),
      ),
    ];
  }

  private definePin(pin: ChartPin, offset?: Point): MarkerDefinition {
    const states = [pin.hasWarning && this.strings.warning, pin.isPending && this.strings.pending];
    return {
      key: JSON.stringify([pin, offset]),
      position: pin,
      offset,
      radius: PIN_RADIUS,
      pin,
      attributes: { 'aria-label': pin.name, 'aria-description': states.filter(Boolean).join(', ') },
      createIcon: () => createPinIcon(pin, offset),
      onPress: () => sendToApp({ type: 'pinPress', id: pin.id }),
    };
  }

  private defineSelectedPin(pin: ChartPin): MarkerDefinition {
    const definition = this.definePin(pin, { x: 0, y: -RAISED_PIN_OFFSET });
    return {
      ...definition,
      key: `selected:${definition.key}`,
      radius: RAISED_PIN_RADIUS,
      hasTail: true,
      attributes: { ...definition.attributes, 'aria-current': 'true' },
      createIcon: () => createRaisedPinIcon(pin),
    };
  }

  /** Zooming in cannot separate these pins any further, so they are moved apart. */
  private defineSpreadPins(cluster: PinCluster): MarkerDefinition[] {
    return cluster
      .listPins()
      .map((pin, index) => this.definePin(pin, getSpreadOffset(index, cluster.count)));
  }

  private defineCluster(cluster: PinCluster): MarkerDefinition {
    const { lat, lon, count, typeCounts } = cluster;
    return {
      key: JSON.stringify([lat, lon, typeCounts]),
      position: cluster,
      radius: getClusterDiameter(count) / 2,
      attributes: { 'aria-label': this.strings.cluster.replace('{count}', String(count)) },
      createIcon: () => createClusterIcon(count, typeCounts),
      onPress: () => this.onClusterPress(cluster.listPins()),
    };
  }

  private addMarker({ key, position, attributes, createIcon }: MarkerDefinition): Marker {
    const pinMarker = marker(toLatLng(position), {
      icon: createIcon(),
      interactive: this.isInteractive,
      // Leaflet gives a keyboard marker the role `button`.
      keyboard: this.isInteractive,
      autoPanOnFocus: false,
    }).addTo(this.map);
    const element = pinMarker.getElement()!;
    if (!this.isInteractive) element.setAttribute('role', 'img');
    Object.entries(attributes).forEach(([name, value]) => element.setAttribute(name, value));

    const press = () => this.markers.get(key)?.definition.onPress();
    pinMarker.on('click', press);
    pinMarker.on('keydown', ({ originalEvent }) => {
      if (originalEvent.key === 'Enter' || originalEvent.key === ' ') press();
    });
    return pinMarker;
  }
}

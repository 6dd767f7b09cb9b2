import { latLngBounds, type Map as LeafletMap, map as createMap } from 'leaflet';

import { BaseLayer } from '@/map-page/page/BaseLayer';
import { BoatLayer } from '@/map-page/page/BoatLayer';
import { CameraController } from '@/map-page/page/CameraController';
import { toLatLng } from '@/map-page/page/conversions';
import { DraggablePinLayer } from '@/map-page/page/DraggablePinLayer';
import { reportGestures } from '@/map-page/page/gestures';
import { LabelLayer } from '@/map-page/page/LabelLayer';
import { PinLayer } from '@/map-page/page/PinLayer';
import { getChartPalette, PIN_COLORS } from '@/map-page/palette';
import {
  type Appearance,
  type AppMessage,
  type ChartPin,
  type InitMessage,
  MIN_ZOOM,
} from '@/map-page/protocol';

function createLeafletMap({ camera, isInteractive }: InitMessage): LeafletMap {
  const isAnimated = !matchMedia('(prefers-reduced-motion: reduce)').matches;
  return createMap('map', {
    center: toLatLng(camera),
    zoom: camera.zoom,
    minZoom: MIN_ZOOM,
    maxBounds: latLngBounds([-80, -180], [84, 180]),
    maxBoundsViscosity: 1,
    zoomControl: false,
    attributionControl: false,
    boxZoom: false,
    bounceAtZoomLimits: false,
    zoomAnimation: isAnimated,
    fadeAnimation: isAnimated,
    // Leaflet enables it only when the user agent has "Safari", which the iOS WebView lacks.
    tapHold: isInteractive,
    dragging: isInteractive,
    touchZoom: isInteractive,
    doubleClickZoom: isInteractive,
    scrollWheelZoom: isInteractive,
    keyboard: isInteractive,
  });
}

function applyStyleVariables({ mapStyle, colorScheme }: Appearance): void {
  const { depthBands: _depthBands, ...colors } = getChartPalette(mapStyle, colorScheme);
  for (const [name, color] of Object.entries({ ...colors, ...PIN_COLORS })) {
    document.documentElement.style.setProperty(`--${name}`, color);
  }
}

/** Connects the layers of the map to the app's messages. It holds no state that the app lacks. */
export class MapPage {
  private readonly camera: CameraController;
  private readonly baseLayer: BaseLayer;
  private readonly pinLayer: PinLayer;
  private readonly labelLayer: LabelLayer;
  private readonly boatLayer: BoatLayer;
  private readonly draggablePinLayer: DraggablePinLayer;
  private selectedPin: ChartPin | null = null;
  private isZooming = false;

  constructor(private readonly init: InitMessage) {
    const { appearance, strings, isInteractive } = init;
    applyStyleVariables(appearance);
    const map = createLeafletMap(init);
    this.camera = new CameraController(map, appearance);
    this.baseLayer = new BaseLayer(appearance).addTo(map);
    this.pinLayer = new PinLayer(map, strings, isInteractive, (pins) => this.camera.zoomInto(pins));
    this.labelLayer = new LabelLayer(map);
    this.boatLayer = new BoatLayer(map, strings);
    this.draggablePinLayer = new DraggablePinLayer(map, strings.draggablePin);

    map.on('zoomstart', () => (this.isZooming = true));
    map.on('zoomend', () => (this.isZooming = false));
    map.on('moveend', () => this.renderMarkers());
    // Fired as the base layer gains canvases during a pan, and as their tiles arrive.
    this.baseLayer.on('draw', () => this.renderMarkers());
    document.fonts.addEventListener('loadingdone', () => this.renderMarkers());
    if (isInteractive) reportGestures(map);
    this.camera.reportViewport();
  }

  handleMessage(message: Exclude<AppMessage, InitMessage>): void {
    switch (message.type) {
      case 'appearance':
        applyStyleVariables(message.appearance);
        this.baseLayer.setAppearance(message.appearance);
        return this.camera.setAppearance(message.appearance);
      case 'insets':
        this.camera.setInsets(message.insets);
        this.labelLayer.bottomInset = message.insets.bottom;
        this.renderMarkers();
        return this.revealSelectedPin();
      case 'pins':
        this.pinLayer.setPins(message.columns);
        return this.renderMarkers();
      case 'selection':
        return this.selectPin(message.pin);
      case 'boat':
        return this.boatLayer.setBoat(message.boat);
      case 'draggablePin':
        this.draggablePinLayer.setPin(message.pin);
        return this.renderMarkers();
      case 'camera':
        return this.camera.moveTo(message.target);
      case 'tile':
        return void this.baseLayer.addTile(message.key, message.base64);
    }
  }

  private selectPin(pin: ChartPin | null): void {
    const isNewSelection = pin?.id !== this.selectedPin?.id;
    this.selectedPin = pin;
    this.pinLayer.setSelectedPin(pin);
    this.renderMarkers();
    if (isNewSelection) this.revealSelectedPin();
  }

  private revealSelectedPin(): void {
    if (this.selectedPin && this.init.isInteractive) this.camera.reveal(this.selectedPin);
  }

  private renderMarkers(): void {
    if (this.isZooming) return;
    this.pinLayer.render();
    const footprints = [this.pinLayer, this.boatLayer, this.draggablePinLayer].flatMap(
      (layer) => layer.footprints,
    );
    this.labelLayer.render(this.baseLayer.listChartTiles(), footprints);
  }
}

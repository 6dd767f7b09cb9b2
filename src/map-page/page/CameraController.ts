import {
  type LatLngBounds,
  latLngBounds,
  type Map as LeafletMap,
  point,
  type Point,
} from 'leaflet';

import type { Position } from '@/geo/position';
import { sendToApp } from '@/map-page/page/bridge';
import { toBounds, toLatLng, toLatLngBounds, toPosition } from '@/map-page/page/conversions';
import {
  type Appearance,
  type CameraTarget,
  CHART_MAX_ZOOM,
  type Insets,
} from '@/map-page/protocol';
import { findImageryAt } from '@/map-page/tileGrid';

const IMAGERY_MIN_MAX_ZOOM = 18;
/** Room for a raised pin above its position, and for a disc on the other sides. */
const MARKER_PADDING: Insets = { top: 64, right: 36, bottom: 36, left: 36 };

/** Moves the map, within the part of it that the app's floating views leave uncovered. */
export class CameraController {
  private insets: Insets = { top: 0, right: 0, bottom: 0, left: 0 };
  private isMoving = false;
  private isZooming = false;
  private isMovingToTarget = false;
  private deferredAction: (() => void) | null = null;

  constructor(
    private readonly map: LeafletMap,
    private appearance: Appearance,
  ) {
    map.on('movestart', () => (this.isMoving = true));
    map.on('zoomanim', () => (this.isZooming = true));
    map.on('moveend', () => this.handleMoveEnd());
    this.updateMaxZoom();
  }

  setInsets(insets: Insets): void {
    this.insets = insets;
  }

  setAppearance(appearance: Appearance): void {
    this.appearance = appearance;
    this.updateMaxZoom();
  }

  moveTo(target: CameraTarget): void {
    // Leaflet ignores a new view during a zoom animation.
    if (this.isZooming) {
      this.deferredAction = () => this.moveTo(target);
    } else if (target.kind === 'position') {
      this.centerOn(target.position, target.zoom ?? this.map.getZoom());
    } else {
      const bounds = toLatLngBounds(target.bounds);
      this.centerOn(toPosition(bounds.getCenter()), this.getFittingZoom(bounds, target.maxZoom));
    }
  }

  /** Zooms in by at least one level, as far as keeps all of `positions` in view. */
  zoomInto(positions: Position[]): void {
    const bounds = latLngBounds(positions.map(toLatLng));
    const nextZoom = this.map.getZoom() + 1;
    const isCoincident = this.getFittingZoom(bounds, Infinity) >= CHART_MAX_ZOOM;
    const fittingZoom = this.getFittingZoom(bounds, CHART_MAX_ZOOM);
    const zoom = isCoincident ? fittingZoom : Math.min(fittingZoom, Math.max(nextZoom + 1, 14));
    this.centerOn(toPosition(bounds.getCenter()), Math.max(nextZoom, zoom));
  }

  /** Pans a position that is on the screen out from under the floating views. */
  reveal(position: Position): void {
    if (this.isZooming || this.isMovingToTarget) {
      this.deferredAction ??= () => this.reveal(position);
    } else if (this.map.getBounds().contains(toLatLng(position))) {
      const [paddingTopLeft, paddingBottomRight] = this.getPadding();
      // If the uncovered area is too low for both paddings, the bottom one shrinks.
      const excess = Math.max(
        0,
        paddingTopLeft.y + paddingBottomRight.y - this.map.getSize().y + 1,
      );
      if (excess > MARKER_PADDING.bottom) return;
      paddingBottomRight.y -= excess;
      this.map.panInside(toLatLng(position), { paddingTopLeft, paddingBottomRight });
    }
  }

  reportViewport(): void {
    // A hidden WebView can have no size.
    if (this.map.getSize().x === 0 || this.map.getSize().y === 0) return;
    const viewport = {
      ...toPosition(this.map.getCenter()),
      zoom: Math.round(this.map.getZoom()),
      bounds: toBounds(this.map.getBounds()),
    };
    sendToApp({ type: 'viewport', viewport });
  }

  private handleMoveEnd(): void {
    this.isMoving = false;
    this.isZooming = false;
    this.isMovingToTarget = false;
    this.reportViewport();
    this.updateMaxZoom();
    const action = this.deferredAction;
    this.deferredAction = null;
    // Leaflet is still inside the handler that ends the previous move.
    if (action) setTimeout(action);
  }

  private centerOn(position: Position, requestedZoom: number): void {
    const { top, right, bottom, left } = this.insets;
    const zoom = Math.max(this.map.getMinZoom(), Math.min(requestedZoom, this.map.getMaxZoom()));
    const shift = point(right - left, bottom - top).divideBy(2);
    const center = this.map.unproject(this.map.project(toLatLng(position), zoom).add(shift), zoom);
    // An interrupted pan fires `moveend`, which must not count as the end of this move.
    if (this.isMoving) this.map.stop();
    this.isMovingToTarget = true;
    this.map.setView(center, zoom);
  }

  private getPadding(): [Point, Point] {
    const { top, right, bottom, left } = this.insets;
    return [
      point(left + MARKER_PADDING.left, top + MARKER_PADDING.top),
      point(right + MARKER_PADDING.right, bottom + MARKER_PADDING.bottom),
    ];
  }

  private getFittingZoom(bounds: LatLngBounds, maxZoom: number): number {
    const [topLeft, bottomRight] = this.getPadding();
    // Padding that fills the view would give a zoom of NaN.
    const size = this.map.getSize().multiplyBy(0.8);
    const total = topLeft.add(bottomRight);
    const padding = point(Math.min(total.x, size.x), Math.min(total.y, size.y));
    return Math.min(maxZoom, this.map.getBoundsZoom(bounds, false, padding));
  }

  private updateMaxZoom(): void {
    const { mapStyle, imagery } = this.appearance;
    const center = toPosition(this.map.getCenter());
    const sets = mapStyle === 'satellite' ? findImageryAt(imagery, center) : [];
    const imageryZooms = sets.map((set) => Math.max(set.maxZoom, IMAGERY_MIN_MAX_ZOOM));
    this.map.setMaxZoom(Math.max(CHART_MAX_ZOOM, ...imageryZooms));
  }
}

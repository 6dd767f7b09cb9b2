import { divIcon, type Map as LeafletMap, type Marker, marker, point } from 'leaflet';

import {
  type Box,
  type ChartTile,
  intersectsBox,
  type LabelKind,
  TILE_EXTENT,
} from '@/map-page/chartTile';
import { toLatLng } from '@/map-page/page/conversions';
import { createBox, placeLabel, type Side } from '@/map-page/page/labelPlacement';
import { padPixelBounds } from '@/map-page/page/PinClusterer';
import type { MarkerFootprint } from '@/map-page/page/PinLayer';
import type { Loaded } from '@/map-page/page/TileCache';
import { type Point, TILE_SIZE } from '@/map-page/tileGrid';

const PANE_NAME = 'labels';
const PLACE_NAME_MIN_ZOOM = 12;
const RENDER_MARGIN_PX = 100;
const MAX_LABEL_WIDTH = 150;
const LABEL_HEIGHT = 15;
/** The app draws the scale and the attribution in a strip this high, above the bottom inset. */
const LEGEND_HEIGHT = 30;
const TOWN_DOT_SIZE = 5;

type Kind = LabelKind | 'place';

const AREA_SIDES: Side[] = ['center', 'below', 'above'];

const LABEL_STYLES: Record<Kind, { font: string; letterSpacing: number; sides: Side[] }> = {
  place: { font: '600 12.5px Inter', letterSpacing: 0, sides: ['right', 'left', 'below', 'above'] },
  town: { font: '600 11px Inter', letterSpacing: 0, sides: ['above', 'right', 'left', 'below'] },
  island: { font: 'italic 600 12px Inter', letterSpacing: 0.4, sides: AREA_SIDES },
  country: { font: '600 10.5px Inter', letterSpacing: 1.6, sides: AREA_SIDES },
  sea: { font: 'italic 13px Georgia, serif', letterSpacing: 0.8, sides: AREA_SIDES },
};

/** `origin` is in world pixels. The label is placed around `origin + offset`. */
type Candidate = {
  text: string;
  kind: Kind;
  origin: Point;
  offset: Point;
  gap: number;
  hasDot?: boolean;
  /** The marker's tail takes the space below it. */
  hasTail?: boolean;
};

const NO_OFFSET = { x: 0, y: 0 };

function listTileCandidates(tiles: Loaded<ChartTile>[], zoom: number): Candidate[] {
  const rankedCandidates = new Map<string, [number, Candidate]>();
  for (const [content, id] of new Map(tiles.map((tile) => [tile.content, tile.id]))) {
    const tileWidth = TILE_SIZE * 2 ** (zoom - id.zoom);
    for (const { name, kind, x, y, rank, minZoom, maxZoom } of content.labels) {
      if (zoom < minZoom || zoom > maxZoom) continue;
      const candidate = {
        text: kind === 'country' ? name.toUpperCase() : name,
        kind,
        origin: point(id.x + x / TILE_EXTENT, id.y + y / TILE_EXTENT).multiplyBy(tileWidth),
        offset: NO_OFFSET,
        gap: kind === 'town' ? 4 : 12,
        hasDot: kind === 'town',
      };
      // A label can be in a tile and in its ancestor, and an island can share its country's name.
      const key = kind === 'town' || kind === 'sea' ? String(rank) : name;
      if (!rankedCandidates.has(key)) rankedCandidates.set(key, [rank, candidate]);
    }
  }
  return [...rankedCandidates.values()]
    .sort(([first], [second]) => first - second)
    .map(([, item]) => item);
}

/** A harbour town often lies under a marker. Its name then goes beside the marker, with no dot. */
function moveBesideMarker(candidate: Candidate, markerBoxes: Box[]): Candidate {
  const { origin, hasDot } = candidate;
  const dotBox = createBox(origin, TOWN_DOT_SIZE, TOWN_DOT_SIZE);
  const box = hasDot && markerBoxes.find((markerBox) => intersectsBox(markerBox, dotBox));
  if (!box) return candidate;
  const radius = (box.right - box.left) / 2;
  const offset = { x: box.left + radius - origin.x, y: box.top + radius - origin.y };
  return { ...candidate, offset, gap: radius + 3, hasDot: false };
}

/** Returns the centre of the label relative to the candidate's origin, or null. */
function placeCandidate(candidate: Candidate, width: number, occupiedBoxes: Box[], view: Box) {
  const { kind, origin, offset, gap, hasDot, hasTail } = candidate;
  const anchor = { x: origin.x + offset.x, y: origin.y + offset.y };
  const dotBox = createBox(anchor, TOWN_DOT_SIZE, TOWN_DOT_SIZE);
  if (hasDot && occupiedBoxes.some((box) => intersectsBox(box, dotBox))) return null;
  const sides = LABEL_STYLES[kind].sides.filter((side) => !hasTail || side !== 'below');
  const request = { anchor, width, height: LABEL_HEIGHT, gap, sides, mustFit: kind === 'place' };
  const center = placeLabel(request, occupiedBoxes, view);
  if (center && hasDot) occupiedBoxes.push(dotBox);
  return center && { x: center.x + offset.x, y: center.y + offset.y };
}

function createLabelElement({ text, kind }: Candidate, width: number, center: Point): HTMLElement {
  const element = document.createElement('span');
  element.textContent = text;
  Object.assign(element.style, {
    font: LABEL_STYLES[kind].font,
    letterSpacing: `${LABEL_STYLES[kind].letterSpacing}px`,
    lineHeight: `${LABEL_HEIGHT}px`,
    width: `${width}px`,
    left: `${center.x - width / 2}px`,
    top: `${center.y - LABEL_HEIGHT / 2}px`,
  });
  return element;
}

/** Names of places and of the base map, placed for the whole view so that no tile edge cuts one. */
export class LabelLayer {
  bottomInset = 0;
  private markers = new Map<string, Marker>();
  private readonly textContext = document.createElement('canvas').getContext('2d')!;

  constructor(private readonly map: LeafletMap) {
    map.createPane(PANE_NAME).setAttribute('aria-hidden', 'true');
  }

  render(tiles: Loaded<ChartTile>[], footprints: MarkerFootprint[]): void {
    const zoom = Math.round(this.map.getZoom());
    const viewBounds = this.map.getPixelBounds();
    const renderBounds = padPixelBounds(viewBounds, RENDER_MARGIN_PX);
    const view = createBox(viewBounds.getCenter(), viewBounds.getSize().x, viewBounds.getSize().y);

    const markerBoxes: Box[] = [];
    const unnamedMarkerBoxes: Box[] = [];
    const placeCandidates: Candidate[] = [];
    for (const { position, offset = NO_OFFSET, radius, pin, hasTail } of footprints) {
      const origin = this.map.project(toLatLng(position), zoom);
      const box = createBox(origin.add([offset.x, offset.y]), 2 * radius, 2 * radius);
      markerBoxes.push(box);
      if (pin && zoom >= PLACE_NAME_MIN_ZOOM) {
        // A name without its pin would seem to label open water.
        if (!intersectsBox(box, view)) continue;
        placeCandidates.push({
          text: pin.name,
          kind: 'place',
          origin,
          offset,
          gap: radius + 3,
          hasTail,
        });
      } else {
        unnamedMarkerBoxes.push(box);
      }
    }

    const previousMarkers = this.markers;
    this.markers = new Map();
    const tileCandidates = listTileCandidates(tiles, zoom)
      .filter(({ origin }) => renderBounds.contains([origin.x, origin.y]))
      .map((candidate) => moveBesideMarker(candidate, unnamedMarkerBoxes));
    const legendBottom = view.bottom - this.bottomInset;
    const legendBox = { ...view, top: legendBottom - LEGEND_HEIGHT, bottom: legendBottom };
    const occupiedBoxes = [legendBox, ...markerBoxes];
    for (const candidate of [...placeCandidates, ...tileCandidates]) {
      const width = this.measureWidth(candidate);
      const center = placeCandidate(candidate, width, occupiedBoxes, view);
      if (!center) continue;
      const key = JSON.stringify([candidate, width, center]);
      this.markers.set(key, previousMarkers.get(key) ?? this.addLabel(candidate, width, center));
      previousMarkers.delete(key);
    }
    previousMarkers.forEach((labelMarker) => labelMarker.remove());
  }

  private measureWidth({ text, kind }: Candidate): number {
    const { font, letterSpacing } = LABEL_STYLES[kind];
    this.textContext.font = font;
    const width = this.textContext.measureText(text).width + letterSpacing * text.length;
    return Math.min(Math.ceil(width) + 1, kind === 'place' ? MAX_LABEL_WIDTH : Infinity);
  }

  private addLabel(candidate: Candidate, width: number, center: Point): Marker {
    const { x, y } = candidate.origin;
    const icon = divIcon({
      className: `label ${candidate.kind} ${candidate.hasDot ? 'dotted' : ''}`,
      html: createLabelElement(candidate, width, center),
      iconSize: [0, 0],
    });
    const position = this.map.unproject([x, y], Math.round(this.map.getZoom()));
    const options = { icon, pane: PANE_NAME, interactive: false, keyboard: false };
    return marker(position, options).addTo(this.map);
  }
}

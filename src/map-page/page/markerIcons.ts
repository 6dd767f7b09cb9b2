/** The DOM of the markers. Each icon is centred on its position; `markers.css` has the shapes. */
import { mdiAnchor, mdiClockOutline, mdiCrosshairsGps, mdiLighthouse, mdiSailBoat } from '@mdi/js';
import { type DivIcon, divIcon } from 'leaflet';

import { PIN_TYPES } from '@/map-page/pinColumns';
import type { ChartPin, PinType } from '@/map-page/protocol';
import type { Point } from '@/map-page/tileGrid';

const TOUCH_TARGET_SIZE = 48;
/** The distance from the tip of a selected pin's tail to the centre of its disc. */
export const RAISED_PIN_OFFSET = 31;
export const RAISED_PIN_RADIUS = 22;

const SYMBOL_PATHS: Record<PinType | 'neutral', string> = {
  neutral: mdiCrosshairsGps,
  anchorage: mdiAnchor,
  marina: mdiSailBoat,
  port: mdiLighthouse,
};

type PinLook = Partial<Pick<ChartPin, 'type' | 'hasWarning' | 'isPending'>>;

function renderSymbol(path: string): string {
  return `<svg viewBox="0 0 24 24" aria-hidden="true"><path d="${path}"/></svg>`;
}

function renderDisc(pin: PinLook): string {
  const { hasWarning, isPending } = pin;
  const type = pin.type ?? 'neutral';
  const warningBadge = hasWarning ? '<span class="badge warning" aria-hidden="true">!</span>' : '';
  const pendingBadge = isPending
    ? `<span class="badge queued">${renderSymbol(mdiClockOutline)}</span>`
    : '';
  const content = renderSymbol(SYMBOL_PATHS[type]) + warningBadge + pendingBadge;
  return `<span class="disc ${type} ${isPending ? 'pending' : ''}">${content}</span>`;
}

/** `html` must hold no user text. */
function createIcon(className: string, html: string, offset: Point = { x: 0, y: 0 }): DivIcon {
  return divIcon({
    className: `marker ${className}`,
    html,
    iconSize: [TOUCH_TARGET_SIZE, TOUCH_TARGET_SIZE],
    iconAnchor: [TOUCH_TARGET_SIZE / 2 - offset.x, TOUCH_TARGET_SIZE / 2 - offset.y],
  });
}

/** A pin with an `offset` has a line back to its position. */
export function createPinIcon(pin: PinLook, offset?: Point): DivIcon {
  if (!offset) return createIcon('pin', renderDisc(pin));
  const length = Math.hypot(offset.x, offset.y);
  const angle = Math.atan2(-offset.y, -offset.x);
  const line = `<span class="leader" style="width:${length}px;transform:rotate(${angle}rad)"></span>`;
  return createIcon('pin', line + renderDisc(pin), offset);
}

export function createRaisedPinIcon(pin: PinLook): DivIcon {
  const html = `<span class="body"><span class="tail"></span>${renderDisc(pin)}</span>`;
  return createIcon('pin raised', html, { x: 0, y: -RAISED_PIN_OFFSET });
}

function buildRingGradient(typeCounts: number[]): string {
  const total = typeCounts.reduce((sum, count) => sum + count);
  // A minimum share keeps a single marina among hundreds of ports visible.
  const weights = typeCounts.map((count) => (count ? Math.max(count / total, 0.12) : 0));
  const totalWeight = weights.reduce((sum, weight) => sum + weight);
  const gap = weights.filter(Boolean).length > 1 ? 0.018 : 0;
  let end = 0;
  const stops = PIN_TYPES.flatMap((type, index) => {
    if (!weights[index]) return [];
    end += weights[index] / totalWeight;
    return [`var(--${type}) 0 ${end - gap}turn`, `#fff 0 ${end}turn`];
  });
  return `conic-gradient(${stops.join()})`;
}

function abbreviateCount(count: number): string {
  if (count < 1000) return String(count);
  return `${Number((count / 1000).toFixed(count < 10_000 ? 1 : 0))}k`;
}

export function getClusterDiameter(count: number): number {
  if (count < 10) return 34;
  return count < 100 ? 38 : 43;
}

export function createClusterIcon(count: number, typeCounts: number[]): DivIcon {
  const style = `--size:${getClusterDiameter(count)}px;background:${buildRingGradient(typeCounts)}`;
  const text = `<span class="count">${abbreviateCount(count)}</span>`;
  return createIcon('cluster', `<span class="ring" style="${style}">${text}</span>`);
}

export function createBoatIcon(headingDeg: number | null): DivIcon {
  const shape =
    headingDeg === null
      ? '<circle r="7.5"/>'
      : `<path d="M0-14 10.5 12 0 6.5-10.5 12Z" transform="rotate(${headingDeg})"/>`;
  return createIcon('boat', `<svg viewBox="-24 -24 48 48" aria-hidden="true">${shape}</svg>`);
}

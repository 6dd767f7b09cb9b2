import type { MapStyle } from '@/map-page/protocol';
import { type ColorScheme, colorsByScheme } from '@/ui/theme/tokens';

const { light, dark } = colorsByScheme;

export type ChartPalette = {
  /** Shown where no tile has loaded. It differs from `water`, since it may be land. */
  blank: string;
  water: string;
  /** By the depth in metres at which a band starts. */
  depthBands: Record<number, string>;
  land: string;
  /** Translucent: strokes of decreasing width build up a gradient inside the shoreline. */
  coastShade: string;
  shoreline: string;
  border: string;
  placeLabel: string;
  townLabel: string;
  areaLabel: string;
  seaLabel: string;
  labelHalo: string;
  boat: string;
  boatHalo: string;
};

const LIGHT_CHART: ChartPalette = {
  blank: '#DCE6EC',
  water: light.chartWater,
  depthBands: { 200: '#CEE7F6', 1000: '#D7ECF8', 2000: '#DFF0FA', 4000: '#E7F4FB' },
  land: light.chartLand,
  coastShade: 'rgba(205, 170, 80, 0.11)',
  shoreline: light.chartShoreline,
  border: 'rgba(120, 100, 70, 0.55)',
  placeLabel: light.chartLabel,
  townLabel: '#57513C',
  areaLabel: '#6E613C',
  seaLabel: light.chartSeaLabel,
  labelHalo: 'rgba(255, 253, 245, 0.8)',
  boat: light.textPrimary,
  boatHalo: 'rgba(11, 95, 204, 0.16)',
};

const DARK_CHART: ChartPalette = {
  blank: '#111C24',
  water: dark.chartWater,
  depthBands: { 200: '#0D2639', 1000: '#0C2233', 2000: '#0A1E2D', 4000: '#091A28' },
  land: dark.chartLand,
  coastShade: 'rgba(190, 180, 120, 0.055)',
  shoreline: dark.chartShoreline,
  border: 'rgba(190, 190, 165, 0.4)',
  placeLabel: dark.chartLabel,
  townLabel: '#C6C6B2',
  areaLabel: '#ACAC96',
  seaLabel: dark.chartSeaLabel,
  labelHalo: 'rgba(14, 22, 27, 0.8)',
  boat: '#1F7AF0',
  boatHalo: 'rgba(110, 175, 255, 0.24)',
};

const SATELLITE: ChartPalette = {
  blank: '#111C24',
  water: '#1D4277',
  depthBands: {},
  land: '#566343',
  coastShade: 'rgba(240, 230, 190, 0.045)',
  shoreline: 'rgba(240, 238, 215, 0.6)',
  border: 'rgba(255, 255, 255, 0.55)',
  placeLabel: '#FFFFFF',
  townLabel: '#FFFFFF',
  areaLabel: '#F1EFE2',
  seaLabel: '#C9DFF7',
  labelHalo: 'rgba(8, 16, 22, 0.72)',
  boat: '#1F7AF0',
  boatHalo: 'rgba(110, 175, 255, 0.24)',
};

export const PIN_COLORS = {
  anchorage: light.anchorage,
  marina: light.marina,
  port: light.port,
  neutral: light.textPrimary,
  warningBadge: light.warning,
  pendingBadge: light.caution,
  clusterText: light.textPrimary,
};

export function getChartPalette(mapStyle: MapStyle, colorScheme: ColorScheme): ChartPalette {
  if (mapStyle === 'satellite') return SATELLITE;
  return colorScheme === 'dark' ? DARK_CHART : LIGHT_CHART;
}

/** Returns stroke widths in pixels. Half of the widest must stay within the tiles' 12 px buffer. */
export function getCoastStrokes(mapZoom: number): { shades: number[]; shoreline: number } {
  if (mapZoom <= 5) return { shades: [4], shoreline: 0.6 };
  if (mapZoom <= 8) return { shades: [8, 4], shoreline: 0.8 };
  if (mapZoom <= 11) return { shades: [13, 9, 5], shoreline: 1 };
  return { shades: [18, 13, 9, 5], shoreline: 1.25 };
}

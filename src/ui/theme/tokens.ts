// The map page bundles this module, so it must not import React or React Native.

export type ColorScheme = 'light' | 'dark';

/** Marker colours are identical in both schemes, so a place type is always recognised. */
const markerColors = {
  anchorage: '#0B6E7A',
  marina: '#0B5FCC',
  port: '#5B4B9A',
  onMarker: '#FFFFFF',
  /** Solid red of the warning banner and the warning badge. */
  warning: '#C62828',
  onWarning: '#FFFFFF',
};

const lightColors = {
  background: '#F2F5F7',
  surface: '#FFFFFF',
  /** A surface drawn on top of `fill`, such as the selected segment. */
  surfaceRaised: '#FFFFFF',
  fill: '#EAF0F3',
  border: '#DDE4E9',
  /** Outline of inputs and checkboxes; 3:1 against `surface` and `background`. */
  outline: '#7F8F9B',
  textPrimary: '#0F2230',
  textSecondary: '#51626F',
  accent: '#0B6E7A',
  onAccent: '#FFFFFF',
  accentTint: '#E0F1F2',
  success: '#17753A',
  successTint: '#E3F4E8',
  caution: '#9A4A06',
  cautionTint: '#FDF0DC',
  danger: '#C62828',
  dangerTint: '#FCE9E8',
  star: '#D17600',
  inverseSurface: '#0F2230',
  onInverseSurface: '#FFFFFF',
  scrim: 'rgba(6, 16, 23, 0.45)',
  chartWater: '#C3E1F3',
  chartLand: '#F4E7BD',
  chartShoreline: '#4D4A3C',
  chartLabel: '#0F2230',
  chartSeaLabel: '#23557A',
  ...markerColors,
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  background: '#0A141B',
  surface: '#15232D',
  surfaceRaised: '#3A505E',
  fill: '#20313C',
  border: '#273843',
  outline: '#647885',
  textPrimary: '#E8EFF3',
  textSecondary: '#9BADB9',
  accent: '#58C4CE',
  onAccent: '#06222A',
  accentTint: '#123840',
  success: '#6FD391',
  successTint: '#14331F',
  caution: '#F2B25C',
  cautionTint: '#3A2A10',
  danger: '#FF8A80',
  dangerTint: '#3D1917',
  star: '#F5B83D',
  inverseSurface: '#E8EFF3',
  onInverseSurface: '#0F2230',
  scrim: 'rgba(0, 0, 0, 0.6)',
  chartWater: '#0F2B3F',
  chartLand: '#3A3D33',
  chartShoreline: '#9A9678',
  chartLabel: '#E8EFF3',
  chartSeaLabel: '#8DB8D6',
  ...markerColors,
};

export const colorsByScheme: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** CSS `box-shadow` values, valid in React Native's `boxShadow` and in the map page. */
export interface Shadows {
  raised: string;
  floating: string;
}

export const shadowsByScheme: Record<ColorScheme, Shadows> = {
  light: {
    raised: '0px 1px 3px rgba(15, 34, 48, 0.16)',
    floating: '0px 3px 14px rgba(15, 34, 48, 0.2)',
  },
  dark: {
    raised: '0px 1px 3px rgba(0, 0, 0, 0.4)',
    // A shadow is invisible on dark water, so a 1 px outline separates the control from the map.
    floating: '0px 0px 0px 1px rgba(155, 173, 185, 0.4), 0px 3px 14px rgba(0, 0, 0, 0.55)',
  },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { tag: 8, card: 12, button: 14, sheet: 22, round: 999 } as const;

export const sizes = {
  touchTarget: 44,
  mapControl: 48,
  control: 52,
  maxContentWidth: 640,
} as const;

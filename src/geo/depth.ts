import { i18n } from '@/i18n';

export const DEPTH_UNITS = ['m', 'ft'] as const;

export type DepthUnit = (typeof DEPTH_UNITS)[number];

export type ParsedDepth = { isValid: true; depthMeters: number | null } | { isValid: false };

type OptionalDepth = number | null | undefined;

const METERS_PER_UNIT: Record<DepthUnit, number> = { m: 1, ft: 0.3048 };

const DEPTH_PATTERN = /^(\d+[.,]?\d{0,2}|[.,]\d{1,2})\s*(m|ft)?$/;

/** The number alone, with at most one decimal. From 10 ft up, feet are whole numbers. */
export function formatDepthValue(depthMeters: number, unit: DepthUnit): string {
  const depth = depthMeters / METERS_PER_UNIT[unit];
  const decimalCount = unit === 'ft' && depth >= 10 ? 0 : 1;
  return String(Number(depth.toFixed(decimalCount)));
}

/** "2.5 m". */
export function formatDepth(depthMeters: number, unit: DepthUnit): string {
  return `${formatDepthValue(depthMeters, unit)} ${unit}`;
}

/** "5–12", "From 5" or "Up to 12", without the unit. Null when neither depth is known. */
export function formatDepthRangeValue(
  minMeters: OptionalDepth,
  maxMeters: OptionalDepth,
  unit: DepthUnit,
): string | null {
  const min = typeof minMeters === 'number' ? formatDepthValue(minMeters, unit) : null;
  const max = typeof maxMeters === 'number' ? formatDepthValue(maxMeters, unit) : null;
  if (min === null) {
    return max === null ? null : i18n.t('depth.upTo', { depth: max });
  }
  if (max === null) {
    return i18n.t('depth.from', { depth: min });
  }
  return min === max ? min : `${min}–${max}`;
}

/** "5–12 m". Null when neither depth is known. */
export function formatDepthRange(
  minMeters: OptionalDepth,
  maxMeters: OptionalDepth,
  unit: DepthUnit,
): string | null {
  const range = formatDepthRangeValue(minMeters, maxMeters, unit);
  return range === null ? null : `${range} ${unit}`;
}

/**
 * Parses a typed depth with a decimal comma or point into metres, rounded to the centimetre.
 * A unit in `text` overrides `defaultUnit`. Blank text is a valid, unknown depth (null).
 */
export function parseDepth(text: string, defaultUnit: DepthUnit): ParsedDepth {
  const trimmedText = text.trim().toLowerCase();
  if (trimmedText === '') {
    return { isValid: true, depthMeters: null };
  }
  const [, digits, typedUnit] = DEPTH_PATTERN.exec(trimmedText) ?? [];
  if (digits === undefined) {
    return { isValid: false };
  }
  const unit = (typedUnit as DepthUnit | undefined) ?? defaultUnit;
  const depthMeters = Number(digits.replace(',', '.')) * METERS_PER_UNIT[unit];
  return { isValid: true, depthMeters: Number(depthMeters.toFixed(2)) };
}

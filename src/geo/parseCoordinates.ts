import type { Position } from '@/geo/position';

const MAX_TEXT_LENGTH = 100;

const DECIMAL_POINT_PAIR = /^([+-]?\d+\.\d+)°? ?[,;/ ] ?([+-]?\d+\.\d+)°?$/;
// With decimal commas, a comma separates the pair only when a space follows it.
const DECIMAL_COMMA_PAIR = /^([+-]?\d+,\d+)°?(?: ?[;/] ?|,? )([+-]?\d+,\d+)°?$/;

const LEADING_HEMISPHERES = /^([NSEW])([^NSEW]+?)[,;/]? ?([NSEW])([^NSEW]+)$/;
const TRAILING_HEMISPHERES = /^([^NSEW]+)([NSEW]) ?[,;/]?([^NSEW]+)([NSEW])$/;

const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const DEGREES_MINUTES_SECONDS = new RegExp(
  `^${NUMBER}(?: ?°|(?: ?[°:-] ?| )${NUMBER}(?: ?'|(?: ?[':-] ?| )${NUMBER}(?: ?")?)?)?$`,
);

/** Replaces the typographic variants of the degree, minute, second and minus signs. */
function normalizeSymbols(text: string): string {
  return (
    text
      .toUpperCase()
      .replace(/[º˚]/g, '°')
      .replace(/[’‘′´`]/g, "'")
      .replace(/[”“″]|''/g, '"')
      .replace(/[−–]/g, '-')
      // Pilot books put the minute sign before the fraction: 38°40'.29N.
      .replace(/'[.,·](\d+)(?= ?[NSEW])/g, ".$1'")
      .replace(/[\s()]+/g, ' ')
      .trim()
  );
}

function parseDecimal(text: string): number {
  return Number(text.replace(',', '.'));
}

/** Parses unsigned degrees with optional minutes and seconds. Only the last part may have a fraction. */
function parseAngle(text: string): number | null {
  const match = DEGREES_MINUTES_SECONDS.exec(text.trim());
  if (!match) {
    return null;
  }
  const parts = match.slice(1).filter(Boolean).map(parseDecimal);
  const [degrees = 0, minutes = 0, seconds = 0] = parts;
  const isValid = parts.slice(0, -1).every(Number.isInteger) && minutes < 60 && seconds < 60;
  return isValid ? degrees + minutes / 60 + seconds / 3600 : null;
}

function parseDecimalPair(text: string): Position | null {
  const [, lat, lon] = DECIMAL_POINT_PAIR.exec(text) ?? DECIMAL_COMMA_PAIR.exec(text) ?? [];
  return lat && lon ? { lat: parseDecimal(lat), lon: parseDecimal(lon) } : null;
}

/** Returns the angle text of each hemisphere letter, or an empty object when `text` has no two letters. */
function splitByHemisphere(text: string): Partial<Record<string, string>> {
  const leading = LEADING_HEMISPHERES.exec(text);
  if (leading) {
    return Object.fromEntries([leading.slice(1, 3), leading.slice(3, 5)]);
  }
  const trailing = TRAILING_HEMISPHERES.exec(text);
  if (trailing) {
    return Object.fromEntries([trailing.slice(1, 3).reverse(), trailing.slice(3, 5).reverse()]);
  }
  return {};
}

function parseHemispherePair(text: string): Position | null {
  const { N, S, E, W } = splitByHemisphere(text);
  const lat = parseAngle(N ?? S ?? '');
  const lon = parseAngle(E ?? W ?? '');
  if (lat === null || lon === null) {
    return null;
  }
  return { lat: S ? -lat : lat, lon: W ? -lon : lon };
}

/**
 * Parses signed decimal degrees (latitude first), or degrees, minutes and seconds with hemisphere
 * letters. Returns null when `text` is not a position, is out of range or has two readings.
 */
export function parseCoordinates(text: string): Position | null {
  if (text.length > MAX_TEXT_LENGTH) {
    return null;
  }
  const normalizedText = normalizeSymbols(text);
  const position = parseDecimalPair(normalizedText) ?? parseHemispherePair(normalizedText);
  return position && Math.abs(position.lat) <= 90 && Math.abs(position.lon) <= 180
    ? position
    : null;
}

/** True when `text` has several numbers and only coordinate symbols, whether or not it parses. */
export function isCoordinateLike(text: string): boolean {
  const normalizedText = normalizeSymbols(text);
  return /^[\d NSEW°'".,;:/+-]+$/.test(normalizedText) && /\d\D+\d/.test(normalizedText);
}

/** Pins as parallel arrays, whose JSON is smaller than that of objects and parses faster. */
import type { ChartPin, PinColumns, PinType } from '@/map-page/protocol';

export const PIN_TYPES: readonly PinType[] = ['anchorage', 'marina', 'port'];

/** One unit is about 1 m. */
export const UNITS_PER_DEGREE = 1e5;

const TYPE_MASK = 0b11;
const WARNING_FLAG = 0b100;
const PENDING_FLAG = 0b1000;

export function encodePins(pins: readonly ChartPin[]): PinColumns {
  return {
    ids: pins.map((pin) => pin.id),
    names: pins.map((pin) => pin.name),
    lats: pins.map((pin) => Math.round(pin.lat * UNITS_PER_DEGREE)),
    lons: pins.map((pin) => Math.round(pin.lon * UNITS_PER_DEGREE)),
    popularities: pins.map((pin) => pin.popularity ?? 0),
    flags: pins.map(
      (pin) =>
        PIN_TYPES.indexOf(pin.type) |
        (pin.hasWarning ? WARNING_FLAG : 0) |
        (pin.isPending ? PENDING_FLAG : 0),
    ),
  };
}

export function getPinType(columns: PinColumns, index: number): PinType {
  return PIN_TYPES[columns.flags[index] & TYPE_MASK];
}

export function decodePin(columns: PinColumns, index: number): Required<ChartPin> {
  return {
    id: columns.ids[index],
    name: columns.names[index],
    lat: columns.lats[index] / UNITS_PER_DEGREE,
    lon: columns.lons[index] / UNITS_PER_DEGREE,
    popularity: columns.popularities[index],
    type: getPinType(columns, index),
    hasWarning: (columns.flags[index] & WARNING_FLAG) !== 0,
    isPending: (columns.flags[index] & PENDING_FLAG) !== 0,
  };
}

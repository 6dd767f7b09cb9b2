// The columnar form in which the place index is downloaded and stored.
import { z } from 'zod';

import type { Schemas } from '@/api/types';
import { COMPASS_POINTS } from '@/geo';
import { getCellOrigin } from '@/places/index/grid';
import { AMENITIES, PLACE_TYPES, type PlaceSummary, SEABEDS, SERVICES } from '@/places/types';

export type PlaceTable = Pick<Schemas['PlaceIndexCells'], 'regions' | 'columns'>;

type Columns = PlaceTable['columns'];

const OFFSET_UNITS_PER_DEGREE = 100_000;

/** `z.array` would copy and wrap each of a million values while the app starts. */
function defineColumn<Value>(isValid: (value: unknown) => boolean) {
  return z.custom<Value[]>((column) => Array.isArray(column) && column.every(isValid));
}

const numbers = defineColumn<number>((value) => typeof value === 'number');
const nullableNumbers = defineColumn<number | null>(
  (value) => value === null || typeof value === 'number',
);
const nullableStrings = defineColumn<string | null>(
  (value) => value === null || typeof value === 'string',
);

export const placeTableSchema: z.ZodType<PlaceTable> = z
  .object({
    regions: z.array(
      z.object({ countryCode: z.string(), countryName: z.string(), timeZone: z.string() }),
    ),
    columns: z.object({
      cellKey: numbers,
      id: numbers,
      name: defineColumn<string>((value) => typeof value === 'string'),
      type: defineColumn<number>((value) => typeof value === 'number' && value in PLACE_TYPES),
      latOffset: numbers,
      lonOffset: numbers,
      region: numbers,
      depthMinM: nullableNumbers,
      depthMaxM: nullableNumbers,
      seabed: nullableNumbers,
      shelterFrom: numbers,
      estimatedShelterFrom: numbers,
      services: numbers,
      amenities: numbers,
      vhfChannel: nullableStrings,
      averageRating: nullableNumbers,
      reviewCount: numbers,
      popularityBucket: numbers,
      warningCount: numbers,
      hasProhibition: defineColumn<boolean>((value) => typeof value === 'boolean'),
      coverPhotoKey: nullableStrings,
    }),
  })
  .refine(({ columns }) => Object.values(columns).every((c) => c.length === columns.id.length))
  .refine(({ columns, regions }) => columns.region.every((index) => index in regions));

/** Returns a decoder whose arrays are shared between places. It ignores unknown bits. */
function createMaskDecoder<Value>(order: readonly Value[]): (mask: number) => Value[] {
  const valuesByMask = Array.from({ length: 2 ** order.length }, (_, mask) =>
    order.filter((__, bit) => mask & (1 << bit)),
  );
  return (mask) => valuesByMask[mask & (valuesByMask.length - 1)];
}

const decodeCompassPoints = createMaskDecoder(COMPASS_POINTS);
const decodeServices = createMaskDecoder(SERVICES);
const decodeAmenities = createMaskDecoder(AMENITIES);

function addOffset(degrees: number, offset: number): number {
  return (degrees * OFFSET_UNITS_PER_DEGREE + offset) / OFFSET_UNITS_PER_DEGREE;
}

export function decodePlaces({ regions, columns }: PlaceTable): PlaceSummary[] {
  return columns.id.map((id, row) => {
    const origin = getCellOrigin(columns.cellKey[row]);
    const region = regions[columns.region[row]];
    const seabed = columns.seabed[row];
    return {
      id: String(id),
      name: columns.name[row],
      type: PLACE_TYPES[columns.type[row]],
      lat: addOffset(origin.lat, columns.latOffset[row]),
      lon: addOffset(origin.lon, columns.lonOffset[row]),
      countryCode: region.countryCode,
      countryName: region.countryName,
      timeZone: region.timeZone,
      depthMinM: columns.depthMinM[row],
      depthMaxM: columns.depthMaxM[row],
      seabed: seabed === null ? null : (SEABEDS[seabed] ?? null),
      shelterFrom: decodeCompassPoints(columns.shelterFrom[row]),
      estimatedShelterFrom: decodeCompassPoints(columns.estimatedShelterFrom[row]),
      services: decodeServices(columns.services[row]),
      amenities: decodeAmenities(columns.amenities[row]),
      vhfChannel: columns.vhfChannel[row],
      averageRating: columns.averageRating[row],
      reviewCount: columns.reviewCount[row],
      popularityBucket: columns.popularityBucket[row],
      warningCount: columns.warningCount[row],
      hasProhibition: columns.hasProhibition[row],
      coverPhotoKey: columns.coverPhotoKey[row],
    };
  });
}

/** Returns `table` with its rows of `cellKeys` replaced by the rows of `update`. */
export function replaceCells(
  table: PlaceTable,
  update: PlaceTable,
  cellKeys: readonly number[],
): PlaceTable {
  const regions = [...table.regions];
  const regionIndexes = update.regions.map((region) => {
    const index = regions.findIndex(
      (known) => known.countryCode === region.countryCode && known.timeZone === region.timeZone,
    );
    return index === -1 ? regions.push(region) - 1 : index;
  });
  const newColumns = {
    ...update.columns,
    region: update.columns.region.map((index) => regionIndexes[index]),
  };

  const replacedKeys = new Set(cellKeys);
  const isRowKept = table.columns.cellKey.map((key) => !replacedKeys.has(key));
  const columns = Object.entries(table.columns).map(([name, column]: [string, unknown[]]) => [
    name,
    column.filter((_, row) => isRowKept[row]).concat(newColumns[name as keyof Columns]),
  ]);
  return { regions, columns: Object.fromEntries(columns) };
}

import type { Schemas } from '@/api/types';
import { COMPASS_POINTS } from '@/geo/compass';
import { getCellKey, getCellOrigin } from '@/places/index/grid';
import { AMENITIES, PLACE_TYPES, SEABEDS, SERVICES } from '@/places/types';

import type { Place } from './placeFixtures';

/** A checksum of the cell's places, so that any change to a fixture gives a new version. */
function getCellVersion(places: Place[], cellKey: number): number {
  const text = JSON.stringify(places.filter((place) => getCellKey(place) === cellKey));
  if (text === '[]') return 0;
  return [...text].reduce((sum, character) => (sum * 31 + character.charCodeAt(0)) >>> 0, 0);
}

function encodeMask(values: readonly string[], order: readonly string[]): number {
  return values.reduce((mask, value) => mask | (1 << order.indexOf(value)), 0);
}

function encodeOffset(place: Place, axis: 'lat' | 'lon'): number {
  return Math.round((place[axis] - getCellOrigin(getCellKey(place))[axis]) * 100_000);
}

export function encodeManifest(places: Place[]): Schemas['PlaceIndexManifest'] {
  const cellKeys = [...new Set(places.map(getCellKey))].sort((first, second) => first - second);
  return {
    generation: 'memory',
    cellKeyDeltas: cellKeys.map((key, index) => key - (cellKeys[index - 1] ?? 0)),
    cellVersions: cellKeys.map((key) => getCellVersion(places, key)),
  };
}

export function encodeCells(places: Place[], cellKeys: number[]): Schemas['PlaceIndexCells'] {
  const rows = places.filter((place) => cellKeys.includes(getCellKey(place)));
  const getColumn = <Field extends keyof Place>(field: Field) => rows.map((row) => row[field]);
  return {
    cellKeys,
    cellVersions: cellKeys.map((key) => getCellVersion(rows, key)),
    regions: rows.map(({ countryCode, countryName, timeZone }) => ({
      countryCode,
      countryName,
      timeZone,
    })),
    columns: {
      cellKey: rows.map(getCellKey),
      id: getColumn('id').map(Number),
      name: getColumn('name'),
      type: rows.map((row) => PLACE_TYPES.indexOf(row.type)),
      latOffset: rows.map((row) => encodeOffset(row, 'lat')),
      lonOffset: rows.map((row) => encodeOffset(row, 'lon')),
      region: rows.map((_, index) => index),
      depthMinM: getColumn('depthMinM'),
      depthMaxM: getColumn('depthMaxM'),
      seabed: rows.map((row) => row.seabed && SEABEDS.indexOf(row.seabed)),
      shelterFrom: rows.map((row) => encodeMask(row.shelterFrom, COMPASS_POINTS)),
      estimatedShelterFrom: rows.map((row) => encodeMask(row.estimatedShelterFrom, COMPASS_POINTS)),
      services: rows.map((row) => encodeMask(row.services, SERVICES)),
      amenities: rows.map((row) => encodeMask(row.amenities, AMENITIES)),
      vhfChannel: getColumn('vhfChannel'),
      averageRating: getColumn('averageRating'),
      reviewCount: getColumn('reviewCount'),
      popularityBucket: getColumn('popularityBucket'),
      warningCount: getColumn('warningCount'),
      hasProhibition: getColumn('hasProhibition'),
      coverPhotoKey: getColumn('coverPhotoKey'),
    },
  };
}

// Converts between a place's fields and the text that the form holds.
import { randomUUID } from 'expo-crypto';
import type { Control } from 'react-hook-form';

import {
  type DepthUnit,
  formatCoordinates,
  formatDepthValue,
  parseDepth,
  type Position,
} from '@/geo';
import { parsePhone, parseVhfChannel } from '@/place-form/parsing';
import { PLACE_FIELD_NAMES, type PlaceFields } from '@/places/writes';

type TextFieldName = 'depthMinM' | 'depthMaxM' | 'phone' | 'vhfChannel';
type FieldValues = Omit<PlaceFields, TextFieldName> & Record<TextFieldName, string>;

/** What an edit started from. A draft keeps it, so that it never resends an untouched field. */
export type EditBase = {
  placeId: string;
  version: number;
  values: FieldValues;
  /** Sent even if they equal `values`, which may already include this queued edit. */
  queuedFieldNames: string[];
};

export type PlaceFormValues = FieldValues & {
  coordinates: string;
  depthUnit: DepthUnit;
  allowDuplicate: boolean;
  /** Differs from the default value when the values come from a draft. */
  instanceId: string;
  /** Null for a new place. */
  base: EditBase | null;
};

export type PlaceFormControl = Control<PlaceFormValues>;

export function createEmptyFields({ lat, lon }: Position): PlaceFields {
  return {
    name: '',
    type: 'anchorage',
    lat,
    lon,
    depthMinM: null,
    depthMaxM: null,
    seabed: null,
    shelterFrom: [],
    services: [],
    amenities: [],
    phone: null,
    vhfChannel: null,
    description: '',
  };
}

export function pickFields<Fields extends Partial<PlaceFields>>(
  fields: Fields,
  isPicked: (name: keyof PlaceFields) => boolean,
): Partial<PlaceFields> {
  const names = PLACE_FIELD_NAMES.filter((name) => name in fields && isPicked(name));
  return Object.fromEntries(names.map((name) => [name, fields[name]]));
}

function toFieldValues(fields: PlaceFields, depthUnit: DepthUnit): FieldValues {
  const formatDepth = (depth: number | null) =>
    depth === null ? '' : formatDepthValue(depth, depthUnit);
  return {
    ...(pickFields(fields, () => true) as PlaceFields),
    depthMinM: formatDepth(fields.depthMinM),
    depthMaxM: formatDepth(fields.depthMaxM),
    phone: fields.phone ?? '',
    vhfChannel: fields.vhfChannel ?? '',
  };
}

export function createFormValues(fields: PlaceFields, depthUnit: DepthUnit): PlaceFormValues {
  return {
    ...toFieldValues(fields, depthUnit),
    coordinates: formatCoordinates(fields),
    depthUnit,
    allowDuplicate: false,
    instanceId: randomUUID(),
    base: null,
  };
}

export function createEditValues(
  place: PlaceFields & { id: string; version: number },
  queuedChanges: Partial<PlaceFields>,
  depthUnit: DepthUnit,
): PlaceFormValues {
  return {
    ...createFormValues({ ...place, ...queuedChanges }, depthUnit),
    base: {
      placeId: place.id,
      version: place.version,
      values: toFieldValues(place, depthUnit),
      queuedFieldNames: Object.keys(queuedChanges),
    },
  };
}

/** Returns null for blank text, and undefined for text that is not a depth. */
export function readDepth(text: string, depthUnit: DepthUnit): number | null | undefined {
  const depth = parseDepth(text, depthUnit);
  return depth.isValid ? depth.depthMeters : undefined;
}

/** `values` must have passed the form's schema. */
export function toPlaceFields(values: PlaceFormValues, countryCode?: string): PlaceFields {
  return {
    name: values.name.trim(),
    type: values.type,
    lat: values.lat,
    lon: values.lon,
    depthMinM: readDepth(values.depthMinM, values.depthUnit) ?? null,
    depthMaxM: readDepth(values.depthMaxM, values.depthUnit) ?? null,
    seabed: values.seabed,
    shelterFrom: values.shelterFrom,
    services: values.services,
    amenities: values.amenities,
    phone: parsePhone(values.phone, countryCode).value,
    vhfChannel: parseVhfChannel(values.vhfChannel).value,
    description: values.description.trim(),
  };
}

/** Compares the text and not the metres, so that rounding to feet is not taken for a change. */
export function isFieldChanged(values: PlaceFormValues, name: keyof PlaceFields): boolean {
  const { base } = values;
  if (!base || base.queuedFieldNames.includes(name)) return true;
  return JSON.stringify(values[name]) !== JSON.stringify(base.values[name]);
}

export function isPositionChanged(values: PlaceFormValues): boolean {
  return isFieldChanged(values, 'lat') || isFieldChanged(values, 'lon');
}

export function getChanges(values: PlaceFormValues, countryCode?: string): Partial<PlaceFields> {
  return pickFields(toPlaceFields(values, countryCode), (name) =>
    name === 'lat' || name === 'lon' ? isPositionChanged(values) : isFieldChanged(values, name),
  );
}

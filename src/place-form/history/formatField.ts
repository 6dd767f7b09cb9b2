import { type DepthUnit, formatCoordinates, formatDepth } from '@/geo';
import { formatList } from '@/i18n/format';
import { getFactLabel } from '@/places/facts';
import type { PlaceFields } from '@/places/writes';

/** Returns the field as people read it, or null when it is empty. `lat` gives the position. */
export function formatField(
  fields: Partial<PlaceFields>,
  name: keyof PlaceFields,
  depthUnit: DepthUnit,
): string | null {
  switch (name) {
    case 'lat':
    case 'lon': {
      const { lat, lon } = fields;
      return lat === undefined || lon === undefined ? null : formatCoordinates({ lat, lon });
    }
    case 'depthMinM':
    case 'depthMaxM': {
      const depth = fields[name];
      return typeof depth === 'number' ? formatDepth(depth, depthUnit) : null;
    }
    case 'type':
    case 'seabed': {
      const fact = fields[name];
      return fact ? getFactLabel(fact) : null;
    }
    case 'services':
    case 'amenities':
      return fields[name]?.map(getFactLabel).join(', ') || null;
    case 'shelterFrom':
      return formatList(fields.shelterFrom ?? []) || null;
    default:
      return fields[name] || null;
  }
}

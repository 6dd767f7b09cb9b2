import { XMLBuilder } from 'fast-xml-parser';

import { type DepthUnit, formatDepthRange } from '@/geo';
import { i18n } from '@/i18n';
import { formatList, joinDetails } from '@/i18n/format';
import { getFactLabel } from '@/places/facts';
import type { PlaceDetail, PlaceSummary, PlaceType } from '@/places/types';

export type ExportedPlace = PlaceSummary & Partial<Pick<PlaceDetail, 'description' | 'phone'>>;

/** Garmin's symbol names, which most chart plotters also accept. */
const SYMBOLS: Record<PlaceType, string> = {
  anchorage: 'Anchor',
  marina: 'Marina',
  port: 'Marina',
};

/** The complement of the `Char` production of XML 1.0. These cannot be escaped either. */
const ILLEGAL_XML_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

const xmlBuilder = new XMLBuilder({ ignoreAttributes: false, format: true });

function describePlace(place: ExportedPlace, depthUnit: DepthUnit): string {
  const facts = joinDetails([
    getFactLabel(place.type),
    formatDepthRange(place.depthMinM, place.depthMaxM, depthUnit),
    place.seabed && getFactLabel(place.seabed),
    place.shelterFrom.length > 0 &&
      `${i18n.t('places:fields.shelterFrom')} ${formatList(place.shelterFrom)}`,
    place.vhfChannel && i18n.t('places:vhf', { channel: place.vhfChannel }),
    place.phone,
    place.warningCount > 0 && i18n.t('places:warningCount', { count: place.warningCount }),
  ]);
  return [facts, place.description].filter(Boolean).join('\n');
}

// The GPX schema fixes the order of the elements, and its decimals have no exponent.
function buildWaypoint(place: ExportedPlace, depthUnit: DepthUnit) {
  return {
    '@_lat': place.lat.toFixed(6),
    '@_lon': place.lon.toFixed(6),
    name: place.name,
    desc: describePlace(place, depthUnit),
    sym: SYMBOLS[place.type],
    type: place.type,
  };
}

/** Returns a GPX 1.1 document with one waypoint for each place. */
export function buildGpx(name: string, places: ExportedPlace[], depthUnit: DepthUnit): string {
  const xml: string = xmlBuilder.build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    gpx: {
      '@_version': '1.1',
      '@_creator': 'Roadstead',
      '@_xmlns': 'http://www.topografix.com/GPX/1/1',
      metadata: {
        name,
        desc: i18n.t('favourites:export.notice'),
        copyright: {
          '@_author': i18n.t('favourites:export.author'),
          license: 'https://opendatacommons.org/licenses/odbl/1-0/',
        },
        time: new Date().toISOString(),
      },
      wpt: places.map((place) => buildWaypoint(place, depthUnit)),
    },
  });
  return xml.replace(ILLEGAL_XML_CHARACTERS, '');
}

import fc from 'fast-check';
import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { buildGpx } from '@/favourites/gpx';
import { exportPlaceAsGpx } from '@/favourites/gpxExport';

import { createPlace, type Place, places } from '../../dev/memory-server/placeFixtures';
import { fakeAdapters } from '../support/fakeAdapters';

const parser = new XMLParser({ ignoreAttributes: false, parseTagValue: false, trimValues: false });

function parseWaypoint(fields: Partial<Place>) {
  const xml = buildGpx('Test', [createPlace({ id: '9', name: 'Bay', ...fields })], 'm');
  expect(XMLValidator.validate(xml)).toBe(true);
  return parser.parse(xml).gpx.wpt;
}

test('a name with markup characters round-trips', () => {
  const name = 'Salt & Pepper <b>Bay</b>';

  expect(parseWaypoint({ name }).name).toBe(name);
});

test('any printable name round-trips', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', minLength: 1 }), (name) => {
      expect(parseWaypoint({ name }).name).toBe(name);
    }),
    { seed: 1 },
  );
});

test('characters that XML forbids are removed', () => {
  expect(parseWaypoint({ name: 'Cala\u0008\uFFFF\uD800 ⚓🐢' }).name).toBe('Cala ⚓🐢');
});

test('a coordinate near zero has no exponent', () => {
  expect(parseWaypoint({ lon: 1e-7 })['@_lon']).toBe('0.000000');
});

test('a waypoint describes the depth, seabed, shelter and warnings', () => {
  expect(parseWaypoint(places[0]).desc).toMatch(
    /^Anchorage · 5–12\sm · Sand · Shelter from SE, S, SW, W and NW · 1 warning\nSample notes/,
  );
});

test("a waypoint's elements follow the sequence of the GPX 1.1 schema", () => {
  const schemaSequence = ['ele', 'time', 'name', 'cmt', 'desc', 'src', 'link', 'sym', 'type'];

  const elements = Object.keys(parseWaypoint(places[0])).filter((key) => /^[a-z]/.test(key));

  expect(elements).toEqual(schemaSequence.filter((element) => elements.includes(element)));
});

test('the file name is plain ASCII', async () => {
  await exportPlaceAsGpx(createPlace({ id: '9', name: '../Göcek / Kızılada' }));

  expect(fakeAdapters.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ fileName: 'gocek-kizilada.gpx', mimeType: 'application/gpx+xml' }),
  );
});
